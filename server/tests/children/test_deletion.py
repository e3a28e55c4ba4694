import pytest

from tests.support.actors import create_child
from tests.support.family_records import create_family_records
from tests.support.memories import create_photo_memory, list_stored_files
from tests.support.responses import get_field_error_types
from tests.support.tables import list_populated_tables


async def delete_child(actor, child, confirmation_name="Mia"):
    query = {"confirmation_name": confirmation_name}
    return await actor.delete(f"/children/{child['id']}", params=query)


@pytest.mark.parametrize("confirmation_name", ["", "Mi", "Theo"])
async def test_deletion_needs_the_name_of_the_child(parent, child, confirmation_name):
    response = await delete_child(parent, child, confirmation_name)

    assert get_field_error_types(response) == {"confirmation_name": "name_mismatch"}


@pytest.mark.parametrize("typed_name", [" zoë  d'arcy ", "Zoe\u0308 D’Arcy"], ids=ascii)
async def test_name_is_compared_as_people_type_it(parent, typed_name):
    child = await create_child(parent, name="Zoë D'Arcy")

    response = await delete_child(parent, child, typed_name)

    assert response.status_code == 204


async def test_deletion_removes_every_row(parent, co_parent, family, child, database):
    await create_family_records(child, parent=parent, follower=family)

    await delete_child(co_parent, child)

    assert await list_populated_tables(database) == {"users", "auth_sessions"}


async def test_deletion_removes_the_files_of_that_child_only(parent, family, child, settings):
    await create_photo_memory(parent, await create_child(parent, name="Theo"))
    sibling_files = list_stored_files(settings.media_directory)
    await create_family_records(child, parent=parent, follower=family)

    await delete_child(parent, child)

    assert list_stored_files(settings.media_directory) == sibling_files


async def test_deletion_reaches_the_open_apps_of_members(parent, friend, child, push_service):
    await delete_child(parent, child)

    assert {str(sent.user_id) for sent in push_service.sent_events} == {parent.id, friend.id}
