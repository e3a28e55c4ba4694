from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request

from dandle.dependencies import CurrentUser, UserDbSession, get_current_user
from dandle.errors import ConflictError
from dandle.media.dependencies import DeletesFiles, UrlSigner
from dandle.media.photos import MAX_PHOTO_REQUEST_BYTES, PHOTO_UPLOAD_OPENAPI, receive_photo
from dandle.pagination import ItemList
from dandle.record_book import service
from dandle.record_book.questions import QUESTIONS, RecordQuestion
from dandle.record_book.schemas import (
    ExpectedRevision,
    RecordAnswerConflictRead,
    RecordAnswerRead,
    RecordAnswerUpdate,
    build_answer_read,
)

EXPECTED_REVISION_DESCRIPTION = (
    "The `revision` that the change is based on, or `none` if the question had no answer. Any"
    " other stored revision gives 409. Without this parameter the change is unconditional."
)

router = APIRouter(tags=["record book"])
answer_router = APIRouter(
    prefix="/children/{child_id}/record-answers/{question_id}",
    responses={409: {"model": RecordAnswerConflictRead, "description": "The answer has changed"}},
)


class AnswerChangedError(ConflictError):
    code = "answer_changed"


async def open_answer_edit(
    child_id: UUID,
    question_id: str,
    user: CurrentUser,
    signer: UrlSigner,
    expected_revision: Annotated[
        ExpectedRevision, Query(description=EXPECTED_REVISION_DESCRIPTION)
    ] = None,
) -> AsyncIterator[service.AnswerEdit]:
    """Provide the request's edit, and turn a stale revision into a 409 with the current answer."""
    try:
        yield service.AnswerEdit(
            child_id=child_id,
            question_id=question_id,
            editor_id=user.id,
            expected_revision=expected_revision,
        )
    except service.StaleRevisionError as error:
        current_answer = build_answer_read(error.answer, signer)
        raise AnswerChangedError(str(error), current_answer=current_answer) from error


Edit = Annotated[service.AnswerEdit, Depends(open_answer_edit, scope="function")]


@router.get("/record-questions", dependencies=[Depends(get_current_user)])
async def list_record_questions() -> ItemList[RecordQuestion]:
    return ItemList(items=QUESTIONS)


@router.get("/children/{child_id}/record-answers")
async def list_record_answers(
    child_id: UUID, db: UserDbSession, signer: UrlSigner
) -> ItemList[RecordAnswerRead]:
    answers = await service.list_answers(db, child_id=child_id)
    return ItemList(items=[build_answer_read(answer, signer) for answer in answers])


@answer_router.put("")
async def update_record_answer(
    changes: RecordAnswerUpdate, db: UserDbSession, edit: Edit, signer: UrlSigner
) -> RecordAnswerRead:
    return build_answer_read(await service.update_answer(db, edit=edit, changes=changes), signer)


@answer_router.delete("", status_code=204, dependencies=[DeletesFiles])
async def delete_record_answer(db: UserDbSession, edit: Edit) -> None:
    await service.delete_answer(db, edit=edit)


@answer_router.put(
    "/photo",
    dependencies=[DeletesFiles],
    openapi_extra=PHOTO_UPLOAD_OPENAPI,
    max_body_size=MAX_PHOTO_REQUEST_BYTES,
)
async def set_record_answer_photo(
    request: Request, db: UserDbSession, edit: Edit, signer: UrlSigner
) -> RecordAnswerRead:
    await service.lock_answer(db, edit=edit)
    async with receive_photo(request, db) as photo_key:
        answer = await service.set_photo(db, edit=edit, photo_key=photo_key)
    return build_answer_read(answer, signer)


@answer_router.delete("/photo", dependencies=[DeletesFiles])
async def delete_record_answer_photo(
    db: UserDbSession, edit: Edit, signer: UrlSigner
) -> RecordAnswerRead:
    return build_answer_read(await service.set_photo(db, edit=edit, photo_key=None), signer)


router.include_router(answer_router)
