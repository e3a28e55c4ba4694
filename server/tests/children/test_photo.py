import pytest

from tests.support.children import put_child_photo
from tests.support.memberships import end_membership
from tests.support.storage import list_stored_files


async def get_photo(actor, child):
    return (await actor.get(f"/children/{child['id']}")).json()["photo"]


@pytest.fixture
async def photo(parent, child):
    return (await put_child_photo(parent, child)).raise_for_status().json()["photo"]


@pytest.mark.usefixtures("photo")
async def test_follower_downloads_the_photo(friend, anonymous, child):
    response = await anonymous.get((await get_photo(friend, child))["thumbnail_url"])

    assert (response.status_code, response.headers["Content-Type"]) == (200, "image/jpeg")


@pytest.mark.usefixtures("photo")
async def test_photo_url_stops_working_when_its_member_is_removed(parent, friend, anonymous, child):
    url = (await get_photo(friend, child))["url"]

    await end_membership(parent, friend)

    assert (await anonymous.get(url)).status_code == 403


async def test_new_photo_gets_a_new_id(parent, child, photo):
    response = await put_child_photo(parent, child)

    assert response.json()["photo"]["id"] != photo["id"]


@pytest.mark.usefixtures("photo")
async def test_replacing_the_photo_deletes_the_old_files(parent, child, settings):
    old_files = list_stored_files(settings.media_directory)

    await put_child_photo(parent, child)

    assert [path.exists() for path in old_files] == [False, False]


async def test_refused_file_keeps_the_current_photo(parent, child, photo):
    response = await put_child_photo(parent, child, b"not an image")

    assert response.status_code == 415
    assert (await get_photo(parent, child))["id"] == photo["id"]


@pytest.mark.usefixtures("photo")
async def test_deleting_the_photo_deletes_its_files(parent, child, settings):
    await parent.delete(f"/children/{child['id']}/photo")

    assert await get_photo(parent, child) is None
    assert list_stored_files(settings.media_directory) == []
