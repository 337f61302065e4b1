from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from loopin.auth.models import WatchPlatform
from loopin.schemas import ApiModel, Timestamp, Trimmed

Email = Annotated[EmailStr, AfterValidator(str.lower)]
OpaqueToken = Annotated[str, Field(min_length=1, max_length=256)]


class CodeRequest(ApiModel):
    email: Email


class CodeVerification(ApiModel):
    email: Email
    code: str = Field(pattern=r"^[0-9]{6}$")


class RefreshTokenRequest(ApiModel):
    refresh_token: OpaqueToken


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str
    user_id: UUID


class PairingCode(ApiModel):
    code: str
    expires_at: Timestamp


class PairingCodeRedemption(ApiModel):
    code: OpaqueToken
    name: Annotated[str, Field(min_length=1, max_length=80), Trimmed]
    platform: WatchPlatform


class Watch(ApiModel):
    id: UUID
    name: str
    platform: WatchPlatform
    paired_at: Timestamp


class WatchList(ApiModel):
    items: list[Watch]
