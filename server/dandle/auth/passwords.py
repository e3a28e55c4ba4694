"""Password hashing, and the rate-limited check of an email address and password."""

import unicodedata

from anyio import CapacityLimiter, to_thread
from passlib.context import CryptContext
from sqlalchemy import select

from dandle.database import Database
from dandle.rate_limits import limits
from dandle.rate_limits.service import RateLimiter
from dandle.users.models import User

# bcrypt alone reads only 72 bytes, which is 24 characters in many scripts.
password_context = CryptContext(schemes=["bcrypt_sha256"])  # type: ignore[no-untyped-call]
# One hash at a time in each worker leaves the other cores to requests.
hashing_limiter = CapacityLimiter(1)


def normalize_password(password: str) -> str:
    """Keyboards differ in whether they send é as one code point or two."""
    return unicodedata.normalize("NFC", password)


async def hash_password(password: str) -> str:
    password_hash: str = await to_thread.run_sync(
        password_context.hash, normalize_password(password), limiter=hashing_limiter
    )
    return password_hash


async def verify_password(password: str, password_hash: str | None) -> bool:
    """With password_hash=None, passlib verifies a dummy hash, so that the timing is the same."""
    is_match: bool = await to_thread.run_sync(
        password_context.verify,
        normalize_password(password),
        password_hash,
        limiter=hashing_limiter,
    )
    return is_match


async def find_user_by_credentials(
    database: Database, limiter: RateLimiter, *, email: str, password: str
) -> User | None:
    """Hold no database connection while bcrypt runs."""
    subjects_by_limit = {
        limits.PASSWORD_FAILURES_BY_EMAIL_AND_ADDRESS: f"{email} {limiter.client_address}",
        limits.PASSWORD_FAILURES_BY_ADDRESS: limiter.client_address,
        limits.PASSWORD_FAILURES_BY_EMAIL: email,
    }
    for limit, subject in subjects_by_limit.items():
        await limiter.count_attempt(limit, subject)

    async with database.open_privileged_session() as db:
        user = await db.scalar(select(User).where(User.email == email))
    if not await verify_password(password, user.password_hash if user else None):
        return None

    for limit, subject in subjects_by_limit.items():
        await limiter.discount_attempt(limit, subject)
    return user
