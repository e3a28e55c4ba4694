"""Renders index.html, which needs no script, server or network."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from datetime import date
from itertools import groupby
from typing import NamedTuple
from uuid import UUID

from dateutil.relativedelta import relativedelta
from jinja2 import Environment, PackageLoader, StrictUndefined

from dandle.exports.records import MemoryRecord, Overview
from dandle.growth.percentiles import FULL_TERM_DAYS

MAX_PREGNANCY_WEEK = 42


class AlbumTile(NamedTuple):
    memory_id: UUID
    taken_on: date
    thumbnail_path: str | None


def format_date(day: date) -> str:
    return f"{day.day} {day:%B %Y}"


def format_count(count: int, unit: str) -> str:
    return f"{count} {unit}" if count == 1 else f"{count} {unit}s"


def format_pregnancy_week(day: date, due_date: date) -> str:
    week = (FULL_TERM_DAYS - (due_date - day).days) // 7
    return f"Week {min(week, MAX_PREGNANCY_WEEK)}" if week >= 1 else "Before the bump"


def format_age(day: date, birth_date: date) -> str:
    if day == birth_date:
        return "The first day"
    age = relativedelta(day, birth_date)
    units = ((age.years, "year"), (age.months, "month"))
    parts = [format_count(count, unit) for count, unit in units if count > 0]
    return ", ".join(parts) or format_count(age.days, "day")


environment = Environment(
    loader=PackageLoader("dandle.exports"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
environment.filters.update(
    format_date=format_date, format_age=format_age, format_pregnancy_week=format_pregnancy_week
)


def render_page(
    overview: Overview, memories: Iterable[MemoryRecord], *, days: Iterable[date]
) -> Iterator[str]:
    """`memories` are oldest first and are read once. `days` are their dates, for the contents."""
    tiles_by_album_id: dict[UUID, list[AlbumTile]] = defaultdict(list)

    # The albums follow the timeline on the page, so their tiles are complete when they render.
    def collect_album_tile(memory: MemoryRecord) -> MemoryRecord:
        if memory.album_id is not None:
            thumbnail_path = memory.media[0].thumbnail_path if memory.media else None
            tile = AlbumTile(memory.id, memory.taken_on, thumbnail_path)
            tiles_by_album_id[memory.album_id].append(tile)
        return memory

    return environment.get_template("index.html").generate(
        dict(overview),
        months=sorted({day.replace(day=1) for day in days}),
        memories_by_month=groupby(
            map(collect_album_tile, memories), key=lambda memory: memory.taken_on.replace(day=1)
        ),
        album_titles={album.id: album.title for album in overview.albums},
        tiles_by_album_id=tiles_by_album_id,
    )
