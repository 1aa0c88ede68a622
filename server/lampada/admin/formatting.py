"""Text for the editor's pages. Each function is also a Jinja filter of the same name."""

from datetime import date


def format_date(value: date) -> str:
    return f"{value.day} {value:%B %Y}"


def format_count(count: int, singular_noun: str) -> str:
    return f"{count} {singular_noun}{'' if count == 1 else 's'}"


def format_duration(duration_sec: int) -> str:
    minutes, seconds = divmod(duration_sec, 60)
    hours, minutes = divmod(minutes, 60)
    return f"{hours}:{minutes:02}:{seconds:02}" if hours else f"{minutes}:{seconds:02}"
