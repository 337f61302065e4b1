from pathlib import Path

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
DATABASE_URL_SCHEMES = ("postgresql://", "postgres://")


class DatabaseSettings(BaseSettings):
    """Settings of every command, read from the environment and then from server/.env."""

    model_config = SettingsConfigDict(
        env_file=SERVER_DIRECTORY / ".env", extra="ignore", hide_input_in_errors=True
    )

    database_url: str = Field(
        default="postgresql://postgres:postgres@localhost:5432/loopin", repr=False
    )

    @field_validator("database_url")
    @classmethod
    def check_database_url_scheme(cls, database_url: str) -> str:
        if not database_url.startswith(DATABASE_URL_SCHEMES):
            raise ValueError("DATABASE_URL must start with postgresql:// or postgres://")
        return database_url


class Settings(DatabaseSettings):
    """Settings of the API."""

    token_secret: SecretStr = Field(min_length=32)
    database_pool_size: int = Field(default=10, ge=1, description="Connections per worker")
