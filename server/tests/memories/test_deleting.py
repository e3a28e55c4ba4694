from datetime import datetime, timedelta

import pytest

from dandle.memories.deletion_service import erase_expired_memories
from tests.support.memories import create_memory, create_photo_memory
from tests.support.responses import get_ids, list_items
from tests.support.storage import list_stored_files


async def delete_memory(actor, memory):
    return await actor.delete(f"/memories/{memory['id']}")


async def restore_memory(actor, memory):
    return await actor.post(f"/memories/{memory['id']}/restore")


@pytest.fixture
def deleted_list_path(child):
    return f"/children/{child['id']}/deleted-memories"


@pytest.fixture
async def deleted_memory(parent, contributor, child):
    """A photo of contributor's, with a like and a comment, that parent has deleted."""
    memory = await create_photo_memory(contributor, child)
    await parent.put(f"/memories/{memory['id']}/like")
    await parent.post(f"/memories/{memory['id']}/comments", json={"body": "Lovely"})
    (await delete_memory(parent, memory)).raise_for_status()
    return memory


@pytest.mark.parametrize("actor_name", ["co_parent", "contributor", "family"])
async def test_deleted_memory_disappears_for_everyone(actor_name, actors, deleted_memory):
    actor = actors[actor_name]

    assert (await actor.get(f"/memories/{deleted_memory['id']}")).status_code == 403
    assert await list_items(actor, "/memories") == []


async def test_follower_cannot_delete_the_memory_of_another_author(parent, contributor, child):
    response = await delete_memory(contributor, await create_memory(parent, child))

    assert response.status_code == 403


async def test_restored_memory_has_its_likes_comments_and_files(co_parent, deleted_memory):
    memory = (await restore_memory(co_parent, deleted_memory)).json()

    assert (memory["like_count"], memory["comment_count"]) == (1, 1)
    assert (await co_parent.get(memory["media"][0]["url"])).status_code == 200


async def test_restoring_can_be_repeated(parent, deleted_memory):
    await restore_memory(parent, deleted_memory)

    assert (await restore_memory(parent, deleted_memory)).status_code == 200


async def test_follower_can_undo_their_own_deletion(contributor, child):
    memory = await create_memory(contributor, child)
    (await delete_memory(contributor, memory)).raise_for_status()

    assert (await restore_memory(contributor, memory)).status_code == 200


async def test_author_cannot_undo_the_deletion_of_a_parent(contributor, deleted_memory):
    assert (await restore_memory(contributor, deleted_memory)).status_code == 403


async def test_deleted_list_has_the_latest_deletion_first(
    parent, child, deleted_memory, deleted_list_path
):
    older_memory = await create_memory(parent, child, taken_on="2024-02-01")
    await delete_memory(parent, older_memory)
    await create_memory(parent, child)

    tiles = await list_items(parent, deleted_list_path)

    assert get_ids(tiles) == [older_memory["id"], deleted_memory["id"]]


@pytest.mark.usefixtures("deleted_memory")
async def test_deleted_tile_has_its_erasure_time(parent, deleted_list_path):
    (tile,) = await list_items(parent, deleted_list_path)

    deleted_at = datetime.fromisoformat(tile["deleted_at"])
    assert datetime.fromisoformat(tile["erases_at"]) == deleted_at + timedelta(days=30)


@pytest.mark.usefixtures("deleted_memory")
async def test_thumbnail_of_a_deleted_tile_is_served_to_a_parent(parent, deleted_list_path):
    (tile,) = await list_items(parent, deleted_list_path)

    assert (await parent.get(tile["cover_media"]["thumbnail_url"])).status_code == 200


async def test_deleted_list_is_for_parents(family, deleted_list_path):
    assert (await family.get(deleted_list_path)).status_code == 403


async def test_memory_cannot_be_restored_after_30_days(parent, deleted_memory, advance_clock):
    advance_clock(days=30)

    assert (await restore_memory(parent, deleted_memory)).status_code == 403


@pytest.mark.usefixtures("deleted_memory")
async def test_memory_leaves_the_deleted_list_after_30_days(
    parent, deleted_list_path, advance_clock
):
    advance_clock(days=30)

    assert await list_items(parent, deleted_list_path) == []


async def test_erasing_removes_the_row_and_its_files(parent, deleted_memory, settings):
    await parent.delete(f"/deleted-memories/{deleted_memory['id']}")

    assert (await restore_memory(parent, deleted_memory)).status_code == 403
    assert list_stored_files(settings.media_directory) == []


async def test_author_cannot_erase(contributor, deleted_memory):
    response = await contributor.delete(f"/deleted-memories/{deleted_memory['id']}")

    assert response.status_code == 403


async def test_memory_that_is_not_deleted_cannot_be_erased(parent, child):
    memory = await create_memory(parent, child)

    assert (await parent.delete(f"/deleted-memories/{memory['id']}")).status_code == 403


@pytest.mark.parametrize(
    ("elapsed_days", "expected_stories"),
    [(29, ["Deleted", "Ready", "Unfinished"]), (30, ["Ready"])],
)
async def test_cleanup_erases_deleted_and_unfinished_memories_after_30_days(
    elapsed_days, expected_stories, parent, child, database, execute_owner_sql, advance_clock
):
    await delete_memory(parent, await create_memory(parent, child, story="Deleted"))
    await create_memory(parent, child, story="Ready")
    await create_memory(parent, child, story="Unfinished", media_count=1)
    advance_clock(days=elapsed_days)

    async with database.open_privileged_session() as db:
        await erase_expired_memories(db)

    result = await execute_owner_sql("SELECT story FROM memories ORDER BY story")
    assert result.scalars().all() == expected_stories
