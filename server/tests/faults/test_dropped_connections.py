"""The pool's connections. notifications/test_event_socket.py drops the LISTEN connection."""

import asyncio
from unittest.mock import Mock

import pytest
from sqlalchemy import event, text
from sqlalchemy.exc import OperationalError

from dandle.database import RestrictedSession
from tests.support.locks import wait_until_blocked
from tests.support.memories import upload_media
from tests.support.storage import list_stored_files

TERMINATE_OTHER_CONNECTIONS = """
    SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()
"""


@pytest.fixture
async def interrupted_response(client, database, pending_memory):
    """The response to an upload whose connection was dropped while it inserted its row."""
    async with database.open_privileged_session() as db:
        await db.execute(text("LOCK TABLE media_items IN SHARE MODE"))
        upload = asyncio.create_task(upload_media(client, pending_memory))
        await wait_until_blocked(database, session_count=1)
        await db.execute(text(TERMINATE_OTHER_CONNECTIONS))
    return await upload


@pytest.fixture
def lost_commit_result(pending_memory):
    """An upload to pending_memory commits its authorization first and its row second."""
    report_commit = Mock(side_effect=[None, OperationalError("COMMIT", None, OSError())])
    event.listen(RestrictedSession, "after_commit", report_commit)
    yield
    event.remove(RestrictedSession, "after_commit", report_commit)


async def test_interrupted_upload_is_retryable_and_leaves_no_file(interrupted_response, settings):
    assert interrupted_response.status_code == 503
    assert list_stored_files(settings.media_directory) == []


@pytest.mark.usefixtures("interrupted_response")
async def test_retried_upload_succeeds(client, pending_memory, download_all_files):
    await upload_media(client, pending_memory)

    assert await download_all_files(pending_memory) == [200, 200]


async def test_whole_pool_recovers_after_one_request(
    client, acknowledged_memory, execute_owner_sql, download_all_files
):
    await asyncio.gather(*[client.get("/memories") for _ in range(5)])
    await execute_owner_sql(TERMINATE_OTHER_CONNECTIONS)

    await client.get("/memories")

    assert await download_all_files(acknowledged_memory) == [200, 200]


@pytest.mark.usefixtures("lost_commit_result")
async def test_files_are_kept_when_the_result_of_a_commit_is_lost(
    parent, pending_memory, download_all_files
):
    response = await upload_media(parent, pending_memory)

    assert response.status_code == 503
    assert await download_all_files(pending_memory) == [200, 200]
