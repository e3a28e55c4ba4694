import re

from tests.support.invites import accept_invite, create_invite_code, post_invite
from tests.support.responses import get_error, get_item_values

INVITE_ID = "5d1f0c52-8a0e-4b6c-9d57-3c2a7e4b9f10"


async def test_code_has_8_characters_of_crockford_base_32(code):
    assert re.fullmatch("[0-9A-HJKMNP-TV-Z]{8}", code)


async def test_link_points_to_the_public_url(parent, child, code):
    response = await parent.get(f"/children/{child['id']}/invites")

    assert get_item_values(response, "url") == [f"https://dandle.test/invite/{code}"]


async def test_list_omits_used_invites(parent, stranger, child, code):
    open_code = await create_invite_code(parent, child)
    await accept_invite(stranger, code)

    response = await parent.get(f"/children/{child['id']}/invites")

    assert get_item_values(response, "code") == [open_code]


async def test_list_omits_expired_invites(parent, child, advance_clock):
    await create_invite_code(parent, child)
    advance_clock(days=7)

    response = await parent.get(f"/children/{child['id']}/invites")

    assert response.json() == {"items": []}


async def test_invite_revoked_by_a_co_parent_cannot_be_accepted(co_parent, stranger, code):
    await co_parent.delete(f"/invites/{code}")

    response = await accept_invite(stranger, code)

    assert get_error(response) == (410, "invite_invalid")


async def test_revoking_an_accepted_invite_is_refused(parent, stranger, code):
    await accept_invite(stranger, code)

    response = await parent.delete(f"/invites/{code}")

    assert get_error(response) == (410, "invite_invalid")


async def test_repeat_with_another_role_invalidates_the_earlier_code(parent, stranger, child):
    earlier_code = await create_invite_code(parent, child, "friend", id=INVITE_ID)
    await create_invite_code(parent, child, "parent", id=INVITE_ID)

    response = await accept_invite(stranger, earlier_code)

    assert get_error(response) == (410, "invite_invalid")


async def test_id_of_an_accepted_invite_is_refused(parent, stranger, child):
    await accept_invite(stranger, await create_invite_code(parent, child, id=INVITE_ID))

    response = await post_invite(parent, child, id=INVITE_ID)

    assert get_error(response) == (403, "forbidden")


async def test_id_of_the_invite_of_a_co_parent_is_refused(parent, co_parent, child):
    await create_invite_code(parent, child, id=INVITE_ID)

    response = await post_invite(co_parent, child, id=INVITE_ID)

    assert get_error(response) == (403, "forbidden")
