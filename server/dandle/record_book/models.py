from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint, select
from sqlalchemy.orm import Mapped, column_property, mapped_column

from dandle.clock import get_current_time
from dandle.database import Base, UuidPrimaryKey
from dandle.users.models import User


class RecordAnswer(Base):
    __tablename__ = "record_answers"
    __table_args__ = (UniqueConstraint("child_id", "question_id"),)

    id: Mapped[UuidPrimaryKey]
    child_id: Mapped[UUID] = mapped_column(ForeignKey("children.id", ondelete="CASCADE"))
    question_id: Mapped[str]
    text: Mapped[str] = mapped_column(default="")
    answered_on: Mapped[date | None]
    photo_key: Mapped[str | None] = mapped_column(unique=True)
    # Random, because a counter would repeat after the answer is deleted and written again.
    revision: Mapped[UUID] = mapped_column(default=uuid4)
    updated_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    updated_by_name: Mapped[str | None] = column_property(
        select(User.display_name).where(User.id == updated_by).scalar_subquery()
    )
