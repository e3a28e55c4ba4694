"""Plain SQL as the restricted role."""

import pytest
from sqlalchemy.exc import ProgrammingError

from tests.support.memories import create_memory
from tests.support.notifications import get_unread_count


@pytest.fixture(autouse=True)
async def memory(parent, co_parent, family, child):
    return await create_memory(parent, child, visibility="family")


@pytest.mark.parametrize("table_name", ["notifications", "notification_memories"])
async def test_user_selects_only_their_own_rows(co_parent, table_name):
    result = await co_parent.execute_sql(f"SELECT user_id::text FROM {table_name}")

    assert result.scalars().all() == [co_parent.id]


async def test_user_cannot_mark_another_users_notification(co_parent, family):
    await co_parent.execute_sql("UPDATE notifications SET read_at = now()")

    assert await get_unread_count(family) == 1


@pytest.mark.parametrize(
    "statement",
    [
        "INSERT INTO notifications SELECT * FROM notifications",
        "UPDATE notifications SET kind = 'like'",
        "DELETE FROM notifications",
        "INSERT INTO notification_memories SELECT * FROM notification_memories",
        "DELETE FROM notification_memories",
    ],
)
async def test_other_writes_are_refused(family, statement):
    with pytest.raises(ProgrammingError, match="permission denied"):
        await family.execute_sql(statement)


@pytest.mark.parametrize(
    "statement",
    [
        "SELECT create_memory_notifications(:memory_id, now(), '0 minutes')",
        "SELECT create_reaction_notification(:memory_id, NULL, now())",
    ],
)
async def test_functions_ignore_a_memory_that_the_caller_cannot_see(friend, memory, statement):
    result = await friend.execute_sql(statement, memory_id=memory["id"])

    assert result.all() == []
