from uuid import uuid4

import pytest


@pytest.fixture
async def blocker(create_account):
    return await create_account()


@pytest.fixture
async def author(create_account):
    return await create_account(display_name="loud_author")


async def block_user(client, account, user_id):
    return await client.put(f"/me/blocks/{user_id}", headers=account.headers)


async def list_blocked_users(client, account):
    return (await client.get("/me/blocks", headers=account.headers)).json()["items"]


async def test_repeated_block_lists_the_user_once_without_their_email(client, blocker, author):
    await block_user(client, blocker, author.id)

    response = await block_user(client, blocker, author.id)

    assert response.status_code == 204
    rank = {"id": 1, "name": "Potty Rookie", "minPoints": 0}
    assert await list_blocked_users(client, blocker) == [
        {"id": str(author.id), "displayName": "loud_author", "rank": rank}
    ]


async def test_unblock_removes_only_the_callers_block(client, create_account, blocker, author):
    other_blocker = await create_account()
    await block_user(client, blocker, author.id)
    await block_user(client, other_blocker, author.id)

    await client.delete(f"/me/blocks/{author.id}", headers=blocker.headers)

    assert await list_blocked_users(client, blocker) == []
    assert len(await list_blocked_users(client, other_blocker)) == 1


async def test_list_continues_on_a_second_page(client, create_account, blocker, author):
    await block_user(client, blocker, author.id)
    await block_user(client, blocker, (await create_account()).id)
    first_page = await client.get("/me/blocks", params={"limit": 1}, headers=blocker.headers)

    second_page = await client.get(
        "/me/blocks", params={"cursor": first_page.json()["nextCursor"]}, headers=blocker.headers
    )

    assert [item["id"] for item in second_page.json()["items"]] == [str(author.id)]


async def test_user_cannot_block_themselves(client, blocker):
    assert (await block_user(client, blocker, blocker.id)).json()["code"] == "own_content"


async def test_unknown_user_cannot_be_blocked(client, blocker):
    assert (await block_user(client, blocker, uuid4())).status_code == 404


async def test_block_past_the_limit_is_refused(
    client, create_account, monkeypatch, blocker, author
):
    monkeypatch.setattr("loopin.users.blocks.MAX_BLOCK_COUNT", 1)
    await block_user(client, blocker, author.id)

    response = await block_user(client, blocker, (await create_account()).id)

    assert response.status_code == 403
