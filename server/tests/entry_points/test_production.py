import logging
import re
import secrets

import pytest
import typer
from sqlalchemy import text

from loopin.command_line import load_settings
from loopin.log_config import RedactingFormatter
from loopin.production import ProductionSettings
from tests.accounts import build_bearer_headers, refresh_tokens, request_code, verify_code
from tests.servers import LOOPBACK, run_python, run_server_process, run_smtp_server
from tests.sockets import EventSocket

SERVE_ARGUMENTS = ["-c", "from loopin.cli import app; app()", "serve"]
EMAIL = "private-runner@example.com"
LAT, LNG = "60.1712345", "24.9412345"
# On the prime meridian, where the hours library finds no time zone and warns of it.
LAT_WITHOUT_TIME_ZONE = "-70.1234"


@pytest.fixture
def environment(database_url):
    return {
        "DATABASE_URL": database_url,
        "TOKEN_SECRET": secrets.token_hex(32),
        "SMTP_HOST": LOOPBACK,
        "SMTP_SENDER": "sign-in@example.com",
    }


@pytest.fixture
async def failing_restroom_inserts(session_factory):
    """Make PostgreSQL answer with an error that quotes the row, coordinates included."""
    async with session_factory.begin() as session:
        await session.execute(text("ALTER TABLE restrooms ADD CONSTRAINT fault CHECK (false)"))
    yield
    async with session_factory.begin() as session:
        await session.execute(text("ALTER TABLE restrooms DROP CONSTRAINT fault"))


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", None),
        ("TOKEN_SECRET", None),
        ("TOKEN_SECRET", "0123456789abcdef"),
        ("TOKEN_SECRET", "x" * 64),
        ("TOKEN_SECRET", "change-this-to-a-long-random-value"),
        ("SMTP_HOST", None),
        ("SMTP_HOST", "smtp.example.com"),
        ("SMTP_SENDER", None),
        ("SMTP_TLS", "none"),
        ("SMTP_USERNAME", "without-a-password"),
    ],
)
def test_missing_or_placeholder_setting_is_named(monkeypatch, capsys, environment, name, value):
    monkeypatch.setitem(ProductionSettings.model_config, "env_file", None)
    for variable, variable_value in (environment | {name: value or ""}).items():
        monkeypatch.setenv(variable, variable_value)
    if value is None:
        monkeypatch.delenv(name)

    with pytest.raises(typer.Exit):
        load_settings(ProductionSettings)

    assert name in capsys.readouterr().err


async def test_server_refuses_a_placeholder_secret_in_one_line(environment):
    exit_code, output = await run_python(SERVE_ARGUMENTS, environment | {"TOKEN_SECRET": "x" * 64})

    assert exit_code == 1
    assert re.fullmatch(r".*TOKEN_SECRET.*is a placeholder.*\n", output)


async def exercise_private_routes(server, smtp_server):
    """Send every kind of private value, through success and failure, and return the secrets."""
    client = server.client
    await request_code(client, EMAIL)
    assert (await request_code(client, f"refused-{EMAIL}")).status_code == 502
    code = smtp_server.messages[0]["Subject"][:6]
    tokens = (await verify_code(client, EMAIL, code)).json()
    headers = build_bearer_headers(tokens["accessToken"])
    await refresh_tokens(client, tokens["refreshToken"])
    await client.patch("/me", json={"displayName": "runner"}, headers=headers)
    await client.get("/restrooms", params={"lat": LAT, "lng": LNG, "radius": 1000})
    await client.get(f"/unknown/{EMAIL}")
    pin = {"type": "portable", "lat": float(LAT), "lng": float(LNG)}
    polar_pin = pin | {"lat": float(LAT_WITHOUT_TIME_ZONE), "lng": 0, "hours": "24/7"}
    # Uvicorn closes a connection after a 500, so the client must not reuse it.
    headers["Connection"] = "close"
    for body in (pin, polar_pin):
        assert (await client.post("/restrooms", json=body, headers=headers)).status_code == 500
    socket = await EventSocket.open(server.url)
    await socket.send_message("authenticate", accessToken=tokens["accessToken"])
    await socket.send_message("subscribe", areas=[pin])
    await socket.connection.wait_closed()
    return [code, tokens["accessToken"], tokens["refreshToken"]]


@pytest.mark.parametrize("worker_count", [1, 2])
@pytest.mark.usefixtures("failing_restroom_inserts")
async def test_logs_hold_no_coordinate_token_code_or_email(environment, worker_count):
    async with run_smtp_server() as smtp_server:
        environment |= {"SMTP_PORT": str(smtp_server.port), "SMTP_CA_FILE": smtp_server.ca_file}
        arguments = [*SERVE_ARGUMENTS, "--workers", str(worker_count)]
        async with run_server_process(arguments, environment) as server:
            credentials = await exercise_private_routes(server, smtp_server)

    log = re.sub(r"\[\d+\]", "[pid]", server.output)
    private_values = [EMAIL, LAT, LNG, LAT_WITHOUT_TIME_ZONE, *credentials]
    assert [value for value in private_values if value in log] == []
    assert "GET /restrooms 200" in log
    assert "sqlstate=23514 constraint_name=fault" in log
    assert "SMTPRecipientsRefused" in log


def test_formatter_omits_the_messages_of_grouped_and_chained_exceptions():
    error = ExceptionGroup(EMAIL, [ValueError(EMAIL)])
    error.__cause__ = KeyError(EMAIL)
    record = logging.makeLogRecord(
        {"msg": f"Task failed\nfuture: {error!r}", "exc_info": (type(error), error, None)}
    )

    assert RedactingFormatter().format(record).splitlines() == [
        "Task failed",
        "builtins.ExceptionGroup",
        "Caused by builtins.ValueError",
        "Caused by builtins.KeyError",
    ]
