from uuid import UUID

from sqlalchemy import delete, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from dandle.comments.models import Comment
from dandle.comments.schemas import CommentCreate, CommentRead
from dandle.database import CALLER_ID
from dandle.errors import ForbiddenError
from dandle.idempotency import upsert_row
from dandle.keyset import Keyset
from dandle.memories.access import IS_CALLER_PARENT, require_published_memory
from dandle.memories.authors import select_author
from dandle.memories.models import Memory
from dandle.notifications.live_updates import publish_memory_change
from dandle.notifications.service import notify_comment
from dandle.pagination import Page, PageParameters

OLDEST_FIRST = Keyset(Comment.created_at, Comment.id, descending=False)

IS_OWN_COMMENT = Comment.user_id.is_not_distinct_from(CALLER_ID)
SELECT_COMMENTS = select(
    Comment.id,
    Comment.memory_id,
    Comment.body,
    Comment.created_at,
    select_author(Comment.user_id),
    or_(IS_OWN_COMMENT, IS_CALLER_PARENT).label("can_delete"),
).join_from(Comment, Memory)


async def list_comments(
    db: AsyncSession, *, memory_id: UUID, page: PageParameters
) -> Page[CommentRead]:
    await require_published_memory(db, memory_id=memory_id)
    statement = SELECT_COMMENTS.where(Comment.memory_id == memory_id)
    rows, next_cursor = await OLDEST_FIRST.fetch_page(db, statement, page)
    comments = [CommentRead.model_validate(row) for row in rows]
    return Page[CommentRead](items=comments, next_cursor=next_cursor)


async def create_comment(
    db: AsyncSession, *, memory_id: UUID, payload: CommentCreate, user_id: UUID
) -> CommentRead:
    await require_published_memory(db, memory_id=memory_id)
    await upsert_row(db, Comment, payload, memory_id=memory_id, user_id=user_id)
    await notify_comment(db, comment_id=payload.id)
    await publish_memory_change(db, memory_id=memory_id)

    row = (await db.execute(SELECT_COMMENTS.where(Comment.id == payload.id))).first()
    if row is None:
        raise ForbiddenError(f"memory_id={memory_id} is no longer visible to the caller")
    return CommentRead.model_validate(row)


async def delete_comment(db: AsyncSession, *, comment_id: UUID) -> None:
    memory_id = await db.scalar(
        delete(Comment).where(Comment.id == comment_id).returning(Comment.memory_id)
    )
    if memory_id is None:
        raise ForbiddenError(f"comment_id={comment_id} is not deletable by the caller")
    await publish_memory_change(db, memory_id=memory_id)
