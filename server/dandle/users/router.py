from fastapi import APIRouter

from dandle.dependencies import CurrentUser, PrivilegedDbSession
from dandle.users import service
from dandle.users.credential_router import router as credential_router
from dandle.users.schemas import UserRead, UserUpdate

router = APIRouter(tags=["account"])


@router.get("/me")
async def get_account(db: PrivilegedDbSession, user: CurrentUser) -> UserRead:
    return UserRead.model_validate(await service.get_user(db, user_id=user.id))


@router.patch("/me")
async def update_account(
    changes: UserUpdate, db: PrivilegedDbSession, user: CurrentUser
) -> UserRead:
    return UserRead.model_validate(await service.update_user(db, user_id=user.id, changes=changes))


@router.delete("/me", status_code=204)
async def delete_account(db: PrivilegedDbSession, user: CurrentUser) -> None:
    """Refused with 409 last_parent, whose body lists `children`, while a child has no co-parent."""
    await service.delete_user(db, user_id=user.id)


router.include_router(credential_router)
