from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from typing import Any

from starlette.datastructures import FormData
from starlette.requests import Request
from starlette_admin import BaseField

from lampada.prayer_requests.schemas import CONTROL_CHARACTER, normalize_text


def clean_text(raw_value: object, *, is_multiline: bool = False) -> str:
    text = CONTROL_CHARACTER.sub(" ", str(normalize_text(raw_value or ""))).strip()
    return text if is_multiline else " ".join(text.split())


@dataclass
class FormField(BaseField):
    """A field that keeps what was typed, so that a refused form is shown again unchanged."""

    required_message: str = "Fill this in."
    # A group of inputs is rendered as a fieldset with a legend instead of a label.
    is_group: bool = False
    # An (input name, value) pair: the field is shown only while that input has that value.
    shown_when: tuple[str, str] | None = None

    def convert_value(self, value: Any) -> Any:
        """Returns what to store for the typed `value`, or raises ValueError."""
        return value

    async def parse_form_data(self, request: Request, form_data: FormData) -> Any:
        return clean_text(form_data.get(self.id))

    async def validate(self, request: Request, value: Any, form_values: dict[str, Any]) -> None:
        if not self.is_shown(form_values):
            return
        if self.required and not value:
            raise ValueError(self.required_message)
        self.convert_value(value)

    def is_shown(self, form_values: Mapping[str, Any]) -> bool:
        return self.shown_when is None or form_values[self.shown_when[0]] == self.shown_when[1]


@dataclass
class TextField(FormField):
    form_template: str = "fields/text.html"
    max_length: int = 120
    # More than one row makes it a text area.
    row_count: int = 1
    input_mode: str = "text"
    placeholder: str = ""
    parse_text: Callable[[str], str] = str

    async def parse_form_data(self, request: Request, form_data: FormData) -> str:
        return clean_text(form_data.get(self.id), is_multiline=self.row_count > 1)

    def convert_value(self, value: str) -> str:
        if len(value) > self.max_length:
            raise ValueError(
                f"This has {len(value)} characters, and the limit is {self.max_length}."
            )
        return self.parse_text(value) if value else ""


@dataclass
class NumberField(FormField):
    form_template: str = "fields/number.html"
    required: bool | None = True
    minimum: int = 0
    maximum: int = 0

    def convert_value(self, value: str) -> int:
        message = f"Enter a whole number from {self.minimum} to {self.maximum}."
        try:
            number = int(value.replace("\N{MINUS SIGN}", "-"))
        except ValueError:
            raise ValueError(message) from None
        if not self.minimum <= number <= self.maximum:
            raise ValueError(message)
        return number


@dataclass
class SelectField(FormField):
    """One of `choices`, which maps each stored value to its label."""

    form_template: str = "fields/select.html"
    required_message: str = "Choose one."
    choices: Mapping[Any, str] = field(default_factory=dict)
    empty_label: str = "Choose…"

    def convert_value(self, value: str) -> Any:
        choices_by_text = {"": None} | {str(choice): choice for choice in self.choices}
        if value not in choices_by_text:
            raise ValueError(self.required_message)
        return choices_by_text[value]


@dataclass
class RadioField(SelectField):
    form_template: str = "fields/radio.html"
    required: bool | None = True
    is_group: bool = True


@dataclass
class CheckboxesField(FormField):
    form_template: str = "fields/checkboxes.html"
    required_message: str = "Tick at least one."
    is_group: bool = True
    choices: Mapping[str, str] = field(default_factory=dict)

    async def parse_form_data(self, request: Request, form_data: FormData) -> list[str]:
        return [str(choice) for choice in self.choices if choice in form_data.getlist(self.id)]


@dataclass
class SwitchField(FormField):
    form_template: str = "fields/switch.html"
    is_group: bool = True
    switch_label: str = ""

    async def parse_form_data(self, request: Request, form_data: FormData) -> bool:
        return self.id in form_data
