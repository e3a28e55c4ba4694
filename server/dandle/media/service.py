"""Adds, finds and removes the media items of memories."""

from uuid import UUID

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dandle.errors import ForbiddenError
from dandle.media.models import MediaItem, MediaKind
from dandle.media.processing import StoredMedia
from dandle.media.schemas import PublishedMediaRead
from dandle.memberships.access import require_can_add
from dandle.memories.access import lock_editable_memory
from dandle.memories.models import IS_PUBLISHED, Memory
from dandle.memories.upload_state import reconcile_with_media_items

NEXT_POSITION = (
    select(func.coalesce(func.max(MediaItem.position) + 1, 0))
    .where(MediaItem.memory_id == bindparam("target_memory_id"))
    .scalar_subquery()
)
INSERT_MEDIA_ITEM = (
    insert(MediaItem)
    .values(
        memory_id=bindparam("target_memory_id"),
        position=func.coalesce(bindparam("requested_position"), NEXT_POSITION),
    )
    .on_conflict_do_nothing()
    .returning(MediaItem)
    # The default strategy treats the parameters as the rows of a bulk insert.
    .execution_options(dml_strategy="orm")
)


async def require_can_add_media(db: AsyncSession, *, memory_id: UUID) -> None:
    memory = await lock_editable_memory(db, memory_id=memory_id)
    await require_can_add(db, child_id=memory.child_id)


async def get_media_item(db: AsyncSession, *, media_id: UUID) -> MediaItem:
    media_item = await db.scalar(select(MediaItem).where(MediaItem.id == media_id))
    if media_item is None:
        raise ForbiddenError(f"media_id={media_id} is not visible to the caller")
    return media_item


async def list_published_media(
    db: AsyncSession, *, media_ids: list[UUID]
) -> list[PublishedMediaRead]:
    rows = await db.execute(
        select(MediaItem.id, Memory.child_id)
        .join_from(MediaItem, Memory)
        .where(MediaItem.id.in_(media_ids), IS_PUBLISHED)
    )
    return [PublishedMediaRead.model_validate(row) for row in rows]


async def add_media_item(
    db: AsyncSession,
    *,
    memory_id: UUID,
    media_id: UUID,
    position: int | None,
    stored_media: StoredMedia,
) -> MediaItem:
    """Return the new item, or the existing one if media_id was uploaded before."""
    memory = await lock_editable_memory(db, memory_id=memory_id)
    new_item = await db.scalar(
        INSERT_MEDIA_ITEM,
        {
            "id": media_id,
            "target_memory_id": memory_id,
            "kind": MediaKind.IMAGE if stored_media.duration_s is None else MediaKind.VIDEO,
            "object_key": stored_media.object_key,
            "thumb_key": stored_media.thumb_key,
            "width": stored_media.width,
            "height": stored_media.height,
            "duration_s": stored_media.duration_s,
            "bytes": stored_media.byte_count,
            "requested_position": position,
        },
    )
    if new_item is not None:
        await reconcile_with_media_items(db, memory=memory)
        return new_item

    existing_item = await get_media_item(db, media_id=media_id)
    if existing_item.memory_id != memory_id:
        raise ForbiddenError(f"media_id={media_id} belongs to another memory")
    return existing_item


async def delete_media_item(db: AsyncSession, *, memory_id: UUID, media_id: UUID) -> None:
    """Deleting an item that is already gone succeeds, so that the request can be repeated."""
    memory = await lock_editable_memory(db, memory_id=memory_id)
    await db.execute(
        delete(MediaItem).where(MediaItem.id == media_id, MediaItem.memory_id == memory_id)
    )
    await reconcile_with_media_items(db, memory=memory)
