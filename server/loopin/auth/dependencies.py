from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from pydantic import SecretStr

from loopin.auth.devices import find_signed_in_user
from loopin.auth.tokens import AccessClaims, decode_access_token
from loopin.database import DatabaseSession
from loopin.errors import ApiException, ErrorCode
from loopin.settings import Settings
from loopin.users.models import User
from loopin.users.repository import lock_users

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_token_secret(connection: HTTPConnection) -> SecretStr:
    settings: Settings = connection.app.state.settings
    return settings.token_secret


TokenSecret = Annotated[SecretStr, Depends(get_token_secret)]


async def get_access_claims(credentials: BearerCredentials, secret: TokenSecret) -> AccessClaims:
    claims = decode_access_token(credentials.credentials, secret) if credentials else None
    if claims is None:
        raise ApiException(ErrorCode.UNAUTHORIZED, "bearer token is missing, invalid or expired")
    return claims


CurrentClaims = Annotated[AccessClaims, Depends(get_access_claims)]


async def get_current_user(session: DatabaseSession, claims: CurrentClaims) -> User:
    user = await find_signed_in_user(session, claims)
    if user is None:
        raise ApiException(ErrorCode.UNAUTHORIZED, "bearer token has been revoked")
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_optional_user(
    session: DatabaseSession, credentials: BearerCredentials, secret: TokenSecret
) -> User | None:
    """Return None without a token. An invalid token is refused, so that the client refreshes it."""
    if credentials is None:
        return None
    return await get_current_user(session, await get_access_claims(credentials, secret))


async def lock_current_user(session: DatabaseSession, user: CurrentUser) -> User:
    """Serialize the caller's writes until the transaction ends."""
    if not await lock_users(session, [user.id]):
        raise ApiException(ErrorCode.UNAUTHORIZED, "account has been deleted")
    return user


async def get_named_user(user: CurrentUser) -> User:
    if user.display_name is None:
        raise ApiException(
            ErrorCode.DISPLAY_NAME_REQUIRED, "set displayName with PATCH /me before contributing"
        )
    return user


NamedUser = Annotated[User, Depends(get_named_user)]


async def lock_contributor(session: DatabaseSession, user: NamedUser) -> User:
    return await lock_current_user(session, user)


async def require_moderator(user: CurrentUser) -> None:
    if not user.is_moderator:
        raise ApiException(ErrorCode.FORBIDDEN, "caller is not a moderator")


OptionalUser = Annotated[User | None, Depends(get_optional_user)]
LockedUser = Annotated[User, Depends(lock_current_user)]
Contributor = Annotated[User, Depends(lock_contributor)]
