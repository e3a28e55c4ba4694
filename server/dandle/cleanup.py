"""The periodic clean-up. It is safe beside a running server, and safe to interrupt."""

from dataclasses import dataclass

from dandle.auth.codes import delete_expired_codes
from dandle.auth.sessions import delete_expired_sessions
from dandle.config import Settings
from dandle.database import Database
from dandle.invites.service import mark_expired_invites
from dandle.media.cleanup import delete_interrupted_uploads, delete_queued_files
from dandle.media.storage import MediaStorage
from dandle.memories.deletion_service import erase_expired_memories
from dandle.rate_limits.service import delete_expired_counters


@dataclass(frozen=True)
class CleanupResult:
    erased_memory_count: int
    deleted_file_count: int


async def delete_expired_data(settings: Settings) -> CleanupResult:
    database = Database(settings.database_url)
    storage = MediaStorage(settings.media_directory)
    try:
        async with database.open_privileged_session() as db:
            await delete_expired_sessions(db)
            await delete_expired_codes(db)
            await delete_expired_counters(db)
            await mark_expired_invites(db)
        async with database.open_privileged_session() as db:
            erased_memory_count = await erase_expired_memories(db)
        # Files are deleted only after the deletion of their rows has been committed.
        async with database.open_privileged_session() as db:
            queued_file_count = await delete_queued_files(db, storage=storage)
            interrupted_upload_count = await delete_interrupted_uploads(db, storage=storage)
    finally:
        await database.close()
    return CleanupResult(erased_memory_count, queued_file_count + interrupted_upload_count)
