from uuid import UUID

from fastapi import APIRouter

from dandle.dependencies import CurrentUser, UserDbSession
from dandle.growth import service
from dandle.growth.schemas import (
    GrowthCurvesRead,
    GrowthEntryCreate,
    GrowthEntryRead,
    GrowthEntryUpdate,
)
from dandle.pagination import ItemList

router = APIRouter(tags=["growth"])


@router.get("/children/{child_id}/growth-entries")
async def list_growth_entries(child_id: UUID, db: UserDbSession) -> ItemList[GrowthEntryRead]:
    return ItemList(items=await service.list_entries(db, child_id=child_id))


@router.get("/children/{child_id}/growth-curves")
async def get_growth_curves(child_id: UUID, db: UserDbSession) -> GrowthCurvesRead:
    return await service.get_curves(db, child_id=child_id)


@router.post("/children/{child_id}/growth-entries", status_code=201)
async def create_growth_entry(
    child_id: UUID, payload: GrowthEntryCreate, db: UserDbSession, user: CurrentUser
) -> GrowthEntryRead:
    return await service.create_entry(
        db, child_id=child_id, payload=payload, today=user.get_today()
    )


@router.patch("/growth-entries/{entry_id}")
async def update_growth_entry(
    entry_id: UUID, changes: GrowthEntryUpdate, db: UserDbSession, user: CurrentUser
) -> GrowthEntryRead:
    return await service.update_entry(
        db, entry_id=entry_id, changes=changes, today=user.get_today()
    )


@router.delete("/growth-entries/{entry_id}", status_code=204)
async def delete_growth_entry(entry_id: UUID, db: UserDbSession) -> None:
    await service.delete_entry(db, entry_id=entry_id)
