from typing import Any

from marshmallow import fields, validates_schema

from ortak.feed.models import POST_KINDS
from ortak.fields import Choice, ClientId, Id, Text, Timestamp, UniqueList, build_field_error
from ortak.media.schemas import MediaIdField, MediaSchema, PublicUrl
from ortak.pagination import PageQuerySchema
from ortak.reference import LANGUAGES, MAX_ATTACHMENT_COUNT, MAX_SECTOR_COUNT, SECTORS
from ortak.schemas import RequestSchema, ResponseSchema
from ortak.users.schemas import MemberSummarySchema


class PostOrganisationSchema(ResponseSchema):
    id = Id()
    name = fields.String()
    logo_url = PublicUrl("logo_id", thumbnail=True)


class PostSchema(ResponseSchema):
    id = Id()
    kind = Choice(POST_KINDS)
    author = fields.Nested(MemberSummarySchema)
    organisation = fields.Nested(PostOrganisationSchema, allow_none=True)
    is_public = fields.Boolean()
    text = fields.String()
    source_lang = Choice(LANGUAGES)
    media = fields.Nested(MediaSchema, many=True)
    sectors = fields.List(Choice(SECTORS))
    created_at = Timestamp()
    expires_at = Timestamp(allow_none=True)
    is_under_review = fields.Boolean()
    can_delete = fields.Boolean()


class StorySchema(PostSchema):
    is_seen = fields.Boolean()


class StoryGroupSchema(ResponseSchema):
    author = fields.Nested(MemberSummarySchema)
    stories = fields.Nested(StorySchema, many=True)


class StoryRowSchema(ResponseSchema):
    items = fields.Nested(StoryGroupSchema, many=True)


class PostCreateSchema(RequestSchema):
    client_id = ClientId(required=True)
    text = Text()
    photo_ids = UniqueList(MediaIdField(), max_count=MAX_ATTACHMENT_COUNT)
    video_id = MediaIdField(allow_none=True)
    sectors = UniqueList(Choice(SECTORS), min_count=1, max_count=MAX_SECTOR_COUNT, required=True)
    is_story = fields.Boolean()
    organisation_id = Id(allow_none=True)
    is_public = fields.Boolean()

    @validates_schema
    def check_content(self, values: dict[str, Any], **kwargs: Any) -> None:
        if not any(values.get(name) for name in ("text", "photo_ids", "video_id")):
            raise build_field_error("required", field_name="text")
        if values.get("photo_ids") and values.get("video_id"):
            raise build_field_error("invalid", field_name="videoId")
        if values.get("is_story") and values.get("organisation_id") is not None:
            raise build_field_error("invalid", field_name="organisationId")


class PostQuerySchema(PageQuerySchema):
    sector = Choice(SECTORS, load_default=None)
    organisation_id = Id(load_default=None)
    only_videos = fields.Boolean(load_default=False)
    before_id = Id(load_default=None)
