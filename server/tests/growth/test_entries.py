from datetime import datetime

import pytest

from tests.support.children import create_child
from tests.support.growth import create_growth_entry, list_growth_entries, post_growth_entry
from tests.support.notifications import get_recipient_ids
from tests.support.responses import get_field_messages


async def test_co_parent_reads_created_entry(parent, co_parent, child):
    entry = await create_growth_entry(parent, child, weight_kg=3.40194, height_cm=51.4351)

    assert await list_growth_entries(co_parent, child) == [entry]


async def test_measurements_are_rounded_to_stored_precision(parent, child):
    entry = await create_growth_entry(parent, child, weight_kg=3.40194, height_cm=51.4351)

    assert (entry["weight_kg"], entry["height_cm"]) == (3.402, 51.44)


async def test_entries_are_listed_newest_first(parent, child):
    newer_entry = await create_growth_entry(parent, child, measured_on="2024-09-15")
    older_entry = await create_growth_entry(parent, child, measured_on="2024-03-15")

    assert await list_growth_entries(parent, child) == [newer_entry, older_entry]


@pytest.mark.parametrize(
    "fields", [{"weight_kg": 0.5}, {"weight_kg": 120}, {"height_cm": 30}, {"height_cm": 200}]
)
async def test_range_bounds_are_accepted(parent, child, fields):
    response = await post_growth_entry(parent, child, **fields)

    assert response.status_code == 201


@pytest.mark.parametrize("weight_kg", [0.499, 120.001, 150])
async def test_weight_outside_range_is_refused(parent, child, weight_kg):
    response = await post_growth_entry(parent, child, weight_kg=weight_kg)

    assert get_field_messages(response) == {"weight_kg": "weight_kg must be between 0.5 and 120"}


@pytest.mark.parametrize("height_cm", [29.99, 200.01])
async def test_height_outside_range_is_refused(parent, child, height_cm):
    response = await post_growth_entry(parent, child, height_cm=height_cm)

    assert get_field_messages(response) == {"height_cm": "height_cm must be between 30 and 200"}


async def test_nan_weight_is_refused(parent, child):
    response = await parent.post(
        f"/children/{child['id']}/growth-entries",
        content='{"measured_on": "2024-09-15", "weight_kg": NaN}',
        headers={"Content-Type": "application/json"},
    )

    assert response.status_code == 422


async def test_entry_without_measurement_is_refused(parent, child):
    response = await post_growth_entry(parent, child, weight_kg=None)

    assert get_field_messages(response) == {"weight_kg": "height_cm or weight_kg is required"}


@pytest.mark.parametrize(
    ("time_zone", "current_time", "expected_status"),
    [
        ("Pacific/Auckland", "2025-03-28T12:00Z", 201),
        ("UTC", "2025-03-28T12:00Z", 422),
        ("UTC", "2025-03-29T02:00Z", 201),
        ("America/Los_Angeles", "2025-03-29T02:00Z", 422),
    ],
)
async def test_future_date_is_refused_in_users_time_zone(
    create_actor, time_machine, time_zone, current_time, expected_status
):
    time_machine.move_to(datetime.fromisoformat(current_time))
    parent = await create_actor("Mum", time_zone=time_zone)
    child = await create_child(parent)

    response = await post_growth_entry(parent, child, measured_on="2025-03-29")

    assert response.status_code == expected_status


async def test_update_keeps_omitted_fields(parent, child):
    entry = await create_growth_entry(parent, child, weight_kg=8.2)

    await parent.patch(f"/growth-entries/{entry['id']}", json={"height_cm": 69})

    [updated_entry] = await list_growth_entries(parent, child)
    assert (updated_entry["weight_kg"], updated_entry["height_cm"]) == (8.2, 69)


async def test_update_cannot_clear_last_measurement(parent, child):
    entry = await create_growth_entry(parent, child)

    response = await parent.patch(f"/growth-entries/{entry['id']}", json={"weight_kg": None})

    assert get_field_messages(response) == {"weight_kg": "height_cm or weight_kg is required"}


async def test_deleted_entry_is_not_listed(parent, child):
    entry = await create_growth_entry(parent, child)

    await parent.delete(f"/growth-entries/{entry['id']}")

    assert await list_growth_entries(parent, child) == []


@pytest.mark.parametrize("resource", ["growth-entries", "growth-curves"])
async def test_family_member_cannot_read_growth(family, child, resource):
    response = await family.get(f"/children/{child['id']}/{resource}")

    assert response.status_code == 403


async def test_family_member_cannot_update_entry(parent, family, child):
    entry = await create_growth_entry(parent, child)

    response = await family.patch(f"/growth-entries/{entry['id']}", json={"weight_kg": 9})

    assert response.status_code == 403


async def test_live_update_reaches_only_parents(parent, co_parent, family, child, push_service):
    push_service.sent_events.clear()

    await create_growth_entry(parent, child)

    assert get_recipient_ids(push_service, "growth_entry") == {parent.id, co_parent.id}
