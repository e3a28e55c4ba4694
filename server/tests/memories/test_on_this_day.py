from datetime import UTC, date, datetime

import pytest

from dandle.memories.anniversaries import list_anniversary_dates
from tests.support.memories import create_memory
from tests.support.responses import get_ids, list_items

BIRTH_DATE = date(2024, 1, 15)


@pytest.mark.parametrize(
    ("today", "taken_on", "is_expected"),
    [
        ("2026-05-10", "2024-05-10", True),
        ("2026-05-10", "2026-05-10", False),
        ("2026-05-10", "2024-05-11", False),
        ("2026-05-10", "2026-04-10", False),
        ("2025-01-14", "2024-12-14", True),
        ("2025-01-15", "2024-12-15", False),
        ("2025-02-28", "2024-02-29", True),
        ("2028-02-28", "2024-02-29", False),
        ("2028-02-29", "2024-02-29", True),
        ("2024-04-30", "2024-03-31", True),
        ("2024-05-31", "2024-04-30", False),
    ],
)
def test_anniversary_dates(today, taken_on, is_expected):
    dates = list_anniversary_dates(today=date.fromisoformat(today), birth_date=BIRTH_DATE)

    assert (date.fromisoformat(taken_on) in dates) is is_expected


def test_pregnancy_has_no_monthly_anniversaries():
    assert date(2024, 4, 10) not in list_anniversary_dates(today=date(2024, 5, 10), birth_date=None)


async def test_list_has_the_visible_memories_of_the_local_date(
    parent, child, create_actor, time_machine
):
    viewer = await create_actor("Grandma", time_zone="Pacific/Auckland")
    await viewer.join_child(child, role="family")
    memory = await create_memory(parent, child, taken_on="2024-05-11")
    await create_memory(parent, child, taken_on="2024-05-11", visibility="parents")
    await create_memory(parent, child, taken_on="2024-05-10")
    time_machine.move_to(datetime(2025, 5, 10, 20, tzinfo=UTC))

    tiles = await list_items(viewer, f"/children/{child['id']}/on-this-day")

    assert get_ids(tiles) == [memory["id"]]
