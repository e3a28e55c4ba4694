from datetime import datetime
from uuid import UUID

from pydantic import BaseModel, Field

from dandle.media.schemas import CoverMediaRead
from dandle.memories.models import MemoryType
from dandle.notifications.models import NotificationKind


class NotifiedMemoryRead(BaseModel):
    id: UUID
    type: MemoryType
    cover_media: CoverMediaRead | None


class NotificationRead(BaseModel):
    id: UUID
    kind: NotificationKind
    child_id: UUID
    child_name: str
    actor_name: str | None = Field(description="Null once the actor's account is deleted.")
    comment_body: str | None
    memory_count: int = Field(description="Counts only the memories that the caller can see now.")
    memories: list[NotifiedMemoryRead] = Field(description="The latest 1 to 4 of those memories.")
    created_at: datetime
    read_at: datetime | None


class UnreadCountRead(BaseModel):
    unread_count: int = Field(description="Counting stops at 100.")


class NotificationSelection(BaseModel):
    notification_id: UUID | None = Field(default=None, description="Null selects all of them.")
