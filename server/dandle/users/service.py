"""The caller's own account.

The restricted role cannot read contact details or password hashes, so db is a privileged session.
"""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from dandle.auth.errors import (
    INVALID_CODE_DETAIL,
    InvalidConfirmationCodeError,
    WrongPasswordError,
)
from dandle.auth.passwords import find_user_by_credentials
from dandle.auth.service import flush_email, lock_verified_user
from dandle.auth.sessions import AuthenticatedUser
from dandle.children.models import Child
from dandle.database import Database
from dandle.errors import ForbiddenError, UnauthenticatedError
from dandle.fields import apply_changes
from dandle.memberships.models import IS_ACTIVE_MEMBERSHIP, Membership
from dandle.memberships.service import require_other_parents
from dandle.notifications.live_updates import publish_child_change, publish_session_revocation
from dandle.rate_limits.service import RateLimiter
from dandle.users.models import User
from dandle.users.schemas import UserUpdate


async def get_user(db: AsyncSession, *, user_id: UUID, for_update: bool = False) -> User:
    user = await db.get(User, user_id, with_for_update=for_update)
    if user is None:
        raise UnauthenticatedError(f"user_id={user_id} has been deleted")
    return user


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


async def list_child_ids(db: AsyncSession, *, user_id: UUID) -> list[UUID]:
    child_ids = await db.scalars(
        select(Membership.child_id).where(Membership.user_id == user_id, IS_ACTIVE_MEMBERSHIP)
    )
    return list(child_ids)


async def update_user(db: AsyncSession, *, user_id: UUID, changes: UserUpdate) -> User:
    user = await get_user(db, user_id=user_id)
    apply_changes(user, changes)
    if "display_name" in changes.model_fields_set:
        user.needs_display_name = False
        for child_id in await list_child_ids(db, user_id=user_id):
            await publish_child_change(db, child_id=child_id, resource="membership")
    return user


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


async def delete_user(db: AsyncSession, *, user_id: UUID) -> None:
    """Erase the account. Foreign keys keep its memories and comments, without an author."""
    # The user's lock stops new memberships; the children's locks stop other parents from leaving.
    await get_user(db, user_id=user_id, for_update=True)
    child_ids = await list_child_ids(db, user_id=user_id)
    await db.execute(
        select(Child.id)
        .where(Child.id.in_(child_ids))
        .order_by(Child.id)
        .with_for_update(key_share=True)
    )
    await require_other_parents(db, child_ids=child_ids, user_id=user_id)

    for child_id in child_ids:
        await publish_child_change(db, child_id=child_id, resource="membership")
    await db.execute(delete(User).where(User.id == user_id))
    await publish_session_revocation(db, user_id=user_id)
