"""No route's query count grows with its result. The OpenAPI document supplies the list routes."""

from datetime import timedelta

import pytest

from dandle.app import create_api
from dandle.clock import get_current_time
from dandle.record_book.questions import QUESTIONS
from tests.support.actors import create_child
from tests.support.memories import create_album, create_photo_memory, upload_media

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
    child_path = f"/children/{child['id']}"
    memory_path = f"/memories/{memory['id']}"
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
        await member.put(f"{memory_path}/like")
        await member.post(f"{memory_path}/comments", json={"body": "Lovely"})
        await parent.post("/invites", json={"child_id": child["id"], "role": "family"})
        answer_path = f"{child_path}/record-answers/{QUESTIONS[row_number].id}"
        await parent.put(answer_path, json={"text": "Answer"})
        entry = {"measured_on": f"2024-05-0{row_number}", "weight_kg": 6}
        await parent.post(f"{child_path}/growth-entries", json=entry)
        dose = {"name": "Dose", "due_on": (today + timedelta(days=row_number)).isoformat()}
        await parent.post(f"{child_path}/vaccine-doses", json=dose)

    return add_rows


@pytest.fixture
def count_rows_and_queries(parent, child, memory, record_queries):
    async def count(path, list_field):
        url = path.format(child_id=child["id"], memory_id=memory["id"])
        query = {"month": "2024-05"} if path.endswith("/day-counts") else {}
        with record_queries() as statements:
            response = await parent.get(url, params=query)
        return len(response.raise_for_status().json()[list_field]), len(statements)

    return count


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
