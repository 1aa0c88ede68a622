from typing import Any

from starlette.requests import Request

from lampada.admin.content.base import RowSummary
from lampada.admin.content.ordered_list import OrderedListView
from lampada.admin.context import get_monastery_today
from lampada.admin.formatting import format_count
from lampada.admin.forms.fields import NumberField, TextField
from lampada.admin.forms.media_fields import PhotoItem, PhotosField
from lampada.feed.models import Album, Photo


def merge_photos(stored_photos: list[Photo], items: list[PhotoItem]) -> list[Photo]:
    """Applies the form's `items`. A stored photo that the form does not mention is kept.

    Such a photo was added in another window after the form was opened.
    """
    unmentioned_photos = {photo.file_name: photo for photo in stored_photos}
    photos = []
    for item in items:
        photo = unmentioned_photos.pop(item.file_name, None) or Photo(file_name=item.file_name)
        if not item.is_removed:
            photo.caption = item.caption
            photo.is_cover = item.is_cover
            photos.append(photo)
    photos += unmentioned_photos.values()
    cover_photo = next((photo for photo in photos if photo.is_cover), None)
    for position, photo in enumerate(photos):
        photo.position = position
        photo.is_cover = photo is cover_photo
    return photos


class AlbumView(OrderedListView):
    model_class = Album
    key = "albums"
    menu_label = "Photo albums"
    icon = "fa-solid fa-images"
    description = "The app groups albums by year. An album without photos is hidden."
    add_label = "Add an album"
    empty_message = "No albums yet. You can choose all of an album’s photos at once."
    deletion_warning = "The album and all its photos are erased. This cannot be undone."
    group_column_name = "year"
    fields_default_sort = (("year", True), "position")
    fields = (
        TextField("title", "Title", required=True),
        NumberField(
            "year",
            "Year",
            minimum=1800,
            maximum=2100,
            default=lambda request: get_monastery_today(request).year,
        ),
        PhotosField(
            "photos",
            "Photos",
            help_text="Drag photos or use the arrows to order them. The star chooses the cover.",
        ),
    )

    async def summarize_row(self, request: Request, row: Album) -> RowSummary:
        cover_photo = max(row.photos, key=lambda photo: photo.is_cover, default=None)
        thumbnail_url = cover_photo.file.thumbnail_url if cover_photo else None
        detail = format_count(len(row.photos), "photo")
        return RowSummary(row.title, detail, thumbnail_url, group=str(row.year))

    def list_edited_values(self, row: Album) -> list[object]:
        photo_values = [(photo.file_name, photo.caption, photo.is_cover) for photo in row.photos]
        return [*super().list_edited_values(row), *photo_values]

    async def convert_values(
        self, request: Request, form_values: dict[str, Any], row: Album | None
    ) -> dict[str, Any]:
        values = await super().convert_values(request, form_values, row)
        return values | {"photos": merge_photos(row.photos if row else [], values["photos"])}
