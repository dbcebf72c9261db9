"""Parameters: `title` is the request's, and `company` the name of the company that acted."""

from ortak.notifications.kinds import define_kind

REQUEST_MATCHED = define_kind(
    "request_matched",
    "requests",
    tr=("Yeni talep", "{company} teklif bekliyor: {title}"),
    az=("Yeni sorğu", "{company} təklif gözləyir: {title}"),
    ru=("Новый запрос", "{company} ждёт предложений: {title}"),
    en=("New request", "{company} is asking for offers: {title}"),
)
REQUEST_EXTENDED = define_kind(
    "request_extended",
    "requests",
    tr=("Süre uzatıldı", "{company} talebin süresini uzattı: {title}"),
    az=("Müddət uzadıldı", "{company} sorğunun müddətini uzatdı: {title}"),
    ru=("Срок продлён", "{company} продлевает срок запроса: {title}"),
    en=("Deadline extended", "{company} extended the deadline: {title}"),
)
REQUEST_CLOSED = define_kind(
    "request_closed",
    "requests",
    tr=("Talep kapatıldı", "{company} talebi tedarikçi seçmeden kapattı: {title}"),
    az=("Sorğu bağlandı", "{company} sorğunu təchizatçı seçmədən bağladı: {title}"),
    ru=("Запрос закрыт", "{company} закрывает запрос без выбора поставщика: {title}"),
    en=("Request closed", "{company} closed the request without an award: {title}"),
)
REQUEST_EXPIRED = define_kind(
    "request_expired",
    "requests",
    tr=("Talebin süresi doldu", "Son gün, tedarikçi seçilmeden geçti: {title}"),
    az=("Sorğunun müddəti bitdi", "Son tarix təchizatçı seçilmədən keçdi: {title}"),
    ru=("Срок запроса истёк", "Поставщик не выбран: {title}"),
    en=("Request expired", "The deadline passed without an award: {title}"),
)
DEADLINE_NEAR = define_kind(
    "deadline_near",
    "requests",
    tr=("Karar için son gün", "Teklifler yanıtınızı bekliyor. Karar verin veya süreyi uzatın: {title}"),
    az=("Qərar üçün son gün", "Təkliflər cavabınızı gözləyir. Qərar verin və ya müddəti uzadın: {title}"),
    ru=("Последний день для решения", "Выберите предложение или продлите срок: {title}"),
    en=("Last day to decide", "Choose an offer or extend the deadline: {title}"),
)
OFFER_RECEIVED = define_kind(
    "offer_received",
    "offers",
    tr=("Yeni teklif", "{company} teklif gönderdi: {title}"),
    az=("Yeni təklif", "{company} təklif göndərdi: {title}"),
    ru=("Новое предложение", "Предложение от {company}: {title}"),
    en=("New offer", "{company} sent an offer: {title}"),
)
OFFER_REVISED = define_kind(
    "offer_revised",
    "offers",
    tr=("Sıra sizde", "{company} yeni koşullar önerdi: {title}"),
    az=("Növbə sizdədir", "{company} yeni şərtlər təklif etdi: {title}"),
    ru=("Ваш ход", "Новые условия от {company}: {title}"),
    en=("Your turn", "{company} proposed new terms: {title}"),
)
OFFER_ACCEPTED = define_kind(
    "offer_accepted",
    "offers",
    tr=("Anlaşma sağlandı", "{company} koşullarınızı kabul etti: {title}"),
    az=("Razılıq əldə olundu", "{company} şərtlərinizi qəbul etdi: {title}"),
    ru=("Сделка согласована", "{company} принимает ваши условия: {title}"),
    en=("Deal agreed", "{company} accepted your terms: {title}"),
)
OFFER_REJECTED = define_kind(
    "offer_rejected",
    "offers",
    tr=("Teklif reddedildi", "{company} teklifinizi reddetti: {title}"),
    az=("Təklif rədd edildi", "{company} təklifinizi rədd etdi: {title}"),
    ru=("Предложение отклонено", "{company} отклоняет ваше предложение: {title}"),
    en=("Offer rejected", "{company} rejected your offer: {title}"),
)
OFFER_WITHDRAWN = define_kind(
    "offer_withdrawn",
    "offers",
    tr=("Teklif geri çekildi", "{company} teklifini geri çekti: {title}"),
    az=("Təklif geri götürüldü", "{company} təklifini geri götürdü: {title}"),
    ru=("Предложение отозвано", "{company} отзывает своё предложение: {title}"),
    en=("Offer withdrawn", "{company} withdrew its offer: {title}"),
)
AWARDED_ELSEWHERE = define_kind(
    "awarded_elsewhere",
    "offers",
    tr=("Başka bir tedarikçi seçildi", "{company} başka bir teklifte anlaştı: {title}"),
    az=("Başqa təchizatçı seçildi", "{company} başqa təklif üzrə razılaşdı: {title}"),
    ru=("Выбран другой поставщик", "{company} выбирает другое предложение: {title}"),
    en=("Another supplier was chosen", "{company} agreed on another offer: {title}"),
)
