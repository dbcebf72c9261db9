import pytest

from ortak.products.services import remove_product
from tests.companies.factories import create_admin
from tests.support.factories import create_client_id, create_company, create_media, create_product, create_user


def build_body(**values):
    defaults = {"title": "Denim fabric", "moq": "1000", "unit": "metre", "currency": "USD"}
    return {"clientId": create_client_id(), **defaults, **values}


def create_photos(uploader, count):
    return [create_media(uploader, "product_photo") for _ in range(count)]


def list_titles(client, company_id, **query):
    return [product["title"] for product in client.get(f"/companies/{company_id}/products", **query).json["items"]]


def test_new_product_is_on_the_showcase(sign_in):
    admin = create_admin()

    sign_in(admin).post("/products", build_body(title="Hazır kumaş 📦"))

    assert list_titles(sign_in(create_user()), admin.company_id) == ["Hazır kumaş 📦"]


def test_retried_create_takes_effect_once(sign_in):
    admin = create_admin()
    body = build_body(photoIds=[create_media(admin, "product_photo").id])

    responses = [sign_in(admin).post("/products", body) for _ in range(2)]

    assert responses[0].json == responses[1].json


def test_retried_create_keeps_a_correction(sign_in):
    client, body = sign_in(create_admin()), build_body(title="Figs")
    product_id = client.post("/products", body).json["id"]

    client.post("/products", {**body, "title": "Dried figs"})

    assert client.get(f"/products/{product_id}").json["title"] == "Dried figs"


def test_sector_defaults_to_the_first_of_the_company(sign_in):
    admin = create_admin(sectors=["textiles", "apparel"])

    assert sign_in(admin).post("/products", build_body()).json["sector"] == "textiles"


def test_member_without_a_company_cannot_add_a_product(sign_in):
    assert sign_in(create_user()).post("/products", build_body()).json["code"] == "company_required"


def test_team_member_cannot_add_a_product(sign_in):
    member = create_user(create_company(), "member")

    assert sign_in(member).post("/products", build_body()).json["code"] == "admin_required"


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_admin_of_another_company_cannot_change_a_product(sign_in, method):
    product = create_product(create_company())

    assert sign_in(create_admin()).request(method, f"/products/{product.id}", json={}).status_code == 403


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("0802.22", "080222"),
        ("0802 22", "080222"),
        ("080222", "080222"),
        ("0802.22.00.00.11", "080222000011"),
        ("", None),
    ],
)
def test_hs_code_is_stored_as_digits(sign_in, text, expected):
    assert sign_in(create_admin()).post("/products", build_body(hsCode=text)).json["hsCode"] == expected


@pytest.mark.parametrize(
    ("field", "value", "code"),
    [
        ("hsCode", "08", "invalid_hs_code"),
        ("hsCode", "0802220000111", "invalid_hs_code"),
        ("moq", "0", "too_small"),
        ("moq", "1e9", "invalid"),
        ("priceMin", "-5", "too_small"),
        ("priceMin", "NaN", "invalid"),
        ("sector", "toys", "invalid"),
        ("status", "removed", "invalid"),
        ("photoIds", [f"{index:032x}" for index in range(9)], "too_many"),
    ],
)
def test_invalid_field_is_named(sign_in, field, value, code):
    assert sign_in(create_admin()).post("/products", build_body(**{field: value})).json["fields"][field]["code"] == code


def test_minimum_price_above_the_stored_maximum_is_refused(sign_in):
    company = create_company()
    product = create_product(company, price_min=3, price_max=4)

    response = sign_in(create_user(company)).patch(f"/products/{product.id}", {"priceMin": "4.01"})

    assert response.json["fields"]["priceMax"]["code"] == "below_minimum_price"


def test_reordering_photos_changes_the_thumbnail(sign_in):
    admin = create_admin()
    client = sign_in(admin)
    first_id, second_id = (photo.id for photo in create_photos(admin, 2))
    product_id = client.post("/products", build_body(photoIds=[first_id, second_id])).json["id"]

    product = client.patch(f"/products/{product_id}", {"photoIds": [second_id, first_id]}).json

    assert [photo["id"] for photo in product["photos"]] == [second_id, first_id]
    assert second_id in product["thumbnailUrl"]


