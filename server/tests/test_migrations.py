from pathlib import Path

import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect, text

from lampada.database import Base
from lampada.feed import models
from lampada.migrate import create_alembic_config, upgrade_database
from lampada.prayer_requests.models import PrayerRequest
from local_database import connect_to_database
from tests.builders import list_rows

DUMP_PATH = Path(__file__).parent / "fixtures" / "revision_0001.sql"


def list_differences_from_models(database_url):
    with connect_to_database(database_url) as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})
        return compare_metadata(context, Base.metadata)


def test_migrations_produce_the_schema_of_the_models(database_url):
    assert list_differences_from_models(database_url) == []


def test_downgrade_removes_every_table(empty_database_url):
    upgrade_database(empty_database_url)

    command.downgrade(create_alembic_config(empty_database_url), "base")

    with connect_to_database(empty_database_url) as connection:
        assert inspect(connection).get_table_names() == ["alembic_version"]


def test_every_feed_table_has_the_version_trigger(database_url):
    feed_table_names = {
        mapper.local_table.name
        for mapper in Base.registry.mappers
        if mapper.class_.__module__ == models.__name__ and mapper.class_ is not models.FeedVersion
    }

    with connect_to_database(database_url) as connection:
        query = text("SELECT tgrelid::regclass::text FROM pg_trigger WHERE NOT tgisinternal")
        triggered_table_names = set(connection.scalars(query))

    assert triggered_table_names == feed_table_names


class TestUpgradeFromFirstRevision:
    @pytest.fixture
    def database_url(self, empty_database_url):
        with connect_to_database(empty_database_url) as connection:
            connection.exec_driver_sql(DUMP_PATH.read_text(encoding="utf-8"))
        upgrade_database(empty_database_url)
        return empty_database_url

    def test_reaches_the_schema_of_the_models(self, database_url):
        assert list_differences_from_models(database_url) == []

    async def test_keeps_the_content(self, fetch_feed):
        feed = await fetch_feed()

        assert feed["albums"][0]["photos"][0]["caption"] == "Procession"

    async def test_keeps_the_requests(self, database):
        [request] = await list_rows(database, PrayerRequest)

        assert request.names == ["Анна", "John"]
