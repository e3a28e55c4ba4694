"""Every rate limit. Those by address leave room for a household behind one router."""

from dataclasses import dataclass
from datetime import timedelta


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempt_count: int
    window: timedelta


SIGN_UPS_BY_ADDRESS = RateLimit("sign_ups_by_address", 200, timedelta(hours=1))
CREDENTIAL_CHANGES_BY_USER = RateLimit("credential_changes_by_user", 20, timedelta(hours=1))

PASSWORD_FAILURES_BY_ADDRESS = RateLimit("password_failures_by_address", 100, timedelta(minutes=15))
PASSWORD_FAILURES_BY_EMAIL = RateLimit("password_failures_by_email", 100, timedelta(hours=1))
# The tightest limit includes the address, so that one stranger cannot lock an account's owner out.
PASSWORD_FAILURES_BY_EMAIL_AND_ADDRESS = RateLimit(
    "password_failures_by_email_and_address", 10, timedelta(minutes=15)
)

CODE_REQUESTS_BY_ADDRESS = RateLimit("code_requests_by_address", 60, timedelta(hours=1))
HOURLY_CODE_REQUESTS_BY_RECIPIENT = RateLimit(
    "hourly_code_requests_by_recipient", 5, timedelta(hours=1)
)
DAILY_CODE_REQUESTS_BY_RECIPIENT = RateLimit(
    "daily_code_requests_by_recipient", 10, timedelta(days=1)
)
CODE_ATTEMPTS_BY_ADDRESS = RateLimit("code_attempts_by_address", 100, timedelta(minutes=15))

INVITE_LOOKUPS_BY_ADDRESS = RateLimit("invite_lookups_by_address", 200, timedelta(minutes=15))
INVITE_LOOKUPS_BY_USER = RateLimit("invite_lookups_by_user", 30, timedelta(minutes=15))
