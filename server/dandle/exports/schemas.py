from datetime import datetime

from pydantic import BaseModel, Field


class ExportSummary(BaseModel):
    memory_count: int
    photo_count: int
    video_count: int
    media_bytes: int = Field(description="The memories' photos and videos, without thumbnails.")


class ExportLink(BaseModel):
    url: str = Field(description="Signed path that streams the ZIP archive. It needs no header.")
    expires_at: datetime = Field(description="A download that has started continues after this.")
