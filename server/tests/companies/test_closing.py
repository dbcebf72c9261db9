import pytest

from ortak.companies.services import hide_company
from ortak.database import commit
from ortak.products.services import update_product
from ortak.products.signals import product_changed
from tests.companies.factories import create_invitation
from tests.support.factories import create_company, create_media, create_product, create_user


def test_closing_releases_the_team():
    company = create_company(verification="verified")
    team = [create_user(company), create_user(company, "member")]

    hide_company(company.id)

    assert [(member.company_id, member.verified) for member in team] == [(None, False), (None, False)]


def test_closing_deletes_the_invitations(sign_in):
    company, invitee = create_company(), create_user()
    create_invitation(create_user(company), invitee)

    hide_company(company.id)

    assert sign_in(invitee).get("/team-invitations").json["items"] == []


def test_closing_keeps_the_name_and_erases_the_showcase(sign_in):
    company = create_company(description="Kumaş", tax_number="1234567890")
    admin = create_user(company)
    logo = create_media(admin, "logo")
    sign_in(admin).patch(f"/companies/{company.id}", {"logoId": logo.id})

    hide_company(company.id)

    assert (company.name, company.description, company.tax_number) == ("Bursa Tekstil", "", None)
    assert logo.reference_count == 0


@pytest.mark.parametrize("suffix", ["", "/products", "/members"])
def test_closed_company_is_not_found(sign_in, suffix):
    company = create_company()
    create_product(company)

    hide_company(company.id)

    assert sign_in(create_user()).get(f"/companies/{company.id}{suffix}").status_code == 404


def test_closing_takes_the_products_down_before_the_purge():
    company = create_company()
    product = create_product(company, export_countries=["KZ"])

    hide_company(company.id)

    assert (product.status, company.active_product_count, list(company.export_countries)) == ("removed", 0, [])


def test_purge_erases_the_text_and_photos_of_products(sign_in):
    company = create_company()
    admin, product = create_user(company), create_product(company, description="Indigo")
    photo = create_media(admin, "product_photo")
    update_product(admin, product.id, {"photo_ids": [photo.id]})

    sign_in(admin).delete(f"/companies/{company.id}/members/{admin.id}?closeCompany=true")

    assert (product.title, product.description, photo.reference_count) == ("", "", 0)


def test_purge_sends_product_changed():
    company = create_company()
    product = create_product(company)
    changed_ids = []
    hide_company(company.id)

    with product_changed.connected_to(lambda changed_product: changed_ids.append(changed_product.id)):
        commit()

    assert changed_ids == [product.id]
