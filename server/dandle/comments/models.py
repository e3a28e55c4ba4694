from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from dandle.database import Base, CreatedAt, UuidPrimaryKey


class Comment(Base):
    __tablename__ = "comments"
    __table_args__ = (Index("ix_comments_order", "memory_id", "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    memory_id: Mapped[UUID] = mapped_column(ForeignKey("memories.id", ondelete="CASCADE"))
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    body: Mapped[str]
    created_at: Mapped[CreatedAt]
