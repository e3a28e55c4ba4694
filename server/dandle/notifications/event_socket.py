"""The WebSocket that carries push events. The client sends one message: its access token."""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import BaseModel, ValidationError
from sqlalchemy.exc import SQLAlchemyError

from dandle.auth.sessions import AuthenticatedUser
from dandle.errors import UnauthenticatedError
from dandle.notifications.events import PushEvent
from dandle.notifications.push import PushService

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHENTICATED_CLOSE_CODE = 4401
# After a resync, a session_revocation may be among the events that were missed.
SESSION_CHECK_EVENT_TYPES = ("session_revocation", "resync")

TokenAuthenticator = Callable[[str], Awaitable[AuthenticatedUser]]


class SocketCredentials(BaseModel):
    access_token: str


async def serve_event_socket(
    websocket: WebSocket, *, push_service: PushService, authenticate_token: TokenAuthenticator
) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await forward_events(websocket, push_service, authenticate_token)
        except UnauthenticatedError:
            await websocket.close(UNAUTHENTICATED_CLOSE_CODE)
        except (TimeoutError, ValidationError):
            await websocket.close(status.WS_1008_POLICY_VIOLATION)
        except SQLAlchemyError:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def receive_access_token(websocket: WebSocket) -> str:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return SocketCredentials.model_validate_json(message.get("text") or "").access_token


async def forward_events(
    websocket: WebSocket, push_service: PushService, authenticate_token: TokenAuthenticator
) -> None:
    access_token = await receive_access_token(websocket)
    user = await authenticate_token(access_token)

    # None ends the stream. It is queued when the client disconnects or sends a second message.
    events: asyncio.Queue[PushEvent | None] = asyncio.Queue()
    events.put_nowait(PushEvent(type="resync"))
    receive_task = asyncio.create_task(websocket.receive())
    receive_task.add_done_callback(lambda _: events.put_nowait(None))
    try:
        with push_service.register(user_id=user.id, on_receive=events.put_nowait):
            while (event := await events.get()) is not None:
                if event.type in SESSION_CHECK_EVENT_TYPES:
                    await authenticate_token(access_token)
                if event.type != "session_revocation":
                    await websocket.send_text(event.model_dump_json(exclude_none=True))
    finally:
        receive_task.cancel()
