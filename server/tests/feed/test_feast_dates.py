from datetime import date

import pytest

from lampada.feed.enums import CalendarStyle, FeastRule
from lampada.feed.feast_dates import compute_pascha, find_next_date
from lampada.feed.models import Feast

JULIAN, REVISED_JULIAN = CalendarStyle.JULIAN, CalendarStyle.REVISED_JULIAN


@pytest.mark.parametrize(
    "pascha", [date(2023, 4, 16), date(2024, 5, 5), date(2025, 4, 20), date(2027, 5, 2)]
)
def test_computes_pascha(pascha):
    assert compute_pascha(pascha.year) == pascha


@pytest.mark.parametrize(
    ("style", "month", "day", "today", "expected_date"),
    [
        pytest.param(JULIAN, 12, 25, date(2027, 1, 2), date(2027, 1, 7), id="previous church year"),
        pytest.param(JULIAN, 12, 25, date(2027, 1, 7), date(2027, 1, 7), id="today"),
        pytest.param(JULIAN, 12, 25, date(2027, 1, 8), date(2028, 1, 7), id="passed"),
        pytest.param(
            REVISED_JULIAN, 12, 25, date(2027, 1, 2), date(2027, 12, 25), id="new calendar"
        ),
        pytest.param(JULIAN, 2, 29, date(2028, 1, 1), date(2028, 3, 13), id="leap day"),
        pytest.param(JULIAN, 2, 29, date(2027, 1, 1), date(2027, 3, 13), id="no leap day"),
    ],
)
def test_finds_the_next_fixed_feast(style, month, day, today, expected_date):
    feast = Feast(rule=FeastRule.FIXED, month=month, day=day)

    assert find_next_date(feast, style, today).civil == expected_date


def test_finds_the_next_movable_feast_in_both_styles():
    pentecost = Feast(rule=FeastRule.EASTER_OFFSET, offset_days=49)

    next_date = find_next_date(pentecost, JULIAN, date(2024, 7, 1))

    assert (next_date.civil, next_date.old_style) == (date(2025, 6, 8), date(2025, 5, 26))
