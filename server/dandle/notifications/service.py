"""Writes notifications.

The rows belong to other users and depend on their settings, so SECURITY DEFINER functions write
them, in the transaction of the change that they announce.
"""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from dandle.clock import get_current_time
from dandle.notifications.events import PushEvent
from dandle.notifications.push import send_event

BATCH_WINDOW = timedelta(minutes=10)


async def notify_new_memory(db: AsyncSession, *, memory_id: UUID) -> None:
    """Notify the memory's viewers, or add it to the batch that its author has open with them."""
    await write_notifications(
        db,
        "SELECT create_memory_notifications(:memory_id, :notified_at, :batch_window)",
        memory_id=memory_id,
        batch_window=BATCH_WINDOW,
    )


async def notify_like(db: AsyncSession, *, memory_id: UUID) -> None:
    """Notify the memory's author, unless an earlier like by the same user already has."""
    await write_notifications(
        db,
        "SELECT create_reaction_notification(:memory_id, NULL, :notified_at)",
        memory_id=memory_id,
    )


async def notify_comment(db: AsyncSession, *, comment_id: UUID) -> None:
    """Notify the memory's author, unless an earlier request for this comment already has."""
    await write_notifications(
        db,
        "SELECT create_reaction_notification(memory_id, id, :notified_at)"
        " FROM comments WHERE id = :comment_id",
        comment_id=comment_id,
    )


async def write_notifications(db: AsyncSession, statement: str, **parameters: object) -> None:
    """Run statement, which returns the recipients' ids, and send each of them an event."""
    await db.flush()
    result = await db.scalars(text(statement), {"notified_at": get_current_time(), **parameters})
    await send_event(db, user_ids=result.all(), event=PushEvent(type="notification"))
