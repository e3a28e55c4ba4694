from uuid import UUID

from anyio import to_thread
from fastapi import APIRouter, Request

from dandle.dependencies import UserDbSession
from dandle.media import service
from dandle.media.dependencies import DeletesFiles, Storage, UrlSigner
from dandle.media.download_router import router as download_router
from dandle.media.processing import store_image_or_video
from dandle.media.schemas import MediaItemForm, MediaItemRead, MediaLookup, PublishedMediaRead
from dandle.media.serialization import build_media_item_read
from dandle.media.storage import parse_file_id
from dandle.media.uploads import MAX_UPLOAD_REQUEST_BYTES, describe_upload_body, receive_upload
from dandle.pagination import ItemList

router = APIRouter(tags=["media"])
router.include_router(download_router)


@router.post(
    "/memories/{memory_id}/media",
    status_code=201,
    max_body_size=MAX_UPLOAD_REQUEST_BYTES,
    openapi_extra=describe_upload_body(MediaItemForm),
)
async def upload_media_item(
    memory_id: UUID, request: Request, db: UserDbSession, storage: Storage, signer: UrlSigner
) -> MediaItemRead:
    """A repeated upload of the same `id` returns the stored item."""
    await service.require_can_add_media(db, memory_id=memory_id)
    upload = receive_upload(request, db, form_model=MediaItemForm, store_file=store_image_or_video)
    async with upload as (form, stored_media):
        media_item = await service.add_media_item(
            db,
            memory_id=memory_id,
            media_id=form.id,
            position=form.position,
            stored_media=stored_media,
        )
        is_repeated_upload = media_item.object_key != stored_media.object_key
        if is_repeated_upload:
            await to_thread.run_sync(storage.delete_files, parse_file_id(stored_media.object_key))
    return build_media_item_read(media_item, signer)


@router.delete(
    "/memories/{memory_id}/media/{media_id}", status_code=204, dependencies=[DeletesFiles]
)
async def delete_media_item(memory_id: UUID, media_id: UUID, db: UserDbSession) -> None:
    """Removing the last item makes the memory a note, and is refused if it has no story."""
    await service.delete_media_item(db, memory_id=memory_id, media_id=media_id)


@router.post("/media-lookups")
async def list_published_media(
    payload: MediaLookup, db: UserDbSession
) -> ItemList[PublishedMediaRead]:
    """Returns those of `media_ids` whose memory is ready, not deleted and visible to the caller."""
    return ItemList(items=await service.list_published_media(db, media_ids=payload.media_ids))
