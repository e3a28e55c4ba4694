"""No route's query count grows with its result. The OpenAPI document supplies the list routes."""

import pytest

from dandle.app import create_api
from dandle.clock import get_current_time
from dandle.record_book.questions import QUESTIONS
from tests.support.children import create_child
from tests.support.growth import create_growth_entry
from tests.support.invites import create_invite_code
from tests.support.memories import (
    create_album,
    create_comment,
    create_photo_memory,
    like_memory,
    upload_media,
)
from tests.support.record_book import build_answer_path
from tests.support.vaccinations import create_vaccine_dose

# These return bundled data, whose size is fixed.
STATIC_LIST_PATHS = {"/record-questions", "/children/{child_id}/vaccine-schedules"}


def find_list_paths():
    paths = []
    for path, operations in create_api().openapi()["paths"].items():
        response = str(operations.get("get", {}).get("responses", {}).get("200"))
        if ("/ItemList_" in response or "/Page_" in response) and path not in STATIC_LIST_PATHS:
            paths.append(path)
    return paths


@pytest.fixture
async def memory(parent, child):
    return await create_photo_memory(parent, child)


@pytest.fixture
def add_row_to_every_list(parent, child, memory, create_member):
    today = get_current_time().date()

    async def add_memories(row_number):
        album = await create_album(parent, child)
        anniversary = today.replace(year=today.year - 4 * row_number).isoformat()
        await create_photo_memory(parent, child, taken_on=anniversary, album_id=album["id"])
        await create_photo_memory(parent, child, taken_on=f"2024-05-0{row_number}")
        await parent.delete(f"/memories/{(await create_photo_memory(parent, child))['id']}")
        await upload_media(parent, memory, position=row_number)

    async def add_rows(row_number):
        await add_memories(row_number)
        await create_child(parent)
        member = await create_member("Relative", role="family")
        await like_memory(member, memory)
        await create_comment(member, memory)
        await create_invite_code(parent, child)
        answer_path = build_answer_path(child, QUESTIONS[row_number].id)
        await parent.put(answer_path, json={"text": "Answer"})
        await create_growth_entry(parent, child, measured_on=f"2024-05-0{row_number}")
        await create_vaccine_dose(parent, child, due_on=today.isoformat())

    return add_rows


@pytest.fixture
def count_rows_and_queries(parent, child, memory, record_queries):
    async def request_and_count(path, list_field):
        url = path.format(child_id=child["id"], memory_id=memory["id"])
        query = {"month": "2024-05"} if path.endswith("/day-counts") else {}
        with record_queries() as statements:
            response = await parent.get(url, params=query)
        return len(response.raise_for_status().json()[list_field]), len(statements)

    return request_and_count


@pytest.mark.parametrize(
    ("path", "list_field"),
    [*((path, "items") for path in find_list_paths()), ("/memories/{memory_id}", "media")],
)
async def test_query_count_is_independent_of_the_row_count(
    path, list_field, add_row_to_every_list, count_rows_and_queries
):
    await add_row_to_every_list(1)
    initial_row_count, initial_query_count = await count_rows_and_queries(path, list_field)

    await add_row_to_every_list(2)
    row_count, query_count = await count_rows_and_queries(path, list_field)

    assert row_count > initial_row_count > 0
    assert query_count == initial_query_count
