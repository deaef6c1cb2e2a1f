from dataclasses import dataclass
from typing import Literal, Protocol

from aiosmtplib import SMTPException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import EmailStr, NameEmail, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from couplet.errors import UpstreamUnavailableError
from couplet.settings import has_variables, read_environment

SMTP_TIMEOUT_S = 10


class MailSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="MAIL_")

    server: str
    sender: EmailStr
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str = ""
    password: SecretStr = SecretStr("")


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text: str


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None: ...


class SmtpMailer:
    def __init__(self, settings: MailSettings) -> None:
        self.config = ConnectionConfig(
            MAIL_SERVER=settings.server,
            MAIL_PORT=settings.port,
            MAIL_FROM=settings.sender,
            MAIL_FROM_NAME="Couplet",
            MAIL_STARTTLS=settings.security == "starttls",
            MAIL_SSL_TLS=settings.security == "tls",
            MAIL_USERNAME=settings.username,
            MAIL_PASSWORD=settings.password,
            USE_CREDENTIALS=settings.username != "",
            TIMEOUT=SMTP_TIMEOUT_S,
        )

    async def send_mail(self, mail: Mail) -> None:
        message = MessageSchema(
            recipients=[NameEmail("", mail.recipient)],
            subject=mail.subject,
            body=mail.text,
            subtype=MessageType.plain,
        )
        try:
            await FastMail(self.config).send_message(message)
        except (ConnectionErrors, SMTPException) as error:
            # The original error quotes the recipient, who must stay out of the logs.
            raise UpstreamUnavailableError(f"MAIL_SERVER failed with {type(error).__name__}") from None


def create_mailer() -> Mailer | None:
    return SmtpMailer(read_environment(MailSettings)) if has_variables(MailSettings) else None
