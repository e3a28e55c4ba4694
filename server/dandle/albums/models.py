from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dandle.database import Base, CreatedAt, UuidPrimaryKey


class Album(Base):
    __tablename__ = "albums"
    __table_args__ = (UniqueConstraint("child_id", "id"),)

    id: Mapped[UuidPrimaryKey]
    child_id: Mapped[UUID] = mapped_column(ForeignKey("children.id", ondelete="CASCADE"))
    title: Mapped[str]
    cover_memory_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("memories.id", ondelete="SET NULL", use_alter=True), index=True
    )
    created_at: Mapped[CreatedAt]
