import hashlib
import secrets
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr

from loopin.clock import get_now

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
SIGNING_ALGORITHM = "HS256"
OPAQUE_TOKEN_BYTE_COUNT = 32


@dataclass(frozen=True)
class AccessClaims:
    user_id: UUID
    device_id: UUID


def encode_access_token(claims: AccessClaims, secret: SecretStr) -> str:
    payload = {
        "sub": str(claims.user_id),
        "sid": str(claims.device_id),
        "exp": get_now() + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(payload, _load_key(secret), algorithm=SIGNING_ALGORITHM)


def decode_access_token(token: str, secret: SecretStr) -> AccessClaims | None:
    """Return None if `token` is malformed, expired or not signed with `secret`."""
    try:
        payload = jwt.decode(
            token,
            _load_key(secret),
            algorithms=[SIGNING_ALGORITHM],
            options={"require": ["sub", "sid", "exp"]},
        )
    except jwt.InvalidTokenError:
        return None
    return AccessClaims(user_id=UUID(payload["sub"]), device_id=UUID(payload["sid"]))


def generate_opaque_token() -> str:
    return secrets.token_urlsafe(OPAQUE_TOKEN_BYTE_COUNT)


def hash_opaque_token(token: str) -> bytes:
    # 256 random bits cannot be guessed, so the hash needs neither salt nor stretching.
    return hashlib.sha256(token.encode()).digest()


def _load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), SIGNING_ALGORITHM)
