"""Deletes files that have lost, or never got, their row. db must be a privileged session.

A file is deleted only if a queue entry or a staging directory names it. Files are never compared
with the database as a whole, so restoring an older backup of the database cannot delete any.
"""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from anyio import to_thread
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from dandle.clock import get_current_time
from dandle.media.models import FileDeletion
from dandle.media.references import find_referenced_file_ids
from dandle.media.storage import MediaStorage, parse_file_id

DELETION_BATCH_SIZE = 200
# Far longer than any request keeps its staging directory.
STAGING_TIMEOUT = timedelta(hours=1)


async def delete_queued_files(db: AsyncSession, *, storage: MediaStorage) -> int:
    """Drain the deletion queue, committing after each batch. Return the count of deleted files."""
    select_batch = (
        select(FileDeletion.object_key).limit(DELETION_BATCH_SIZE).with_for_update(skip_locked=True)
    )
    deleted_count = 0
    while keys := (await db.scalars(select_batch)).all():
        file_ids = [parse_file_id(key) for key in keys]
        deleted_count += await delete_unreferenced_files(db, storage=storage, file_ids=file_ids)
        await db.execute(delete(FileDeletion).where(FileDeletion.object_key.in_(keys)))
        await db.commit()
    return deleted_count


async def delete_interrupted_uploads(db: AsyncSession, *, storage: MediaStorage) -> int:
    """Delete what crashed uploads left behind. Return the count of uploads without a row."""
    file_ids = await to_thread.run_sync(
        storage.list_unfinished_uploads, get_current_time() - STAGING_TIMEOUT
    )
    return await delete_unreferenced_files(db, storage=storage, file_ids=file_ids)


async def delete_unreferenced_files(
    db: AsyncSession, *, storage: MediaStorage, file_ids: Collection[UUID]
) -> int:
    referenced_file_ids = await find_referenced_file_ids(db, file_ids=file_ids)
    for file_id in file_ids:
        if file_id in referenced_file_ids:
            await to_thread.run_sync(storage.finish_upload, file_id)
        else:
            await to_thread.run_sync(storage.delete_files, file_id)
    return len(file_ids) - len(referenced_file_ids)
