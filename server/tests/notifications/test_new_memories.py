import asyncio
from datetime import timedelta

import pytest

from dandle.clock import get_current_time
from tests.support.children import create_child
from tests.support.memories import create_memory, create_photo_memory, set_visibility, upload_media
from tests.support.notifications import (
    get_recipient_ids,
    get_unread_count,
    list_memory_counts,
    list_notifications,
    set_preferences,
)
from tests.support.responses import get_ids


async def test_ready_photo_notifies_a_member_once(parent, family, child):
    memory = await create_photo_memory(parent, child, media_count=2, visibility="family")

    [notification] = await list_notifications(family)

    assert notification["kind"] == "new_memory"
    assert (notification["actor_name"], notification["child_name"]) == ("Mum", "Mia")
    assert (notification["memory_count"], notification["read_at"]) == (1, None)
    assert get_ids(notification["memories"]) == [memory["id"]]


@pytest.mark.parametrize(
    ("visibility", "expected_names"),
    [
        ("parents", {"Dad"}),
        ("family", {"Dad", "Grandma"}),
        ("friends", {"Dad", "Alex"}),
        ("all", {"Dad", "Grandma", "Alex"}),
    ],
)
@pytest.mark.usefixtures("co_parent", "family", "friend", "removed_member", "stranger")
async def test_recipients_are_the_viewers_except_the_author(
    parent, child, execute_owner_sql, visibility, expected_names
):
    await create_memory(parent, child, visibility=visibility)

    result = await execute_owner_sql(
        "SELECT display_name FROM notifications JOIN users ON users.id = user_id"
    )

    assert set(result.scalars()) == expected_names


async def test_recipients_get_a_push_event(parent, family, friend, child, push_service):
    await create_memory(parent, child, visibility="family")

    assert get_recipient_ids(push_service, "notification") == {family.id}


async def test_member_with_notify_new_memory_off_is_not_notified(parent, family, child):
    await set_preferences(family, notify_new_memory=False)

    await create_memory(parent, child)

    assert await list_notifications(family) == []


async def test_unfinished_memory_does_not_notify(parent, co_parent, child):
    memory = await create_memory(parent, child, media_count=2)

    await upload_media(parent, memory)

    assert await list_notifications(co_parent) == []


async def test_repeated_creation_counts_once(parent, family, child):
    memory = await create_memory(parent, child)

    await create_memory(parent, child, id=memory["id"])

    assert await list_memory_counts(family) == [1]


async def test_widening_visibility_does_not_notify(parent, family, child):
    memory = await create_memory(parent, child, visibility="parents")

    await set_visibility(parent, memory, "all")

    assert await list_notifications(family) == []


async def test_adding_an_item_to_a_ready_memory_does_not_notify(parent, family, child):
    memory = await create_photo_memory(parent, child)
    await family.post("/notifications/read", json={})

    await upload_media(parent, memory, position=1)

    assert await get_unread_count(family) == 0


@pytest.mark.parametrize(
    ("delay", "expected_counts"),
    [(timedelta(minutes=9, seconds=59), [2]), (timedelta(minutes=10), [1, 1])],
)
async def test_batch_lasts_ten_minutes(parent, family, child, time_machine, delay, expected_counts):
    time_machine.move_to(get_current_time().replace(microsecond=0), tick=False)
    await create_memory(parent, child)
    time_machine.shift(delay)

    await create_memory(parent, child)

    assert await list_memory_counts(family) == expected_counts


async def test_growing_batch_keeps_its_id_and_becomes_unread(parent, family, child):
    await create_memory(parent, child)
    [first_version] = await list_notifications(family)
    await family.post("/notifications/read", json={})

    await create_memory(parent, child)

    [second_version] = await list_notifications(family)
    assert (second_version["id"], second_version["read_at"]) == (first_version["id"], None)


async def test_concurrent_memories_form_one_batch(parent, family, child):
    await asyncio.gather(*(create_memory(parent, child) for _ in range(6)))

    assert await list_memory_counts(family) == [6]


async def test_each_author_has_a_separate_batch(parent, co_parent, family, child):
    await create_memory(parent, child)
    await create_memory(co_parent, child)

    assert await list_memory_counts(family) == [1, 1]


async def test_each_child_has_a_separate_batch(parent, family, child):
    sibling = await create_child(parent, name="Leo")
    await family.join_child(sibling, role="family")

    await create_memory(parent, child)
    await create_memory(parent, sibling)

    assert await list_memory_counts(family) == [1, 1]


async def test_batch_omits_a_memory_that_was_narrowed(parent, family, child):
    shared_memory = await create_memory(parent, child)
    narrowed_memory = await create_memory(parent, child)

    await set_visibility(parent, narrowed_memory, "parents")

    [notification] = await list_notifications(family)
    assert notification["memory_count"] == 1
    assert get_ids(notification["memories"]) == [shared_memory["id"]]
