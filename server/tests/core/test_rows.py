from datetime import date, datetime
from decimal import Decimal

import pytest
from sqlalchemy import exists, select

from ortak.companies.models import COMPANY_SUMMARY, Company, CompanySector
from ortak.database import run_statement
from ortak.media.models import Media
from ortak.products.models import Product
from ortak.rows import pack_list, pack_row
from ortak.trade.models import TradeRequest
from ortak.users.models import User
from tests.support.factories import create_client_id, create_company, create_media, create_product, create_user, save

SECTORS = pack_list(CompanySector.sector, CompanySector.company_id == Company.id, order_by=CompanySector.position)


def select_one(expression):
    return run_statement(select(expression), {}).scalar_one()


@pytest.mark.parametrize("name", ['"Quoted" \\ back\\slash', "Line\nbreak\ttab", "Əli Ğ Қ 🧵", "[1, 2]", "null", "12"])
def test_text_stays_text(name):
    create_user(name=name)

    assert select_one(pack_row(User.id, User.name)).name == name


def test_decimal_keeps_every_digit():
    create_product(create_company(), price_min=Decimal("999999999999.9999"), price_max=None)

    assert select_one(pack_row(Product.id, Product.price_min, Product.price_max))[1:] == (
        Decimal("999999999999.9999"),
        None,
    )


def test_float_gains_no_digits():
    create_media(create_user(), "voice_note", duration_seconds=12.3)

    assert select_one(pack_row(Media.id, Media.duration_seconds)).duration_seconds == 12.3


def test_date_and_time_keep_their_values(buyer):
    values = {"deadline": date(2027, 3, 1), "created_at": datetime(2027, 2, 1, 9, 30, 0, 123456)}
    owner = {"company_id": buyer.company_id, "owner_id": buyer.id}
    save(TradeRequest(client_id=create_client_id(), title="Denim", source_lang="en", **owner, **values))

    row = select_one(pack_row(TradeRequest.id, TradeRequest.deadline, TradeRequest.created_at))

    assert {"deadline": row.deadline, "created_at": row.created_at} == values


def test_json_column_is_decoded():
    create_user(muted_categories=["calls"])

    assert select_one(pack_row(User.id, User.muted_categories)).muted_categories == ["calls"]


def test_subquery_condition_is_a_boolean():
    create_user(create_company())
    create_company()
    company = pack_row(Company.id, has_team=exists().where(User.company_id == Company.id))

    companies = run_statement(select(company).order_by(Company.id), {}).scalars()

    assert [company.has_team for company in companies] == [True, False]


def test_row_has_the_properties_of_its_model():
    create_company(verification="verified")

    assert select_one(COMPANY_SUMMARY).verified is True


def test_nested_row_is_none_where_an_outer_join_finds_nothing():
    create_user()
    statement = select(pack_row(User.id, company=COMPANY_SUMMARY)).outerjoin_from(User, Company)

    assert run_statement(statement, {}).scalar_one().company is None


@pytest.mark.parametrize("sectors", [[], ["textiles", "apparel", "metals"]])
def test_list_follows_its_order_column(sectors):
    create_company(sectors=sectors)

    assert select_one(pack_row(Company.id, sectors=SECTORS)).sectors == sectors
