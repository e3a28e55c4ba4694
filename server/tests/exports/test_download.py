from uuid import UUID

import pytest
from anyio import to_thread

from dandle.errors import ForbiddenError
from dandle.exports import archive
from tests.support.children import create_child
from tests.support.exports import create_export_url
from tests.support.memberships import end_membership
from tests.support.memories import create_memory, create_photo_memory


@pytest.fixture
async def memory_stream(parent, co_parent, child, database, monkeypatch):
    """The co-parent's stream of two batches, paused after the first."""
    monkeypatch.setattr(archive, "MEMORY_BATCH_SIZE", 1)
    memories = [await create_memory(parent, child), await create_memory(parent, child)]
    stream = archive.generate_memories(
        database,
        user_id=UUID(co_parent.id),
        child_id=UUID(child["id"]),
        memory_ids=[UUID(memory["id"]) for memory in memories],
    )
    await to_thread.run_sync(next, stream)
    return stream


async def test_link_works_without_an_authorization_header(parent, child, anonymous):
    response = await anonymous.get(await create_export_url(parent, child))

    assert (response.status_code, response.headers["Content-Type"]) == (200, "application/zip")


async def test_archive_is_not_compressed_again(parent, child):
    response = await parent.get(await create_export_url(parent, child))

    assert "Content-Encoding" not in response.raise_for_status().headers


async def test_child_name_is_encoded_in_the_file_name(parent):
    child = await create_child(parent, name='Zoë "Z"/;')

    response = await parent.get(await create_export_url(parent, child))

    expected_prefix = "attachment; filename*=UTF-8''Zo%C3%AB%20%22Z%22%2F%3B%20-%20Dandle"
    assert response.headers["Content-Disposition"].startswith(expected_prefix)


async def test_follower_cannot_create_a_link(family, child):
    response = await family.post(f"/children/{child['id']}/export")

    assert response.status_code == 403


async def test_link_expires_after_ten_minutes(parent, child, anonymous, advance_clock):
    url = await create_export_url(parent, child)

    advance_clock(minutes=10)
    response = await anonymous.get(url)

    assert response.status_code == 403


async def test_link_stops_working_when_its_parent_is_removed(parent, co_parent, child, anonymous):
    url = await create_export_url(co_parent, child)

    await end_membership(parent, co_parent)

    assert (await anonymous.get(url)).status_code == 403


async def test_link_does_not_open_a_sibling(parent, child, anonymous):
    sibling = await create_child(parent, name="Leo")
    url = await create_export_url(parent, child)

    response = await anonymous.get(url.replace(child["id"], sibling["id"]))

    assert response.status_code == 403


async def test_paused_stream_holds_no_connection(memory_stream, database):
    assert database.engine.pool.checkedout() == 0


async def test_removal_ends_a_stream_that_has_started(parent, co_parent, memory_stream):
    await end_membership(parent, co_parent)

    with pytest.raises(ForbiddenError):
        await to_thread.run_sync(next, memory_stream)


async def test_summary_counts_what_the_archive_holds(parent, child, execute_owner_sql):
    await create_memory(parent, child)
    await create_photo_memory(parent, child, media_count=2)
    stored_bytes = (await execute_owner_sql("SELECT sum(bytes) FROM media_items")).scalar_one()

    response = await parent.get(f"/children/{child['id']}/export")

    assert response.json() == {
        "memory_count": 2,
        "photo_count": 2,
        "video_count": 0,
        "media_bytes": stored_bytes,
    }
