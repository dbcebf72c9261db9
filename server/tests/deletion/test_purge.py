from datetime import timedelta

import pytest
from sqlalchemy import select

from ortak.database import Model, db
from ortak.deletion import purge
from ortak.deletion.tasks import purge_deleted_accounts
from ortak.media.models import Media
from ortak.media.storage import get_storage
from ortak.media.tasks import delete_expired_media
from ortak.moderation.log import log_decision
from ortak.users.models import Block
from tests.deletion.history import MARKER, PHONE, HistoryBuilder
from tests.messaging.factories import list_history
from tests.support.client import run_isolated
from tests.support.factories import create_block, create_company, create_user

# The columns that still name a purged member, whose own row holds no personal data.
RECORD_COLUMNS = {
    "requests.owner_id",
    "offers.supplier_contact_id",
    "offers.decided_by_id",
    "revisions.author_id",
    "messages.sender_id",
    "conversations.first_member_id",
    "conversation_participants.user_id",
    "conversation_participants.peer_id",
}
COMPANY_TABLES = ("companies", "products", "product_photos", "verification_documents", "requests", "offers")


def read_table(name):
    return db.session.execute(select(Model.metadata.tables[name])).all()


def list_tables_containing(text):
    return [name for name in Model.metadata.tables if text in repr(read_table(name)).lower()]


def list_member_columns():
    columns = [column for table in Model.metadata.tables.values() for column in table.columns]
    return [column for column in columns if column.references(Model.metadata.tables["users"].c.id)]


def list_columns_naming(member):
    columns = [*list_member_columns(), Media.__table__.c.uploader_id]
    return {str(column) for column in columns if db.session.scalar(select(column).where(column == member.id).limit(1))}


def list_stored_media_ids():
    return {path.stem for path in get_storage().directory.glob("*/*")}


@pytest.fixture(autouse=True)
def _use_empty_storage(monkeypatch, tmp_path):
    monkeypatch.setattr(get_storage(), "directory", tmp_path)


@pytest.fixture
def run_daily_jobs(clock):
    def run_jobs():
        clock.shift(timedelta(hours=2))
        run_isolated(purge_deleted_accounts)
        run_isolated(delete_expired_media)

    return run_jobs


@pytest.fixture
def delete_and_purge(sign_in, run_daily_jobs):
    def delete_member(member):
        assert sign_in(member).delete("/users/me").status_code == 204
        run_daily_jobs()

    return delete_member


@pytest.fixture
def sole_member_history(sign_in, clock):
    return HistoryBuilder(sign_in, company_text=f"Fabrics of {MARKER}").build()


@pytest.fixture
def colleague_history(sign_in, clock):
    builder = HistoryBuilder(sign_in, company_text="Fabrics of Bursa")
    create_user(builder.company, "member")
    return builder.build()


def test_history_uses_every_table_that_refers_to_members(sole_member_history):
    used_tables = {name.partition(".")[0] for name in list_columns_naming(sole_member_history.member)}

    assert {column.table.name for column in list_member_columns()} - used_tables == {"pending_purges"}


def test_purge_of_a_sole_member_leaves_only_the_records(sole_member_history, delete_and_purge):
    history = sole_member_history
    assert {"users", "translations", "notifications", "report_snapshots"} <= set(list_tables_containing(MARKER))

    delete_and_purge(history.member)

    assert list_tables_containing(MARKER[:6]) == list_tables_containing(PHONE) == []
    assert list_columns_naming(history.member) == RECORD_COLUMNS
    assert list_stored_media_ids() == history.record_file_ids


def test_purge_of_a_colleague_leaves_only_the_records_and_the_company(colleague_history, delete_and_purge):
    history = colleague_history
    company_rows = {name: read_table(name) for name in COMPANY_TABLES}

    delete_and_purge(history.member)

    assert list_tables_containing(MARKER[:6]) == list_tables_containing(PHONE) == []
    assert list_columns_naming(history.member) == RECORD_COLUMNS | {"verification_cases.submitter_id"}
    assert list_stored_media_ids() == history.record_file_ids | history.company_file_ids
    assert {name: read_table(name) for name in COMPANY_TABLES} == company_rows


def test_purge_keeps_the_negotiation_record_whole(sole_member_history, delete_and_purge, sign_in):
    history = sole_member_history
    revisions = read_table("revisions")

    delete_and_purge(history.member)

    offer = sign_in(history.peer).get(f"/offers/{history.offer_id}").json
    assert read_table("revisions") == revisions
    assert (offer["status"], offer["supplier"]["name"]) == ("withdrawn", "Bursa Tekstil")
    assert [(each["note"], each["author"]["isDeleted"]) for each in offer["revisions"]] == [
        ("Samples ship on Monday.", True)
    ]


def test_purge_keeps_what_the_peer_wrote(sole_member_history, delete_and_purge, sign_in):
    history = sole_member_history

    delete_and_purge(history.member)

    messages = list_history(sign_in(history.peer), history.member)
    assert [message["text"] for message in messages if message["text"]] == ["Our price list"]
    assert [post.author_id for post in read_table("posts")] == [history.peer.id] * 2


def test_purge_keeps_the_moderation_log(sole_member_history, delete_and_purge, sign_in):
    delete_and_purge(sole_member_history.member)

    decisions = sign_in(create_user(is_moderator=True)).get("/moderation/decisions").json["items"]
    assert [decision["outcome"] for decision in decisions] == ["dismissed", "approved", "approved"]


@pytest.mark.parametrize(("colleague_count", "expected_reason"), [(0, ""), (1, "Signed by Elif")])
def test_purge_erases_the_reasons_about_a_company_only_if_it_closed(delete_and_purge, colleague_count, expected_reason):
    company = create_company()
    member, *_colleagues = [create_user(company) for _ in range(1 + colleague_count)]
    log_decision(create_user(is_moderator=True), "verification", "rejected", "Signed by Elif", company_id=company.id)

    delete_and_purge(member)

    assert [decision.reason for decision in read_table("moderation_decisions")] == [expected_reason]


def test_purge_erases_the_name_of_a_closed_company_that_is_on_no_record(delete_and_purge):
    company = create_company()

    delete_and_purge(create_user(company))

    assert company.name == ""


def test_purge_continues_past_one_batch(delete_and_purge):
    member = create_user()
    for _ in range(201):
        create_block(create_user(name=None), member)

    delete_and_purge(member)

    assert db.session.query(Block).count() == 0


def test_purge_erases_what_a_request_in_flight_wrote_after_the_deletion(sign_in, run_daily_jobs):
    member = create_user()
    sign_in(member).delete("/users/me")
    member.name = "Elif Yılmaz"

    run_daily_jobs()

    assert member.name is None


def test_purge_waits_for_requests_in_flight(sign_in, clock):
    sign_in(create_user()).delete("/users/me")
    clock.shift(timedelta(minutes=59))

    run_isolated(purge_deleted_accounts)

    assert len(read_table("pending_purges")) == 1


def test_interrupted_purge_resumes_on_the_next_run(sign_in, run_daily_jobs, monkeypatch):
    def lose_worker(_user_id, _batch_size):
        raise TimeoutError

    member = create_user()
    create_block(member, create_user())
    sign_in(member).delete("/users/me")
    with monkeypatch.context() as patch:
        patch.setattr(purge, "PURGE_STEPS", (lose_worker,))
        with pytest.raises(TimeoutError):
            run_daily_jobs()

    run_daily_jobs()

    assert list_columns_naming(member) == set()
