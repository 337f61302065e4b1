import pytest

from tests.servers import serve_app
from tests.sockets import EventSocket


@pytest.fixture
async def open_socket(app):
    sockets = []
    async with serve_app(app) as url:

        async def open_socket():
            sockets.append(await EventSocket.open(url))
            return sockets[-1]

        yield open_socket
        for socket in sockets:
            await socket.connection.close()


@pytest.fixture
async def socket(open_socket):
    return await open_socket()


@pytest.fixture
async def owner(create_account):
    return await create_account()
