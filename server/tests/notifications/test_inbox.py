import pytest

from dandle.notifications import inbox_service
from tests.support.memberships import end_membership
from tests.support.memories import (
    create_comment,
    create_memory,
    create_photo_memory,
    set_visibility,
)
from tests.support.notifications import get_unread_count, list_memory_counts, list_notifications


@pytest.fixture
async def commented_memory(parent, family, child):
    memory = await create_memory(parent, child)
    await create_comment(family, memory, "First")
    await create_comment(family, memory, "Second")
    return memory


async def test_inbox_pages_newest_first(parent, commented_memory):
    first_page = (await parent.get("/notifications", params={"limit": 1})).json()

    query = {"limit": 1, "cursor": first_page["next_cursor"]}
    second_page = (await parent.get("/notifications", params=query)).json()

    assert first_page["items"][0]["comment_body"] == "Second"
    assert second_page["items"][0]["comment_body"] == "First"
    assert second_page["next_cursor"] is None


async def test_marking_one_notification_leaves_the_other_unread(parent, commented_memory):
    [notification, _] = await list_notifications(parent)

    await parent.post("/notifications/read", json={"notification_id": notification["id"]})

    assert await get_unread_count(parent) == 1


async def test_marking_all_affects_only_the_caller(parent, family, commented_memory):
    await parent.post("/notifications/read", json={})

    assert (await get_unread_count(parent), await get_unread_count(family)) == (0, 1)


async def test_unread_count_stops_at_its_maximum(parent, commented_memory, monkeypatch):
    monkeypatch.setattr(inbox_service, "MAX_UNREAD_COUNT", 1)

    assert await get_unread_count(parent) == 1


async def test_preview_has_a_working_thumbnail_url(parent, family, child, anonymous):
    await create_photo_memory(parent, child)
    [notification] = await list_notifications(family)

    response = await anonymous.get(notification["memories"][0]["cover_media"]["thumbnail_url"])

    assert response.headers["Content-Type"] == "image/jpeg"


async def test_narrowed_memory_leaves_the_inbox_and_the_badge(parent, family, commented_memory):
    await set_visibility(parent, commented_memory, "friends")

    assert (await list_notifications(family), await get_unread_count(family)) == ([], 0)


async def test_deleted_memory_leaves_a_parents_inbox(parent, commented_memory):
    await parent.delete(f"/memories/{commented_memory['id']}")

    assert (await list_notifications(parent), await get_unread_count(parent)) == ([], 0)


async def test_restored_memory_returns_to_the_inbox(parent, family, commented_memory):
    await parent.delete(f"/memories/{commented_memory['id']}")

    await parent.post(f"/memories/{commented_memory['id']}/restore")

    assert await list_memory_counts(family) == [1]


async def test_removed_member_has_an_empty_inbox(parent, family, commented_memory):
    await end_membership(parent, family)

    assert (await list_notifications(family), await get_unread_count(family)) == ([], 0)


async def test_deleted_account_leaves_no_name_in_the_inbox(parent, family, commented_memory):
    await family.delete("/me")

    [notification, _] = await list_notifications(parent)
    assert notification["actor_name"] is None
