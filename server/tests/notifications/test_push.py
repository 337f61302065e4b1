import pytest
from sqlalchemy import select

from dev.fake_push import FakePushService
from loopin.notifications.connection import MAX_UNACKNOWLEDGED_COUNT
from loopin.notifications.models import Notification, NotificationKind
from loopin.notifications.push import PushMessage, WebSocketPushService
from tests.accounts import add_restroom, get_me, sign_out


@pytest.fixture
def push_service():
    return WebSocketPushService()


@pytest.fixture
def send_push(session_factory, push_service):
    async def send_push(account, title):
        async with session_factory.begin() as session:
            message = PushMessage(NotificationKind.PROMOTION, title, "Body")
            await push_service.send(session, account.id, message)

    return send_push


@pytest.fixture
def give_high_five(client, create_account, owner):
    """Return a function that high-fives a new pin of `owner` and returns the pin's id."""

    async def give_high_five(giver=None):
        restroom_id = await add_restroom(client, owner)
        giver = giver or await create_account(display_name="grateful_runner")
        response = await client.post(f"/restrooms/{restroom_id}/highfives", headers=giver.headers)
        assert response.status_code == 201
        return restroom_id

    return give_high_five


async def receive_notification(socket):
    return (await socket.receive_message())["notification"]


async def list_stored_titles(session_factory):
    async with session_factory() as session:
        return (await session.scalars(select(Notification.title))).all()


async def test_owner_receives_a_high_five_live(socket, owner, give_high_five):
    await socket.authenticate(owner)

    restroom_id = await give_high_five()

    notification = await receive_notification(socket)
    assert (notification["kind"], notification["restroomId"]) == ("highFiveReceived", restroom_id)
    assert "grateful_runner" in notification["body"]


async def test_promotion_is_delivered(client, socket, create_account):
    account = await create_account(points=45)
    await socket.authenticate(account)

    await add_restroom(client, account)

    assert (await receive_notification(socket))["title"] == "You’re a Stall Scout"


async def test_socket_receives_only_its_users_messages(socket, create_account, owner, send_push):
    await socket.authenticate(owner)

    await send_push(await create_account(), "other")
    await send_push(owner, "own")

    assert (await receive_notification(socket))["title"] == "own"


async def test_socket_receives_an_unacknowledged_message_once(socket, owner, send_push):
    await send_push(owner, "first")
    await socket.authenticate(owner)
    await receive_notification(socket)

    await socket.authenticate(owner)
    await send_push(owner, "second")

    assert (await receive_notification(socket))["title"] == "second"


async def test_next_socket_receives_only_the_unacknowledged_message(open_socket, owner, send_push):
    await send_push(owner, "acknowledged")
    await send_push(owner, "unacknowledged")
    socket = await open_socket()
    await socket.authenticate(owner)
    first, _second = await receive_notification(socket), await receive_notification(socket)
    await socket.send_message("acknowledge", notificationId=first["id"])
    await socket.authenticate(owner)

    next_socket = await open_socket()
    await next_socket.authenticate(owner)

    assert (await receive_notification(next_socket))["title"] == "unacknowledged"


async def test_long_backlog_is_delivered_in_order(socket, owner, send_push):
    expected_titles = [str(index) for index in range(MAX_UNACKNOWLEDGED_COUNT + 5)]
    for title in expected_titles:
        await send_push(owner, title)

    await socket.authenticate(owner)
    titles = []
    for _ in expected_titles:
        notification = await receive_notification(socket)
        await socket.send_message("acknowledge", notificationId=notification["id"])
        titles.append(notification["title"])

    assert titles == expected_titles


async def test_user_cannot_acknowledge_another_users_message(
    session_factory, open_socket, create_account, owner, send_push
):
    await send_push(owner, "kept")
    owner_socket, other_socket = await open_socket(), await open_socket()
    other_account = await create_account()
    await owner_socket.authenticate(owner)
    await other_socket.authenticate(other_account)

    notification_id = (await receive_notification(owner_socket))["id"]
    await other_socket.send_message("acknowledge", notificationId=notification_id)
    await other_socket.authenticate(other_account)

    assert await list_stored_titles(session_factory) == ["kept"]


async def test_disabling_notifications_deletes_the_stored_ones(
    client, session_factory, owner, send_push
):
    await send_push(owner, "stored")

    await client.patch("/me", json={"pushEnabled": False}, headers=owner.headers)

    assert await list_stored_titles(session_factory) == []


async def test_high_five_sends_nothing_while_notifications_are_disabled(
    client, session_factory, owner, give_high_five
):
    await client.patch("/me", json={"pushEnabled": False}, headers=owner.headers)

    await give_high_five()

    assert await list_stored_titles(session_factory) == []


async def test_blocked_users_high_five_sends_nothing(
    client, session_factory, create_account, owner, give_high_five
):
    giver = await create_account()
    await client.put(f"/me/blocks/{giver.id}", headers=owner.headers)

    await give_high_five(giver)

    assert await list_stored_titles(session_factory) == []


async def test_refused_push_does_not_fail_the_high_five(app, client, owner, give_high_five):
    app.state.push_service = FakePushService(is_refusing=True)

    await give_high_five()

    assert (await get_me(client, owner.access_token)).json()["points"] == 11


async def test_sign_out_ends_the_authentication_of_that_device_only(
    client, open_socket, create_account, owner, send_push
):
    socket, other_socket = await open_socket(), await open_socket()
    await socket.authenticate(owner)
    await other_socket.authenticate(await create_account(email=owner.email))

    await sign_out(client, owner.refresh_token)
    await send_push(owner, "after sign-out")

    assert await socket.receive_message() == {"type": "authenticationFailed"}
    assert (await receive_notification(other_socket))["title"] == "after sign-out"


async def test_account_deletion_ends_the_authentication(client, socket, owner):
    await socket.authenticate(owner)

    await client.post("/me/delete", headers=owner.headers)

    assert await socket.receive_message() == {"type": "authenticationFailed"}


async def test_revoked_token_does_not_authenticate(client, socket, owner, send_push):
    await send_push(owner, "private")
    await sign_out(client, owner.refresh_token)

    await socket.send_message("authenticate", accessToken=owner.access_token)

    assert await socket.receive_message() == {"type": "authenticationFailed"}
