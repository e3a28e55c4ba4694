"""Six-digit codes that prove access to a phone number or an email address."""

import hmac
import secrets
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dandle.auth.models import CodePurpose, VerificationCode
from dandle.clock import get_current_time
from dandle.config import Settings
from dandle.database import Database
from dandle.hashing import compute_keyed_hash
from dandle.rate_limits import limits
from dandle.rate_limits.service import RateLimiter

CODE_LIFETIME_MINUTES = 10
MAX_CODE_ATTEMPT_COUNT = 5


@dataclass(frozen=True)
class CodeStore:
    """Commits in transactions of its own, so that a refused request still uses up an attempt.

    Call it before the request's session has run a statement.
    """

    database: Database
    settings: Settings
    limiter: RateLimiter

    async def issue_code(self, purpose: CodePurpose, *, recipient: str) -> str:
        """Return a new code, which replaces any earlier one for purpose and recipient."""
        await self.limiter.count_address_attempt(limits.CODE_REQUESTS_BY_ADDRESS)
        subject = f"{purpose} {recipient}"
        await self.limiter.count_attempt(limits.HOURLY_CODE_REQUESTS_BY_RECIPIENT, subject)
        await self.limiter.count_attempt(limits.DAILY_CODE_REQUESTS_BY_RECIPIENT, subject)

        code = f"{secrets.randbelow(1_000_000):06d}"
        primary_key = self._build_primary_key(purpose, recipient)
        values = {
            "code_hash": self._hash_code(purpose, recipient, code),
            "attempt_count": 0,
            "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        }
        async with self.database.open_privileged_session() as db:
            await db.execute(
                insert(VerificationCode)
                .values(**primary_key, **values)
                .on_conflict_do_update(index_elements=list(primary_key), set_=values)
            )
        return code

    async def consume_code(self, purpose: CodePurpose, *, recipient: str, code: str) -> bool:
        """Return whether code was valid. A valid code is deleted; any other uses an attempt."""
        await self.limiter.count_address_attempt(limits.CODE_ATTEMPTS_BY_ADDRESS)
        async with self.database.open_privileged_session() as db:
            stored_code = await db.get(
                VerificationCode, self._build_primary_key(purpose, recipient), with_for_update=True
            )
            if (
                stored_code is None
                or stored_code.expires_at <= get_current_time()
                or stored_code.attempt_count >= MAX_CODE_ATTEMPT_COUNT
            ):
                return False
            code_hash = self._hash_code(purpose, recipient, code)
            if not hmac.compare_digest(stored_code.code_hash, code_hash):
                stored_code.attempt_count += 1
                return False
            await db.delete(stored_code)
            return True

    def _build_primary_key(self, purpose: CodePurpose, recipient: str) -> dict[str, str]:
        recipient_hash = compute_keyed_hash(self.settings, "code_recipient", recipient)
        return {"purpose": purpose, "recipient_hash": recipient_hash}

    def _hash_code(self, purpose: CodePurpose, recipient: str, code: str) -> str:
        return compute_keyed_hash(self.settings, "code", purpose, recipient, code)


async def delete_expired_codes(db: AsyncSession) -> None:
    await db.execute(
        delete(VerificationCode).where(VerificationCode.expires_at <= get_current_time())
    )
