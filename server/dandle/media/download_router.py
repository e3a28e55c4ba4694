"""Serves signed URLs. Each read checks access again, as the user for whom the URL was signed."""

from typing import Annotated
from uuid import UUID

from anyio import to_thread
from fastapi import APIRouter, Depends
from fastapi.responses import FileResponse

from dandle.dependencies import AppDatabase, AppSettings
from dandle.errors import ForbiddenError
from dandle.media import service
from dandle.media.dependencies import Storage
from dandle.media.models import MediaItem
from dandle.media.references import find_referenced_file_ids
from dandle.media.signing import EXPIRY_WINDOW_SECONDS, build_media_item_path, build_photo_path
from dandle.media.storage import IMAGE_SUFFIX, THUMBNAIL_SUFFIX, MediaStorage, build_key
from dandle.url_tokens import verify_url_token

FILE_HEADERS = {
    "Cache-Control": f"private, max-age={EXPIRY_WINDOW_SECONDS}",
    "X-Content-Type-Options": "nosniff",
}
FILE_CONTENT: dict[str, object] = {"image/jpeg": {}, "video/mp4": {}}

router = APIRouter(
    default_response_class=FileResponse,
    responses={
        200: {"description": "The file", "content": FILE_CONTENT},
        206: {"description": "The bytes that the Range header selects", "content": FILE_CONTENT},
    },
)


async def authorize_media_item(
    media_id: UUID, token: str, settings: AppSettings, database: AppDatabase
) -> MediaItem:
    user_id = verify_url_token(settings, path=build_media_item_path(media_id), token=token)
    async with database.open_user_session(user_id) as db:
        return await service.get_media_item(db, media_id=media_id)


async def authorize_photo(
    photo_id: UUID, token: str, settings: AppSettings, database: AppDatabase
) -> UUID:
    user_id = verify_url_token(settings, path=build_photo_path(photo_id), token=token)
    async with database.open_user_session(user_id) as db:
        if not await find_referenced_file_ids(db, file_ids=[photo_id]):
            raise ForbiddenError(f"photo_id={photo_id} is not visible to the caller")
    return photo_id


AuthorizedMediaItem = Annotated[MediaItem, Depends(authorize_media_item)]
AuthorizedPhotoId = Annotated[UUID, Depends(authorize_photo)]


async def build_file_response(storage: MediaStorage, key: str) -> FileResponse:
    path = storage.get_path(key)
    # For a missing file FileResponse raises RuntimeError; an OSError is reported as retryable.
    stat_result = await to_thread.run_sync(path.stat)
    return FileResponse(path, headers=FILE_HEADERS, stat_result=stat_result)


@router.get("/media/{media_id}")
async def download_media_item(media_item: AuthorizedMediaItem, storage: Storage) -> FileResponse:
    return await build_file_response(storage, media_item.object_key)


@router.get("/media/{media_id}/thumbnail")
async def download_media_item_thumbnail(
    media_item: AuthorizedMediaItem, storage: Storage
) -> FileResponse:
    return await build_file_response(storage, media_item.thumb_key)


@router.get("/photos/{photo_id}")
async def download_photo(file_id: AuthorizedPhotoId, storage: Storage) -> FileResponse:
    return await build_file_response(storage, build_key(file_id, IMAGE_SUFFIX))


@router.get("/photos/{photo_id}/thumbnail")
async def download_photo_thumbnail(file_id: AuthorizedPhotoId, storage: Storage) -> FileResponse:
    return await build_file_response(storage, build_key(file_id, THUMBNAIL_SUFFIX))
