from loopin.posts.models import Post, build_post_indexes


class Story(Post):
    __tablename__ = "stories"
    __table_args__ = build_post_indexes()
