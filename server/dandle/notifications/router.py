from functools import partial

from fastapi import APIRouter, WebSocket

from dandle.auth.sessions import authenticate_token
from dandle.dependencies import AppDatabase, AppPushService, AppSettings, UserDbSession
from dandle.media.dependencies import UrlSigner
from dandle.notifications import inbox_service
from dandle.notifications.event_socket import serve_event_socket
from dandle.notifications.schemas import NotificationRead, NotificationSelection, UnreadCountRead
from dandle.pagination import Page, PageQuery

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    page: PageQuery, db: UserDbSession, signer: UrlSigner
) -> Page[NotificationRead]:
    return await inbox_service.list_notifications(db, page=page, signer=signer)


@router.get("/notifications/unread-count")
async def count_unread_notifications(db: UserDbSession) -> UnreadCountRead:
    return UnreadCountRead(unread_count=await inbox_service.count_unread_notifications(db))


@router.post("/notifications/read", status_code=204)
async def mark_notifications_read(selection: NotificationSelection, db: UserDbSession) -> None:
    await inbox_service.mark_notifications_read(db, notification_id=selection.notification_id)


@router.websocket("/events")
async def stream_events(
    websocket: WebSocket, database: AppDatabase, settings: AppSettings, push_service: AppPushService
) -> None:
    await serve_event_socket(
        websocket,
        push_service=push_service,
        authenticate_token=partial(authenticate_token, database, settings),
    )
