import pytest
from click.testing import CliRunner
from sqlalchemy import select

from lampada.accounts.models import Editor
from lampada.accounts.service import password_hasher
from lampada.cli import cli
from local_database import connect_to_database

PASSWORD = "a long enough password"


@pytest.fixture
def run_command(database_url):
    def invoke_command(*arguments, password=PASSWORD):
        environment = {"DATABASE_URL": database_url}
        return CliRunner().invoke(cli, arguments, input=f"{password}\n" * 2, env=environment)

    return invoke_command


def list_password_hashes(database_url):
    with connect_to_database(database_url) as connection:
        return connection.scalars(select(Editor.password_hash)).all()


def test_new_database_has_no_editor(database_url):
    assert list_password_hashes(database_url) == []


def test_create_editor_stores_an_argon2_hash(run_command, database_url):
    run_command("create-editor", "anna")

    [password_hash] = list_password_hashes(database_url)
    assert password_hash.startswith("$argon2id$")


def test_create_editor_refuses_a_short_password(run_command):
    result = run_command("create-editor", "anna", password="short")

    assert "at least 12 characters" in result.output


def test_create_editor_refuses_an_existing_username_in_any_case(run_command):
    run_command("create-editor", "anna")

    assert "already exists" in run_command("create-editor", "Anna").output


def test_reset_password_replaces_the_hash(run_command, database_url):
    run_command("create-editor", "anna")

    run_command("reset-password", "anna", password="another long password")

    assert password_hasher.verify(list_password_hashes(database_url)[0], "another long password")


def test_reset_password_names_an_unknown_username(run_command):
    assert "no editor has the username 'anna'" in run_command("reset-password", "anna").output


def test_delete_editor_removes_the_account(run_command, database_url):
    run_command("create-editor", "anna")

    run_command("delete-editor", "anna")

    assert list_password_hashes(database_url) == []
