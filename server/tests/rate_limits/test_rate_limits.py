from datetime import timedelta
from itertools import count

import pytest

from dandle.errors import RateLimitedError
from dandle.rate_limits.dependencies import normalize_client_address
from dandle.rate_limits.limits import RateLimit
from dandle.rate_limits.service import RateLimiter
from tests.support.accounts import PHONE, repeat_request, sign_in, sign_up
from tests.support.actors import ApiClient
from tests.support.responses import get_error, get_sorted_status_codes


async def exhaust_password_attempts(client, email):
    await repeat_request(10, lambda: sign_in(client, email, "wrong password"))


async def test_sign_in_is_refused_after_10_failures(anonymous, parent):
    await exhaust_password_attempts(anonymous, parent.email)

    response = await sign_in(anonymous, parent.email)

    assert get_error(response) == (429, "rate_limited")


async def test_sign_in_works_again_after_retry_after(anonymous, parent, advance_clock):
    await exhaust_password_attempts(anonymous, parent.email)
    refusal = await sign_in(anonymous, parent.email)
    advance_clock(seconds=int(refusal.headers["Retry-After"]))

    response = await sign_in(anonymous, parent.email)

    assert response.status_code == 200


async def test_failures_from_another_address_do_not_lock_the_owner_out(app, anonymous, parent):
    await exhaust_password_attempts(ApiClient(app, client_address="192.0.2.7"), parent.email)

    response = await sign_in(anonymous, parent.email)

    assert response.status_code == 200


async def test_successful_sign_ins_are_not_counted(anonymous, parent):
    await repeat_request(10, lambda: sign_in(anonymous, parent.email))

    response = await sign_in(anonymous, parent.email)

    assert response.status_code == 200


async def test_refused_attempts_are_not_counted(database, settings, execute_owner_sql):
    limiter = RateLimiter(database, settings, client_address="192.0.2.7")
    limit = RateLimit("example", max_attempt_count=1, window=timedelta(hours=1))
    await limiter.count_address_attempt(limit)

    with pytest.raises(RateLimitedError):
        await limiter.count_address_attempt(limit)

    result = await execute_owner_sql("SELECT attempt_count FROM rate_limit_counters")
    assert result.scalar_one() == 1


async def test_household_can_create_20_accounts_from_one_address(anonymous):
    emails = (f"member{index}@example.com" for index in count())

    responses = await repeat_request(20, lambda: sign_up(anonymous, email=next(emails)))

    assert get_sorted_status_codes(responses) == [201] * 20


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/auth/code/request", {"phone": PHONE}),
        ("/auth/password-reset/request", {"email": "nobody@example.com"}),
    ],
)
async def test_recipient_gets_5_codes_an_hour(anonymous, path, body):
    responses = await repeat_request(6, lambda: anonymous.post(path, json=body))

    assert get_sorted_status_codes(responses) == [204] * 5 + [429]


async def test_address_can_request_60_codes_an_hour(anonymous):
    phones = (f"+447700900{index:03d}" for index in count())

    responses = await repeat_request(
        61, lambda: anonymous.post("/auth/code/request", json={"phone": next(phones)})
    )

    assert get_sorted_status_codes(responses) == [204] * 60 + [429]


@pytest.mark.parametrize(
    ("method", "path", "allowed_count"),
    [
        ("GET", "/invites/AAAAAAAA", 30),
        ("POST", "/invites/AAAAAAAA/accept", 30),
        ("POST", "/invites/AAAAAAAA/decline", 30),
        ("GET", "/invite/AAAAAAAA", 200),
    ],
)
async def test_invite_lookups_are_limited(stranger, method, path, allowed_count):
    responses = await repeat_request(allowed_count + 1, lambda: stranger.request(method, path))

    assert get_sorted_status_codes(responses) == [410] * allowed_count + [429]


@pytest.mark.parametrize(
    ("host", "expected_address"),
    [
        ("192.0.2.7", "192.0.2.7"),
        ("::ffff:192.0.2.7", "192.0.2.7"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_client_address_identifies_one_subscriber(host, expected_address):
    assert normalize_client_address(host) == expected_address
