from uuid import uuid4

import pytest

from tests.callers import POSITION, STORY_TEXT, read_error
from tests.restroom_rows import insert_restrooms

VISITOR_WRITES = [
    ("POST", "/restrooms/{restroom}/ratings", {"stars": 5}),
    ("POST", "/restrooms/{restroom}/verifications", {"outcome": "present"}),
    ("POST", "/restrooms/{restroom}/highfives", None),
    ("PUT", "/restrooms/{restroom}/attribute-report", {"fee": "free"}),
    ("POST", "/restrooms/{restroom}/flags", {"reason": "spam"}),
    ("POST", "/notes/{note}/flags", {"reason": "spam"}),
    ("POST", "/stories/{story}/flags", {"reason": "spam"}),
]
OWNER_WRITES = [
    ("PATCH", "/restrooms/{restroom}", {"name": "Changed"}),
    ("DELETE", "/restrooms/{restroom}", None),
    ("DELETE", "/notes/{note}", None),
    ("DELETE", "/stories/{story}", None),
]
NOTE_WRITE = ("POST", "/restrooms/{restroom}/notes", {"text": "Clean."})
RECORD_WRITES = [
    *VISITOR_WRITES,
    *OWNER_WRITES,
    NOTE_WRITE,
    ("DELETE", "/restrooms/{restroom}/ratings", None),
]
WRITES = [
    *RECORD_WRITES,
    ("POST", "/restrooms", {"type": "portable", **POSITION}),
    ("POST", "/stories", {"text": STORY_TEXT}),
]
MODERATOR_REQUESTS = [
    ("GET", "/moderation/queue", None),
    ("POST", "/moderation/{note}/hide", None),
    ("POST", "/moderation/{note}/restore", None),
]
UNKNOWN_IDS = {"restroom": uuid4(), "note": uuid4(), "story": uuid4()}


def parametrize_requests(requests):
    return pytest.mark.parametrize(
        "api_request", requests, ids=[f"{method} {path}" for method, path, _ in requests]
    )


async def send(caller, api_request, ids):
    method, path, body = api_request
    return await caller.request(method, path.format(**ids), body)


@pytest.fixture
async def ids(owner, restroom_id):
    """The ids of records that belong to `owner`."""
    return {
        "restroom": restroom_id,
        "note": await owner.add_note(restroom_id),
        "story": await owner.add_story(restroom_id),
    }


@parametrize_requests([*WRITES, *MODERATOR_REQUESTS])
async def test_guest_is_refused(guest, api_request):
    response = await send(guest, api_request, UNKNOWN_IDS)

    assert read_error(response) == (401, "unauthorized")
    assert response.headers["www-authenticate"] == 'Bearer realm="api"'


@parametrize_requests(WRITES)
async def test_user_without_a_display_name_is_refused(create_caller, api_request):
    response = await send(await create_caller(display_name=None), api_request, UNKNOWN_IDS)

    assert read_error(response) == (403, "display_name_required")


@parametrize_requests([*RECORD_WRITES, *MODERATOR_REQUESTS[1:]])
async def test_unknown_record_is_not_found(moderator, api_request):
    assert read_error(await send(moderator, api_request, UNKNOWN_IDS)) == (404, "not_found")


@parametrize_requests(OWNER_WRITES)
async def test_not_even_a_moderator_changes_another_users_record(moderator, ids, api_request):
    assert read_error(await send(moderator, api_request, ids)) == (403, "forbidden")


@parametrize_requests(OWNER_WRITES[:2])
async def test_imported_pin_cannot_be_changed(visitor, session_factory, api_request):
    [restroom_id] = await insert_restrooms(session_factory, {})

    response = await send(visitor, api_request, {"restroom": restroom_id})

    assert read_error(response) == (403, "forbidden")


@parametrize_requests(VISITOR_WRITES)
async def test_owner_cannot_act_as_a_visitor(owner, ids, api_request):
    assert read_error(await send(owner, api_request, ids)) == (403, "own_content")


@parametrize_requests([*VISITOR_WRITES, NOTE_WRITE])
async def test_hidden_record_takes_no_contribution(visitor, moderator, ids, api_request):
    for target_id in ids.values():
        await moderator.post_review(target_id, "hide")

    assert read_error(await send(visitor, api_request, ids)) == (404, "not_found")


@parametrize_requests([*VISITOR_WRITES, NOTE_WRITE])
async def test_deleted_record_takes_no_contribution(owner, visitor, ids, api_request):
    for deletion in OWNER_WRITES[1:]:
        await send(owner, deletion, ids)

    assert read_error(await send(visitor, api_request, ids)) == (404, "not_found")


@parametrize_requests(MODERATOR_REQUESTS)
async def test_contributor_cannot_moderate(visitor, api_request):
    assert read_error(await send(visitor, api_request, UNKNOWN_IDS)) == (403, "forbidden")
