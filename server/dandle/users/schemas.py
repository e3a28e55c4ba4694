from datetime import datetime
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, BaseModel, Field

from dandle.auth.fields import Email, NewPassword, Password, SixDigitCode
from dandle.fields import OMITTED, ReadModel, TrimmedText
from dandle.users.models import UnitSystem

TIME_ZONE_NAMES = available_timezones()


def require_known_time_zone(time_zone: str) -> str:
    if time_zone not in TIME_ZONE_NAMES:
        raise ValueError("time_zone must be an IANA name, such as Europe/London")
    return time_zone


DisplayName = Annotated[TrimmedText, Field(min_length=1, max_length=40)]
TimeZoneName = Annotated[str, AfterValidator(require_known_time_zone)]
PushToken = Annotated[TrimmedText, Field(min_length=1, max_length=200)]


class UserRead(ReadModel):
    """The caller's own account. No route returns it for anyone else."""

    id: UUID
    display_name: str
    needs_display_name: bool
    email: str | None
    email_confirmed: bool
    phone: str | None
    has_password: bool
    time_zone: str
    unit_system: UnitSystem
    push_token: str | None
    notify_new_memory: bool
    notify_social: bool
    notify_vaccine: bool
    created_at: datetime


class UserUpdate(BaseModel):
    display_name: DisplayName = OMITTED
    time_zone: TimeZoneName = OMITTED
    unit_system: UnitSystem = OMITTED
    push_token: PushToken | None = OMITTED
    notify_new_memory: bool = OMITTED
    notify_social: bool = OMITTED
    notify_vaccine: bool = OMITTED


class CredentialsCodeRequest(BaseModel):
    email: Email


class CredentialsVerification(CredentialsCodeRequest):
    password: NewPassword
    code: SixDigitCode


class EmailUpdate(BaseModel):
    email: Email
    password: Password


class EmailVerification(BaseModel):
    code: SixDigitCode


class PasswordUpdate(BaseModel):
    current_password: Password
    new_password: NewPassword
