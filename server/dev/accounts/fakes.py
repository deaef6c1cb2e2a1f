import asyncio
from dataclasses import dataclass
from email import message_from_bytes, policy
from email.message import EmailMessage
from pathlib import Path

from aiosmtpd.handlers import Mailbox
from aiosmtpd.smtp import SMTP

from couplet.accounts.mailer import Mail, MailSettings, SmtpMailer
from couplet.settings import Settings

LOOPBACK = "127.0.0.1"


@dataclass(frozen=True)
class LocalMailer:
    """Runs the production mailer against a loopback SMTP server that delivers to a Maildir."""

    maildir: Path

    async def send_mail(self, mail: Mail) -> None:
        self.maildir.parent.mkdir(parents=True, exist_ok=True)
        mailbox = Mailbox(self.maildir)
        loop = asyncio.get_running_loop()
        async with await loop.create_server(
            lambda: SMTP(mailbox, hostname="localhost"), LOOPBACK, 0
        ) as server:
            port = server.sockets[0].getsockname()[1]
            settings = MailSettings(
                server=LOOPBACK, port=port, sender="couplet@example.org", security="none", username=""
            )
            await SmtpMailer(settings).send_mail(mail)

    def read_mails(self) -> list[Mail]:
        """Newest first."""
        paths = sorted(self.maildir.glob("new/*"), key=lambda path: path.stat().st_mtime_ns, reverse=True)
        return [parse_mail(message_from_bytes(path.read_bytes(), policy=policy.default)) for path in paths]


def parse_mail(message: EmailMessage) -> Mail:
    body = message.get_body()
    return Mail(str(message["X-RcptTo"]), str(message["Subject"]), body.get_content() if body else "")


def create_fake_mailer(settings: Settings) -> LocalMailer:
    return LocalMailer(settings.cache_directory / "mail")
