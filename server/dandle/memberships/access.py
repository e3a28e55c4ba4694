"""Role checks for the user of a user session.

Row-level security enforces access. These checks turn an empty result into a precise error.
"""

from uuid import UUID

from sqlalchemy import and_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from dandle.database import CALLER_ID
from dandle.errors import ForbiddenError
from dandle.memberships.models import IS_ACTIVE_MEMBERSHIP, Membership, Role

IS_OWN_ACTIVE_MEMBERSHIP = and_(
    Membership.user_id == CALLER_ID,
    IS_ACTIVE_MEMBERSHIP,
)
SELECT_OWN_MEMBERSHIP = select(Membership).where(
    Membership.child_id == bindparam("child_id"), IS_OWN_ACTIVE_MEMBERSHIP
)


class CannotAddError(ForbiddenError):
    code = "cannot_add"


async def require_member(db: AsyncSession, *, child_id: UUID) -> Membership:
    membership = await db.scalar(SELECT_OWN_MEMBERSHIP, {"child_id": child_id})
    if membership is None:
        raise ForbiddenError(f"the caller is not an active member of child_id={child_id}")
    return membership


async def require_parent(db: AsyncSession, *, child_id: UUID) -> Membership:
    membership = await require_member(db, child_id=child_id)
    if membership.role != Role.PARENT:
        raise ForbiddenError(f"the caller is not a parent of child_id={child_id}")
    return membership


async def require_can_add(db: AsyncSession, *, child_id: UUID) -> Membership:
    membership = await require_member(db, child_id=child_id)
    if membership.role != Role.PARENT and not membership.can_add:
        raise CannotAddError(f"the caller has can_add=false for child_id={child_id}")
    return membership
