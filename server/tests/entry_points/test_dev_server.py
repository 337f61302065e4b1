import socket

from sqlalchemy import text

from tests.accounts import request_code
from tests.servers import LOOPBACK, find_free_port, run_python, run_server_process

DEV_ARGUMENTS = ["-m", "dev", "--no-seed"]


async def test_sign_in_code_is_printed(database_url, session_factory):
    async with run_server_process(DEV_ARGUMENTS, {"DATABASE_URL": database_url}) as server:
        await request_code(server.client, "runner@example.com")
        response = await server.client.get("/dev/last-code?email=runner@example.com")

    assert f"Sign-in code for runner@example.com: {response.json()['code']}\n" in server.output


async def test_persistent_database_cannot_be_reset(database_url):
    async with run_server_process(DEV_ARGUMENTS, {"DATABASE_URL": database_url}) as server:
        assert (await server.client.post("/dev/reset")).status_code == 404


async def test_temporary_database_is_dropped_on_exit(database_url, session_factory):
    arguments = [*DEV_ARGUMENTS, "--temporary-database"]
    async with run_server_process(arguments, {"DATABASE_URL": database_url}) as server:
        assert (await server.client.post("/dev/reset")).status_code == 204

    name = server.output.partition("Using temporary database ")[2].split()[0]
    async with session_factory() as session:
        database_names = await session.scalars(text("SELECT datname FROM pg_database"))
    assert name not in database_names.all()


async def test_taken_port_is_reported_in_one_line(database_url):
    with socket.create_server((LOOPBACK, 0)) as listener:
        port = listener.getsockname()[1]

        exit_code, output = await run_python(
            [*DEV_ARGUMENTS, "--port", str(port)], {"DATABASE_URL": database_url}
        )

    assert (exit_code, output.count("\n")) == (1, 1)
    assert f"port {port}" in output


async def test_unreachable_database_is_reported_in_one_line():
    environment = {"DATABASE_URL": f"postgresql://{LOOPBACK}:{find_free_port()}/loopin"}

    exit_code, output = await run_python([*DEV_ARGUMENTS, "--port", "0"], environment)

    assert (exit_code, output.count("\n")) == (1, 1)
    assert "Cannot reach PostgreSQL" in output


async def test_missing_packages_are_reported_in_one_line():
    # -S leaves site-packages out of the import path.
    exit_code, output = await run_python(["-S", *DEV_ARGUMENTS], {})

    assert (exit_code, output.count("\n")) == (1, 1)
    assert "poetry -C server install" in output
