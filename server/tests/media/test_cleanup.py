import io
from uuid import uuid4

import pytest

from dandle.media.cleanup import delete_interrupted_uploads, delete_queued_files
from dandle.media.processing import store_image
from dandle.media.storage import MediaStorage, parse_file_id
from tests.support.children import delete_child
from tests.support.image_files import build_jpeg
from tests.support.memories import create_photo_memory
from tests.support.storage import list_stored_files


@pytest.fixture
def storage(settings):
    return MediaStorage(settings.media_directory)


@pytest.fixture
def run_cleanup(database, storage):
    async def delete_files():
        async with database.open_privileged_session() as db:
            await delete_queued_files(db, storage=storage)
            await delete_interrupted_uploads(db, storage=storage)

    return delete_files


@pytest.fixture
def count_stored_files(settings):
    return lambda: len(list_stored_files(settings.media_directory))


async def test_removing_an_item_deletes_only_its_files(parent, child, count_stored_files):
    memory = await create_photo_memory(parent, child, media_count=2)

    await parent.delete(f"/memories/{memory['id']}/media/{memory['media'][0]['id']}")

    assert count_stored_files() == 2
    assert (await parent.get(memory["media"][1]["url"])).status_code == 200


async def test_deleting_a_child_deletes_its_files(parent, child, count_stored_files):
    await create_photo_memory(parent, child, media_count=2)

    await delete_child(parent, child)

    assert count_stored_files() == 0


async def test_cleanup_deletes_the_files_of_a_cascade(
    parent, child, execute_owner_sql, run_cleanup, count_stored_files
):
    await create_photo_memory(parent, child)
    await execute_owner_sql("DELETE FROM children")

    await run_cleanup()

    assert count_stored_files() == 0
    assert (await execute_owner_sql("SELECT count(*) FROM file_deletions")).scalar() == 0


async def test_cleanup_keeps_a_queued_file_that_has_a_row(
    parent, child, execute_owner_sql, run_cleanup, count_stored_files
):
    await create_photo_memory(parent, child)
    await execute_owner_sql("INSERT INTO file_deletions SELECT object_key FROM media_items")

    await run_cleanup()

    assert count_stored_files() == 2


async def test_cleanup_deletes_an_upload_that_crashed_before_its_commit(
    storage, run_cleanup, count_stored_files, advance_clock
):
    store_image(io.BytesIO(build_jpeg()), storage, uuid4())
    advance_clock(hours=2)

    await run_cleanup()

    assert count_stored_files() == 0


async def test_cleanup_keeps_an_upload_that_crashed_after_its_commit(
    parent, child, settings, storage, run_cleanup, advance_clock
):
    await create_photo_memory(parent, child)
    stored_files = list_stored_files(settings.media_directory)
    storage.start_upload(parse_file_id(stored_files[0].name))
    advance_clock(hours=2)

    await run_cleanup()

    assert list_stored_files(settings.media_directory) == stored_files


async def test_cleanup_keeps_an_upload_in_progress(storage, run_cleanup):
    stored_media = store_image(io.BytesIO(build_jpeg()), storage, uuid4())

    await run_cleanup()

    assert storage.get_path(stored_media.object_key).exists()


async def test_cleanup_keeps_a_file_that_a_restored_database_does_not_know(
    storage, run_cleanup, advance_clock
):
    file_id = uuid4()
    stored_media = store_image(io.BytesIO(build_jpeg()), storage, file_id)
    storage.finish_upload(file_id)
    advance_clock(days=365)

    await run_cleanup()

    assert storage.get_path(stored_media.object_key).exists()
