import pytest
from httpx import ASGITransport, AsyncClient

from loopin.body_limit import DEFAULT_MAX_BODY_BYTES
from loopin.main import create_api
from tests.callers import read_error

STORY_BODY = b'{"text": "Made it with seconds to spare."}'


@pytest.fixture
def post_story_body(client, create_account):
    async def post_story_body(content, content_type="application/json"):
        headers = {**(await create_account()).headers, "Content-Type": content_type}
        return await client.post("/stories", content=content, headers=headers)

    return post_story_body


async def test_unknown_path_is_an_api_error(guest):
    response = await guest.request("GET", "/toilets")

    assert (response.status_code, response.json().keys()) == (404, {"code", "message"})


async def test_unsupported_method_names_the_allowed_one(guest):
    response = await guest.request("PUT", "/health")

    assert read_error(response) == (405, "method_not_allowed")
    assert "GET" in response.headers["allow"]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b'{"text": ', id="truncated"),
        pytest.param(b"\xff\xfe\xfa", id="not UTF-8"),
        pytest.param(b"[]", id="array"),
        pytest.param(b'{"text": ' + b"9" * 10_000 + b"}", id="huge integer"),
        pytest.param(b'{"text": ' + b"[" * 500 + b"]" * 500 + b"}", id="nested"),
        pytest.param(b"[" * 30_000 + b"]" * 30_000, id="nested past the recursion limit"),
    ],
)
async def test_malformed_body_is_refused(post_story_body, content):
    assert read_error(await post_story_body(content)) == (422, "validation_failed")


async def test_body_of_another_media_type_is_refused(post_story_body):
    assert read_error(await post_story_body(STORY_BODY, "text/plain")) == (422, "validation_failed")


async def test_nan_in_a_body_is_refused(client, create_account):
    headers = {**(await create_account()).headers, "Content-Type": "application/json"}
    content = '{"type": "portable", "lat": NaN, "lng": Infinity}'

    response = await client.post("/restrooms", content=content, headers=headers)

    assert response.json()["fieldErrors"].keys() == {"lat", "lng"}


async def test_body_at_the_limit_is_accepted(post_story_body):
    assert (await post_story_body(STORY_BODY.ljust(DEFAULT_MAX_BODY_BYTES))).status_code == 201


async def test_body_past_the_limit_is_refused(post_story_body):
    response = await post_story_body(STORY_BODY.ljust(DEFAULT_MAX_BODY_BYTES + 1))

    assert read_error(response) == (413, "payload_too_large")


async def test_chunked_body_is_not_read_past_the_limit(post_story_body):
    chunks = iter([b" " * DEFAULT_MAX_BODY_BYTES] * 10)

    async def stream_chunks():
        for chunk in chunks:
            yield chunk

    response = await post_story_body(stream_chunks())

    assert read_error(response) == (413, "payload_too_large")
    assert len(list(chunks)) == 8


async def test_unexpected_exception_reveals_nothing():
    app = create_api()

    @app.get("/defect")
    async def raise_defect():
        raise RuntimeError("private detail")

    transport = ASGITransport(app, raise_app_exceptions=False)
    async with AsyncClient(transport=transport, base_url="http://test") as client:
        response = await client.get("/defect")

    assert response.json() == {"code": "internal_error", "message": "internal server error"}
