from fastapi import APIRouter

from dandle.auth.dependencies import RequestCodeStore, RequiredMailer
from dandle.auth.errors import INVALID_CODE_DETAIL, InvalidConfirmationCodeError
from dandle.auth.messages import send_confirmation_code
from dandle.auth.models import CodePurpose
from dandle.auth.passwords import hash_password
from dandle.auth.service import replace_password
from dandle.dependencies import AppDatabase, CurrentUser, PrivilegedDbSession
from dandle.rate_limits.dependencies import RequestRateLimiter
from dandle.rate_limits.limits import CREDENTIAL_CHANGES_BY_USER
from dandle.users import service
from dandle.users.schemas import (
    EmailUpdate,
    EmailVerification,
    PasswordUpdate,
    UserRead,
    UserUpdate,
)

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


@router.put("/me/password", status_code=204)
async def change_password(
    payload: PasswordUpdate,
    db: PrivilegedDbSession,
    database: AppDatabase,
    limiter: RequestRateLimiter,
    user: CurrentUser,
) -> None:
    """Set the password and revoke every other session."""
    await limiter.count_attempt(CREDENTIAL_CHANGES_BY_USER, str(user.id))
    password_hash = await hash_password(payload.new_password)
    account = await service.require_password(
        db, database, limiter, user=user, password=payload.current_password
    )
    await replace_password(
        db, user=account, password_hash=password_hash, kept_session_id=user.session_id
    )


@router.put("/me/email")
async def change_email(
    payload: EmailUpdate,
    db: PrivilegedDbSession,
    database: AppDatabase,
    limiter: RequestRateLimiter,
    user: CurrentUser,
) -> UserRead:
    """Replace the address. The new one is unconfirmed."""
    await limiter.count_attempt(CREDENTIAL_CHANGES_BY_USER, str(user.id))
    account = await service.require_password(
        db, database, limiter, user=user, password=payload.password
    )
    await service.change_email(db, user=account, email=payload.email)
    return UserRead.model_validate(account)


@router.post("/me/email-confirmation/request", status_code=204)
async def request_email_confirmation(
    user: CurrentUser, codes: RequestCodeStore, mailer: RequiredMailer
) -> None:
    email = service.require_email(user)
    code = await codes.issue_code(CodePurpose.EMAIL_CONFIRMATION, recipient=email)
    await send_confirmation_code(mailer, email=email, code=code)


@router.post("/me/email-confirmation/verify")
async def confirm_email(
    payload: EmailVerification, db: PrivilegedDbSession, user: CurrentUser, codes: RequestCodeStore
) -> UserRead:
    email = service.require_email(user)
    if not await codes.consume_code(
        CodePurpose.EMAIL_CONFIRMATION, recipient=email, code=payload.code
    ):
        raise InvalidConfirmationCodeError(INVALID_CODE_DETAIL)
    return UserRead.model_validate(await service.confirm_email(db, user_id=user.id, email=email))
