from datetime import timedelta
from functools import partial
from uuid import UUID

import pytest

from loopin.notes.models import Note
from loopin.stories.models import Story
from tests.callers import STORY_TEXT, Caller, read_error, read_json

POST_BY_COLLECTION = {"notes": Caller.post_note, "stories": Caller.post_story}
COUNT_BY_COLLECTION = {"notes": "noteCount", "stories": "storyCount"}


@pytest.fixture(params=["notes", "stories"])
def collection(request):
    return request.param


@pytest.fixture
def list_path(collection, restroom_id):
    return f"/restrooms/{restroom_id}/{collection}"


@pytest.fixture
def send_post(collection, visitor, restroom_id):
    return partial(POST_BY_COLLECTION[collection], visitor, restroom_id)


async def test_post_is_listed_with_its_author(guest, visitor, send_post, list_path):
    await send_post(f"  {STORY_TEXT}\n")

    [post] = await guest.list_items(list_path)

    assert (post["text"], post["status"]) == (STORY_TEXT, "visible")
    assert post["author"]["displayName"] == visitor.account.display_name


async def test_note_awards_2_points(visitor, restroom_id):
    note = read_json(await visitor.post_note(restroom_id))

    assert (note["pointsAwarded"], await visitor.get_points()) == (2, 2)


async def test_story_awards_no_points(visitor, restroom_id):
    story = read_json(await visitor.post_story(restroom_id))

    assert (story["pointsAwarded"], await visitor.get_points()) == (0, 0)


@pytest.mark.parametrize(
    ("collection", "length", "status"),
    [
        ("notes", 0, 422),
        ("notes", 1, 201),
        ("notes", 500, 201),
        ("notes", 501, 422),
        ("stories", 9, 422),
        ("stories", 10, 201),
        ("stories", 1000, 201),
        ("stories", 1001, 422),
    ],
)
async def test_length_counts_code_points_after_trimming(send_post, length, status):
    assert (await send_post(f" {'🚽' * length} ")).status_code == status


async def test_pages_are_newest_first(clock, guest, send_post, list_path):
    ids = []
    for _ in range(3):
        clock.shift(timedelta(milliseconds=1))
        ids.insert(0, read_json(await send_post())["id"])

    assert await guest.list_ids(list_path) == ids


async def test_paging_visits_simultaneous_posts_once(clock, guest, send_post, list_path):
    ids = [read_json(await send_post())["id"] for _ in range(4)]

    first = await guest.get_json(list_path, limit=2)
    second = await guest.get_json(list_path, limit=2, cursor=first["nextCursor"])

    assert sorted(item["id"] for item in first["items"] + second["items"]) == sorted(ids)
    assert second["nextCursor"] is None


async def test_malformed_cursor_is_refused(guest, list_path):
    response = await guest.request("GET", list_path, cursor="page-2")

    assert list(response.json()["fieldErrors"]) == ["cursor"]


async def test_repeated_create_updates_the_text_only(guest, send_post, list_path):
    post_id = read_json(await send_post())["id"]

    repeated = read_json(await send_post("The edited text.", id=post_id))

    assert repeated["pointsAwarded"] == 0
    assert [post["text"] for post in await guest.list_items(list_path)] == ["The edited text."]


async def test_repeated_create_does_not_restore_a_deleted_post(visitor, collection, send_post):
    post_id = read_json(await send_post())["id"]
    await visitor.delete(f"/{collection}/{post_id}")

    assert read_error(await send_post(id=post_id)) == (404, "not_found")


async def test_id_of_another_users_post_conflicts(owner, collection, restroom_id, send_post):
    post = read_json(await POST_BY_COLLECTION[collection](owner, restroom_id))

    assert read_error(await send_post(id=post["id"])) == (409, "id_conflict")


async def test_id_of_a_post_on_another_restroom_conflicts(visitor, collection, send_post):
    post = read_json(await POST_BY_COLLECTION[collection](visitor, await visitor.add_restroom()))

    assert read_error(await send_post(id=post["id"])) == (409, "id_conflict")


async def test_id_of_a_restroom_conflicts(visitor, send_post):
    assert read_error(await send_post(id=await visitor.add_restroom())) == (409, "id_conflict")


async def test_deleted_post_leaves_the_list_and_the_count(
    visitor, collection, restroom_id, send_post, list_path
):
    kept_id, deleted_id = [read_json(await send_post())["id"] for _ in range(2)]

    responses = [await visitor.delete(f"/{collection}/{deleted_id}") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert await visitor.list_ids(list_path) == [kept_id]
    assert (await visitor.get_restroom(restroom_id))[COUNT_BY_COLLECTION[collection]] == 1


async def test_deletion_clears_the_text(visitor, collection, send_post, session_factory):
    post_id = read_json(await send_post())["id"]

    await visitor.delete(f"/{collection}/{post_id}")

    async with session_factory() as session:
        row = await session.get_one(Note if collection == "notes" else Story, UUID(post_id))
    assert row.text == ""


async def test_block_hides_posts_from_the_blocker_only(guest, owner, visitor, send_post, list_path):
    post_id = read_json(await send_post())["id"]

    await owner.request("PUT", f"/me/blocks/{visitor.id}")

    assert await owner.list_ids(list_path) == []
    assert await guest.list_ids(list_path) == await visitor.list_ids(list_path) == [post_id]


async def test_my_stories_names_the_restroom_if_there_is_one(owner, visitor):
    restroom_id = await owner.add_restroom(name="Kiosk")
    await owner.add_story(restroom_id)
    await visitor.add_story(restroom_id)
    await visitor.add_story(None)

    stories = await visitor.list_items("/me/stories")

    assert [story["restroomName"] for story in stories] == [None, "Kiosk"]
    assert await visitor.get_count("stories") == 2
