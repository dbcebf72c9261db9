from collections.abc import Sequence

from marshmallow import fields

from ortak.api import Blueprint
from ortak.fields import Choice
from ortak.rates import services
from ortak.rates.models import RateSnapshot
from ortak.schemas import ResponseSchema

blueprint = Blueprint("rates", __name__)


class RateSnapshotSchema(ResponseSchema):
    base = Choice(["USD"])
    timestamp = fields.Integer(metadata={"description": "Unix seconds."})
    rates = fields.Dict(fields.String(), fields.Float(), metadata={"description": "Units per USD."})


class CurrentRatesSchema(RateSnapshotSchema):
    yesterday_rates = fields.Dict(fields.String(), fields.Float(), allow_none=True)


class RateHistorySchema(ResponseSchema):
    snapshots = fields.Nested(RateSnapshotSchema, many=True)


@blueprint.operation("GET", "/rates", response=CurrentRatesSchema)
def get_rates() -> services.CurrentRates:
    """The latest snapshot, with the rates of 24 hours before it. Without a snapshot, 503 `rates_unavailable`."""
    return services.get_current_rates()


@blueprint.operation("GET", "/rates/history", response=RateHistorySchema)
def get_rate_history() -> dict[str, Sequence[RateSnapshot]]:
    """One snapshot a day for 30 days, oldest first."""
    return {"snapshots": services.list_daily_snapshots()}
