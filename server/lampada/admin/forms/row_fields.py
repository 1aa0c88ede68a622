"""Lists that the editor types as rows of text inputs."""

from dataclasses import dataclass, field
from itertools import zip_longest
from typing import Any

from starlette.datastructures import FormData
from starlette.requests import Request

from lampada.admin.forms.fields import FormField, TextField, clean_text

SCHEDULE_COLUMN_SEPARATOR = "|"

Row = dict[str, str]


@dataclass
class RowsField(FormField):
    """Stores one mapping from column name to text per row. Empty rows are dropped."""

    form_template: str = "fields/rows.html"
    is_group: bool = True
    columns: list[TextField] = field(default_factory=list)
    add_label: str = ""

    async def parse_form_data(self, request: Request, form_data: FormData) -> list[Row]:
        inputs = [form_data.getlist(f"{self.id}.{column.name}") for column in self.columns]
        rows = (self.build_row(list(cells)) for cells in zip_longest(*inputs))
        return [row for row in rows if any(row.values())]

    def build_row(self, cells: list[Any]) -> Row:
        return {column.name: clean_text(cell) for column, cell in zip_longest(self.columns, cells)}

    def convert_value(self, value: list[Row]) -> Any:
        return [self.convert_row(row) for row in value]

    def check_row(self, row: Row) -> None:
        for column in self.columns:
            if column.required and not row[column.name]:
                raise ValueError(f"Fill in “{column.label}” too.")

    def convert_row(self, row: Row) -> Row:
        row_name = next(filter(None, row.values()))[:40]
        try:
            self.check_row(row)
            return {column.name: column.convert_value(row[column.name]) for column in self.columns}
        except ValueError as error:
            raise ValueError(f"“{row_name}”: {error}") from None


@dataclass
class TextListField(RowsField):
    """Has one column and stores a list of strings."""

    async def serialize_value(self, request: Request, value: list[str]) -> list[Row]:
        return [self.build_row([text]) for text in value]

    def convert_value(self, value: list[Row]) -> list[str]:
        return [row[self.columns[0].name] for row in super().convert_value(value)]


@dataclass
class ScheduleField(RowsField):
    """Stores the feed's schedule text: one line per row, with separators between its cells."""

    async def serialize_value(self, request: Request, value: str) -> list[Row]:
        return [
            self.build_row(line.split(SCHEDULE_COLUMN_SEPARATOR, len(self.columns) - 1))
            for line in value.splitlines()
        ]

    def check_row(self, row: Row) -> None:
        """Refuses a row that the app would show as plain text with its separators."""
        super().check_row(row)
        if any(SCHEDULE_COLUMN_SEPARATOR in cell for cell in row.values()):
            raise ValueError(f"“{SCHEDULE_COLUMN_SEPARATOR}” cannot be used here. Write a comma.")
        if row["days"] and not row["time"]:
            raise ValueError("Fill in “Time” too, such as “09:00” or “After Vespers”.")

    def convert_value(self, value: list[Row]) -> str:
        separator = f" {SCHEDULE_COLUMN_SEPARATOR} "
        lines = (separator.join(row.values()) for row in super().convert_value(value))
        return "\n".join(line.rstrip(separator) for line in lines)
