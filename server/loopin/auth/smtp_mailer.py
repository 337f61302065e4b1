import asyncio
from datetime import timedelta
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid
from typing import Literal, Self

import aiosmtplib
from pydantic import EmailStr, Field, FilePath, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from loopin.auth.mailer import MailError
from loopin.auth.sign_in import CODE_LIFETIME
from loopin.clock import get_now
from loopin.settings import DatabaseSettings

# Below the clients' 15 s timeout, so that the user gets the mail error rather than a timeout.
SEND_TIMEOUT_SECONDS = 10


class SmtpSettings(BaseSettings):
    model_config = DatabaseSettings.model_config | SettingsConfigDict(env_prefix="SMTP_")

    host: str = Field(min_length=1)
    port: int = Field(default=587, ge=1, le=65535)
    tls: Literal["starttls", "implicit"] = "starttls"
    sender: EmailStr
    username: str | None = None
    password: SecretStr | None = None
    ca_file: FilePath | None = None

    @model_validator(mode="after")
    def check_credentials(self) -> Self:
        if (self.username is None) != (self.password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_sign_in_code(self, email: str, code: str) -> None:
        settings = self._settings
        try:
            # The library's own timeout applies to each SMTP command, not to the whole exchange.
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await aiosmtplib.send(
                    _build_message(settings.sender, email, code),
                    recipients=[email],
                    hostname=settings.host,
                    port=settings.port,
                    username=settings.username,
                    password=settings.password.get_secret_value() if settings.password else None,
                    use_tls=settings.tls == "implicit",
                    # True fails without STARTTLS; the default, None, falls back to plain text.
                    start_tls=settings.tls == "starttls",
                    cert_bundle=str(settings.ca_file) if settings.ca_file else None,
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailError(f"SMTP delivery failed with {type(error).__name__}") from error


def _build_message(sender: str, recipient: str, code: str) -> EmailMessage:
    sender_address = Address("Loopin", addr_spec=sender)
    message = EmailMessage()
    message["From"] = sender_address
    message["To"] = recipient
    message["Subject"] = f"{code} is your Loopin code"
    message["Date"] = format_datetime(get_now())
    message["Message-ID"] = make_msgid(domain=sender_address.domain)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(
        f"Your Loopin sign-in code is {code}.\n\n"
        f"It works once, for {CODE_LIFETIME // timedelta(minutes=1)} minutes. "
        "Don't share it with anyone.\n\n"
        "If you didn't ask for it, you can ignore this email.\n"
    )
    return message
