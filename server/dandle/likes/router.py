from uuid import UUID

from fastapi import APIRouter

from dandle.dependencies import CurrentUser, UserDbSession
from dandle.likes import service
from dandle.memories.schemas import AuthorRead
from dandle.pagination import ItemList

router = APIRouter(tags=["likes"])


@router.get("/memories/{memory_id}/likes")
async def list_likers(memory_id: UUID, db: UserDbSession) -> ItemList[AuthorRead]:
    return ItemList(items=await service.list_likers(db, memory_id=memory_id))


@router.put("/memories/{memory_id}/like", status_code=204)
async def like_memory(memory_id: UUID, db: UserDbSession, user: CurrentUser) -> None:
    await service.like_memory(db, memory_id=memory_id, user_id=user.id)


@router.delete("/memories/{memory_id}/like", status_code=204)
async def unlike_memory(memory_id: UUID, db: UserDbSession, user: CurrentUser) -> None:
    await service.unlike_memory(db, memory_id=memory_id, user_id=user.id)
