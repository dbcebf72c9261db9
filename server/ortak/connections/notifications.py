from ortak.notifications.kinds import define_kind

INVITATION_RECEIVED = define_kind(
    "connection_invitation",
    "connections",
    tr=("Bağlantı daveti", "{name} sizinle bağlantı kurmak istiyor."),
    az=("Əlaqə dəvəti", "{name} sizinlə əlaqə qurmaq istəyir."),
    ru=("Приглашение в контакты", "{name} хочет добавить вас в контакты."),
    en=("Invitation to connect", "{name} would like to connect with you."),
)
INVITATION_ACCEPTED = define_kind(
    "connection_accepted",
    "connections",
    tr=("Yeni bağlantı", "{name} davetinizi kabul etti."),
    az=("Yeni əlaqə", "{name} dəvətinizi qəbul etdi."),
    ru=("Новый контакт", "Приглашение принято: {name} теперь в ваших контактах."),
    en=("New connection", "{name} accepted your invitation."),
)
