import pytest

from tests.support.invites import accept_invite, create_invite_code
from tests.support.locks import race_requests
from tests.support.memberships import end_membership, update_membership
from tests.support.responses import get_error, get_item_values, get_sorted_status_codes


async def list_memberships(actor, child):
    return await actor.get(f"/children/{child['id']}/memberships")


@pytest.fixture
def get_status(execute_owner_sql):
    async def select_status(member):
        statement = "SELECT status FROM memberships WHERE id = :id"
        return (await execute_owner_sql(statement, id=member.membership_id)).scalar_one()

    return select_status


@pytest.mark.usefixtures("co_parent", "family", "removed_member")
async def test_list_holds_the_active_members_in_joining_order(parent, child):
    response = await list_memberships(parent, child)

    assert get_item_values(response, "display_name") == ["Mum", "Dad", "Grandma"]


async def test_list_marks_the_creator(co_parent, child):
    response = await list_memberships(co_parent, child)

    assert get_item_values(response, "is_creator") == [True, False]


@pytest.mark.parametrize(("field_name", "value"), [("can_add", True), ("role", "family")])
async def test_parent_changes_a_follower(parent, friend, field_name, value):
    await update_membership(parent, friend, **{field_name: value})

    assert get_item_values(await friend.get("/children"), field_name) == [value]


@pytest.mark.parametrize("changes", [{"can_add": True}, {"role": "family"}, {"role": "parent"}])
async def test_follower_cannot_raise_their_own_access(friend, changes):
    response = await update_membership(friend, friend, **changes)

    assert response.status_code == 403


async def test_follower_cannot_be_made_a_parent(parent, family):
    response = await update_membership(parent, family, role="parent")

    assert response.status_code == 422


async def test_parent_cannot_be_made_a_follower(parent, co_parent):
    response = await update_membership(parent, co_parent, role="friend")

    assert response.status_code == 403


async def test_removed_member_loses_the_child_at_once(parent, family):
    await end_membership(parent, family)

    assert (await family.get("/children")).json() == {"items": []}


async def test_removal_sets_status_to_removed(parent, co_parent, get_status):
    await end_membership(parent, co_parent)

    assert await get_status(co_parent) == "removed"


async def test_unfollowing_sets_status_to_left(friend, get_status):
    await end_membership(friend, friend)

    assert await get_status(friend) == "left"


async def test_creator_cannot_be_removed(parent, co_parent):
    response = await end_membership(co_parent, parent)

    assert get_error(response) == (403, "creator_not_removable")


@pytest.mark.usefixtures("co_parent")
async def test_creator_can_leave_a_child_with_another_parent(parent, get_status):
    await end_membership(parent, parent)

    assert await get_status(parent) == "left"


async def test_creator_who_returned_as_a_follower_can_be_removed(
    parent, co_parent, child, get_status
):
    await end_membership(parent, parent)
    await parent.post(f"/invites/{await create_invite_code(co_parent, child)}/accept")

    await end_membership(co_parent, parent)

    assert await get_status(parent) == "removed"


@pytest.mark.usefixtures("family")
async def test_last_parent_cannot_leave(parent):
    response = await end_membership(parent, parent)

    assert get_error(response) == (409, "last_parent")


async def test_two_parents_leaving_at_once_leave_one(parent, co_parent, database):
    responses = await race_requests(
        database,
        end_membership(parent, parent),
        end_membership(co_parent, co_parent),
        written_table="memberships",
    )

    assert get_sorted_status_codes(responses) == [204, 409]


async def test_two_parents_removing_each_other_at_once_leave_one(
    parent, co_parent, create_member, database
):
    third_parent = await create_member("Papa", role="parent")
    await end_membership(parent, parent)

    responses = await race_requests(
        database,
        end_membership(co_parent, third_parent),
        end_membership(third_parent, co_parent),
        written_table="memberships",
    )

    assert get_sorted_status_codes(responses) == [204, 403]


async def test_removing_a_parent_revokes_only_their_invites(parent, co_parent, child):
    await create_invite_code(co_parent, child)
    kept_code = await create_invite_code(parent, child)

    await end_membership(parent, co_parent)

    response = await parent.get(f"/children/{child['id']}/invites")
    assert get_item_values(response, "code") == [kept_code]


async def test_leaving_revokes_the_invites_of_that_parent(co_parent, stranger, child):
    code = await create_invite_code(co_parent, child, role="parent")
    await end_membership(co_parent, co_parent)

    response = await accept_invite(stranger, code)

    assert get_error(response) == (410, "invite_invalid")
