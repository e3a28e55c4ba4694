from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dandle.dependencies import CurrentUser, UserDbSession
from dandle.media.dependencies import DeletesFiles, UrlSigner
from dandle.memories import deletion_service, detail_service, service, timeline_service
from dandle.memories.filters import MONTH_QUERY, MemoryFilters
from dandle.memories.schemas import (
    DayCount,
    DeletedMemoryTile,
    MemoryCreate,
    MemoryRead,
    MemoryTile,
    MemoryUpdate,
    MonthCount,
    StoryConflictRead,
)
from dandle.pagination import ItemList, Page, PageQuery

router = APIRouter(tags=["memories"])


@router.get("/children/{child_id}/memories")
async def list_memories(
    child_id: UUID, db: UserDbSession, filters: MemoryFilters, page: PageQuery, signer: UrlSigner
) -> Page[MemoryTile]:
    """Newest first. Use `to` to start the timeline at an earlier date."""
    return await timeline_service.list_tiles(
        db, child_id=child_id, filters=filters, page=page, signer=signer
    )


@router.get("/memories")
async def search_memories(
    db: UserDbSession,
    child_ids: Annotated[
        list[UUID],
        Query(alias="child_id", default_factory=list, description="None means all children."),
    ],
    filters: MemoryFilters,
    page: PageQuery,
    signer: UrlSigner,
) -> Page[MemoryTile]:
    return await timeline_service.search_tiles(
        db, child_ids=child_ids, filters=filters, page=page, signer=signer
    )


@router.get("/children/{child_id}/month-counts")
async def list_month_counts(child_id: UUID, db: UserDbSession) -> ItemList[MonthCount]:
    return ItemList(items=await timeline_service.count_memories_by_month(db, child_id=child_id))


@router.get("/children/{child_id}/day-counts")
async def list_day_counts(
    child_id: UUID, month: Annotated[str, MONTH_QUERY], db: UserDbSession
) -> ItemList[DayCount]:
    day_counts = await timeline_service.count_memories_by_day(db, child_id=child_id, month=month)
    return ItemList(items=day_counts)


@router.get("/children/{child_id}/on-this-day")
async def list_on_this_day(
    child_id: UUID, db: UserDbSession, user: CurrentUser, signer: UrlSigner
) -> ItemList[MemoryTile]:
    """Memories from today's date in earlier years, and in earlier months until the child is one."""
    tiles = await timeline_service.list_anniversary_tiles(
        db, child_id=child_id, today=user.get_today(), signer=signer
    )
    return ItemList(items=tiles)


@router.post("/memories", status_code=201)
async def create_memory(
    payload: MemoryCreate, db: UserDbSession, user: CurrentUser, signer: UrlSigner
) -> MemoryRead:
    """A repeated request returns the existing memory, and can lower its `media_count`."""
    await service.create_memory(db, payload=payload, author_id=user.id, today=user.get_today())
    return await detail_service.get_memory(db, memory_id=payload.id, signer=signer)


@router.get("/memories/{memory_id}")
async def get_memory(memory_id: UUID, db: UserDbSession, signer: UrlSigner) -> MemoryRead:
    return await detail_service.get_memory(db, memory_id=memory_id, signer=signer)


@router.patch(
    "/memories/{memory_id}",
    responses={409: {"model": StoryConflictRead, "description": "The story has changed"}},
)
async def update_memory(
    memory_id: UUID, changes: MemoryUpdate, db: UserDbSession, user: CurrentUser, signer: UrlSigner
) -> MemoryRead:
    try:
        await service.update_memory(
            db, memory_id=memory_id, changes=changes, today=user.get_today()
        )
    except service.StoryChangedError as error:
        current_memory = await detail_service.get_memory(db, memory_id=memory_id, signer=signer)
        error.extra_body_fields["current_memory"] = current_memory
        raise
    return await detail_service.get_memory(db, memory_id=memory_id, signer=signer)


@router.delete("/memories/{memory_id}", status_code=204)
async def delete_memory(memory_id: UUID, db: UserDbSession) -> None:
    """Hides the memory from everyone. It can be restored for 30 days."""
    await deletion_service.delete_memory(db, memory_id=memory_id)


@router.post("/memories/{memory_id}/restore")
async def restore_memory(memory_id: UUID, db: UserDbSession, signer: UrlSigner) -> MemoryRead:
    """For a parent, or for the follower who deleted the memory."""
    await deletion_service.restore_memory(db, memory_id=memory_id)
    return await detail_service.get_memory(db, memory_id=memory_id, signer=signer)


@router.get("/children/{child_id}/deleted-memories")
async def list_deleted_memories(
    child_id: UUID, db: UserDbSession, page: PageQuery, signer: UrlSigner
) -> Page[DeletedMemoryTile]:
    return await deletion_service.list_deleted_tiles(
        db, child_id=child_id, page=page, signer=signer
    )


@router.delete("/deleted-memories/{memory_id}", status_code=204, dependencies=[DeletesFiles])
async def erase_memory(memory_id: UUID, db: UserDbSession) -> None:
    await deletion_service.erase_memory(db, memory_id=memory_id)
