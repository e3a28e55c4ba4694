from collections.abc import Sequence
from contextlib import AbstractAsyncContextManager, nullcontext
from typing import NamedTuple
from uuid import UUID

import sqlalchemy
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

from dandle.notifications.events import PushEvent
from dandle.notifications.push import PushService


class SentEvent(NamedTuple):
    user_id: UUID
    event: PushEvent


class FakePushService(PushService):
    """Records committed events in sent_events and calls this process's receivers directly."""

    def __init__(self) -> None:
        super().__init__()
        self.sent_events: list[SentEvent] = []

    def listen(self) -> AbstractAsyncContextManager[None]:
        return nullcontext()

    async def send(self, db: AsyncSession, *, user_ids: Sequence[UUID], event: PushEvent) -> None:
        def deliver_to_users(_session: Session) -> None:
            for user_id in user_ids:
                self.sent_events.append(SentEvent(user_id, event))
                self._deliver_event(user_id, event)

        sqlalchemy.event.listen(db.sync_session, "after_commit", deliver_to_users, once=True)
