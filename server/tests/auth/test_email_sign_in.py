import pytest

from tests.support.accounts import create_session_client, sign_in, sign_up
from tests.support.actors import ACTOR_PASSWORD
from tests.support.locks import race_requests
from tests.support.responses import get_error, get_field_error_types, get_sorted_status_codes


async def test_sign_up_starts_a_session(app, anonymous):
    client = create_session_client(app, await sign_up(anonymous))

    response = await client.get("/me")

    assert response.json()["email"] == "mum@example.com"


async def test_new_account_has_a_password_and_an_unconfirmed_email(anonymous):
    user = (await sign_up(anonymous)).json()["user"]

    assert (user["has_password"], user["email_confirmed"]) == (True, False)


async def test_password_is_stored_as_a_bcrypt_hash(anonymous, execute_owner_sql):
    await sign_up(anonymous)

    result = await execute_owner_sql("SELECT password_hash FROM users")

    assert result.scalar_one().startswith("$bcrypt-sha256$")


@pytest.mark.parametrize("typed_email", ["MUM@Example.COM", "  mum@example.com\n"])
async def test_sign_in_ignores_email_case_and_spaces(anonymous, typed_email):
    await sign_up(anonymous, email="Mum@example.com ")

    response = await sign_in(anonymous, typed_email)

    assert response.status_code == 200


async def test_sign_up_refuses_a_taken_email_in_any_case(anonymous):
    await sign_up(anonymous, email="mum@example.com")

    response = await sign_up(anonymous, email="MUM@example.com")

    assert get_error(response) == (409, "email_taken")


async def test_simultaneous_sign_ups_create_one_account(anonymous, database):
    responses = await race_requests(
        database, sign_up(anonymous), sign_up(anonymous), written_table="users"
    )

    assert get_sorted_status_codes(responses) == [201, 409]


async def test_sign_up_reports_each_invalid_field(anonymous):
    response = await sign_up(anonymous, email="mum@", password="short", display_name="  ")

    assert get_field_error_types(response) == {
        "email": "value_error",
        "password": "string_too_short",
        "display_name": "string_too_short",
    }


async def test_wrong_password_is_refused(anonymous, parent):
    response = await sign_in(anonymous, parent.email, "wrong password")

    assert get_error(response) == (401, "invalid_credentials")


async def test_unknown_email_gets_the_same_response_as_a_wrong_password(anonymous, parent):
    wrong_password_response = await sign_in(anonymous, parent.email, "wrong password")

    response = await sign_in(anonymous, "nobody@example.com", ACTOR_PASSWORD)

    assert response.json() == wrong_password_response.json()


async def test_long_non_latin_passphrase_signs_in(anonymous):
    await sign_up(anonymous, password="たんぽぽの綿毛" * 10)

    response = await sign_in(anonymous, "mum@example.com", "たんぽぽの綿毛" * 10)

    assert response.status_code == 200


async def test_password_is_compared_beyond_72_bytes(anonymous):
    await sign_up(anonymous, password="a" * 72 + "right")

    response = await sign_in(anonymous, "mum@example.com", "a" * 72 + "wrong")

    assert response.status_code == 401


async def test_composed_and_decomposed_accents_are_the_same_password(anonymous):
    await sign_up(anonymous, password="b\u00e9b\u00e9 dormeur")

    response = await sign_in(anonymous, "mum@example.com", "be\u0301be\u0301 dormeur")

    assert response.status_code == 200
