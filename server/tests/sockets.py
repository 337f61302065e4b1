import asyncio
import json

from websockets.asyncio.client import connect

from tests.servers import WAIT_TIMEOUT_SECONDS

HELSINKI_AREA = {"lat": 60.17, "lng": 24.94, "radius": 1000}


class EventSocket:
    """A client of /events."""

    def __init__(self, connection):
        self.connection = connection

    @classmethod
    async def open(cls, server_url):
        return cls(await connect(server_url.replace("http", "ws", 1) + "/events", proxy=None))

    async def send_message(self, message_type, **fields):
        await self.connection.send(json.dumps({"type": message_type, **fields}))

    async def receive_message(self):
        return json.loads(await asyncio.wait_for(self.connection.recv(), WAIT_TIMEOUT_SECONDS))

    async def authenticate(self, account):
        await self.send_message("authenticate", accessToken=account.access_token)
        assert await self.receive_message() == {"type": "authenticated"}

    async def subscribe(self, *areas):
        """Subscribe as a guest, and wait for it: the server handles messages in order."""
        await self.send_message("subscribe", areas=areas)
        await self.send_message("authenticate", accessToken="")
        assert await self.receive_message() == {"type": "authenticationFailed"}
