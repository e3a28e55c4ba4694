from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tests.support.children import create_child
from tests.support.locks import race_requests
from tests.support.notifications import get_recipient_ids
from tests.support.responses import get_error, get_field_error_types, get_item_values


async def test_new_account_has_no_children(parent):
    response = await parent.get("/children")

    assert response.json() == {"items": []}


async def test_creator_becomes_a_parent(child):
    assert (child["role"], child["can_add"]) == ("parent", True)


async def test_created_child_reads_back(parent, child):
    response = await parent.get(f"/children/{child['id']}")

    assert response.json() == child


async def test_repeated_request_returns_the_existing_child(parent, child):
    assert await create_child(parent, id=child["id"]) == child


async def test_repeat_with_edited_values_replaces_them(parent, child):
    await create_child(parent, id=child["id"], name="Mia Rose")

    assert get_item_values(await parent.get("/children"), "name") == ["Mia Rose"]


async def test_concurrent_repeats_create_one_child(parent, database):
    child_id = str(uuid4())

    await race_requests(
        database,
        create_child(parent, id=child_id),
        create_child(parent, id=child_id),
        written_table="memberships",
    )

    assert get_item_values(await parent.get("/children"), "id") == [child_id]


async def test_id_of_the_child_of_another_parent_is_refused(stranger, child):
    payload = {"id": child["id"], "name": "Theo", "birth_date": "2024-01-15"}

    response = await stranger.post("/children", json=payload)

    assert response.status_code == 403


@pytest.mark.parametrize("role", ["parent", "family"])
async def test_member_who_is_not_the_creator_cannot_repeat_the_request(role, create_member, child):
    member = await create_member("Sam", role=role)
    payload = {"id": child["id"], "name": "Theo", "birth_date": "2024-01-15"}

    response = await member.post("/children", json=payload)

    assert response.status_code == 403


async def test_expected_child_needs_only_a_due_date(parent):
    response = await parent.post("/children", json={"name": "Bean", "due_date": "2030-07-22"})

    assert (response.json()["birth_date"], response.json()["due_date"]) == (None, "2030-07-22")


async def test_child_needs_a_birth_date_or_a_due_date(parent):
    response = await parent.post("/children", json={"name": "Bean"})

    assert get_field_error_types(response) == {"birth_date": "date_required"}


async def test_update_cannot_remove_the_only_date(parent, child):
    response = await parent.patch(f"/children/{child['id']}", json={"birth_date": None})

    assert get_field_error_types(response) == {"birth_date": "date_required"}


async def test_update_refuses_a_future_birth_date(parent, child):
    response = await parent.patch(f"/children/{child['id']}", json={"birth_date": "2099-01-01"})

    assert get_field_error_types(response) == {"birth_date": "date_in_future"}


@pytest.mark.parametrize(
    ("time_zone", "expected_status"), [("Pacific/Auckland", 201), ("America/Los_Angeles", 422)]
)
async def test_today_is_the_date_in_the_user_time_zone(
    create_actor, time_machine, time_zone, expected_status
):
    time_machine.move_to(datetime(2025, 7, 21, 20, tzinfo=UTC))
    user = await create_actor("Mum", time_zone=time_zone)

    response = await user.post("/children", json={"name": "Mia", "birth_date": "2025-07-22"})

    assert response.status_code == expected_status


async def test_update_changes_only_the_given_fields(parent, child):
    response = await parent.patch(f"/children/{child['id']}", json={"name": " Mia Rose "})

    assert response.json() == child | {"name": "Mia Rose"}


async def test_creation_reaches_the_open_apps_of_the_creator(parent, push_service):
    await parent.post("/children", json={"name": "Leo", "birth_date": "2024-03-14"})

    assert get_recipient_ids(push_service, "child") == {parent.id}


async def test_update_reaches_the_open_apps_of_members(parent, friend, child, push_service):
    await parent.patch(f"/children/{child['id']}", json={"name": "Mia Rose"})

    assert get_recipient_ids(push_service, "child") == {parent.id, friend.id}


async def test_follower_reads_the_child_with_their_own_membership(friend, child):
    response = await friend.get(f"/children/{child['id']}")

    expected_fields = {"role": "friend", "can_add": False, "membership_id": friend.membership_id}
    assert response.json() == child | expected_fields


async def test_own_children_are_listed_before_followed_ones(family):
    await create_child(family, name="Theo")

    response = await family.get("/children")

    assert get_item_values(response, "name") == ["Theo", "Mia"]


async def test_unknown_child_is_forbidden(parent):
    response = await parent.get(f"/children/{uuid4()}")

    assert get_error(response) == (403, "forbidden")
