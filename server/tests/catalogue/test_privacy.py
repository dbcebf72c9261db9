import json
import re

from dev.write_openapi import OPENAPI_PATH

DOCUMENT = json.loads(OPENAPI_PATH.read_bytes())
PRIVATE_FIELD_PATTERN = re.compile(r"phone|e?mail|^(lat|lng|latitude|longitude)$", re.IGNORECASE)
# These answer with the caller's own account, a listed city and the operator's support address.
EXEMPT_OPERATION_IDS = {"getAccount", "updateAccount", "verifyCode", "findNearestCity", "getAbout"}


def collect_field_names(node, visited_references=frozenset()):
    """Return the property names in a part of the document and in the schemas that it refers to."""
    if isinstance(node, list):
        return set().union(*(collect_field_names(item, visited_references) for item in node))
    if not isinstance(node, dict) or node.get("$ref") in visited_references:
        return set()
    if "$ref" in node:
        *_, section, name = node["$ref"].split("/")
        return collect_field_names(DOCUMENT["components"][section][name], visited_references | {node["$ref"]})
    return set(node.get("properties", ())) | collect_field_names(list(node.values()), visited_references)


def test_no_response_about_another_member_holds_contact_details_or_coordinates():
    operations = [each for path in DOCUMENT["paths"].values() for each in path.values() if "responses" in each]

    operation_ids = {
        operation["operationId"]
        for operation in operations
        if any(map(PRIVATE_FIELD_PATTERN.search, collect_field_names(operation["responses"])))
    }

    assert operation_ids == EXEMPT_OPERATION_IDS
