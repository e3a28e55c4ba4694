from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dandle.likes.models import Like
from dandle.memories.access import require_published_memory
from dandle.memories.authors import select_author
from dandle.memories.models import Memory
from dandle.memories.schemas import AuthorRead
from dandle.notifications.live_updates import publish_memory_change
from dandle.notifications.service import notify_like


async def list_likers(db: AsyncSession, *, memory_id: UUID) -> list[AuthorRead]:
    await require_published_memory(db, memory_id=memory_id)
    likers = await db.scalars(
        select(select_author(Like.user_id))
        .join_from(Like, Memory)
        .where(Like.memory_id == memory_id)
        .order_by(Like.created_at.desc())
    )
    return [AuthorRead.model_validate(liker) for liker in likers]


async def like_memory(db: AsyncSession, *, memory_id: UUID, user_id: UUID) -> None:
    await require_published_memory(db, memory_id=memory_id)
    new_like = await db.scalar(
        insert(Like)
        .values(memory_id=memory_id, user_id=user_id)
        .on_conflict_do_nothing()
        .returning(Like)
    )
    if new_like is not None:
        await notify_like(db, memory_id=memory_id)
        await publish_memory_change(db, memory_id=memory_id)


async def unlike_memory(db: AsyncSession, *, memory_id: UUID, user_id: UUID) -> None:
    await require_published_memory(db, memory_id=memory_id)
    await db.execute(delete(Like).filter_by(memory_id=memory_id, user_id=user_id))
    await publish_memory_change(db, memory_id=memory_id)
