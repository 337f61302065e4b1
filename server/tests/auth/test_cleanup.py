from datetime import timedelta

import pytest
from sqlalchemy import func, select

from loopin.auth.cleanup import delete_expired_records
from loopin.auth.models import Device, PairingCode, RefreshToken, SignInCode
from loopin.notifications.models import Notification, NotificationKind
from loopin.notifications.push import PushMessage, WebSocketPushService
from loopin.rate_limits.models import RateLimitEvent
from tests.accounts import create_pairing_code, request_code


@pytest.mark.parametrize(
    ("model", "lifetime"),
    [
        (SignInCode, timedelta(minutes=10)),
        (PairingCode, timedelta(minutes=10)),
        (RateLimitEvent, timedelta(hours=1)),
        (Notification, timedelta(days=30)),
        (Device, timedelta(days=180)),
        (RefreshToken, timedelta(days=180)),
    ],
)
async def test_record_is_deleted_when_it_expires(
    client, session_factory, create_account, clock, model, lifetime
):
    account = await create_account()
    await request_code(client, account.email)
    await create_pairing_code(client, account)
    async with session_factory.begin() as session:
        message = PushMessage(NotificationKind.PROMOTION, "Title", "Body")
        await WebSocketPushService().send(session, account.id, message)

    async def count_rows_after_cleanup():
        async with session_factory.begin() as session:
            await delete_expired_records(session)
            return await session.scalar(select(func.count()).select_from(model))

    clock.shift(lifetime - timedelta(seconds=1))
    assert await count_rows_after_cleanup() > 0
    clock.shift(timedelta(seconds=1))
    assert await count_rows_after_cleanup() == 0
