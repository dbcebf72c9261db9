from typing import Any

from marshmallow import fields, validate, validates_schema

from ortak.calls.models import CALL_STATES
from ortak.fields import BoundedInteger, Choice, ClientId, Id, Timestamp, build_field_error
from ortak.messaging.models import CALL_KINDS
from ortak.schemas import RequestSchema, ResponseSchema
from ortak.users.schemas import MemberSummarySchema

REFUSAL_CODES = ("callee_unavailable", "blocked", "call_needs_contact")
SIGNAL_FIELDS = {"description", "candidate", "devices", "requests_restart"}
MAX_SDP_LENGTH = 64 * 1024
MAX_CANDIDATE_LENGTH = 1024


class CallSchema(ResponseSchema):
    id = Id()
    kind = Choice(CALL_KINDS)
    state = Choice(CALL_STATES)
    is_outgoing = fields.Boolean()
    was_busy = fields.Boolean()
    peer = fields.Nested(MemberSummarySchema)
    started_at = Timestamp()
    ended_at = Timestamp(allow_none=True)
    duration_seconds = fields.Integer()


class CallPermissionSchema(ResponseSchema):
    refusal = Choice(REFUSAL_CODES, allow_none=True)


class IceServerSchema(ResponseSchema):
    urls = fields.List(fields.String())
    username = fields.String()
    credential = fields.String()


class JoinedCallSchema(ResponseSchema):
    call = fields.Nested(CallSchema)
    ice_servers = fields.Nested(IceServerSchema, many=True)


class LiveCallSchema(ResponseSchema):
    call = fields.Nested(CallSchema, allow_none=True)
    is_on_this_device = fields.Boolean()


class CallInviteSchema(RequestSchema):
    client_id = ClientId(required=True)
    callee_id = Id(required=True)
    kind = Choice(CALL_KINDS, required=True)


class CallReferenceSchema(RequestSchema):
    call_id = Id(required=True)


class DescriptionSchema(RequestSchema):
    type = Choice(("offer", "answer"), required=True)
    sdp = fields.String(required=True, validate=validate.Length(max=MAX_SDP_LENGTH))
    # Counts the caller's offers. An answer repeats the number of its offer.
    offer_number = BoundedInteger(1, 1_000_000, required=True)


class CandidateSchema(RequestSchema):
    candidate = fields.String(required=True, validate=validate.Length(max=MAX_CANDIDATE_LENGTH))
    sdp_mid = fields.String(allow_none=True, validate=validate.Length(max=32))
    sdp_m_line_index = BoundedInteger(0, 255, allow_none=True)


class DevicesSchema(RequestSchema):
    is_muted = fields.Boolean(required=True)
    is_camera_on = fields.Boolean(required=True)


class SignalSchema(CallReferenceSchema):
    """One message to the other participant's device, with exactly one of SIGNAL_FIELDS."""

    description = fields.Nested(DescriptionSchema)
    candidate = fields.Nested(CandidateSchema)
    devices = fields.Nested(DevicesSchema)
    requests_restart = fields.Boolean()

    @validates_schema
    def check_one_field(self, signal: dict[str, Any], **_options: Any) -> None:
        if len(SIGNAL_FIELDS & signal.keys()) != 1:
            raise build_field_error("invalid")
