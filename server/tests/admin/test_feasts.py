from datetime import date

import pytest

from lampada.admin.content import feasts
from tests.admin.browser import list_field_errors


@pytest.fixture(autouse=True)
def _fix_today(monkeypatch):
    monkeypatch.setattr(feasts, "get_monastery_today", lambda request: date(2027, 1, 11))


def build_form(**overrides):
    return {"title": "Protection", "rule": "fixed", "day": "1", "month": "10", **overrides}


async def test_publishes_a_fixed_feast(editor, fetch_feed):
    await editor.submit_form("feasts/create", **build_form(remind="on", offset_days="ignored"))

    [feast] = (await fetch_feed())["feasts"]
    assert (feast["month"], feast["day"], feast["offsetDays"], feast["remind"]) == (
        10,
        1,
        None,
        True,
    )


@pytest.mark.parametrize(("text", "expected_offset"), [("0", 0), ("+49", 49), ("\u22127", -7)])
async def test_publishes_a_movable_feast(editor, fetch_feed, text, expected_offset):
    await editor.submit_form("feasts/create", **build_form(rule="easter_offset", offset_days=text))

    [feast] = (await fetch_feed())["feasts"]
    assert (feast["month"], feast["day"], feast["offsetDays"]) == (None, None, expected_offset)


async def test_refuses_31_february(editor):
    response = await editor.submit_form("feasts/create", **build_form(day="31", month="2"))

    assert list_field_errors(response) == ["There is no 31 February."]


async def test_accepts_29_february(editor):
    response = await editor.submit_form("feasts/create", **build_form(day="29", month="2"))

    assert response.status_code == 303


async def test_list_shows_the_next_civil_and_old_style_date(editor):
    await editor.submit_form("feasts/create", **build_form())

    page = await editor.get_page("feasts/list")

    assert "Thursday, 14 October 2027 (1 October old style)" in page.text


@pytest.mark.parametrize(
    ("overrides", "expected_text"),
    [
        ({"rule": "easter_offset", "offset_days": "0"}, "Sunday, 2 May 2027 (19 April old style)"),
        ({"day": "31", "month": "4"}, "There is no 31 April."),
        ({"day": "x"}, "Enter a whole number from 1 to 31."),
        ({"month": ""}, "Shown here once the date is filled in."),
    ],
)
async def test_previews_the_date_before_saving(editor, overrides, expected_text):
    response = await editor.submit_form("previews/feast", **build_form(**overrides))

    assert response.text == expected_text
