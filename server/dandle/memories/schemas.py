from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import BaseModel, Field, model_validator

from dandle.error_handlers import ErrorRead
from dandle.fields import OMITTED, CalendarDate, ReadModel, TrimmedText
from dandle.idempotency import CreateModel
from dandle.media.schemas import CoverMediaRead, MediaItemRead
from dandle.memories.models import MAX_MEDIA_COUNT, MemoryType, UploadState, Visibility

Story = Annotated[TrimmedText, Field(max_length=5000)]
MediaCount = Annotated[int, Field(ge=0, le=MAX_MEDIA_COUNT)]


class MemoryCreate(CreateModel):
    child_id: UUID
    type: MemoryType
    story: Story = ""
    taken_on: CalendarDate = Field(default=OMITTED, description="Defaults to today.")
    album_id: UUID | None = None
    visibility: Visibility = Field(
        default=Visibility.FAMILY, description="A follower's memory is always created as `all`."
    )
    media_count: MediaCount = Field(
        default=OMITTED,
        description="The memory becomes ready when this many items are stored."
        " Defaults to 0 for a note, and otherwise to 1.",
    )

    @model_validator(mode="after")
    def set_default_media_count(self) -> Self:
        if "media_count" not in self.model_fields_set:
            self.media_count = 0 if self.type == MemoryType.NOTE else 1
        return self


class MemoryUpdate(BaseModel):
    child_id: UUID = Field(
        default=OMITTED,
        description="Moves the memory, for a parent of both children. It leaves its album unless"
        " `album_id` names an album of the new child.",
    )
    story: Story = OMITTED
    expected_story: Story = Field(
        default=OMITTED,
        exclude=True,
        description="The story that the edit began from. If `story` would overwrite a different"
        " one, the response is 409. Without this field the change is unconditional.",
    )
    taken_on: CalendarDate = OMITTED
    album_id: UUID | None = OMITTED
    visibility: Visibility = OMITTED
    media_count: MediaCount = Field(
        default=OMITTED, exclude=True, description="Has an effect only until the memory is ready."
    )


class AuthorRead(BaseModel):
    """id and display_name are null after the account is deleted.

    display_name is also null if the memory has moved to a child that the user never joined.
    """

    id: UUID | None
    display_name: str | None
    is_former_member: bool


class MemoryTile(BaseModel):
    id: UUID
    child_id: UUID
    type: MemoryType
    taken_on: date
    created_at: datetime
    visibility: Visibility
    album_id: UUID | None
    story_excerpt: str | None = Field(description="The start of a note; null for other types.")
    media_count: int
    like_count: int
    comment_count: int
    cover_media: CoverMediaRead | None


class DeletedMemoryTile(MemoryTile):
    deleted_at: datetime
    erases_at: datetime


class MemoryRead(MemoryTile):
    story: str
    album_title: str | None
    upload_state: UploadState
    updated_at: datetime
    author_id: UUID | None
    author: AuthorRead
    can_edit: bool
    is_liked: bool
    liker_names: list[str] = Field(description="The latest three, other than the caller.")
    media: list[MediaItemRead]


class StoryConflictRead(ErrorRead):
    current_memory: MemoryRead


class MonthCount(ReadModel):
    month: str = Field(examples=["2025-03"])
    memory_count: int


class DayCount(ReadModel):
    day: date
    memory_count: int
