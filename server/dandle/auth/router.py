from fastapi import APIRouter, BackgroundTasks
from sqlalchemy.ext.asyncio import AsyncSession

from dandle.auth import messages, service, sessions
from dandle.auth.dependencies import RequestCodeStore, RequiredMailer, RequiredSmsSender
from dandle.auth.errors import INVALID_CODE_DETAIL, InvalidCredentialsError, InvalidSignInCodeError
from dandle.auth.models import CodePurpose
from dandle.auth.passwords import find_user_by_credentials, hash_password
from dandle.auth.schemas import (
    AuthMethodsRead,
    PasswordResetRequest,
    PasswordResetVerification,
    PhoneCodeRequest,
    PhoneCodeVerification,
    SessionRead,
    SignInRequest,
    SignUpRequest,
)
from dandle.config import Settings
from dandle.dependencies import (
    AppDatabase,
    AppMailer,
    AppSettings,
    AppSmsSender,
    CurrentUser,
    PrivilegedDbSession,
)
from dandle.rate_limits.dependencies import RequestRateLimiter
from dandle.rate_limits.limits import SIGN_UPS_BY_ADDRESS
from dandle.users.models import User
from dandle.users.schemas import UserRead

router = APIRouter(tags=["auth"])


async def start_session(db: AsyncSession, settings: Settings, user: User) -> SessionRead:
    access_token = await sessions.create_session(db, settings, user_id=user.id)
    return SessionRead(access_token=access_token, user=UserRead.model_validate(user))


@router.get("/auth/methods")
async def get_auth_methods(mailer: AppMailer, sms_sender: AppSmsSender) -> AuthMethodsRead:
    return AuthMethodsRead(
        password=True,
        phone_code=sms_sender is not None,
        email_confirmation=mailer is not None,
        password_reset=mailer is not None,
    )


@router.post("/auth/signup", status_code=201)
async def sign_up(
    payload: SignUpRequest,
    db: PrivilegedDbSession,
    settings: AppSettings,
    limiter: RequestRateLimiter,
) -> SessionRead:
    await limiter.count_address_attempt(SIGN_UPS_BY_ADDRESS)
    password_hash = await hash_password(payload.password)
    user = await service.create_email_user(
        db, email=payload.email, password_hash=password_hash, display_name=payload.display_name
    )
    return await start_session(db, settings, user)


@router.post("/auth/login")
async def sign_in(
    payload: SignInRequest,
    db: PrivilegedDbSession,
    database: AppDatabase,
    settings: AppSettings,
    limiter: RequestRateLimiter,
) -> SessionRead:
    verified_user = await find_user_by_credentials(
        database, limiter, email=payload.email, password=payload.password
    )
    user = await service.lock_verified_user(db, verified_user=verified_user)
    if user is None:
        raise InvalidCredentialsError("email and password match no account")
    return await start_session(db, settings, user)


@router.post("/auth/logout", status_code=204)
async def sign_out(db: PrivilegedDbSession, user: CurrentUser) -> None:
    await sessions.revoke_session(db, user=user)


@router.post("/auth/code/request", status_code=204)
async def request_phone_code(
    payload: PhoneCodeRequest, codes: RequestCodeStore, sms_sender: RequiredSmsSender
) -> None:
    code = await codes.issue_code(CodePurpose.PHONE_SIGN_IN, recipient=payload.phone)
    await messages.send_sign_in_code(sms_sender, phone=payload.phone, code=code)


@router.post("/auth/code/verify")
async def verify_phone_code(
    payload: PhoneCodeVerification,
    db: PrivilegedDbSession,
    settings: AppSettings,
    codes: RequestCodeStore,
) -> SessionRead:
    """Sign in. A new phone number gets a new account, with needs_display_name set."""
    if not await codes.consume_code(
        CodePurpose.PHONE_SIGN_IN, recipient=payload.phone, code=payload.code
    ):
        raise InvalidSignInCodeError(INVALID_CODE_DETAIL)
    user = await service.get_or_create_phone_user(db, phone=payload.phone)
    return await start_session(db, settings, user)


@router.post("/auth/password-reset/request", status_code=204)
async def request_password_reset(
    payload: PasswordResetRequest,
    db: PrivilegedDbSession,
    codes: RequestCodeStore,
    mailer: RequiredMailer,
    background_tasks: BackgroundTasks,
) -> None:
    """Email a code if the address is confirmed. The response is the same for any address."""
    code = await codes.issue_code(CodePurpose.PASSWORD_RESET, recipient=payload.email)
    if await service.find_user_by_confirmed_email(db, email=payload.email):
        background_tasks.add_task(
            messages.send_password_reset_code, mailer, email=payload.email, code=code
        )


@router.post("/auth/password-reset/verify")
async def reset_password(
    payload: PasswordResetVerification,
    db: PrivilegedDbSession,
    settings: AppSettings,
    codes: RequestCodeStore,
) -> SessionRead:
    """Set the password, revoke every session, and sign in."""
    if not await codes.consume_code(
        CodePurpose.PASSWORD_RESET, recipient=payload.email, code=payload.code
    ):
        raise InvalidSignInCodeError(INVALID_CODE_DETAIL)
    password_hash = await hash_password(payload.new_password)
    user = await service.find_user_by_confirmed_email(db, email=payload.email)
    if user is None:
        raise InvalidSignInCodeError(INVALID_CODE_DETAIL)
    await service.replace_password(db, user=user, password_hash=password_hash, kept_session_id=None)
    return await start_session(db, settings, user)
