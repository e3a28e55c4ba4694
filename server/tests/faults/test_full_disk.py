"""A file size limit fails writes part-way, as a full disk does, and needs no privilege."""

import errno
import os
from unittest.mock import Mock

import psutil
import pytest

from tests.support.image_files import build_jpeg
from tests.support.memories import create_memory, get_memory, upload_media
from tests.support.responses import get_error
from tests.support.storage import list_stored_files
from tests.support.video_files import build_video

FILE_SIZE_LIMIT_BYTES = 30_000

requires_prlimit = pytest.mark.skipif(not psutil.LINUX, reason="prlimit exists only on Linux")


def limit_file_size(server, byte_count):
    worker = psutil.Process(server.process.pid)
    worker.rlimit(psutil.RLIMIT_FSIZE, (byte_count, psutil.RLIM_INFINITY))


@requires_prlimit
@pytest.mark.parametrize(
    "build_content",
    [
        pytest.param(lambda: build_jpeg() + bytes(2_000_000), id="spooling the request"),
        pytest.param(lambda: build_jpeg((2048, 1536)), id="writing an image"),
        pytest.param(lambda: build_video(duration_s=180, audio_codec="aac"), id="writing a video"),
    ],
)
async def test_failed_write_is_retryable_and_stores_nothing(
    build_content, server, client, pending_memory, settings
):
    limit_file_size(server, FILE_SIZE_LIMIT_BYTES)

    response = await upload_media(client, pending_memory, build_content())

    assert response.status_code == 503
    assert (await get_memory(client, pending_memory))["media"] == []
    assert list_stored_files(settings.media_directory) == []


@requires_prlimit
async def test_uploads_resume_when_space_is_freed(
    server, client, pending_memory, download_all_files
):
    limit_file_size(server, FILE_SIZE_LIMIT_BYTES)
    await upload_media(client, pending_memory, build_jpeg((2048, 1536)))

    limit_file_size(server, psutil.RLIM_INFINITY)
    await upload_media(client, pending_memory, build_jpeg((2048, 1536)))

    assert await download_all_files(pending_memory) == [200, 200]


@requires_prlimit
async def test_acknowledged_memory_stays_readable(server, acknowledged_memory, download_all_files):
    limit_file_size(server, 0)

    assert await download_all_files(acknowledged_memory) == [200, 200]


async def test_full_disk_that_only_fsync_reports_gets_507(parent, child, settings, monkeypatch):
    memory = await create_memory(parent, child, media_count=1)
    monkeypatch.setattr(os, "fsync", Mock(side_effect=OSError(errno.ENOSPC, "No space left")))

    response = await upload_media(parent, memory)

    assert get_error(response) == (507, "storage_full")
    assert list_stored_files(settings.media_directory) == []
