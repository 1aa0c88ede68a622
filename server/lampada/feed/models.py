"""The feed's tables. A trigger on each raises FeedVersion.version (see the migrations)."""

from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lampada.database import Base, RandomIdMixin, SingletonMixin
from lampada.feed.enums import ArticleSection, CalendarStyle, FeastRule, TrackCollection
from lampada.media.models import MediaFile


class PositionMixin:
    """A row in a list that the editor orders."""

    position: Mapped[int] = mapped_column(default=0)


class MediaFileMixin:
    file_name: Mapped[str] = mapped_column(ForeignKey(MediaFile.name), index=True)


class FeedVersion(SingletonMixin, Base):
    __tablename__ = "feed_version"

    version: Mapped[int] = mapped_column(BigInteger)


class Monastery(SingletonMixin, Base):
    __tablename__ = "monastery"

    name: Mapped[str]
    calendar_style: Mapped[CalendarStyle]
    image_name: Mapped[str | None] = mapped_column(ForeignKey(MediaFile.name))


class Contacts(SingletonMixin, Base):
    __tablename__ = "contacts"

    addresses: Mapped[list[str]]
    phones: Mapped[list[str]]
    emails: Mapped[list[str]]
    links: Mapped[list[dict[str, str]]] = mapped_column(JSONB)
    schedule: Mapped[str]


class DonationDetails(SingletonMixin, Base):
    __tablename__ = "donation_details"

    text: Mapped[str]
    iban: Mapped[str]
    pay_url: Mapped[str]
    recipient: Mapped[str]
    bank_name: Mapped[str]
    bic: Mapped[str]
    reference: Mapped[str]


class Article(RandomIdMixin, PositionMixin, Base):
    """One row per section, inserted by the initial migration."""

    __tablename__ = "articles"

    section: Mapped[ArticleSection] = mapped_column(unique=True)
    title: Mapped[str]
    body: Mapped[str]
    updated_at: Mapped[datetime] = mapped_column(server_default=func.now(), onupdate=func.now())


class Photo(RandomIdMixin, PositionMixin, MediaFileMixin, Base):
    __tablename__ = "photos"

    album_id: Mapped[str] = mapped_column(ForeignKey("albums.id", ondelete="CASCADE"), index=True)
    caption: Mapped[str] = mapped_column(default="")
    is_cover: Mapped[bool] = mapped_column(default=False)

    file: Mapped[MediaFile] = relationship(lazy="joined")


class Album(RandomIdMixin, PositionMixin, Base):
    __tablename__ = "albums"

    year: Mapped[int]
    title: Mapped[str]

    photos: Mapped[list[Photo]] = relationship(
        order_by=Photo.position, cascade="all, delete-orphan", lazy="selectin"
    )


class Video(RandomIdMixin, PositionMixin, MediaFileMixin, Base):
    __tablename__ = "videos"

    title: Mapped[str]

    file: Mapped[MediaFile] = relationship(lazy="joined")


class Track(RandomIdMixin, PositionMixin, MediaFileMixin, Base):
    __tablename__ = "tracks"

    collection: Mapped[TrackCollection]
    title: Mapped[str]
    prayer_section_id: Mapped[str | None]

    file: Mapped[MediaFile] = relationship(lazy="joined")


class PuzzlePhoto(RandomIdMixin, PositionMixin, MediaFileMixin, Base):
    __tablename__ = "puzzle_photos"

    title: Mapped[str]
    caption: Mapped[str] = mapped_column(default="")

    file: Mapped[MediaFile] = relationship(lazy="joined")


class Feast(RandomIdMixin, PositionMixin, Base):
    """`month` and `day` are in the monastery's calendar style; `offset_days` is from Pascha."""

    __tablename__ = "feasts"

    title: Mapped[str]
    rule: Mapped[FeastRule]
    month: Mapped[int | None]
    day: Mapped[int | None]
    offset_days: Mapped[int | None]
    remind: Mapped[bool] = mapped_column(default=True)


class RequestType(RandomIdMixin, PositionMixin, Base):
    __tablename__ = "request_types"

    name: Mapped[str] = mapped_column(unique=True)
    kinds: Mapped[list[str]]
    description: Mapped[str] = mapped_column(default="")
    duration_days: Mapped[int]
