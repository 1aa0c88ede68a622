from alembic import context
from sqlalchemy import NullPool, create_engine

# Imported for their side effect: they add their tables to Base.metadata.
import lampada.accounts.models
import lampada.feed.models
import lampada.prayer_requests.models  # noqa: F401
from lampada.config import DatabaseSettings
from lampada.database import Base, parse_database_url

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(parse_database_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection, target_metadata=Base.metadata, compare_server_default=True)
    with context.begin_transaction():
        context.run_migrations()
