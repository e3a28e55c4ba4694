from uuid import uuid4

import pytest

from tests.support.children import create_child
from tests.support.memberships import update_membership
from tests.support.memories import (
    create_album,
    create_memory,
    get_memory,
    patch_memory,
    upload_media,
)
from tests.support.responses import get_error


async def test_parent_edits_the_memory_of_another_author(parent, contributor, child):
    memory = await create_memory(contributor, child)
    changes = {"story": "Edited", "taken_on": "2024-02-29", "visibility": "friends"}

    response = await patch_memory(parent, memory, **changes)

    assert response.json().items() >= changes.items()


async def test_author_edits_their_memory(contributor, child):
    memory = await create_memory(contributor, child)

    response = await patch_memory(contributor, memory, story="Edited", visibility="all")

    assert response.json()["story"] == "Edited"


async def test_follower_cannot_edit_the_memory_of_another_author(parent, contributor, child):
    response = await patch_memory(contributor, await create_memory(parent, child), story="Edited")

    assert response.status_code == 403


async def test_follower_cannot_change_visibility(contributor, child):
    memory = await create_memory(contributor, child)

    response = await patch_memory(contributor, memory, visibility="family")

    assert response.status_code == 403


async def test_author_loses_access_when_a_parent_narrows_the_memory(parent, contributor, child):
    memory = await create_memory(contributor, child)

    await patch_memory(parent, memory, visibility="parents")

    assert (await contributor.get(f"/memories/{memory['id']}")).status_code == 403


async def test_unknown_id_is_refused_like_a_hidden_one(parent):
    assert (await parent.get(f"/memories/{uuid4()}")).status_code == 403


@pytest.mark.parametrize(
    ("actor_name", "expected_can_edit"),
    [("co_parent", True), ("contributor", True), ("family", False)],
)
async def test_can_edit_is_true_for_a_parent_or_the_author(
    actor_name, expected_can_edit, actors, child
):
    memory = await create_memory(actors["contributor"], child)

    assert (await get_memory(actors[actor_name], memory))["can_edit"] is expected_can_edit


async def test_memory_is_moved_into_an_album(parent, child):
    album = await create_album(parent, child, "Firsts")

    response = await patch_memory(parent, await create_memory(parent, child), album_id=album["id"])

    assert response.json()["album_title"] == "Firsts"


async def test_null_album_id_removes_the_memory_from_its_album(parent, child):
    memory = await create_memory(parent, child, album_id=(await create_album(parent, child))["id"])

    response = await patch_memory(parent, memory, album_id=None)

    assert response.json()["album_id"] is None


async def test_memory_cannot_be_moved_into_the_album_of_another_child(parent, child):
    album = await create_album(parent, await create_child(parent, name="Leo"))

    response = await patch_memory(parent, await create_memory(parent, child), album_id=album["id"])

    assert get_error(response) == (403, "album_unavailable")


async def test_lowering_media_count_completes_the_memory(parent, child):
    memory = await create_memory(parent, child, media_count=3)
    await upload_media(parent, memory)

    response = await patch_memory(parent, memory, media_count=1)

    assert response.json()["upload_state"] == "ready"


async def test_media_count_of_zero_completes_the_memory_as_a_note(parent, child):
    memory = await create_memory(parent, child, media_count=1, story="")

    response = await patch_memory(parent, memory, media_count=0, story="First steps")

    assert response.json().items() >= {"type": "note", "upload_state": "ready"}.items()


async def test_media_count_of_zero_needs_a_story(parent, child):
    memory = await create_memory(parent, child, media_count=1, story="")

    response = await patch_memory(parent, memory, media_count=0)

    assert get_error(response) == (409, "last_media_item")


@pytest.mark.parametrize(
    "changes", [{"story": " "}, {"story": None}, {"taken_on": None}, {"taken_on": "2099-01-01"}]
)
async def test_invalid_change_to_a_note_is_refused(changes, parent, child):
    response = await patch_memory(parent, await create_memory(parent, child), **changes)

    assert response.status_code == 422


async def test_author_who_left_is_a_former_member(parent, contributor, child, execute_owner_sql):
    memory = await create_memory(contributor, child)

    await execute_owner_sql("UPDATE memberships SET status = 'left' WHERE role = 'family'")

    author = (await get_memory(parent, memory))["author"]
    assert author == {"id": contributor.id, "display_name": "Aunt", "is_former_member": True}


async def test_memory_outlives_the_account_of_its_author(
    parent, contributor, child, execute_owner_sql
):
    memory = await create_memory(contributor, child)

    await execute_owner_sql("DELETE FROM users WHERE id = :id", id=contributor.id)

    author = (await get_memory(parent, memory))["author"]
    assert author == {"id": None, "display_name": None, "is_former_member": True}


async def test_unfinished_memory_cannot_be_completed_without_can_add(parent, contributor, child):
    memory = await create_memory(contributor, child, media_count=2)
    await upload_media(contributor, memory)
    await update_membership(parent, contributor, can_add=False)

    response = await patch_memory(contributor, memory, media_count=1)

    assert get_error(response) == (403, "cannot_add")
