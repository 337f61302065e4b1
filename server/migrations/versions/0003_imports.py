"""Create the table of import runs."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "import_runs",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        sa.Column("source", sa.String(32), nullable=False),
        sa.Column("region", sa.Text()),
        sa.Column("file_name", sa.Text()),
        sa.Column("outcome", sa.String(32), nullable=False),
        sa.Column("message", sa.Text()),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True)),
        sa.Column("created_count", sa.Integer(), nullable=False),
        sa.Column("updated_count", sa.Integer(), nullable=False),
        sa.Column("unchanged_count", sa.Integer(), nullable=False),
        sa.Column("removed_count", sa.Integer(), nullable=False),
        sa.Column("skipped_counts", postgresql.JSONB(), nullable=False),
    )
    op.create_index(
        "ix_import_runs_source_region_started_at", "import_runs", ["source", "region", "started_at"]
    )


def downgrade() -> None:
    op.drop_table("import_runs")
