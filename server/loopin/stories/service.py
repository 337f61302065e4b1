from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Select, and_
from sqlalchemy.ext.asyncio import AsyncSession

from loopin.pagination import PageQuery
from loopin.points.service import NO_AWARD
from loopin.posts.repository import fetch_post, fetch_post_page, select_posts
from loopin.posts.service import delete_post, save_post
from loopin.rate_limits.service import RateLimit
from loopin.restrooms.access import is_readable_by, require_readable_restroom
from loopin.restrooms.models import Restroom
from loopin.stories.models import Story
from loopin.stories.schemas import CreatedStory, StoryCreate, StoryPage
from loopin.users.models import User

STORY_LIMIT = RateLimit("story", 100, timedelta(days=1))


async def list_stories(
    session: AsyncSession, viewer: User | None, restroom_id: UUID, page: PageQuery
) -> StoryPage:
    await require_readable_restroom(session, viewer, restroom_id)
    statement = _select_stories(viewer).where(Story.restroom_id == restroom_id)
    return StoryPage.model_validate(await fetch_post_page(session, Story, statement, page))


async def list_own_stories(session: AsyncSession, user: User, page: PageQuery) -> StoryPage:
    statement = _select_stories(user).where(Story.user_id == user.id)
    return StoryPage.model_validate(await fetch_post_page(session, Story, statement, page))


async def create_story(session: AsyncSession, user: User, body: StoryCreate) -> CreatedStory:
    story = Story(
        id=body.id or uuid4(), restroom_id=body.restroom_id, user_id=user.id, text=body.text
    )
    if await save_post(session, user, story, STORY_LIMIT):
        user.story_count += 1
    fields = await fetch_post(session, _select_stories(user).where(Story.id == story.id))
    return CreatedStory.combine(fields, NO_AWARD)


async def delete_story(session: AsyncSession, user: User, story_id: UUID) -> None:
    if await delete_post(session, Story, user, story_id):
        user.story_count -= 1


def _select_stories(viewer: User | None) -> Select[*tuple[Any, ...]]:
    return (
        select_posts(Story, viewer)
        .add_columns(Restroom.id.label("restroom_id"), Restroom.name.label("restroom_name"))
        .outerjoin(Restroom, and_(Restroom.id == Story.restroom_id, is_readable_by(viewer)))
    )
