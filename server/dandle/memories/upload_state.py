"""Keeps a memory's upload_state, media_count and type consistent with its media items."""

from collections.abc import Sequence

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from dandle.clock import get_current_time
from dandle.media.errors import LastMediaItemError, TooManyMediaItemsError
from dandle.media.models import MediaItem, MediaKind
from dandle.memories.models import MAX_MEDIA_COUNT, Memory, MemoryType, UploadState
from dandle.notifications.live_updates import publish_memory_change
from dandle.notifications.service import notify_new_memory

SELECT_MEDIA_KINDS = select(MediaItem.kind).where(MediaItem.memory_id == bindparam("memory_id"))


async def reconcile_with_media_items(
    db: AsyncSession, *, memory: Memory, expected_count: int | None = None
) -> None:
    """Call after each change to memory or to its items, while its row is locked.

    expected_count replaces the media_count of a memory that is not ready.
    """
    kinds = (await db.scalars(SELECT_MEDIA_KINDS, {"memory_id": memory.id})).all()
    was_ready = memory.upload_state == UploadState.READY
    if expected_count is not None:
        memory.media_count = expected_count
    if not was_ready and len(kinds) < memory.media_count:
        memory.upload_state = UploadState.UPLOADING if kinds else UploadState.PENDING
        return

    validate_item_count(memory, item_count=len(kinds))
    memory.upload_state = UploadState.READY
    memory.media_count = len(kinds)
    memory.type = derive_type(kinds, current_type=memory.type)
    memory.updated_at = get_current_time()
    await db.flush()
    if not was_ready:
        await notify_new_memory(db, memory_id=memory.id)
    await publish_memory_change(db, memory_id=memory.id)


def validate_item_count(memory: Memory, *, item_count: int) -> None:
    if item_count > MAX_MEDIA_COUNT:
        raise TooManyMediaItemsError(f"memory_id={memory.id} already has {MAX_MEDIA_COUNT} items")
    if item_count == 0 and not memory.story:
        raise LastMediaItemError(f"memory_id={memory.id} has no story, so it must keep an item")


def derive_type(kinds: Sequence[MediaKind], *, current_type: MemoryType) -> MemoryType:
    if not kinds:
        return MemoryType.NOTE
    if set(kinds) == {MediaKind.IMAGE}:
        return MemoryType.PHOTO
    if set(kinds) == {MediaKind.VIDEO}:
        return MemoryType.VIDEO
    return current_type
