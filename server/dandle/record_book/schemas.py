from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field

from dandle.error_handlers import ErrorRead
from dandle.fields import OMITTED, CalendarDate, TrimmedText
from dandle.media.photos import build_photo
from dandle.media.schemas import PhotoRead
from dandle.media.signing import MediaUrlSigner
from dandle.record_book.models import RecordAnswer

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


def build_answer_read(answer: RecordAnswer, signer: MediaUrlSigner) -> RecordAnswerRead:
    return RecordAnswerRead(
        id=answer.id,
        child_id=answer.child_id,
        question_id=answer.question_id,
        text=answer.text,
        answered_on=answer.answered_on,
        photo=build_photo(answer.photo_key, signer),
        revision=answer.revision,
        updated_by=answer.updated_by,
        updated_by_name=answer.updated_by_name,
        updated_at=answer.updated_at,
    )
