from ortak.api import Blueprint, Body
from ortak.reports import services
from ortak.reports.models import Report
from ortak.reports.schemas import ReportCreateSchema, ReportSchema
from ortak.users.current import get_current_user

blueprint = Blueprint("reports", __name__)


@blueprint.operation("POST", "/reports", body=ReportCreateSchema, response=ReportSchema, status=201)
def create_report(body: Body) -> Report:
    """Report something that the caller can read. Reporting it again returns the first report."""
    return services.create_report(get_current_user(), **body)
