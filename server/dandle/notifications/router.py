from functools import partial

from fastapi import APIRouter, WebSocket

from dandle.auth.sessions import authenticate_token
from dandle.dependencies import AppDatabase, AppPushService, AppSettings
from dandle.notifications.event_socket import serve_event_socket

router = APIRouter(tags=["notifications"])


@router.websocket("/events")
async def stream_events(
    websocket: WebSocket, database: AppDatabase, settings: AppSettings, push_service: AppPushService
) -> None:
    await serve_event_socket(
        websocket,
        push_service=push_service,
        authenticate_token=partial(authenticate_token, database, settings),
    )
