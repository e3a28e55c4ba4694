from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dandle.children.models import Child
from dandle.children.service import get_child, lock_child
from dandle.errors import FieldError, ForbiddenError
from dandle.fields import apply_changes, reject_future_date
from dandle.growth.models import GrowthEntry
from dandle.growth.percentiles import find_reference
from dandle.growth.schemas import (
    GrowthCurvesRead,
    GrowthEntryCreate,
    GrowthEntryRead,
    GrowthEntryUpdate,
)
from dandle.idempotency import upsert_row
from dandle.memberships.access import require_parent
from dandle.notifications.live_updates import publish_child_change


def build_entry_read(entry: GrowthEntry, child: Child) -> GrowthEntryRead:
    entry_read = GrowthEntryRead.model_validate(entry)
    if reference := find_reference(child):
        entry_read.height_percentile = reference.compute_percentile(
            "height_cm", entry.height_cm, entry.measured_on
        )
        entry_read.weight_percentile = reference.compute_percentile(
            "weight_kg", entry.weight_kg, entry.measured_on
        )
    return entry_read


async def list_entries(db: AsyncSession, *, child_id: UUID) -> list[GrowthEntryRead]:
    """Return the entries newest first."""
    await require_parent(db, child_id=child_id)
    child = await get_child(db, child_id=child_id)
    entries = await db.scalars(
        select(GrowthEntry)
        .where(GrowthEntry.child_id == child_id)
        .order_by(GrowthEntry.measured_on.desc(), GrowthEntry.created_at.desc())
    )
    return [build_entry_read(entry, child) for entry in entries]


async def get_curves(db: AsyncSession, *, child_id: UUID) -> GrowthCurvesRead:
    await require_parent(db, child_id=child_id)
    reference = find_reference(await get_child(db, child_id=child_id))
    if reference is None:
        return GrowthCurvesRead(correction_days=0, height_cm=[], weight_kg=[])
    return GrowthCurvesRead(
        correction_days=reference.correction_days,
        height_cm=reference.build_curve("height_cm"),
        weight_kg=reference.build_curve("weight_kg"),
    )


def validate_measured_on(measured_on: date, *, child: Child, today: date) -> None:
    if child.birth_date is None:
        raise FieldError(
            "measured_on",
            "measured_on requires the child's birth_date",
            error_type="birth_date_required",
        )
    if measured_on < child.birth_date:
        raise FieldError(
            "measured_on",
            f"measured_on must not be before birth_date={child.birth_date}",
            error_type="date_before_birth",
        )
    reject_future_date("measured_on", measured_on, today=today)


def require_measurement(entry: GrowthEntry | GrowthEntryCreate) -> None:
    if entry.height_cm is None and entry.weight_kg is None:
        raise FieldError(
            "weight_kg", "height_cm or weight_kg is required", error_type="measurement_required"
        )


async def create_entry(
    db: AsyncSession, *, child_id: UUID, payload: GrowthEntryCreate, today: date
) -> GrowthEntryRead:
    # The lock keeps birth_date unchanged until the entry is committed.
    child = await lock_child(db, child_id=child_id)
    validate_measured_on(payload.measured_on, child=child, today=today)
    require_measurement(payload)
    entry = await upsert_row(db, GrowthEntry, payload, child_id=child_id)
    await publish_child_change(db, child_id=child.id, resource="growth_entry")
    return build_entry_read(entry, child)


async def lock_entry(db: AsyncSession, *, entry_id: UUID) -> tuple[Child, GrowthEntry]:
    """Lock the child's row and then the entry's, in the order that deleting the child uses."""
    result = await db.execute(
        select(Child, GrowthEntry)
        .join(GrowthEntry)
        .where(GrowthEntry.id == entry_id)
        .with_for_update(key_share=True, of=[Child, GrowthEntry])
    )
    row = result.one_or_none()
    if row is None:
        raise ForbiddenError(f"entry_id={entry_id} is not editable by the caller")
    return row


async def update_entry(
    db: AsyncSession, *, entry_id: UUID, changes: GrowthEntryUpdate, today: date
) -> GrowthEntryRead:
    child, entry = await lock_entry(db, entry_id=entry_id)
    if "measured_on" in changes.model_fields_set:
        validate_measured_on(changes.measured_on, child=child, today=today)
    apply_changes(entry, changes)
    require_measurement(entry)
    await publish_child_change(db, child_id=child.id, resource="growth_entry")
    return build_entry_read(entry, child)


async def delete_entry(db: AsyncSession, *, entry_id: UUID) -> None:
    child, entry = await lock_entry(db, entry_id=entry_id)
    await db.delete(entry)
    await publish_child_change(db, child_id=child.id, resource="growth_entry")
