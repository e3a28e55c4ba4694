from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index, and_, text
from sqlalchemy.orm import Mapped, mapped_column

from dandle.database import Base, CreatedAt, UuidPrimaryKey
from dandle.keyset import Keyset

MAX_MEDIA_COUNT = 20

POLICY_COLUMN_NAMES = ["author_id", "visibility", "upload_state", "deleted_at"]


class MemoryType(StrEnum):
    PHOTO = "photo"
    VIDEO = "video"
    NOTE = "note"


class Visibility(StrEnum):
    PARENTS = "parents"
    FAMILY = "family"
    FRIENDS = "friends"
    ALL = "all"


class UploadState(StrEnum):
    PENDING = "pending"
    UPLOADING = "uploading"
    READY = "ready"


class Memory(Base):
    __tablename__ = "memories"
    __table_args__ = (
        ForeignKeyConstraint(
            ["child_id", "album_id"],
            ["albums.child_id", "albums.id"],
            ondelete="SET NULL (album_id)",
        ),
        Index(
            "ix_memories_timeline",
            *("child_id", "taken_on", "created_at", "id"),
            postgresql_include=POLICY_COLUMN_NAMES,
        ),
        Index(
            "ix_memories_album",
            *("child_id", "album_id", "taken_on", "created_at", "id"),
            postgresql_include=POLICY_COLUMN_NAMES,
            postgresql_where=text("album_id IS NOT NULL"),
        ),
        Index(
            "ix_memories_deleted",
            *("child_id", "deleted_at", "id"),
            postgresql_where=text("deleted_at IS NOT NULL"),
        ),
        Index("ix_memories_id_hash", "id", postgresql_using="hash"),
    )

    id: Mapped[UuidPrimaryKey]
    child_id: Mapped[UUID] = mapped_column(ForeignKey("children.id", ondelete="CASCADE"))
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    type: Mapped[MemoryType]
    story: Mapped[str]
    # normalize_text(story), which searches match against.
    normalized_story: Mapped[str] = mapped_column(default="")
    taken_on: Mapped[date]
    album_id: Mapped[UUID | None]
    visibility: Mapped[Visibility]
    upload_state: Mapped[UploadState]
    # The expected number of media items until the memory is ready, then the stored number.
    media_count: Mapped[int]
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[CreatedAt]
    deleted_at: Mapped[datetime | None]
    deleted_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )


# The select policy also shows parents the unfinished and the deleted memories.
IS_PUBLISHED = and_(Memory.upload_state == UploadState.READY, Memory.deleted_at.is_(None))
NEWEST_FIRST = Keyset(Memory.taken_on, Memory.created_at, Memory.id, descending=True)
