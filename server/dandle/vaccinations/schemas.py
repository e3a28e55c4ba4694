from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field, StrictInt

from dandle.fields import OMITTED, CalendarDate, ReadModel, TrimmedText
from dandle.idempotency import CreateModel
from dandle.vaccinations.schedules import ScheduleId
from dandle.vaccinations.status import VaccineStatus

DEFAULT_REMIND_DAYS = 3

DoseName = Annotated[TrimmedText, Field(min_length=1, max_length=60)]
RemindDays = Annotated[StrictInt, Field(ge=0, le=14)]
Note = Annotated[TrimmedText, Field(max_length=500), AfterValidator(lambda note: note or None)]


class VaccineDoseCreate(CreateModel):
    name: DoseName
    due_on: CalendarDate
    given_on: CalendarDate | None = None
    remind_days_before: RemindDays = DEFAULT_REMIND_DAYS
    note: Note | None = None


class VaccineDoseUpdate(BaseModel):
    name: DoseName = OMITTED
    due_on: CalendarDate = OMITTED
    given_on: CalendarDate | None = OMITTED
    remind_days_before: RemindDays = OMITTED
    note: Note | None = OMITTED


class VaccineDoseRecord(ReadModel):
    id: UUID
    child_id: UUID
    name: str
    due_on: date
    given_on: date | None
    remind_days_before: int
    note: str | None


class VaccineDoseRead(VaccineDoseRecord):
    status: VaccineStatus


class PendingDoseRead(ReadModel):
    """What a phone needs to schedule the reminder of a dose."""

    id: UUID
    child_id: UUID
    child_name: str
    name: str
    due_on: date
    remind_days_before: int


class ScheduledDoseRead(BaseModel):
    name: str
    due_on: date
    note: str | None
    is_added: bool = Field(description="Whether the child already has this dose.")


class VaccineScheduleRead(BaseModel):
    id: ScheduleId
    title: str
    description: str
    source: str
    source_date: str
    doses: list[ScheduledDoseRead]


class ScheduleSelection(BaseModel):
    schedule_id: ScheduleId
    given_dose_names: list[DoseName] = Field(
        default=[], max_length=100, description="Past doses to record as given on their due date."
    )
