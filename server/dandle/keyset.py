"""Keyset pagination of a SELECT statement."""

from collections.abc import Sequence
from types import GenericAlias
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from dandle.database import AnyRow, AnySelect
from dandle.pagination import PageParameters, decode_cursor, encode_cursor


class Keyset:
    """A total order over columns that the paged statement selects. The last one is the id."""

    def __init__(self, *columns: InstrumentedAttribute[Any], descending: bool) -> None:
        self.columns = columns
        self.descending = descending
        self.order = [column.desc() if descending else column.asc() for column in columns]
        value_types = tuple(column.type.python_type for column in columns)
        key_type: Any = GenericAlias(tuple, value_types)
        self.adapter: TypeAdapter[Any] = TypeAdapter(key_type)

    def limit_to_page(self, statement: AnySelect, page: PageParameters) -> AnySelect:
        """Select the page's rows and one more, which shows whether another page follows."""
        if page.cursor is not None:
            row_key = tuple_(*self.columns)
            cursor_key = decode_cursor(page.cursor, self.adapter)
            statement = statement.where(
                row_key < cursor_key if self.descending else row_key > cursor_key
            )
        return statement.order_by(*self.order).limit(page.limit + 1)

    async def fetch_page(
        self, db: AsyncSession, statement: AnySelect, page: PageParameters
    ) -> tuple[Sequence[AnyRow], str | None]:
        """Return the page's rows and the cursor of the next page, if there is one."""
        rows = (await db.execute(self.limit_to_page(statement, page))).all()
        if len(rows) <= page.limit:
            return rows, None
        last_row = rows[page.limit - 1]
        next_cursor = encode_cursor(*(getattr(last_row, column.key) for column in self.columns))
        return rows[: page.limit], next_cursor
