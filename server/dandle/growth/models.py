from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from dandle.database import Base, CreatedAt, UuidPrimaryKey


class GrowthEntry(Base):
    __tablename__ = "growth_entries"

    id: Mapped[UuidPrimaryKey]
    child_id: Mapped[UUID] = mapped_column(
        ForeignKey("children.id", ondelete="CASCADE"), index=True
    )
    measured_on: Mapped[date]
    height_cm: Mapped[float | None] = mapped_column(Numeric(5, 2, asdecimal=False))
    weight_kg: Mapped[float | None] = mapped_column(Numeric(6, 3, asdecimal=False))
    created_at: Mapped[CreatedAt]
