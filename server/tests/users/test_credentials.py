import pytest

from tests.support.accounts import build_wrong_code, read_latest_code, sign_in
from tests.support.actors import ACTOR_PASSWORD
from tests.support.responses import get_error

NEW_PASSWORD = "a new passphrase"


async def change_password(client, current_password=ACTOR_PASSWORD):
    body = {"current_password": current_password, "new_password": NEW_PASSWORD}
    return await client.put("/me/password", json=body)


async def change_email(client, email, password=ACTOR_PASSWORD):
    return await client.put("/me/email", json={"email": email, "password": password})


async def confirm_email(client, code):
    return await client.post("/me/email-confirmation/verify", json={"code": code})


@pytest.fixture
async def unconfirmed_user(create_actor):
    return await create_actor("Mum", email_confirmed=False)


@pytest.fixture
async def confirmation_code(unconfirmed_user, mailer):
    await unconfirmed_user.post("/me/email-confirmation/request")
    return read_latest_code(mailer)


async def test_changed_password_signs_in(anonymous, parent):
    await change_password(parent)

    response = await sign_in(anonymous, parent.email, NEW_PASSWORD)

    assert response.status_code == 200


async def test_password_change_keeps_the_current_session(parent):
    await change_password(parent)

    assert (await parent.get("/me")).status_code == 200


async def test_password_change_revokes_other_sessions(parent):
    other_session = await parent.start_second_session()

    await change_password(parent)

    assert (await other_session.get("/me")).status_code == 401


async def test_password_change_needs_the_current_password(parent):
    response = await change_password(parent, "wrong password")

    assert get_error(response) == (403, "wrong_password")


async def test_phone_account_has_no_password_to_change(phone_user):
    response = await change_password(phone_user)

    assert get_error(response) == (403, "forbidden")


async def test_emailed_code_confirms_the_address(unconfirmed_user, confirmation_code):
    response = await confirm_email(unconfirmed_user, confirmation_code)

    assert response.json()["email_confirmed"] is True


async def test_wrong_confirmation_code_is_refused(unconfirmed_user, confirmation_code):
    response = await confirm_email(unconfirmed_user, build_wrong_code(confirmation_code))

    assert get_error(response) == (403, "code_invalid")


async def test_code_cannot_confirm_a_different_address(unconfirmed_user, confirmation_code):
    await change_email(unconfirmed_user, "other@example.com")

    response = await confirm_email(unconfirmed_user, confirmation_code)

    assert get_error(response) == (403, "code_invalid")


async def test_corrected_address_is_unconfirmed(parent):
    user = (await change_email(parent, " New@Example.com")).json()

    assert (user["email"], user["email_confirmed"]) == ("new@example.com", False)


async def test_unchanged_address_stays_confirmed(parent):
    response = await change_email(parent, parent.email)

    assert response.json()["email_confirmed"] is True


async def test_email_change_needs_the_password(parent):
    response = await change_email(parent, "new@example.com", "wrong password")

    assert get_error(response) == (403, "wrong_password")


async def test_email_change_refuses_a_taken_address(parent, stranger):
    response = await change_email(parent, stranger.email)

    assert get_error(response) == (409, "email_taken")
