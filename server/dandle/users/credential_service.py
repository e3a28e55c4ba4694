"""The caller's email address and password. db is a privileged session."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dandle.auth.codes import CodeStore
from dandle.auth.errors import (
    INVALID_CODE_DETAIL,
    EmailAlreadySetError,
    EmailTakenError,
    InvalidConfirmationCodeError,
    WrongPasswordError,
)
from dandle.auth.models import CodePurpose
from dandle.auth.passwords import find_user_by_credentials
from dandle.auth.service import flush_email, lock_verified_user, replace_password
from dandle.auth.sessions import AuthenticatedUser
from dandle.database import Database
from dandle.errors import ForbiddenError
from dandle.rate_limits.service import RateLimiter
from dandle.users.models import User
from dandle.users.service import get_user


def require_email(user: AuthenticatedUser) -> str:
    if user.email is None:
        raise ForbiddenError(f"user_id={user.id} signs in by phone and has no email or password")
    return user.email


async def require_password(
    db: AsyncSession,
    database: Database,
    limiter: RateLimiter,
    *,
    user: AuthenticatedUser,
    password: str,
) -> User:
    """Return the caller's row, locked."""
    verified_user = await find_user_by_credentials(
        database, limiter, email=require_email(user), password=password
    )
    locked_user = await lock_verified_user(db, verified_user=verified_user)
    if locked_user is None:
        raise WrongPasswordError("the password does not match the account")
    return locked_user


async def require_code(
    codes: CodeStore, purpose: CodePurpose, *, recipient: str, code: str
) -> None:
    if not await codes.consume_code(purpose, recipient=recipient, code=code):
        raise InvalidConfirmationCodeError(INVALID_CODE_DETAIL)


async def change_email(db: AsyncSession, *, user: User, email: str) -> None:
    if email != user.email:
        user.email = email
        user.email_confirmed = False
        await flush_email(db)


async def confirm_email(db: AsyncSession, *, user_id: UUID, email: str) -> User:
    user = await get_user(db, user_id=user_id, for_update=True)
    # A simultaneous request can have replaced the address that the code was sent to.
    if user.email != email:
        raise InvalidConfirmationCodeError(INVALID_CODE_DETAIL)
    user.email_confirmed = True
    return user


def require_phone_only(user: User | AuthenticatedUser) -> str:
    """Return the phone number. Replacing an email address or a password needs the password."""
    if user.phone is None or user.email is not None:
        raise EmailAlreadySetError(f"user_id={user.id} already has an email and a password")
    return user.phone


async def require_unused_email(database: Database, *, email: str) -> None:
    async with database.open_privileged_session() as db:
        if await db.scalar(select(User.id).where(User.email == email)):
            raise EmailTakenError


async def add_credentials(
    db: AsyncSession, *, user: AuthenticatedUser, email: str, password_hash: str
) -> User:
    account = await get_user(db, user_id=user.id, for_update=True)
    # A simultaneous request can have added an address since this one was authenticated.
    require_phone_only(account)
    await change_email(db, user=account, email=email)
    await replace_password(
        db, user=account, password_hash=password_hash, kept_session_id=user.session_id
    )
    return account
