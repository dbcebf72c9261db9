"""Checks responses against openapi.json."""

import json
import re
from functools import cache

from jsonschema import Draft202012Validator

from dev.write_openapi import OPENAPI_PATH

OPENAPI = json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))


def check_response(url_rule, method, response):
    if url_rule is None or response.status_code >= 400:
        assert_matches_schema(response.json, "Error")
        return
    path = re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", url_rule.rule)
    assert method.lower() in OPENAPI["paths"].get(path, {}), f"openapi.json lacks {method} {path}"
    if response.is_json and response.status_code != 204:
        _get_response_validator(path, method.lower(), str(response.status_code)).validate(response.json)


def assert_matches_schema(value, schema_name):
    _create_validator({"$ref": f"#/components/schemas/{schema_name}"}).validate(value)


@cache
def _get_response_validator(path, method, status):
    return _create_validator(
        OPENAPI["paths"][path][method]["responses"][status]["content"]["application/json"]["schema"]
    )


def _create_validator(schema):
    return Draft202012Validator({**schema, "components": OPENAPI["components"]})
