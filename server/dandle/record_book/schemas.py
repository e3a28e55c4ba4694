from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field

from dandle.error_handlers import ErrorRead
from dandle.fields import OMITTED, CalendarDate, TrimmedText
from dandle.media.schemas import PhotoRead

MAX_ANSWER_LENGTH = 2000

ExpectedRevision = UUID | Literal["none"] | None


class RecordAnswerUpdate(BaseModel):
    """An omitted field keeps its stored value."""

    text: Annotated[TrimmedText, Field(max_length=MAX_ANSWER_LENGTH)] = OMITTED
    answered_on: CalendarDate | None = OMITTED


class RecordAnswerRead(BaseModel):
    id: UUID
    child_id: UUID
    question_id: str
    text: str
    answered_on: date | None
    photo: PhotoRead | None
    revision: UUID = Field(description="Changes with every write to the text, date or photo.")
    updated_by: UUID | None
    updated_by_name: str | None
    updated_at: datetime


class RecordAnswerConflictRead(ErrorRead):
    current_answer: RecordAnswerRead
