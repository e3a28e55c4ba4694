from typing import Annotated

from fastapi import BackgroundTasks, Depends

from dandle.dependencies import AppDatabase, AppSettings, CurrentUser
from dandle.media.cleanup import delete_queued_files
from dandle.media.signing import MediaUrlSigner
from dandle.media.storage import MediaStorage


async def get_storage(settings: AppSettings) -> MediaStorage:
    return MediaStorage(settings.media_directory)


async def create_url_signer(settings: AppSettings, user: CurrentUser) -> MediaUrlSigner:
    return MediaUrlSigner(settings, user_id=user.id)


Storage = Annotated[MediaStorage, Depends(get_storage)]
UrlSigner = Annotated[MediaUrlSigner, Depends(create_url_signer)]


async def schedule_file_deletion(
    background_tasks: BackgroundTasks, database: AppDatabase, storage: Storage
) -> None:
    async def drain_deletion_queue() -> None:
        async with database.open_privileged_session() as db:
            await delete_queued_files(db, storage=storage)

    background_tasks.add_task(drain_deletion_queue)


# For routes that can remove a file's row: deletes the queued files after the response.
DeletesFiles = Depends(schedule_file_deletion)
