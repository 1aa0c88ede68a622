"""Fields that refer to uploaded files.

The browser uploads each file as soon as it is chosen, and the form carries only stored names. A
refused file therefore affects no other file, and a refused form loses no upload.
"""

from collections.abc import Collection
from dataclasses import dataclass
from typing import Any

from pydantic import TypeAdapter, ValidationError
from sqlalchemy import func, select
from starlette.datastructures import FormData
from starlette.exceptions import HTTPException
from starlette.requests import Request

from lampada.admin.context import get_database
from lampada.admin.forms.fields import FormField, TextField, clean_text
from lampada.admin.forms.values import VIDEO_LINK_MESSAGE, VIDEO_SITE_LINK
from lampada.feed.markdown import list_image_urls
from lampada.feed.models import Photo
from lampada.media.models import MEDIA_URL_PREFIX, MediaFile, MediaKind
from lampada.media.uploads import UPLOAD_POLICIES, UploadPolicy
from lampada.schemas import ResponseSchema


async def find_missing_images(request: Request, file_names: Collection[str]) -> set[str]:
    query = select(MediaFile.name).where(
        MediaFile.name == func.any(list(file_names)), MediaFile.kind == MediaKind.IMAGE
    )
    return set(file_names) - set(await get_database(request).scalars(query))


@dataclass
class UploadingField(FormField):
    media_kind: MediaKind = MediaKind.IMAGE

    @property
    def upload_policy(self) -> UploadPolicy:
        return UPLOAD_POLICIES[self.media_kind]

    @property
    def link_message(self) -> str:
        """What to say when a link is pasted or dropped in place of a file."""
        if self.media_kind == MediaKind.VIDEO:
            return VIDEO_LINK_MESSAGE
        return "A link cannot be used here. Save the file on this device, then choose it."


@dataclass
class MediaField(UploadingField):
    """One file. Its form value is the MediaFile, or the submitted text if that names no file."""

    form_template: str = "fields/media.html"
    required_message: str = "Choose a file."
    is_group: bool = True

    async def parse_form_data(self, request: Request, form_data: FormData) -> MediaFile | str:
        return await self.serialize_value(request, clean_text(form_data.get(self.id)))

    async def serialize_value(self, request: Request, value: str) -> MediaFile | str:
        file = await get_database(request).get(MediaFile, value)
        return file if file and file.kind == self.media_kind else value

    def convert_value(self, value: MediaFile | str) -> str | None:
        if isinstance(value, MediaFile):
            return value.name
        if VIDEO_SITE_LINK.search(value):
            raise ValueError(self.link_message)
        if value:
            raise ValueError("This file is no longer on the server. Choose it again.")
        return None


@dataclass
class MarkdownField(TextField, UploadingField):
    """Markdown whose images are all uploaded files."""

    form_template: str = "fields/markdown.html"
    max_length: int = 100_000
    row_count: int = 24

    async def validate(self, request: Request, value: Any, form_values: dict[str, Any]) -> None:
        await super().validate(request, value, form_values)
        # An image on another site would not be saved offline, and would reveal readers to it.
        urls = list_image_urls(value)
        missing_names = await find_missing_images(
            request, [url.removeprefix(MEDIA_URL_PREFIX) for url in urls]
        )
        for url in urls:
            file_name = url.removeprefix(MEDIA_URL_PREFIX)
            if file_name == url or file_name in missing_names:
                raise ValueError(
                    f"The picture “{url}” is not on this server. "
                    "Delete its line and use “Add a picture”."
                )


class PhotoItem(ResponseSchema):
    """One entry of the JSON list that photos-field.js edits."""

    file_name: str
    thumbnail_url: str
    caption: str = ""
    is_cover: bool = False
    is_removed: bool = False


photo_items_adapter = TypeAdapter(list[PhotoItem])


@dataclass
class PhotosField(UploadingField):
    """An album's photos, as one JSON input: a form may have no more than 1,000 inputs."""

    form_template: str = "fields/photos.html"
    max_caption_length: int = 300
    is_group: bool = True

    async def parse_form_data(self, request: Request, form_data: FormData) -> list[PhotoItem]:
        try:
            items = photo_items_adapter.validate_json(str(form_data.get(self.id) or "[]"))
        except ValidationError:
            raise HTTPException(400, "The list of photos could not be read.") from None
        for item in items:
            item.file_name = clean_text(item.file_name)
            item.caption = clean_text(item.caption)
        return items

    async def serialize_value(self, request: Request, value: list[Photo]) -> list[PhotoItem]:
        return [
            PhotoItem(
                file_name=photo.file_name,
                thumbnail_url=photo.file.thumbnail_url,
                caption=photo.caption,
                is_cover=photo.is_cover,
            )
            for photo in value
        ]

    async def validate(self, request: Request, value: Any, form_values: dict[str, Any]) -> None:
        missing_names = await find_missing_images(request, [item.file_name for item in value])
        for number, item in enumerate(value, start=1):
            if item.is_removed:
                continue
            if item.file_name in missing_names:
                raise ValueError(f"Photo {number} is no longer on the server. Remove it.")
            if len(item.caption) > self.max_caption_length:
                raise ValueError(
                    f"Photo {number} has a caption of over {self.max_caption_length} characters."
                )

    def serialize_items(self, items: list[PhotoItem] | None) -> str:
        return photo_items_adapter.dump_json(items or []).decode()
