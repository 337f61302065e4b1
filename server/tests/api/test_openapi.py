import asyncio
import json

import hypothesis
import pytest
import requests
import schemathesis
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from loopin.openapi import OPENAPI_PATH, build_openapi_document
from tests.servers import serve_app

DOCUMENT = build_openapi_document()
OPERATIONS = [
    result.ok() for result in schemathesis.openapi.from_dict(DOCUMENT).get_all_operations()
]
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


def test_committed_file_is_current():
    assert json.loads(OPENAPI_PATH.read_text()) == DOCUMENT, "run `npm run codegen`"


def test_every_error_response_is_an_api_error():
    error_schemas = {
        response["content"]["application/json"]["schema"]["$ref"]
        for path_item in DOCUMENT["paths"].values()
        for operation in path_item.values()
        for status, response in operation["responses"].items()
        if int(status) >= 400
    }

    assert error_schemas == {"#/components/schemas/ApiError"}


@pytest.fixture
async def server_url(app):
    async with serve_app(app) as url:
        yield url


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_generated_requests_get_declared_responses(
    server_url, owner, moderator, restroom_id, operation
):
    # The caller owns the records that only an owner may change, so that requests reach the rules.
    caller = owner if operation.method in ("patch", "delete") else moderator
    record_ids = {
        "notes": await owner.add_note(restroom_id),
        "stories": await owner.add_story(restroom_id),
    }
    record_id = record_ids.get(operation.path.split("/")[1], restroom_id)
    valid_cases = operation.as_strategy(
        path_parameters={"id": record_id} if "{id}" in operation.path else None
    )
    invalid_cases = operation.as_strategy(generation_mode=GenerationMode.NEGATIVE)
    has_input = len(operation.body) > 0 or any(operation.iter_parameters())

    @hypothesis.settings(
        max_examples=15,
        derandomize=True,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(valid_cases | invalid_cases if has_input else valid_cases)
    def check_response(case):
        case.call_and_validate(server_url, session, caller.account.headers, checks=CHECKS)

    with requests.Session() as session:
        session.trust_env = False
        await asyncio.to_thread(check_response)
