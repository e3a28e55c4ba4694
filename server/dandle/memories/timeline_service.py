"""Lists and counts the published memories that the caller can see."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from dandle.children.service import get_child
from dandle.database import AnySelect
from dandle.errors import ForbiddenError
from dandle.media.signing import MediaUrlSigner
from dandle.memberships.access import require_member
from dandle.memories.anniversaries import list_anniversary_dates
from dandle.memories.filters import build_month_filter
from dandle.memories.models import IS_PUBLISHED, NEWEST_FIRST, Memory
from dandle.memories.schemas import DayCount, MemoryTile, MonthCount
from dandle.memories.tiles import SELECT_TILES, build_tile_fields
from dandle.pagination import Page, PageParameters

ANNIVERSARY_PAGE = PageParameters(limit=20)

SELECT_OWN_CHILD_IDS = select(func.get_child_ids())
SELECT_DAY_COUNTS = (
    select(Memory.taken_on.label("day"), func.count().label("memory_count"))
    .where(IS_PUBLISHED)
    .group_by(Memory.taken_on)
)


def select_published_tiles(child_ids: Sequence[UUID]) -> AnySelect:
    # The policy alone cannot drive an index scan, so child_ids is always explicit.
    return SELECT_TILES.where(Memory.child_id.in_(child_ids), IS_PUBLISHED)


def select_month_counts(child_id: UUID) -> Select[str, int]:
    # Grouping by day first follows the index order and formats one date for each day, not each row.
    day_counts = SELECT_DAY_COUNTS.where(Memory.child_id == child_id).subquery()
    month = func.to_char(day_counts.c.day, "YYYY-MM").label("month")
    memory_count = func.sum(day_counts.c.memory_count).label("memory_count")
    return select(month, memory_count).group_by(month).order_by(month.desc())


async def fetch_tile_page(
    db: AsyncSession,
    *,
    child_ids: Sequence[UUID],
    filters: Sequence[ColumnElement[bool]],
    page: PageParameters,
    signer: MediaUrlSigner,
) -> Page[MemoryTile]:
    statement = select_published_tiles(child_ids).where(*filters)
    if len(child_ids) > 1:
        # The index is ordered within one child, so merging a page of each avoids a full sort.
        select_ids = NEWEST_FIRST.limit_to_page(
            select(Memory.id).where(IS_PUBLISHED, *filters), page
        )
        child_pages = [select_ids.where(Memory.child_id == child_id) for child_id in child_ids]
        statement = SELECT_TILES.where(Memory.id.in_(union_all(*child_pages)))
    rows, next_cursor = await NEWEST_FIRST.fetch_page(db, statement, page)
    tiles = [MemoryTile(**build_tile_fields(row, signer)) for row in rows]
    return Page[MemoryTile](items=tiles, next_cursor=next_cursor)


async def list_tiles(
    db: AsyncSession,
    *,
    child_id: UUID,
    filters: Sequence[ColumnElement[bool]],
    page: PageParameters,
    signer: MediaUrlSigner,
) -> Page[MemoryTile]:
    tile_page = await fetch_tile_page(
        db, child_ids=[child_id], filters=filters, page=page, signer=signer
    )
    # The select policy returns rows to members only, so a non-empty page proves the membership.
    if not tile_page.items:
        await require_member(db, child_id=child_id)
    return tile_page


async def search_tiles(
    db: AsyncSession,
    *,
    child_ids: Sequence[UUID],
    filters: Sequence[ColumnElement[bool]],
    page: PageParameters,
    signer: MediaUrlSigner,
) -> Page[MemoryTile]:
    """An empty child_ids selects all of the caller's children."""
    own_child_ids: list[UUID] = (await db.execute(SELECT_OWN_CHILD_IDS)).scalar_one()
    if not set(child_ids) <= set(own_child_ids):
        raise ForbiddenError("the caller is not an active member of every child_id")
    selected_child_ids = sorted(set(child_ids)) or own_child_ids
    return await fetch_tile_page(
        db, child_ids=selected_child_ids, filters=filters, page=page, signer=signer
    )


async def list_anniversary_tiles(
    db: AsyncSession, *, child_id: UUID, today: date, signer: MediaUrlSigner
) -> list[MemoryTile]:
    child = await get_child(db, child_id=child_id)
    dates = list_anniversary_dates(today=today, birth_date=child.birth_date)
    page = await fetch_tile_page(
        db,
        child_ids=[child_id],
        filters=[Memory.taken_on.in_(dates)],
        page=ANNIVERSARY_PAGE,
        signer=signer,
    )
    return page.items


async def count_memories_by_month(db: AsyncSession, *, child_id: UUID) -> list[MonthCount]:
    await require_member(db, child_id=child_id)
    rows = await db.execute(select_month_counts(child_id))
    return [MonthCount.model_validate(row) for row in rows]


async def count_memories_by_day(db: AsyncSession, *, child_id: UUID, month: str) -> list[DayCount]:
    await require_member(db, child_id=child_id)
    statement = SELECT_DAY_COUNTS.where(Memory.child_id == child_id, build_month_filter(month))
    rows = await db.execute(statement.order_by(Memory.taken_on))
    return [DayCount.model_validate(row) for row in rows]
