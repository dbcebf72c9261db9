from collections.abc import Iterable

from ortak.notifications.kinds import NotificationKind, define_kind
from ortak.notifications.services import notify_users
from ortak.organisations.models import Organisation

JOIN_REQUESTED = define_kind(
    "organisation_join_requested",
    "community",
    tr=("Üyelik isteği", "{name}, {organisation} üyesi olmak istiyor."),
    az=("Üzvlük müraciəti", "{name} {organisation} təşkilatına qoşulmaq istəyir."),
    ru=("Заявка на вступление", "{name} хочет вступить в организацию «{organisation}»."),
    en=("Request to join", "{name} asked to join {organisation}."),
)
JOIN_APPROVED = define_kind(
    "organisation_join_approved",
    "community",
    tr=("Üyeliğiniz onaylandı", "Artık {organisation} üyesisiniz."),
    az=("Üzvlüyünüz təsdiqləndi", "Artıq {organisation} təşkilatının üzvüsünüz."),
    ru=("Заявка одобрена", "Вы вступили в организацию «{organisation}»."),
    en=("Request approved", "You are now a member of {organisation}."),
)
JOIN_DECLINED = define_kind(
    "organisation_join_declined",
    "community",
    tr=("Üyelik isteği reddedildi", "{organisation} üyelik isteğinizi kabul etmedi."),
    az=("Üzvlük müraciəti rədd edildi", "{organisation} üzvlük müraciətinizi qəbul etmədi."),
    ru=("Заявка отклонена", "Организация «{organisation}» отклонила вашу заявку."),
    en=("Request declined", "{organisation} declined your request to join."),
)
MEMBER_REMOVED = define_kind(
    "organisation_member_removed",
    "community",
    tr=("Üyeliğiniz sona erdi", "Artık {organisation} üyesi değilsiniz."),
    az=("Üzvlüyünüzə son verildi", "Artıq {organisation} təşkilatının üzvü deyilsiniz."),
    ru=("Членство прекращено", "Вы больше не состоите в организации «{organisation}»."),
    en=("Membership ended", "You are no longer a member of {organisation}."),
)
ROLE_KINDS = {
    "admin": define_kind(
        "organisation_role_admin",
        "community",
        tr=("Artık yöneticisiniz", "{organisation} adına üye onaylayabilir ve paylaşım yapabilirsiniz."),
        az=("Artıq administratorsunuz", "{organisation} adından üzv qəbul edə və paylaşım edə bilərsiniz."),
        ru=("Вы теперь администратор", "Вы можете принимать участников и вести ленту организации «{organisation}»."),
        en=("You are now an admin", "You can approve members and post for {organisation}."),
    ),
    "member": define_kind(
        "organisation_role_member",
        "community",
        tr=("Rolünüz değişti", "Artık {organisation} yöneticisi değil, üyesisiniz."),
        az=("Rolunuz dəyişdi", "{organisation} təşkilatında artıq administrator deyil, üzvsünüz."),
        ru=("Ваша роль изменилась", "В организации «{organisation}» вы теперь участник, а не администратор."),
        en=("Your role changed", "You are now a member of {organisation}, not an admin."),
    ),
}
ORGANISATION_APPROVED = define_kind(
    "organisation_approved",
    "account",
    tr=("Kuruluş onaylandı", "{organisation} artık rehberde yer alıyor."),
    az=("Təşkilat təsdiqləndi", "{organisation} artıq kataloqda görünür."),
    ru=("Организация одобрена", "Организация «{organisation}» появилась в каталоге."),
    en=("Organisation approved", "{organisation} is now listed in the directory."),
)
ORGANISATION_REJECTED = define_kind(
    "organisation_rejected",
    "account",
    tr=("Kuruluş onaylanmadı", "{organisation} rehbere alınmadı. Nedenini görün ve yeniden gönderin."),
    az=("Təşkilat təsdiqlənmədi", "{organisation} kataloqa əlavə edilmədi. Səbəbə baxın və yenidən göndərin."),
    ru=("Организация не одобрена", "Заявка «{organisation}» отклонена. Узнайте причину и отправьте её снова."),
    en=("Organisation not approved", "{organisation} was not listed. See the reason and submit again."),
)


def notify_about_organisation(user_ids: Iterable[int], kind: NotificationKind, organisation: Organisation) -> None:
    notify_users(user_ids, kind, path=f"organisations/{organisation.id}", actor_id=None, organisation=organisation.name)
