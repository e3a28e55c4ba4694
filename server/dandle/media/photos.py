"""The single photo of a row that has a photo_key column: a child or a record answer."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import Request
from sqlalchemy.ext.asyncio import AsyncSession

from dandle.media.processing import store_image
from dandle.media.schemas import PhotoRead, UploadForm
from dandle.media.signing import MediaUrlSigner, build_photo_path
from dandle.media.storage import parse_file_id
from dandle.media.uploads import describe_upload_body, receive_upload

MAX_PHOTO_REQUEST_BYTES = 50 * 1024 * 1024
PHOTO_UPLOAD_OPENAPI = describe_upload_body(UploadForm)


@asynccontextmanager
async def receive_photo(request: Request, db: AsyncSession) -> AsyncIterator[str]:
    """Yield the photo_key of the request's image. See receive_upload for the transactions."""
    upload = receive_upload(request, db, form_model=UploadForm, store_file=store_image)
    async with upload as (_, stored_media):
        yield stored_media.object_key


def build_photo(photo_key: str | None, signer: MediaUrlSigner) -> PhotoRead | None:
    if photo_key is None:
        return None
    photo_id = parse_file_id(photo_key)
    return PhotoRead(id=photo_id, **signer.sign_urls(build_photo_path(photo_id)))
