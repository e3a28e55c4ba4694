import pytest

from tests.support.locks import race_requests
from tests.support.memories import create_memory, create_photo_memory, get_memory, patch_memory
from tests.support.responses import get_error, get_sorted_status_codes

EDIT = {"story": "Two leaves", "expected_story": "A leaf"}


@pytest.fixture
async def memory(parent, child):
    return await create_memory(parent, child, story="A leaf")


@pytest.fixture
async def changed_memory(co_parent, memory):
    return (await patch_memory(co_parent, memory, story="Her first autumn")).json()


async def test_edit_of_the_expected_story_is_saved(parent, memory):
    response = await patch_memory(parent, memory, **EDIT)

    assert response.json()["story"] == "Two leaves"


async def test_stale_edit_is_refused(parent, changed_memory):
    response = await patch_memory(parent, changed_memory, **EDIT)

    assert get_error(response) == (409, "story_changed")


async def test_refusal_includes_the_current_memory(parent, changed_memory):
    response = await patch_memory(parent, changed_memory, **EDIT)

    assert response.json()["current_memory"] == changed_memory


async def test_stale_edit_changes_no_field(parent, changed_memory):
    await patch_memory(parent, changed_memory, **EDIT, visibility="parents")

    assert await get_memory(parent, changed_memory) == changed_memory


async def test_edit_that_began_from_an_empty_story_can_be_stale(parent, memory):
    response = await patch_memory(parent, memory, story="Two leaves", expected_story="")

    assert get_error(response) == (409, "story_changed")


async def test_one_of_two_simultaneous_edits_is_refused(parent, co_parent, memory, database):
    responses = await race_requests(
        database,
        patch_memory(parent, memory, **EDIT),
        patch_memory(co_parent, memory, story="Her first autumn", expected_story="A leaf"),
        written_table="memories",
    )

    assert get_sorted_status_codes(responses) == [200, 409]


async def test_edit_can_be_repeated(parent, memory):
    await patch_memory(parent, memory, **EDIT)

    assert (await patch_memory(parent, memory, **EDIT)).status_code == 200


async def test_story_that_was_emptied_is_no_conflict(parent, child):
    memory = await create_photo_memory(parent, child, story="")

    assert (await patch_memory(parent, memory, **EDIT)).status_code == 200


async def test_edit_without_expected_story_is_unconditional(parent, changed_memory):
    response = await patch_memory(parent, changed_memory, story="Two leaves")

    assert response.json()["story"] == "Two leaves"


async def test_edit_of_another_field_is_no_conflict(parent, changed_memory):
    response = await patch_memory(
        parent, changed_memory, taken_on="2024-05-11", expected_story="A leaf"
    )

    assert response.status_code == 200


async def test_stale_edit_of_a_hidden_memory_reveals_nothing(parent, family, child):
    memory = await create_memory(parent, child, visibility="parents")

    assert get_error(await patch_memory(family, memory, **EDIT)) == (403, "forbidden")
