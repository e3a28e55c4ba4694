import pytest
from PIL import ExifTags

from dandle.exports import archive as archive_module
from tests.support.children import create_child
from tests.support.exports import ExportPage, download_archive, list_media_paths, read_album
from tests.support.image_files import build_jpeg, parse_image
from tests.support.memories import (
    create_album,
    create_comment,
    create_memory,
    create_photo_memory,
    like_memory,
    upload_media,
)
from tests.support.responses import get_ids
from tests.support.storage import list_stored_files
from tests.support.video_files import build_video

HTML_STORY = '<script>alert("Mia")</script> & <img src=x>\n👶'
JPEG_START_OF_SCAN = b"\xff\xda"


def strip_jpeg_headers(name, content):
    return content.partition(JPEG_START_OF_SCAN)[2] if name.endswith(".jpg") else content


@pytest.fixture
async def memories(parent, family, child):
    album = await create_album(parent, child, "Days out")
    photo_memory = await create_photo_memory(
        parent, child, media_count=2, story=HTML_STORY, album_id=album["id"]
    )
    await like_memory(family, photo_memory)
    await create_comment(family, photo_memory, "That little hat!")
    video_memory = await create_memory(parent, child, media_count=1, taken_on="2025-01-02")
    (await upload_media(parent, video_memory, build_video())).raise_for_status()
    note = await create_memory(parent, child, visibility="parents", taken_on="2023-11-01")
    return [note, photo_memory, video_memory]


@pytest.fixture
async def baby_book(parent, child):
    child_path = f"/children/{child['id']}"
    answer_path = f"{child_path}/record-answers/arrival-first-hold"
    files = {"file": ("photo.jpg", build_jpeg(), "image/jpeg")}
    answer = {"text": "Quiet and warm", "answered_on": "2024-01-15"}
    entry = {"measured_on": "2024-09-15", "weight_kg": 8.2}
    dose = {"name": "MenB", "due_on": "2024-03-11", "given_on": "2024-03-12", "note": "Left leg"}
    (await parent.put(f"{child_path}/photo", files=files)).raise_for_status()
    (await parent.put(answer_path, json=answer)).raise_for_status()
    (await parent.put(f"{answer_path}/photo", files=files)).raise_for_status()
    (await parent.post(f"{child_path}/growth-entries", json=entry)).raise_for_status()
    (await parent.post(f"{child_path}/vaccine-doses", json=dose)).raise_for_status()


@pytest.fixture
async def full_archive(parent, child, memories, baby_book):
    return await download_archive(parent, child)


async def test_media_has_dated_paths(full_archive):
    assert list_media_paths(full_archive) == [
        "media/profile.jpg",
        "media/record-book/arrival-first-hold.jpg",
        "media/2024/05/2024-05-10_001.jpg",
        "media/2024/05/2024-05-10_002.jpg",
        "media/2025/01/2025-01-02_001.mp4",
    ]


async def test_archive_holds_every_stored_file_without_reencoding(full_archive, settings):
    stored_paths = list_stored_files(settings.media_directory)
    exported_names = set(full_archive.namelist()) - {"album.json", "index.html"}

    assert sorted(strip_jpeg_headers(name, full_archive.read(name)) for name in exported_names) == (
        sorted(strip_jpeg_headers(path.name, path.read_bytes()) for path in stored_paths)
    )


async def test_json_holds_every_record(full_archive, memories):
    album = read_album(full_archive)

    assert get_ids(album["memories"]) == get_ids(memories)
    photo_memory = album["memories"][1]
    assert photo_memory["story"] == HTML_STORY
    assert photo_memory["album_id"] == album["albums"][0]["id"]
    assert photo_memory["media"][1]["path"] == "media/2024/05/2024-05-10_002.jpg"
    assert photo_memory["comments"][0]["body"] == "That little hat!"
    assert photo_memory["likes"][0]["author"]["display_name"] == "Grandma"
    assert album["child"]["photo"]["path"] == "media/profile.jpg"
    assert [member["display_name"] for member in album["members"]] == ["Mum", "Grandma"]
    assert album["record_answers"][0]["text"] == "Quiet and warm"
    assert album["growth_entries"][0]["weight_kg"] == 8.2
    assert album["vaccine_doses"][0]["given_on"] == "2024-03-12"


