from typing import Annotated, Protocol

from fastapi import Depends, Request


class MailError(Exception):
    """The mail server did not accept the message."""


class Mailer(Protocol):
    async def send_sign_in_code(self, email: str, code: str) -> None:
        """Send `code` to `email`, or raise MailError."""


async def get_mailer(request: Request) -> Mailer:
    mailer: Mailer = request.app.state.mailer
    return mailer


MailerDependency = Annotated[Mailer, Depends(get_mailer)]
