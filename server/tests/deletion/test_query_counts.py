from ortak.users.signals import member_changed
from tests.support.factories import create_user


def test_deletion_query_count(sign_in):
    member = create_user()
    member_changed.send(member)

    response = sign_in(member).delete("/users/me")

    assert response.status_code == 204
    assert response.query_count <= 17
