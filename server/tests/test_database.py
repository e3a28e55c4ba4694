from uuid import UUID

import pytest
from sqlalchemy import text

from dandle.database import RESTRICTED_ROLE_SQL, Database
from tests.support.responses import get_error

SELECT_REACHABLE_RELATIONS = f"""
    SELECT relname, relrowsecurity AND EXISTS (SELECT FROM pg_policy WHERE polrelid = pg_class.oid)
    FROM pg_class
    WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p', 'v', 'm', 'f') AND (
        has_any_column_privilege({RESTRICTED_ROLE_SQL}, oid, 'SELECT, INSERT, UPDATE')
        OR has_table_privilege({RESTRICTED_ROLE_SQL}, oid, 'DELETE, TRUNCATE')
    )
"""
SELECT_UNSAFE_DEFINER_FUNCTIONS = """
    SELECT proname FROM pg_proc
    WHERE pronamespace = 'public'::regnamespace AND prosecdef AND (
        coalesce(proconfig::text, '') NOT LIKE '%search_path=%pg_temp%'
        OR has_function_privilege('public', oid, 'EXECUTE')
    )
"""


async def test_every_table_that_the_restricted_role_can_reach_has_a_policy(execute_owner_sql):
    has_policy_by_table = dict((await execute_owner_sql(SELECT_REACHABLE_RELATIONS)).all())

    assert has_policy_by_table == dict.fromkeys(["memories", *has_policy_by_table], True)


async def test_security_definer_functions_fix_search_path_and_are_not_public(execute_owner_sql):
    result = await execute_owner_sql(SELECT_UNSAFE_DEFINER_FUNCTIONS)

    assert result.scalars().all() == []


@pytest.mark.usefixtures("child")
async def test_user_session_stays_restricted_after_a_commit(database, stranger):
    async with database.open_user_session(UUID(stranger.id)) as db:
        await db.execute(text("SELECT 1"))
        await db.commit()

        child_count = await db.scalar(text("SELECT count(*) FROM children"))

    assert child_count == 0


async def test_pooled_connection_keeps_no_role_or_user(database_url, parent):
    database = Database(database_url, pool_size=1)
    async with database.open_user_session(UUID(parent.id)) as db:
        await db.execute(text("SELECT 1"))

    async with database.open_privileged_session() as db:
        result = await db.execute(text("SELECT current_user = session_user, get_current_user_id()"))
    await database.close()

    assert tuple(result.one()) == (True, None)


@pytest.mark.usefixtures("child")
async def test_request_adds_two_statements_to_its_own_query(parent, record_queries):
    with record_queries() as statements:
        await parent.get("/children")

    assert len(statements) == 3


@pytest.fixture
async def failing_commit(execute_owner_sql):
    await execute_owner_sql("""
        CREATE FUNCTION raise_disk_full() RETURNS trigger LANGUAGE plpgsql
            AS 'BEGIN RAISE disk_full; END';
        CREATE CONSTRAINT TRIGGER fail_commit AFTER UPDATE ON users
            INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION raise_disk_full()
    """)
    yield
    await execute_owner_sql("DROP FUNCTION raise_disk_full CASCADE")


@pytest.mark.usefixtures("failing_commit")
async def test_failed_commit_is_reported_to_the_client(parent):
    response = await parent.patch("/me", json={"display_name": "Mummy"})

    assert get_error(response) == (507, "storage_full")


async def test_health_check_passes_when_the_database_answers(anonymous):
    response = await anonymous.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})
