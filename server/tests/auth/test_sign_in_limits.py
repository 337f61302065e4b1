import asyncio
from collections import Counter
from datetime import timedelta

import pytest
from httpx import ASGITransport, AsyncClient

from tests.accounts import request_code, verify_code

EMAIL = "runner@example.com"
CODE = "123456"
WRONG_CODE = "654321"


@pytest.fixture(autouse=True)
def _fix_generated_code(monkeypatch, clock):
    monkeypatch.setattr("secrets.randbelow", lambda _bound: int(CODE))


@pytest.fixture
def create_client(app):
    """Return an in-process client that the app sees as coming from `ip`."""
    return lambda ip: AsyncClient(
        transport=ASGITransport(app, client=(ip, 1)), base_url="http://test"
    )


async def submit_wrong_codes(client, count):
    return [(await verify_code(client, EMAIL, WRONG_CODE)).status_code for _ in range(count)]


async def request_codes(client, count):
    return [(await request_code(client, EMAIL)).status_code for _ in range(count)]


async def test_right_code_is_accepted_after_four_wrong_ones(client):
    await request_code(client, EMAIL)
    await submit_wrong_codes(client, 4)

    assert (await verify_code(client, EMAIL, CODE)).status_code == 200


async def test_right_code_is_refused_after_five_wrong_ones(client):
    await request_code(client, EMAIL)
    await submit_wrong_codes(client, 5)

    response = await verify_code(client, EMAIL, CODE)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "900")


async def test_twenty_concurrent_wrong_codes_get_five_attempts(client):
    await request_code(client, EMAIL)

    responses = await asyncio.gather(*(verify_code(client, EMAIL, WRONG_CODE) for _ in range(20)))

    assert Counter(response.status_code for response in responses) == {400: 5, 429: 15}


async def test_failed_attempts_count_across_codes(client):
    await request_code(client, EMAIL)
    await submit_wrong_codes(client, 3)

    await request_code(client, EMAIL)

    assert await submit_wrong_codes(client, 3) == [400, 400, 429]


@pytest.mark.parametrize(("wait_seconds", "expected_status"), [(899, 429), (900, 200)])
async def test_lockout_lasts_fifteen_minutes_from_the_fifth_failure(
    client, clock, wait_seconds, expected_status
):
    await submit_wrong_codes(client, 4)
    clock.shift(timedelta(minutes=10))
    await submit_wrong_codes(client, 1)

    clock.shift(timedelta(seconds=wait_seconds))
    await request_code(client, EMAIL)

    assert (await verify_code(client, EMAIL, CODE)).status_code == expected_status


@pytest.mark.parametrize(
    ("failing_ip", "other_ip", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 200),
        ("192.0.2.1", "::ffff:192.0.2.1", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
    ],
)
async def test_lockout_applies_to_one_client(
    client, create_client, failing_ip, other_ip, expected_status
):
    await request_code(client, EMAIL)
    await submit_wrong_codes(create_client(failing_ip), 5)

    response = await verify_code(create_client(other_ip), EMAIL, CODE)

    assert response.status_code == expected_status


async def test_email_gets_thirty_failed_attempts_a_day_from_all_ips(create_client):
    statuses = []
    for index in range(31):
        statuses += await submit_wrong_codes(create_client(f"192.0.2.{index}"), 1)

    assert statuses == [400] * 30 + [429]


async def test_client_gets_five_codes_an_hour_for_one_email(client):
    assert await request_codes(client, 6) == [204] * 5 + [429]


async def test_email_gets_twenty_codes_an_hour_from_all_ips(create_client):
    statuses = []
    for index in range(21):
        statuses += await request_codes(create_client(f"192.0.2.{index}"), 1)

    assert statuses == [204] * 20 + [429]


async def test_client_gets_sixty_codes_an_hour_for_all_emails(client):
    responses = [await request_code(client, f"user{index}@example.com") for index in range(61)]

    assert [response.status_code for response in responses] == [204] * 60 + [429]
