"""Deleting a memory hides it. It can be restored until it is erased, with its files."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import and_, delete, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from dandle.clock import get_current_time
from dandle.errors import ForbiddenError
from dandle.keyset import Keyset
from dandle.media.signing import MediaUrlSigner
from dandle.memberships.access import require_parent
from dandle.memories.models import Memory, UploadState
from dandle.memories.schemas import DeletedMemoryTile
from dandle.memories.tiles import SELECT_TILES, build_tile_fields
from dandle.notifications.live_updates import publish_memory_change
from dandle.pagination import Page, PageParameters

RETENTION_PERIOD = timedelta(days=30)

LATEST_DELETION_FIRST = Keyset(Memory.deleted_at, Memory.id, descending=True)


def get_retention_start() -> datetime:
    return get_current_time() - RETENTION_PERIOD


async def delete_memory(db: AsyncSession, *, memory_id: UUID) -> None:
    # Published first, while the audience can still see the memory. A rollback discards the event.
    await publish_memory_change(db, memory_id=memory_id)
    if await db.scalar(select(func.soft_delete_memory(memory_id, get_current_time()))) is None:
        raise ForbiddenError(f"memory_id={memory_id} is not editable by the caller")


async def restore_memory(db: AsyncSession, *, memory_id: UUID) -> None:
    """Has no effect unless the memory is deleted and the caller is a parent or deleted it."""
    if await db.scalar(select(func.restore_memory(memory_id, get_retention_start()))) is not None:
        await publish_memory_change(db, memory_id=memory_id)


async def erase_memory(db: AsyncSession, *, memory_id: UUID) -> None:
    await publish_memory_change(db, memory_id=memory_id)
    if await db.scalar(delete(Memory).where(Memory.id == memory_id).returning(Memory.id)) is None:
        raise ForbiddenError(f"memory_id={memory_id} is not a deleted memory of the caller's child")


async def list_deleted_tiles(
    db: AsyncSession, *, child_id: UUID, page: PageParameters, signer: MediaUrlSigner
) -> Page[DeletedMemoryTile]:
    await require_parent(db, child_id=child_id)
    statement = SELECT_TILES.add_columns(Memory.deleted_at).where(
        Memory.child_id == child_id,
        Memory.upload_state == UploadState.READY,
        Memory.deleted_at > get_retention_start(),
    )
    rows, next_cursor = await LATEST_DELETION_FIRST.fetch_page(db, statement, page)
    tiles = [
        DeletedMemoryTile(
            **build_tile_fields(row, signer), erases_at=row.deleted_at + RETENTION_PERIOD
        )
        for row in rows
    ]
    return Page[DeletedMemoryTile](items=tiles, next_cursor=next_cursor)


async def erase_expired_memories(db: AsyncSession) -> int:
    """Erase the memories that have been deleted or unfinished for RETENTION_PERIOD.

    db must be a privileged session. Return the count of erased memories.
    """
    retention_start = get_retention_start()
    is_abandoned = and_(
        Memory.upload_state != UploadState.READY, Memory.created_at <= retention_start
    )
    is_expired = or_(Memory.deleted_at <= retention_start, is_abandoned)
    return len((await db.scalars(delete(Memory).where(is_expired).returning(Memory.id))).all())
