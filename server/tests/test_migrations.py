from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect, text

from lampada.database import Base
from lampada.feed import models
from lampada.migrate import create_alembic_config, upgrade_database
from local_database import connect_to_database


def test_migrations_produce_the_schema_of_the_models(database_url):
    with connect_to_database(database_url) as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})
        differences = compare_metadata(context, Base.metadata)

    assert differences == []


def test_downgrade_removes_every_table(database_url):
    command.downgrade(create_alembic_config(database_url), "base")
    with connect_to_database(database_url) as connection:
        table_names = inspect(connection).get_table_names()
    upgrade_database(database_url)

    assert table_names == ["alembic_version"]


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
