from typing import Any

from sqlalchemy import select
from starlette.requests import Request
from starlette_admin.exceptions import FormValidationError

from lampada.admin.content.base import RowSummary
from lampada.admin.content.ordered_list import OrderedListView
from lampada.admin.context import get_database
from lampada.admin.formatting import format_count
from lampada.admin.forms.fields import CheckboxesField, NumberField, TextField
from lampada.feed.models import RequestType
from lampada.prayer_requests.inbox import MAX_DURATION_DAYS, assign_duration
from lampada.prayer_requests.models import RequestKind
from lampada.prayer_requests.schemas import MAX_SERVICE_TYPE_LENGTH

KIND_LABELS: dict[str, str] = {
    RequestKind.HEALTH: "The living (health)",
    RequestKind.REPOSE: "The departed (repose)",
}


class RequestTypeView(OrderedListView):
    model_class = RequestType
    key = "request-types"
    menu_label = "Request types"
    icon = "fa-solid fa-list-check"
    description = "The services that people can ask for, in the order in which the app offers them."
    add_label = "Add a request type"
    empty_message = (
        "No request types yet. Common ones are a single prayer, forty days and one year."
    )
    deletion_warning = "The app stops offering it. Requests already received are kept."
    fields = (
        TextField(
            "name",
            "Name",
            required=True,
            max_length=MAX_SERVICE_TYPE_LENGTH,
            placeholder="Forty days",
        ),
        CheckboxesField(
            "kinds", "Who it is for", choices=KIND_LABELS, required=True, default=list(KIND_LABELS)
        ),
        NumberField(
            "duration_days",
            "For how many days the names are read",
            minimum=1,
            maximum=MAX_DURATION_DAYS,
            help_text="1 for a single service. A change applies only to later requests.",
        ),
        TextField(
            "description",
            "Explanation",
            row_count=3,
            max_length=300,
            help_text="A sentence that people see when they choose.",
        ),
    )

    def get_row_title(self, row: RequestType) -> str:
        return row.name

    async def summarize_row(self, request: Request, row: RequestType) -> RowSummary:
        detail = f"For {' and '.join(row.kinds)} · {format_count(row.duration_days, 'day')}"
        return RowSummary(row.name, detail)

    async def convert_values(
        self, request: Request, form_values: dict[str, Any], row: RequestType | None
    ) -> dict[str, Any]:
        values = await super().convert_values(request, form_values, row)
        for other_type in await get_database(request).scalars(select(RequestType)):
            if other_type is not row and other_type.name.casefold() == values["name"].casefold():
                raise FormValidationError(
                    {"name": "There is already a request type with this name."}
                )
        return values

    async def after_create(self, request: Request, obj: RequestType) -> None:
        await assign_duration(get_database(request), obj.name, obj.duration_days)

    async def after_edit(self, request: Request, obj: RequestType) -> None:
        await assign_duration(get_database(request), obj.name, obj.duration_days)
