import pytest

from dandle.cleanup import CleanupResult, delete_expired_data
from tests.support.accounts import PHONE
from tests.support.invites import create_invite_code
from tests.support.memories import create_photo_memory
from tests.support.storage import list_stored_files


@pytest.mark.parametrize(
    ("table_name", "elapsed_days", "expected_has_rows"),
    [
        ("auth_sessions", 89, True),
        ("auth_sessions", 91, False),
        ("verification_codes", 0, True),
        ("verification_codes", 1, False),
        ("rate_limit_counters", 0, True),
        ("rate_limit_counters", 1, False),
    ],
)
async def test_cleanup_deletes_rows_only_once_they_have_expired(
    parent, settings, advance_clock, execute_owner_sql, table_name, elapsed_days, expected_has_rows
):
    await parent.post("/auth/code/request", json={"phone": PHONE})
    advance_clock(days=elapsed_days)

    await delete_expired_data(settings)

    result = await execute_owner_sql(f"SELECT EXISTS (SELECT FROM {table_name})")
    assert result.scalar_one() is expected_has_rows


@pytest.mark.parametrize(("elapsed_days", "expected_state"), [(6, "open"), (7, "expired")])
async def test_cleanup_marks_expired_invites(
    parent, child, settings, advance_clock, execute_owner_sql, elapsed_days, expected_state
):
    await create_invite_code(parent, child)
    advance_clock(days=elapsed_days)

    await delete_expired_data(settings)

    assert (await execute_owner_sql("SELECT state FROM invites")).scalar_one() == expected_state


async def test_cleanup_erases_a_long_deleted_memory_with_its_files(
    parent, child, settings, advance_clock
):
    memory = await create_photo_memory(parent, child)
    await parent.delete(f"/memories/{memory['id']}")
    advance_clock(days=31)

    result = await delete_expired_data(settings)

    assert result == CleanupResult(erased_memory_count=1, deleted_file_count=1)
    assert list_stored_files(settings.media_directory) == []
