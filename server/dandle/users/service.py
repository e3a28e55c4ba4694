"""The caller's own account.

The restricted role cannot read contact details or password hashes, so db is a privileged session.
"""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from dandle.children.models import Child
from dandle.errors import UnauthenticatedError
from dandle.fields import apply_changes
from dandle.memberships.models import IS_ACTIVE_MEMBERSHIP, Membership
from dandle.memberships.service import require_other_parents
from dandle.notifications.live_updates import publish_child_change, publish_session_revocation
from dandle.users.models import User
from dandle.users.schemas import UserUpdate


async def get_user(db: AsyncSession, *, user_id: UUID, for_update: bool = False) -> User:
    user = await db.get(User, user_id, with_for_update=for_update)
    if user is None:
        raise UnauthenticatedError(f"user_id={user_id} has been deleted")
    return user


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
