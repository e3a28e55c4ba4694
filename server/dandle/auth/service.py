"""Sign-up and sign-in. They act before any user is known, so db is a privileged session."""

from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from dandle.auth.errors import EmailTakenError
from dandle.auth.sessions import revoke_other_sessions
from dandle.users.models import User

# Other members see this name only if a client skips asking for one.
DEFAULT_DISPLAY_NAME = "New member"


async def flush_email(db: AsyncSession) -> None:
    """Write a pending email address. The unique index decides between simultaneous requests."""
    try:
        await db.flush()
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise EmailTakenError from error
        raise


async def create_email_user(
    db: AsyncSession, *, email: str, password_hash: str, display_name: str
) -> User:
    user = User(email=email, password_hash=password_hash, display_name=display_name)
    db.add(user)
    await flush_email(db)
    return user


async def get_or_create_phone_user(db: AsyncSession, *, phone: str) -> User:
    user = await db.scalar(select(User).where(User.phone == phone))
    if user is None:
        user = User(phone=phone, display_name=DEFAULT_DISPLAY_NAME, needs_display_name=True)
        db.add(user)
        await db.flush()
    return user


async def find_user_by_confirmed_email(db: AsyncSession, *, email: str) -> User | None:
    """Ignore an unconfirmed address: it may be mistyped, and its owner must not get the album."""
    return await db.scalar(select(User).where(User.email == email, User.email_confirmed))


async def lock_verified_user(db: AsyncSession, *, verified_user: User | None) -> User | None:
    """Lock the row of a user whose password was just verified, unless it has changed since."""
    if verified_user is None:
        return None
    return await db.scalar(
        select(User)
        .where(User.id == verified_user.id, User.password_hash == verified_user.password_hash)
        .with_for_update(key_share=True)
    )


async def replace_password(
    db: AsyncSession, *, user: User, password_hash: str, kept_session_id: UUID | None
) -> None:
    user.password_hash = password_hash
    await db.flush()
    await revoke_other_sessions(db, user_id=user.id, kept_session_id=kept_session_id)
