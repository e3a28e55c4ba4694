"""Each test gets its own server process, on the test's database and media directory."""

import httpx
import pytest

from dev.server_process import ServerProcess
from tests.support.memories import create_memory, create_photo_memory, get_memory

REQUEST_TIMEOUT_SECONDS = 60


@pytest.fixture
def server(settings, tmp_path):
    with ServerProcess(settings, log_path=tmp_path / "server.log") as server:
        yield server


@pytest.fixture
async def client(server, parent):
    """Calls server as parent. No connection is reused, so a restart leaves none stale."""
    async with httpx.AsyncClient(
        base_url=server.url,
        headers={"Authorization": f"Bearer {parent.access_token}", "Connection": "close"},
        timeout=REQUEST_TIMEOUT_SECONDS,
        trust_env=False,
    ) as client:
        yield client


@pytest.fixture
async def acknowledged_memory(client, child):
    return await create_photo_memory(client, child)


@pytest.fixture
async def pending_memory(client, child):
    return await create_memory(client, child, media_count=1)


@pytest.fixture
def download_all_files(client):
    """Return the status of each item and thumbnail of a memory, which must be ready."""

    async def download_files(memory):
        detail = await get_memory(client, memory)
        assert detail["upload_state"] == "ready"
        urls = [item[field] for item in detail["media"] for field in ("url", "thumbnail_url")]
        return [(await client.get(url)).status_code for url in urls]

    return download_files
