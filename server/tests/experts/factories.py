from ortak.experts.review import approve_case
from ortak.experts.services import save_profile
from tests.support.factories import create_media, create_user


def create_application(user=None, **values):
    user = user or create_user()
    defaults = {
        "expert_type": "customs_broker",
        "languages": ["az", "ru"],
        "countries": ["AZ"],
        "certificate_ids": [create_media(user, "certificate").id],
    }
    return save_profile(user, **defaults | values)


def create_expert(user=None, **values):
    profile = create_application(user, **values)
    return approve_case(create_user(is_moderator=True), profile.user_id, version=profile.version)
