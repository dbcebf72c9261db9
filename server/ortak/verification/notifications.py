from ortak.notifications.kinds import define_kind

VERIFICATION_APPROVED = define_kind(
    "verification_approved",
    "account",
    tr=("Şirketiniz doğrulandı", "{company} ve ekibi artık doğrulama rozetini taşıyor."),
    az=("Şirkətiniz təsdiqləndi", "{company} və komandası artıq təsdiq nişanını daşıyır."),
    ru=("Компания проверена", "У компании «{company}» и её команды появился знак проверки."),
    en=("Your company is verified", "{company} and its team now carry the verified badge."),
)
VERIFICATION_REJECTED = define_kind(
    "verification_rejected",
    "account",
    tr=("Doğrulama reddedildi", "{company} doğrulanamadı. Nedenini görün ve yeniden başvurun."),
    az=("Təsdiq rədd edildi", "{company} təsdiqlənmədi. Səbəbə baxın və yenidən müraciət edin."),
    ru=("Проверка не пройдена", "Заявка компании «{company}» отклонена. Узнайте причину и подайте её снова."),
    en=("Verification rejected", "{company} could not be verified. See the reason and submit again."),
)
VERIFICATION_REVOKED = define_kind(
    "verification_revoked",
    "account",
    tr=("Doğrulama rozeti kaldırıldı", "{company} artık doğrulanmış değil. Nedenini görün ve yeniden başvurun."),
    az=("Təsdiq nişanı geri alındı", "{company} artıq təsdiqlənmiş deyil. Səbəbə baxın və yenidən müraciət edin."),
    ru=("Знак проверки снят", "Компания «{company}» лишилась знака проверки. Узнайте причину и подайте заявку снова."),
    en=("Verified badge removed", "{company} is no longer verified. See the reason and submit again."),
)
