"""Receives a multipart upload and stores its file together with the row that refers to it.

Routes read the form here instead of declaring an UploadFile parameter, because FastAPI would read
the whole body before authentication.
"""

from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from typing import Any, BinaryIO, TypeVar
from uuid import UUID, uuid4

from anyio import CapacityLimiter, to_thread
from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.datastructures import FormData

from dandle.errors import TooLargeError
from dandle.media.processing import StoredMedia
from dandle.media.schemas import UploadForm
from dandle.media.storage import MediaStorage

MAX_FILE_BYTES = 200 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 64 * 1024
MAX_UPLOAD_REQUEST_BYTES = MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES

# Bounds a worker's memory use and leaves CPU time for reads.
processing_limiter = CapacityLimiter(2)

FormT = TypeVar("FormT", bound=UploadForm)


def describe_upload_body(form_model: type[UploadForm]) -> dict[str, Any]:
    """Return the openapi_extra of a route that calls receive_upload with form_model."""
    content = {"multipart/form-data": {"schema": form_model.model_json_schema()}}
    return {"requestBody": {"required": True, "content": content}}


def validate_form(form_model: type[FormT], form_data: FormData) -> FormT:
    try:
        form = form_model.model_validate(dict(form_data))
    except ValidationError as error:
        raise RequestValidationError(
            [details | {"loc": ("body", *details["loc"])} for details in error.errors()]
        ) from error
    if (form.file.size or 0) > MAX_FILE_BYTES:
        raise TooLargeError(f"file size={form.file.size} exceeds {MAX_FILE_BYTES} bytes")
    return form


@asynccontextmanager
async def receive_upload(
    request: Request,
    db: AsyncSession,
    *,
    form_model: type[FormT],
    store_file: Callable[[BinaryIO, MediaStorage, UUID], StoredMedia],
) -> AsyncIterator[tuple[FormT, StoredMedia]]:
    """Store the request's file, run the block in a new transaction of db, and commit it.

    The caller authorizes the request first. The files are deleted if the block raises.
    """
    # Releases the connection for the duration of the transfer and the processing.
    await db.commit()
    storage = MediaStorage(request.app.state.settings.media_directory)
    file_id = uuid4()
    try:
        async with request.form(max_files=1, max_fields=10) as form_data:
            form = validate_form(form_model, form_data)
            stored_media = await to_thread.run_sync(
                store_file, form.file.file, storage, file_id, limiter=processing_limiter
            )
        yield form, stored_media
        await db.flush()
    except Exception:
        await to_thread.run_sync(storage.delete_files, file_id)
        raise
    # A commit that raises can have succeeded, so its files stay for delete_interrupted_uploads.
    await db.commit()
    await to_thread.run_sync(storage.finish_upload, file_id)
