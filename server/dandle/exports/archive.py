"""Streams one child's ZIP archive.

The generators block, so the response iterates them in worker threads. Media goes first, a batch
of memories at a time. Each memory's record is spooled to a temporary file, from which album.json
and index.html are written last, so that all three agree even if the album changes meanwhile.
"""

from collections import Counter
from collections.abc import Iterable, Iterator, Sequence
from datetime import date
from tempfile import TemporaryFile
from typing import IO
from uuid import UUID

from anyio import from_thread
from stream_zip import MemberFile, stream_zip

from dandle.database import Database
from dandle.exports import service
from dandle.exports.page import render_page
from dandle.exports.records import MemoryRecord, Overview
from dandle.exports.zip_members import CHUNK_BYTES, build_text_member, generate_file_members
from dandle.media.storage import MediaStorage

MEMORY_BATCH_SIZE = 100


def generate_memories(
    database: Database, *, user_id: UUID, child_id: UUID, memory_ids: Sequence[UUID]
) -> Iterator[MemoryRecord]:
    """Each batch checks access again, and releases its connection before it is sent."""

    async def load_batch(batch_ids: Sequence[UUID]) -> list[MemoryRecord]:
        async with database.open_user_session(user_id) as db:
            return await service.list_memories(db, child_id=child_id, memory_ids=batch_ids)

    for start in range(0, len(memory_ids), MEMORY_BATCH_SIZE):
        yield from from_thread.run(load_batch, memory_ids[start : start + MEMORY_BATCH_SIZE])


def stream_archive(
    storage: MediaStorage, overview: Overview, memories: Iterable[MemoryRecord]
) -> Iterable[bytes]:
    # An extended timestamp is an instant in UTC, which would move a file's calendar date.
    return stream_zip(
        generate_members(storage, overview, memories),
        chunk_size=CHUNK_BYTES,
        extended_timestamps=False,
    )


def generate_members(
    storage: MediaStorage, overview: Overview, memories: Iterable[MemoryRecord]
) -> Iterator[MemberFile]:
    yield from generate_overview_photos(storage, overview)
    file_counts_by_date: Counter[date] = Counter()
    memory_days: set[date] = set()
    with TemporaryFile("w+", encoding="utf-8") as spool:
        for memory in memories:
            taken_on = memory.taken_on
            memory_days.add(taken_on)
            for media in memory.media:
                file_counts_by_date[taken_on] += 1
                stem = f"{taken_on:%Y/%m/%Y-%m-%d}_{file_counts_by_date[taken_on]:03}"
                yield from generate_file_members(storage, media, stem=stem, taken_on=taken_on)
            print(memory.model_dump_json(), file=spool)

        yield build_text_member("album.json", render_json(overview, read_lines(spool)))
        spooled_memories = map(MemoryRecord.model_validate_json, read_lines(spool))
        page = render_page(overview, spooled_memories, days=memory_days)
        yield build_text_member("index.html", page)


def generate_overview_photos(storage: MediaStorage, overview: Overview) -> Iterator[MemberFile]:
    if overview.child.photo is not None:
        yield from generate_file_members(
            storage, overview.child.photo, stem="profile", taken_on=None
        )
    for answer in overview.record_answers:
        if answer.photo is not None:
            yield from generate_file_members(
                storage,
                answer.photo,
                stem=f"record-book/{answer.question_id}",
                taken_on=answer.answered_on,
            )


def read_lines(file: IO[str]) -> Iterator[str]:
    file.seek(0)
    for line in file:
        yield line.removesuffix("\n")


def render_json(overview: Overview, memory_lines: Iterable[str]) -> Iterator[str]:
    """Yield the overview's object with a last key, `memories`, that has one memory on each line."""
    yield overview.model_dump_json(indent=2).removesuffix("\n}")
    yield ',\n  "memories": ['
    separator = ""
    for memory_line in memory_lines:
        yield f"{separator}\n    {memory_line}"
        separator = ","
    yield "\n  ]\n}\n"
