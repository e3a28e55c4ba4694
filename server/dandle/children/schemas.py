from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field

from dandle.children.models import Child, Sex
from dandle.fields import OMITTED, CalendarDate, TrimmedText
from dandle.idempotency import CreateModel
from dandle.media.photos import build_photo
from dandle.media.schemas import PhotoRead
from dandle.media.signing import MediaUrlSigner
from dandle.memberships.models import Membership, Role

ChildName = Annotated[TrimmedText, Field(min_length=1, max_length=40)]


class ChildCreate(CreateModel):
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
    photo: PhotoRead | None
    created_by: UUID | None
    created_at: datetime
    role: Role
    can_add: bool
    membership_id: UUID


def build_child_read(child: Child, membership: Membership, signer: MediaUrlSigner) -> ChildRead:
    return ChildRead(
        id=child.id,
        name=child.name,
        birth_date=child.birth_date,
        due_date=child.due_date,
        sex=child.sex,
        photo=build_photo(child.photo_key, signer),
        created_by=child.created_by,
        created_at=child.created_at,
        role=membership.role,
        can_add=membership.can_add,
        membership_id=membership.id,
    )
