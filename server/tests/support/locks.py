import asyncio

from sqlalchemy import text

BLOCKING_TIMEOUT_SECONDS = 20
COUNT_BLOCKED_SESSIONS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def race_requests(database, *requests, written_table):
    """Force the requests to overlap: none can write written_table until all of them are blocked."""
    async with database.open_privileged_session() as db:
        await db.execute(text(f"LOCK TABLE {written_table} IN SHARE MODE"))
        responses = asyncio.gather(*requests)
        await wait_until_blocked(database, session_count=len(requests))
    return await responses


async def wait_until_blocked(database, *, session_count):
    async with (
        asyncio.timeout(BLOCKING_TIMEOUT_SECONDS),
        database.autocommit_engine.connect() as connection,
    ):
        while await connection.scalar(COUNT_BLOCKED_SESSIONS) < session_count:  # noqa: ASYNC110
            await asyncio.sleep(0.01)
