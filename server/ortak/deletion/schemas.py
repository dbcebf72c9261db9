from typing import get_args

from marshmallow import fields

from ortak.deletion.services import Outcome
from ortak.fields import Choice, Id
from ortak.schemas import ResponseSchema


class DeletionEffectSchema(ResponseSchema):
    type = Choice(("company", "organisation"))
    id = Id()
    name = fields.String()
    outcome = Choice(get_args(Outcome))


class DeletionPreviewSchema(ResponseSchema):
    effects = fields.Nested(DeletionEffectSchema, many=True)
