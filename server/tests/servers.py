"""Real servers on loopback, for behavior that an in-process transport cannot show."""

import asyncio
import os
import socket
import ssl
import sys
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from email import message_from_bytes, policy
from subprocess import PIPE, STDOUT

import httpx
import trustme
import uvicorn
from aiosmtpd.smtp import SMTP, AuthResult

from loopin.settings import SERVER_DIRECTORY

LOOPBACK = "127.0.0.1"
WAIT_TIMEOUT_SECONDS = 90
SMTP_USERNAME = "loopin"
SMTP_PASSWORD = "smtp-test-credential"


async def wait_until(predicate):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while not await predicate():  # noqa: ASYNC110
            await asyncio.sleep(0.02)


def find_free_port():
    with socket.create_server((LOOPBACK, 0)) as listener:
        return listener.getsockname()[1]


@asynccontextmanager
async def serve_app(app):
    """Serve an already started `app` in this process and yield its URL."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server((LOOPBACK, 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        try:
            yield f"http://{LOOPBACK}:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task


async def start_python(arguments, environment):
    return await asyncio.create_subprocess_exec(
        sys.executable,
        *arguments,
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
        stdout=PIPE,
        stderr=STDOUT,
    )


async def run_python(arguments, environment):
    """Return the exit code and the combined output."""
    process = await start_python(arguments, environment)
    output, _ = await asyncio.wait_for(process.communicate(), WAIT_TIMEOUT_SECONDS)
    return process.returncode, output.decode()


@dataclass
class ServerProcess:
    url: str
    client: httpx.AsyncClient
    # Filled when the process has ended.
    output: str = ""


@asynccontextmanager
async def run_server_process(arguments, environment):
    port = find_free_port()
    url = f"http://{LOOPBACK}:{port}"
    process = await start_python([*arguments, "--port", str(port)], environment)
    communication = asyncio.create_task(process.communicate())
    async with httpx.AsyncClient(
        base_url=url, trust_env=False, timeout=WAIT_TIMEOUT_SECONDS
    ) as client:

        async def is_ready():
            assert not communication.done(), communication.result()[0].decode()
            try:
                return (await client.get("/health")).is_success
            except httpx.TransportError:
                return False

        server = ServerProcess(url, client)
        try:
            await wait_until(is_ready)
            yield server
        finally:
            if process.returncode is None:
                process.terminate()
            server.output = (await communication)[0].decode()


@dataclass
class SmtpServer:
    """An aiosmtpd handler. It refuses recipients whose address starts with "refused"."""

    ca_file: str
    port: int = 0
    messages: list = field(default_factory=list)

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address.startswith("refused"):
            return f"550 No such user: {address}"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


def check_smtp_login(server, session, envelope, mechanism, login):
    is_valid = (login.login.decode(), login.password.decode()) == (SMTP_USERNAME, SMTP_PASSWORD)
    return AuthResult(success=is_valid, handled=False)


@asynccontextmanager
async def run_smtp_server(tls="starttls"):
    """`tls` is "starttls", "implicit" or None."""
    authority = trustme.CA()
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(LOOPBACK).configure_cert(context)
    with authority.cert_pem.tempfile() as ca_file:
        handler = SmtpServer(ca_file)
        server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(
                handler,
                hostname="localhost",
                tls_context=context if tls == "starttls" else None,
                authenticator=check_smtp_login,
                auth_require_tls=False,
            ),
            LOOPBACK,
            ssl=context if tls == "implicit" else None,
        )
        handler.port = server.sockets[0].getsockname()[1]
        try:
            yield handler
        finally:
            server.close()
