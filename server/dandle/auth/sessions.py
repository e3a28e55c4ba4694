"""Revocable sessions. The bearer token is a JWT that names a row of auth_sessions."""

from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

import jwt
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dandle.auth.models import AuthSession
from dandle.clock import get_current_time
from dandle.config import Settings
from dandle.database import Database
from dandle.errors import UnauthenticatedError
from dandle.notifications.live_updates import publish_session_revocation
from dandle.users.models import User

JWT_ALGORITHM = "HS256"
SESSION_IDLE_TIMEOUT = timedelta(days=90)
# Recording every use would make every read a write.
LAST_USED_PRECISION = timedelta(hours=1)

SELECT_SESSION_USER = (
    select(User.id, User.email, User.phone, User.time_zone, AuthSession.last_used_at)
    .join(AuthSession)
    .where(AuthSession.id == bindparam("session_id"))
)


@dataclass(frozen=True)
class AuthenticatedUser:
    id: UUID
    session_id: UUID
    email: str | None
    phone: str | None
    time_zone: str

    def get_today(self) -> date:
        return get_current_time().astimezone(ZoneInfo(self.time_zone)).date()


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), JWT_ALGORITHM)


async def create_session(db: AsyncSession, settings: Settings, *, user_id: UUID) -> str:
    """Return the access token of a new session."""
    session = AuthSession(user_id=user_id)
    db.add(session)
    await db.flush()
    claims = {"sid": str(session.id)}
    return jwt.encode(claims, load_signing_key(settings), JWT_ALGORITHM)


def decode_session_id(settings: Settings, token: str) -> UUID:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(settings),
            algorithms=[JWT_ALGORITHM],
            options={"require": ["sid"]},
        )
    except (jwt.InvalidTokenError, UnicodeError) as error:
        raise UnauthenticatedError("the bearer token is invalid") from error
    return UUID(claims["sid"])


async def authenticate_token(
    database: Database, settings: Settings, token: str
) -> AuthenticatedUser:
    """Look the session up in one round trip, and release the connection before returning."""
    session_id = decode_session_id(settings, token)
    now = get_current_time()
    async with database.admission_semaphore, database.autocommit_engine.connect() as connection:
        row = (await connection.execute(SELECT_SESSION_USER, {"session_id": session_id})).first()
        if row is None or now - row.last_used_at > SESSION_IDLE_TIMEOUT:
            raise UnauthenticatedError("the session has expired or was revoked")
        if now - row.last_used_at > LAST_USED_PRECISION:
            await connection.execute(
                update(AuthSession).where(AuthSession.id == session_id).values(last_used_at=now)
            )
    return AuthenticatedUser(
        id=row.id,
        session_id=session_id,
        email=row.email,
        phone=row.phone,
        time_zone=row.time_zone,
    )


async def revoke_session(db: AsyncSession, *, user: AuthenticatedUser) -> None:
    await db.execute(delete(AuthSession).where(AuthSession.id == user.session_id))
    await publish_session_revocation(db, user_id=user.id)


async def revoke_other_sessions(
    db: AsyncSession, *, user_id: UUID, kept_session_id: UUID | None
) -> None:
    await db.execute(
        delete(AuthSession).where(
            AuthSession.user_id == user_id, AuthSession.id.is_distinct_from(kept_session_id)
        )
    )
    await publish_session_revocation(db, user_id=user_id)


async def delete_expired_sessions(db: AsyncSession) -> None:
    oldest_valid_use = get_current_time() - SESSION_IDLE_TIMEOUT
    await db.execute(delete(AuthSession).where(AuthSession.last_used_at < oldest_valid_use))
