from datetime import timedelta
from uuid import UUID

import pytest

from dandle.clock import get_current_time
from tests.support.memories import create_memory, create_photo_memory, get_memory, upload_media
from tests.support.responses import get_error
from tests.support.video_files import build_video


@pytest.fixture
async def memory(parent, family, child):
    """A photo memory with URLs that are signed for family."""
    return await get_memory(family, await create_photo_memory(parent, child))


@pytest.fixture(params=["url", "thumbnail_url"])
def url(request, memory):
    return memory["media"][0][request.param]


async def test_url_needs_no_header(anonymous, url):
    response = await anonymous.get(url)

    assert (response.status_code, response.headers["content-type"]) == (200, "image/jpeg")


async def test_shared_caches_cannot_store_the_file(anonymous, url):
    assert (await anonymous.get(url)).headers["cache-control"].startswith("private")


async def test_video_supports_range_requests(parent, child, anonymous):
    memory = await create_memory(parent, child, media_count=1)
    video_url = (await upload_media(parent, memory, build_video())).json()["url"]

    response = await anonymous.get(video_url, headers={"Range": "bytes=4-7"})

    assert (response.status_code, response.content) == (206, b"ftyp")
    assert response.headers["content-type"] == "video/mp4"


async def test_url_stops_working_when_the_member_is_removed(anonymous, url, execute_owner_sql):
    await execute_owner_sql("UPDATE memberships SET status = 'removed' WHERE role = 'family'")

    assert (await anonymous.get(url)).status_code == 403


async def test_url_stops_working_when_the_memory_is_narrowed(parent, anonymous, memory, url):
    await parent.patch(f"/memories/{memory['id']}", json={"visibility": "parents"})

    assert (await anonymous.get(url)).status_code == 403


async def test_url_stops_working_when_the_memory_is_deleted(parent, anonymous, memory, url):
    await parent.delete(f"/memories/{memory['id']}")

    assert (await anonymous.get(url)).status_code == 403


async def test_url_is_valid_after_29_minutes(anonymous, url, advance_clock):
    advance_clock(minutes=29)

    assert (await anonymous.get(url)).status_code == 200


async def test_url_expires_within_an_hour(anonymous, url, advance_clock):
    advance_clock(hours=1)

    response = await anonymous.get(url)

    assert get_error(response) == (403, "url_expired")


async def test_url_is_constant_within_an_expiry_window(family, memory, time_machine):
    time_machine.move_to(get_current_time().replace(minute=1))
    earlier_media = (await get_memory(family, memory))["media"]

    time_machine.shift(timedelta(minutes=20))

    assert (await get_memory(family, memory))["media"] == earlier_media


async def test_token_is_not_valid_for_another_item(parent, child, anonymous, memory, url):
    other_item = (await create_photo_memory(parent, child))["media"][0]

    response = await anonymous.get(url.replace(memory["media"][0]["id"], other_item["id"]))

    assert response.status_code == 403


async def test_token_is_not_valid_for_another_user(parent, family, anonymous, url):
    response = await anonymous.get(url.replace(UUID(family.id).hex, UUID(parent.id).hex))

    assert response.status_code == 403


async def test_token_with_a_changed_last_character_is_refused(anonymous, url):
    # Base64 has spare bits there, so the next character decodes to the same signature.
    response = await anonymous.get(url[:-1] + chr(ord(url[-1]) + 1))

    assert response.status_code == 403


@pytest.mark.parametrize("token", ["", "a.b.c", "é.\x00"])
async def test_malformed_token_is_refused(token, anonymous, memory):
    response = await anonymous.get(f"/media/{memory['media'][0]['id']}", params={"token": token})

    assert response.status_code == 403
