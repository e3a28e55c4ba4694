from uuid import UUID

from fastapi import UploadFile
from pydantic import BaseModel, Field

from dandle.fields import OMITTED, ReadModel
from dandle.idempotency import CreateModel
from dandle.media.models import MediaKind

MAX_LOOKUP_ID_COUNT = 5000


class UploadForm(BaseModel):
    file: UploadFile


class MediaItemForm(CreateModel, UploadForm):
    position: int = Field(
        default=OMITTED,
        ge=0,
        le=9999,
        description="Sort key in the memory; gaps are allowed. Defaults to after the last item.",
    )


class PhotoRead(BaseModel):
    id: UUID
    url: str = Field(description="Signed path that is valid for 30 to 60 minutes.")
    thumbnail_url: str


class CoverMediaRead(PhotoRead):
    kind: MediaKind
    duration_s: int | None


class MediaItemRead(CoverMediaRead):
    width: int
    height: int
    position: int


class MediaLookup(BaseModel):
    media_ids: list[UUID] = Field(max_length=MAX_LOOKUP_ID_COUNT)


class PublishedMediaRead(ReadModel):
    id: UUID
    child_id: UUID
