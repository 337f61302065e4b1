"""Create the tables of accounts, rate limits and notifications."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS postgis")
    _create_user_tables()
    _create_auth_tables()
    op.create_table(
        "rate_limit_events",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("key_hash", sa.LargeBinary, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Index("ix_rate_limit_events_key_hash_expires_at", "key_hash", "expires_at"),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, _build_foreign_key("users.id"), nullable=False, index=True),
        sa.Column("actor_id", sa.Uuid, _build_foreign_key("users.id"), index=True),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("body", sa.Text, nullable=False),
        sa.Column("restroom_id", sa.Uuid),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("notifications")
    op.drop_table("rate_limit_events")
    op.drop_table("pairing_codes")
    op.drop_table("refresh_tokens")
    op.drop_table("devices")
    op.drop_table("sign_in_codes")
    op.drop_table("blocks")
    op.drop_table("users")


def _create_user_tables() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email", sa.Text, nullable=False, unique=True),
        sa.Column("display_name", sa.Text),
        sa.Column("display_name_key", sa.Text, unique=True),
        sa.Column("points", sa.Integer, nullable=False),
        sa.Column("restroom_count", sa.Integer, nullable=False, server_default="0"),
        sa.Column("rating_count", sa.Integer, nullable=False, server_default="0"),
        sa.Column("verification_count", sa.Integer, nullable=False, server_default="0"),
        sa.Column("story_count", sa.Integer, nullable=False, server_default="0"),
        sa.Column("is_moderator", sa.Boolean, nullable=False),
        sa.Column("push_enabled", sa.Boolean, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid, _build_foreign_key("users.id"), primary_key=True),
        sa.Column(
            "blocked_id", sa.Uuid, _build_foreign_key("users.id"), primary_key=True, index=True
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name="different_users"),
        sa.Index(
            "ix_blocks_blocker_id_created_at_blocked_id", "blocker_id", "created_at", "blocked_id"
        ),
    )


def _create_auth_tables() -> None:
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text, primary_key=True),
        sa.Column("code_hash", sa.Text, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, _build_foreign_key("users.id"), nullable=False, index=True),
        sa.Column("watch_name", sa.Text),
        sa.Column("watch_platform", sa.String(32)),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "refresh_tokens",
        sa.Column("token_hash", sa.LargeBinary, primary_key=True),
        sa.Column(
            "device_id", sa.Uuid, _build_foreign_key("devices.id"), nullable=False, index=True
        ),
        sa.Column("generation", sa.Integer, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "pairing_codes",
        sa.Column("code_hash", sa.LargeBinary, primary_key=True),
        sa.Column(
            "device_id", sa.Uuid, _build_foreign_key("devices.id"), nullable=False, index=True
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )


def _build_foreign_key(column: str) -> sa.ForeignKey:
    return sa.ForeignKey(column, ondelete="CASCADE")
