from ortak.notifications.kinds import define_kind

CERTIFICATION_APPROVED = define_kind(
    "certification_approved",
    "account",
    tr=("Sertifikalı uzman oldunuz", "Profiliniz artık uzman rehberinde yer alıyor."),
    az=("Sertifikatlı ekspert oldunuz", "Profiliniz artıq ekspert kataloqunda görünür."),
    ru=("Сертификаты подтверждены", "Ваш профиль появился в каталоге экспертов."),
    en=("You are a certified expert", "Your profile is now listed in the experts directory."),
)
CERTIFICATION_REJECTED = define_kind(
    "certification_rejected",
    "account",
    tr=("Uzman başvurusu reddedildi", "Nedenini görün ve yeniden başvurun."),
    az=("Ekspert müraciəti rədd edildi", "Səbəbə baxın və yenidən müraciət edin."),
    ru=("Заявка эксперта отклонена", "Узнайте причину и подайте заявку снова."),
    en=("Expert application rejected", "See the reason and apply again."),
)
CERTIFICATION_REVOKED = define_kind(
    "certification_revoked",
    "account",
    tr=("Uzman rozeti kaldırıldı", "Profiliniz uzman rehberinden çıkarıldı. Nedenini görün."),
    az=("Ekspert nişanı geri alındı", "Profiliniz ekspert kataloqundan çıxarıldı. Səbəbə baxın."),
    ru=("Статус эксперта снят", "Ваш профиль убран из каталога экспертов. Узнайте причину."),
    en=("Expert badge removed", "Your profile left the experts directory. See the reason."),
)
