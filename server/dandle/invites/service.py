"""A parent's side of invites: creating, listing and revoking them."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dandle.children.service import lock_child
from dandle.clock import get_current_time
from dandle.errors import ForbiddenError
from dandle.idempotency import insert_if_absent, lock_row_in_scope
from dandle.invites.acceptance_service import InviteInvalidError
from dandle.invites.codes import generate_invite_code
from dandle.invites.models import Invite, InviteState
from dandle.invites.schemas import InviteCreate
from dandle.memberships.access import require_parent
from dandle.notifications.live_updates import publish_child_change

INVITE_LIFETIME = timedelta(days=7)
UPDATE_OPEN_INVITES = update(Invite).where(Invite.state == InviteState.OPEN)


async def create_invite(db: AsyncSession, *, payload: InviteCreate, creator_id: UUID) -> Invite:
    # The lock keeps a parent who is being removed from creating an invite that outlives them.
    await lock_child(db, child_id=payload.child_id)
    await insert_if_absent(
        db,
        Invite,
        **payload.model_dump(),
        code=generate_invite_code(),
        created_by=creator_id,
        expires_at=get_current_time() + INVITE_LIFETIME,
    )
    # The update policy admits open invites only, so the id of a used or revoked one is refused.
    invite = await lock_row_in_scope(
        db, Invite, payload.id, child_id=payload.child_id, created_by=creator_id
    )
    if invite.role != payload.role:
        # A code that has already been shared must never grant a different role.
        invite.role = payload.role
        invite.code = generate_invite_code()
    await publish_child_change(db, child_id=payload.child_id, resource="membership")
    return invite


async def list_valid_invites(db: AsyncSession, *, child_id: UUID) -> Sequence[Invite]:
    await require_parent(db, child_id=child_id)
    invites = await db.scalars(
        select(Invite)
        .where(Invite.child_id == child_id, Invite.is_valid)
        .order_by(Invite.expires_at.desc())
    )
    return invites.all()


async def revoke_invite(db: AsyncSession, *, code: str) -> None:
    await db.execute(
        UPDATE_OPEN_INVITES.where(Invite.code == code).values(state=InviteState.REVOKED)
    )
    invite = await db.scalar(select(Invite).where(Invite.code == code))
    if invite is None:
        raise ForbiddenError("the caller is not a parent of the invite's child")
    # Reporting success would let the parent believe that nobody has joined with this code.
    if invite.state == InviteState.ACCEPTED:
        raise InviteInvalidError("the invite has already been accepted")
    await publish_child_change(db, child_id=invite.child_id, resource="membership")


async def revoke_invites_by_creator(db: AsyncSession, *, child_id: UUID, creator_id: UUID) -> None:
    await db.execute(
        UPDATE_OPEN_INVITES.where(
            Invite.child_id == child_id, Invite.created_by == creator_id
        ).values(state=InviteState.REVOKED)
    )


async def mark_expired_invites(db: AsyncSession) -> None:
    await db.execute(UPDATE_OPEN_INVITES.where(~Invite.is_valid).values(state=InviteState.EXPIRED))
