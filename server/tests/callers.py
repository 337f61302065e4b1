from loopin.auth.tokens import decode_access_token, encode_access_token
from tests.accounts import build_bearer_headers

POSITION = {"lat": 60.17, "lng": 24.94}
STORY_TEXT = "Made it with seconds to spare."


def read_json(response):
    assert response.is_success, response.text
    return response.json()


def read_error(response):
    return response.status_code, response.json()["code"]


class Caller:
    """A guest or a user of the API. `add_*`, `get_*` and `list_*` assert success."""

    def __init__(self, client, account=None, token_secret=None):
        self.client = client
        self.token_secret = token_secret
        self.account = account
        self.id = account and account.id
        self.claims = account and decode_access_token(account.access_token, token_secret)

    async def request(self, method, path, json=None, **params):
        # A new token per request outlives any shift of the clock.
        token = self.claims and encode_access_token(self.claims, self.token_secret)
        headers = token and build_bearer_headers(token)
        return await self.client.request(method, path, json=json, params=params, headers=headers)

    async def delete(self, path):
        return await self.request("DELETE", path)

    async def post_restroom(self, **fields):
        return await self.request("POST", "/restrooms", {"type": "permanent", **POSITION, **fields})

    async def patch_restroom(self, restroom_id, **fields):
        return await self.request("PATCH", f"/restrooms/{restroom_id}", fields)

    async def post_rating(self, restroom_id, stars):
        return await self.request("POST", f"/restrooms/{restroom_id}/ratings", {"stars": stars})

    async def post_verification(self, restroom_id, outcome, **fields):
        path = f"/restrooms/{restroom_id}/verifications"
        return await self.request("POST", path, {"outcome": outcome, **fields})

    async def post_high_five(self, restroom_id):
        return await self.request("POST", f"/restrooms/{restroom_id}/highfives")

    async def post_note(self, restroom_id, text="Clean.", **fields):
        path = f"/restrooms/{restroom_id}/notes"
        return await self.request("POST", path, {"text": text, **fields})

    async def post_story(self, restroom_id, text=STORY_TEXT, **fields):
        body = {"restroomId": restroom_id, "text": text, **fields}
        return await self.request("POST", "/stories", body)

    async def put_report(self, restroom_id, **answers):
        return await self.request("PUT", f"/restrooms/{restroom_id}/attribute-report", answers)

    async def post_flag(self, target_path, reason="spam"):
        return await self.request("POST", f"{target_path}/flags", {"reason": reason})

    async def post_review(self, target_id, decision):
        return await self.request("POST", f"/moderation/{target_id}/{decision}")

    async def post_account_deletion(self):
        return await self.request("POST", "/me/delete")

    async def add_restroom(self, **fields):
        return read_json(await self.post_restroom(allowDuplicate=True, **fields))["id"]

    async def add_note(self, restroom_id, text="Clean."):
        return read_json(await self.post_note(restroom_id, text))["id"]

    async def add_story(self, restroom_id, text=STORY_TEXT):
        return read_json(await self.post_story(restroom_id, text))["id"]

    async def get_json(self, path, **params):
        return read_json(await self.request("GET", path, **params))

    async def get_restroom(self, restroom_id):
        return await self.get_json(f"/restrooms/{restroom_id}")

    async def get_points(self):
        return (await self.get_json("/me"))["points"]

    async def get_count(self, name):
        return (await self.get_json("/me"))["counts"][name]

    async def list_items(self, path, **params):
        return (await self.get_json(path, **params))["items"]

    async def list_ids(self, path, **params):
        return [item["id"] for item in await self.list_items(path, **params)]

    async def list_nearby_ids(self, **params):
        return await self.list_ids("/restrooms", **{**POSITION, "radius": 10_000, **params})
