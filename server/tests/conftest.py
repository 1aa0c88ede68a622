import os
import socket

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import delete, insert, select

from lampada.config import Settings
from lampada.database import Base
from lampada.main import create_app
from lampada.migrate import upgrade_database
from local_database import DatabaseSetupError, connect_to_database, create_database, drop_database
from tests.fakes import FakeMailer


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(scope="session")
def migrated_database_url():
    database_name = f"lampada_test_{os.getpid()}"
    try:
        url = create_database(database_name)
    except DatabaseSetupError as error:
        pytest.exit(str(error), returncode=1)
    upgrade_database(url)
    yield url
    drop_database(database_name)


@pytest.fixture
def database_url(migrated_database_url):
    """Restores the initial rows afterwards. A rollback would hide commits and row locks."""
    tables = Base.metadata.sorted_tables
    with connect_to_database(migrated_database_url) as connection:
        initial_rows = {
            table: connection.execute(select(table)).mappings().all() for table in tables
        }
    yield migrated_database_url
    with connect_to_database(migrated_database_url) as connection:
        connection.exec_driver_sql("SET synchronous_commit = off")
        for table in reversed(tables):
            connection.execute(delete(table))
        for table, rows in initial_rows.items():
            if rows:
                connection.execute(insert(table), rows)


@pytest.fixture
def empty_database_url():
    database_name = f"lampada_test_empty_{os.getpid()}"
    yield create_database(database_name)
    drop_database(database_name)


@pytest.fixture
def unused_port():
    with socket.socket() as probe:
        probe.bind(("127.0.0.1", 0))
        return probe.getsockname()[1]


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        database_url=database_url,
        secret_key="test-secret-key-0123456789-0123456789",
        media_directory=tmp_path / "media",
        smtp_host="127.0.0.1",
        mail_from="Lampada <lampada@example.org>",
        mail_to="requests@example.org",
    )


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
async def app(settings, mailer):
    """The application without its periodic jobs, which tests call directly."""
    app = create_app(settings, mailer)
    yield app
    await app.state.engine.dispose()


@pytest.fixture
async def client(app):
    async with AsyncClient(transport=ASGITransport(app), base_url="https://testserver") as client:
        yield client


@pytest.fixture
async def database(app):
    async with app.state.session_factory() as session:
        yield session


@pytest.fixture
def fetch_feed(app, client):
    async def fetch_refreshed_feed():
        await app.state.feed_cache.refresh_feed()
        return (await client.get("/feed")).json()

    return fetch_refreshed_feed
