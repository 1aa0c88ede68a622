"""When a feast next falls. The app computes the same dates on its own."""

import calendar
from dataclasses import dataclass
from datetime import date, timedelta

from lampada.feed.enums import CalendarStyle, FeastRule
from lampada.feed.models import Feast

# From March 1900 to February 2100 the two calendars share their leap years and differ by 13 days.
JULIAN_LAG = timedelta(days=13)
LEAP_YEAR = 2024


@dataclass(frozen=True)
class FeastDate:
    civil: date

    @property
    def old_style(self) -> date:
        return self.civil - JULIAN_LAG


def count_days_in_month(month: int, year: int = LEAP_YEAR) -> int:
    return calendar.monthrange(year, month)[1]


def compute_pascha(year: int) -> date:
    """Returns the civil date of Pascha by the Julian computus."""
    full_moon_offset = (19 * (year % 19) + 15) % 30
    sunday_offset = (2 * (year % 4) + 4 * (year % 7) - full_moon_offset + 34) % 7
    return date(year, 3, 22) + timedelta(days=full_moon_offset + sunday_offset) + JULIAN_LAG


def compute_civil_date(feast: Feast, style: CalendarStyle, year: int) -> date:
    """Returns the feast's date in the church year `year`."""
    if feast.rule == FeastRule.EASTER_OFFSET:
        return compute_pascha(year) + timedelta(days=feast.offset_days or 0)
    if feast.month is None or feast.day is None:
        raise ValueError("a fixed feast requires month and day")
    # A feast of 29 February is kept on 28 February in common years.
    church_date = date(year, feast.month, min(feast.day, count_days_in_month(feast.month, year)))
    return church_date + JULIAN_LAG if style == CalendarStyle.JULIAN else church_date


def find_next_date(feast: Feast, style: CalendarStyle, today: date) -> FeastDate:
    # A church date can fall in the previous or the next civil year.
    dates = (
        compute_civil_date(feast, style, year) for year in range(today.year - 1, today.year + 3)
    )
    return FeastDate(min(candidate for candidate in dates if candidate >= today))
