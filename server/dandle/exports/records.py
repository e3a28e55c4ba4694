"""The records of album.json, which docs/export-format.md describes."""

from datetime import date, datetime
from uuid import UUID

from pydantic import BaseModel, Field

from dandle.children.models import Sex
from dandle.fields import ReadModel
from dandle.growth.schemas import GrowthEntryRead
from dandle.media.models import MediaKind
from dandle.memberships.models import Role
from dandle.memories.models import MemoryType, Visibility
from dandle.memories.schemas import AuthorRead

FORMAT_VERSION = 1


class FileRecord(ReadModel):
    """The paths are set as each file enters the archive. The storage keys are never written."""

    path: str | None = None
    thumbnail_path: str | None = None
    object_key: str = Field(default="", exclude=True)
    thumb_key: str = Field(default="", exclude=True)


class MediaRecord(FileRecord):
    id: UUID
    kind: MediaKind
    width: int
    height: int
    duration_s: int | None


class LikeRecord(ReadModel):
    author: AuthorRead
    created_at: datetime


class CommentRecord(ReadModel):
    id: UUID
    author: AuthorRead
    body: str
    created_at: datetime


class MemoryRecord(BaseModel):
    id: UUID
    type: MemoryType
    taken_on: date
    story: str
    visibility: Visibility
    album_id: UUID | None
    author: AuthorRead
    created_at: datetime
    updated_at: datetime
    media: list[MediaRecord]
    likes: list[LikeRecord]
    comments: list[CommentRecord]


class ChildRecord(BaseModel):
    id: UUID
    name: str
    birth_date: date | None
    due_date: date | None
    sex: Sex
    photo: FileRecord | None


class MemberRecord(ReadModel):
    user_id: UUID
    display_name: str
    role: Role
    joined_at: datetime


class AlbumRecord(ReadModel):
    id: UUID
    title: str
    cover_memory_id: UUID | None
    created_at: datetime


class AnswerRecord(BaseModel):
    question_id: str
    section: str
    prompt: str
    text: str
    answered_on: date | None
    updated_at: datetime
    photo: FileRecord | None


class DoseRecord(ReadModel):
    id: UUID
    name: str
    due_on: date
    given_on: date | None
    remind_days_before: int
    note: str | None


class Overview(BaseModel):
    """All of album.json except the memories, which are too many to hold in memory."""

    format_version: int = FORMAT_VERSION
    exported_at: datetime
    child: ChildRecord
    members: list[MemberRecord]
    albums: list[AlbumRecord]
    record_answers: list[AnswerRecord]
    growth_entries: list[GrowthEntryRead]
    vaccine_doses: list[DoseRecord]
