import pytest
from pydantic import AnyUrl

from dandle.errors import DeliveryError
from dandle.mail import SmtpMailer
from dev.fake_mailer import SentMail
from tests.support.message_servers import run_smtp_server

MAIL = SentMail(to="mum@example.com", subject="Zoë’s album", text="Your code is 123456 🎈")


async def send_mail(smtp_url):
    mailer = SmtpMailer(AnyUrl(smtp_url), mail_from="Dandle <dandle@example.com>")
    await mailer.send_mail(to=MAIL.to, subject=MAIL.subject, text=MAIL.text)


@pytest.fixture
async def inbox():
    async with run_smtp_server() as inbox:
        yield inbox


async def test_message_arrives_unchanged(inbox):
    await send_mail(inbox.url)

    assert inbox.messages == [MAIL]


async def test_sender_is_the_address_in_mail_from(inbox):
    await send_mail(inbox.url)

    assert inbox.sender_addresses == ["dandle@example.com"]


async def test_credentials_are_never_sent_without_tls(inbox):
    with pytest.raises(DeliveryError):
        await send_mail(inbox.url.replace("//", "//dandle:smtp-password@"))

    assert inbox.credentials == []


async def test_rejected_message_raises_delivery_error(inbox):
    inbox.reply = "554 Transaction failed"

    with pytest.raises(DeliveryError):
        await send_mail(inbox.url)
