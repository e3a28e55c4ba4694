from uuid import uuid4

import pytest

from dandle.media.schemas import MAX_LOOKUP_ID_COUNT
from tests.support.children import create_child
from tests.support.memories import create_memory, create_photo_memory, move_memory, upload_media


@pytest.fixture
async def memory(parent, child):
    return await create_photo_memory(parent, child, visibility="family")


@pytest.fixture
def media_id(memory):
    return memory["media"][0]["id"]


async def look_up_media(actor, *media_ids):
    response = await actor.post("/media-lookups", json={"media_ids": media_ids})
    return response.raise_for_status().json()["items"]


async def test_largest_lookup_returns_only_the_stored_item(parent, child, media_id):
    unknown_ids = [str(uuid4()) for _ in range(MAX_LOOKUP_ID_COUNT - 1)]

    items = await look_up_media(parent, media_id, *unknown_ids)

    assert items == [{"id": media_id, "child_id": child["id"]}]


async def test_item_of_a_moved_memory_has_the_new_child(parent, memory, media_id):
    sibling = await create_child(parent, name="Leo")
    await move_memory(parent, memory, sibling)

    assert await look_up_media(parent, media_id) == [{"id": media_id, "child_id": sibling["id"]}]


async def test_item_of_a_deleted_memory_is_omitted(parent, memory, media_id):
    await parent.delete(f"/memories/{memory['id']}")

    assert await look_up_media(parent, media_id) == []


async def test_removed_item_is_omitted(parent, memory, media_id):
    await parent.delete(f"/memories/{memory['id']}/media/{media_id}")

    assert await look_up_media(parent, media_id) == []


async def test_item_of_an_unfinished_memory_is_omitted(parent, child):
    response = await upload_media(parent, await create_memory(parent, child, media_count=2))

    assert await look_up_media(parent, response.json()["id"]) == []


async def test_item_is_omitted_for_a_member_outside_its_audience(friend, media_id):
    assert await look_up_media(friend, media_id) == []


async def test_item_is_omitted_for_a_stranger(stranger, media_id):
    assert await look_up_media(stranger, media_id) == []
