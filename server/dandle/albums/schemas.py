from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field

from dandle.fields import OMITTED, TrimmedText
from dandle.idempotency import CreateModel
from dandle.media.schemas import CoverMediaRead

AlbumTitle = Annotated[TrimmedText, Field(min_length=1, max_length=60)]


class AlbumCreate(CreateModel):
    title: AlbumTitle


class AlbumUpdate(BaseModel):
    title: AlbumTitle = OMITTED
    cover_memory_id: UUID | None = OMITTED


class AlbumRead(BaseModel):
    id: UUID
    child_id: UUID
    title: str
    cover_memory_id: UUID | None = Field(
        description="The chosen cover, if it is in the album and visible to the caller."
    )
    created_at: datetime
    memory_count: int
    cover_media: CoverMediaRead | None = Field(
        description="From the chosen cover, or else from the newest visible memory with media."
    )
