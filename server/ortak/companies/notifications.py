from ortak.companies.models import Company
from ortak.notifications.kinds import NotificationKind, define_kind
from ortak.notifications.services import notify_users
from ortak.users.current import Caller

TEAM_INVITATION = define_kind(
    "team_invitation",
    "connections",
    tr=("Ekip daveti", "{name} sizi {company} ekibine davet etti."),
    az=("Komandaya dəvət", "{name} sizi {company} komandasına dəvət etdi."),
    ru=("Приглашение в команду", "{name} приглашает вас в команду «{company}»."),
    en=("Team invitation", "{name} invited you to join {company}."),
)
INVITATION_DECLINED = define_kind(
    "team_invitation_declined",
    "connections",
    tr=("Davet reddedildi", "{name}, {company} ekibine katılma davetini reddetti."),
    az=("Dəvət rədd edildi", "{name} {company} komandasına dəvəti rədd etdi."),
    ru=("Приглашение отклонено", "{name} отклоняет приглашение в команду «{company}»."),
    en=("Invitation declined", "{name} declined to join {company}."),
)
MEMBER_JOINED = define_kind(
    "team_member_joined",
    "connections",
    tr=("Yeni ekip üyesi", "{name}, {company} ekibine katıldı."),
    az=("Yeni komanda üzvü", "{name} {company} komandasına qoşuldu."),
    ru=("Новый сотрудник", "{name} теперь в команде «{company}»."),
    en=("New team member", "{name} joined {company}."),
)
MEMBER_LEFT = define_kind(
    "team_member_left",
    "connections",
    tr=("Ekipten ayrılan var", "{name}, {company} ekibinden ayrıldı."),
    az=("Üzv komandadan ayrıldı", "{name} {company} komandasından ayrıldı."),
    ru=("Изменение в команде", "{name} больше не в команде «{company}»."),
    en=("A team member left", "{name} left {company}."),
)
MEMBER_REMOVED = define_kind(
    "team_member_removed",
    "account",
    tr=("Ekipten çıkarıldınız", "Artık {company} ekibinde değilsiniz."),
    az=("Komandadan çıxarıldınız", "Artıq {company} komandasında deyilsiniz."),
    ru=("Вас исключили из команды", "Вы больше не в команде «{company}»."),
    en=("You were removed from the team", "You are no longer on the team of {company}."),
)
ROLE_KINDS = {
    "admin": define_kind(
        "team_role_admin",
        "account",
        tr=("Artık yöneticisiniz", "{company} adına vitrini düzenleyebilir, talep açabilir ve teklif verebilirsiniz."),
        az=("Artıq administratorsunuz", "{company} adından vitrini redaktə edə, sorğu və təklif göndərə bilərsiniz."),
        ru=("Вы теперь администратор", "Вы можете вести витрину, запросы и предложения компании «{company}»."),
        en=("You are now an admin", "You can edit the showcase, request and offer for {company}."),
    ),
    "member": define_kind(
        "team_role_member",
        "account",
        tr=("Rolünüz değişti", "{company} ekibinde artık yönetici değil, ekip üyesisiniz."),
        az=("Rolunuz dəyişdi", "{company} komandasında artıq administrator deyil, üzvsünüz."),
        ru=("Ваша роль изменилась", "В компании «{company}» вы теперь сотрудник, а не администратор."),
        en=("Your role changed", "You are now a team member of {company}, not an admin."),
    ),
}


def notify_about_member(user_ids: list[int], kind: NotificationKind, member: Caller, company: Company) -> None:
    path = f"companies/{company.id}/team"
    notify_users(user_ids, kind, path=path, actor_id=member.id, name=member.name or "", company=company.name)
