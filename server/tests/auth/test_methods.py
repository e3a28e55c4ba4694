import pytest

from tests.support.accounts import PHONE
from tests.support.responses import get_error


async def test_server_with_both_senders_offers_every_method(anonymous):
    response = await anonymous.get("/auth/methods")

    assert set(response.json().values()) == {True}


@pytest.mark.parametrize(("mailer", "sms_sender"), [(None, None)])
async def test_server_without_senders_offers_only_passwords(anonymous):
    response = await anonymous.get("/auth/methods")

    assert response.json() == {
        "password": True,
        "phone_code": False,
        "email_confirmation": False,
        "password_reset": False,
    }


@pytest.mark.parametrize("sms_sender", [None])
async def test_phone_code_is_refused_without_an_sms_sender(anonymous):
    response = await anonymous.post("/auth/code/request", json={"phone": PHONE})

    assert get_error(response) == (403, "method_not_offered")


@pytest.mark.parametrize("mailer", [None])
async def test_password_reset_is_refused_without_a_mailer(anonymous, parent):
    response = await anonymous.post("/auth/password-reset/request", json={"email": parent.email})

    assert get_error(response) == (403, "method_not_offered")
