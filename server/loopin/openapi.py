"""`python -m loopin.openapi` rewrites server/openapi.json, the source of the app's API types."""

import json
from typing import Any

from pydantic.json_schema import models_json_schema

from loopin.main import create_api
from loopin.notifications.schemas import ClientMessage, ServerMessage
from loopin.settings import SERVER_DIRECTORY

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def build_openapi_document() -> dict[str, Any]:
    document = create_api().openapi()
    # OpenAPI has no WebSocket operations, so the messages of /events are components only.
    _, event_schemas = models_json_schema(
        [(ClientMessage, "validation"), (ServerMessage, "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    schemas = event_schemas["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


if __name__ == "__main__":
    OPENAPI_PATH.write_text(json.dumps(build_openapi_document(), indent=2) + "\n")
