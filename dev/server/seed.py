"""Loads the sample monastery into an empty installation."""

import shutil
from collections.abc import Iterator
from pathlib import Path

from PIL import Image
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from lampada.database import SINGLETON_ID, Base
from lampada.feed import models
from lampada.feed.schemas import ContentFeed
from lampada.media.models import MEDIA_URL_PREFIX, MediaFile, MediaKind

SAMPLE_DIRECTORY = Path(__file__).parents[1] / "sample"

# The feed omits durations. The other sample types last one day.
DURATION_DAYS_BY_REQUEST_TYPE = {"Forty days": 40, "One year": 365}


def read_sample_feed() -> ContentFeed:
    return ContentFeed.model_validate_json((SAMPLE_DIRECTORY / "feed.json").read_bytes())


def copy_sample_media(media_directory: Path) -> None:
    shutil.copytree(SAMPLE_DIRECTORY / "media", media_directory, dirs_exist_ok=True)


async def seed_sample(database: AsyncSession) -> None:
    feed = read_sample_feed()
    # Several items may share a file; the last description of it is the most complete.
    database.add_all({file.name: file for file in build_media_files(feed)}.values())
    await database.execute(delete(models.Article))
    for row in build_singleton_rows(feed):
        await database.merge(row)
    for position, list_row in enumerate(build_list_rows(feed)):
        list_row.position = position
        database.add(list_row)


def parse_file_name(url: str) -> str:
    return url.removeprefix(MEDIA_URL_PREFIX)


def build_media_file(
    kind: MediaKind, url: str, thumbnail_url: str | None = None, duration_sec: int = 0
) -> MediaFile:
    path = SAMPLE_DIRECTORY / "media" / parse_file_name(url)
    file = MediaFile(
        name=path.name,
        kind=kind,
        original_name=path.name,
        thumbnail_name=parse_file_name(thumbnail_url) if thumbnail_url else None,
        duration_sec=duration_sec,
        size_bytes=path.stat().st_size,
        was_referenced=True,
    )
    if kind is MediaKind.IMAGE:
        with Image.open(path) as image:
            file.width, file.height = image.size
    return file


def build_media_files(feed: ContentFeed) -> Iterator[MediaFile]:
    if feed.monastery.image_url:
        yield build_media_file(MediaKind.IMAGE, feed.monastery.image_url)
    for article in feed.articles:
        yield from (build_media_file(MediaKind.IMAGE, url) for url in article.images)
    for puzzle_photo in feed.puzzle_photos:
        yield build_media_file(MediaKind.IMAGE, puzzle_photo.url)
    for album in feed.albums:
        for photo in album.photos:
            yield build_media_file(MediaKind.IMAGE, photo.url, photo.thumb_url)
    for video in feed.videos:
        yield build_media_file(MediaKind.VIDEO, video.url, video.thumb_url, video.duration_sec)
    for track in feed.tracks:
        yield build_media_file(MediaKind.AUDIO, track.url, duration_sec=track.duration_sec)


def build_singleton_rows(feed: ContentFeed) -> Iterator[Base]:
    image_url = feed.monastery.image_url
    yield models.Monastery(
        id=SINGLETON_ID,
        name=feed.monastery.name,
        calendar_style=feed.calendar_style,
        image_name=parse_file_name(image_url) if image_url else None,
    )
    yield models.Contacts(id=SINGLETON_ID, **feed.contacts.model_dump(by_alias=False))
    yield models.DonationDetails(id=SINGLETON_ID, **feed.donate.model_dump(by_alias=False))


def build_list_rows(feed: ContentFeed) -> Iterator[models.PositionMixin]:
    for article in feed.articles:
        yield models.Article(**article.model_dump(by_alias=False, exclude={"images"}))
    for album in feed.albums:
        photos = [
            models.Photo(
                id=photo.id,
                position=position,
                file_name=parse_file_name(photo.url),
                caption=photo.caption,
                is_cover=album.cover_url in (photo.url, photo.thumb_url),
            )
            for position, photo in enumerate(album.photos)
        ]
        yield models.Album(id=album.id, year=album.year, title=album.title, photos=photos)
    for video in feed.videos:
        yield models.Video(id=video.id, title=video.title, file_name=parse_file_name(video.url))
    for track in feed.tracks:
        yield models.Track(
            id=track.id,
            collection=track.collection,
            title=track.title,
            prayer_section_id=track.prayer_section_id,
            file_name=parse_file_name(track.url),
        )
    for photo in feed.puzzle_photos:
        yield models.PuzzlePhoto(
            id=photo.id,
            title=photo.title,
            caption=photo.caption,
            file_name=parse_file_name(photo.url),
        )
    for feast in feed.feasts:
        yield models.Feast(**feast.model_dump(by_alias=False))
    for name in feed.request_types:
        yield models.RequestType(
            name=name,
            duration_days=DURATION_DAYS_BY_REQUEST_TYPE.get(name, 1),
            **feed.request_type_details[name].model_dump(by_alias=False),
        )
