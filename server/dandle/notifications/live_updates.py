"""Tells open apps which rows to refetch.

Recipients are chosen when a function is called and receive the event on commit. To reach those
who lose access through a change, call the function before making that change.
"""

from typing import get_args
from uuid import UUID

from sqlalchemy import select, text
from sqlalchemy.ext.asyncio import AsyncSession

from dandle.memberships.models import IS_ACTIVE_MEMBERSHIP, Membership, Role
from dandle.notifications.events import ChildResource, ParentResource, PushEvent
from dandle.notifications.push import send_event

SELECT_MEMORY_AUDIENCE = text(
    "SELECT child_id, get_viewer_ids(memories) AS viewer_ids FROM memories"
    " WHERE id = :memory_id AND upload_state = 'ready'"
)


async def publish_memory_change(db: AsyncSession, *, memory_id: UUID) -> None:
    """Covers the memory's fields, media, likes and comments."""
    await db.flush()
    audience = (await db.execute(SELECT_MEMORY_AUDIENCE, {"memory_id": memory_id})).first()
    if audience is not None:
        event = PushEvent(type="memory", child_id=audience.child_id, memory_id=memory_id)
        await send_event(db, user_ids=audience.viewer_ids, event=event)


async def publish_child_change(
    db: AsyncSession, *, child_id: UUID, resource: ChildResource
) -> None:
    statement = select(Membership.user_id).where(
        Membership.child_id == child_id, IS_ACTIVE_MEMBERSHIP
    )
    if resource in get_args(ParentResource):
        statement = statement.where(Membership.role == Role.PARENT)
    member_ids = (await db.scalars(statement)).all()
    await send_event(db, user_ids=member_ids, event=PushEvent(type=resource, child_id=child_id))


async def publish_session_revocation(db: AsyncSession, *, user_id: UUID) -> None:
    """Make each WebSocket of user_id check its session again, and close if that has ended."""
    await send_event(db, user_ids=[user_id], event=PushEvent(type="session_revocation"))
