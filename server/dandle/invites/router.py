from uuid import UUID

from fastapi import APIRouter, Depends
from fastapi.responses import HTMLResponse

from dandle.children.schemas import ChildRead, build_child_read
from dandle.dependencies import AppSettings, CurrentUser, PrivilegedDbSession, UserDbSession
from dandle.invites import acceptance_service, service
from dandle.invites.page import INVITE_PAGE_RESPONSES, render_invite_page
from dandle.invites.schemas import (
    InviteCode,
    InviteCreate,
    InvitePreview,
    InviteRead,
    build_invite_read,
)
from dandle.media.dependencies import UrlSigner
from dandle.pagination import ItemList
from dandle.rate_limits.dependencies import RequestRateLimiter
from dandle.rate_limits.limits import INVITE_LOOKUPS_BY_ADDRESS, INVITE_LOOKUPS_BY_USER

router = APIRouter(tags=["invites"])


async def limit_invite_lookups(limiter: RequestRateLimiter, user: CurrentUser) -> None:
    await limiter.count_attempt(INVITE_LOOKUPS_BY_USER, str(user.id))
    await limiter.count_address_attempt(INVITE_LOOKUPS_BY_ADDRESS)


@router.post("/invites", status_code=201)
async def create_invite(
    payload: InviteCreate, db: UserDbSession, user: CurrentUser, settings: AppSettings
) -> InviteRead:
    invite = await service.create_invite(db, payload=payload, creator_id=user.id)
    return build_invite_read(invite, settings)


@router.get("/children/{child_id}/invites")
async def list_invites(
    child_id: UUID, db: UserDbSession, settings: AppSettings
) -> ItemList[InviteRead]:
    """List the invites that can still be accepted, newest first."""
    invites = await service.list_valid_invites(db, child_id=child_id)
    return ItemList(items=[build_invite_read(invite, settings) for invite in invites])


@router.delete("/invites/{code}", status_code=204)
async def revoke_invite(code: InviteCode, db: UserDbSession) -> None:
    await service.revoke_invite(db, code=code)


@router.get("/invites/{code}", dependencies=[Depends(limit_invite_lookups)])
async def preview_invite(
    code: InviteCode, db: PrivilegedDbSession, user: CurrentUser
) -> InvitePreview:
    return await acceptance_service.preview_invite(db, code=code, user_id=user.id)


@router.post("/invites/{code}/accept", dependencies=[Depends(limit_invite_lookups)])
async def accept_invite(
    code: InviteCode, db: PrivilegedDbSession, user: CurrentUser, signer: UrlSigner
) -> ChildRead:
    child, membership = await acceptance_service.accept_invite(db, code=code, user_id=user.id)
    return build_child_read(child, membership, signer)


@router.post(
    "/invites/{code}/decline", status_code=204, dependencies=[Depends(limit_invite_lookups)]
)
async def decline_invite(code: InviteCode, db: PrivilegedDbSession, user: CurrentUser) -> None:
    await acceptance_service.decline_invite(db, code=code, user_id=user.id)


@router.get("/invite/{code}", responses=INVITE_PAGE_RESPONSES)
async def get_invite_page(
    code: InviteCode, db: PrivilegedDbSession, limiter: RequestRateLimiter, settings: AppSettings
) -> HTMLResponse:
    """The web page behind an invite's link, which opens the app and shows the code."""
    await limiter.count_address_attempt(INVITE_LOOKUPS_BY_ADDRESS)
    is_valid = await acceptance_service.is_valid_code(db, code=code)
    return render_invite_page(code if is_valid else None, settings=settings)
