import asyncio
from datetime import timedelta

import pytest
from pydantic import SecretStr
from sqlalchemy import func, select

from loopin.auth.devices import DEVICE_IDLE_LIFETIME, MAX_UNUSED_SUCCESSOR_COUNT
from loopin.auth.models import RefreshToken
from loopin.auth.tokens import decode_access_token, encode_access_token
from tests.accounts import get_me, refresh_tokens, sign_out


@pytest.fixture
async def account(create_account, clock):
    return await create_account()


async def get_successor(client, refresh_token):
    return (await refresh_tokens(client, refresh_token)).json()["refreshToken"]


async def test_request_without_a_token_gets_a_bearer_challenge(client):
    response = await client.get("/me")

    assert response.status_code == 401
    assert response.headers["WWW-Authenticate"] == 'Bearer realm="api"'


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(899, 200), (900, 401)])
async def test_access_token_lasts_fifteen_minutes(
    client, clock, account, age_seconds, expected_status
):
    clock.shift(timedelta(seconds=age_seconds))

    assert (await get_me(client, account.access_token)).status_code == expected_status


async def test_access_token_of_another_secret_is_refused(client, settings, account):
    claims = decode_access_token(account.access_token, settings.token_secret)
    token = encode_access_token(claims, SecretStr("0123456789abcdef" * 2))

    assert (await get_me(client, token)).status_code == 401


async def test_refresh_token_is_not_an_access_token(client, account):
    assert (await get_me(client, account.refresh_token)).status_code == 401


async def test_refresh_replaces_an_expired_access_token(client, clock, account):
    clock.shift(timedelta(days=1))

    tokens = (await refresh_tokens(client, account.refresh_token)).json()

    assert (await get_me(client, tokens["accessToken"])).json()["id"] == str(account.id)


async def test_refresh_can_be_repeated_after_a_lost_reply(client, account):
    await refresh_tokens(client, account.refresh_token)

    successor = await get_successor(client, account.refresh_token)

    assert (await refresh_tokens(client, successor)).status_code == 200


async def test_delayed_duplicate_of_a_refresh_leaves_the_successor_valid(client, account):
    successor = await get_successor(client, account.refresh_token)

    await refresh_tokens(client, account.refresh_token)

    assert (await refresh_tokens(client, successor)).status_code == 200


async def test_using_a_successor_revokes_the_old_token(client, account):
    successor = await get_successor(client, account.refresh_token)

    await refresh_tokens(client, successor)

    assert (await refresh_tokens(client, account.refresh_token)).status_code == 401


async def test_only_one_of_two_successors_can_be_used(client, account):
    successors = [await get_successor(client, account.refresh_token) for _ in range(2)]

    responses = await asyncio.gather(*(refresh_tokens(client, token) for token in successors))

    assert sorted(response.status_code for response in responses) == [200, 401]


async def test_repeated_refreshes_store_a_bounded_number_of_tokens(
    client, session_factory, account
):
    for _ in range(2 * MAX_UNUSED_SUCCESSOR_COUNT):
        await refresh_tokens(client, account.refresh_token)

    async with session_factory() as session:
        token_count = await session.scalar(select(func.count(RefreshToken.token_hash)))
    assert token_count == 1 + MAX_UNUSED_SUCCESSOR_COUNT


async def test_idle_device_expires(client, clock, account):
    clock.shift(DEVICE_IDLE_LIFETIME)

    assert (await refresh_tokens(client, account.refresh_token)).status_code == 401


async def test_refresh_extends_the_lifetime_of_the_device(client, clock, account):
    clock.shift(DEVICE_IDLE_LIFETIME - timedelta(seconds=1))
    successor = await get_successor(client, account.refresh_token)

    clock.shift(timedelta(days=1))

    assert (await refresh_tokens(client, successor)).status_code == 200


async def test_sign_out_revokes_both_tokens_at_once(client, account):
    await sign_out(client, account.refresh_token)

    assert (await get_me(client, account.access_token)).status_code == 401
    assert (await refresh_tokens(client, account.refresh_token)).status_code == 401


async def test_sign_out_leaves_other_devices_signed_in(client, create_account, account):
    other_device = await create_account(email=account.email)

    await sign_out(client, account.refresh_token)

    assert (await get_me(client, other_device.access_token)).status_code == 200


async def test_sign_out_can_be_repeated(client, account):
    await sign_out(client, account.refresh_token)

    assert (await sign_out(client, account.refresh_token)).status_code == 204