def test_second_admin_keeps_one_photo_and_releases_the_other(sign_in):
    company = create_company()
    uploader = create_user(company)
    kept_photo, dropped_photo = create_photos(uploader, 2)
    product = sign_in(uploader).post("/products", build_body(photoIds=[dropped_photo.id, kept_photo.id])).json

    sign_in(create_user(company)).patch(f"/products/{product['id']}", {"photoIds": [kept_photo.id]})

    assert (kept_photo.reference_count, dropped_photo.reference_count) == (1, 0)


def test_photo_of_another_member_is_refused(sign_in):
    body = build_body(photoIds=[create_media(create_user(), "product_photo").id])

    assert sign_in(create_admin()).post("/products", body).json["code"] == "media_not_found"


def test_hidden_product_is_visible_to_the_team_only(sign_in):
    company = create_company()
    path = f"/products/{create_product(company, status='hidden').id}"

    assert sign_in(create_user(company, "member")).get(path).status_code == 200
    assert sign_in(create_user()).get(path).status_code == 404


def test_hidden_products_are_listed_apart(sign_in):
    company = create_company()
    create_product(company, title="Denim")
    create_product(company, title="Poplin", status="hidden")
    client = sign_in(create_user(company))

    assert list_titles(client, company.id) == ["Denim"]
    assert list_titles(client, company.id, status="hidden") == ["Poplin"]


def test_outsider_cannot_list_hidden_products(sign_in):
    company = create_company()

    assert sign_in(create_admin()).get(f"/companies/{company.id}/products", status="hidden").status_code == 403


def test_deleting_a_product_releases_its_photos(sign_in):
    admin = create_admin()
    client = sign_in(admin)
    (photo,) = create_photos(admin, 1)
    path = f"/products/{client.post('/products', build_body(photoIds=[photo.id])).json['id']}"

    client.delete(path)

    assert (client.get(path).status_code, photo.reference_count) == (404, 0)


def test_company_cannot_restore_a_product_that_a_moderator_removed(sign_in):
    company = create_company()
    product = remove_product(create_product(company).id)

    assert sign_in(create_user(company)).patch(f"/products/{product.id}", {"status": "active"}).status_code == 404


def test_product_names_its_contact_in_two_statements(sign_in):
    admin = create_admin()
    body = build_body(photoIds=[photo.id for photo in create_photos(admin, 3)], exportCountries=["KZ", "AZ"])
    product_id = sign_in(admin).post("/products", body).json["id"]

    response = sign_in(create_user()).get(f"/products/{product_id}")

    assert (response.json["contact"]["id"], response.query_count) == (str(admin.id), 2)


def test_product_page_takes_two_statements(sign_in):
    company = create_company()
    for _ in range(3):
        create_product(company)

    assert sign_in(create_user()).get(f"/companies/{company.id}/products").query_count == 2


def test_text_language_is_detected(sign_in):
    assert sign_in(create_admin()).post("/products", build_body(title="Джинсовая ткань")).json["sourceLang"] == "ru"


def test_edited_product_is_translated_again(sign_in):
    company = create_company()
    product, client = create_product(company), sign_in(create_user(company))
    query = {"sourceType": "product", "sourceId": product.id, "language": "az"}
    client.get("/translations", **query)

    client.patch(f"/products/{product.id}", {"description": "Sanforised twill"})

    assert "Sanforised twill" in client.get("/translations", **query).json["texts"]["description"]


def test_outsider_cannot_translate_a_hidden_product(sign_in):
    product = create_product(create_company(), status="hidden")

    response = sign_in(create_user()).get("/translations", sourceType="product", sourceId=product.id, language="ru")

    assert response.status_code == 404


def test_statement_count_of_a_create_does_not_grow_with_its_photos(sign_in):
    def count_statements(photo_count):
        admin = create_admin()
        body = build_body(photoIds=[photo.id for photo in create_photos(admin, photo_count)])
        return sign_in(admin).post("/products", body).query_count

    assert count_statements(8) == count_statements(1)
