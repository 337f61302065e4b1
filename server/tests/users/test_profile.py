import asyncio
from uuid import uuid4

import pytest

from tests.accounts import get_me


async def patch_me(client, account, **fields):
    return await client.patch("/me", json=fields, headers=account.headers)


@pytest.mark.parametrize(
    ("points", "expected_rank", "expected_next_rank"),
    [
        (49, "Potty Rookie", {"id": 2, "name": "Stall Scout", "minPoints": 50}),
        (50, "Stall Scout", {"id": 3, "name": "Flush Finder", "minPoints": 200}),
        (1000, "Porcelain Legend", None),
    ],
)
async def test_profile_has_the_rank_and_the_next_one(
    client, create_account, points, expected_rank, expected_next_rank
):
    account = await create_account(points=points)

    me = (await get_me(client, account.access_token)).json()

    assert (me["rank"]["name"], me["nextRank"]) == (expected_rank, expected_next_rank)


@pytest.mark.parametrize(
    "name", ["abc", "x" * 24, "🚽" * 24, "👩‍👩‍👧 Family", "مريم", '<b>"O\'Neil"</b>', "a'; --"]
)
async def test_display_name_comes_back_as_typed(client, create_account, name):
    account = await create_account(display_name=None)

    await patch_me(client, account, displayName=f" {name} ")

    assert (await get_me(client, account.access_token)).json()["displayName"] == name


@pytest.mark.parametrize(
    "name", [None, "", " ab ", "x" * 25, "two\nlines", "nul\0", "\u200b\u200b\u200b"]
)
async def test_invalid_display_name_is_refused(client, create_account, name):
    response = await patch_me(client, await create_account(), displayName=name)

    assert list(response.json()["fieldErrors"]) == ["displayName"]


@pytest.mark.parametrize(
    "name", ["Äiti Strauß", "äITI STRAUSS", "A\u0308iti Strauß", "Äiti  Strauß\u200b"]
)
async def test_display_name_is_unique_regardless_of_case_and_encoding(client, create_account, name):
    await create_account(display_name="Äiti Strauß")

    response = await patch_me(client, await create_account(), displayName=name)

    assert (response.status_code, response.json()["code"]) == (409, "display_name_taken")


async def test_user_can_change_the_case_of_their_own_name(client, create_account):
    account = await create_account(display_name="runner")

    assert (await patch_me(client, account, displayName="Runner")).json()["displayName"] == "Runner"


async def test_concurrent_claims_of_a_name_have_one_winner(client, create_account):
    accounts = [await create_account() for _ in range(5)]

    responses = await asyncio.gather(
        *(patch_me(client, account, displayName="runner") for account in accounts)
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409, 409]


async def test_update_changes_only_the_fields_sent(client, create_account):
    account = await create_account()
    before = (await get_me(client, account.access_token)).json()

    after = (await patch_me(client, account, pushEnabled=False)).json()

    assert after == before | {"pushEnabled": False}


async def test_client_cannot_set_points_or_the_moderator_flag(client, create_account):
    account = await create_account()

    await patch_me(client, account, points=1000, isModerator=True)

    me = (await get_me(client, account.access_token)).json()
    assert (me["points"], me["isModerator"]) == (0, False)


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("PATCH", "/me"),
        ("POST", "/me/delete"),
        ("GET", "/me/watches"),
        ("DELETE", "/me/watches/{id}"),
        ("GET", "/me/blocks"),
        ("PUT", "/me/blocks/{id}"),
        ("DELETE", "/me/blocks/{id}"),
    ],
)
async def test_guest_is_refused(client, method, path):
    response = await client.request(method, path.format(id=uuid4()), json={})

    assert response.status_code == 401
