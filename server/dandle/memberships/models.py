from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dandle.database import Base, CreatedAt, UuidPrimaryKey


class Role(StrEnum):
    PARENT = "parent"
    FAMILY = "family"
    FRIEND = "friend"


class MembershipStatus(StrEnum):
    ACTIVE = "active"
    REMOVED = "removed"
    LEFT = "left"


class Membership(Base):
    """One row for each child and user. A user who returns gets the same row back."""

    __tablename__ = "memberships"
    __table_args__ = (UniqueConstraint("child_id", "user_id"),)

    id: Mapped[UuidPrimaryKey]
    child_id: Mapped[UUID] = mapped_column(ForeignKey("children.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    role: Mapped[Role]
    can_add: Mapped[bool] = mapped_column(default=False)
    status: Mapped[MembershipStatus] = mapped_column(default=MembershipStatus.ACTIVE)
    joined_at: Mapped[CreatedAt]
    # Kept when the user returns, because it invalidates every earlier invite for them.
    last_ended_at: Mapped[datetime | None]


IS_ACTIVE_MEMBERSHIP = Membership.status == MembershipStatus.ACTIVE
