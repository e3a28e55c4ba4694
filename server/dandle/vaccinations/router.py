from uuid import UUID

from fastapi import APIRouter

from dandle.dependencies import CurrentUser, UserDbSession
from dandle.pagination import ItemList
from dandle.vaccinations import schedule_service, service
from dandle.vaccinations.schemas import (
    PendingDoseRead,
    ScheduleSelection,
    VaccineDoseCreate,
    VaccineDoseRead,
    VaccineDoseUpdate,
    VaccineScheduleRead,
)

router = APIRouter(tags=["vaccinations"])


@router.get("/children/{child_id}/vaccine-doses")
async def list_vaccine_doses(
    child_id: UUID, db: UserDbSession, user: CurrentUser
) -> ItemList[VaccineDoseRead]:
    return ItemList(items=await service.list_doses(db, child_id=child_id, today=user.get_today()))


@router.get("/me/pending-vaccine-doses")
async def list_pending_vaccine_doses(
    db: UserDbSession, user: CurrentUser
) -> ItemList[PendingDoseRead]:
    return ItemList(items=await service.list_pending_doses(db, today=user.get_today()))


@router.post("/children/{child_id}/vaccine-doses", status_code=201)
async def create_vaccine_dose(
    child_id: UUID, payload: VaccineDoseCreate, db: UserDbSession, user: CurrentUser
) -> VaccineDoseRead:
    return await service.create_dose(db, child_id=child_id, payload=payload, today=user.get_today())


@router.patch("/vaccine-doses/{dose_id}")
async def update_vaccine_dose(
    dose_id: UUID, changes: VaccineDoseUpdate, db: UserDbSession, user: CurrentUser
) -> VaccineDoseRead:
    return await service.update_dose(db, dose_id=dose_id, changes=changes, today=user.get_today())


@router.delete("/vaccine-doses/{dose_id}", status_code=204)
async def delete_vaccine_dose(dose_id: UUID, db: UserDbSession) -> None:
    await service.delete_dose(db, dose_id=dose_id)


@router.get("/children/{child_id}/vaccine-schedules")
async def preview_vaccine_schedules(
    child_id: UUID, db: UserDbSession
) -> ItemList[VaccineScheduleRead]:
    return ItemList(items=await schedule_service.preview_schedules(db, child_id=child_id))


@router.post("/children/{child_id}/vaccine-doses/from-schedule")
async def apply_vaccine_schedule(
    child_id: UUID, selection: ScheduleSelection, db: UserDbSession, user: CurrentUser
) -> ItemList[VaccineDoseRead]:
    """Create the schedule's doses that the child lacks, and return all of the child's doses."""
    today = user.get_today()
    await schedule_service.apply_schedule(db, child_id=child_id, selection=selection, today=today)
    return ItemList(items=await service.list_doses(db, child_id=child_id, today=today))
