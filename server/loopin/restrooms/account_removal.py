"""Prepares the deletion of a user's row, whose foreign keys then delete or detach its records."""

from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    CompoundSelect,
    SQLColumnExpression,
    Uuid,
    any_,
    case,
    delete,
    exists,
    func,
    literal,
    or_,
    select,
    union,
    update,
)
from sqlalchemy.ext.asyncio import AsyncSession

from loopin.attribute_reports.models import VOTE_BY_ANSWER, AttributeReport
from loopin.high_fives.models import HighFive
from loopin.locks import acquire_advisory_lock
from loopin.moderation.enums import CaseState, Visibility
from loopin.moderation.models import Flag, ModerationCase
from loopin.moderation.targets import MODEL_BY_TARGET_TYPE
from loopin.notes.models import Note
from loopin.ratings.models import Rating
from loopin.restrooms.models import Restroom
from loopin.stories.models import Story
from loopin.users.models import User
from loopin.verifications.models import Verification

UPDATE_RESTROOMS = update(Restroom).execution_options(synchronize_session=False)


async def remove_contributions(session: AsyncSession, user: User) -> None:
    """Subtract the locked `user`'s records from every total, in a constant number of queries."""
    # Two users' cascades reach the rows that they share, such as blocks, in opposite orders.
    await acquire_advisory_lock(session, "account deletion")
    await _lock_restrooms(session, user.id)
    await _subtract_feedback(session, user.id)
    await _anonymize_verifications(session, user.id)
    await _delete_posts(session, user.id)
    await _delete_flags(session, user.id)


async def _lock_restrooms(session: AsyncSession, user_id: UUID) -> None:
    restroom_ids: CompoundSelect[UUID | None] = union(
        select(Restroom.id).filter_by(created_by=user_id),
        select(Rating.restroom_id).filter_by(user_id=user_id),
        select(HighFive.restroom_id).filter_by(from_user_id=user_id),
        select(AttributeReport.restroom_id).filter_by(user_id=user_id),
        select(Note.restroom_id).filter_by(user_id=user_id),
        select(Story.restroom_id).filter_by(user_id=user_id),
    )
    await session.execute(
        select(Restroom.id)
        .where(Restroom.id.in_(restroom_ids))
        .order_by(Restroom.id)
        .with_for_update(key_share=True)
    )


async def _subtract_feedback(session: AsyncSession, user_id: UUID) -> None:
    report = AttributeReport
    await session.execute(
        UPDATE_RESTROOMS.where(Rating.restroom_id == Restroom.id, Rating.user_id == user_id).values(
            rating_sum=Restroom.rating_sum - Rating.stars, rating_count=Restroom.rating_count - 1
        )
    )
    await session.execute(
        UPDATE_RESTROOMS.where(
            HighFive.restroom_id == Restroom.id, HighFive.from_user_id == user_id
        ).values(high_five_count=Restroom.high_five_count - 1)
    )
    await session.execute(
        UPDATE_RESTROOMS.where(report.restroom_id == Restroom.id, report.user_id == user_id).values(
            fee_vote_balance=Restroom.fee_vote_balance - _get_vote(report.fee),
            wheelchair_vote_balance=Restroom.wheelchair_vote_balance - _get_vote(report.wheelchair),
            changing_table_vote_balance=Restroom.changing_table_vote_balance
            - _get_vote(report.changing_table),
        )
    )


def _get_vote(answer: SQLColumnExpression[str | None]) -> ColumnElement[int]:
    return case(VOTE_BY_ANSWER, value=answer, else_=0)


async def _anonymize_verifications(session: AsyncSession, user_id: UUID) -> None:
    """Use one random reporter id per restroom: gone reports keep their count but link no visits."""
    replacements = (
        select(Verification.restroom_id, func.gen_random_uuid().label("reporter_id"))
        .filter_by(reporter_id=user_id)
        .group_by(Verification.restroom_id)
        .cte()
    )
    await session.execute(
        update(Verification)
        .filter_by(reporter_id=user_id, restroom_id=replacements.c.restroom_id)
        .values(reporter_id=replacements.c.reporter_id)
        .execution_options(synchronize_session=False)
    )


async def _delete_posts(session: AsyncSession, user_id: UUID) -> None:
    deleted_ids: list[UUID] = []
    for model, total in ((Note, Restroom.note_count), (Story, Restroom.story_count)):
        public_posts = (
            select(model.restroom_id, func.count().label("post_count"))
            .where(model.user_id == user_id, model.is_public)
            .group_by(model.restroom_id)
            .subquery()
        )
        await session.execute(
            UPDATE_RESTROOMS.filter_by(id=public_posts.c.restroom_id).values(
                {total: total - public_posts.c.post_count}
            )
        )
        deleted_ids += await session.scalars(
            delete(model).filter_by(user_id=user_id).returning(model.id)
        )
    await session.execute(
        delete(ModerationCase).where(
            ModerationCase.target_id == any_(literal(deleted_ids, ARRAY(Uuid)))
        )
    )


async def _delete_flags(session: AsyncSession, user_id: UUID) -> None:
    """Also close each case that only this user's flag kept open, unless its target is hidden."""
    is_flagged = ModerationCase.target_id.in_(select(Flag.target_id).filter_by(user_id=user_id))
    await session.execute(
        select(ModerationCase.target_id)
        .where(is_flagged)
        .order_by(ModerationCase.target_id)
        .with_for_update(key_share=True)
    )
    has_other_flag = exists().where(
        Flag.target_id == ModerationCase.target_id, Flag.user_id != user_id, ~Flag.resolved
    )
    hidden_targets = (
        exists().where(model.id == ModerationCase.target_id, model.visibility != Visibility.VISIBLE)
        for model in MODEL_BY_TARGET_TYPE.values()
    )
    await session.execute(
        update(ModerationCase)
        .where(is_flagged, ~has_other_flag, ~or_(*hidden_targets))
        .values(state=CaseState.CLOSED)
        .execution_options(synchronize_session=False)
    )
    await session.execute(delete(Flag).filter_by(user_id=user_id))
