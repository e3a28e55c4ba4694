from datetime import UTC, datetime, timedelta

import pytest

from dandle.clock import get_current_time
from tests.support.children import create_child
from tests.support.locks import race_requests
from tests.support.memberships import update_membership
from tests.support.memories import build_memory_payload, create_album, create_memory, upload_media
from tests.support.responses import get_error, get_field_errors, get_ids, list_items


async def test_note_is_ready_at_once(parent, child):
    assert (await create_memory(parent, child))["upload_state"] == "ready"


async def test_story_is_trimmed(parent, child):
    memory = await create_memory(parent, child, story="  She said “duck” 🦆 ")

    assert memory["story"] == "She said “duck” 🦆"


async def test_caller_is_the_author(parent, child):
    memory = await create_memory(parent, child)

    assert memory["author"] == {"id": parent.id, "display_name": "Mum", "is_former_member": False}


async def test_photo_memory_starts_pending(parent, child):
    memory = await create_memory(parent, child, media_count=1)

    assert memory["upload_state"] == "pending"


async def test_visibility_of_a_parent_defaults_to_family(parent, child):
    payload = build_memory_payload(child)
    del payload["visibility"]

    response = await parent.post("/memories", json=payload)

    assert response.json()["visibility"] == "family"


async def test_taken_on_defaults_to_today_in_the_user_time_zone(create_actor, time_machine):
    time_machine.move_to(datetime(2025, 7, 21, 20, tzinfo=UTC))
    author = await create_actor("Mum", time_zone="Pacific/Auckland")
    payload = build_memory_payload(await create_child(author))
    del payload["taken_on"]

    response = await author.post("/memories", json=payload)

    assert response.json()["taken_on"] == "2025-07-22"


async def test_media_count_of_a_photo_memory_defaults_to_one(parent, child):
    memory = await create_memory(parent, child, type="photo")

    assert (memory["upload_state"], memory["media_count"]) == ("pending", 1)


async def test_memory_of_a_follower_is_visible_to_all(contributor, child):
    memory = await create_memory(contributor, child, visibility="parents")

    assert (memory["visibility"], memory["author_id"]) == ("all", contributor.id)


async def test_follower_needs_can_add(family, child):
    response = await family.post("/memories", json=build_memory_payload(child))

    assert get_error(response) == (403, "cannot_add")


async def test_repeated_request_returns_the_existing_memory(parent, child):
    memory = await create_memory(parent, child, story="Original")

    assert await create_memory(parent, child, id=memory["id"], story="Changed") == memory


async def test_repeated_request_succeeds_after_can_add_is_revoked(
    contributor, child, execute_owner_sql
):
    memory = await create_memory(contributor, child)
    await execute_owner_sql("UPDATE memberships SET can_add = false WHERE role = 'family'")

    assert await create_memory(contributor, child, id=memory["id"]) == memory


async def test_concurrent_repeats_create_one_memory(parent, child, database):
    memory_id = build_memory_payload(child)["id"]

    await race_requests(
        database,
        create_memory(parent, child, id=memory_id),
        create_memory(parent, child, id=memory_id),
        written_table="memories",
    )

    assert get_ids(await list_items(parent, "/memories")) == [memory_id]


async def test_repeat_with_a_lower_media_count_completes_the_memory(parent, child):
    memory = await create_memory(parent, child, media_count=2)
    await upload_media(parent, memory)

    repeated_memory = await create_memory(parent, child, id=memory["id"], media_count=1)

    assert repeated_memory["upload_state"] == "ready"


async def test_repeat_as_a_note_completes_a_memory_without_items(parent, child):
    memory = await create_memory(parent, child, media_count=1)

    repeated_memory = await create_memory(parent, child, id=memory["id"], type="note")

    assert (repeated_memory["type"], repeated_memory["upload_state"]) == ("note", "ready")


async def test_repeat_cannot_complete_a_memory_after_can_add_is_revoked(parent, contributor, child):
    memory = await create_memory(contributor, child, media_count=2)
    await upload_media(contributor, memory)
    await update_membership(parent, contributor, can_add=False)
    payload = build_memory_payload(child, id=memory["id"], media_count=1)

    response = await contributor.post("/memories", json=payload)

    assert get_error(response) == (403, "cannot_add")


async def test_id_of_a_hidden_memory_is_refused(parent, child, stranger):
    memory = await create_memory(parent, child)
    payload = build_memory_payload(await create_child(stranger), id=memory["id"])

    response = await stranger.post("/memories", json=payload)

    assert response.status_code == 403


async def test_id_of_the_memory_of_another_author_is_refused(parent, co_parent, child):
    memory = await create_memory(parent, child)

    response = await co_parent.post("/memories", json=build_memory_payload(child, id=memory["id"]))

    assert response.status_code == 403


async def test_album_of_another_child_is_refused(parent, child):
    album = await create_album(parent, await create_child(parent, name="Leo"))

    response = await parent.post(
        "/memories", json=build_memory_payload(child, album_id=album["id"])
    )

    assert get_error(response) == (403, "album_unavailable")


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"story": " \n "}, "story"),
        ({"story": "🦆" * 5001}, "story"),
        ({"type": "note", "media_count": 1}, "media_count"),
        ({"type": "photo", "media_count": 0}, "media_count"),
        ({"media_count": 21}, "media_count"),
        ({"taken_on": "2099-01-01"}, "taken_on"),
        ({"taken_on": "2024-12-30T23:04:00-08:00"}, "taken_on"),
    ],
)
async def test_invalid_field_is_named(fields, expected_field, parent, child):
    response = await parent.post("/memories", json=build_memory_payload(child, **fields))

    assert list(get_field_errors(response)) == [expected_field]


async def test_story_length_is_counted_in_code_points(parent, child):
    memory = await create_memory(parent, child, story="🦆" * 5000)

    assert len(memory["story"]) == 5000


async def test_tomorrow_is_accepted_from_a_phone_in_a_later_time_zone(parent, child):
    tomorrow = (get_current_time() + timedelta(days=1)).date().isoformat()

    assert (await create_memory(parent, child, taken_on=tomorrow))["taken_on"] == tomorrow


@pytest.mark.parametrize("time_zone", ["Pacific/Pago_Pago", "Pacific/Kiritimati"])
async def test_taken_on_is_the_same_in_every_time_zone(time_zone, create_actor):
    author = await create_actor("Mum", time_zone=time_zone)

    await create_memory(author, await create_child(author), taken_on="2024-12-30")

    assert (await list_items(author, "/memories"))[0]["taken_on"] == "2024-12-30"
