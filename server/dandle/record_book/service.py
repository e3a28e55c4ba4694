from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dandle.children.service import lock_child
from dandle.clock import get_current_time
from dandle.errors import FieldError, ForbiddenError
from dandle.fields import apply_changes
from dandle.memberships.access import require_parent
from dandle.notifications.live_updates import publish_child_change
from dandle.record_book.models import RecordAnswer
from dandle.record_book.questions import QUESTIONS_BY_ID
from dandle.record_book.schemas import ExpectedRevision, RecordAnswerUpdate


@dataclass(frozen=True, kw_only=True)
class AnswerEdit:
    """Which answer a request changes, who changes it, and the revision that they last saw."""

    child_id: UUID
    question_id: str
    editor_id: UUID
    expected_revision: ExpectedRevision


class StaleRevisionError(Exception):
    def __init__(self, answer: RecordAnswer, expected_revision: ExpectedRevision) -> None:
        super().__init__(f"revision={answer.revision} is not expected_revision={expected_revision}")
        self.answer = answer


async def list_answers(db: AsyncSession, *, child_id: UUID) -> Sequence[RecordAnswer]:
    await require_parent(db, child_id=child_id)
    answers = await db.scalars(select(RecordAnswer).where(RecordAnswer.child_id == child_id))
    return sorted(answers, key=lambda answer: QUESTIONS_BY_ID[answer.question_id].order)


async def lock_answer(db: AsyncSession, *, edit: AnswerEdit) -> RecordAnswer | None:
    """Authorize edit and check its revision. Return None if the question has no answer.

    An answer that was deleted meanwhile is no conflict, because a write then overwrites nothing.
    """
    # The child's row is locked because two first answers have no row of their own to lock.
    await lock_child(db, child_id=edit.child_id)
    if edit.question_id not in QUESTIONS_BY_ID:
        raise ForbiddenError("question_id is not the id of a record question")
    answer = await db.scalar(
        select(RecordAnswer)
        .where(RecordAnswer.child_id == edit.child_id, RecordAnswer.question_id == edit.question_id)
        .execution_options(populate_existing=True)
    )
    if answer is not None and edit.expected_revision not in (None, answer.revision):
        raise StaleRevisionError(answer, edit.expected_revision)
    return answer


async def lock_or_build_answer(db: AsyncSession, *, edit: AnswerEdit) -> RecordAnswer:
    answer = await lock_answer(db, edit=edit)
    return answer or RecordAnswer(child_id=edit.child_id, question_id=edit.question_id)


async def save_answer(db: AsyncSession, *, answer: RecordAnswer, editor_id: UUID) -> None:
    if not (answer.text or answer.answered_on or answer.photo_key):
        raise FieldError("text", "text is required when the answer has no answered_on or photo")
    answer.revision = uuid4()
    answer.updated_by = editor_id
    answer.updated_at = get_current_time()
    db.add(answer)
    await db.flush()
    await db.refresh(answer)
    await publish_child_change(db, child_id=answer.child_id, resource="record_answer")


async def update_answer(
    db: AsyncSession, *, edit: AnswerEdit, changes: RecordAnswerUpdate
) -> RecordAnswer:
    answer = await lock_or_build_answer(db, edit=edit)
    apply_changes(answer, changes)
    await save_answer(db, answer=answer, editor_id=edit.editor_id)
    return answer


async def set_photo(db: AsyncSession, *, edit: AnswerEdit, photo_key: str | None) -> RecordAnswer:
    answer = await lock_or_build_answer(db, edit=edit)
    answer.photo_key = photo_key
    await save_answer(db, answer=answer, editor_id=edit.editor_id)
    return answer


async def delete_answer(db: AsyncSession, *, edit: AnswerEdit) -> None:
    answer = await lock_answer(db, edit=edit)
    if answer is not None:
        await db.delete(answer)
        await publish_child_change(db, child_id=edit.child_id, resource="record_answer")
