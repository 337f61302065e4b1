"""Sign-in with a one-time code sent by email."""

import asyncio
import logging
import secrets
from datetime import timedelta

from passlib.hash import pbkdf2_sha256
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from loopin.auth.mailer import Mailer, MailError
from loopin.auth.models import SignInCode
from loopin.clock import get_now
from loopin.errors import ApiException, ErrorCode
from loopin.rate_limits.service import (
    RateLimit,
    check_rate_limit,
    consume_rate_limit,
    delete_rate_limit_events,
    record_rate_limit_event,
)
from loopin.users.models import User
from loopin.users.repository import get_or_create_user

logger = logging.getLogger(__name__)

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)

REQUESTS_PER_IP = RateLimit("code_requests_per_ip", 60, timedelta(hours=1))
REQUESTS_PER_EMAIL = RateLimit("code_requests_per_email", 20, timedelta(hours=1))
REQUESTS_PER_EMAIL_AND_IP = RateLimit("code_requests_per_email_and_ip", 5, timedelta(hours=1))
FAILURES_PER_EMAIL = RateLimit("wrong_codes_per_email", 30, timedelta(days=1))
FAILURES_PER_EMAIL_AND_IP = RateLimit("wrong_codes_per_email_and_ip", 5, timedelta(minutes=15))
# Makes the wait run from the fifth failure; the rolling window alone would end with the first.
LOCKOUT = RateLimit("sign_in_lockout", 1, timedelta(minutes=15))


async def send_code(session: AsyncSession, mailer: Mailer, email: str, client_ip: str) -> None:
    """Mail a new code, which replaces the previous one only if the send succeeds."""
    await consume_rate_limit(session, REQUESTS_PER_IP, client_ip)
    email_event_ids = [
        await consume_rate_limit(session, REQUESTS_PER_EMAIL, email),
        await consume_rate_limit(session, REQUESTS_PER_EMAIL_AND_IP, f"{email} {client_ip}"),
    ]
    # Releases the connection and the locks, so that a slow mail server cannot exhaust the pool.
    await session.commit()

    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    code_hash = await asyncio.to_thread(pbkdf2_sha256.hash, code)
    try:
        await mailer.send_sign_in_code(email, code)
    except MailError as error:
        logger.exception("Sending a sign-in code failed")
        # A mail outage must not count toward the limits of `email`.
        await delete_rate_limit_events(session, email_event_ids)
        await session.commit()
        raise ApiException(ErrorCode.MAIL_FAILED, "the code could not be sent") from error

    values = {"code_hash": code_hash, "expires_at": get_now() + CODE_LIFETIME}
    await session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )


async def redeem_code(session: AsyncSession, email: str, code: str, client_ip: str) -> User:
    """Consume `code` and return the user of `email`, who is created on first sign-in."""
    client_key = f"{email} {client_ip}"
    await check_rate_limit(session, FAILURES_PER_EMAIL, email)
    await check_rate_limit(session, LOCKOUT, client_key)
    remaining_attempt_count = await check_rate_limit(session, FAILURES_PER_EMAIL_AND_IP, client_key)

    if await _delete_matching_code(session, email, code):
        return await get_or_create_user(session, email)

    await record_rate_limit_event(session, FAILURES_PER_EMAIL, email)
    await record_rate_limit_event(session, FAILURES_PER_EMAIL_AND_IP, client_key)
    if remaining_attempt_count == 1:
        await record_rate_limit_event(session, LOCKOUT, client_key)
    # The exception rolls the request's transaction back, and the failure must still count.
    await session.commit()
    raise ApiException(ErrorCode.INVALID_CODE, "code is wrong, expired or already used")


async def _delete_matching_code(session: AsyncSession, email: str, code: str) -> bool:
    live_code = await session.scalar(
        select(SignInCode)
        .where(SignInCode.email == email, SignInCode.expires_at > get_now())
        .with_for_update()
    )
    if live_code is None:
        return False
    is_match = await asyncio.to_thread(pbkdf2_sha256.verify, code, live_code.code_hash)
    if is_match:
        await session.delete(live_code)
    return is_match
