"""The policies and grants of the account and family tables, in plain SQL."""

import pytest
from sqlalchemy.exc import ProgrammingError

INSERT_PARENT_MEMBERSHIP = """
    INSERT INTO memberships (id, child_id, user_id, role, can_add, status, joined_at)
    VALUES (gen_random_uuid(), :child_id, :user_id, 'parent', true, 'active', now())
"""
INSERT_INVITE = """
    INSERT INTO invites (id, child_id, code, role, created_by, created_at, expires_at, state)
    VALUES (gen_random_uuid(), :child_id, 'AAAAAAAA', 'parent', :user_id, now(), 'infinity', 'open')
"""
INSERT_CHILD = """
    INSERT INTO children (id, name, birth_date, sex, created_by, created_at)
    VALUES (gen_random_uuid(), 'Theo', '2024-01-01', 'boy', :user_id, now())
"""


@pytest.mark.parametrize("table_name", ["children", "memberships"])
@pytest.mark.usefixtures("child")
async def test_stranger_reads_no_rows(stranger, table_name):
    result = await stranger.execute_sql(f"SELECT id FROM {table_name}")

    assert result.all() == []


@pytest.mark.parametrize("table_name", ["children", "memberships"])
async def test_removed_member_reads_no_rows(removed_member, table_name):
    result = await removed_member.execute_sql(f"SELECT id FROM {table_name}")

    assert result.all() == []


@pytest.mark.usefixtures("stranger", "removed_member")
async def test_member_reads_the_names_of_past_and_present_members_only(friend):
    result = await friend.execute_sql("SELECT display_name FROM users ORDER BY 1")

    assert result.scalars().all() == ["Alex", "Mum", "Sam"]


@pytest.mark.parametrize(
    "statement",
    [
        "SELECT email FROM users",
        "SELECT phone FROM users",
        "SELECT password_hash FROM users",
        "SELECT push_token FROM users",
        "UPDATE users SET display_name = 'Changed'",
        "SELECT * FROM auth_sessions",
        "SELECT * FROM verification_codes",
        "DELETE FROM rate_limit_counters",
        "DELETE FROM memberships",
        "UPDATE memberships SET user_id = user_id",
        "UPDATE children SET created_by = NULL",
    ],
)
async def test_restricted_role_lacks_the_privilege(parent, statement):
    with pytest.raises(ProgrammingError, match="permission denied"):
        await parent.execute_sql(statement)


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE memberships SET role = 'parent'",
        "UPDATE memberships SET can_add = true",
        "UPDATE memberships SET status = 'removed'",
        "UPDATE children SET name = 'Changed'",
        "DELETE FROM children",
    ],
)
async def test_follower_write_changes_no_rows(family, statement):
    result = await family.execute_sql(statement)

    assert result.rowcount == 0


async def test_removed_member_cannot_reactivate_their_membership(removed_member):
    result = await removed_member.execute_sql("UPDATE memberships SET status = 'active'")

    assert result.rowcount == 0


@pytest.mark.usefixtures("removed_member")
async def test_parent_cannot_reactivate_a_membership_without_an_invite(parent):
    result = await parent.execute_sql("UPDATE memberships SET status = 'active'")

    assert result.rowcount == 0


async def test_co_parent_cannot_remove_the_creator(co_parent):
    result = await co_parent.execute_sql("UPDATE memberships SET status = 'removed'")

    assert result.rowcount == 0


async def test_stranger_cannot_make_themselves_a_parent(stranger, child):
    with pytest.raises(ProgrammingError, match="row-level security"):
        await stranger.execute_sql(
            INSERT_PARENT_MEMBERSHIP, child_id=child["id"], user_id=stranger.id
        )


async def test_parent_cannot_add_a_member_without_an_invite(parent, stranger, child):
    with pytest.raises(ProgrammingError, match="row-level security"):
        await parent.execute_sql(
            INSERT_PARENT_MEMBERSHIP, child_id=child["id"], user_id=stranger.id
        )


async def test_child_cannot_be_created_in_the_name_of_another_user(parent, stranger):
    with pytest.raises(ProgrammingError, match="row-level security"):
        await stranger.execute_sql(INSERT_CHILD, user_id=parent.id)


async def test_follower_cannot_create_an_invite(family, child):
    with pytest.raises(ProgrammingError, match="row-level security"):
        await family.execute_sql(INSERT_INVITE, child_id=child["id"], user_id=family.id)


async def test_follower_reads_no_invites(parent, family, child):
    await parent.execute_sql(INSERT_INVITE, child_id=child["id"], user_id=parent.id)

    result = await family.execute_sql("SELECT code FROM invites")

    assert result.all() == []


async def test_parent_cannot_change_the_role_of_the_invite_of_a_co_parent(parent, co_parent, child):
    await parent.execute_sql(INSERT_INVITE, child_id=child["id"], user_id=parent.id)

    with pytest.raises(ProgrammingError, match="row-level security"):
        await co_parent.execute_sql("UPDATE invites SET role = 'friend'")
