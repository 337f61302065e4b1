from dataclasses import dataclass
from uuid import UUID, uuid4

from loopin.auth.devices import sign_in_device
from loopin.users.display_names import set_display_name
from loopin.users.repository import get_or_create_user

GENERATED = object()


@dataclass(frozen=True)
class Account:
    id: UUID
    email: str
    display_name: str | None
    access_token: str
    refresh_token: str

    @property
    def headers(self):
        return build_bearer_headers(self.access_token)


def build_bearer_headers(access_token):
    return {"Authorization": f"Bearer {access_token}"}


async def create_account(
    session_factory, settings, *, email=None, display_name=GENERATED, points=0, is_moderator=False
):
    """Sign a user in without the code exchange. `points` sets the total and writes no event."""
    suffix = uuid4().hex[:12]
    async with session_factory.begin() as session:
        user = await get_or_create_user(session, email or f"user-{suffix}@example.com")
        user.points = points
        user.is_moderator = is_moderator
        if display_name is not None:
            name = f"user_{suffix}" if display_name is GENERATED else display_name
            await set_display_name(session, user, name)
        tokens = await sign_in_device(session, user.id, settings.token_secret)
    return Account(
        user.id, user.email, user.display_name, tokens.access_token, tokens.refresh_token
    )
