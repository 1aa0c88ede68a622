import hashlib
from collections.abc import Collection
from dataclasses import dataclass
from typing import Any, ClassVar

from sqlalchemy import inspect
from starlette.requests import Request
from starlette_admin import RequestAction
from starlette_admin.contrib.sqla import ModelView
from starlette_admin.exceptions import FormValidationError

from lampada.admin.context import get_database, get_session_factory, get_settings
from lampada.admin.forms.fields import FormField
from lampada.database import SINGLETON_ID, Base
from lampada.media.cleanup import delete_unused_media

CONFLICT_MESSAGE = (
    "This was changed in another window while you were editing, so your version is not saved "
    "yet. Press Save again to replace the other version with yours."
)


@dataclass(frozen=True)
class RowSummary:
    """How a row appears in its list."""

    title: str
    detail: str
    thumbnail_url: str | None = None
    # Rows of one group share a heading and are ordered among themselves.
    group: str = ""


class ContentView(ModelView):
    """The form of a feed table, built from FormField instances."""

    model_class: ClassVar[type[Base]]
    description: ClassVar[str]
    is_singleton: ClassVar[bool] = False

    list_template = "content_list.html"
    create_template = "content_form.html"
    edit_template = "content_form.html"
    page_size = -1
    actions = ()
    row_actions: Any = ()
    exporters = ()
    importers = ()

    def __init__(self) -> None:
        super().__init__(self.model_class)

    def can_view_detail(self, request: Request) -> bool:
        return False

    def can_create(self, request: Request) -> bool:
        return False

    def can_delete(self, request: Request) -> bool:
        return False

    async def summarize_row(self, request: Request, row: Any) -> RowSummary:
        return RowSummary(self.menu_label, self.description)

    def get_row_title(self, row: Any) -> str:
        return str(row.title)

    async def repr(self, obj: Any, request: Request) -> str:
        return self.get_row_title(obj)

    async def serialize(
        self, obj: Any, request: Request, *args: Any, **kwargs: Any
    ) -> dict[str, Any]:
        if request.state.action == RequestAction.LIST:
            return {"id": obj.id, "summary": await self.summarize_row(request, obj)}
        return await super().serialize(obj, request, *args, **kwargs)

    async def find_by_pk(self, request: Request, pk: Any) -> Any:
        # PostgreSQL raises an error for a NUL character instead of finding no row.
        return None if "\x00" in str(pk) else await super().find_by_pk(request, pk)

    def list_edited_values(self, row: Any) -> list[object]:
        column_names = inspect(self.model_class).column_attrs.keys()
        return [
            str(getattr(row, field.name)) for field in self.fields if field.name in column_names
        ]

    def compute_revision(self, row: Base) -> str:
        """Returns a hash of the values that the form edits. The form submits it back."""
        return hashlib.sha256(ascii(self.list_edited_values(row)).encode()).hexdigest()

    async def convert_values(
        self, request: Request, form_values: dict[str, Any], row: Any | None
    ) -> dict[str, Any]:
        """Returns the attribute values for `row`, which is None when a row is being created."""
        return {
            field.name: field.convert_value(form_values[field.name])
            if field.is_shown(form_values)
            else None
            for field in self.fields
            if isinstance(field, FormField)
        }

    async def validate_fields(
        self, request: Request, data: dict[str, Any], exclude: Collection[str] = ()
    ) -> None:
        # A refused form carries its revision on, so that correcting a field hides no conflict.
        request.state.form_revision = (await request.form()).get("revision")
        await super().validate_fields(request, data, exclude)

    async def create(self, request: Request, data: dict[str, Any]) -> Any:
        return await super().create(request, await self.convert_values(request, data, None))

    async def edit(self, request: Request, pk: Any, data: dict[str, Any]) -> Any:
        row = await self.find_by_pk(request, pk)
        if request.state.form_revision not in (None, self.compute_revision(row)):
            # The form is shown again with the current revision, so that a second save succeeds.
            request.state.form_revision = None
            raise FormValidationError({"revision": CONFLICT_MESSAGE})
        return await super().edit(request, pk, await self.convert_values(request, data, row))

    async def after_create_committed(self, request: Request, obj: Any) -> None:
        await self.clean_up_media(request)

    async def after_edit_committed(self, request: Request, obj: Any) -> None:
        await self.clean_up_media(request)

    async def after_delete_committed(self, request: Request, obj: Any) -> None:
        await self.clean_up_media(request)

    async def clean_up_media(self, request: Request) -> None:
        await delete_unused_media(
            get_session_factory(request), get_settings(request).media_directory
        )


class SingletonView(ContentView):
    """A table with one row. The menu opens its form directly."""

    is_singleton = True

    def get_row_title(self, row: Any) -> str:
        return self.menu_label

    async def find_by_pk(self, request: Request, pk: Any) -> Any:
        return await get_database(request).get_one(self.model_class, SINGLETON_ID)
