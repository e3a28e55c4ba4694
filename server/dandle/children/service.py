import unicodedata
from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dandle.children.models import Child
from dandle.children.schemas import ChildCreate, ChildUpdate
from dandle.errors import FieldError, ForbiddenError
from dandle.fields import apply_changes, reject_future_date
from dandle.growth.birth_date import require_no_entry_before_birth
from dandle.idempotency import insert_if_absent, lock_row_in_scope
from dandle.memberships.access import IS_OWN_ACTIVE_MEMBERSHIP, require_parent
from dandle.memberships.models import Membership, Role
from dandle.notifications.live_updates import publish_child_change


async def list_children(db: AsyncSession) -> Sequence[tuple[Child, Membership]]:
    """Return the caller's own children first, then the ones that the caller follows."""
    result = await db.execute(
        select(Child, Membership)
        .join(Membership)
        .where(IS_OWN_ACTIVE_MEMBERSHIP)
        .order_by(Membership.role != Role.PARENT, Membership.joined_at, Child.id)
    )
    return result.all()


async def get_child(db: AsyncSession, *, child_id: UUID) -> Child:
    child = await db.get(Child, child_id)
    if child is None:
        raise ForbiddenError(f"the caller is not an active member of child_id={child_id}")
    return child


async def lock_child(db: AsyncSession, *, child_id: UUID) -> Child:
    """Lock the row until the transaction ends. The update policy lets only a parent do so."""
    child = await db.get(
        Child, child_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if child is None:
        raise ForbiddenError(f"the caller is not a parent of child_id={child_id}")
    # The transaction that held the lock before this one can have removed the caller.
    await require_parent(db, child_id=child_id)
    return child


def require_birth_or_due_date(child: Child | ChildCreate) -> None:
    if child.birth_date is None and child.due_date is None:
        raise FieldError(
            "birth_date", "birth_date or due_date is required", error_type="date_required"
        )


async def create_child(
    db: AsyncSession, *, payload: ChildCreate, creator_id: UUID, today: date
) -> tuple[Child, Membership]:
    require_birth_or_due_date(payload)
    reject_future_date("birth_date", payload.birth_date, today=today)
    await insert_if_absent(db, Child, **payload.model_dump(), created_by=creator_id)
    # upsert_row cannot read a new child, because the select policy needs the membership.
    if await db.scalar(select(func.is_unclaimed_child(payload.id))):
        db.add(Membership(child_id=payload.id, user_id=creator_id, role=Role.PARENT, can_add=True))
        await db.flush()
        await publish_child_change(db, child_id=payload.id, resource="child")
    else:
        await lock_row_in_scope(db, Child, payload.id, created_by=creator_id)
        changes = ChildUpdate(**payload.model_dump(exclude={"id"}))
        await update_child(db, child_id=payload.id, changes=changes, today=today)
    membership = await require_parent(db, child_id=payload.id)
    return await get_child(db, child_id=payload.id), membership


async def update_child(
    db: AsyncSession, *, child_id: UUID, changes: ChildUpdate, today: date
) -> Child:
    child = await lock_child(db, child_id=child_id)
    apply_changes(child, changes)
    require_birth_or_due_date(child)
    reject_future_date("birth_date", changes.birth_date, today=today)
    await require_no_entry_before_birth(db, child_id=child_id, birth_date=child.birth_date)
    await publish_child_change(db, child_id=child_id, resource="child")
    return child


async def set_photo(db: AsyncSession, *, child_id: UUID, photo_key: str | None) -> Child:
    child = await lock_child(db, child_id=child_id)
    child.photo_key = photo_key
    await publish_child_change(db, child_id=child_id, resource="child")
    return child


def normalize_name(name: str) -> str:
    return " ".join(unicodedata.normalize("NFKC", name).casefold().replace("’", "'").split())


async def delete_child(db: AsyncSession, *, child_id: UUID, confirmation_name: str) -> None:
    child = await lock_child(db, child_id=child_id)
    if normalize_name(confirmation_name) != normalize_name(child.name):
        raise FieldError(
            "confirmation_name",
            "confirmation_name must match the child's name",
            error_type="name_mismatch",
            location="query",
        )
    await publish_child_change(db, child_id=child_id, resource="child")
    await db.execute(delete(Child).where(Child.id == child_id))
