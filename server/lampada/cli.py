"""The `lampada` command: the production entry and its maintenance commands."""

import json
from typing import TextIO, TypeVar

import click
import uvicorn
from pydantic import ValidationError

from lampada.api import create_api
from lampada.config import DatabaseSettings, Settings
from lampada.logging_config import LOGGING_CONFIG
from lampada.migrate import upgrade_database

SettingsClass = TypeVar("SettingsClass", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsClass]) -> SettingsClass:
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise click.ClickException("\n".join(["invalid environment variables", *lines])) from None


@click.group()
def cli() -> None:
    """Runs and maintains the Lampada server. Settings come from environment variables."""


@cli.command("serve")
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8000, show_default=True)
@click.option("--workers", default=1, show_default=True, type=click.IntRange(min=1))
def run_server(host: str, port: int, workers: int) -> None:
    """Serves the API and the editor's site."""
    # Validated here as well, so that a missing setting is reported once, not by each worker.
    load_settings(Settings)
    uvicorn.run(
        "lampada.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=LOGGING_CONFIG,
        access_log=False,
        # There are no WebSocket routes, and uvicorn logs the address of each refused handshake.
        ws="none",
    )


@cli.command("migrate")
def migrate_database() -> None:
    """Creates or upgrades the database schema."""
    upgrade_database(load_settings(DatabaseSettings).database_url)
    click.echo("The database schema is up to date.")


@cli.command("export-openapi")
@click.argument("output_file", type=click.File("w", encoding="utf-8"), default="-")
def export_openapi(output_file: TextIO) -> None:
    """Writes the OpenAPI document to OUTPUT_FILE, or to standard output."""
    click.echo(json.dumps(create_api().openapi(), indent=2), file=output_file)
