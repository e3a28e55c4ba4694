"""Finds the rows that refer to stored files."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from dandle.children.models import Child
from dandle.media.models import MediaItem
from dandle.media.storage import build_all_keys, parse_file_id
from dandle.record_book.models import RecordAnswer

KEY_COLUMNS = (MediaItem.object_key, Child.photo_key, RecordAnswer.photo_key)


async def find_referenced_file_ids(db: AsyncSession, *, file_ids: Iterable[UUID]) -> set[UUID]:
    """Return those of file_ids that belong to a row that db's policies let it read."""
    keys = [key for file_id in file_ids for key in build_all_keys(file_id)]
    statement = union_all(*(select(column).where(column.in_(keys)) for column in KEY_COLUMNS))
    return {parse_file_id(str(key)) for key in await db.scalars(statement)}
