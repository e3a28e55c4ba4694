from uuid import UUID

from fastapi import APIRouter

from dandle.children import service
from dandle.children.models import Child
from dandle.children.schemas import ChildCreate, ChildRead, ChildUpdate
from dandle.dependencies import CurrentUser, UserDbSession
from dandle.memberships.access import require_member, require_parent
from dandle.memberships.models import Membership
from dandle.pagination import ItemList

router = APIRouter(tags=["children"])


def build_child_read(child: Child, membership: Membership) -> ChildRead:
    return ChildRead(
        id=child.id,
        name=child.name,
        birth_date=child.birth_date,
        due_date=child.due_date,
        sex=child.sex,
        photo=None,
        created_by=child.created_by,
        created_at=child.created_at,
        role=membership.role,
        can_add=membership.can_add,
        membership_id=membership.id,
    )


@router.get("/children")
async def list_children(db: UserDbSession) -> ItemList[ChildRead]:
    rows = await service.list_children(db)
    return ItemList(items=[build_child_read(child, membership) for child, membership in rows])


@router.post("/children", status_code=201)
async def create_child(payload: ChildCreate, db: UserDbSession, user: CurrentUser) -> ChildRead:
    child, membership = await service.create_child(
        db, payload=payload, creator_id=user.id, today=user.get_today()
    )
    return build_child_read(child, membership)


@router.get("/children/{child_id}")
async def get_child(child_id: UUID, db: UserDbSession) -> ChildRead:
    membership = await require_member(db, child_id=child_id)
    return build_child_read(await service.get_child(db, child_id=child_id), membership)


@router.patch("/children/{child_id}")
async def update_child(
    child_id: UUID, changes: ChildUpdate, db: UserDbSession, user: CurrentUser
) -> ChildRead:
    membership = await require_parent(db, child_id=child_id)
    child = await service.update_child(
        db, child_id=child_id, changes=changes, today=user.get_today()
    )
    return build_child_read(child, membership)


@router.delete("/children/{child_id}", status_code=204)
async def delete_child(child_id: UUID, confirmation_name: str, db: UserDbSession) -> None:
    await service.delete_child(db, child_id=child_id, confirmation_name=confirmation_name)
