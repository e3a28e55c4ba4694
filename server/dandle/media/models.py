from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from dandle.database import Base, UuidPrimaryKey


class MediaKind(StrEnum):
    IMAGE = "image"
    VIDEO = "video"


class MediaItem(Base):
    __tablename__ = "media_items"
    __table_args__ = (Index("ix_media_items_order", "memory_id", "position", "id"),)

    id: Mapped[UuidPrimaryKey]
    memory_id: Mapped[UUID] = mapped_column(ForeignKey("memories.id", ondelete="CASCADE"))
    kind: Mapped[MediaKind]
    object_key: Mapped[str] = mapped_column(unique=True)
    thumb_key: Mapped[str]
    width: Mapped[int]
    height: Mapped[int]
    duration_s: Mapped[int | None]
    bytes: Mapped[int]
    position: Mapped[int]


class FileDeletion(Base):
    """A stored file whose row is gone. The queue_file_deletion trigger inserts these."""

    __tablename__ = "file_deletions"

    object_key: Mapped[str] = mapped_column(primary_key=True)
