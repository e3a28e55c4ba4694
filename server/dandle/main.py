"""The production entry point: `uvicorn dandle.main:app`."""

import gc

from dandle.app import create_app
from dandle.config import Settings
from dandle.logs import configure_logging
from dandle.mail import SmtpMailer
from dandle.notifications.push import PostgresPushService
from dandle.sms import HttpSmsSender

settings = Settings()

app = create_app(
    settings,
    mailer=(
        SmtpMailer(settings.smtp_url, mail_from=settings.mail_from)
        if settings.smtp_url and settings.mail_from
        else None
    ),
    sms_sender=HttpSmsSender(str(settings.sms_gateway_url)) if settings.sms_gateway_url else None,
    push_service=PostgresPushService(settings.database_url),
)
configure_logging(app)
# Each full garbage collection would otherwise pause the worker to scan every imported module.
gc.freeze()
