from uuid import UUID

from fastapi import APIRouter

from dandle.albums import service
from dandle.albums.schemas import AlbumCreate, AlbumRead, AlbumUpdate
from dandle.dependencies import UserDbSession
from dandle.media.dependencies import UrlSigner
from dandle.pagination import ItemList

router = APIRouter(tags=["albums"])


@router.get("/children/{child_id}/albums")
async def list_albums(child_id: UUID, db: UserDbSession, signer: UrlSigner) -> ItemList[AlbumRead]:
    """A follower gets only the albums that hold a memory that they can see."""
    return ItemList(items=await service.list_albums(db, child_id=child_id, signer=signer))


@router.post("/children/{child_id}/albums", status_code=201)
async def create_album(
    child_id: UUID, payload: AlbumCreate, db: UserDbSession, signer: UrlSigner
) -> AlbumRead:
    album = await service.create_album(db, child_id=child_id, payload=payload)
    return await service.get_album(db, album_id=album.id, signer=signer)


@router.get("/albums/{album_id}")
async def get_album(album_id: UUID, db: UserDbSession, signer: UrlSigner) -> AlbumRead:
    return await service.get_album(db, album_id=album_id, signer=signer)


@router.patch("/albums/{album_id}")
async def update_album(
    album_id: UUID, changes: AlbumUpdate, db: UserDbSession, signer: UrlSigner
) -> AlbumRead:
    await service.update_album(db, album_id=album_id, changes=changes)
    return await service.get_album(db, album_id=album_id, signer=signer)


@router.delete("/albums/{album_id}", status_code=204)
async def delete_album(album_id: UUID, db: UserDbSession) -> None:
    await service.delete_album(db, album_id=album_id)
