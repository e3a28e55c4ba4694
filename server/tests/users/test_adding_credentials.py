import pytest

from tests.support.accounts import (
    PHONE,
    build_wrong_code,
    read_latest_code,
    repeat_request,
    sign_in,
    sign_up,
)
from tests.support.responses import get_error, get_sorted_status_codes

EMAIL = "nan@example.com"
PASSWORD = "a new passphrase"


async def request_code(client, email=EMAIL):
    return await client.post("/me/credentials/request", json={"email": email})


async def add_credentials(client, code):
    body = {"email": EMAIL, "password": PASSWORD, "code": code}
    return await client.post("/me/credentials/verify", json=body)


@pytest.fixture
async def code(phone_user, sms_sender):
    await request_code(phone_user)
    return read_latest_code(sms_sender)


@pytest.mark.usefixtures("code")
async def test_code_goes_to_the_phone_of_the_account(sms_sender):
    assert [message.to for message in sms_sender.messages] == [PHONE]


async def test_added_credentials_sign_in_to_the_same_account(anonymous, phone_user, code):
    await add_credentials(phone_user, code)

    response = await sign_in(anonymous, EMAIL, PASSWORD)

    assert response.json()["user"]["id"] == phone_user.id


async def test_added_address_is_unconfirmed(phone_user, code):
    user = (await add_credentials(phone_user, code)).json()

    assert (user["email"], user["email_confirmed"]) == (EMAIL, False)


async def test_current_session_is_kept(phone_user, code):
    await add_credentials(phone_user, code)

    assert (await phone_user.get("/me")).status_code == 200


async def test_other_sessions_are_revoked(phone_user, code):
    other_session = await phone_user.start_second_session()

    await add_credentials(phone_user, code)

    assert (await other_session.get("/me")).status_code == 401


async def test_session_without_the_texted_code_is_refused(phone_user, code):
    response = await add_credentials(phone_user, build_wrong_code(code))

    assert get_error(response) == (403, "code_invalid")


async def test_sign_in_code_is_refused(anonymous, phone_user, sms_sender):
    await anonymous.post("/auth/code/request", json={"phone": PHONE})

    response = await add_credentials(phone_user, read_latest_code(sms_sender))

    assert get_error(response) == (403, "code_invalid")


async def test_code_of_another_account_is_refused(create_actor, code):
    other_user = await create_actor("Sam", phone="+447700900999", email=None, password_hash=None)

    assert get_error(await add_credentials(other_user, code)) == (403, "code_invalid")


async def test_texted_code_cannot_replace_existing_credentials(create_actor):
    user = await create_actor("Nan", phone=PHONE)

    assert get_error(await request_code(user)) == (409, "email_already_set")


async def test_taken_address_gets_no_code(phone_user, stranger):
    assert get_error(await request_code(phone_user, stranger.email)) == (409, "email_taken")


async def test_address_taken_after_the_code_was_sent_is_refused(anonymous, phone_user, code):
    await sign_up(anonymous, email=EMAIL)

    assert get_error(await add_credentials(phone_user, code)) == (409, "email_taken")


async def test_requests_for_a_taken_address_are_rate_limited(phone_user, stranger):
    responses = await repeat_request(21, lambda: request_code(phone_user, stranger.email))

    assert get_sorted_status_codes(responses) == [409] * 20 + [429]


@pytest.mark.parametrize("sms_sender", [None])
async def test_code_is_refused_without_an_sms_sender(phone_user):
    assert get_error(await request_code(phone_user)) == (403, "method_not_offered")
