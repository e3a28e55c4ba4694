"""The invited person's side of invites. They are not a member yet, so db is privileged."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dandle.children.models import Child
from dandle.clock import get_current_time
from dandle.errors import ConflictError, DomainError
from dandle.invites.models import Invite, InviteState
from dandle.invites.schemas import InvitePreview
from dandle.memberships.models import Membership, MembershipStatus, Role
from dandle.notifications.live_updates import publish_child_change
from dandle.users.models import User

INVALID_INVITE_DETAIL = "the invite is unknown, expired, used or revoked"


class InviteInvalidError(DomainError):
    status_code = 410
    code = "invite_invalid"


class AlreadyMemberError(ConflictError):
    code = "already_member"

    def __init__(self, child: Child) -> None:
        super().__init__(
            f"the caller is already a member of child_id={child.id}",
            child_id=child.id,
            child_name=child.name,
        )


async def is_valid_code(db: AsyncSession, *, code: str) -> bool:
    return bool(await db.scalar(select(exists().where(Invite.code == code, Invite.is_valid))))


def is_from_earlier_membership(invite: Invite, membership: Membership | None) -> bool:
    """A former member can know the codes that were open, so they return only with a newer one."""
    last_ended_at = membership.last_ended_at if membership else None
    return last_ended_at is not None and invite.created_at <= last_ended_at


async def lock_acceptable_invite(db: AsyncSession, *, code: str, user_id: UUID) -> Invite:
    """The row lock makes the second of two simultaneous users see the invite as used."""
    invite = await db.scalar(select(Invite).where(Invite.code == code).with_for_update())
    if invite is None:
        raise InviteInvalidError(INVALID_INVITE_DETAIL)
    membership = await db.scalar(
        select(Membership).filter_by(child_id=invite.child_id, user_id=user_id)
    )
    # Membership is checked before validity, because people tap the link they joined with again.
    if membership and membership.status == MembershipStatus.ACTIVE:
        raise AlreadyMemberError(await db.get_one(Child, invite.child_id))
    if not invite.is_valid or is_from_earlier_membership(invite, membership):
        raise InviteInvalidError(INVALID_INVITE_DETAIL)
    return invite


async def preview_invite(db: AsyncSession, *, code: str, user_id: UUID) -> InvitePreview:
    invite = await lock_acceptable_invite(db, code=code, user_id=user_id)
    child = await db.get_one(Child, invite.child_id)
    inviter = await db.get_one(User, invite.created_by)
    return InvitePreview(
        child_name=child.name,
        inviter_display_name=inviter.display_name,
        role=invite.role,
        expires_at=invite.expires_at,
    )


async def accept_invite(db: AsyncSession, *, code: str, user_id: UUID) -> tuple[Child, Membership]:
    invite = await lock_acceptable_invite(db, code=code, user_id=user_id)
    invite.state = InviteState.ACCEPTED
    child = await db.get_one(Child, invite.child_id)

    values = {
        "role": invite.role,
        "can_add": invite.role == Role.PARENT,
        "status": MembershipStatus.ACTIVE,
        "joined_at": get_current_time(),
    }
    membership = await db.scalar(
        insert(Membership)
        .values(child_id=child.id, user_id=user_id, **values)
        .on_conflict_do_update(
            index_elements=[Membership.child_id, Membership.user_id],
            set_=values,
            where=Membership.status != MembershipStatus.ACTIVE,
        )
        .returning(Membership)
        .execution_options(populate_existing=True)
    )
    # No row means that the user accepted another invite to this child at the same time.
    if membership is None:
        raise AlreadyMemberError(child)
    await publish_child_change(db, child_id=child.id, resource="membership")
    return child, membership


async def decline_invite(db: AsyncSession, *, code: str, user_id: UUID) -> None:
    invite = await lock_acceptable_invite(db, code=code, user_id=user_id)
    invite.state = InviteState.DECLINED
    await publish_child_change(db, child_id=invite.child_id, resource="membership")
