import asyncio
from uuid import uuid4

import httpx
import pytest
from sqlalchemy import text

from dandle.cleanup import delete_expired_data
from tests.support.image_files import build_jpeg
from tests.support.locks import wait_until_blocked
from tests.support.memories import get_memory, upload_media
from tests.support.storage import list_stored_files


@pytest.fixture
async def interrupted_media_id(server, client, database, pending_memory):
    """Kill and restart server when an upload has stored its files but not yet its row."""
    media_id = str(uuid4())
    async with database.open_privileged_session() as db:
        await db.execute(text("LOCK TABLE media_items IN SHARE MODE"))
        upload = asyncio.create_task(upload_media(client, pending_memory, media_id=media_id))
        await wait_until_blocked(database, session_count=1)
        server.kill()
    with pytest.raises(httpx.TransportError):
        await upload
    server.start()
    return media_id


async def test_acknowledged_memory_survives(server, acknowledged_memory, download_all_files):
    server.kill()

    server.start()

    assert await download_all_files(acknowledged_memory) == [200, 200]


async def test_kill_during_the_transfer_stores_nothing(server, client, pending_memory, settings):
    request = client.build_request(
        "POST",
        f"/memories/{pending_memory['id']}/media",
        data={"id": str(uuid4()), "position": 0},
        files={"file": build_jpeg() + bytes(20_000_000)},
    )
    body = await request.aread()

    async def stream_body_and_kill_server():
        yield body[:-100]
        server.kill()
        yield body[-100:]

    with pytest.raises(httpx.TransportError):
        await client.post(
            request.url, headers=request.headers, content=stream_body_and_kill_server()
        )
    assert list_stored_files(settings.media_directory) == []


@pytest.mark.usefixtures("interrupted_media_id")
async def test_kill_before_the_commit_leaves_the_memory_pending(client, pending_memory):
    memory = await get_memory(client, pending_memory)

    assert (memory["upload_state"], memory["media"]) == ("pending", [])


async def test_retry_and_cleanup_leave_one_copy_of_the_item(
    client, pending_memory, interrupted_media_id, settings, download_all_files, advance_clock
):
    await upload_media(client, pending_memory, media_id=interrupted_media_id)

    advance_clock(hours=2)
    await delete_expired_data(settings)

    assert await download_all_files(pending_memory) == [200, 200]
    assert len(list_stored_files(settings.media_directory)) == 2
