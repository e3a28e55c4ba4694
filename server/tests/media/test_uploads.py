import asyncio
from uuid import uuid4

import pytest
from PIL import Image

from dandle.media import uploads
from tests.support.image_files import build_gps_exif, build_jpeg, encode_image, parse_image
from tests.support.locks import race_requests
from tests.support.memories import create_memory, create_photo_memory, get_memory, upload_media
from tests.support.responses import get_error, get_ids
from tests.support.storage import list_stored_files
from tests.support.video_files import build_video


@pytest.fixture
async def pending_memory(parent, child):
    return await create_memory(parent, child, media_count=2)


async def test_photo_is_served_resized(parent, pending_memory):
    media_item = (await upload_media(parent, pending_memory, build_jpeg((3000, 1500)))).json()

    image = parse_image((await parent.get(media_item["url"])).content)
    assert image.size == (media_item["width"], media_item["height"]) == (2048, 1024)


async def test_photo_is_served_without_its_location(parent, pending_memory):
    content = build_jpeg(exif=build_gps_exif())

    media_item = (await upload_media(parent, pending_memory, content)).json()

    image = parse_image((await parent.get(media_item["url"])).content)
    assert dict(image.getexif()) == {}


async def test_video_is_described_with_its_upright_size_and_duration(parent, pending_memory):
    content = build_video(duration_s=3, rotation=90)

    media_item = (await upload_media(parent, pending_memory, content)).json()

    expected_fields = {"kind": "video", "width": 96, "height": 64, "duration_s": 3}
    assert media_item.items() >= expected_fields.items()


async def test_first_item_makes_the_memory_uploading(parent, pending_memory):
    await upload_media(parent, pending_memory)

    assert (await get_memory(parent, pending_memory))["upload_state"] == "uploading"


async def test_concurrent_last_items_make_the_memory_ready(parent, pending_memory, database):
    await race_requests(
        database,
        upload_media(parent, pending_memory, position=0),
        upload_media(parent, pending_memory, position=1),
        written_table="media_items",
    )

    assert (await get_memory(parent, pending_memory))["upload_state"] == "ready"


async def test_items_are_ordered_by_position(parent, pending_memory):
    second_item = (await upload_media(parent, pending_memory, position=1)).json()
    first_item = (await upload_media(parent, pending_memory, position=0)).json()

    memory = await get_memory(parent, pending_memory)

    assert get_ids(memory["media"]) == [first_item["id"], second_item["id"]]
    assert memory["cover_media"]["id"] == first_item["id"]


async def test_file_without_id_and_position_is_appended(parent, pending_memory):
    await upload_media(parent, pending_memory, position=4)

    response = await parent.post(
        f"/memories/{pending_memory['id']}/media", files={"file": build_jpeg()}
    )

    assert response.json()["position"] == 5


async def test_repeated_upload_stores_one_item(parent, pending_memory, settings):
    media_id = str(uuid4())

    responses = await asyncio.gather(
        upload_media(parent, pending_memory, media_id=media_id),
        upload_media(parent, pending_memory, media_id=media_id),
    )

    assert [response.status_code for response in responses] == [201, 201]
    assert get_ids((await get_memory(parent, pending_memory))["media"]) == [media_id]
    assert len(list_stored_files(settings.media_directory)) == 2


async def test_item_id_of_another_memory_is_refused(parent, child, pending_memory):
    other_item = (await create_photo_memory(parent, child))["media"][0]

    response = await upload_media(parent, pending_memory, media_id=other_item["id"])

    assert response.status_code == 403
    assert (await parent.get(other_item["url"])).status_code == 200


@pytest.mark.parametrize(
    ("build_content", "expected_status", "expected_code"),
    [
        pytest.param(lambda: b"", 415, "unsupported_media", id="empty"),
        pytest.param(lambda: b"%PDF-1.7 document", 415, "unsupported_media", id="not media"),
        pytest.param(lambda: build_jpeg((900, 600))[:-900], 415, "damaged_media", id="cut image"),
        pytest.param(lambda: build_video()[:500], 415, "damaged_media", id="cut video"),
        pytest.param(lambda: build_video(duration_s=200), 413, "video_too_long", id="long video"),
        pytest.param(
            lambda: encode_image(Image.new("1", (9000, 9000)), "PNG"),
            413,
            "image_too_large",
            id="81 megapixels",
        ),
    ],
)
async def test_refused_file_leaves_no_row_or_file(
    build_content, expected_status, expected_code, parent, pending_memory, settings
):
    response = await upload_media(parent, pending_memory, build_content())

    assert get_error(response) == (expected_status, expected_code)
    assert (await get_memory(parent, pending_memory))["media"] == []
    assert list_stored_files(settings.media_directory) == []


async def test_upload_may_exceed_the_limit_of_json_bodies(parent, pending_memory):
    response = await upload_media(parent, pending_memory, build_jpeg() + bytes(2_000_000))

    assert response.status_code == 201


async def test_declared_length_over_the_limit_is_refused(parent, pending_memory):
    response = await parent.post(
        f"/memories/{pending_memory['id']}/media",
        headers={
            "Content-Type": "multipart/form-data; boundary=boundary",
            "Content-Length": str(201 * 1024 * 1024),
        },
    )

    assert get_error(response) == (413, "too_large")


async def test_file_one_byte_over_the_limit_is_refused(parent, pending_memory, monkeypatch):
    monkeypatch.setattr(uploads, "MAX_FILE_BYTES", len(build_jpeg()) - 1)

    response = await upload_media(parent, pending_memory, build_jpeg())

    assert response.status_code == 413


async def test_invalid_form_names_each_field(parent, pending_memory):
    response = await parent.post(
        f"/memories/{pending_memory['id']}/media",
        data={"file": "text", "id": "1", "position": "-1"},
    )

    locations = [error["loc"] for error in response.json()["detail"]]
    assert locations == [["body", "file"], ["body", "id"], ["body", "position"]]


async def test_body_is_not_read_before_authorization(stranger, pending_memory):
    async def fail_when_read():
        pytest.fail("the request body was read")
        yield b""

    response = await stranger.post(
        f"/memories/{pending_memory['id']}/media",
        headers={"Content-Type": "multipart/form-data; boundary=boundary"},
        content=fail_when_read(),
    )

    assert response.status_code == 403


async def test_no_connection_is_held_while_the_body_is_received(parent, pending_memory, database):
    connection_counts = []

    async def record_connection_count():
        connection_counts.append(database.engine.pool.checkedout())
        yield b"--boundary--"

    await parent.post(
        f"/memories/{pending_memory['id']}/media",
        headers={"Content-Type": "multipart/form-data; boundary=boundary"},
        content=record_connection_count(),
    )

    assert connection_counts == [0]
