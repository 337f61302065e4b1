import re
import socket

import pytest

from loopin.auth.mailer import MailError
from loopin.auth.smtp_mailer import SmtpMailer, SmtpSettings
from tests.accounts import request_code, verify_code
from tests.servers import LOOPBACK, SMTP_PASSWORD, SMTP_USERNAME, run_smtp_server

EMAIL = "runner@example.com"


def create_mailer(server, **overrides):
    values = {
        "smtp_host": LOOPBACK,
        "smtp_port": server.port,
        "smtp_sender": "sign-in@example.com",
        "smtp_username": SMTP_USERNAME,
        "smtp_password": SMTP_PASSWORD,
        "smtp_ca_file": server.ca_file,
    }
    return SmtpMailer(SmtpSettings(**values | overrides))


@pytest.fixture
async def smtp_server():
    async with run_smtp_server() as server:
        yield server


@pytest.mark.parametrize("tls", ["starttls", "implicit"])
async def test_code_is_delivered_over_tls(tls):
    async with run_smtp_server(tls) as server:
        await create_mailer(server, smtp_tls=tls).send_sign_in_code(EMAIL, "012345")

    [message] = server.messages
    assert (message["From"], message["To"]) == ("Loopin <sign-in@example.com>", EMAIL)
    assert "012345" in message.get_content()


async def test_server_without_tls_receives_nothing():
    async with run_smtp_server(tls=None) as server:
        with pytest.raises(MailError):
            await create_mailer(server).send_sign_in_code(EMAIL, "012345")

    assert server.messages == []


@pytest.mark.parametrize("overrides", [{"smtp_ca_file": None}, {"smtp_password": "wrong"}])
async def test_untrusted_certificate_or_refused_login_fails(smtp_server, overrides):
    with pytest.raises(MailError):
        await create_mailer(smtp_server, **overrides).send_sign_in_code(EMAIL, "012345")


async def test_unresponsive_server_times_out(smtp_server, monkeypatch):
    monkeypatch.setattr("loopin.auth.smtp_mailer.SEND_TIMEOUT_SECONDS", 0.05)
    with socket.create_server((LOOPBACK, 0)) as listener:
        mailer = create_mailer(smtp_server, smtp_port=listener.getsockname()[1])

        with pytest.raises(MailError, match="TimeoutError"):
            await mailer.send_sign_in_code(EMAIL, "012345")


async def test_mailed_code_signs_in(app, client, smtp_server):
    app.state.mailer = create_mailer(smtp_server)

    await request_code(client, EMAIL)

    code = re.search(r"\d{6}", smtp_server.messages[0].get_content()).group()
    assert (await verify_code(client, EMAIL, code)).status_code == 200


async def test_failed_sends_are_reported_and_use_none_of_the_emails_requests(
    app, client, smtp_server
):
    app.state.mailer = create_mailer(smtp_server)

    responses = [await request_code(client, "refused@example.com") for _ in range(6)]

    assert {(r.status_code, r.json()["code"]) for r in responses} == {(502, "mail_failed")}


async def test_failed_send_keeps_the_previous_code(app, client, mailer, smtp_server):
    await request_code(client, EMAIL)
    app.state.mailer = create_mailer(smtp_server, smtp_password="wrong")

    await request_code(client, EMAIL)

    assert (await verify_code(client, EMAIL, mailer.last_codes[EMAIL])).status_code == 200
