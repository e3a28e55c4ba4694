from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dandle.children.models import Child
from dandle.children.service import lock_child
from dandle.errors import ForbiddenError
from dandle.fields import apply_changes, reject_future_date
from dandle.idempotency import upsert_row
from dandle.memberships.access import IS_OWN_ACTIVE_MEMBERSHIP, require_parent
from dandle.memberships.models import Membership
from dandle.notifications.live_updates import publish_child_change
from dandle.vaccinations.models import VaccineDose
from dandle.vaccinations.schemas import (
    PendingDoseRead,
    VaccineDoseCreate,
    VaccineDoseRead,
    VaccineDoseRecord,
    VaccineDoseUpdate,
)
from dandle.vaccinations.status import derive_status

DOSE_ORDER = (VaccineDose.due_on, VaccineDose.name, VaccineDose.id)


def build_dose_read(dose: VaccineDose, *, today: date) -> VaccineDoseRead:
    record = VaccineDoseRecord.model_validate(dose)
    return VaccineDoseRead(**record.model_dump(), status=derive_status(dose, today=today))


async def list_doses(db: AsyncSession, *, child_id: UUID, today: date) -> list[VaccineDoseRead]:
    await require_parent(db, child_id=child_id)
    doses = await db.scalars(
        select(VaccineDose).where(VaccineDose.child_id == child_id).order_by(*DOSE_ORDER)
    )
    return [build_dose_read(dose, today=today) for dose in doses]


async def list_pending_doses(db: AsyncSession, *, today: date) -> list[PendingDoseRead]:
    """Return the doses of all of the caller's children that can still get a reminder."""
    # The phone's date is a day behind today when it has moved west and not yet sent its time zone.
    earliest_due_on = today - timedelta(days=1)
    rows = await db.execute(
        select(
            VaccineDose.id,
            VaccineDose.child_id,
            Child.name.label("child_name"),
            VaccineDose.name,
            VaccineDose.due_on,
            VaccineDose.remind_days_before,
        )
        .join_from(Membership, Child)
        .join(VaccineDose)
        .where(
            IS_OWN_ACTIVE_MEMBERSHIP,
            VaccineDose.given_on.is_(None),
            VaccineDose.due_on >= earliest_due_on,
        )
        .order_by(*DOSE_ORDER)
    )
    return [PendingDoseRead.model_validate(row) for row in rows]


async def create_dose(
    db: AsyncSession, *, child_id: UUID, payload: VaccineDoseCreate, today: date
) -> VaccineDoseRead:
    await lock_child(db, child_id=child_id)
    reject_future_date("given_on", payload.given_on, today=today)
    dose = await upsert_row(db, VaccineDose, payload, child_id=child_id)
    await publish_child_change(db, child_id=dose.child_id, resource="vaccine_dose")
    return build_dose_read(dose, today=today)


async def lock_dose(db: AsyncSession, *, dose_id: UUID) -> VaccineDose:
    dose = await db.get(VaccineDose, dose_id, with_for_update=True)
    if dose is None:
        raise ForbiddenError(f"dose_id={dose_id} is not editable by the caller")
    return dose


async def update_dose(
    db: AsyncSession, *, dose_id: UUID, changes: VaccineDoseUpdate, today: date
) -> VaccineDoseRead:
    dose = await lock_dose(db, dose_id=dose_id)
    reject_future_date("given_on", changes.given_on, today=today)
    apply_changes(dose, changes)
    await publish_child_change(db, child_id=dose.child_id, resource="vaccine_dose")
    return build_dose_read(dose, today=today)


async def delete_dose(db: AsyncSession, *, dose_id: UUID) -> None:
    dose = await lock_dose(db, dose_id=dose_id)
    await db.delete(dose)
    await publish_child_change(db, child_id=dose.child_id, resource="vaccine_dose")
