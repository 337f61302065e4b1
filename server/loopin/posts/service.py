from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from loopin.errors import IdConflictException
from loopin.moderation.targets import (
    find_repeated_content,
    lock_own_content,
    propagate_visibility_change,
    soft_delete_content,
)
from loopin.posts.models import Post
from loopin.rate_limits.service import RateLimit, consume_rate_limit
from loopin.restrooms.access import lock_public_restroom
from loopin.users.models import User


async def save_post(session: AsyncSession, user: User, post: Post, limit: RateLimit) -> bool:
    """Insert `post` and return True, or update its text if `user` repeats the request."""
    if stored_post := await find_repeated_content(session, type(post), user, post.id):
        if stored_post.restroom_id != post.restroom_id:
            raise IdConflictException(post.id)
        stored_post.text = post.text
        return False
    if post.restroom_id is not None:
        await lock_public_restroom(session, post.restroom_id)
    await consume_rate_limit(session, limit, user.rate_limit_key)
    session.add(post)
    await propagate_visibility_change(session, post, is_public=True)
    return True


async def delete_post(
    session: AsyncSession, model: type[Post], user: User, post_id: UUID
) -> Post | None:
    """Return the post, or None if it had been deleted before."""
    post = await lock_own_content(session, model, user, post_id)
    if post.deleted_at is not None:
        return None
    post.text = ""
    await soft_delete_content(session, post)
    return post
