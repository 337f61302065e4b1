import asyncio
from collections import Counter
from datetime import timedelta

import pytest
from passlib.hash import pbkdf2_sha256
from sqlalchemy import select

from loopin.auth.models import SignInCode
from tests.accounts import get_me, request_code, verify_code

EMAIL = "runner@example.com"


@pytest.fixture
async def code(client, mailer, clock):
    await request_code(client, EMAIL)
    return mailer.last_codes[EMAIL]


async def test_first_sign_in_creates_an_account_without_a_display_name(client, code):
    tokens = (await verify_code(client, EMAIL, code)).json()

    me = (await get_me(client, tokens["accessToken"])).json()

    assert (me["id"], me["email"], me["displayName"]) == (tokens["userId"], EMAIL, None)


async def test_email_identifies_the_account_regardless_of_case(client, mailer, create_account):
    account = await create_account(email=EMAIL)
    await request_code(client, " Runner@Example.COM ")

    response = await verify_code(client, "RUNNER@example.com", mailer.last_codes[EMAIL])

    assert response.json()["userId"] == str(account.id)


async def test_known_and_unknown_emails_get_the_same_reply(client, create_account):
    account = await create_account()

    known = await request_code(client, account.email)
    unknown = await request_code(client, EMAIL)

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


@pytest.mark.parametrize(
    "email", ["", "runner", "a@example.com\r\nBcc: b@example.com", "a\0@example.com"]
)
async def test_invalid_email_is_refused(client, mailer, email):
    response = await request_code(client, email)

    assert list(response.json()["fieldErrors"]) == ["email"]
    assert mailer.last_codes == {}


async def test_code_is_stored_hashed(session_factory, code):
    async with session_factory() as session:
        code_hash = await session.scalar(select(SignInCode.code_hash))

    assert pbkdf2_sha256.verify(code, code_hash)


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 400)])
async def test_code_expires_after_ten_minutes(client, clock, code, age_seconds, expected_status):
    clock.shift(timedelta(seconds=age_seconds))

    response = await verify_code(client, EMAIL, code)

    assert response.status_code == expected_status


async def test_concurrent_uses_of_a_code_sign_in_once(client, code):
    responses = await asyncio.gather(*(verify_code(client, EMAIL, code) for _ in range(5)))

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 4}


async def test_new_code_replaces_the_previous_one(client, monkeypatch):
    random_values = iter([111111, 42])
    monkeypatch.setattr("secrets.randbelow", lambda _bound: next(random_values))
    await request_code(client, EMAIL)

    await request_code(client, EMAIL)

    assert (await verify_code(client, EMAIL, "111111")).json()["code"] == "invalid_code"
    assert (await verify_code(client, EMAIL, "000042")).status_code == 200


async def test_code_is_valid_only_for_its_email(client, code):
    response = await verify_code(client, "cyclist@example.com", code)

    assert response.json()["code"] == "invalid_code"
