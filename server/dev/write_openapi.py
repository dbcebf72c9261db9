"""Write openapi.json from the routes and their schemas. It connects to no service."""

import argparse
import json
from pathlib import Path

from dev.app import create_dev_app

OPENAPI_PATH = Path(__file__).resolve().parents[1] / "openapi.json"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--check", action="store_true", help="write nothing, and fail if the file is stale")
    arguments = parser.parse_args()

    document = create_dev_app().extensions["api"].spec.to_dict()
    text = json.dumps(document, indent=2, ensure_ascii=False) + "\n"
    if not arguments.check:
        OPENAPI_PATH.write_text(text, encoding="utf-8")
    elif OPENAPI_PATH.read_text(encoding="utf-8") != text:
        raise SystemExit("server/openapi.json is stale: run `npm run generate:api`.")


if __name__ == "__main__":
    main()
