from ortak.notifications.kinds import NotificationKind, define_kind

# Removed content has no screen to open, so these notifications say everything and link to their own list.
LIST_PATH = "notifications"


def _define_kind_with_reason(name: str, *, tr: str, az: str, ru: str, en: str) -> NotificationKind:
    """Define a kind from its titles. Its body is the moderator's reason."""
    return define_kind(
        name,
        "account",
        tr=(tr, "Moderatörün gerekçesi: {reason}"),
        az=(az, "Moderatorun göstərdiyi səbəb: {reason}"),
        ru=(ru, "Причина, указанная модератором: {reason}"),
        en=(en, "The moderator's reason: {reason}"),
    )


REMOVAL_KIND_BY_TARGET_TYPE = {
    "post": _define_kind_with_reason(
        "post_removed",
        tr="Gönderiniz kaldırıldı",
        az="Paylaşımınız silindi",
        ru="Ваша публикация удалена",
        en="Your post was removed",
    ),
    "story": _define_kind_with_reason(
        "story_removed",
        tr="Hikâyeniz kaldırıldı",
        az="Hekayəniz silindi",
        ru="Ваша история удалена",
        en="Your story was removed",
    ),
    "product": _define_kind_with_reason(
        "product_removed",
        tr="Bir ürününüz kaldırıldı",
        az="Məhsullarınızdan biri silindi",
        ru="Один из ваших товаров удалён",
        en="One of your products was removed",
    ),
    "company": _define_kind_with_reason(
        "company_removed",
        tr="Şirket sayfanız kapatıldı",
        az="Şirkət səhifəniz bağlandı",
        ru="Страница вашей компании закрыта",
        en="Your company page was closed",
    ),
    "member": _define_kind_with_reason(
        "card_cleared",
        tr="Fotoğrafınız ve unvanınız kaldırıldı",
        az="Şəkliniz və vəzifəniz silindi",
        ru="Ваши фото и должность удалены",
        en="Your photo and title were removed",
    ),
    "message": _define_kind_with_reason(
        "message_removed",
        tr="Bir mesajınız kaldırıldı",
        az="Mesajlarınızdan biri silindi",
        ru="Одно из ваших сообщений удалено",
        en="One of your messages was removed",
    ),
}
SUSPENSION_KIND_BY_OUTCOME = {
    "suspended": _define_kind_with_reason(
        "account_suspended",
        tr="Hesabınız askıya alındı",
        az="Hesabınız dayandırıldı",
        ru="Ваш аккаунт приостановлен",
        en="Your account was suspended",
    ),
    "lifted": _define_kind_with_reason(
        "suspension_lifted",
        tr="Hesabınız yeniden etkin",
        az="Hesabınız yenidən aktivdir",
        ru="Ваш аккаунт снова активен",
        en="Your account is active again",
    ),
}
REPORT_UPHELD = define_kind(
    "report_upheld",
    "account",
    tr=("Şikâyetiniz haklı bulundu", "Bildirdiğiniz içeriği kaldırdık. Teşekkür ederiz."),
    az=("Şikayətiniz əsaslı sayıldı", "Bildirdiyiniz məzmunu sildik. Təşəkkür edirik."),
    ru=("Ваша жалоба подтверждена", "Мы удалили материал, на который вы пожаловались. Спасибо."),
    en=("Your report was upheld", "We removed the content that you reported. Thank you."),
)
REPORT_DISMISSED = define_kind(
    "report_dismissed",
    "account",
    tr=("Şikâyetiniz incelendi", "Moderatör, Ortak kurallarına aykırı bir durum bulmadı."),
    az=("Şikayətinizə baxıldı", "Moderator Ortak qaydalarının pozulduğunu aşkar etmədi."),
    ru=("Ваша жалоба рассмотрена", "Модератор не нашёл нарушений правил Ortak."),
    en=("Your report was reviewed", "A moderator found no breach of Ortak's rules."),
)
