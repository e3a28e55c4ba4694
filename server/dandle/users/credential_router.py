from fastapi import APIRouter

from dandle.auth.dependencies import RequestCodeStore, RequiredMailer, RequiredSmsSender
from dandle.auth.messages import send_confirmation_code, send_new_credentials_code
from dandle.auth.models import CodePurpose
from dandle.auth.passwords import hash_password
from dandle.auth.service import replace_password
from dandle.dependencies import AppDatabase, CurrentUser, PrivilegedDbSession
from dandle.rate_limits.dependencies import RequestRateLimiter
from dandle.rate_limits.limits import CREDENTIAL_CHANGES_BY_USER
from dandle.users import credential_service
from dandle.users.schemas import (
    CredentialsCodeRequest,
    CredentialsVerification,
    EmailUpdate,
    EmailVerification,
    PasswordUpdate,
    UserRead,
)

router = APIRouter()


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
    account = await credential_service.require_password(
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
    account = await credential_service.require_password(
        db, database, limiter, user=user, password=payload.password
    )
    await credential_service.change_email(db, user=account, email=payload.email)
    return UserRead.model_validate(account)


@router.post("/me/email-confirmation/request", status_code=204)
async def request_email_confirmation(
    user: CurrentUser, codes: RequestCodeStore, mailer: RequiredMailer
) -> None:
    email = credential_service.require_email(user)
    code = await codes.issue_code(CodePurpose.EMAIL_CONFIRMATION, recipient=email)
    await send_confirmation_code(mailer, email=email, code=code)


@router.post("/me/email-confirmation/verify")
async def confirm_email(
    payload: EmailVerification, db: PrivilegedDbSession, user: CurrentUser, codes: RequestCodeStore
) -> UserRead:
    email = credential_service.require_email(user)
    await credential_service.require_code(
        codes, CodePurpose.EMAIL_CONFIRMATION, recipient=email, code=payload.code
    )
    account = await credential_service.confirm_email(db, user_id=user.id, email=email)
    return UserRead.model_validate(account)


@router.post("/me/credentials/request", status_code=204)
async def request_credentials_code(
    payload: CredentialsCodeRequest,
    user: CurrentUser,
    database: AppDatabase,
    limiter: RequestRateLimiter,
    codes: RequestCodeStore,
    sms_sender: RequiredSmsSender,
) -> None:
    """Text the code with which a phone account adds an email address and a password."""
    phone = credential_service.require_phone_only(user)
    await limiter.count_attempt(CREDENTIAL_CHANGES_BY_USER, str(user.id))
    await credential_service.require_unused_email(database, email=payload.email)
    code = await codes.issue_code(CodePurpose.NEW_CREDENTIALS, recipient=phone)
    await send_new_credentials_code(sms_sender, phone=phone, code=code)


@router.post("/me/credentials/verify")
async def add_credentials(
    payload: CredentialsVerification,
    db: PrivilegedDbSession,
    user: CurrentUser,
    codes: RequestCodeStore,
) -> UserRead:
    """Add an unconfirmed address and a password, and revoke every other session."""
    phone = credential_service.require_phone_only(user)
    # Without the code, a stolen session could give itself a sign-in that outlasts its revocation.
    await credential_service.require_code(
        codes, CodePurpose.NEW_CREDENTIALS, recipient=phone, code=payload.code
    )
    password_hash = await hash_password(payload.password)
    account = await credential_service.add_credentials(
        db, user=user, email=payload.email, password_hash=password_hash
    )
    return UserRead.model_validate(account)
