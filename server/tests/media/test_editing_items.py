import pytest

from tests.support.image_files import build_jpeg
from tests.support.locks import race_requests
from tests.support.memories import (
    create_memory,
    create_photo_memory,
    get_memory,
    patch_memory,
    upload_media,
)
from tests.support.notifications import get_recipient_ids
from tests.support.responses import get_error, get_ids, get_sorted_status_codes
from tests.support.video_files import build_video


async def delete_first_item(actor, memory):
    return await actor.delete(f"/memories/{memory['id']}/media/{memory['media'][0]['id']}")


async def test_item_can_be_added_to_a_ready_memory(parent, child):
    memory = await create_photo_memory(parent, child)

    await upload_media(parent, memory, position=1)

    updated_memory = await get_memory(parent, memory)
    assert (updated_memory["upload_state"], updated_memory["media_count"]) == ("ready", 2)


async def test_twenty_first_item_is_refused(parent, child):
    memory = await create_photo_memory(parent, child, media_count=20)

    response = await upload_media(parent, memory, position=20)

    assert get_error(response) == (409, "too_many_media_items")
    assert len((await get_memory(parent, memory))["media"]) == 20


@pytest.mark.parametrize(
    ("build_file", "expected_type"), [(build_jpeg, "photo"), (build_video, "video")]
)
async def test_note_takes_the_type_of_its_first_item(build_file, expected_type, parent, child):
    memory = await create_memory(parent, child)

    await upload_media(parent, memory, build_file())

    updated_memory = await get_memory(parent, memory)
    assert (updated_memory["type"], updated_memory["media_count"]) == (expected_type, 1)


async def test_refused_file_leaves_a_note_unchanged(parent, child):
    memory = await create_memory(parent, child)

    await upload_media(parent, memory, b"not an image")

    assert await get_memory(parent, memory) == memory


@pytest.mark.usefixtures("family")
async def test_first_item_of_a_note_notifies_nobody(parent, child, push_service):
    memory = await create_memory(parent, child)
    push_service.sent_events.clear()

    (await upload_media(parent, memory)).raise_for_status()

    assert get_recipient_ids(push_service, "notification") == set()


async def test_repeated_create_keeps_the_item_that_a_note_gained(parent, child):
    memory = await create_memory(parent, child)
    await upload_media(parent, memory)

    repeated_memory = await create_memory(parent, child, id=memory["id"])

    assert (repeated_memory["type"], repeated_memory["media_count"]) == ("photo", 1)


async def test_removing_an_item_lowers_media_count(parent, child):
    memory = await create_photo_memory(parent, child, media_count=2)

    await delete_first_item(parent, memory)

    updated_memory = await get_memory(parent, memory)
    assert get_ids(updated_memory["media"]) == get_ids(memory["media"][1:])
    assert (updated_memory["upload_state"], updated_memory["media_count"]) == ("ready", 1)


async def test_removing_an_item_can_be_repeated(parent, child):
    memory = await create_photo_memory(parent, child, media_count=2)
    await delete_first_item(parent, memory)

    response = await delete_first_item(parent, memory)

    assert response.status_code == 204


async def test_removing_the_last_item_makes_a_note(parent, child):
    memory = await create_photo_memory(parent, child, story="First steps")

    await delete_first_item(parent, memory)

    expected_fields = {"type": "note", "media_count": 0, "story_excerpt": "First steps"}
    assert (await get_memory(parent, memory)).items() >= expected_fields.items()


async def test_late_media_count_has_no_effect_on_a_memory_that_became_a_note(parent, child):
    memory = await create_photo_memory(parent, child)
    await delete_first_item(parent, memory)

    response = await patch_memory(parent, memory, media_count=1)

    assert response.json().items() >= {"type": "note", "media_count": 0}.items()


async def test_story_and_last_item_cannot_be_removed_concurrently(parent, child, database):
    memory = await create_photo_memory(parent, child)

    responses = await race_requests(
        database,
        delete_first_item(parent, memory),
        patch_memory(parent, memory, story=""),
        written_table="memories",
    )

    assert get_sorted_status_codes(responses) in ([204, 422], [200, 409])


async def test_last_item_of_a_memory_without_a_story_cannot_be_removed(parent, child):
    memory = await create_photo_memory(parent, child, story="")

    response = await delete_first_item(parent, memory)

    assert get_error(response) == (409, "last_media_item")
    assert (await parent.get(memory["media"][0]["url"])).status_code == 200


async def test_type_follows_the_remaining_items(parent, child):
    memory = await create_photo_memory(parent, child)
    await upload_media(parent, memory, build_video(), position=1)

    await delete_first_item(parent, memory)

    assert (await get_memory(parent, memory))["type"] == "video"


async def test_follower_cannot_add_to_the_memory_of_another_author(parent, child, contributor):

    response = await upload_media(contributor, await create_photo_memory(parent, child))

    assert response.status_code == 403


async def test_authorship_is_checked_before_the_file_is_decoded(parent, child, contributor):
    memory = await create_photo_memory(parent, child, visibility="all")

    response = await upload_media(contributor, memory, b"not an image")

    assert response.status_code == 403


async def test_author_needs_can_add_to_add_an_item(child, contributor, execute_owner_sql):
    memory = await create_photo_memory(contributor, child)
    await execute_owner_sql("UPDATE memberships SET can_add = false WHERE role = 'family'")

    response = await upload_media(contributor, memory, position=1)

    assert get_error(response) == (403, "cannot_add")
