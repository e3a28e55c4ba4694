"""Outgoing email."""

import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol
from urllib.parse import unquote

import aiosmtplib
from pydantic import AnyUrl

from dandle.errors import DeliveryError

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 10


class Mailer(Protocol):
    async def send_mail(self, *, to: str, subject: str, text: str) -> None: ...


class SmtpMailer:
    """Sends through smtp_url: smtps:// for implicit TLS, smtp:// for STARTTLS."""

    def __init__(self, smtp_url: AnyUrl, *, mail_from: str) -> None:
        self._smtp_url = smtp_url
        self._mail_from = mail_from

    async def send_mail(self, *, to: str, subject: str, text: str) -> None:
        message = EmailMessage()
        message["From"] = self._mail_from
        message["To"] = to
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(text)
        try:
            await self._submit_message(message)
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.error("Sending through SMTP_URL failed: %r", error)
            raise DeliveryError("the SMTP server did not accept the message") from error

    async def _submit_message(self, message: EmailMessage) -> None:
        url = self._smtp_url
        uses_implicit_tls = url.scheme == "smtps"
        # With credentials, STARTTLS is mandatory. None uses it if the server offers it.
        requires_starttls = url.username is not None and not uses_implicit_tls
        await aiosmtplib.send(
            message,
            hostname=url.host,
            port=url.port,
            username=url.username and unquote(url.username),
            password=url.password and unquote(url.password),
            use_tls=uses_implicit_tls,
            start_tls=True if requires_starttls else None,
            timeout=SMTP_TIMEOUT_SECONDS,
        )
