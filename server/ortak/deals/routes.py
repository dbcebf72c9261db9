from io import BytesIO

from flask import Response, send_file

from ortak.api import FILE_RESPONSE, Blueprint
from ortak.deals.services import create_record_pdf
from ortak.media.purposes import PDF_TYPE
from ortak.users.current import get_current_user

blueprint = Blueprint("deals", __name__)


@blueprint.operation("GET", "/offers/<id:offer_id>/record", status=200, openapi=FILE_RESPONSE)
def download_offer_record(offer_id: int) -> Response:
    """The negotiation record as a PDF in the caller's language, for a member of either company."""
    content = BytesIO(create_record_pdf(get_current_user(), offer_id))
    response = send_file(
        content, PDF_TYPE, as_attachment=True, download_name=f"Ortak-{offer_id}.pdf", conditional=False
    )
    response.headers["Cache-Control"] = "no-store"
    return response
