"""Base classes of all schemas. Python names are snake_case and JSON names camelCase."""

from collections.abc import Callable
from functools import cached_property
from typing import Any

from marshmallow import Schema, fields

JSON_NATIVE_FIELDS = (fields.String, fields.Integer, fields.Boolean)


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class RequestSchema(Schema):
    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)
        field_obj.error_messages = {**field_obj.error_messages, "required": "required", "null": "required"}


class ResponseSchema(Schema):
    """A response in which every field is always present; a nullable one says `allow_none=True`.

    Each field reads one attribute of an object or one key of a dict. Derived values are properties of that
    object: Function and Method fields and dump hooks are not supported.
    """

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)
        field_obj.required = True

    def dump(self, obj: Any, *, many: bool | None = None) -> Any:
        """Serialise with a precomputed field list, which is several times faster than `Schema.dump`."""
        if many or self.many:
            return [self._dump_one(item) for item in obj]
        return self._dump_one(obj)

    def _dump_one(self, obj: Any) -> dict[str, Any]:
        read_value: Callable[[Any, str], Any] = dict.__getitem__ if isinstance(obj, dict) else getattr
        result = {}
        for key, attribute, serialize in self._field_serializers:
            value = read_value(obj, attribute)
            result[key] = value if value is None or serialize is None else serialize(value, attribute, obj)
        return result

    @cached_property
    def _field_serializers(self) -> list[tuple[str, str, Callable[..., Any] | None]]:
        return [
            (
                field.data_key or name,
                field.attribute or name,
                None if isinstance(field, JSON_NATIVE_FIELDS) else field._serialize,
            )
            for name, field in self.dump_fields.items()
        ]


class FieldIssueSchema(ResponseSchema):
    code = fields.String()
    limit = fields.Raw(allow_none=True)


class ErrorSchema(ResponseSchema):
    code = fields.String()
    message = fields.String()
    field_issues = fields.Dict(fields.String(), fields.Nested(FieldIssueSchema), data_key="fields")
    details = fields.Dict(fields.String())


class CountSchema(ResponseSchema):
    count = fields.Integer()
