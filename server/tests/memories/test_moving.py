"""Who can move a memory to another child, and what moves with it."""

import asyncio
from uuid import UUID, uuid4

import pytest
from sqlalchemy import text

from dandle.exports.service import list_memories
from tests.support.children import create_child, delete_child
from tests.support.exports import download_archive, list_media_paths, read_album
from tests.support.locks import wait_until_blocked
from tests.support.memories import (
    build_memory_payload,
    create_album,
    create_comment,
    create_memory,
    create_photo_memory,
    get_memory,
    like_memory,
    move_memory,
    patch_memory,
    upload_media,
)
from tests.support.notifications import list_notifications
from tests.support.responses import get_error, list_items


@pytest.fixture
async def album(parent, child):
    return await create_album(parent, child)


@pytest.fixture
async def memory(parent, family, child, album):
    """A photo memory in album, with a like and a comment."""
    memory = await create_photo_memory(parent, child, album_id=album["id"])
    await like_memory(family, memory)
    await create_comment(family, memory)
    return await get_memory(parent, memory)


@pytest.fixture
def send_during_move(parent, sibling, database):
    """Start a request while a move is uncommitted, and commit once the request waits for it."""

    async def send_request(request):
        async with database.open_user_session(UUID(parent.id)) as db:
            await db.execute(text("UPDATE memories SET child_id = :id, album_id = NULL"), sibling)
            response = asyncio.create_task(request)
            await wait_until_blocked(database, session_count=1)
        return await response

    return send_request


async def test_parent_of_both_children_moves_a_memory(parent, memory, sibling):
    assert (await move_memory(parent, memory, sibling))["child_id"] == sibling["id"]


async def test_follower_of_the_new_child_cannot_move_a_memory(co_parent, memory, sibling):
    await co_parent.join_child(sibling, role="family", can_add=True)

    response = await patch_memory(co_parent, memory, child_id=sibling["id"])

    assert get_error(response) == (403, "forbidden")


async def test_follower_cannot_move_their_memory_to_their_own_child(contributor, child):
    memory = await create_memory(contributor, child)
    own_child = await create_child(contributor)

    response = await patch_memory(contributor, memory, child_id=own_child["id"])

    assert get_error(response) == (403, "forbidden")


async def test_unknown_child_id_is_refused_like_a_hidden_one(parent, memory):
    response = await patch_memory(parent, memory, child_id=str(uuid4()))

    assert get_error(response) == (403, "forbidden")


async def test_memory_leaves_its_album(parent, memory, sibling):
    assert (await move_memory(parent, memory, sibling))["album_id"] is None


async def test_album_loses_the_memory_as_its_cover(parent, child, album, memory, sibling):
    await parent.patch(f"/albums/{album['id']}", json={"cover_memory_id": memory["id"]})

    await move_memory(parent, memory, sibling)

    [old_album] = await list_items(parent, f"/children/{child['id']}/albums")
    expected_fields = {"memory_count": 0, "cover_memory_id": None, "cover_media": None}
    assert old_album.items() >= expected_fields.items()


async def test_memory_joins_an_album_of_the_new_child(parent, memory, sibling):
    new_album = await create_album(parent, sibling, "Firsts")

    moved_memory = await move_memory(parent, memory, sibling, album_id=new_album["id"])

    assert moved_memory["album_title"] == "Firsts"


async def test_album_of_the_old_child_refuses_the_whole_move(parent, child, album, memory, sibling):
    response = await patch_memory(parent, memory, child_id=sibling["id"], album_id=album["id"])

    assert get_error(response) == (403, "album_unavailable")
    assert (await get_memory(parent, memory))["child_id"] == child["id"]


async def test_unchanged_child_id_keeps_the_album(parent, child, album, memory):
    assert (await move_memory(parent, memory, child))["album_id"] == album["id"]


async def test_reactions_outlive_the_old_child(parent, child, memory, sibling):
    await move_memory(parent, memory, sibling)

    (await delete_child(parent, child)).raise_for_status()

    moved_memory = await get_memory(parent, memory)
    assert (moved_memory["like_count"], moved_memory["comment_count"]) == (1, 1)


@pytest.mark.parametrize("url_field", ["url", "thumbnail_url"])
async def test_files_outlive_the_old_child(url_field, parent, child, memory, sibling):
    await move_memory(parent, memory, sibling)

    (await delete_child(parent, child)).raise_for_status()

    assert (await parent.get(memory["media"][0][url_field])).status_code == 200


async def test_memory_outlives_a_concurrent_deletion_of_the_old_child(
    parent, child, memory, sibling, send_during_move
):
    (await send_during_move(delete_child(parent, child))).raise_for_status()

    assert (await get_memory(parent, memory))["child_id"] == sibling["id"]


async def test_export_of_the_new_child_holds_the_memory(parent, memory, sibling):
    await move_memory(parent, memory, sibling)

    archive = await download_archive(parent, sibling)

    [record] = read_album(archive)["memories"]
    assert (record["id"], len(record["likes"]), len(record["comments"])) == (memory["id"], 1, 1)
    assert len(list_media_paths(archive)) == 1


async def test_running_export_of_the_old_child_skips_the_memory(
    parent, child, memory, sibling, database
):
    await move_memory(parent, memory, sibling)

    async with database.open_user_session(UUID(parent.id)) as db:
        records = await list_memories(
            db, child_id=UUID(child["id"]), memory_ids=[UUID(memory["id"])]
        )

    assert records == []


async def test_repeated_create_does_not_undo_the_move(parent, child, album, memory, sibling):
    await move_memory(parent, memory, sibling)

    repeated_memory = await create_memory(
        parent, child, id=memory["id"], album_id=album["id"], media_count=1
    )

    assert (repeated_memory["child_id"], repeated_memory["album_id"]) == (sibling["id"], None)


async def test_repeated_create_succeeds_after_the_old_child_is_deleted(
    parent, child, memory, sibling
):
    await move_memory(parent, memory, sibling)
    (await delete_child(parent, child)).raise_for_status()

    repeated_memory = await create_memory(parent, child, id=memory["id"], media_count=1)

    assert repeated_memory["child_id"] == sibling["id"]


async def test_repeated_create_is_refused_for_an_author_who_lost_access(
    parent, contributor, child, sibling
):
    memory = await create_memory(contributor, child)
    await move_memory(parent, memory, sibling)
    payload = build_memory_payload(child, id=memory["id"])

    response = await contributor.post("/memories", json=payload)

    assert get_error(response) == (403, "forbidden")


async def test_item_is_appended_during_the_move(parent, memory, sibling, send_during_move):
    await send_during_move(upload_media(parent, memory, position=1))

    moved_memory = await get_memory(parent, memory)
    assert (moved_memory["child_id"], moved_memory["media_count"]) == (sibling["id"], 2)


async def test_like_during_the_move_is_announced_for_the_new_child(
    parent, family, child, sibling, send_during_move
):
    await family.join_child(sibling, role="family")
    memory = await create_memory(parent, child)

    await send_during_move(like_memory(family, memory))

    [notification] = await list_notifications(parent)
    assert notification["child_name"] == "Leo"
