import asyncio
import logging
from abc import ABC, abstractmethod
from collections.abc import AsyncIterator, Callable, Iterator, Sequence
from contextlib import AbstractAsyncContextManager, asynccontextmanager, contextmanager
from uuid import UUID

import psycopg
from pydantic import BaseModel, ValidationError
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from dandle.notifications.events import PushEvent

logger = logging.getLogger(__name__)

CHANNEL_NAME = "dandle_push"
LISTENER_APPLICATION_NAME = "dandle_push_listener"
RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_SECONDS = 15

Receiver = Callable[[PushEvent], None]


class PushService(ABC):
    """Carries events from a request's transaction to the receivers that users have registered."""

    def __init__(self) -> None:
        self._receivers_by_user_id: dict[UUID, list[Receiver]] = {}

    @abstractmethod
    def listen(self) -> AbstractAsyncContextManager[None]:
        """Deliver events to this process's receivers for the duration of the context."""

    @abstractmethod
    async def send(self, db: AsyncSession, *, user_ids: Sequence[UUID], event: PushEvent) -> None:
        """Send event to user_ids when the transaction of db commits; a rollback drops it."""

    @contextmanager
    def register(self, *, user_id: UUID, on_receive: Receiver) -> Iterator[None]:
        """Call on_receive with each event for user_id for the duration of the context."""
        receivers = self._receivers_by_user_id.setdefault(user_id, [])
        receivers.append(on_receive)
        try:
            yield
        finally:
            receivers.remove(on_receive)
            if not receivers:
                del self._receivers_by_user_id[user_id]

    def _deliver_event(self, user_id: UUID, event: PushEvent) -> None:
        for on_receive in self._receivers_by_user_id.get(user_id, []):
            on_receive(event)


class ChannelMessage(BaseModel):
    user_id: UUID
    event: PushEvent


class PostgresPushService(PushService):
    """Publishes with NOTIFY, which reaches the LISTEN connection of every worker on commit."""

    def __init__(self, database_url: str) -> None:
        super().__init__()
        self._database_url = database_url

    @asynccontextmanager
    async def listen(self) -> AsyncIterator[None]:
        listener_task = asyncio.create_task(self._run_listener())
        try:
            yield
        finally:
            listener_task.cancel()
            await asyncio.wait([listener_task])

    async def send(self, db: AsyncSession, *, user_ids: Sequence[UUID], event: PushEvent) -> None:
        # One payload per user keeps each below the 8,000-byte limit of NOTIFY.
        payloads = [
            ChannelMessage(user_id=user_id, event=event).model_dump_json() for user_id in user_ids
        ]
        await db.execute(
            text("SELECT pg_notify(:channel, unnest(CAST(:payloads AS text[])))"),
            {"channel": CHANNEL_NAME, "payloads": payloads},
        )

    async def _run_listener(self) -> None:
        while True:
            try:
                await self._relay_messages()
            except (psycopg.Error, ValidationError) as error:
                logger.warning("LISTEN %s failed and will reconnect: %s", CHANNEL_NAME, error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _relay_messages(self) -> None:
        # The connection only reads, so TCP keepalives are what detects a dead peer.
        async with await psycopg.AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            application_name=LISTENER_APPLICATION_NAME,
            keepalives_idle=KEEPALIVE_SECONDS,
            keepalives_interval=KEEPALIVE_SECONDS,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL_NAME}")
            # PostgreSQL does not keep the messages that were published before LISTEN.
            for user_id in self._receivers_by_user_id:
                self._deliver_event(user_id, PushEvent(type="resync"))
            async for notify in connection.notifies():
                message = ChannelMessage.model_validate_json(notify.payload)
                self._deliver_event(message.user_id, message.event)


async def send_event(db: AsyncSession, *, user_ids: Sequence[UUID], event: PushEvent) -> None:
    """Send through the application's PushService, which every session carries in its info."""
    push_service: PushService = db.info["push_service"]
    await push_service.send(db, user_ids=user_ids, event=event)
