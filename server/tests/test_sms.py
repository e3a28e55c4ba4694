import pytest

from dandle.sms import HttpSmsSender
from dev.fake_sms import SentSms
from tests.support.accounts import PHONE
from tests.support.message_servers import run_sms_gateway
from tests.support.responses import get_error


@pytest.fixture
def gateway():
    with run_sms_gateway() as gateway:
        yield gateway


@pytest.fixture
def sms_sender(gateway):
    return HttpSmsSender(gateway.url)


async def test_gateway_receives_the_recipient_and_the_text(gateway, sms_sender):
    await sms_sender.send_sms(to=PHONE, text="Hello")

    assert gateway.messages == [SentSms(to=PHONE, text="Hello")]


async def test_gateway_error_is_reported_as_retryable(anonymous, gateway):
    gateway.status_code = 500

    response = await anonymous.post("/auth/code/request", json={"phone": PHONE})

    assert get_error(response) == (503, "delivery_failed")


async def test_stopped_gateway_is_reported_as_retryable(anonymous, gateway):
    gateway.shutdown()
    gateway.server_close()

    response = await anonymous.post("/auth/code/request", json={"phone": PHONE})

    assert get_error(response) == (503, "delivery_failed")
