from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from dandle.fields import ReadModel, TrimmedText
from dandle.idempotency import CreateModel
from dandle.memories.schemas import AuthorRead


class CommentCreate(CreateModel):
    body: Annotated[TrimmedText, Field(min_length=1, max_length=1000)]


class CommentRead(ReadModel):
    id: UUID
    memory_id: UUID
    body: str
    created_at: datetime
    author: AuthorRead
    can_delete: bool
