import pytest
from sqlalchemy import event

from tests.callers import POSITION


@pytest.fixture
def statements(app):
    """The SQL statements that the app executes."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(app.state.engine.sync_engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(app.state.engine.sync_engine, "before_cursor_execute", record_statement)


async def add_related_rows(user, neighbor, restroom_id):
    await user.add_restroom()
    await user.post_rating(await neighbor.add_restroom(), 3)
    await user.add_story(restroom_id)
    await neighbor.post_rating(restroom_id, 3)
    await neighbor.post_high_five(restroom_id)
    await neighbor.post_verification(restroom_id, "gone")
    await neighbor.add_note(restroom_id)
    await neighbor.post_flag(f"/stories/{await user.add_story(None)}")


async def test_query_counts_do_not_grow_with_related_rows(create_caller, statements):
    async def count_queries(neighbor_count):
        user = await create_caller(is_moderator=True)
        restroom_id = await user.add_restroom()
        for _ in range(neighbor_count):
            await add_related_rows(user, await create_caller(), restroom_id)
        routes = [
            *(("GET", "/restrooms/{id}" + suffix) for suffix in ("", "/notes", "/stories")),
            *(("GET", "/me" + suffix) for suffix in ("", "/restrooms", "/stories")),
            ("GET", "/restrooms"),
            ("GET", "/moderation/queue"),
            ("POST", "/me/delete"),
        ]
        query_counts = {}
        for method, path in routes:
            statements.clear()
            response = await user.request(method, path.format(id=restroom_id), **POSITION, radius=9)
            assert response.is_success
            query_counts[path] = len(statements)
        return query_counts

    assert await count_queries(neighbor_count=1) == await count_queries(neighbor_count=3)
