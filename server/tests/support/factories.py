"""Stored records with valid defaults. Other domains keep their own factories beside their tests."""

import secrets
from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

from ortak.clock import get_utc_now
from ortak.companies.models import Company
from ortak.companies.signals import company_changed
from ortak.database import db
from ortak.media.models import Media
from ortak.media.purposes import PURPOSES
from ortak.products.models import Product
from ortak.products.signals import product_changed
from ortak.products.totals import NO_CONTRIBUTION, get_contribution, update_company_totals
from ortak.users.models import Block, User
from ortak.users.signals import member_changed


def save(record):
    db.session.add(record)
    db.session.flush()
    return record


def create_client_id():
    return str(uuid4())


def create_user(company=None, company_role="admin", **values):
    defaults = {
        "email": f"{secrets.token_hex(6)}@example.com",
        "name": "Elif Yılmaz",
        "country": "TR",
        "city": "Bursa",
        "language": "en",
        "sectors": ["textiles"],
    }
    if company:
        defaults |= {
            "company_id": company.id,
            "company_role": company_role,
            "company_joined_at": get_utc_now(),
            "company_name": company.name,
            "verified": company.verified,
        }
    user = save(User(**defaults | values))
    member_changed.send(user)
    return user


def create_company(**values):
    """Create a company with no team; `create_user(company)` adds an admin."""
    defaults = {"name": "Bursa Tekstil", "country": "TR", "city": "Bursa", "sectors": ["textiles"]}
    company = save(Company(**defaults | values))
    company_changed.send(company)
    return company


def create_product(company, **values):
    defaults = {
        "client_id": create_client_id(),
        "title": "Denim fabric",
        "sector": company.sectors[0],
        "moq": Decimal(1000),
        "unit": "metre",
        "currency": "USD",
    }
    product = save(Product(company=company, **defaults | values))
    update_company_totals(company, NO_CONTRIBUTION, get_contribution(product))
    product_changed.send(product)
    return product


def create_media(uploader, purpose, **values):
    """Create the row of an unattached upload. `upload_file` in tests.support.files also stores bytes."""
    defaults = {
        "id": secrets.token_hex(16),
        "is_public": PURPOSES[purpose].is_public,
        "file_name": "file",
        "mime_type": PURPOSES[purpose].mime_types[0],
        "size": 1000,
        "delete_after": get_utc_now() + timedelta(days=1),
    }
    return save(Media(uploader_id=uploader.id, purpose=purpose, **defaults | values))


def create_block(blocker, blocked):
    return save(Block(blocker_id=blocker.id, blocked_id=blocked.id))
