"""Builds the ContentFeed from the database."""

from collections.abc import Sequence
from typing import TypeVar

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import raiseload

from lampada.database import SINGLETON_ID
from lampada.feed import models, schemas
from lampada.feed.markdown import list_image_urls
from lampada.media.models import MediaFile, build_media_url

PHOTO_BATCH_SIZE = 250

PositionedRow = TypeVar("PositionedRow", bound=models.PositionMixin)


async def get_feed_version(database: AsyncSession) -> int:
    return (await database.scalars(select(models.FeedVersion.version))).one()


async def list_in_order(
    database: AsyncSession, model: type[PositionedRow]
) -> Sequence[PositionedRow]:
    return (await database.scalars(select(model).order_by(model.position))).all()


async def build_feed(database: AsyncSession) -> schemas.ContentFeed:
    monastery = await database.get_one(models.Monastery, SINGLETON_ID)
    articles = await list_in_order(database, models.Article)
    request_types = await list_in_order(database, models.RequestType)
    return schemas.ContentFeed(
        version=await get_feed_version(database),
        calendar_style=monastery.calendar_style,
        monastery=schemas.Monastery(
            name=monastery.name,
            image_url=build_media_url(monastery.image_name) if monastery.image_name else None,
        ),
        articles=[build_article(article) for article in articles if article.body],
        albums=await build_albums(database),
        videos=[build_video(video) for video in await list_in_order(database, models.Video)],
        tracks=[build_track(track) for track in await list_in_order(database, models.Track)],
        feasts=await list_in_order(database, models.Feast),
        contacts=await database.get_one(models.Contacts, SINGLETON_ID),
        donate=await database.get_one(models.DonationDetails, SINGLETON_ID),
        puzzle_photos=[
            build_puzzle_photo(photo) for photo in await list_in_order(database, models.PuzzlePhoto)
        ],
        request_types=[request_type.name for request_type in request_types],
        request_type_details={request_type.name: request_type for request_type in request_types},
    )


async def build_albums(database: AsyncSession) -> list[schemas.Album]:
    """Returns the albums that have photos, newest year first."""
    album_rows = await database.scalars(
        select(models.Album)
        .options(raiseload(models.Album.photos))
        .order_by(models.Album.year.desc(), models.Album.position)
    )
    albums = {
        row.id: schemas.Album(id=row.id, year=row.year, title=row.title, cover_url="", photos=[])
        for row in album_rows
    }
    # Plain columns in batches: loading thousands of ORM objects at once stalls the event loop.
    photo_rows = await database.stream(
        select(
            models.Photo.id,
            models.Photo.album_id,
            models.Photo.caption,
            models.Photo.is_cover,
            MediaFile.name,
            MediaFile.thumbnail_name,
            MediaFile.width,
            MediaFile.height,
        )
        .join(models.Photo.file)
        .order_by(models.Photo.position)
    )
    async for batch in photo_rows.partitions(PHOTO_BATCH_SIZE):
        for row in batch:
            album = albums[row.album_id]
            photo = schemas.Photo(
                id=row.id,
                url=build_media_url(row.name),
                thumb_url=build_media_url(row.thumbnail_name or row.name),
                width=row.width,
                height=row.height,
                caption=row.caption,
            )
            if row.is_cover or not album.photos:
                album.cover_url = photo.thumb_url
            album.photos.append(photo)
    return [album for album in albums.values() if album.photos]


def build_article(article: models.Article) -> schemas.Article:
    return schemas.Article(
        id=article.id,
        section=article.section,
        title=article.title,
        body=article.body,
        images=list_image_urls(article.body),
        updated_at=article.updated_at,
    )


def build_video(video: models.Video) -> schemas.Video:
    return schemas.Video(
        id=video.id,
        title=video.title,
        url=video.file.url,
        thumb_url=video.file.thumbnail_url,
        duration_sec=video.file.duration_sec,
    )


def build_track(track: models.Track) -> schemas.AudioTrack:
    return schemas.AudioTrack(
        id=track.id,
        collection=track.collection,
        title=track.title,
        url=track.file.url,
        duration_sec=track.file.duration_sec,
        size_bytes=track.file.size_bytes,
        prayer_section_id=track.prayer_section_id,
    )


def build_puzzle_photo(photo: models.PuzzlePhoto) -> schemas.PuzzlePhoto:
    return schemas.PuzzlePhoto(
        id=photo.id, url=photo.file.url, title=photo.title, caption=photo.caption
    )
