"""Every route of openapi.json and every socket event, in one form."""

import re
from dataclasses import dataclass

from apispec import APISpec
from apispec.ext.marshmallow import MarshmallowPlugin

from ortak.app import import_domain_modules
from ortak.auth.sockets import ack_schemas, event_schemas
from tests.support.contract import OPENAPI

EVENT = "EVENT"


@dataclass(frozen=True)
class Operation:
    # The JSON Schema of the body, the event's payload or the query string, with no references left.
    input_schema: dict
    location: str
    token: str | None = "accessToken"
    ack_schema: dict | None = None


def get_operation_key(method, path):
    return f"{method.upper()} {re.sub(r'{[a-z_]+}', '{}', path)}"


def _resolve_references(schema, schemas):
    if isinstance(schema, list):
        return [_resolve_references(item, schemas) for item in schema]
    if not isinstance(schema, dict):
        return schema
    if "$ref" in schema:
        return _resolve_references(schemas[schema["$ref"].rpartition("/")[2]], schemas)
    return {key: _resolve_references(value, schemas) for key, value in schema.items()}


def _describe_route(route):
    token = next((name for requirement in route["security"] for name in requirement), None)
    if "requestBody" not in route:
        properties = {parameter["name"]: parameter["schema"] for parameter in route.get("parameters", [])}
        return Operation({"properties": properties}, "query_string", token)
    ((media_type, content),) = route["requestBody"]["content"].items()
    schema = _resolve_references(content["schema"], OPENAPI["components"]["schemas"])
    return Operation(schema, "json" if media_type == "application/json" else "data", token)


def _convert_to_json_schema(schema):
    plugin = MarshmallowPlugin(schema_name_resolver=lambda _schema: None)
    APISpec("Events", "1", "3.1.0", plugins=[plugin])
    return plugin.converter.schema2jsonschema(schema) if schema else {"type": "null"}


def _list_operations():
    for path, routes in OPENAPI["paths"].items():
        for method, route in routes.items():
            if method != "parameters":
                yield get_operation_key(method, path), _describe_route(route)
    import_domain_modules("events")
    for name, schema in event_schemas.items():
        ack_schema = _convert_to_json_schema(ack_schemas[name])
        yield f"{EVENT} {name}", Operation(_convert_to_json_schema(schema), "payload", ack_schema=ack_schema)


OPERATIONS = dict(_list_operations())
