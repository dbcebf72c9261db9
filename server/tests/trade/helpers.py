from sqlalchemy import select

from ortak.companies.models import Company
from ortak.database import db
from ortak.notifications.models import Notification
from ortak.trade.models import RequestMatch


def assert_refused(response, expected_status, expected_code):
    assert (response.status_code, response.json.get("code")) == (expected_status, expected_code)


def get_company(member):
    return db.session.get(Company, member.company_id)


def list_notification_kinds(member):
    return list(db.session.scalars(select(Notification.kind).filter_by(user_id=member.id).order_by(Notification.id)))


def get_matched_company_ids(request):
    return set(db.session.scalars(select(RequestMatch.company_id).filter_by(request_id=request.id)))


def list_ids(response):
    return [int(item["id"]) for item in response.json["items"]]
