from ortak.experts.directory import index_expert
from ortak.experts.services import find_profile
from ortak.users.models import User
from ortak.users.signals import member_changed


@member_changed.connect
def reindex_expert(user: User) -> None:
    if user.expert_type is not None and (profile := find_profile(user.id)):
        index_expert(profile)
