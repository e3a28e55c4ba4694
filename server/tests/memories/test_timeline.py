from uuid import uuid4

import pytest

from dandle.pagination import encode_cursor
from tests.support.memories import create_memory, create_photo_memory
from tests.support.responses import get_ids, list_items

DATES = ["2024-06-01", "2024-05-31", "2024-05-10", "2024-05-10", "2024-04-30"]


@pytest.fixture
def timeline_path(child):
    return f"/children/{child['id']}/memories"


@pytest.fixture
async def dated_memories(parent, child):
    return [await create_memory(parent, child, taken_on=taken_on) for taken_on in DATES]


@pytest.fixture
async def hidden_memories(parent, child):
    """One memory for parents only, one unfinished and one deleted."""
    await create_memory(parent, child, taken_on="2024-05-02", visibility="parents")
    await create_memory(parent, child, taken_on="2024-05-03", media_count=1)
    deleted_memory = await create_memory(parent, child, taken_on="2024-05-04")
    await parent.delete(f"/memories/{deleted_memory['id']}")


def get_dates(tiles):
    return [tile["taken_on"] for tile in tiles]


async def test_order_is_taken_on_then_creation_newest_first(parent, timeline_path, dated_memories):
    june, late_may, first_created, last_created, april = get_ids(dated_memories)

    tiles = await list_items(parent, timeline_path)

    assert get_ids(tiles) == [june, late_may, last_created, first_created, april]


@pytest.mark.usefixtures("dated_memories")
@pytest.mark.parametrize(
    ("query", "expected_dates"),
    [
        ({"month": "2024-05"}, DATES[1:4]),
        ({"to": "2024-05-31"}, DATES[1:]),
        ({"from": "2024-05-31"}, DATES[:2]),
        ({"from": "2024-05-10", "to": "2024-05-10"}, DATES[2:4]),
    ],
)
async def test_date_filters_are_inclusive(query, expected_dates, parent, timeline_path):
    assert get_dates(await list_items(parent, timeline_path, **query)) == expected_dates


async def test_pages_cover_rows_with_equal_timestamps_once(
    parent, timeline_path, dated_memories, execute_owner_sql
):
    await execute_owner_sql("UPDATE memories SET taken_on = '2024-05-10', created_at = now()")

    first_page = (await parent.get(timeline_path, params={"limit": 3})).json()
    query = {"limit": 2, "cursor": first_page["next_cursor"]}
    last_page = (await parent.get(timeline_path, params=query)).json()

    expected_ids = sorted(get_ids(dated_memories), reverse=True)
    assert get_ids(first_page["items"] + last_page["items"]) == expected_ids
    assert last_page["next_cursor"] is None


async def test_cursor_at_the_start_of_the_calendar_yields_no_items(parent, timeline_path):
    cursor = encode_cursor("0001-01-01", "0001-01-01T00:00:00+23:59", uuid4())

    assert await list_items(parent, timeline_path, cursor=cursor) == []


@pytest.mark.usefixtures("hidden_memories")
async def test_parent_timeline_omits_unfinished_and_deleted_memories(parent, timeline_path):
    assert get_dates(await list_items(parent, timeline_path)) == ["2024-05-02"]


async def test_photo_tile_has_its_cover_and_counts(parent, family, child, timeline_path):
    memory = await create_photo_memory(parent, child, media_count=3)
    await parent.put(f"/memories/{memory['id']}/like")
    await family.put(f"/memories/{memory['id']}/like")
    await family.post(f"/memories/{memory['id']}/comments", json={"body": "Lovely"})

    (tile,) = await list_items(family, timeline_path)

    assert tile["cover_media"]["id"] == memory["media"][0]["id"]
    assert (tile["media_count"], tile["like_count"], tile["comment_count"]) == (3, 2, 1)


async def test_note_tile_has_an_excerpt_instead_of_a_cover(parent, child, timeline_path):
    await create_memory(parent, child, story="🦆" * 500)

    (tile,) = await list_items(parent, timeline_path)

    assert (tile["story_excerpt"], tile["cover_media"]) == ("🦆" * 160, None)


@pytest.mark.usefixtures("dated_memories", "hidden_memories")
async def test_month_counts_include_only_visible_memories(family, child):
    assert await list_items(family, f"/children/{child['id']}/month-counts") == [
        {"month": "2024-06", "memory_count": 1},
        {"month": "2024-05", "memory_count": 3},
        {"month": "2024-04", "memory_count": 1},
    ]


@pytest.mark.usefixtures("dated_memories", "hidden_memories")
async def test_day_counts_include_only_visible_memories(family, child):
    assert await list_items(family, f"/children/{child['id']}/day-counts", month="2024-05") == [
        {"day": "2024-05-10", "memory_count": 2},
        {"day": "2024-05-31", "memory_count": 1},
    ]


async def test_removed_member_is_refused(removed_member, timeline_path):
    assert (await removed_member.get(timeline_path)).status_code == 403


@pytest.mark.parametrize(
    "query", [{"month": "2024-13"}, {"month": "0000-01"}, {"limit": 201}, {"cursor": "invalid"}]
)
async def test_invalid_query_is_refused(query, parent, timeline_path):
    assert (await parent.get(timeline_path, params=query)).status_code == 422
