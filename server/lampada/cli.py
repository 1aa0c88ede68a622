"""The `lampada` command: the production entry and its maintenance commands."""

import json
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from typing import TextIO, TypeVar

import anyio
import click
import uvicorn
from psycopg.errors import UndefinedTable
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from lampada.accounts import service as accounts
from lampada.api import create_api
from lampada.config import DatabaseSettings, Settings
from lampada.database import open_transaction
from lampada.logging_config import LOGGING_CONFIG
from lampada.migrate import upgrade_database

SettingsClass = TypeVar("SettingsClass", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsClass]) -> SettingsClass:
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise click.ClickException("\n".join(["invalid environment variables", *lines])) from None


@contextmanager
def report_command_errors() -> Iterator[None]:
    """Prints an account or database error as one message instead of a traceback."""
    try:
        yield
    except accounts.AccountError as error:
        raise click.ClickException(str(error)) from None
    except DBAPIError as error:
        if isinstance(error.orig, UndefinedTable):
            raise click.ClickException(
                "the database has no schema: run `lampada migrate`"
            ) from None
        raise click.ClickException(f"database error: {error.orig}") from None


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
        # On a busy machine a worker's imports outlast the default of 5 s, and it is killed.
        timeout_worker_healthcheck=60,
    )


@cli.command("migrate")
def migrate_database() -> None:
    """Creates or upgrades the database schema."""
    with report_command_errors():
        upgrade_database(load_settings(DatabaseSettings).database_url)
    click.echo("The database schema is up to date.")


def run_account_operation(operation: Callable[..., Awaitable[None]], *arguments: str) -> None:
    async def run_in_transaction() -> None:
        async with open_transaction(load_settings(DatabaseSettings).database_url) as database:
            await operation(database, *arguments)

    with report_command_errors():
        anyio.run(run_in_transaction)


def prompt_for_password() -> str:
    return str(click.prompt("Password", hide_input=True, confirmation_prompt=True))


@cli.command("create-editor")
@click.argument("username")
def create_editor(username: str) -> None:
    """Creates an account for the editor's site."""
    run_account_operation(accounts.create_editor, username, prompt_for_password())
    click.echo(f"Created the editor {username}.")


@cli.command("reset-password")
@click.argument("username")
def reset_password(username: str) -> None:
    """Sets an editor's password and logs the editor out everywhere."""
    run_account_operation(accounts.reset_password, username, prompt_for_password())
    click.echo(f"Changed the password of {username}.")


@cli.command("delete-editor")
@click.argument("username")
def delete_editor(username: str) -> None:
    """Deletes an editor's account. The content stays."""
    run_account_operation(accounts.delete_editor, username)
    click.echo(f"Deleted the editor {username}.")


@cli.command("export-openapi")
@click.argument("output_file", type=click.File("w", encoding="utf-8"), default="-")
def export_openapi(output_file: TextIO) -> None:
    """Writes the OpenAPI document to OUTPUT_FILE, or to standard output."""
    click.echo(json.dumps(create_api().openapi(), indent=2), file=output_file)
