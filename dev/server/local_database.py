"""Creates and drops the databases of the development server, the tests and the benchmarks."""

import os

from sqlalchemy import Connection, NullPool, create_engine, exc, text

from lampada.database import CONNECT_TIMEOUT_SECONDS, parse_database_url

# No host or user: libpq connects to the local server and honours PGHOST, PGUSER and the like.
LOCAL_SERVER_URL = "postgresql:///postgres"


class DatabaseSetupError(Exception):
    pass


def get_server_url() -> str:
    return os.environ.get("DATABASE_URL") or LOCAL_SERVER_URL


def connect_to_database(database_url: str) -> Connection:
    engine = create_engine(
        parse_database_url(database_url),
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
    )
    try:
        return engine.connect()
    except exc.OperationalError as error:
        cause = str(error.orig).splitlines()[0]
        raise DatabaseSetupError(
            "Cannot reach PostgreSQL: start the local server, or set DATABASE_URL to "
            f"postgresql://user:password@host/database ({cause})"
        ) from None


def create_database(database_name: str) -> str:
    """Creates `database_name` unless it exists, and returns its URL."""
    with connect_to_database(get_server_url()) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": database_name}):
            quoted_name = connection.dialect.identifier_preparer.quote(database_name)
            connection.execute(
                text(f"CREATE DATABASE {quoted_name} TEMPLATE template0 ENCODING 'UTF8'")
            )
    database_url = parse_database_url(get_server_url()).set(database=database_name)
    return database_url.render_as_string(hide_password=False)


def drop_database(database_name: str) -> None:
    with connect_to_database(get_server_url()) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(database_name)
        connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))
