from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from loopin.auth.models import SignInCode
from loopin.notifications.events import publish_account_change
from loopin.notifications.service import delete_pending_notifications
from loopin.points.models import PointKind
from loopin.points.ranks import get_next_rank, get_rank
from loopin.points.service import POINTS_BY_KIND
from loopin.restrooms.account_removal import remove_contributions
from loopin.users.display_names import set_display_name
from loopin.users.models import User
from loopin.users.schemas import ContributionCounts, Me, MeAvailablePoints, MeUpdate


def build_profile(user: User) -> Me:
    return Me(
        id=user.id,
        email=user.email,
        display_name=user.display_name,
        points=user.points,
        rank=get_rank(user.points),
        next_rank=get_next_rank(user.points),
        is_moderator=user.is_moderator,
        push_enabled=user.push_enabled,
        created_at=user.created_at,
        counts=ContributionCounts(
            restrooms=user.restroom_count,
            ratings=user.rating_count,
            verifications=user.verification_count,
            stories=user.story_count,
        ),
        available_points=MeAvailablePoints(add_pin=POINTS_BY_KIND[PointKind.ADD_PIN]),
    )


async def update_profile(session: AsyncSession, user: User, update: MeUpdate) -> None:
    if "display_name" in update.model_fields_set:
        await set_display_name(session, user, update.display_name)
    if "push_enabled" in update.model_fields_set:
        user.push_enabled = update.push_enabled
        if not update.push_enabled:
            await delete_pending_notifications(session, user.id)


async def delete_account(session: AsyncSession, user: User) -> None:
    """Delete the locked `user`. Foreign keys cascade to devices, blocks and notifications."""
    await remove_contributions(session, user)
    await session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    await session.execute(delete(User).where(User.id == user.id))
    await publish_account_change(session, user.id)
