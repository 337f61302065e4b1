from types import SimpleNamespace
from uuid import uuid4

import pytest
from websockets import ConnectionClosedError

from loopin.notifications.events import publish_refresh_needed, publish_restroom_change
from loopin.notifications.schemas import MAX_AREA_RADIUS_METERS, RestroomChange
from tests.accounts import add_restroom
from tests.servers import run_server_process
from tests.sockets import HELSINKI_AREA, EventSocket

DEGREES_PER_METER = 1 / 111_195


async def test_subscriber_is_told_of_an_added_changed_and_removed_pin(client, socket, owner):
    await socket.subscribe(HELSINKI_AREA)

    restroom_id = await add_restroom(client, owner)
    await client.patch(f"/restrooms/{restroom_id}", json={"fee": "free"}, headers=owner.headers)
    await client.delete(f"/restrooms/{restroom_id}", headers=owner.headers)

    assert [await socket.receive_message() for _ in range(3)] == [
        {"type": "restroomChanged", "restroomId": restroom_id, "change": change}
        for change in ("added", "changed", "removed")
    ]


async def test_pin_outside_the_radius_is_not_announced(client, socket, owner):
    await socket.subscribe(HELSINKI_AREA)

    await add_restroom(client, owner, lat=60.17 + 1005 * DEGREES_PER_METER)
    inside_id = await add_restroom(client, owner, lat=60.17 + 995 * DEGREES_PER_METER)

    assert (await socket.receive_message())["restroomId"] == inside_id


async def test_second_area_reaches_across_the_antimeridian(client, socket, owner):
    await socket.subscribe(HELSINKI_AREA, {"lat": -16.8, "lng": 179.999, "radius": 1000})

    restroom_id = await add_restroom(client, owner, lat=-16.8, lng=-179.999)

    assert (await socket.receive_message())["restroomId"] == restroom_id


@pytest.mark.parametrize(("center_lat", "pin_lat"), [(59.8, 60.2), (60.2, 59.8), (0.2, -0.2)])
async def test_area_reaches_across_a_whole_degree(client, socket, owner, center_lat, pin_lat):
    await socket.subscribe(HELSINKI_AREA | {"lat": center_lat, "radius": MAX_AREA_RADIUS_METERS})

    restroom_id = await add_restroom(client, owner, lat=pin_lat)

    assert (await socket.receive_message())["restroomId"] == restroom_id


async def test_subscription_replaces_the_previous_one(client, socket, owner):
    await socket.subscribe(HELSINKI_AREA)
    await socket.subscribe(HELSINKI_AREA | {"lat": 61.5})

    await add_restroom(client, owner)
    restroom_id = await add_restroom(client, owner, lat=61.5)

    assert (await socket.receive_message())["restroomId"] == restroom_id


async def test_pin_that_moves_out_of_the_area_is_announced(client, open_socket, owner):
    restroom_id = await add_restroom(client, owner, lat=60.17)
    socket = await open_socket()
    await socket.subscribe(HELSINKI_AREA)

    await client.patch(f"/restrooms/{restroom_id}", json={"lat": 61.5}, headers=owner.headers)

    assert (await socket.receive_message())["restroomId"] == restroom_id


async def test_rolled_back_change_is_not_announced(session_factory, socket):
    await socket.subscribe(HELSINKI_AREA)
    restroom = SimpleNamespace(id=uuid4(), lat=60.17, lng=24.94)

    async with session_factory() as session:
        await publish_restroom_change(session, restroom, RestroomChange.ADDED)
        await session.rollback()
        await publish_refresh_needed(session)
        await session.commit()

    assert await socket.receive_message() == {"type": "refreshNeeded"}


@pytest.mark.parametrize(
    "frame",
    [
        "not JSON",
        b"binary",
        '{"type": "unknown"}',
        '{"type": "subscribe", "areas": [{"lat": 91, "lng": 0, "radius": 1}]}',
        '{"type": "subscribe", "areas": [{"lat": 1, "lng": 1, "radius": 50001}]}',
    ],
)
async def test_invalid_frame_closes_the_socket(socket, frame):
    await socket.connection.send(frame)

    with pytest.raises(ConnectionClosedError, match="1008"):
        await socket.receive_message()


async def test_pin_added_through_one_process_reaches_a_client_of_another(
    client, database_url, owner
):
    arguments = ["-m", "dev", "--no-seed"]
    async with run_server_process(arguments, {"DATABASE_URL": database_url}) as other_server:
        socket = await EventSocket.open(other_server.url)
        await socket.subscribe(HELSINKI_AREA)

        restroom_id = await add_restroom(client, owner)

        assert (await socket.receive_message())["restroomId"] == restroom_id
        await socket.connection.close()
