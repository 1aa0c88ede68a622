from datetime import datetime

from lampada.feed.enums import ArticleSection, CalendarStyle, FeastRule, TrackCollection
from lampada.prayer_requests.models import RequestKind
from lampada.schemas import ResponseSchema


class Monastery(ResponseSchema):
    name: str
    image_url: str | None


class Article(ResponseSchema):
    """`body` is Markdown; `images` lists the URLs of its inline images."""

    id: str
    section: ArticleSection
    title: str
    body: str
    images: list[str]
    updated_at: datetime


class Photo(ResponseSchema):
    id: str
    url: str
    thumb_url: str
    width: int
    height: int
    caption: str


class Album(ResponseSchema):
    id: str
    year: int
    title: str
    cover_url: str
    photos: list[Photo]


class Video(ResponseSchema):
    id: str
    title: str
    url: str
    thumb_url: str
    duration_sec: int


class AudioTrack(ResponseSchema):
    id: str
    collection: TrackCollection
    title: str
    url: str
    duration_sec: int
    size_bytes: int
    prayer_section_id: str | None


class MonasteryFeast(ResponseSchema):
    """`month` and `day` follow `calendarStyle`; `remind` is the default of the user's toggle."""

    id: str
    title: str
    rule: FeastRule
    month: int | None
    day: int | None
    offset_days: int | None
    remind: bool


class ContactLink(ResponseSchema):
    label: str
    url: str


class Contacts(ResponseSchema):
    """`schedule` is plain text with one service per line; `|` separates columns."""

    addresses: list[str]
    phones: list[str]
    emails: list[str]
    links: list[ContactLink]
    schedule: str


class Donate(ResponseSchema):
    text: str
    iban: str
    pay_url: str
    recipient: str
    bank_name: str
    bic: str
    reference: str


class PuzzlePhoto(ResponseSchema):
    id: str
    url: str
    title: str
    caption: str


class RequestTypeDetails(ResponseSchema):
    kinds: list[RequestKind]
    description: str


class ContentFeed(ResponseSchema):
    """Every key is always present. Media URLs are relative to the API origin."""

    version: int
    calendar_style: CalendarStyle
    monastery: Monastery
    articles: list[Article]
    albums: list[Album]
    videos: list[Video]
    tracks: list[AudioTrack]
    feasts: list[MonasteryFeast]
    contacts: Contacts
    donate: Donate
    puzzle_photos: list[PuzzlePhoto]
    request_types: list[str]
    request_type_details: dict[str, RequestTypeDetails]
