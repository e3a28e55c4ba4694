import math
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import Executable, case, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dandle.clock import get_current_time
from dandle.config import Settings
from dandle.database import Database
from dandle.errors import RateLimitedError
from dandle.hashing import compute_keyed_hash
from dandle.rate_limits.limits import RateLimit
from dandle.rate_limits.models import RateLimitCounter


def build_increment(limit: RateLimit, *, key_hash: str, now: datetime) -> Executable:
    """Return an upsert that yields key_hash, or no row if the counter has reached the limit."""
    is_expired = RateLimitCounter.expires_at <= now
    new_expiry = now + limit.window
    return (
        insert(RateLimitCounter)
        .values(key_hash=key_hash, attempt_count=1, expires_at=new_expiry)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case((is_expired, new_expiry), else_=RateLimitCounter.expires_at),
            },
            where=is_expired | (RateLimitCounter.attempt_count < limit.max_attempt_count),
        )
        .returning(RateLimitCounter.key_hash)
    )


@dataclass(frozen=True)
class RateLimiter:
    """Counts attempts in fixed windows.

    Each count commits on a connection of its own, because a refused request rolls its transaction
    back. Call it before the request's session has run a statement.
    """

    database: Database
    settings: Settings
    client_address: str

    async def count_attempt(self, limit: RateLimit, subject: str) -> None:
        """Raise RateLimitedError, without counting the attempt, if the limit has been reached."""
        now = get_current_time()
        key_hash = self._hash_key(limit, subject)
        async with self.database.autocommit_engine.connect() as connection:
            if await connection.scalar(build_increment(limit, key_hash=key_hash, now=now)):
                return
            expires_at = await connection.scalar(
                select(RateLimitCounter.expires_at).where(RateLimitCounter.key_hash == key_hash)
            )
        raise RateLimitedError(
            f"{limit.name} has reached max_attempt_count={limit.max_attempt_count}",
            retry_after_seconds=math.ceil(((expires_at or now) - now).total_seconds()),
        )

    async def count_address_attempt(self, limit: RateLimit) -> None:
        await self.count_attempt(limit, self.client_address)

    async def discount_attempt(self, limit: RateLimit, subject: str) -> None:
        """Undo count_attempt. Counting only after a failure would let parallel guesses through."""
        async with self.database.autocommit_engine.connect() as connection:
            await connection.execute(
                update(RateLimitCounter)
                .where(RateLimitCounter.key_hash == self._hash_key(limit, subject))
                .values(attempt_count=RateLimitCounter.attempt_count - 1)
            )

    def _hash_key(self, limit: RateLimit, subject: str) -> str:
        return compute_keyed_hash(self.settings, "rate_limit", limit.name, subject)


async def delete_expired_counters(db: AsyncSession) -> None:
    await db.execute(
        delete(RateLimitCounter).where(RateLimitCounter.expires_at <= get_current_time())
    )
