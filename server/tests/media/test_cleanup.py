from datetime import UTC, datetime, timedelta

import pytest

from lampada.media.cleanup import delete_unused_media
from tests.builders import build_album, build_media_file, build_photo, insert_rows

EIGHT_DAYS_AGO = datetime.now(UTC) - timedelta(days=8)


@pytest.fixture
def is_kept_by_cleanup(app, settings):
    async def write_file_and_clean_up(file_name):
        path = settings.media_directory / file_name
        path.touch()
        await delete_unused_media(app.state.session_factory, settings.media_directory)
        return path.exists()

    return write_file_and_clean_up


async def test_keeps_a_recent_upload_that_is_not_saved_yet(database, is_kept_by_cleanup):
    await insert_rows(database, build_media_file(name="a.jpg"))

    assert await is_kept_by_cleanup("a.jpg")


async def test_deletes_an_upload_that_was_never_saved(database, is_kept_by_cleanup):
    await insert_rows(database, build_media_file(name="a.jpg", created_at=EIGHT_DAYS_AGO))

    assert not await is_kept_by_cleanup("a.jpg")


async def test_keeps_an_old_file_that_content_refers_to(database, is_kept_by_cleanup):
    file = build_media_file(name="a.jpg", created_at=EIGHT_DAYS_AGO, was_referenced=True)
    await insert_rows(database, build_album(photos=[build_photo(file=file)]))

    assert await is_kept_by_cleanup("a.jpg")


async def test_keeps_a_file_that_the_database_does_not_know(is_kept_by_cleanup):
    assert await is_kept_by_cleanup("restored.jpg")
