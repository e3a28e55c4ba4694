"""The query parameters that narrow a list of memories."""

import calendar
from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query
from sqlalchemy import ColumnElement

from dandle.errors import FieldError
from dandle.fields import CalendarDate, TrimmedText
from dandle.memories.models import Memory
from dandle.memories.search_text import split_search_terms

MAX_RANGE_YEARS = 20
MONTH_QUERY = Query(pattern=r"^(19[0-9]{2}|20[0-9]{2}|2100)-(0[1-9]|1[0-2])$", examples=["2025-03"])


def validate_date_range(start_date: date, end_date: date) -> None:
    if start_date > end_date:
        raise FieldError("to", "to must not be before from", location="query")
    # Tuples avoid constructing a 29 February that does not exist.
    latest_end = (start_date.year + MAX_RANGE_YEARS, start_date.month, start_date.day)
    if (end_date.year, end_date.month, end_date.day) > latest_end:
        raise FieldError(
            "to", f"to must be at most {MAX_RANGE_YEARS} years after from", location="query"
        )


def build_month_filter(month: str) -> ColumnElement[bool]:
    first_day = date.fromisoformat(f"{month}-01")
    _, day_count = calendar.monthrange(first_day.year, first_day.month)
    return Memory.taken_on.between(first_day, first_day.replace(day=day_count))


async def build_memory_filters(
    start_date: Annotated[CalendarDate | None, Query(alias="from")] = None,
    end_date: Annotated[CalendarDate | None, Query(alias="to")] = None,
    month: Annotated[str | None, MONTH_QUERY] = None,
    album_id: UUID | None = None,
    search_text: Annotated[
        TrimmedText,
        Query(max_length=200, description="Words that the story must all contain, in any order."),
    ] = "",
) -> list[ColumnElement[bool]]:
    if start_date and end_date:
        validate_date_range(start_date, end_date)
    # LIKE is not leakproof, so no text index applies under row-level security. The search scans
    # the rows of the selected children only.
    filters = [
        Memory.normalized_story.contains(term, autoescape=True)
        for term in split_search_terms(search_text)
    ]
    if start_date:
        filters.append(Memory.taken_on >= start_date)
    if end_date:
        filters.append(Memory.taken_on <= end_date)
    if month:
        filters.append(build_month_filter(month))
    if album_id:
        filters.append(Memory.album_id == album_id)
    return filters


MemoryFilters = Annotated[list[ColumnElement[bool]], Depends(build_memory_filters)]
