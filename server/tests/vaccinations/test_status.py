from datetime import date, datetime

import pytest

from dandle.vaccinations.models import VaccineDose
from dandle.vaccinations.status import derive_status
from tests.support.children import create_child
from tests.support.vaccinations import create_vaccine_dose, list_vaccine_doses


@pytest.mark.parametrize(
    ("remind_days_before", "today", "expected_status"),
    [
        (0, "2024-02-29", "upcoming"),
        (0, "2024-03-01", "due"),
        (0, "2024-03-02", "overdue"),
        (1, "2024-02-28", "upcoming"),
        (1, "2024-02-29", "due"),
        (14, "2024-02-15", "upcoming"),
        (14, "2024-02-16", "due"),
        (14, "2024-03-01", "due"),
        (14, "2024-03-02", "overdue"),
    ],
)
def test_status_changes_at_each_boundary(remind_days_before, today, expected_status):
    dose = VaccineDose(due_on=date(2024, 3, 1), remind_days_before=remind_days_before)

    assert derive_status(dose, today=date.fromisoformat(today)) == expected_status


@pytest.mark.parametrize("today", [date(2024, 2, 1), date(2024, 3, 1), date(2024, 4, 1)])
def test_given_dose_is_given_on_any_date(today):
    dose = VaccineDose(due_on=date(2024, 3, 1), given_on=date(2024, 2, 1), remind_days_before=1)

    assert derive_status(dose, today=today) == "given"


@pytest.mark.parametrize(
    ("time_zone", "read_time", "expected_status"),
    [
        ("Pacific/Auckland", "2025-03-27T10:59Z", "upcoming"),
        ("Pacific/Auckland", "2025-03-27T11:00Z", "due"),
        ("Pacific/Auckland", "2025-03-29T11:00Z", "overdue"),
        ("America/Los_Angeles", "2025-03-28T06:59Z", "upcoming"),
        ("America/Los_Angeles", "2025-03-30T06:59Z", "due"),
        ("America/Los_Angeles", "2025-03-30T07:00Z", "overdue"),
    ],
)
async def test_status_changes_at_users_midnight_without_an_edit(
    create_actor, time_machine, time_zone, read_time, expected_status
):
    time_machine.move_to(datetime.fromisoformat("2025-03-20T12:00Z"))
    parent = await create_actor("Mum", time_zone=time_zone)
    child = await create_child(parent)
    await create_vaccine_dose(parent, child, due_on="2025-03-29", remind_days_before=1)

    time_machine.move_to(datetime.fromisoformat(read_time), tick=False)

    [dose] = await list_vaccine_doses(parent, child)
    assert dose["status"] == expected_status
