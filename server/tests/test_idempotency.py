"""Every route that creates a record of a child, when a request repeats an id."""

from dataclasses import dataclass

import pytest

from tests.support.actors import Actor
from tests.support.children import create_child
from tests.support.locks import race_requests
from tests.support.memories import create_memory
from tests.support.responses import get_error, get_sorted_status_codes, list_items

ROW_ID = "0b9f6c1e-5a47-4d2b-8c3e-7f1a2d4e6b58"


@dataclass(frozen=True)
class Resource:
    table_name: str
    list_path: str
    fields: dict
    edited_fields: dict
    create_path: str | None = None


RESOURCES = [
    Resource("albums", "/children/{child_id}/albums", {"title": "Sumer"}, {"title": "Summer"}),
    Resource("comments", "/memories/{memory_id}/comments", {"body": "Lovly"}, {"body": "Lovely"}),
    Resource(
        "growth_entries",
        "/children/{child_id}/growth-entries",
        {"measured_on": "2024-09-15", "weight_kg": 69},
        {"measured_on": "2024-09-16", "weight_kg": None, "height_cm": 69},
    ),
    Resource(
        "vaccine_doses",
        "/children/{child_id}/vaccine-doses",
        {"name": "Flu", "due_on": "2025-03-29"},
        {"name": "Flu", "due_on": "2025-04-29", "note": "At the nursery"},
    ),
    Resource(
        "invites",
        "/children/{child_id}/invites",
        {"role": "parent"},
        {"role": "friend"},
        create_path="/invites",
    ),
]


@dataclass(frozen=True)
class Collection:
    """The rows of resource that belong to one child, or to one memory of that child."""

    resource: Resource
    actor: Actor
    owner_ids: dict

    async def post_row(self, fields):
        path = (self.resource.create_path or self.resource.list_path).format(**self.owner_ids)
        return await self.actor.post(path, json={"id": ROW_ID} | self.owner_ids | fields)

    async def create_row(self):
        return (await self.post_row(self.resource.fields)).raise_for_status().json()

    async def list_rows(self):
        return await list_items(self.actor, self.resource.list_path.format(**self.owner_ids))


async def create_collection(resource, actor):
    child = await create_child(actor)
    memory = await create_memory(actor, child)
    return Collection(resource, actor, {"child_id": child["id"], "memory_id": memory["id"]})


@pytest.fixture(params=RESOURCES, ids=lambda resource: resource.table_name)
def resource(request):
    return request.param


@pytest.fixture
async def collection(resource, parent):
    return await create_collection(resource, parent)


@pytest.fixture(params=["sibling", "other_family"])
async def other_collection(request, resource, parent, stranger):
    actors_by_case = {"sibling": parent, "other_family": stranger}
    return await create_collection(resource, actors_by_case[request.param])


async def test_repeated_request_returns_the_existing_row(collection):
    row = await collection.create_row()

    repeated_row = await collection.create_row()

    assert await collection.list_rows() == [row] == [repeated_row]


async def test_repeat_with_edited_values_replaces_them(resource, collection):
    await collection.create_row()

    await collection.post_row(resource.edited_fields)

    [row] = await collection.list_rows()
    assert row.items() >= resource.edited_fields.items()


async def test_concurrent_repeats_both_succeed(resource, collection, database):
    responses = await race_requests(
        database,
        collection.post_row(resource.fields),
        collection.post_row(resource.edited_fields),
        written_table=resource.table_name,
    )

    assert get_sorted_status_codes(responses) == [201, 201]


async def test_id_of_a_row_of_another_child_is_refused(resource, collection, other_collection):
    await collection.create_row()

    response = await other_collection.post_row(resource.edited_fields)

    assert get_error(response) == (403, "forbidden")


async def test_id_of_a_row_of_another_child_changes_nothing(resource, collection, other_collection):
    row = await collection.create_row()

    await other_collection.post_row(resource.edited_fields)

    assert await collection.list_rows() == [row]
