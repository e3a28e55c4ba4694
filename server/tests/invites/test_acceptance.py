import pytest

from dandle.invites.codes import normalize_invite_code
from tests.support.invites import accept_invite, create_invite_code
from tests.support.locks import race_requests
from tests.support.memberships import end_membership
from tests.support.responses import get_error, get_item_values, get_sorted_status_codes


async def test_preview_names_the_child_and_the_inviter(stranger, code):
    preview = (await stranger.get(f"/invites/{code}")).json()

    assert (preview["child_name"], preview["inviter_display_name"]) == ("Mia", "Mum")


async def test_preview_does_not_consume_the_invite(stranger, code):
    await stranger.get(f"/invites/{code}")

    assert (await accept_invite(stranger, code)).status_code == 200


@pytest.mark.parametrize("role", ["parent", "family", "friend"])
async def test_accepting_adds_the_child_with_the_invite_role(parent, stranger, child, role):
    code = await create_invite_code(parent, child, role=role)

    await accept_invite(stranger, code)

    assert get_item_values(await stranger.get("/children"), "role") == [role]


@pytest.mark.parametrize("typed_code", ["ab01-1xyz", " AB 01 1X YZ ", "aboi–lxyz"])
def test_typed_code_is_normalized(typed_code):
    assert normalize_invite_code(typed_code) == "AB011XYZ"


async def test_code_is_accepted_as_typed(stranger, code):
    response = await accept_invite(stranger, f"{code[:4]} - {code[4:]}".lower())

    assert response.status_code == 200


@pytest.mark.parametrize("unknown_code", ["AAAAAAAA", "short", "%00", "🎈"])
async def test_unknown_code_is_invalid(stranger, unknown_code):
    response = await stranger.get(f"/invites/{unknown_code}")

    assert get_error(response) == (410, "invite_invalid")


@pytest.mark.parametrize("action", ["accept", "decline"])
async def test_invite_can_be_used_once(stranger, create_actor, code, action):
    await stranger.post(f"/invites/{code}/{action}")

    response = await accept_invite(await create_actor("Nan"), code)

    assert get_error(response) == (410, "invite_invalid")


@pytest.mark.parametrize(("elapsed_hours", "expected_status"), [(7 * 24 - 1, 200), (7 * 24, 410)])
async def test_invite_lasts_7_days(stranger, code, advance_clock, elapsed_hours, expected_status):
    advance_clock(hours=elapsed_hours)

    response = await accept_invite(stranger, code)

    assert response.status_code == expected_status


async def test_member_is_told_that_they_are_already_a_member(friend, code):
    response = await accept_invite(friend, code)

    assert get_error(response) == (409, "already_member")


async def test_member_who_opens_their_used_link_is_pointed_to_the_child(stranger, child, code):
    await accept_invite(stranger, code)

    response = await stranger.get(f"/invites/{code}")

    assert (response.status_code, response.json()["child_id"]) == (409, child["id"])


@pytest.mark.parametrize("action", ["accept", "decline"])
async def test_attempt_by_a_member_does_not_consume_the_invite(friend, stranger, code, action):
    await friend.post(f"/invites/{code}/{action}")

    assert (await accept_invite(stranger, code)).status_code == 200


async def test_removed_member_returns_with_the_new_role_and_can_add_off(
    parent, removed_member, child
):
    code = await create_invite_code(parent, child, role="friend")

    joined_child = (await accept_invite(removed_member, code)).json()

    assert (joined_child["role"], joined_child["can_add"]) == ("friend", False)


async def test_removed_parent_cannot_return_with_a_code_that_they_saw(parent, co_parent, code):
    await end_membership(parent, co_parent)

    response = await accept_invite(co_parent, code)

    assert get_error(response) == (410, "invite_invalid")


async def test_departed_parent_cannot_return_with_a_code_that_they_saw(co_parent, code):
    await end_membership(co_parent, co_parent)

    response = await accept_invite(co_parent, code)

    assert get_error(response) == (410, "invite_invalid")


async def test_removed_member_returns_with_an_invite_created_afterwards(parent, family, child):
    await end_membership(parent, family)

    response = await accept_invite(family, await create_invite_code(parent, child))

    assert response.status_code == 200


async def test_two_people_accepting_at_once_yield_one_member(
    stranger, create_actor, database, code
):
    other_user = await create_actor("Nan")

    responses = await race_requests(
        database,
        accept_invite(stranger, code),
        accept_invite(other_user, code),
        written_table="memberships",
    )

    assert get_sorted_status_codes(responses) == [200, 410]


async def test_one_person_accepting_two_invites_at_once_uses_one(
    parent, stranger, child, database, code
):
    other_code = await create_invite_code(parent, child)

    responses = await race_requests(
        database,
        accept_invite(stranger, code),
        accept_invite(stranger, other_code),
        written_table="memberships",
    )

    assert get_sorted_status_codes(responses) == [200, 409]
