import pytest

from tests.support.children import create_child, delete_child
from tests.support.family_records import create_family_records
from tests.support.memories import create_photo_memory
from tests.support.responses import get_field_error_types
from tests.support.storage import list_stored_files
from tests.support.tables import list_populated_tables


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
