import asyncio

import pytest

from tests.support.record_book import (
    build_answer_path,
    create_answer,
    list_answers,
    put_answer,
    put_answer_photo,
)
from tests.support.responses import get_error, get_sorted_status_codes


@pytest.fixture
async def stale_revision(parent, co_parent, child):
    answer = await create_answer(parent, child)
    await create_answer(co_parent, child, "From a film.")
    return answer["revision"]


async def test_current_revision_is_accepted(parent, child):
    answer = await create_answer(parent, child)

    response = await put_answer(parent, child, "Edited", expected_revision=answer["revision"])

    assert response.json()["text"] == "Edited"


async def test_stale_revision_returns_the_current_answer(parent, child, stale_revision):
    response = await put_answer(parent, child, "Edited", expected_revision=stale_revision)

    assert get_error(response) == (409, "answer_changed")
    assert response.json()["current_answer"]["text"] == "From a film."
    assert response.json()["current_answer"]["updated_by_name"] == "Dad"


async def test_stale_revision_changes_nothing(parent, child, stale_revision):
    await put_answer(parent, child, "Edited", expected_revision=stale_revision)

    [answer] = await list_answers(parent, child)
    assert answer["text"] == "From a film."


async def test_save_without_a_revision_is_unconditional(parent, co_parent, child):
    await create_answer(co_parent, child)

    response = await put_answer(parent, child, "Edited")

    assert response.json()["text"] == "Edited"


async def test_one_of_two_simultaneous_first_answers_conflicts(parent, co_parent, child):
    responses = await asyncio.gather(
        put_answer(parent, child, "From a song.", expected_revision="none"),
        put_answer(co_parent, child, "From a film.", expected_revision="none"),
    )

    assert get_sorted_status_codes(responses) == [200, 409]


async def test_new_photo_changes_the_revision(parent, co_parent, child):
    answer = await create_answer(parent, child)
    await put_answer_photo(co_parent, child)

    response = await put_answer_photo(parent, child, expected_revision=answer["revision"])

    assert response.status_code == 409


@pytest.mark.parametrize("subpath", ["", "/photo"])
async def test_stale_revision_cannot_delete(parent, child, stale_revision, subpath):
    response = await parent.delete(
        build_answer_path(child) + subpath, params={"expected_revision": stale_revision}
    )

    assert response.status_code == 409


async def test_edit_of_an_answer_deleted_meanwhile_is_saved(parent, co_parent, child):
    answer = await create_answer(parent, child)
    await co_parent.delete(build_answer_path(child))

    response = await put_answer(parent, child, "Edited", expected_revision=answer["revision"])

    assert response.json()["text"] == "Edited"


async def test_follower_cannot_read_an_answer_through_a_conflict(family, child, stale_revision):
    response = await put_answer(family, child, expected_revision=stale_revision)

    assert response.status_code == 403
