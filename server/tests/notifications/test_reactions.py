import pytest

from tests.support.memories import create_comment, create_memory, like_memory, set_visibility
from tests.support.notifications import get_recipient_ids, list_notifications, set_preferences

for_each_reaction = pytest.mark.parametrize("add_reaction", [like_memory, create_comment])


@pytest.fixture
async def memory(parent, child):
    return await create_memory(parent, child)


async def test_like_notifies_the_author(parent, family, memory):
    await like_memory(family, memory)

    [notification] = await list_notifications(parent)
    assert (notification["kind"], notification["actor_name"]) == ("like", "Grandma")


async def test_comment_notifies_the_author_with_its_text(parent, family, memory):
    await create_comment(family, memory, "That little hat!")

    [notification] = await list_notifications(parent)
    assert (notification["kind"], notification["comment_body"]) == ("comment", "That little hat!")


async def test_liking_again_after_unliking_notifies_once(parent, family, memory):
    await like_memory(family, memory)
    await family.delete(f"/memories/{memory['id']}/like")

    await like_memory(family, memory)

    assert len(await list_notifications(parent)) == 1


async def test_each_comment_and_each_liker_notifies(parent, family, friend, memory):
    await create_comment(family, memory)
    await create_comment(family, memory)
    await like_memory(family, memory)
    await like_memory(friend, memory)

    assert len(await list_notifications(parent)) == 4


async def test_deleting_a_comment_deletes_its_notification(parent, family, memory):
    comment = await create_comment(family, memory)

    await family.delete(f"/comments/{comment['id']}")

    assert await list_notifications(parent) == []


@for_each_reaction
async def test_own_reaction_does_not_notify(parent, memory, add_reaction):
    await add_reaction(parent, memory)

    assert await list_notifications(parent) == []


@for_each_reaction
async def test_author_with_notify_social_off_is_not_notified(parent, family, memory, add_reaction):
    await set_preferences(parent, notify_social=False)

    await add_reaction(family, memory)

    assert await list_notifications(parent) == []


@for_each_reaction
async def test_author_who_lost_access_gets_no_event(
    parent, child, create_member, push_service, add_reaction
):
    author = await create_member("Grandma", role="family", can_add=True)
    memory = await create_memory(author, child)
    await set_visibility(parent, memory, "parents")
    push_service.sent_events.clear()

    await add_reaction(parent, memory)

    assert get_recipient_ids(push_service, "notification") == set()
