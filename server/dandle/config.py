"""Settings, read from environment variables."""

from pathlib import Path
from typing import Annotated, Self

from pydantic import AnyUrl, Field, HttpUrl, SecretStr, UrlConstraints, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]


class DatabaseSettings(BaseSettings):
    """The only setting that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    media_directory: Path
    public_url: HttpUrl
    smtp_url: SmtpUrl | None = Field(default=None, repr=False)
    mail_from: str | None = Field(default=None, pattern=".@.")
    sms_gateway_url: HttpUrl | None = Field(default=None, repr=False)
    ios_app_url: HttpUrl | None = None
    android_app_url: HttpUrl | None = None
    database_pool_size: int = Field(default=10, ge=1)

    @model_validator(mode="after")
    def require_complete_mail_settings(self) -> Self:
        if (self.smtp_url is None) != (self.mail_from is None):
            raise ValueError("SMTP_URL and MAIL_FROM must be set together")
        return self
