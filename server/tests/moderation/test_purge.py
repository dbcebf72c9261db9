from functools import partial

from ortak.companies.services import hide_company
from ortak.moderation.removal import purge_moderation_records
from ortak.tasks import process_in_batches
from tests.companies.factories import create_admin
from tests.messaging.factories import create_message
from tests.moderation.helpers import REASON, decide_report, get_case, list_decisions, send_decision
from tests.organisations.factories import create_organisation
from tests.reports.factories import create_report
from tests.support.factories import create_media, create_user


def purge_member(member):
    process_in_batches(partial(purge_moderation_records, member.id), batch_size=1)


def test_reports_of_a_purged_member_lose_reporter_and_comment(client):
    reporter = create_user()
    reports = [create_report("member", create_user().id, reporter, comment="I am Elif") for _ in range(2)]

    purge_member(reporter)

    entries = [get_case(client, report)["reports"][0] for report in reports]
    assert [(entry["reporter"], entry["comment"]) for entry in entries] == [(None, "")] * 2


def test_case_about_a_purged_member_is_deleted_with_its_file_reference(client):
    sender, recipient = create_user(), create_user()
    image = create_media(sender, "message_image")
    message = create_message(sender, recipient, None, type="image", attachment_id=image.id)
    path = f"/moderation/reports/{create_report('message', message.id, recipient).case_id}"

    purge_member(sender)

    assert client.get(path).status_code == 404
    assert image.reference_count == 1


def test_case_about_a_continuing_company_only_loses_its_author(client):
    admin = create_admin()
    report = create_report("company", admin.company_id)

    purge_member(admin)

    case = get_case(client, report)
    assert (case["author"], len(case["snapshots"])) == (None, 1)


def test_case_about_the_closed_company_of_a_purged_member_is_deleted(client):
    admin = create_admin()
    create_report("company", admin.company_id)
    hide_company(admin.company_id)

    purge_member(admin)

    assert client.get("/moderation/reports").json["items"] == []


def test_log_keeps_a_decision_without_its_subject_and_reason(client):
    member = create_user()
    decide_report(client, create_report("member", member.id), "upheld")

    purge_member(member)

    (decision,) = list_decisions(client)
    assert (decision["member"], decision["reportCaseId"], decision["reason"]) == (None, None, "")
    assert decision["outcome"] == "upheld"


def test_log_keeps_a_decision_without_its_moderator(client, moderator, sign_in):
    decide_report(client, create_report("member", create_user().id), "dismissed")

    purge_member(moderator)

    (decision,) = list_decisions(sign_in(create_user(is_moderator=True)))
    assert (decision["moderator"], decision["outcome"], decision["reason"]) == (None, "dismissed", REASON)


def test_log_keeps_a_decision_about_a_closed_organisation_without_its_reason(client, sign_in):
    admin = create_user()
    send_decision(client, f"/moderation/organisations/{create_organisation(admin, kind='chamber').id}", "rejected")

    sign_in(admin).delete("/users/me")

    (decision,) = list_decisions(client)
    assert (decision["outcome"], decision["reason"]) == ("rejected", "")
