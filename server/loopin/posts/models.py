from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from loopin.moderation.content import ModeratedContent


class Post(ModeratedContent):
    __abstract__ = True

    restroom_id: Mapped[UUID | None] = mapped_column(ForeignKey("restrooms.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    text: Mapped[str]

    @property
    def author_id(self) -> UUID:
        return self.user_id


def build_post_indexes() -> tuple[Index, Index]:
    """Return the indexes that page one restroom's posts and one user's posts."""
    return (
        Index(None, "restroom_id", "created_at", "id", postgresql_where=text("deleted_at IS NULL")),
        Index(None, "user_id", "created_at", "id"),
    )