async def test_json_has_no_contact_details(full_archive, family):
    assert family.email not in full_archive.read("album.json").decode()


async def test_json_has_no_storage_keys(full_archive):
    assert "_key" not in full_archive.read("album.json").decode()


async def test_page_shows_every_record(full_archive):
    page = ExportPage(full_archive)

    assert "First steps" in page.text
    assert "That little hat!" in page.text
    assert "Days out" in page.text
    assert "Quiet and warm" in page.text
    assert "8.2 kg" in page.text
    assert "Left leg" in page.text


async def test_page_shows_html_in_a_story_as_text(full_archive):
    page = ExportPage(full_archive)

    assert HTML_STORY in page.text
    assert "script" not in page.tag_names


async def test_page_links_to_every_file_and_to_nothing_outside(full_archive):
    page = ExportPage(full_archive)

    assert set(list_media_paths(full_archive)) <= page.file_urls <= set(full_archive.namelist())


async def test_every_fragment_link_of_the_page_has_a_target(full_archive):
    page = ExportPage(full_archive)

    assert page.fragment_ids <= page.element_ids


@pytest.mark.parametrize(
    ("taken_on", "expected_timestamp"),
    [("2024-05-10", "2024:05:10 12:00:00"), ("1965-02-03", "1965:02:03 12:00:00")],
)
async def test_photo_carries_its_capture_date(parent, child, taken_on, expected_timestamp):
    await create_photo_memory(parent, child, taken_on=taken_on)

    archive = await download_archive(parent, child)

    exif = parse_image(archive.read(list_media_paths(archive)[0])).getexif()
    assert exif.get_ifd(ExifTags.IFD.Exif)[ExifTags.Base.DateTimeOriginal] == expected_timestamp


async def test_file_numbers_continue_across_memories_and_batches(parent, child, monkeypatch):
    monkeypatch.setattr(archive_module, "MEMORY_BATCH_SIZE", 1)
    await create_photo_memory(parent, child)
    await create_photo_memory(parent, child)

    archive = await download_archive(parent, child)

    assert list_media_paths(archive) == [
        "media/2024/05/2024-05-10_001.jpg",
        "media/2024/05/2024-05-10_002.jpg",
    ]


async def test_deleted_unfinished_and_sibling_memories_are_omitted(parent, child):
    deleted_memory = await create_photo_memory(parent, child)
    await parent.delete(f"/memories/{deleted_memory['id']}")
    await create_memory(parent, child, media_count=1)
    await create_photo_memory(parent, await create_child(parent, name="Leo"))

    archive = await download_archive(parent, child)

    assert archive.namelist() == ["album.json", "index.html"]
    assert read_album(archive)["memories"] == []


async def test_album_does_not_refer_to_a_deleted_cover(parent, child):
    album = await create_album(parent, child)
    cover = await create_photo_memory(parent, child, album_id=album["id"])
    await parent.patch(f"/albums/{album['id']}", json={"cover_memory_id": cover["id"]})
    await parent.delete(f"/memories/{cover['id']}")

    archive = await download_archive(parent, child)

    assert read_album(archive)["albums"][0]["cover_memory_id"] is None


async def test_page_labels_a_memory_before_the_birth_by_pregnancy_week(parent, child):
    await create_memory(parent, child, taken_on="2023-11-13")

    archive = await download_archive(parent, child)

    assert "Week 31" in ExportPage(archive).text


async def test_missing_file_is_reported_and_the_rest_is_exported(
    parent, child, settings, execute_owner_sql
):
    await create_photo_memory(parent, child, media_count=2)
    result = await execute_owner_sql("SELECT object_key FROM media_items WHERE position = 0")
    (settings.media_directory / "files" / result.scalar_one()).unlink()

    archive = await download_archive(parent, child)

    media = read_album(archive)["memories"][0]["media"]
    assert [item["path"] for item in media] == [None, "media/2024/05/2024-05-10_002.jpg"]
    assert "no longer on the server" in ExportPage(archive).text


async def test_page_of_an_expected_child_shows_the_due_date(parent):
    child = await create_child(parent, birth_date=None, due_date="2024-06-01")

    archive = await download_archive(parent, child)

    assert "Due 1 June 2024" in ExportPage(archive).text
