from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import BaseModel, Field

from dandle.fields import ReadModel, TrimmedText
from dandle.memories.schemas import AuthorRead


class CommentCreate(BaseModel):
    id: UUID = Field(
        default_factory=uuid4,
        description="If the client generates it, a repeated request adds no second comment.",
    )
    body: Annotated[TrimmedText, Field(min_length=1, max_length=1000)]


class CommentRead(ReadModel):
    id: UUID
    memory_id: UUID
    body: str
    created_at: datetime
    author: AuthorRead
    can_delete: bool
