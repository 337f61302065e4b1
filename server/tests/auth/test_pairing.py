import asyncio
from collections import Counter
from datetime import timedelta

import pytest

from loopin.auth.tokens import decode_access_token
from tests.accounts import (
    build_bearer_headers,
    create_pairing_code,
    get_me,
    pair_watch,
    redeem_pairing_code,
    refresh_tokens,
    sign_out,
)


@pytest.fixture
async def account(create_account, clock):
    return await create_account()


async def list_watches(client, account):
    return (await client.get("/me/watches", headers=account.headers)).json()["items"]


async def test_paired_watch_acts_as_the_user(client, account):
    tokens = await pair_watch(client, account)

    assert (await get_me(client, tokens["accessToken"])).json()["id"] == str(account.id)


async def test_guest_gets_no_pairing_code(client):
    assert (await client.post("/auth/pairing-codes")).status_code == 401


async def test_watch_gets_no_pairing_code(client, account):
    headers = build_bearer_headers((await pair_watch(client, account))["accessToken"])

    assert (await client.post("/auth/pairing-codes", headers=headers)).status_code == 403


async def test_concurrent_uses_of_a_pairing_code_pair_one_watch(client, account):
    code = await create_pairing_code(client, account)

    responses = await asyncio.gather(*(redeem_pairing_code(client, code) for _ in range(10)))

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 9}


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 400)])
async def test_pairing_code_expires_after_ten_minutes(
    client, clock, account, age_seconds, expected_status
):
    code = await create_pairing_code(client, account)
    clock.shift(timedelta(seconds=age_seconds))

    assert (await redeem_pairing_code(client, code)).status_code == expected_status


async def test_phone_sign_out_revokes_its_pairing_code(client, account):
    code = await create_pairing_code(client, account)

    await sign_out(client, account.refresh_token)

    assert (await redeem_pairing_code(client, code)).json()["code"] == "invalid_pairing_code"


async def test_watch_stays_paired_when_the_phone_signs_out(client, account):
    tokens = await pair_watch(client, account)

    await sign_out(client, account.refresh_token)

    assert (await refresh_tokens(client, tokens["refreshToken"])).status_code == 200


async def test_list_holds_only_the_callers_watches(client, create_account, account):
    await pair_watch(client, account)
    await pair_watch(client, await create_account())

    watches = await list_watches(client, account)

    assert [(watch["name"], watch["platform"]) for watch in watches] == [
        ("Running watch", "wearos")
    ]


async def test_unpairing_revokes_the_watch(client, account):
    tokens = await pair_watch(client, account)
    [watch] = await list_watches(client, account)

    await client.delete(f"/me/watches/{watch['id']}", headers=account.headers)

    assert (await get_me(client, tokens["accessToken"])).status_code == 401
    assert (await refresh_tokens(client, tokens["refreshToken"])).status_code == 401


async def test_user_cannot_unpair_another_users_watch(client, create_account, account):
    await pair_watch(client, account)
    [watch] = await list_watches(client, account)

    await client.delete(f"/me/watches/{watch['id']}", headers=(await create_account()).headers)

    assert await list_watches(client, account) == [watch]


async def test_unpairing_does_not_sign_a_phone_out(client, settings, account):
    phone_id = decode_access_token(account.access_token, settings.token_secret).device_id

    await client.delete(f"/me/watches/{phone_id}", headers=account.headers)

    assert (await get_me(client, account.access_token)).status_code == 200
