import calendar
from typing import Any

from starlette.requests import Request
from starlette_admin import BaseField
from starlette_admin.exceptions import FormValidationError

from lampada.admin.content.base import RowSummary
from lampada.admin.content.ordered_list import OrderedListView
from lampada.admin.context import get_database, get_monastery_today
from lampada.admin.formatting import format_date
from lampada.admin.forms.fields import NumberField, RadioField, SelectField, SwitchField, TextField
from lampada.database import SINGLETON_ID
from lampada.feed.enums import FeastRule
from lampada.feed.feast_dates import count_days_in_month, find_next_date
from lampada.feed.models import Feast, Monastery

MONTH_LABELS = {month: calendar.month_name[month] for month in range(1, 13)}

DATE_FIELDS = (
    RadioField(
        "rule",
        "When it is kept",
        choices={
            FeastRule.FIXED: "On the same date every year",
            FeastRule.EASTER_OFFSET: "A number of days before or after Pascha",
        },
        default=FeastRule.FIXED,
    ),
    NumberField("day", "Day", minimum=1, maximum=31, shown_when=("rule", FeastRule.FIXED)),
    SelectField(
        "month",
        "Month",
        choices=MONTH_LABELS,
        required=True,
        shown_when=("rule", FeastRule.FIXED),
        help_text=(
            "Give the church date. On the old calendar that is the old-style date: "
            "25 December for the Nativity."
        ),
    ),
    NumberField(
        "offset_days",
        "Days from Pascha",
        minimum=-100,
        maximum=250,
        shown_when=("rule", FeastRule.EASTER_OFFSET),
        help_text="Pentecost is 49. Use a minus for days before Pascha: Palm Sunday is -7.",
    ),
)


def check_day_exists(month: int | None, day: int | None) -> None:
    if month and day and day > count_days_in_month(month):
        raise FormValidationError({"day": f"There is no {day} {MONTH_LABELS[month]}."})


async def describe_next_date(request: Request, feast: Feast) -> str:
    monastery = await get_database(request).get_one(Monastery, SINGLETON_ID)
    next_date = find_next_date(feast, monastery.calendar_style, get_monastery_today(request))
    civil, old_style = next_date.civil, next_date.old_style
    return f"{civil:%A}, {format_date(civil)} ({old_style.day} {old_style:%B} old style)"


class FeastView(OrderedListView):
    model_class = Feast
    key = "feasts"
    menu_label = "Feasts"
    icon = "fa-solid fa-calendar-days"
    description = "The monastery’s own feast days. The app already knows those of the whole Church."
    add_label = "Add a feast"
    empty_message = "No feasts yet. Start with the patronal feast."
    # The app sorts feasts by date.
    row_actions = ("delete",)
    fields_default_sort = ("month", "day", "offset_days")
    fields = (
        TextField("title", "Name of the feast", required=True),
        *DATE_FIELDS,
        BaseField(
            "next_date", "Next date", read_only=True, form_template="fields/feast_preview.html"
        ),
        SwitchField(
            "remind",
            "Reminder",
            switch_label="Remind people on the day, unless they turn it off",
            default=True,
        ),
    )

    async def summarize_row(self, request: Request, row: Feast) -> RowSummary:
        group = "Fixed feasts" if row.rule == FeastRule.FIXED else "Movable feasts"
        return RowSummary(row.title, f"Next: {await describe_next_date(request, row)}", group=group)

    async def validate(self, request: Request, data: dict[str, Any]) -> None:
        check_day_exists(data["month"], data["day"])
