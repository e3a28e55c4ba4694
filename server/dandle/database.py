"""The connection pool, the two kinds of session, and the base class of the models."""

import asyncio
import enum
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from typing import Annotated, Any
from uuid import UUID, uuid4

from sqlalchemy import (
    URL,
    Connection,
    DateTime,
    Enum,
    Row,
    Select,
    Text,
    event,
    func,
    make_url,
    text,
)
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase, Session, SessionTransaction, mapped_column, registry

from dandle.clock import get_current_time

CONNECT_TIMEOUT_SECONDS = 10

# Roles are shared by a whole cluster, so each database owner has a restricted role of its own.
RESTRICTED_ROLE_SQL = "(session_user || '_restricted')::name"
RESTRICT_TRANSACTION = text(
    f"SELECT set_config('role', {RESTRICTED_ROLE_SQL}, true),"
    " set_config('dandle.user_id', :user_id, true)"
)

# The user of a restricted transaction, as an SQL expression.
CALLER_ID = func.get_current_user_id()

AnyRow = Row[*tuple[Any, ...]]
AnySelect = Select[*tuple[Any, ...]]

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreatedAt = Annotated[datetime, mapped_column(default=get_current_time)]


class Base(DeclarativeBase):
    registry = registry(
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            enum.StrEnum: Enum(
                enum.StrEnum,
                native_enum=False,
                length=None,
                values_callable=lambda members: [member.value for member in members],
            ),
        }
    )


class RestrictedSession(Session):
    """Runs every transaction under row-level security, as the user in info["user_id"]."""


@event.listens_for(RestrictedSession, "after_begin")
def restrict_transaction(session: Session, _: SessionTransaction, connection: Connection) -> None:
    connection.execute(RESTRICT_TRANSACTION, {"user_id": str(session.info["user_id"])})


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


class Database:
    """Opens sessions that commit when their block ends and roll back when it raises.

    A session holds a connection from its first statement until it commits. Opening a second
    session in that time can exhaust the pool under load.
    """

    def __init__(
        self, database_url: str, *, pool_size: int = 10, session_info: dict[str, Any] | None = None
    ) -> None:
        self.engine = create_async_engine(
            build_engine_url(database_url),
            pool_size=pool_size,
            max_overflow=0,
            hide_parameters=True,
            connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        )
        # Shares the pool. A single statement needs no BEGIN and COMMIT round trips.
        self.autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")
        # The pool lets a new request overtake waiting ones, so under load a few would time out.
        # Authentication acquires this first, which keeps the backlog in arrival order.
        self.admission_semaphore = asyncio.Semaphore(pool_size)
        self._create_session = async_sessionmaker(
            self.engine, expire_on_commit=False, info=session_info
        )

    @asynccontextmanager
    async def open_user_session(self, user_id: UUID) -> AsyncIterator[AsyncSession]:
        async with self._create_session(
            sync_session_class=RestrictedSession, info={"user_id": user_id}
        ) as db:
            yield db
            await db.commit()

    @asynccontextmanager
    async def open_privileged_session(self) -> AsyncIterator[AsyncSession]:
        """Bypass row-level security, for operations that act before or across memberships."""
        async with self._create_session() as db:
            yield db
            await db.commit()

    async def close(self) -> None:
        await self.engine.dispose()
