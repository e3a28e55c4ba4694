"""What the members of each child see after a memory has moved from child to sibling."""

import pytest

from tests.support.exports import ExportPage, download_archive
from tests.support.memberships import end_membership
from tests.support.memories import (
    create_comment,
    create_memory,
    create_photo_memory,
    get_memory,
    like_memory,
    move_memory,
    upload_media,
)
from tests.support.notifications import (
    get_recipient_ids,
    get_unread_count,
    list_memory_counts,
    list_notifications,
)
from tests.support.responses import get_ids, list_items


@pytest.fixture
async def memory(contributor, family, child):
    """A photo memory that contributor ("Aunt") added, liked and commented on, as family sees it."""
    memory = await create_photo_memory(contributor, child)
    await like_memory(contributor, memory)
    await create_comment(contributor, memory)
    return await get_memory(family, memory)


@pytest.fixture
async def moved_memory(parent, memory, sibling, sibling_follower, push_service):
    push_service.sent_events.clear()
    return await move_memory(parent, memory, sibling)


async def test_follower_of_the_new_child_gains_the_tile(sibling_follower, sibling, moved_memory):
    tiles = await list_items(sibling_follower, f"/children/{sibling['id']}/memories")

    assert get_ids(tiles) == [moved_memory["id"]]


@pytest.mark.usefixtures("moved_memory")
@pytest.mark.parametrize("list_name", ["memories", "month-counts"])
async def test_memory_leaves_the_lists_of_the_old_child(list_name, family, child):
    assert await list_items(family, f"/children/{child['id']}/{list_name}") == []


@pytest.mark.parametrize("actor_name", ["co_parent", "family", "contributor"])
async def test_member_of_the_old_child_loses_the_detail(actor_name, actors, moved_memory):
    assert (await actors[actor_name].get(f"/memories/{moved_memory['id']}")).status_code == 403


@pytest.mark.usefixtures("moved_memory")
async def test_issued_media_url_is_revoked(family, memory):
    assert (await family.get(memory["media"][0]["url"])).status_code == 403


@pytest.mark.usefixtures("moved_memory")
async def test_follower_of_the_old_child_loses_the_notification(family):
    assert (await list_notifications(family), await get_unread_count(family)) == ([], 0)


async def test_batch_of_the_old_child_stops_counting_the_memory(
    parent, contributor, family, child, sibling, memory
):
    await family.join_child(sibling, role="family")
    await create_memory(contributor, child)

    await move_memory(parent, memory, sibling)

    assert await list_memory_counts(family) == [1]


async def test_move_restores_no_notification_of_a_removed_member(parent, family, sibling, memory):
    await end_membership(parent, family)
    await family.join_child(sibling, role="family")

    await move_memory(parent, memory, sibling)

    assert await list_notifications(family) == []


async def test_comment_notification_moves_with_the_memory(parent, family, child, sibling):
    memory = await create_memory(parent, child)
    await create_comment(family, memory)

    await move_memory(parent, memory, sibling)

    [notification] = await list_notifications(parent)
    assert (notification["kind"], notification["child_name"]) == ("comment", "Leo")


@pytest.mark.usefixtures("moved_memory")
async def test_move_notifies_nobody(push_service):
    assert get_recipient_ids(push_service, "notification") == set()


async def test_author_outside_the_new_child_is_not_notified_of_a_comment(
    sibling_follower, moved_memory, push_service
):
    await create_comment(sibling_follower, moved_memory)

    assert get_recipient_ids(push_service, "notification") == set()


@pytest.mark.usefixtures("family")
async def test_memory_that_moved_unfinished_is_announced_only_for_the_new_child(
    parent, child, sibling, sibling_follower, push_service
):
    memory = await create_memory(parent, child, media_count=1)
    await move_memory(parent, memory, sibling)

    await upload_media(parent, memory)

    assert get_recipient_ids(push_service, "notification") == {sibling_follower.id}


@pytest.mark.usefixtures("moved_memory")
async def test_each_viewer_gets_a_live_event_for_their_own_child(
    parent, contributor, family, child, sibling, sibling_follower, push_service
):
    events = {(str(user_id), str(event.child_id)) for user_id, event in push_service.sent_events}

    assert events == {
        (parent.id, child["id"]),
        (contributor.id, child["id"]),
        (family.id, child["id"]),
        (parent.id, sibling["id"]),
        (sibling_follower.id, sibling["id"]),
    }


async def test_follower_outside_the_new_visibility_gets_no_live_event(
    parent, memory, sibling, sibling_follower, push_service
):
    await move_memory(parent, memory, sibling, visibility="parents")

    assert sibling_follower.id not in get_recipient_ids(push_service, "memory")


@pytest.mark.parametrize("path_suffix", ["", "/likes", "/comments"])
async def test_user_outside_the_new_child_is_not_named(path_suffix, parent, moved_memory):
    response = await parent.get(f"/memories/{moved_memory['id']}{path_suffix}")

    assert "Aunt" not in response.raise_for_status().text


@pytest.mark.usefixtures("moved_memory")
async def test_export_names_no_user_outside_the_new_child(parent, sibling):
    archive = await download_archive(parent, sibling)

    assert "Aunt" not in archive.read("album.json").decode() + ExportPage(archive).text


async def test_user_is_named_after_joining_the_new_child(
    contributor, sibling, sibling_follower, moved_memory
):
    await contributor.join_child(sibling, role="family")

    detail = await get_memory(sibling_follower, moved_memory)

    assert (detail["author"]["display_name"], detail["liker_names"]) == ("Aunt", ["Aunt"])
