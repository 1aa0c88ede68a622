from datetime import timedelta
from pathlib import Path

import anyio
from sqlalchemy import ColumnElement, delete, exists, func, or_, update

from lampada.database import SessionFactory
from lampada.feed.models import Article, Monastery, Photo, PuzzlePhoto, Track, Video
from lampada.media.models import MediaFile

CLEANUP_INTERVAL_SECONDS = 3600
ABANDONED_UPLOAD_AGE = timedelta(days=7)


def build_is_referenced_clause() -> ColumnElement[bool]:
    return or_(
        *(
            exists().where(model.file_name == MediaFile.name)
            for model in (Photo, PuzzlePhoto, Track, Video)
        ),
        exists().where(Monastery.image_name == MediaFile.name),
        exists().where(func.strpos(Article.body, MediaFile.name) > 0),
    )


async def delete_unused_media(session_factory: SessionFactory, media_directory: Path) -> None:
    """Deletes the files that content no longer refers to, and uploads that were never saved.

    Only files with a row are deleted, so starting the server on an empty or older database
    does not empty the media directory.
    """
    is_referenced = build_is_referenced_clause()
    is_abandoned = MediaFile.created_at < func.now() - ABANDONED_UPLOAD_AGE
    async with session_factory.begin() as database:
        await database.execute(
            update(MediaFile)
            .where(~MediaFile.was_referenced, is_referenced)
            .values(was_referenced=True)
        )
        deleted_rows = await database.execute(
            delete(MediaFile)
            .where(MediaFile.was_referenced | is_abandoned, ~is_referenced)
            .returning(MediaFile.name, MediaFile.thumbnail_name)
        )
        file_names = [name for row in deleted_rows for name in row if name]
    # After the commit, so that a failure leaves an unused file rather than a row without its file.
    for file_name in file_names:
        await anyio.Path(media_directory, file_name).unlink(missing_ok=True)
