"""Reads a child's records for an export. Each query requires the caller to be a parent."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dandle.albums.models import Album
from dandle.albums.service import SELECT_ALBUMS
from dandle.children.service import get_child
from dandle.clock import get_current_time
from dandle.comments.models import Comment
from dandle.database import AnyRow, AnySelect
from dandle.exports.records import (
    AlbumRecord,
    AnswerRecord,
    ChildRecord,
    DoseRecord,
    FileRecord,
    MemberRecord,
    MemoryRecord,
    Overview,
)
from dandle.exports.schemas import ExportSummary
from dandle.growth.service import list_entries
from dandle.likes.models import Like
from dandle.media.models import MediaItem, MediaKind
from dandle.media.serialization import MEDIA_ITEM_ORDER
from dandle.media.storage import build_thumbnail_key
from dandle.memberships.access import require_parent
from dandle.memberships.service import list_memberships
from dandle.memories.authors import select_author
from dandle.memories.models import IS_PUBLISHED, Memory
from dandle.record_book.models import RecordAnswer
from dandle.record_book.questions import QUESTIONS_BY_ID
from dandle.record_book.service import list_answers
from dandle.vaccinations.models import VaccineDose
from dandle.vaccinations.service import DOSE_ORDER

OLDEST_FIRST = (Memory.taken_on, Memory.created_at, Memory.id)


async def get_summary(db: AsyncSession, *, child_id: UUID) -> ExportSummary:
    await require_parent(db, child_id=child_id)
    result = await db.execute(
        select(
            func.count(Memory.id.distinct()).label("memory_count"),
            func.count().filter(MediaItem.kind == MediaKind.IMAGE).label("photo_count"),
            func.count().filter(MediaItem.kind == MediaKind.VIDEO).label("video_count"),
            func.coalesce(func.sum(MediaItem.bytes), 0).label("media_bytes"),
        )
        .outerjoin_from(Memory, MediaItem)
        .where(Memory.child_id == child_id, IS_PUBLISHED)
    )
    return ExportSummary(**result.one()._asdict())


async def list_memory_ids(db: AsyncSession, *, child_id: UUID) -> Sequence[UUID]:
    await require_parent(db, child_id=child_id)
    statement = select(Memory.id).where(Memory.child_id == child_id, IS_PUBLISHED)
    return (await db.scalars(statement.order_by(*OLDEST_FIRST))).all()


async def list_memories(
    db: AsyncSession, *, child_id: UUID, memory_ids: Sequence[UUID]
) -> list[MemoryRecord]:
    await require_parent(db, child_id=child_id)

    async def group_by_memory(
        statement: AnySelect,
    ) -> dict[UUID, list[AnyRow]]:
        rows_by_memory_id = defaultdict(list)
        for row in await db.execute(statement.join(Memory).where(Memory.id.in_(memory_ids))):
            rows_by_memory_id[row.memory_id].append(row)
        return rows_by_memory_id

    media = await group_by_memory(select(MediaItem.__table__).order_by(*MEDIA_ITEM_ORDER))
    likes = await group_by_memory(
        select(Like.__table__, select_author(Like.user_id)).order_by(Like.created_at)
    )
    comments = await group_by_memory(
        select(Comment.__table__, select_author(Comment.user_id)).order_by(Comment.created_at)
    )
    rows = await db.execute(
        select(Memory.__table__, select_author(Memory.author_id))
        .where(Memory.id.in_(memory_ids), Memory.child_id == child_id, IS_PUBLISHED)
        .order_by(*OLDEST_FIRST)
    )
    return [
        MemoryRecord(
            **row._asdict(), media=media[row.id], likes=likes[row.id], comments=comments[row.id]
        )
        for row in rows
    ]


async def get_overview(db: AsyncSession, *, child_id: UUID) -> Overview:
    await require_parent(db, child_id=child_id)
    child = await get_child(db, child_id=child_id)
    members = await list_memberships(db, child_id=child_id)
    albums = (await db.execute(SELECT_ALBUMS.where(Album.child_id == child_id))).all()
    answers = await list_answers(db, child_id=child_id)
    doses = await db.scalars(
        select(VaccineDose).where(VaccineDose.child_id == child_id).order_by(*DOSE_ORDER)
    )
    return Overview(
        exported_at=get_current_time(),
        child=ChildRecord(
            id=child.id,
            name=child.name,
            birth_date=child.birth_date,
            due_date=child.due_date,
            sex=child.sex,
            photo=build_photo_record(child.photo_key),
        ),
        members=[MemberRecord.model_validate(member) for member in members],
        albums=[AlbumRecord.model_validate(album) for album in reversed(albums)],
        record_answers=[build_answer_record(answer) for answer in answers],
        growth_entries=(await list_entries(db, child_id=child_id))[::-1],
        vaccine_doses=[DoseRecord.model_validate(dose) for dose in doses],
    )


def build_photo_record(photo_key: str | None) -> FileRecord | None:
    if photo_key is None:
        return None
    return FileRecord(object_key=photo_key, thumb_key=build_thumbnail_key(photo_key))


def build_answer_record(answer: RecordAnswer) -> AnswerRecord:
    question = QUESTIONS_BY_ID[answer.question_id]
    return AnswerRecord(
        question_id=question.id,
        section=question.section,
        prompt=question.prompt,
        text=answer.text,
        answered_on=answer.answered_on,
        updated_at=answer.updated_at,
        photo=build_photo_record(answer.photo_key),
    )
