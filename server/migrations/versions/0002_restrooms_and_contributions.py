"""Restrooms, contributions, points and moderation."""

from itertools import combinations
from typing import Any

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geography
from sqlalchemy.dialects.postgresql import JSONB

revision = "0002"
down_revision = "0001"

ENUM = sa.String(32)
TIMESTAMP = sa.DateTime(timezone=True)
FILTER_PREDICATES = {
    "wheelchair": "effective_wheelchair = 'yes'",
    "changing_table": "effective_changing_table = 'yes'",
    "free": "effective_fee = 'free'",
}


def upgrade() -> None:
    create_restrooms()
    create_location_indexes()
    create_feedback_tables()
    create_post_table("notes", sa.CheckConstraint("restroom_id IS NOT NULL", name="has_restroom"))
    create_post_table("stories")
    create_point_events()
    create_moderation_tables()


def downgrade() -> None:
    for table in (
        "flags",
        "moderation_cases",
        "point_events",
        "stories",
        "notes",
        "attribute_reports",
        "high_fives",
        "verifications",
        "ratings",
        "restrooms",
    ):
        op.drop_table(table)


def create_restrooms() -> None:
    op.create_table(
        "restrooms",
        *build_content_columns(),
        sa.Column("source", ENUM, nullable=False),
        sa.Column("external_id", sa.Text),
        sa.Column("name", sa.Text),
        sa.Column("type", ENUM, nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
        *build_attribute_columns("fee", "free", "paid"),
        *build_attribute_columns("wheelchair", "yes", "no"),
        *build_attribute_columns("changing_table", "yes", "no"),
        sa.Column("access_restriction", ENUM, server_default="unknown", nullable=False),
        sa.Column("hours", sa.Text),
        sa.Column("access_note", sa.Text),
        sa.Column("opening_schedule", JSONB),
        sa.Column("source_checked_on", sa.Date),
        sa.Column("created_by", sa.Uuid, sa.ForeignKey("users.id", ondelete="SET NULL")),
        sa.Column("updated_at", TIMESTAMP, nullable=False),
        sa.Column("last_verified_at", TIMESTAMP),
        sa.Column("locked_until", TIMESTAMP),
        build_total_column("gone_reports"),
        build_total_column("rating_sum"),
        build_total_column("rating_count"),
        build_total_column("high_five_count"),
        build_total_column("note_count"),
        build_total_column("story_count"),
        sa.Column(
            "location",
            Geography("POINT", srid=4326, spatial_index=False, nullable=False),
            sa.Computed("ST_Point(lng, lat, 4326)::geography", persisted=True),
            nullable=False,
        ),
        sa.UniqueConstraint("source", "external_id"),
        sa.Index(
            "ix_restrooms_created_by",
            "created_by",
            "created_at",
            "id",
            postgresql_where=sa.text("created_by IS NOT NULL"),
        ),
        sa.Index("ix_restrooms_with_hours", "id", postgresql_where=sa.text("hours IS NOT NULL")),
    )


def create_location_indexes() -> None:
    for filter_count in range(len(FILTER_PREDICATES) + 1):
        for names in combinations(FILTER_PREDICATES, filter_count):
            predicates = ["deleted_at IS NULL", "visibility = 'visible'"]
            predicates += [FILTER_PREDICATES[name] for name in names]
            op.create_index(
                "_".join(["ix_restrooms_location", *names]),
                "restrooms",
                ["location"],
                postgresql_using="gist",
                postgresql_where=sa.text(" AND ".join(predicates)),
            )


def create_feedback_tables() -> None:
    op.create_table(
        "ratings",
        sa.Column("id", sa.Uuid, primary_key=True),
        build_restroom_column(),
        build_user_column("user_id", index=True),
        sa.Column("stars", sa.Integer, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.UniqueConstraint("restroom_id", "user_id"),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name="stars"),
    )
    op.create_table(
        "verifications",
        sa.Column("id", sa.Uuid, primary_key=True),
        build_restroom_column(),
        sa.Column("reporter_id", sa.Uuid, nullable=False, index=True),
        sa.Column("outcome", ENUM, nullable=False),
        sa.Column("observed_at", TIMESTAMP, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Index(None, "restroom_id", "outcome", "observed_at"),
    )
    op.create_table(
        "high_fives",
        sa.Column("id", sa.Uuid, primary_key=True),
        build_restroom_column(),
        build_user_column("from_user_id", index=True),
        sa.Column(
            "to_user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="SET NULL"), index=True
        ),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.UniqueConstraint("restroom_id", "from_user_id"),
    )
    op.create_table(
        "attribute_reports",
        build_restroom_column(),
        build_user_column("user_id", index=True),
        sa.Column("wheelchair", sa.Text),
        sa.Column("changing_table", sa.Text),
        sa.Column("fee", sa.Text),
        sa.PrimaryKeyConstraint("restroom_id", "user_id"),
    )


def create_post_table(name: str, *constraints: sa.Constraint) -> None:
    op.create_table(
        name,
        *build_content_columns(),
        sa.Column("restroom_id", sa.Uuid, sa.ForeignKey("restrooms.id")),
        build_user_column("user_id"),
        sa.Column("text", sa.Text, nullable=False),
        sa.Index(
            None, "restroom_id", "created_at", "id", postgresql_where=sa.text("deleted_at IS NULL")
        ),
        sa.Index(None, "user_id", "created_at", "id"),
        *constraints,
    )


def create_point_events() -> None:
    op.create_table(
        "point_events",
        sa.Column("id", sa.Uuid, primary_key=True),
        build_user_column("user_id"),
        sa.Column("kind", ENUM, nullable=False),
        sa.Column("points", sa.Integer, nullable=False),
        sa.Column("ref_id", sa.Uuid, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Index(None, "user_id", "kind", "ref_id", "created_at"),
    )


def create_moderation_tables() -> None:
    op.create_table(
        "moderation_cases",
        sa.Column("target_id", sa.Uuid, primary_key=True),
        sa.Column("target_type", ENUM, nullable=False),
        sa.Column("state", ENUM, nullable=False),
        sa.Column("flagged_at", TIMESTAMP, nullable=False),
        sa.Index(None, "state", "flagged_at", "target_id"),
        sa.Index(None, "state", "target_type", "flagged_at", "target_id"),
    )
    op.create_table(
        "flags",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "target_id",
            sa.Uuid,
            sa.ForeignKey("moderation_cases.target_id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        build_user_column("user_id", index=True),
        sa.Column("reason", ENUM, nullable=False),
        sa.Column("resolved", sa.Boolean, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Index(
            None, "target_id", "user_id", unique=True, postgresql_where=sa.text("NOT resolved")
        ),
    )


def build_content_columns() -> list[sa.Column[Any]]:
    return [
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("visibility", ENUM, server_default="visible", nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("deleted_at", TIMESTAMP),
    ]


def build_attribute_columns(name: str, positive: str, negative: str) -> list[sa.Column[Any]]:
    effective_value = (
        f"CASE WHEN {name} <> 'unknown' THEN {name}"
        f" WHEN {name}_vote_balance > 0 THEN '{positive}'"
        f" WHEN {name}_vote_balance < 0 THEN '{negative}'"
        " ELSE 'unknown' END"
    )
    return [
        sa.Column(name, ENUM, server_default="unknown", nullable=False),
        build_total_column(f"{name}_vote_balance"),
        sa.Column(
            f"effective_{name}", ENUM, sa.Computed(effective_value, persisted=True), nullable=False
        ),
    ]


def build_total_column(name: str) -> sa.Column[int]:
    return sa.Column(name, sa.Integer, server_default="0", nullable=False)


def build_restroom_column() -> sa.Column[Any]:
    return sa.Column("restroom_id", sa.Uuid, sa.ForeignKey("restrooms.id"), nullable=False)


def build_user_column(name: str, *, index: bool = False) -> sa.Column[Any]:
    foreign_key = sa.ForeignKey("users.id", ondelete="CASCADE")
    return sa.Column(name, sa.Uuid, foreign_key, nullable=False, index=index)
