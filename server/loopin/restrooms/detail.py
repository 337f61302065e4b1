from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from loopin.attribute_reports.models import AttributeReport
from loopin.errors import NotFoundException
from loopin.high_fives.models import HighFive
from loopin.points.author import Author
from loopin.points.models import PointKind
from loopin.points.schemas import AvailablePoints
from loopin.points.service import POINTS_BY_KIND, get_available_points
from loopin.ratings.models import Rating
from loopin.restrooms.access import is_readable_by
from loopin.restrooms.models import Restroom
from loopin.restrooms.projection import RESTROOM_COLUMNS
from loopin.restrooms.schemas import RestroomDetail, RestroomViewer
from loopin.users.models import User

IS_VISITOR_REPORTED = {
    "wheelchair": Restroom.effective_wheelchair != Restroom.wheelchair,
    "changingTable": Restroom.effective_changing_table != Restroom.changing_table,
    "fee": Restroom.effective_fee != Restroom.fee,
}

DETAIL = select(
    *RESTROOM_COLUMNS,
    Restroom.external_id,
    Restroom.updated_at,
    Restroom.source_checked_on,
    Restroom.note_count,
    Restroom.story_count,
    *(condition.label(f"is_reported_{name}") for name, condition in IS_VISITOR_REPORTED.items()),
    User,
).outerjoin(User, User.id == Restroom.created_by)


async def get_restroom_detail(
    session: AsyncSession, viewer: User | None, restroom_id: UUID
) -> RestroomDetail:
    result = await session.execute(DETAIL.where(Restroom.id == restroom_id, is_readable_by(viewer)))
    row = result.mappings().first()
    if row is None:
        raise NotFoundException("restroom", restroom_id)
    owner_id = row["createdBy"]
    return RestroomDetail.model_validate(
        {
            **row,
            "contributor": row["User"] and Author.from_user(row["User"]),
            "visitor_reported_attributes": [
                name for name in IS_VISITOR_REPORTED if row[f"is_reported_{name}"]
            ],
            "viewer": viewer and await _get_viewer(session, viewer.id, restroom_id, owner_id),
        }
    )


async def _get_viewer(
    session: AsyncSession, user_id: UUID, restroom_id: UUID, owner_id: UUID | None
) -> RestroomViewer:
    stars = select(Rating.stars).filter_by(restroom_id=restroom_id, user_id=user_id)
    has_high_fived = exists().where(
        HighFive.restroom_id == restroom_id, HighFive.from_user_id == user_id
    )
    result = await session.execute(
        select(stars.scalar_subquery().label("stars"), has_high_fived.label("has_high_fived"))
    )
    report = await session.get(AttributeReport, (restroom_id, user_id))
    return RestroomViewer.model_validate(
        {
            **result.mappings().one(),
            "attribute_report": report or AttributeReport(),
            "available_points": await _get_points(session, user_id, restroom_id, owner_id),
        }
    )


async def _get_points(
    session: AsyncSession, user_id: UUID, restroom_id: UUID, owner_id: UUID | None
) -> AvailablePoints:
    note_points = POINTS_BY_KIND[PointKind.NOTE]
    if user_id == owner_id:
        return AvailablePoints(rate=0, verify=0, note=note_points)
    return AvailablePoints(
        rate=await get_available_points(session, user_id, PointKind.RATE, restroom_id),
        verify=await get_available_points(session, user_id, PointKind.VERIFY, restroom_id),
        note=note_points,
    )
