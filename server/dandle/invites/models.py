from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from dandle.clock import get_current_time
from dandle.database import Base, CreatedAt, UuidPrimaryKey
from dandle.memberships.models import Role


class InviteState(StrEnum):
    OPEN = "open"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    EXPIRED = "expired"
    REVOKED = "revoked"


class Invite(Base):
    __tablename__ = "invites"

    id: Mapped[UuidPrimaryKey]
    child_id: Mapped[UUID] = mapped_column(
        ForeignKey("children.id", ondelete="CASCADE"), index=True
    )
    code: Mapped[str] = mapped_column(unique=True)
    role: Mapped[Role]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[CreatedAt]
    expires_at: Mapped[datetime]
    state: Mapped[InviteState] = mapped_column(default=InviteState.OPEN)

    @hybrid_property
    def is_valid(self) -> bool:
        return (self.state == InviteState.OPEN) & (self.expires_at > get_current_time())
