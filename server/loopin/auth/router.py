from fastapi import APIRouter

from loopin.auth import devices, pairing, sign_in
from loopin.auth.dependencies import CurrentClaims, LockedUser, TokenSecret
from loopin.auth.mailer import MailerDependency
from loopin.auth.schemas import (
    CodeRequest,
    CodeVerification,
    PairingCode,
    PairingCodeRedemption,
    RefreshTokenRequest,
    TokenPair,
)
from loopin.database import DatabaseSession, UnqueuedDatabaseSession
from loopin.errors import ErrorCode, declare_errors
from loopin.rate_limits.client_ip import ClientIp

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/request-code",
    status_code=204,
    responses=declare_errors(ErrorCode.RATE_LIMITED, ErrorCode.MAIL_FAILED),
)
async def request_code(
    body: CodeRequest,
    session: UnqueuedDatabaseSession,
    mailer: MailerDependency,
    client_ip: ClientIp,
) -> None:
    """Mail a six-digit code. The reply is the same for known and unknown addresses."""
    await sign_in.send_code(session, mailer, body.email, client_ip)


@router.post(
    "/verify-code", responses=declare_errors(ErrorCode.INVALID_CODE, ErrorCode.RATE_LIMITED)
)
async def verify_code(
    body: CodeVerification, session: DatabaseSession, secret: TokenSecret, client_ip: ClientIp
) -> TokenPair:
    user = await sign_in.redeem_code(session, body.email, body.code, client_ip)
    return await devices.sign_in_device(session, user.id, secret)


@router.post("/refresh", responses=declare_errors(ErrorCode.UNAUTHORIZED))
async def refresh_tokens(
    body: RefreshTokenRequest, session: DatabaseSession, secret: TokenSecret
) -> TokenPair:
    """Rotate the refresh token. The old one stays valid until its successor is first used."""
    return await devices.rotate_tokens(session, body.refresh_token, secret)


@router.post("/signout", status_code=204)
async def sign_out(body: RefreshTokenRequest, session: DatabaseSession) -> None:
    """Revoke the tokens of one device. An unknown token is not an error."""
    await devices.sign_out_device(session, body.refresh_token)


@router.post(
    "/pairing-codes",
    status_code=201,
    responses=declare_errors(ErrorCode.UNAUTHORIZED, ErrorCode.FORBIDDEN, ErrorCode.RATE_LIMITED),
)
async def create_pairing_code(
    session: DatabaseSession, user: LockedUser, claims: CurrentClaims
) -> PairingCode:
    return await pairing.issue_pairing_code(session, user.id, claims.device_id)


@router.post("/redeem-pairing-code", responses=declare_errors(ErrorCode.INVALID_PAIRING_CODE))
async def redeem_pairing_code(
    body: PairingCodeRedemption, session: DatabaseSession, secret: TokenSecret
) -> TokenPair:
    return await pairing.pair_watch(session, body, secret)
