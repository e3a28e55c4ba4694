from datetime import datetime
from uuid import UUID

from pydantic import BaseModel, Field

from dandle.fields import OMITTED, ReadModel
from dandle.memberships.models import MembershipStatus, Role


class MembershipUpdate(BaseModel):
    """Applies to followers. A user becomes a parent only through an invite."""

    role: Role = OMITTED
    can_add: bool = OMITTED


class MembershipRead(ReadModel):
    id: UUID
    child_id: UUID
    user_id: UUID
    display_name: str
    role: Role
    can_add: bool
    status: MembershipStatus
    is_creator: bool = Field(description="The parent who created the child cannot be removed.")
    joined_at: datetime
