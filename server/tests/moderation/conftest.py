from dataclasses import dataclass

import pytest

from tests.callers import POSITION, STORY_TEXT, read_json


@dataclass(frozen=True)
class Target:
    type: str
    id: str
    path: str
    list_path: str

    async def is_listed_for(self, caller):
        return self.id in await caller.list_ids(self.list_path, **POSITION, radius=100)


@pytest.fixture(params=["restroom", "note", "story"])
async def target(request, owner):
    """A record of `owner` whose text is STORY_TEXT."""
    restroom_id = await owner.add_restroom(name=STORY_TEXT)
    if request.param == "restroom":
        return Target("restroom", restroom_id, f"/restrooms/{restroom_id}", "/restrooms")
    collection, add_post = (
        ("notes", owner.add_note) if request.param == "note" else ("stories", owner.add_story)
    )
    post_id = await add_post(restroom_id, STORY_TEXT)
    return Target(
        request.param, post_id, f"/{collection}/{post_id}", f"/restrooms/{restroom_id}/{collection}"
    )


@pytest.fixture
def flag_as_new_users(create_callers):
    async def flag_as_new_users(target_path, user_count, reason="spam"):
        flaggers = await create_callers(user_count)
        for flagger in flaggers:
            read_json(await flagger.post_flag(target_path, reason))
        return flaggers

    return flag_as_new_users
