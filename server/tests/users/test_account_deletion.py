import asyncio

import pytest
from sqlalchemy import text

from loopin.notifications.push import WebSocketPushService
from tests.accounts import (
    add_restroom,
    create_pairing_code,
    get_me,
    pair_watch,
    refresh_tokens,
    request_code,
    verify_code,
)


async def send_request(client, account, method, path, body=None):
    response = await client.request(method, path, json=body, headers=account.headers)
    assert response.is_success, response.text
    return response


async def contribute_everything(client, account, restroom_id):
    path = f"/restrooms/{restroom_id}"
    for method, request_path, body in [
        ("POST", f"{path}/ratings", {"stars": 4}),
        ("POST", f"{path}/verifications", {"outcome": "gone"}),
        ("POST", f"{path}/notes", {"text": "Second door on the left."}),
        ("POST", f"{path}/highfives", None),
        ("POST", f"{path}/flags", {"reason": "wrong"}),
        ("PUT", f"{path}/attribute-report", {"wheelchair": "yes"}),
        ("POST", "/stories", {"restroomId": restroom_id, "text": "Made it just in time."}),
    ]:
        await send_request(client, account, method, request_path, body)


async def delete_account(client, account):
    await send_request(client, account, "POST", "/me/delete")


async def list_tables_containing(session_factory, value):
    async with session_factory() as session:
        table_names = await session.scalars(
            text("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        )
        return {
            name
            for name in table_names.all()
            if await session.scalar(
                text(f'SELECT true FROM "{name}" AS t WHERE strpos(t::text, :value) > 0 LIMIT 1'),
                {"value": value},
            )
        }


@pytest.fixture
async def account(create_account):
    return await create_account()


@pytest.fixture
async def neighbor(create_account):
    return await create_account()


async def test_no_table_holds_the_id_email_or_name_after_deletion(
    app, client, session_factory, account, neighbor
):
    app.state.push_service = WebSocketPushService()
    await contribute_everything(client, neighbor, await add_restroom(client, account, 60.1))
    await contribute_everything(client, account, await add_restroom(client, neighbor, 60.2))
    deleted_restroom_id = await add_restroom(client, account, 60.3)
    await send_request(client, account, "DELETE", f"/restrooms/{deleted_restroom_id}")
    await send_request(client, account, "PUT", f"/me/blocks/{neighbor.id}")
    await send_request(client, neighbor, "PUT", f"/me/blocks/{account.id}")
    await pair_watch(client, account)
    await create_pairing_code(client, account)
    await verify_code(client, account.email, "000000")
    await request_code(client, account.email)
    assert len(await list_tables_containing(session_factory, str(account.id))) >= 13

    await delete_account(client, account)

    for value in (str(account.id), account.email, account.display_name):
        assert await list_tables_containing(session_factory, value) == set()


async def test_deletion_signs_out_every_phone_and_watch(client, create_account, account):
    other_phone = await create_account(email=account.email)
    watch = await pair_watch(client, account)

    await delete_account(client, account)

    responses = [
        await get_me(client, account.access_token),
        await get_me(client, other_phone.access_token),
        await get_me(client, watch["accessToken"]),
        await refresh_tokens(client, other_phone.refresh_token),
        await refresh_tokens(client, watch["refreshToken"]),
    ]
    assert {response.status_code for response in responses} == {401}


async def test_pin_stays_without_an_owner(guest, owner, restroom_id):
    await owner.post_account_deletion()

    restroom = await guest.get_restroom(restroom_id)

    assert (restroom["createdBy"], restroom["contributor"]) == (None, None)


async def test_gone_report_still_counts_after_deletion(guest, visitor, restroom_id):
    await visitor.post_verification(restroom_id, "gone")

    await visitor.post_account_deletion()

    assert (await guest.get_restroom(restroom_id))["goneReports"] == 1


async def test_same_email_signs_in_to_a_new_account(client, mailer, account):
    await delete_account(client, account)

    await request_code(client, account.email)
    response = await verify_code(client, account.email, mailer.last_codes[account.email])

    assert response.json()["userId"] != str(account.id)


async def test_writes_concurrent_with_deletion_leave_no_row(
    client, session_factory, account, neighbor
):
    own_path = f"/restrooms/{await add_restroom(client, account, 60.1)}"
    other_path = f"/restrooms/{await add_restroom(client, neighbor, 60.2)}"

    responses = await asyncio.gather(
        client.post(f"{own_path}/highfives", headers=neighbor.headers),
        client.post(f"{other_path}/highfives", headers=account.headers),
        client.post("/me/delete", headers=account.headers),
        client.post(f"{other_path}/ratings", json={"stars": 5}, headers=account.headers),
        client.post("/auth/pairing-codes", headers=account.headers),
        client.put(f"/me/blocks/{account.id}", headers=neighbor.headers),
        refresh_tokens(client, account.refresh_token),
    )

    assert not any(response.is_server_error for response in responses)
    assert await list_tables_containing(session_factory, str(account.id)) == set()
