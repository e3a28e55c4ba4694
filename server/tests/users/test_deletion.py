import pytest

from tests.support.accounts import sign_up
from tests.support.children import create_child
from tests.support.invites import create_invite_code
from tests.support.locks import race_requests
from tests.support.memberships import end_membership
from tests.support.memories import create_memory, create_photo_memory, get_memory
from tests.support.responses import get_error, get_item_values, get_sorted_status_codes
from tests.support.tables import list_tables_containing

FORMER_MEMBER = {"id": None, "display_name": None, "is_former_member": True}


async def test_deletion_ends_every_session(friend):
    other_session = await friend.start_second_session()

    await friend.delete("/me")

    assert (await other_session.get("/me")).status_code == 401


@pytest.mark.parametrize("attribute_name", ["id", "email", "display_name"])
async def test_deletion_leaves_no_personal_data(
    parent, create_member, child, database, attribute_name
):
    member = await create_member("Aunt Philippa", role="parent")
    await create_memory(member, child)
    await create_invite_code(member, child)
    memory = await create_memory(parent, child)
    await member.put(f"/memories/{memory['id']}/like")
    await member.post(f"/memories/{memory['id']}/comments", json={"body": "Lovely"})
    await member.post("/me/email-confirmation/request")

    await member.delete("/me")

    assert await list_tables_containing(database, getattr(member, attribute_name)) == set()


async def test_memories_stay_with_the_child(parent, co_parent, child):
    memory = await create_photo_memory(parent, child)

    await parent.delete("/me")

    kept_memory = await get_memory(co_parent, memory)
    assert kept_memory["author"] == FORMER_MEMBER
    assert (await co_parent.get(kept_memory["media"][0]["url"])).status_code == 200


async def test_comments_stay_as_those_of_a_former_member(parent, friend, child):
    comments_path = f"/memories/{(await create_memory(parent, child))['id']}/comments"
    await friend.post(comments_path, json={"body": "Lovely"})

    await friend.delete("/me")

    assert get_item_values(await parent.get(comments_path), "author") == [FORMER_MEMBER]


async def test_email_can_sign_up_again(anonymous, stranger):
    await stranger.delete("/me")

    response = await sign_up(anonymous, email=stranger.email)

    assert response.status_code == 201


@pytest.mark.usefixtures("co_parent")
async def test_last_parent_is_refused_with_the_children_concerned(parent):
    unshared_child = await create_child(parent, name="Theo")

    response = await parent.delete("/me")

    assert get_error(response) == (409, "last_parent")
    assert response.json()["children"] == [{"id": unshared_child["id"], "name": "Theo"}]


async def test_two_parents_deleting_their_accounts_at_once_leave_one(parent, co_parent, database):
    responses = await race_requests(
        database, parent.delete("/me"), co_parent.delete("/me"), written_table="memberships"
    )

    assert get_sorted_status_codes(responses) == [204, 409]


async def test_one_parent_deleting_while_the_other_leaves_leaves_one(parent, co_parent, database):
    responses = await race_requests(
        database,
        parent.delete("/me"),
        end_membership(co_parent, co_parent),
        written_table="memberships",
    )

    assert get_sorted_status_codes(responses) == [204, 409]
