import asyncio
from datetime import date

import pytest

from dandle.vaccinations.schedules import SCHEDULES
from tests.support.children import create_child
from tests.support.responses import get_error, get_field_errors
from tests.support.vaccinations import create_vaccine_dose, list_vaccine_doses

UK_DOSE_COUNT = 14


async def apply_schedule(actor, child, **fields):
    return await actor.post(
        f"/children/{child['id']}/vaccine-doses/from-schedule", json={"schedule_id": "uk"} | fields
    )


async def preview_uk_schedule(actor, child):
    response = await actor.get(f"/children/{child['id']}/vaccine-schedules")
    return response.raise_for_status().json()["items"][0]


def index_by_name(doses):
    return {dose["name"]: dose for dose in doses}


@pytest.mark.parametrize(
    ("schedule_id", "birth_date", "dose_name", "expected_due_on"),
    [
        ("uk", "2024-02-29", "6-in-1, dose 1", "2024-04-25"),
        ("uk", "2024-02-29", "MMRV, dose 1", "2025-02-28"),
        ("uk", "2024-02-29", "MMRV, dose 2", "2025-08-29"),
        ("uk", "2024-02-29", "4-in-1 pre-school booster", "2027-06-29"),
        ("us", "2024-02-29", "MMR, dose 2", "2028-02-29"),
        ("us", "2024-12-31", "DTaP, dose 1", "2025-02-28"),
        ("us", "2024-12-31", "HepA, dose 2", "2026-06-30"),
        ("who", "2025-01-10", "BCG", "2025-01-10"),
        ("who", "2025-01-10", "IPV, dose 1", "2025-04-18"),
        ("who", "2025-01-10", "IPV, dose 2", "2025-08-18"),
    ],
)
def test_due_date_counts_from_birth_date(schedule_id, birth_date, dose_name, expected_due_on):
    doses = SCHEDULES[schedule_id].build_doses(date.fromisoformat(birth_date))

    due_dates = {dose.name: dose.due_on.isoformat() for dose in doses}
    assert due_dates[dose_name] == expected_due_on


@pytest.mark.parametrize(
    ("schedule_id", "expected_count"), [("uk", UK_DOSE_COUNT), ("us", 29), ("who", 27)]
)
async def test_schedule_creates_all_its_doses(parent, child, schedule_id, expected_count):
    response = await apply_schedule(parent, child, schedule_id=schedule_id)

    assert len(response.json()["items"]) == expected_count


async def test_preview_creates_no_dose(parent, child):
    await preview_uk_schedule(parent, child)

    assert await list_vaccine_doses(parent, child) == []


@pytest.mark.parametrize("typed_name", ["MenB, dose 1", "menb 1", "Men B (Dose 1)"])
async def test_preview_recognizes_typed_dose(parent, child, typed_name):
    await create_vaccine_dose(parent, child, name=typed_name)

    preview = await preview_uk_schedule(parent, child)

    doses = index_by_name(preview["doses"])
    assert (doses["MenB, dose 1"]["is_added"], doses["MenB, dose 2"]["is_added"]) == (True, False)


async def test_only_named_doses_are_given_on_their_due_date(parent, child):
    response = await apply_schedule(parent, child, given_dose_names=["MenB, dose 1"])

    doses = index_by_name(response.json()["items"])
    assert doses["MenB, dose 1"]["given_on"] == "2024-03-11"
    assert doses["MenB, dose 2"]["given_on"] is None


@pytest.mark.parametrize("dose_name", ["MMRV, dose 1", "Unknown"])
async def test_future_or_unknown_dose_cannot_be_given(create_actor, time_machine, dose_name):
    time_machine.move_to(date(2024, 6, 1))
    parent = await create_actor("Mum")
    child = await create_child(parent)

    response = await apply_schedule(parent, child, given_dose_names=[dose_name])

    assert list(get_field_errors(response)) == ["given_dose_names"]


async def test_second_use_changes_nothing(parent, child):
    first_response = await apply_schedule(parent, child, given_dose_names=["MenB, dose 1"])

    second_response = await apply_schedule(parent, child)

    assert second_response.json() == first_response.json()


async def test_second_use_does_not_duplicate_renamed_dose(parent, child):
    dose = (await apply_schedule(parent, child)).json()["items"][0]
    await parent.patch(f"/vaccine-doses/{dose['id']}", json={"name": "First jab"})

    response = await apply_schedule(parent, child)

    assert len(response.json()["items"]) == UK_DOSE_COUNT


async def test_concurrent_uses_create_each_dose_once(parent, co_parent, child):
    responses = await asyncio.gather(
        apply_schedule(parent, child), apply_schedule(co_parent, child)
    )

    assert [len(response.json()["items"]) for response in responses] == [UK_DOSE_COUNT] * 2


async def test_schedule_is_refused_during_pregnancy(parent):
    child = await create_child(parent, birth_date=None, due_date="2024-10-01")

    response = await apply_schedule(parent, child)

    assert get_error(response) == (409, "birth_date_required")
