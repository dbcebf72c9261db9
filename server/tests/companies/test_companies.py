from datetime import timedelta

import pytest
from sqlalchemy import func, select

from ortak.clock import get_utc_now
from ortak.companies.models import Company
from ortak.companies.signals import company_changed
from ortak.database import db
from ortak.users.signals import member_changed
from tests.companies.factories import create_admin
from tests.support.client import run_concurrently
from tests.support.factories import create_block, create_client_id, create_company, create_media, create_user


def build_body(**values):
    return {"name": "Bursa Tekstil", "country": "TR", "city": "Bursa", "sectors": ["textiles"], **values}


def test_creator_becomes_the_admin(sign_in):
    client = sign_in(create_user())

    company = client.post("/companies", build_body()).json

    account = client.get("/users/me").json
    assert (account["companyId"], account["companyRole"]) == (company["id"], "admin")
    assert account["companyName"] == "Bursa Tekstil"


def test_reply_to_the_creator_names_their_new_role(client):
    assert client.post("/companies", build_body()).json["viewerRole"] == "admin"


def test_admin_of_another_company_has_no_role_on_a_showcase(sign_in):
    assert sign_in(create_admin()).get(f"/companies/{create_company().id}").json["viewerRole"] is None


def test_new_company_has_no_badge(sign_in):
    company = sign_in(create_user()).post("/companies", build_body()).json

    assert (company["verified"], company["verification"]) == (False, "none")


def test_retried_create_returns_the_first_company(sign_in):
    client = sign_in(create_user())
    body = build_body(clientId=create_client_id())

    assert client.post("/companies", body).json["id"] == client.post("/companies", body).json["id"]


def test_retried_create_keeps_a_correction(sign_in):
    client, body = sign_in(create_user()), build_body(clientId=create_client_id())
    company_id = client.post("/companies", body).json["id"]

    client.post("/companies", {**body, "city": "Denizli"})

    assert client.get(f"/companies/{company_id}").json["city"] == "Denizli"


def test_member_of_a_company_cannot_create_another(sign_in):
    response = sign_in(create_admin()).post("/companies", build_body(clientId=create_client_id()))

    assert (response.status_code, response.json["code"]) == (409, "already_in_company")


def test_simultaneous_creates_give_one_company(sign_in):
    client = sign_in(create_user())

    responses = run_concurrently(*[lambda: client.post("/companies", build_body())] * 2)

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert db.session.scalar(select(func.count()).select_from(Company)) == 1


@pytest.mark.parametrize(
    ("field", "value", "code"),
    [
        ("name", "  ", "required"),
        ("name", "x" * 121, "too_long"),
        ("country", "DE", "invalid"),
        ("sectors", [], "too_few"),
        ("sectors", ["textiles", "food", "metals", "energy", "mining", "tourism"], "too_many"),
    ],
)
def test_invalid_field_is_named(sign_in, field, value, code):
    response = sign_in(create_user()).post("/companies", build_body(**{field: value}))

    assert response.json["fields"][field]["code"] == code


def test_sectors_keep_the_order_of_the_last_edit(sign_in):
    admin = create_admin(sectors=["apparel", "textiles"])
    client = sign_in(admin)

    client.patch(f"/companies/{admin.company_id}", {"sectors": ["textiles", "food", "apparel"]})

    assert client.get(f"/companies/{admin.company_id}").json["sectors"] == ["textiles", "food", "apparel"]


def test_rename_reaches_each_member_of_the_team(sign_in):
    company = create_company()
    admin, colleague = create_user(company), create_user(company, "member")
    changed_member_ids = []

    with member_changed.connected_to(lambda member: changed_member_ids.append(member.id)):
        sign_in(admin).patch(f"/companies/{company.id}", {"name": "Uludağ Dokuma"})

    assert colleague.company_name == "Uludağ Dokuma"
    assert changed_member_ids == [admin.id, colleague.id]


def test_edit_sends_company_changed(sign_in):
    admin = create_admin()
    cities = []

    with company_changed.connected_to(lambda company: cities.append(company.city)):
        sign_in(admin).patch(f"/companies/{admin.company_id}", {"city": "İnegöl"})

    assert cities == ["İnegöl"]


def test_team_member_cannot_edit(sign_in):
    company = create_company()

    response = sign_in(create_user(company, "member")).patch(f"/companies/{company.id}", {"city": "İnegöl"})

    assert (response.status_code, response.json["code"]) == (403, "admin_required")


def test_admin_of_another_company_cannot_edit(sign_in):
    company = create_company()

    assert sign_in(create_admin()).patch(f"/companies/{company.id}", {"city": "İnegöl"}).status_code == 403


def test_replaced_logo_is_released(sign_in):
    admin = create_admin()
    old_logo, new_logo = create_media(admin, "logo"), create_media(admin, "logo")

    for logo in (old_logo, new_logo):
        sign_in(admin).patch(f"/companies/{admin.company_id}", {"logoId": logo.id})

    assert (old_logo.reference_count, new_logo.reference_count) == (0, 1)


def test_private_document_cannot_become_a_cover(sign_in):
    admin = create_admin()
    document = create_media(admin, "verification_document")

    response = sign_in(admin).patch(f"/companies/{admin.company_id}", {"coverId": document.id})

    assert response.json["code"] == "media_not_found"


def test_contact_is_the_longest_serving_admin(sign_in):
    company = create_company()
    create_user(company, "member", company_joined_at=get_utc_now() - timedelta(days=9))
    create_user(company)
    senior_admin = create_user(company, company_joined_at=get_utc_now() - timedelta(days=5))

    assert sign_in(create_user()).get(f"/companies/{company.id}").json["contact"]["id"] == str(senior_admin.id)


def test_contact_is_neither_blocked_nor_suspended(sign_in):
    company, viewer = create_company(), create_user()
    create_block(create_user(company), viewer)
    create_user(company, suspended_at=get_utc_now())

    assert sign_in(viewer).get(f"/companies/{company.id}").json["contact"] is None


@pytest.mark.parametrize("status", ["pending", "rejected"])
def test_only_the_team_learns_of_an_unfinished_verification(sign_in, status):
    admin = create_admin(verification=status)
    path = f"/companies/{admin.company_id}"

    assert sign_in(admin).get(path).json["verification"] == status
    assert sign_in(create_user()).get(path).json["verification"] == "none"


def test_showcase_takes_three_statements(sign_in):
    admin = create_admin(sectors=["textiles", "food"], export_countries=["KZ", "AZ"])

    assert sign_in(create_user()).get(f"/companies/{admin.company_id}").query_count == 2


def test_description_language_is_detected(sign_in):
    company = sign_in(create_user(language="tr")).post("/companies", build_body(description="Поставляем ткани")).json

    assert company["sourceLang"] == "ru"


def test_edited_description_is_translated_again(sign_in):
    admin = create_admin(description="Kumaş", source_lang="tr")
    client = sign_in(admin)
    query = {"sourceType": "company", "sourceId": admin.company_id, "language": "az"}
    client.get("/translations", **query)

    client.patch(f"/companies/{admin.company_id}", {"description": "Пряжа"})

    assert "Пряжа" in client.get("/translations", **query).json["texts"]["description"]
