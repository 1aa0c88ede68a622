from typing import Any, ClassVar

from sqlalchemy import func, select
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response
from starlette_admin import row_action
from starlette_admin.flash import flash

from lampada.admin.content.base import ContentView
from lampada.admin.context import get_database


class OrderedListView(ContentView):
    """A table whose rows the editor adds, deletes and orders."""

    add_label: ClassVar[str]
    empty_message: ClassVar[str]
    deletion_warning: ClassVar[str] = "It disappears from the app. This cannot be undone."
    # Rows are ordered among those with the same value in this column.
    group_column_name: ClassVar[str | None] = None

    row_actions: Any = ("move_up", "move_down", "delete")
    fields_default_sort: Any = ("position",)

    def can_create(self, request: Request) -> bool:
        return True

    def can_delete(self, request: Request) -> bool:
        return True

    async def before_create(self, request: Request, data: dict[str, Any], obj: Any) -> None:
        last_position = await get_database(request).scalar(select(func.max(self.model.position)))
        obj.position = (last_position or 0) + 1

    @row_action(name="move_up", text="Move up", custom_response=True)
    async def move_row_up(self, request: Request, pk: str) -> Response:
        return await self.move_row(request, pk, -1)

    @row_action(name="move_down", text="Move down", custom_response=True)
    async def move_row_down(self, request: Request, pk: str) -> Response:
        return await self.move_row(request, pk, 1)

    # Replaces the library's action of this name, which answers with JSON for its own script.
    @row_action(name="delete", text="Delete", custom_response=True)
    async def row_action_3_delete(self, request: Request, pk: str) -> Response:
        if row := await self.find_by_pk(request, pk):
            await self.delete(request, [pk])
            flash(request, f"“{self.get_row_title(row)}” was deleted.", "success")
        return RedirectResponse(request.url_for("admin:list", key=self.key), 303)

    async def move_row(self, request: Request, pk: str, step: int) -> Response:
        if row := await self.find_by_pk(request, pk):
            query = select(self.model).order_by(self.model.position, self.model.id)
            if self.group_column_name:
                group_value = getattr(row, self.group_column_name)
                query = query.filter_by(**{self.group_column_name: group_value})
            siblings = list(await get_database(request).scalars(query))
            index = siblings.index(row)
            siblings.insert(max(0, index + step), siblings.pop(index))
            for position, sibling in enumerate(siblings):
                sibling.position = position
        list_url = request.url_for("admin:list", key=self.key)
        return RedirectResponse(list_url.replace(fragment=f"row-{pk}"), 303)
