import pytest

from ortak.errors import ConflictError, ForbiddenError
from ortak.experts import review
from ortak.moderation.queues import count_cases
from tests.experts.factories import create_application, create_expert
from tests.support.factories import create_user


def test_queue_holds_pending_profiles_oldest_first():
    first, _certified, second = create_application(), create_expert(), create_application()

    cases = review.list_pending_cases(cursor=None, limit=20).items
    assert [case.user_id for case in cases] == [first.user_id, second.user_id]
    assert count_cases(create_user(is_moderator=True))["certificate"] == 2


def test_approval_gives_the_badge_and_notifies(sign_in, moderator):
    profile = create_application()

    review.approve_case(moderator, profile.user_id, version=1)

    client = sign_in(profile.member)
    assert client.get("/users/me").json["expertType"] == "customs_broker"
    assert client.get("/notifications").json["items"][0]["kind"] == "certification_approved"


def test_rejection_shows_its_reason_to_the_applicant(sign_in, moderator):
    profile = create_application()

    review.reject_case(moderator, profile.user_id, version=1, reason="Expired licence")

    own_profile = sign_in(profile.member).get("/experts/me").json["profile"]
    assert (own_profile["certStatus"], own_profile["rejectReason"]) == ("rejected", "Expired licence")


def test_decision_on_a_changed_case_conflicts(moderator):
    profile = create_application()
    create_application(profile.member)

    with pytest.raises(ConflictError, match="pending at version 2"):
        review.approve_case(moderator, profile.user_id, version=1)


def test_second_decision_conflicts(moderator):
    with pytest.raises(ConflictError, match="decided at version 1"):
        review.reject_case(moderator, create_expert().user_id, version=1, reason="Too late")


def test_moderator_cannot_review_their_own_case(moderator):
    create_application(moderator)

    with pytest.raises(ForbiddenError, match="own certificates"):
        review.approve_case(moderator, moderator.id, version=1)


def test_revocation_removes_the_badge_and_the_listing(sign_in, moderator):
    profile = create_expert()

    review.revoke_certification(moderator, profile.user_id, reason="Licence withdrawn")

    assert profile.member.expert_type is None
    assert sign_in(moderator).get("/experts").json["items"] == []


def test_revoking_a_pending_profile_conflicts(moderator):
    with pytest.raises(ConflictError, match="not certified"):
        review.revoke_certification(moderator, create_application().user_id, reason="Licence withdrawn")
