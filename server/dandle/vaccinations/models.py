from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dandle.database import Base, UuidPrimaryKey


class VaccineDose(Base):
    __tablename__ = "vaccine_doses"
    __table_args__ = (UniqueConstraint("child_id", "template_name"),)

    id: Mapped[UuidPrimaryKey]
    child_id: Mapped[UUID] = mapped_column(ForeignKey("children.id", ondelete="CASCADE"))
    name: Mapped[str]
    # The name in the schedule that created the dose, which still identifies it after a rename.
    template_name: Mapped[str | None]
    due_on: Mapped[date]
    given_on: Mapped[date | None]
    remind_days_before: Mapped[int]
    note: Mapped[str | None]
