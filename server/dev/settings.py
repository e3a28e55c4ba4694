"""Settings for development and tests: local defaults under the environment and the root .env."""

from pathlib import Path

from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import SettingsConfigDict

from dandle.config import Settings

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


class DevSettings(Settings):
    model_config = SettingsConfigDict(env_file=SERVER_DIRECTORY.parent / ".env", extra="ignore")

    database_url: str = "postgresql:///dandle_dev"
    secret_key: SecretStr = Field(
        default=SecretStr("development-only-secret-key-0123456789"), min_length=32
    )
    media_directory: Path = SERVER_DIRECTORY / ".media"
    public_url: HttpUrl = HttpUrl("http://localhost:8000")
