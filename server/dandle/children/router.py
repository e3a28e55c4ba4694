from uuid import UUID

from fastapi import APIRouter, Request

from dandle.children import service
from dandle.children.schemas import ChildCreate, ChildRead, ChildUpdate, build_child_read
from dandle.dependencies import CurrentUser, UserDbSession
from dandle.media.dependencies import DeletesFiles, UrlSigner
from dandle.media.photos import MAX_PHOTO_REQUEST_BYTES, PHOTO_UPLOAD_OPENAPI, receive_photo
from dandle.memberships.access import require_member, require_parent
from dandle.pagination import ItemList

router = APIRouter(tags=["children"])


@router.get("/children")
async def list_children(db: UserDbSession, signer: UrlSigner) -> ItemList[ChildRead]:
    rows = await service.list_children(db)
    return ItemList(
        items=[build_child_read(child, membership, signer) for child, membership in rows]
    )


@router.post("/children", status_code=201)
async def create_child(
    payload: ChildCreate, db: UserDbSession, user: CurrentUser, signer: UrlSigner
) -> ChildRead:
    child, membership = await service.create_child(
        db, payload=payload, creator_id=user.id, today=user.get_today()
    )
    return build_child_read(child, membership, signer)


@router.get("/children/{child_id}")
async def get_child(child_id: UUID, db: UserDbSession, signer: UrlSigner) -> ChildRead:
    membership = await require_member(db, child_id=child_id)
    return build_child_read(await service.get_child(db, child_id=child_id), membership, signer)


@router.patch("/children/{child_id}")
async def update_child(
    child_id: UUID, changes: ChildUpdate, db: UserDbSession, user: CurrentUser, signer: UrlSigner
) -> ChildRead:
    membership = await require_parent(db, child_id=child_id)
    child = await service.update_child(
        db, child_id=child_id, changes=changes, today=user.get_today()
    )
    return build_child_read(child, membership, signer)


@router.delete("/children/{child_id}", status_code=204, dependencies=[DeletesFiles])
async def delete_child(child_id: UUID, confirmation_name: str, db: UserDbSession) -> None:
    """Erase the child with every record and file. confirmation_name is the child's name."""
    await service.delete_child(db, child_id=child_id, confirmation_name=confirmation_name)


@router.put(
    "/children/{child_id}/photo",
    dependencies=[DeletesFiles],
    max_body_size=MAX_PHOTO_REQUEST_BYTES,
    openapi_extra=PHOTO_UPLOAD_OPENAPI,
)
async def set_child_photo(
    child_id: UUID, request: Request, db: UserDbSession, signer: UrlSigner
) -> ChildRead:
    membership = await require_parent(db, child_id=child_id)
    async with receive_photo(request, db) as photo_key:
        child = await service.set_photo(db, child_id=child_id, photo_key=photo_key)
    return build_child_read(child, membership, signer)


@router.delete("/children/{child_id}/photo", status_code=204, dependencies=[DeletesFiles])
async def delete_child_photo(child_id: UUID, db: UserDbSession) -> None:
    await service.set_photo(db, child_id=child_id, photo_key=None)
