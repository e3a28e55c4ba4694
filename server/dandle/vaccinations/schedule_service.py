"""Previews a schedule template for a child and creates its doses."""

from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dandle.children.models import Child
from dandle.children.service import get_child, lock_child
from dandle.errors import ConflictError, FieldError
from dandle.memberships.access import require_parent
from dandle.notifications.live_updates import publish_child_change
from dandle.vaccinations.models import VaccineDose
from dandle.vaccinations.schedules import SCHEDULES, Schedule
from dandle.vaccinations.schemas import (
    DEFAULT_REMIND_DAYS,
    ScheduledDoseRead,
    ScheduleSelection,
    VaccineScheduleRead,
)


class BirthDateRequiredError(ConflictError):
    code = "birth_date_required"


def require_birth_date(child: Child) -> date:
    if child.birth_date is None:
        raise BirthDateRequiredError(f"child_id={child.id} has no birth_date")
    return child.birth_date


def normalize_dose_name(name: str) -> str:
    """Make a typed "menb 1" equal to the template's "MenB, dose 1"."""
    return "".join(filter(str.isalnum, name.casefold())).replace("dose", "")


async def list_normalized_names(db: AsyncSession, *, child_id: UUID) -> set[str]:
    rows = await db.execute(
        select(VaccineDose.name, VaccineDose.template_name).where(VaccineDose.child_id == child_id)
    )
    return {normalize_dose_name(name) for row in rows for name in row if name}


def build_preview(
    schedule: Schedule, *, birth_date: date, existing_names: Collection[str]
) -> VaccineScheduleRead:
    return VaccineScheduleRead(
        id=schedule.id,
        title=schedule.title,
        description=schedule.description,
        source=schedule.source,
        source_date=schedule.source_date,
        doses=[
            ScheduledDoseRead(
                name=dose.name,
                due_on=dose.due_on,
                note=dose.note,
                is_added=normalize_dose_name(dose.name) in existing_names,
            )
            for dose in schedule.build_doses(birth_date)
        ],
    )


async def preview_schedules(db: AsyncSession, *, child_id: UUID) -> list[VaccineScheduleRead]:
    await require_parent(db, child_id=child_id)
    birth_date = require_birth_date(await get_child(db, child_id=child_id))
    existing_names = await list_normalized_names(db, child_id=child_id)
    return [
        build_preview(schedule, birth_date=birth_date, existing_names=existing_names)
        for schedule in SCHEDULES.values()
    ]


async def apply_schedule(
    db: AsyncSession, *, child_id: UUID, selection: ScheduleSelection, today: date
) -> None:
    """Create the schedule's doses that the child lacks. Existing doses stay as they are."""
    # The row lock serializes two parents who apply a schedule at the same time.
    child = await lock_child(db, child_id=child_id)
    preview = build_preview(
        SCHEDULES[selection.schedule_id],
        birth_date=require_birth_date(child),
        existing_names=await list_normalized_names(db, child_id=child_id),
    )
    past_names = {dose.name for dose in preview.doses if dose.due_on <= today}
    if not past_names.issuperset(selection.given_dose_names):
        raise FieldError(
            "given_dose_names",
            "given_dose_names must name doses of the schedule whose due_on is not after today",
        )
    db.add_all(
        VaccineDose(
            child_id=child_id,
            name=dose.name,
            template_name=dose.name,
            due_on=dose.due_on,
            given_on=dose.due_on if dose.name in selection.given_dose_names else None,
            remind_days_before=DEFAULT_REMIND_DAYS,
            note=dose.note,
        )
        for dose in preview.doses
        if not dose.is_added
    )
    await publish_child_change(db, child_id=child_id, resource="vaccine_dose")
