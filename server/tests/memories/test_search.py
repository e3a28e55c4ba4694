import pytest

from tests.support.children import create_child
from tests.support.memories import create_album, create_memory
from tests.support.responses import get_ids, list_items


@pytest.fixture
async def sibling(parent):
    return await create_child(parent, name="Leo")


async def search_ids(actor, **query):
    return get_ids(await list_items(actor, "/memories", **query))


async def test_child_and_date_range_narrow_the_results(parent, child, sibling):
    memory = await create_memory(parent, child, taken_on="2024-06-30")
    await create_memory(parent, child, taken_on="2024-07-01")
    await create_memory(parent, sibling, taken_on="2024-06-30")

    query = {"child_id": child["id"], "from": "2024-01-01", "to": "2024-06-30"}

    assert await search_ids(parent, **query) == [memory["id"]]


async def test_several_children_are_merged_by_date(parent, child, sibling):
    older_memory = await create_memory(parent, child, taken_on="2024-03-01")
    newer_memory = await create_memory(parent, sibling, taken_on="2024-04-01")
    await create_memory(parent, await create_child(parent, name="Ivy"))

    memory_ids = await search_ids(parent, child_id=[child["id"], sibling["id"]])

    assert memory_ids == [newer_memory["id"], older_memory["id"]]


async def test_second_page_continues_across_children(parent, child, sibling):
    oldest_memory = await create_memory(parent, child, taken_on="2024-02-01")
    older_memory = await create_memory(parent, sibling, taken_on="2024-03-01")
    await create_memory(parent, child, taken_on="2024-04-01")
    await create_memory(parent, child, taken_on="2024-05-01")
    cursor = (await parent.get("/memories", params={"limit": 2})).json()["next_cursor"]

    memory_ids = await search_ids(parent, limit=2, cursor=cursor)

    assert memory_ids == [older_memory["id"], oldest_memory["id"]]


async def test_no_child_id_searches_what_the_caller_can_see(parent, family, child, sibling):
    memory = await create_memory(parent, child)
    await create_memory(parent, child, visibility="friends")
    await create_memory(parent, sibling)

    assert await search_ids(family) == [memory["id"]]


async def test_user_without_children_gets_no_results(parent, child, stranger):
    await create_memory(parent, child)

    assert await search_ids(stranger) == []


async def test_child_of_another_family_is_refused(family, child, sibling):
    response = await family.get("/memories", params={"child_id": [child["id"], sibling["id"]]})

    assert response.status_code == 403


async def test_album_narrows_the_results(parent, child):
    album = await create_album(parent, child)
    memory = await create_memory(parent, child, album_id=album["id"])
    await create_memory(parent, child)

    assert await search_ids(parent, album_id=album["id"]) == [memory["id"]]


@pytest.mark.parametrize(
    ("story", "search_text"),
    [
        ("Fed the ducks at the park", "  PARK,   duck "),
        ("First day at the Crèche", "creche"),
        ("First day at the creche", "cre\N{COMBINING GRAVE ACCENT}che"),
        ("At Nan’s house", "nan's"),
        ("Auf der Straße in Łódź", "strasse lodz"),
        ("Первая ЁЛКА", "елка"),
        ("Πρώτο μπάνιο", "ΜΠΑΝΙΟ"),
        ("今天第一次走路", "走路"),
        ("처음으로 걸었어요", "걸었"),
        ("مَرْحَبًا", "مرحبا"),
        ("Bath time ❤️", "❤"),
        ("Ate 100% of it", "100%"),
        ("Saved in C:\\photos", "\\photos"),
    ],
)
async def test_story_matches(story, search_text, parent, child):
    memory = await create_memory(parent, child, story=story)
    await create_memory(parent, child, story="Unrelated")

    assert await search_ids(parent, search_text=search_text) == [memory["id"]]


@pytest.mark.parametrize("search_text", ["%", "_", "d_cks", "ducks swans", "' OR 1=1 --"])
async def test_story_does_not_match(search_text, parent, child):
    await create_memory(parent, child, story="Fed the ducks")

    assert await search_ids(parent, search_text=search_text) == []


async def test_edited_story_is_searchable(parent, child):
    memory = await create_memory(parent, child, story="Ducks")

    await parent.patch(f"/memories/{memory['id']}", json={"story": "Swans"})

    assert await search_ids(parent, search_text="swans") == [memory["id"]]


@pytest.mark.parametrize(
    ("start_date", "end_date", "expected_status"),
    [
        ("2024-05-11", "2024-05-10", 422),
        ("2004-02-29", "2024-02-29", 200),
        ("2004-02-29", "2024-03-01", 422),
        ("2080-02-29", "2100-02-28", 200),
    ],
)
async def test_range_is_ordered_and_at_most_20_years(start_date, end_date, expected_status, parent):
    response = await parent.get("/memories", params={"from": start_date, "to": end_date})

    assert response.status_code == expected_status
