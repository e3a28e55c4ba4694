from tests.support.memories import create_memory, create_photo_memory, get_memory, upload_media
from tests.support.responses import get_error, get_ids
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


async def test_note_takes_no_item(parent, child):
    response = await upload_media(parent, await create_memory(parent, child))

    assert get_error(response) == (409, "note_has_no_media")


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


async def test_last_item_cannot_be_removed(parent, child):
    memory = await create_photo_memory(parent, child)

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
