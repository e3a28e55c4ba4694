import pytest

from tests.support.memories import create_album, create_memory, create_photo_memory, get_memory
from tests.support.responses import get_ids, list_items


@pytest.fixture
async def album(parent, child):
    return await create_album(parent, child)


@pytest.fixture
def album_path(album):
    return f"/albums/{album['id']}"


@pytest.fixture
async def newest_photo(parent, child, album):
    return await create_photo_memory(parent, child, album_id=album["id"], taken_on="2024-06-01")


@pytest.fixture
async def chosen_cover(parent, child, album, album_path):
    """An older photo, for parents only."""
    memory = await create_photo_memory(parent, child, album_id=album["id"], visibility="parents")
    (await parent.patch(album_path, json={"cover_memory_id": memory["id"]})).raise_for_status()
    return memory


async def get_cover_ids(actor, album_path):
    album = (await actor.get(album_path)).json()
    return album["cover_memory_id"], album["cover_media"]["id"]


async def test_new_album_is_empty(parent, child):
    album = await create_album(parent, child, "  Firsts ")

    assert (album["title"], album["memory_count"], album["cover_media"]) == ("Firsts", 0, None)


@pytest.mark.parametrize("title", ["", "   ", "a" * 61, None])
async def test_invalid_title_is_refused(title, parent, album_path):
    assert (await parent.patch(album_path, json={"title": title})).status_code == 422


async def test_any_parent_renames_an_album(co_parent, album_path):
    response = await co_parent.patch(album_path, json={"title": "Holidays"})

    assert response.json()["title"] == "Holidays"


async def test_albums_are_listed_newest_first(parent, child, album):
    newer_album = await create_album(parent, child)

    albums = await list_items(parent, f"/children/{child['id']}/albums")

    assert get_ids(albums) == [newer_album["id"], album["id"]]


async def test_follower_cannot_create_an_album(family, child):
    response = await family.post(f"/children/{child['id']}/albums", json={"title": "Mine"})

    assert response.status_code == 403


@pytest.mark.usefixtures("newest_photo")
@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_follower_cannot_change_a_visible_album(method, family, album_path):
    response = await family.request(method, album_path, json={"title": "Mine"})

    assert response.status_code == 403


async def test_deleting_an_album_keeps_its_memories(parent, album_path, chosen_cover):
    await parent.delete(album_path)

    assert (await get_memory(parent, chosen_cover))["album_id"] is None


@pytest.mark.usefixtures("chosen_cover")
async def test_follower_sees_no_album_without_a_visible_memory(family, child):
    assert await list_items(family, f"/children/{child['id']}/albums") == []


@pytest.mark.usefixtures("chosen_cover", "newest_photo")
async def test_count_includes_only_visible_ready_memories(parent, family, child, album, album_path):
    await create_memory(parent, child, album_id=album["id"], media_count=1)

    assert (await parent.get(album_path)).json()["memory_count"] == 2
    assert (await family.get(album_path)).json()["memory_count"] == 1


async def test_default_cover_is_the_newest_memory_with_media(
    parent, child, album, album_path, newest_photo
):
    await create_photo_memory(parent, child, album_id=album["id"], taken_on="2024-02-01")
    await create_memory(parent, child, album_id=album["id"], taken_on="2024-07-01")

    assert await get_cover_ids(parent, album_path) == (None, newest_photo["cover_media"]["id"])


@pytest.mark.usefixtures("newest_photo")
async def test_chosen_cover_replaces_the_default(parent, album_path, chosen_cover):
    expected_ids = (chosen_cover["id"], chosen_cover["cover_media"]["id"])

    assert await get_cover_ids(parent, album_path) == expected_ids


@pytest.mark.usefixtures("chosen_cover")
async def test_follower_gets_the_default_for_a_hidden_cover(family, album_path, newest_photo):
    assert await get_cover_ids(family, album_path) == (None, newest_photo["cover_media"]["id"])


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_cover_that_leaves_the_album_is_replaced_by_the_default(
    method, parent, album_path, chosen_cover, newest_photo
):
    await parent.request(method, f"/memories/{chosen_cover['id']}", json={"album_id": None})

    assert await get_cover_ids(parent, album_path) == (None, newest_photo["cover_media"]["id"])


async def test_cover_must_be_in_the_album(parent, child, album_path):
    memory = await create_photo_memory(parent, child)

    response = await parent.patch(album_path, json={"cover_memory_id": memory["id"]})

    assert response.status_code == 422
