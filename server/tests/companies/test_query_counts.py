from tests.companies.factories import create_admin, create_invitation
from tests.support.factories import create_company, create_user


def test_creation_query_count(sign_in):
    body = {"name": "Bursa Tekstil", "country": "TR", "city": "Bursa", "sectors": ["textiles"]}

    response = sign_in(create_user()).post("/companies", body)

    assert response.status_code == 201
    assert response.query_count <= 15


def test_joining_query_count(sign_in):
    invitee = create_user()
    invitation = create_invitation(create_admin(), invitee)

    response = sign_in(invitee).post(f"/team-invitations/{invitation.id}/accept")

    assert response.status_code == 200
    assert response.query_count <= 16


def test_promotion_query_count(sign_in):
    company = create_company()
    admin, colleague = create_user(company), create_user(company, "member")

    response = sign_in(admin).patch(f"/companies/{company.id}/members/{colleague.id}", {"role": "admin"})

    assert response.status_code == 200
    assert response.query_count <= 7
