import pytest
from argon2 import PasswordHasher, profiles

from lampada.accounts.models import Editor
from tests.admin.browser import PASSWORD, USERNAME, AdminBrowser
from tests.builders import insert_rows

# Verification takes its cost parameters from the hash, which keeps the tests' logins fast.
PASSWORD_HASH = PasswordHasher.from_parameters(profiles.CHEAPEST).hash(PASSWORD)


@pytest.fixture
async def visitor(client, database):
    """A browser on the login page of a site that has one editor."""
    await insert_rows(database, Editor(username=USERNAME, password_hash=PASSWORD_HASH))
    await client.get("/admin/login")
    return AdminBrowser(client)


@pytest.fixture
async def editor(visitor):
    await visitor.log_in()
    return visitor
