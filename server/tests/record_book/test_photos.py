import pytest

from tests.support.children import delete_child
from tests.support.image_files import build_gps_exif, build_jpeg, parse_image
from tests.support.memberships import end_membership
from tests.support.record_book import (
    build_answer_path,
    create_answer,
    list_answers,
    put_answer_photo,
)
from tests.support.storage import list_stored_files


async def add_photo(actor, child, content=None):
    response = await put_answer_photo(actor, child, content)
    return response.raise_for_status().json()["photo"]


async def test_photo_alone_is_an_answer(parent, child):
    photo = await add_photo(parent, child)

    [answer] = await list_answers(parent, child)
    assert (answer["text"], answer["photo"]["id"]) == ("", photo["id"])


async def test_photo_is_served_without_metadata(parent, anonymous, child):
    photo = await add_photo(parent, child, build_jpeg(exif=build_gps_exif()))

    response = await anonymous.get(photo["url"])

    assert dict(parse_image(response.content).getexif()) == {}


async def test_saving_text_keeps_the_photo(parent, child):
    photo = await add_photo(parent, child)

    answer = await create_answer(parent, child)

    assert answer["photo"]["id"] == photo["id"]


async def test_replacing_the_photo_deletes_the_previous_files(parent, child, settings):
    await add_photo(parent, child)
    previous_files = list_stored_files(settings.media_directory)

    await add_photo(parent, child)

    assert set(previous_files).isdisjoint(list_stored_files(settings.media_directory))


@pytest.mark.parametrize("subpath", ["", "/photo"])
async def test_deletion_removes_the_files(parent, child, settings, subpath):
    await create_answer(parent, child)
    await add_photo(parent, child)

    await parent.delete(build_answer_path(child) + subpath)

    assert list_stored_files(settings.media_directory) == []


async def test_deleting_the_child_removes_the_files(parent, child, settings):
    await add_photo(parent, child)

    await delete_child(parent, child)

    assert list_stored_files(settings.media_directory) == []


async def test_removing_the_photo_cannot_leave_an_empty_answer(parent, child):
    await add_photo(parent, child)

    response = await parent.delete(f"{build_answer_path(child)}/photo")

    assert response.status_code == 422


async def test_damaged_file_leaves_no_answer(parent, child):
    response = await put_answer_photo(parent, child, b"not an image")

    assert response.status_code == 415
    assert await list_answers(parent, child) == []


async def test_follower_cannot_add_a_photo(family, child):
    response = await put_answer_photo(family, child)

    assert response.status_code == 403


async def test_photo_url_stops_working_for_a_removed_parent(parent, co_parent, anonymous, child):
    photo = await add_photo(co_parent, child)
    await end_membership(parent, co_parent)

    response = await anonymous.get(photo["url"])

    assert response.status_code == 403
