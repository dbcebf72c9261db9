from ortak.api import Blueprint, Body
from ortak.users.current import get_current_user
from ortak.verification import services
from ortak.verification.models import VerificationCase
from ortak.verification.schemas import VerificationSchema, VerificationSubmissionSchema

VERIFICATION_PATH = "/companies/<id:company_id>/verification"

blueprint = Blueprint("verification", __name__)


@blueprint.operation("GET", VERIFICATION_PATH, response=VerificationSchema)
def get_verification(company_id: int) -> VerificationCase:
    """The company's latest submission and its status, for its admins and for moderators."""
    return services.get_verification(get_current_user(), company_id)


@blueprint.operation("PUT", VERIFICATION_PATH, body=VerificationSubmissionSchema, response=VerificationSchema)
def submit_verification(company_id: int, body: Body) -> VerificationCase:
    """Submit a tax number and documents. The company becomes pending, also if it was verified."""
    return services.submit_verification(get_current_user(), company_id, **body)
