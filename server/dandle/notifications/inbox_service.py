"""Reads the inbox. Row-level security limits each query to what its recipient can still see."""

from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dandle.children.models import Child
from dandle.clock import get_current_time
from dandle.comments.models import Comment
from dandle.database import AnyRow
from dandle.keyset import Keyset
from dandle.media.serialization import build_cover_media, select_cover
from dandle.media.signing import MediaUrlSigner
from dandle.memories.models import Memory
from dandle.notifications.models import Notification, NotificationMemory
from dandle.notifications.schemas import NotificationRead, NotifiedMemoryRead
from dandle.pagination import Page, PageParameters
from dandle.users.models import User

PREVIEW_COUNT = 4
# Each counted row costs a visibility check, and the app's badge ends at 99+.
MAX_UNREAD_COUNT = 100
NEWEST_FIRST = Keyset(Notification.created_at, Notification.id, descending=True)
IS_IN_NOTIFICATION = NotificationMemory.notification_id == Notification.id

SELECT_PREVIEWS = (
    select(
        func.json_build_object(
            "id", Memory.id, "type", Memory.type, "cover", select_cover(Memory.id)
        )
    )
    .join_from(NotificationMemory, Memory)
    .where(IS_IN_NOTIFICATION)
    .order_by(Memory.created_at.desc(), Memory.id)
    .limit(PREVIEW_COUNT)
)

SELECT_NOTIFICATIONS = select(
    Notification.id,
    Notification.kind,
    Notification.child_id,
    Notification.created_at,
    Notification.read_at,
    select(Child.name).where(Child.id == Notification.child_id).label("child_name"),
    select(User.display_name).where(User.id == Notification.actor_id).label("actor_name"),
    select(Comment.body).where(Comment.id == Notification.comment_id).label("comment_body"),
    select(func.count()).where(IS_IN_NOTIFICATION).label("memory_count"),
    func.array(SELECT_PREVIEWS.scalar_subquery()).label("previews"),
)


async def list_notifications(
    db: AsyncSession, *, page: PageParameters, signer: MediaUrlSigner
) -> Page[NotificationRead]:
    rows, next_cursor = await NEWEST_FIRST.fetch_page(db, SELECT_NOTIFICATIONS, page)
    items = [build_notification_read(row, signer) for row in rows]
    return Page[NotificationRead](items=items, next_cursor=next_cursor)


def build_notification_read(row: AnyRow, signer: MediaUrlSigner) -> NotificationRead:
    memories = [
        NotifiedMemoryRead(**preview, cover_media=build_cover_media(preview["cover"], signer))
        for preview in row.previews
    ]
    return NotificationRead(**row._asdict(), memories=memories)


async def count_unread_notifications(db: AsyncSession) -> int:
    unread = select(Notification.id).where(Notification.read_at.is_(None)).limit(MAX_UNREAD_COUNT)
    result = await db.execute(select(func.count()).select_from(unread.subquery()))
    return result.scalar_one()


async def mark_notifications_read(db: AsyncSession, *, notification_id: UUID | None) -> None:
    statement = update(Notification).where(Notification.read_at.is_(None))
    if notification_id is not None:
        statement = statement.where(Notification.id == notification_id)
    await db.execute(statement.values(read_at=get_current_time()))
