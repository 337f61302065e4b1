from sqlalchemy import CheckConstraint

from loopin.posts.models import Post, build_post_indexes


class Note(Post):
    __tablename__ = "notes"
    __table_args__ = (
        CheckConstraint("restroom_id IS NOT NULL", name="has_restroom"),
        *build_post_indexes(),
    )
