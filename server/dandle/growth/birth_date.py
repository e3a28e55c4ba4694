"""Keeps a child's birth date on or before its growth entries."""

from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dandle.errors import ConflictError
from dandle.growth.models import GrowthEntry


class GrowthEntryBeforeBirthError(ConflictError):
    code = "growth_entry_before_birth"


async def require_no_entry_before_birth(
    db: AsyncSession, *, child_id: UUID, birth_date: date | None
) -> None:
    """The caller holds the child's row lock, which also serializes writes of growth entries."""
    entry = await db.scalar(
        select(GrowthEntry)
        .where(GrowthEntry.child_id == child_id)
        .order_by(GrowthEntry.measured_on)
        .limit(1)
    )
    if entry is not None and (birth_date is None or entry.measured_on < birth_date):
        raise GrowthEntryBeforeBirthError(
            f"birth_date={birth_date} would leave growth entry id={entry.id} with "
            f"measured_on={entry.measured_on} before the birth",
            growth_entry_id=entry.id,
            measured_on=entry.measured_on,
        )
