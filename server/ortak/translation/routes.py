from marshmallow import fields

from ortak.api import Blueprint, Query
from ortak.fields import Choice, Id
from ortak.reference import LANGUAGES
from ortak.schemas import RequestSchema, ResponseSchema
from ortak.translation import services
from ortak.translation.sources import SOURCE_TYPES
from ortak.users.current import get_current_user

blueprint = Blueprint("translation", __name__)


class TranslationQuerySchema(RequestSchema):
    source_type = Choice(SOURCE_TYPES, required=True)
    source_id = Id(required=True)
    language = Choice(LANGUAGES, required=True)


class TranslationSchema(ResponseSchema):
    language = Choice(LANGUAGES)
    texts = fields.Dict(fields.String(), fields.String())
    has_changed_numbers = fields.Boolean()


@blueprint.operation("GET", "/translations", query=TranslationQuerySchema, response=TranslationSchema)
def get_translation(query: Query) -> services.TranslatedSource:
    """The texts of a record that the caller may read, translated on the first read and stored."""
    return services.translate_for_reader(get_current_user(), **query)
