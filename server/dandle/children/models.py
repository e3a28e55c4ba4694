from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dandle.database import Base, CreatedAt, UuidPrimaryKey


class Sex(StrEnum):
    GIRL = "girl"
    BOY = "boy"
    UNSPECIFIED = "unspecified"


class Child(Base):
    __tablename__ = "children"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    birth_date: Mapped[date | None]
    due_date: Mapped[date | None]
    sex: Mapped[Sex] = mapped_column(default=Sex.UNSPECIFIED)
    photo_key: Mapped[str | None] = mapped_column(unique=True)
    created_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[CreatedAt]
