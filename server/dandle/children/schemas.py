from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field

from dandle.children.models import Sex
from dandle.fields import OMITTED, CalendarDate, TrimmedText
from dandle.memberships.models import Role

ChildName = Annotated[TrimmedText, Field(min_length=1, max_length=40)]


class ChildCreate(BaseModel):
    """At least one of birth_date and due_date is required."""

    name: ChildName
    birth_date: CalendarDate | None = None
    due_date: CalendarDate | None = None
    sex: Sex = Sex.UNSPECIFIED


class ChildUpdate(BaseModel):
    name: ChildName = OMITTED
    birth_date: CalendarDate | None = OMITTED
    due_date: CalendarDate | None = OMITTED
    sex: Sex = OMITTED


class ChildRead(BaseModel):
    """role, can_add and membership_id describe the caller's own membership."""

    id: UUID
    name: str
    birth_date: date | None
    due_date: date | None
    sex: Sex
    photo: None
    created_by: UUID | None
    created_at: datetime
    role: Role
    can_add: bool
    membership_id: UUID
