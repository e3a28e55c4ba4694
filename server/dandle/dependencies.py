"""The dependencies that routes declare.

The providers are coroutines because FastAPI would run a plain function in its thread pool.
"""

from collections.abc import AsyncIterator
from typing import Annotated, cast

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from dandle.auth.sessions import AuthenticatedUser, authenticate_token
from dandle.config import Settings
from dandle.database import Database
from dandle.errors import UnauthenticatedError
from dandle.mail import Mailer
from dandle.notifications.push import PushService
from dandle.sms import SmsSender

bearer_scheme = HTTPBearer(auto_error=False)


async def get_settings(connection: HTTPConnection) -> Settings:
    return cast(Settings, connection.app.state.settings)


async def get_database(connection: HTTPConnection) -> Database:
    return cast(Database, connection.app.state.database)


async def get_mailer(connection: HTTPConnection) -> Mailer | None:
    return cast(Mailer | None, connection.app.state.mailer)


async def get_sms_sender(connection: HTTPConnection) -> SmsSender | None:
    return cast(SmsSender | None, connection.app.state.sms_sender)


async def get_push_service(connection: HTTPConnection) -> PushService:
    return cast(PushService, connection.app.state.push_service)


AppSettings = Annotated[Settings, Depends(get_settings)]
AppDatabase = Annotated[Database, Depends(get_database)]
AppMailer = Annotated[Mailer | None, Depends(get_mailer)]
AppSmsSender = Annotated[SmsSender | None, Depends(get_sms_sender)]
AppPushService = Annotated[PushService, Depends(get_push_service)]


async def get_current_user(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    database: AppDatabase,
    settings: AppSettings,
) -> AuthenticatedUser:
    if credentials is None:
        raise UnauthenticatedError("the Authorization header has no bearer token")
    return await authenticate_token(database, settings, credentials.credentials)


CurrentUser = Annotated[AuthenticatedUser, Depends(get_current_user)]


async def open_user_session(
    database: AppDatabase, user: CurrentUser
) -> AsyncIterator[AsyncSession]:
    async with database.open_user_session(user.id) as db:
        yield db


async def open_privileged_session(database: AppDatabase) -> AsyncIterator[AsyncSession]:
    async with database.open_privileged_session() as db:
        yield db


# scope="function" commits before the response is sent, so a failed commit is reported.
UserDbSession = Annotated[AsyncSession, Depends(open_user_session, scope="function")]
PrivilegedDbSession = Annotated[AsyncSession, Depends(open_privileged_session, scope="function")]
