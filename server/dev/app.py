"""The development entry point: the real application, with fake email and SMS."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dandle.app import create_app
from dandle.config import Settings
from dandle.notifications.push import PostgresPushService
from dev.fake_mailer import FakeMailer
from dev.fake_sms import FakeSmsSender
from dev.settings import DevSettings


def create_dev_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or DevSettings()
    app = create_app(
        settings,
        mailer=FakeMailer(),
        sms_sender=FakeSmsSender(),
        push_service=PostgresPushService(settings.database_url),
    )
    # The browser preview is served from another port.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    return app
