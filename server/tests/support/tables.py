from sqlalchemy import text

from dandle.database import Base


async def list_tables_containing(database, value):
    """Return the names of the tables in which any column of any row contains value."""
    statement = " UNION ".join(
        f"SELECT '{name}' FROM {name} WHERE strpos(CAST({name} AS text), :value) > 0"
        for name in Base.metadata.tables
    )
    async with database.open_privileged_session() as db:
        return set(await db.scalars(text(statement), {"value": value}))


async def list_populated_tables(database):
    return await list_tables_containing(database, "")
