import hashlib

import pytest

from tests.support.accounts import (
    PHONE,
    build_wrong_code,
    create_session_client,
    read_latest_code,
    repeat_request,
)
from tests.support.locks import race_requests
from tests.support.responses import get_error, get_field_error_types, get_sorted_status_codes


async def request_code(client, phone=PHONE, **fields):
    return await client.post("/auth/code/request", json={"phone": phone, **fields})


async def verify_code(client, code, phone=PHONE):
    return await client.post("/auth/code/verify", json={"phone": phone, "code": code})


@pytest.fixture
async def code(anonymous, sms_sender):
    await request_code(anonymous)
    return read_latest_code(sms_sender)


async def test_new_number_gets_an_account_that_needs_a_display_name(anonymous, code):
    user = (await verify_code(anonymous, code)).json()["user"]

    assert (user["phone"], user["needs_display_name"], user["has_password"]) == (PHONE, True, False)


async def test_choosing_a_display_name_clears_needs_display_name(app, anonymous, code):
    client = create_session_client(app, await verify_code(anonymous, code))

    response = await client.patch("/me", json={"display_name": "Nan"})

    assert response.json()["needs_display_name"] is False


async def test_known_number_signs_in_to_its_account(anonymous, create_actor, code):
    owner = await create_actor("Nan", phone=PHONE)

    response = await verify_code(anonymous, code)

    assert response.json()["user"]["id"] == owner.id


@pytest.mark.parametrize("account_phone", [PHONE, "+447700900999"])
async def test_code_request_does_not_reveal_an_account(anonymous, create_actor, account_phone):
    await create_actor("Nan", phone=account_phone)

    response = await request_code(anonymous)

    assert (response.status_code, response.content) == (204, b"")


@pytest.mark.parametrize(
    ("typed_phone", "region"),
    [
        (" +44 7700 900123 ", None),
        ("+44 (0)7700-900-123", None),
        ("+44 7700 900123", "US"),
        ("07700 900123", "GB"),
        ("0044 7700 900123", "FR"),
        ("\u202a+44 7700 900123\u202c", None),
    ],
)
async def test_typed_phone_is_normalized_to_e164(anonymous, sms_sender, typed_phone, region):
    await request_code(anonymous, typed_phone, region=region)

    assert sms_sender.messages[0].to == PHONE


@pytest.mark.parametrize(
    ("typed_phone", "expected_type"),
    [("07700 900123", "phone_country_code"), ("+44 77", "phone_invalid"), ("nan", "phone_invalid")],
)
async def test_unusable_phone_is_refused_with_its_cause(anonymous, typed_phone, expected_type):
    response = await request_code(anonymous, typed_phone)

    assert get_field_error_types(response) == {"phone": expected_type}


async def test_code_can_be_typed_with_a_space(anonymous, code):
    response = await verify_code(anonymous, f"{code[:3]} {code[3:]}")

    assert response.status_code == 200


async def test_wrong_code_is_refused(anonymous, code):
    response = await verify_code(anonymous, build_wrong_code(code))

    assert get_error(response) == (401, "code_invalid")


async def test_code_works_only_for_its_phone(anonymous, code):
    response = await verify_code(anonymous, code, phone="+447700900999")

    assert response.status_code == 401


async def test_code_works_once_even_for_simultaneous_requests(anonymous, database, code):
    responses = await race_requests(
        database,
        verify_code(anonymous, code),
        verify_code(anonymous, code),
        written_table="verification_codes",
    )

    assert get_sorted_status_codes(responses) == [200, 401]


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(9, 200), (10, 401)])
async def test_code_lasts_10_minutes(
    anonymous, code, advance_clock, elapsed_minutes, expected_status
):
    advance_clock(minutes=elapsed_minutes)

    response = await verify_code(anonymous, code)

    assert response.status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
async def test_right_code_works_on_the_fifth_attempt_but_not_the_sixth(
    anonymous, code, failure_count, expected_status
):
    await repeat_request(failure_count, lambda: verify_code(anonymous, build_wrong_code(code)))

    response = await verify_code(anonymous, code)

    assert response.status_code == expected_status


async def test_new_code_works_after_the_attempts_are_used_up(anonymous, sms_sender, code):
    await repeat_request(5, lambda: verify_code(anonymous, build_wrong_code(code)))
    await request_code(anonymous)

    response = await verify_code(anonymous, read_latest_code(sms_sender))

    assert response.status_code == 200


async def test_code_is_stored_as_a_keyed_hash(code, execute_owner_sql):
    result = await execute_owner_sql("SELECT code_hash FROM verification_codes")

    assert result.scalar_one() not in (code, hashlib.sha256(code.encode()).hexdigest())
