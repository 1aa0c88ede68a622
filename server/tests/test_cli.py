from pathlib import Path

from click.testing import CliRunner

from lampada.cli import cli

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"

PRODUCTION_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://lampada:database-password@localhost/lampada",
    "MEDIA_DIRECTORY": "media",
    "SMTP_HOST": "smtp.example.org",
    "MAIL_FROM": "lampada@example.org",
    "MAIL_TO": "requests@example.org",
}


def test_committed_openapi_document_is_current():
    result = CliRunner().invoke(cli, ["export-openapi"])

    assert result.output == OPENAPI_PATH.read_text()


def test_serve_refuses_to_start_without_secret_key():
    result = CliRunner().invoke(cli, ["serve"], env=PRODUCTION_ENVIRONMENT | {"SECRET_KEY": None})

    assert result.exit_code == 1
    assert "SECRET_KEY: Field required" in result.output


def test_serve_refuses_a_short_secret_key_without_printing_it():
    result = CliRunner().invoke(
        cli, ["serve"], env=PRODUCTION_ENVIRONMENT | {"SECRET_KEY": "hunter2"}
    )

    assert "SECRET_KEY" in result.output
    assert "hunter2" not in result.output


def test_migrate_has_no_default_database():
    result = CliRunner().invoke(cli, ["migrate"], env={"DATABASE_URL": None})

    assert "DATABASE_URL: Field required" in result.output


def test_migrate_reports_an_unreachable_database(unused_port):
    environment = {"DATABASE_URL": f"postgresql://127.0.0.1:{unused_port}/lampada"}

    assert "database error" in CliRunner().invoke(cli, ["migrate"], env=environment).output


def test_account_command_asks_for_the_migration_first(empty_database_url):
    environment = {"DATABASE_URL": empty_database_url}

    result = CliRunner().invoke(cli, ["delete-editor", "anna"], env=environment)

    assert "run `lampada migrate`" in result.output
