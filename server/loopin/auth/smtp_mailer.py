import asyncio
from datetime import timedelta
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid
from typing import Literal, Self

import aiosmtplib
from pydantic import EmailStr, Field, FilePath, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings

from loopin.auth.mailer import MailError
from loopin.auth.sign_in import CODE_LIFETIME
from loopin.clock import get_now

# Below the clients' 15 s timeout, so that the user gets the mail error rather than a timeout.
SEND_TIMEOUT_SECONDS = 10
RESERVED_DOMAIN_SUFFIXES = (".example", ".example.com", ".example.net", ".example.org", ".invalid")


class SmtpSettings(BaseSettings):
    smtp_host: str = Field(min_length=1)
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_tls: Literal["starttls", "implicit"] = "starttls"
    smtp_sender: EmailStr
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_ca_file: FilePath | None = None

    @field_validator("smtp_host")
    @classmethod
    def check_smtp_host(cls, smtp_host: str) -> str:
        if f".{smtp_host.lower()}".endswith(RESERVED_DOMAIN_SUFFIXES):
            raise ValueError(f"{smtp_host} is a placeholder; set your mail server's host name")
        return smtp_host

    @model_validator(mode="after")
    def check_smtp_credentials(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_sign_in_code(self, email: str, code: str) -> None:
        settings = self._settings
        password = settings.smtp_password
        try:
            # The library's own timeout applies to each SMTP command, not to the whole exchange.
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await aiosmtplib.send(
                    _build_message(settings.smtp_sender, email, code),
                    recipients=[email],
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    username=settings.smtp_username,
                    password=password.get_secret_value() if password else None,
                    use_tls=settings.smtp_tls == "implicit",
                    # True fails without STARTTLS; the default, None, falls back to plain text.
                    start_tls=settings.smtp_tls == "starttls",
                    cert_bundle=str(settings.smtp_ca_file) if settings.smtp_ca_file else None,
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
