"""Builds the application from its settings and its outside services."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from dandle.albums.router import router as albums_router
from dandle.auth.router import router as auth_router
from dandle.children.router import router as children_router
from dandle.comments.router import router as comments_router
from dandle.config import Settings
from dandle.database import Database
from dandle.error_handlers import ERROR_RESPONSES, register_error_handlers
from dandle.exports.router import router as exports_router
from dandle.growth.router import router as growth_router
from dandle.health_check import router as health_check_router
from dandle.invites.router import router as invites_router
from dandle.likes.router import router as likes_router
from dandle.mail import Mailer
from dandle.media.router import router as media_router
from dandle.memberships.router import router as memberships_router
from dandle.memories.router import router as memories_router
from dandle.notifications.push import PushService
from dandle.notifications.router import router as notifications_router
from dandle.record_book.router import router as record_book_router
from dandle.sms import SmsSender
from dandle.users.router import router as users_router
from dandle.vaccinations.router import router as vaccinations_router

# Upload routes raise the limit with their own max_body_size.
MAX_JSON_BODY_BYTES = 256 * 1024

ROUTERS = (
    health_check_router,
    auth_router,
    users_router,
    children_router,
    memberships_router,
    invites_router,
    memories_router,
    media_router,
    albums_router,
    likes_router,
    comments_router,
    notifications_router,
    record_book_router,
    growth_router,
    vaccinations_router,
    exports_router,
)


@asynccontextmanager
async def run_services(app: FastAPI) -> AsyncIterator[None]:
    async with app.state.push_service.listen():
        yield
    await app.state.database.close()


def create_api() -> FastAPI:
    """Return the routes without any state, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Dandle",
        summary="A private baby memory album and record book.",
        version="1.0.0",
        lifespan=run_services,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
        # Both documentation pages load their scripts from a third party.
        docs_url=None,
        redoc_url=None,
    )
    register_error_handlers(app)
    # The middleware skips images, video and ZIP archives by their content type.
    app.add_middleware(GZipMiddleware, compresslevel=5)
    for router in ROUTERS:
        app.include_router(router, max_body_size=MAX_JSON_BODY_BYTES)
    return app


def create_app(
    settings: Settings,
    *,
    mailer: Mailer | None,
    sms_sender: SmsSender | None,
    push_service: PushService,
) -> FastAPI:
    """Without mailer or sms_sender, the sign-in methods that need them are not offered."""
    app = create_api()
    app.state.settings = settings
    app.state.database = Database(
        settings.database_url,
        pool_size=settings.database_pool_size,
        session_info={"push_service": push_service},
    )
    app.state.mailer = mailer
    app.state.sms_sender = sms_sender
    app.state.push_service = push_service
    return app
