from unittest.mock import AsyncMock

import pytest

from dandle.errors import DeliveryError
from tests.support.accounts import (
    build_wrong_code,
    create_session_client,
    read_latest_code,
    sign_in,
)
from tests.support.actors import ACTOR_PASSWORD
from tests.support.responses import get_error

NEW_PASSWORD = "a new passphrase"


async def request_reset(client, email):
    return await client.post("/auth/password-reset/request", json={"email": email})


async def reset_password(client, email, code):
    body = {"email": email, "code": code, "new_password": NEW_PASSWORD}
    return await client.post("/auth/password-reset/verify", json=body)


@pytest.fixture
async def code(anonymous, parent, mailer):
    await request_reset(anonymous, parent.email)
    return read_latest_code(mailer)


@pytest.mark.parametrize(
    ("password", "expected_status"), [(NEW_PASSWORD, 200), (ACTOR_PASSWORD, 401)]
)
async def test_reset_replaces_the_password(anonymous, parent, code, password, expected_status):
    await reset_password(anonymous, parent.email, code)

    response = await sign_in(anonymous, parent.email, password)

    assert response.status_code == expected_status


async def test_reset_starts_a_session(app, anonymous, parent, code):
    client = create_session_client(app, await reset_password(anonymous, parent.email, code))

    assert (await client.get("/me")).json()["id"] == parent.id


async def test_reset_revokes_existing_sessions(anonymous, parent, code):
    await reset_password(anonymous, parent.email, code)

    assert (await parent.get("/me")).status_code == 401


async def test_reset_refuses_a_wrong_code(anonymous, parent, code):
    response = await reset_password(anonymous, parent.email, build_wrong_code(code))

    assert get_error(response) == (401, "code_invalid")


async def test_confirmation_code_cannot_reset_the_password(anonymous, parent, mailer):
    await parent.post("/me/email-confirmation/request")

    response = await reset_password(anonymous, parent.email, read_latest_code(mailer))

    assert response.status_code == 401


async def test_code_stops_working_when_the_address_changes(anonymous, parent, code):
    await parent.put("/me/email", json={"email": "new@example.com", "password": ACTOR_PASSWORD})

    response = await reset_password(anonymous, parent.email, code)

    assert response.status_code == 401


async def test_unconfirmed_address_gets_no_code(anonymous, create_actor, mailer):
    user = await create_actor("Mum", email_confirmed=False)

    await request_reset(anonymous, user.email)

    assert mailer.messages == []


@pytest.mark.parametrize("account_email", ["mum@example.com", "dad@example.com"])
async def test_reset_request_does_not_reveal_an_account(anonymous, create_actor, account_email):
    await create_actor("Mum", email=account_email)

    response = await request_reset(anonymous, "mum@example.com")

    assert (response.status_code, response.content) == (204, b"")


async def test_mail_failure_does_not_reveal_an_account(anonymous, parent, mailer):
    mailer.send_mail = AsyncMock(side_effect=DeliveryError("the SMTP server is unreachable"))

    response = await request_reset(anonymous, parent.email)

    assert response.status_code == 204
