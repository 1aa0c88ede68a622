"""The development entry: the real server with sample content and an SMTP stand-in."""

import os
import shutil
from pathlib import Path

import anyio
import click
import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic_settings import BaseSettings, SettingsConfigDict

from lampada.accounts.service import create_editor, find_editor
from lampada.config import Settings
from lampada.database import open_transaction
from lampada.feed.service import get_feed_version
from lampada.logging_config import LOGGING_CONFIG
from lampada.main import create_app
from lampada.migrate import upgrade_database
from lampada.prayer_requests.mailer import SmtpMailer
from local_database import DatabaseSetupError, connect_to_database, create_database, drop_database
from seed import copy_sample_media, seed_sample
from smtp_stand_in import start_smtp_stand_in

REPOSITORY_ROOT = Path(__file__).resolve().parents[2]
DEFAULT_DATABASE_NAME = "lampada_dev"
UNEDITED_FEED_VERSION = 1

TEST_USERNAME = "editor"
TEST_PASSWORD = "lampada-dev-password"


class DevSettings(BaseSettings):
    """Each field is read from the environment variable DEV_<FIELD NAME>."""

    model_config = SettingsConfigDict(env_prefix="DEV_", env_ignore_empty=True)

    host: str = "127.0.0.1"
    api_port: int = 8000
    smtp_port: int = 8025
    database_name: str | None = None
    output_directory: Path = Path(".output/dev")
    preview_origins: str = "http://localhost:8082,http://127.0.0.1:8082"
    requests_per_minute: int = 60
    recreate_database: bool = False
    seed: bool = True

    @property
    def mail_directory(self) -> Path:
        return REPOSITORY_ROOT / self.output_directory / "mail"

    @property
    def media_directory(self) -> Path:
        return REPOSITORY_ROOT / self.output_directory / "media"


def prepare_database(dev_settings: DevSettings) -> str:
    """Returns the URL of a migrated database. The one in DATABASE_URL is never dropped."""
    database_url = os.environ.get("DATABASE_URL")
    if database_url and not dev_settings.database_name:
        if dev_settings.recreate_database:
            raise DatabaseSetupError(
                "DEV_RECREATE_DATABASE with DATABASE_URL needs DEV_DATABASE_NAME"
            )
        connect_to_database(database_url).close()
    else:
        database_name = dev_settings.database_name or DEFAULT_DATABASE_NAME
        if dev_settings.recreate_database:
            drop_database(database_name)
            for directory in (dev_settings.mail_directory, dev_settings.media_directory):
                if directory.exists():
                    shutil.rmtree(directory)
        database_url = create_database(database_name)
    upgrade_database(database_url)
    return database_url


async def insert_development_data(database_url: str, dev_settings: DevSettings) -> None:
    async with open_transaction(database_url) as database:
        if not await find_editor(database, TEST_USERNAME):
            await create_editor(database, TEST_USERNAME, TEST_PASSWORD)
        if not dev_settings.seed:
            return
        copy_sample_media(dev_settings.media_directory)
        if await get_feed_version(database) == UNEDITED_FEED_VERSION:
            await seed_sample(database)


def create_development_app(database_url: str, dev_settings: DevSettings) -> FastAPI:
    settings = Settings(
        database_url=database_url,
        secret_key="development-only-secret-key-0123456789",
        secure_cookies=False,
        media_directory=dev_settings.media_directory,
        smtp_host="127.0.0.1",
        smtp_port=dev_settings.smtp_port,
        smtp_security="none",
        smtp_username=None,
        smtp_password=None,
        mail_from="Lampada <lampada@example.org>",
        mail_to="requests@example.org",
        requests_per_minute=dev_settings.requests_per_minute,
    )
    app = create_app(settings, SmtpMailer(settings))
    app.add_middleware(
        CORSMiddleware,
        allow_origins=dev_settings.preview_origins.split(","),
        allow_methods=["GET", "HEAD", "POST"],
        allow_headers=["Idempotency-Key", "If-None-Match", "Range"],
        expose_headers=["ETag", "Retry-After"],
    )
    return app


def main() -> None:
    dev_settings = DevSettings()
    try:
        database_url = prepare_database(dev_settings)
    except DatabaseSetupError as error:
        raise SystemExit(str(error)) from None
    anyio.run(insert_development_data, database_url, dev_settings)
    try:
        smtp_stand_in = start_smtp_stand_in(dev_settings.smtp_port, dev_settings.mail_directory)
    except OSError as error:
        raise SystemExit(f"Cannot start the SMTP stand-in on DEV_SMTP_PORT: {error}") from None
    origin = f"http://{dev_settings.host}:{dev_settings.api_port}"
    click.echo(f"Editor's site: {origin}/admin (login: {TEST_USERNAME} / {TEST_PASSWORD})")
    try:
        uvicorn.run(
            create_development_app(database_url, dev_settings),
            host=dev_settings.host,
            port=dev_settings.api_port,
            log_config=LOGGING_CONFIG,
            access_log=False,
            timeout_graceful_shutdown=2,
        )
    finally:
        smtp_stand_in.stop()


if __name__ == "__main__":
    main()
