"""Stored totals, each beside the query that derives it from rows."""

from sqlalchemy import text

from loopin.database import SessionFactory

PUBLIC = "deleted_at IS NULL AND visibility = 'visible'"


def build_vote_query(column: str) -> str:
    return (
        f"SELECT count(*) FILTER (WHERE {column} IN ('yes', 'free'))"
        f" - count(*) FILTER (WHERE {column} IN ('no', 'paid'))"
        " FROM attribute_reports WHERE restroom_id = t.id"
    )


QUERY_BY_TOTAL = {
    "users.points": "SELECT coalesce(sum(points), 0) FROM point_events WHERE user_id = t.id",
    "users.restroom_count": (
        "SELECT count(*) FROM restrooms WHERE created_by = t.id AND deleted_at IS NULL"
    ),
    "users.rating_count": "SELECT count(*) FROM ratings WHERE user_id = t.id",
    "users.verification_count": "SELECT count(*) FROM verifications WHERE reporter_id = t.id",
    "users.story_count": "SELECT count(*) FROM stories WHERE user_id = t.id AND deleted_at IS NULL",
    "restrooms.rating_sum": "SELECT coalesce(sum(stars), 0) FROM ratings WHERE restroom_id = t.id",
    "restrooms.rating_count": "SELECT count(*) FROM ratings WHERE restroom_id = t.id",
    "restrooms.high_five_count": "SELECT count(*) FROM high_fives WHERE restroom_id = t.id",
    "restrooms.note_count": f"SELECT count(*) FROM notes WHERE restroom_id = t.id AND {PUBLIC}",
    "restrooms.story_count": f"SELECT count(*) FROM stories WHERE restroom_id = t.id AND {PUBLIC}",
    "restrooms.last_verified_at": (
        "SELECT max(observed_at) FROM verifications"
        " WHERE restroom_id = t.id AND outcome = 'present'"
    ),
    "restrooms.gone_reports": (
        "SELECT count(DISTINCT reporter_id) FROM verifications WHERE restroom_id = t.id"
        " AND outcome = 'gone' AND observed_at > coalesce(t.last_verified_at, '-infinity')"
    ),
    "restrooms.fee_vote_balance": build_vote_query("fee"),
    "restrooms.wheelchair_vote_balance": build_vote_query("wheelchair"),
    "restrooms.changing_table_vote_balance": build_vote_query("changing_table"),
}


async def list_inconsistent_totals(session_factory: SessionFactory) -> list[str]:
    """Return the name of each total that differs from its rows anywhere in the database."""
    inconsistent_totals = []
    async with session_factory() as session:
        for total, query in QUERY_BY_TOTAL.items():
            table, column = total.split(".")
            mismatches = f"SELECT count(*) FROM {table} t WHERE {column} IS DISTINCT FROM ({query})"
            if await session.scalar(text(mismatches)):
                inconsistent_totals.append(total)
    return inconsistent_totals
