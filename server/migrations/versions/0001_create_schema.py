"""Create the schema and the rows of an empty installation."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

revision = "0001"
down_revision = None

ENUM = sa.String(32)
TIMESTAMP = sa.DateTime(timezone=True)

# In dependency order. A table added to the feed later needs the same trigger.
FEED_TABLES = [
    "monastery",
    "contacts",
    "donation_details",
    "articles",
    "albums",
    "photos",
    "videos",
    "tracks",
    "puzzle_photos",
    "feasts",
    "request_types",
]


def upgrade() -> None:
    create_account_tables()
    create_request_table()
    create_media_table()
    create_singleton_tables()
    create_list_tables()
    insert_initial_rows()
    create_version_triggers()


def downgrade() -> None:
    other_tables = ["feed_version", "media_files", "prayer_requests", "login_sessions", "editors"]
    for table_name in [*reversed(FEED_TABLES), *other_tables]:
        op.drop_table(table_name)
    op.execute("DROP FUNCTION raise_feed_version")


def create_account_tables() -> None:
    op.create_table(
        "editors",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("username", sa.Text, nullable=False, unique=True),
        sa.Column("password_hash", sa.Text, nullable=False),
    )
    op.create_table(
        "login_sessions",
        sa.Column("token_hash", sa.Text, primary_key=True),
        sa.Column(
            "editor_id", sa.Text, sa.ForeignKey("editors.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
    )


def create_request_table() -> None:
    op.create_table(
        "prayer_requests",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("idempotency_key", sa.Text, unique=True),
        sa.Column("kind", ENUM, nullable=False),
        sa.Column("names", ARRAY(sa.Text), nullable=False),
        sa.Column("service_type", sa.Text, nullable=False),
        sa.Column("note", sa.Text, nullable=False),
        sa.Column(
            "received_at", TIMESTAMP, nullable=False, server_default=sa.func.now(), index=True
        ),
        sa.Column("duration_days", sa.Integer),
        sa.Column("delivery_state", ENUM, nullable=False),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("next_attempt_at", TIMESTAMP, nullable=False, server_default=sa.func.now()),
        sa.Column("last_error", sa.Text),
        sa.Column("delivered_at", TIMESTAMP),
        sa.Column("printed_at", TIMESTAMP),
        sa.Column("erased_at", TIMESTAMP),
    )
    op.create_index(
        "ix_prayer_requests_pending",
        "prayer_requests",
        ["next_attempt_at"],
        postgresql_where=sa.text("delivery_state = 'pending'"),
    )


def create_media_table() -> None:
    op.create_table(
        "media_files",
        sa.Column("name", sa.Text, primary_key=True),
        sa.Column("kind", ENUM, nullable=False),
        sa.Column("original_name", sa.Text, nullable=False),
        sa.Column("thumbnail_name", sa.Text),
        sa.Column("width", sa.Integer, nullable=False),
        sa.Column("height", sa.Integer, nullable=False),
        sa.Column("duration_sec", sa.Integer, nullable=False),
        sa.Column("size_bytes", sa.BigInteger, nullable=False),
        sa.Column("was_referenced", sa.Boolean, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False, server_default=sa.func.now()),
    )


def create_singleton_table(table_name: str, *columns: sa.schema.SchemaItem) -> None:
    id_column = sa.Column("id", sa.Integer, primary_key=True, autoincrement=False)
    op.create_table(table_name, id_column, *columns)


def create_singleton_tables() -> None:
    create_singleton_table("feed_version", sa.Column("version", sa.BigInteger, nullable=False))
    create_singleton_table(
        "monastery",
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("calendar_style", ENUM, nullable=False),
        sa.Column("image_name", sa.Text, sa.ForeignKey("media_files.name")),
    )
    create_singleton_table(
        "contacts",
        sa.Column("addresses", ARRAY(sa.Text), nullable=False),
        sa.Column("phones", ARRAY(sa.Text), nullable=False),
        sa.Column("emails", ARRAY(sa.Text), nullable=False),
        sa.Column("links", JSONB, nullable=False),
        sa.Column("schedule", sa.Text, nullable=False),
    )
    donation_column_names = [
        "text",
        "iban",
        "pay_url",
        "recipient",
        "bank_name",
        "bic",
        "reference",
    ]
    create_singleton_table(
        "donation_details",
        *(sa.Column(name, sa.Text, nullable=False) for name in donation_column_names),
    )


def create_list_table(table_name: str, *columns: sa.schema.SchemaItem) -> None:
    op.create_table(
        table_name,
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("position", sa.Integer, nullable=False),
        *columns,
    )


def build_file_name_column() -> sa.Column[str]:
    return sa.Column(
        "file_name", sa.Text, sa.ForeignKey("media_files.name"), nullable=False, index=True
    )


def create_list_tables() -> None:
    create_list_table(
        "articles",
        sa.Column("section", ENUM, nullable=False, unique=True),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("body", sa.Text, nullable=False),
        sa.Column("updated_at", TIMESTAMP, nullable=False, server_default=sa.func.now()),
    )
    create_list_table(
        "albums",
        sa.Column("year", sa.Integer, nullable=False),
        sa.Column("title", sa.Text, nullable=False),
    )
    create_list_table(
        "photos",
        build_file_name_column(),
        sa.Column(
            "album_id",
            sa.Text,
            sa.ForeignKey("albums.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("caption", sa.Text, nullable=False),
        sa.Column("is_cover", sa.Boolean, nullable=False),
    )
    create_list_table(
        "videos", build_file_name_column(), sa.Column("title", sa.Text, nullable=False)
    )
    create_list_table(
        "tracks",
        build_file_name_column(),
        sa.Column("collection", ENUM, nullable=False),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("prayer_section_id", sa.Text),
    )
    create_list_table(
        "puzzle_photos",
        build_file_name_column(),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("caption", sa.Text, nullable=False),
    )
    create_list_table(
        "feasts",
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("rule", ENUM, nullable=False),
        sa.Column("month", sa.Integer),
        sa.Column("day", sa.Integer),
        sa.Column("offset_days", sa.Integer),
        sa.Column("remind", sa.Boolean, nullable=False),
    )
    create_list_table(
        "request_types",
        sa.Column("name", sa.Text, nullable=False, unique=True),
        sa.Column("kinds", ARRAY(sa.Text), nullable=False),
        sa.Column("description", sa.Text, nullable=False),
        sa.Column("duration_days", sa.Integer, nullable=False),
    )


def insert_initial_rows() -> None:
    op.execute("INSERT INTO feed_version VALUES (1, 1)")
    op.execute("INSERT INTO monastery VALUES (1, '', 'julian', NULL)")
    op.execute("INSERT INTO contacts VALUES (1, '{}', '{}', '{}', '[]', '')")
    op.execute("INSERT INTO donation_details VALUES (1, '', '', '', '', '', '', '')")
    op.execute("""
        INSERT INTO articles (id, position, section, title, body) VALUES
            ('history', 0, 'history', 'History', ''),
            ('destroyed-church', 1, 'destroyed_church', 'Destroyed church', ''),
            ('miracles', 2, 'miracles', 'Miracles and healings', ''),
            ('holy-objects', 3, 'holy_objects', 'Holy objects', '')
    """)


def create_version_triggers() -> None:
    op.execute("""
        CREATE FUNCTION raise_feed_version() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            UPDATE feed_version SET version = version + 1;
            RETURN NULL;
        END $$
    """)
    # BEFORE makes the version row the first lock of every writer, so writers cannot deadlock.
    for table_name in FEED_TABLES:
        op.execute(f"""
            CREATE TRIGGER raise_feed_version
            BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON {table_name}
            FOR EACH STATEMENT EXECUTE FUNCTION raise_feed_version()
        """)
