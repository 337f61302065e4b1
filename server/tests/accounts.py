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


async def request_code(client, email):
    return await client.post("/auth/request-code", json={"email": email})


async def verify_code(client, email, code):
    return await client.post("/auth/verify-code", json={"email": email, "code": code})


async def refresh_tokens(client, refresh_token):
    return await client.post("/auth/refresh", json={"refreshToken": refresh_token})


async def sign_out(client, refresh_token):
    return await client.post("/auth/signout", json={"refreshToken": refresh_token})


async def get_me(client, access_token):
    return await client.get("/me", headers=build_bearer_headers(access_token))


async def create_pairing_code(client, account):
    return (await client.post("/auth/pairing-codes", headers=account.headers)).json()["code"]


async def redeem_pairing_code(client, code):
    body = {"code": code, "name": "Running watch", "platform": "wearos"}
    return await client.post("/auth/redeem-pairing-code", json=body)


async def pair_watch(client, account):
    """Return the watch's tokens."""
    return (await redeem_pairing_code(client, await create_pairing_code(client, account))).json()


async def add_restroom(client, account, lat=60.17, lng=24.94):
    body = {"type": "permanent", "lat": lat, "lng": lng, "allowDuplicate": True}
    return (await client.post("/restrooms", json=body, headers=account.headers)).json()["id"]
