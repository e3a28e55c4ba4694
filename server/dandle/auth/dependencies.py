from typing import Annotated

from fastapi import Depends

from dandle.auth.codes import CodeStore
from dandle.auth.errors import MethodNotOfferedError
from dandle.dependencies import AppDatabase, AppMailer, AppSettings, AppSmsSender
from dandle.mail import Mailer
from dandle.rate_limits.dependencies import RequestRateLimiter
from dandle.sms import SmsSender


async def get_code_store(
    database: AppDatabase, settings: AppSettings, limiter: RequestRateLimiter
) -> CodeStore:
    return CodeStore(database, settings, limiter)


async def require_mailer(mailer: AppMailer) -> Mailer:
    if mailer is None:
        raise MethodNotOfferedError("this server has no SMTP_URL")
    return mailer


async def require_sms_sender(sms_sender: AppSmsSender) -> SmsSender:
    if sms_sender is None:
        raise MethodNotOfferedError("this server has no SMS_GATEWAY_URL")
    return sms_sender


RequestCodeStore = Annotated[CodeStore, Depends(get_code_store)]
RequiredMailer = Annotated[Mailer, Depends(require_mailer)]
RequiredSmsSender = Annotated[SmsSender, Depends(require_sms_sender)]
