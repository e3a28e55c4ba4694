import asyncio

import pytest

from tests.support.children import create_child
from tests.support.growth import create_growth_entry, post_growth_entry
from tests.support.responses import get_field_messages

BEFORE_BIRTH_MESSAGES = {"measured_on": "measured_on must not be before birth_date=2024-01-15"}


async def test_entry_is_refused_during_pregnancy(parent):
    child = await create_child(parent, birth_date=None, due_date="2024-10-01")

    response = await post_growth_entry(parent, child)

    assert get_field_messages(response) == {
        "measured_on": "measured_on requires the child's birth_date"
    }


async def test_entry_before_birth_is_refused(parent, child):
    response = await post_growth_entry(parent, child, measured_on="2024-01-14")

    assert get_field_messages(response) == BEFORE_BIRTH_MESSAGES


async def test_entry_cannot_move_before_birth(parent, child):
    entry = await create_growth_entry(parent, child)

    response = await parent.patch(
        f"/growth-entries/{entry['id']}", json={"measured_on": "2024-01-14"}
    )

    assert get_field_messages(response) == BEFORE_BIRTH_MESSAGES


@pytest.mark.parametrize(
    "changes", [{"birth_date": "2024-01-21"}, {"birth_date": None, "due_date": "2024-01-21"}]
)
async def test_birth_date_past_entry_is_refused_naming_entry(parent, child, changes):
    entry = await create_growth_entry(parent, child, measured_on="2024-01-20")

    response = await parent.patch(f"/children/{child['id']}", json=changes)

    body = response.json()
    assert (response.status_code, body["code"]) == (409, "growth_entry_before_birth")
    assert (body["growth_entry_id"], body["measured_on"]) == (entry["id"], "2024-01-20")


async def test_birth_date_can_move_to_date_of_first_entry(parent, child):
    await create_growth_entry(parent, child, measured_on="2024-01-20")

    response = await parent.patch(f"/children/{child['id']}", json={"birth_date": "2024-01-20"})

    assert response.status_code == 200


async def test_one_of_concurrent_entry_and_later_birth_date_succeeds(parent, co_parent, child):
    entry_response, child_response = await asyncio.gather(
        post_growth_entry(parent, child, measured_on="2024-01-20"),
        co_parent.patch(f"/children/{child['id']}", json={"birth_date": "2024-01-21"}),
    )

    assert entry_response.is_success != child_response.is_success
