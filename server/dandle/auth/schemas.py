from typing import Annotated

from pydantic import BaseModel, Field, ValidationInfo, field_validator

from dandle.auth.fields import Email, NewPassword, Password, SixDigitCode, normalize_phone
from dandle.fields import TrimmedText
from dandle.users.schemas import DisplayName, UserRead


class AuthMethodsRead(BaseModel):
    password: bool
    phone_code: bool
    email_confirmation: bool
    password_reset: bool


class SessionRead(BaseModel):
    access_token: str
    user: UserRead


class SignUpRequest(BaseModel):
    email: Email
    password: NewPassword
    display_name: DisplayName


class SignInRequest(BaseModel):
    email: Email
    password: Password


class PhoneCodeRequest(BaseModel):
    region: str | None = Field(
        default=None,
        pattern="^[A-Z]{2}$",
        description="ISO 3166 country in which a phone without a country code is read.",
    )
    phone: Annotated[TrimmedText, Field(max_length=40)]

    @field_validator("phone")
    @classmethod
    def convert_to_e164(cls, phone: str, info: ValidationInfo) -> str:
        return normalize_phone(phone, region=info.data.get("region"))


class PhoneCodeVerification(PhoneCodeRequest):
    code: SixDigitCode


class PasswordResetRequest(BaseModel):
    email: Email


class PasswordResetVerification(PasswordResetRequest):
    code: SixDigitCode
    new_password: NewPassword
