import pytest

from tests.callers import POSITION

TEXTS = [
    "Family room 👨‍👩‍👧‍👦 🇫🇮 e\u0301",
    "دورة مياه نظيفة \u200fשירותים",
    """It's "clean" \\n '); -- %s :name $1 {0}""",
    "<b>bold</b> &amp; <script>x</script>",
    "First line\nsecond\tline",
]


@pytest.mark.parametrize("text", TEXTS)
async def test_text_comes_back_as_typed(guest, owner, text):
    restroom_id = await owner.add_restroom(name=text, hours=text, accessNote=text)
    await owner.add_note(restroom_id, text)
    await owner.add_story(restroom_id, text)

    [nearby] = await guest.list_items("/restrooms", **POSITION, radius=100)
    detail = await guest.get_restroom(restroom_id)
    [note] = await guest.list_items(f"/restrooms/{restroom_id}/notes")
    [story] = await guest.list_items(f"/restrooms/{restroom_id}/stories")

    returned = [row[field] for row in (nearby, detail) for field in ("name", "hours", "accessNote")]
    assert {*returned, note["text"], story["text"], story["restroomName"]} == {text}


@pytest.mark.parametrize("escape", [r"\u0000", r"\ud83d"])
async def test_text_that_postgresql_cannot_store_is_refused(client, owner, restroom_id, escape):
    response = await client.post(
        f"/restrooms/{restroom_id}/notes",
        content=f'{{"text": "a{escape}b"}}',
        headers={**owner.account.headers, "Content-Type": "application/json"},
    )

    assert list(response.json()["fieldErrors"]) == ["text"]


async def test_note_of_invisible_characters_is_refused(owner, restroom_id):
    response = await owner.post_note(restroom_id, "\u200b \ufeff")

    assert list(response.json()["fieldErrors"]) == ["text"]


async def test_name_of_invisible_characters_becomes_null(owner):
    restroom_id = await owner.add_restroom(name="\u200b")

    assert (await owner.get_restroom(restroom_id))["name"] is None
