import re
import unicodedata
from typing import Annotated

from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel

from lampada.prayer_requests.models import RequestKind

MAX_NAME_COUNT = 20
MAX_NAME_LENGTH = 40
MAX_SERVICE_TYPE_LENGTH = 80
MAX_NOTE_LENGTH = 300

# The Unicode category Cc, except tab and line feed.
CONTROL_CHARACTER = re.compile(r"[\x00-\x08\x0b-\x1f\x7f-\x9f]")
TAB_OR_LINE_BREAK = re.compile(r"[\t\n\u2028\u2029]")


def normalize_text(value: object) -> object:
    """Applies NFC and trims, so that length limits count the code points that are stored."""
    if not isinstance(value, str):
        return value
    return unicodedata.normalize("NFC", re.sub(r"\r\n?", "\n", value)).strip()


def reject_control_characters(text: str) -> str:
    if CONTROL_CHARACTER.search(text):
        raise ValueError("must not contain control characters")
    return text


def reject_line_breaks(text: str) -> str:
    if TAB_OR_LINE_BREAK.search(text):
        raise ValueError("must not contain tabs or line breaks")
    return text


def remove_duplicate_names(names: list[str]) -> list[str]:
    names_by_key: dict[str, str] = {}
    for name in names:
        names_by_key.setdefault(name.casefold(), name)
    return list(names_by_key.values())


Name = Annotated[
    str,
    Field(min_length=1, max_length=MAX_NAME_LENGTH),
    BeforeValidator(normalize_text),
    AfterValidator(reject_control_characters),
    AfterValidator(reject_line_breaks),
]
ServiceType = Annotated[
    str,
    Field(min_length=1, max_length=MAX_SERVICE_TYPE_LENGTH),
    BeforeValidator(normalize_text),
    AfterValidator(reject_control_characters),
    AfterValidator(reject_line_breaks),
]
Note = Annotated[
    str,
    Field(max_length=MAX_NOTE_LENGTH),
    BeforeValidator(normalize_text),
    AfterValidator(reject_control_characters),
]


class PrayerRequestCreate(BaseModel):
    """Lengths count code points after NFC and trimming. Duplicate names are removed."""

    model_config = ConfigDict(alias_generator=to_camel, extra="forbid")

    kind: RequestKind
    names: Annotated[
        list[Name],
        Field(min_length=1, max_length=MAX_NAME_COUNT),
        AfterValidator(remove_duplicate_names),
    ]
    service_type: ServiceType
    note: Note = ""
