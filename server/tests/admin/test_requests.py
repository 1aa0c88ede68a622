import re
from datetime import UTC, datetime, timedelta

import pytest

from lampada.prayer_requests.models import DeliveryState, PrayerRequest
from lampada.prayer_requests.outbox import Outbox
from tests.admin.browser import get_input_value
from tests.builders import build_prayer_request, insert_rows, list_rows

FAILED_DELIVERY = {"delivery_state": DeliveryState.FAILED, "last_error": "550 No such mailbox"}


def list_shown_names(page):
    return re.findall(r'<li dir="auto">(.*?)</li>', page.text)


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({"kind": "", "service_type": "", "status": ""}, ["John", "Anna"]),
        ({"kind": "repose"}, ["John"]),
        ({"service_type": "Moleben"}, ["Anna"]),
        ({"received_from": "2026-03-02"}, ["John"]),
        ({"received_until": "2026-03-01"}, ["Anna"]),
        ({"status": "mail_failing"}, ["John"]),
    ],
)
async def test_filters_the_inbox(editor, database, query, expected_names):
    await insert_rows(
        database,
        build_prayer_request(names=["Anna"], received_at=datetime(2026, 3, 1, 23, 59, tzinfo=UTC)),
        build_prayer_request(
            names=["John"], kind="repose", service_type="Panikhida", **FAILED_DELIVERY
        ),
    )

    assert list_shown_names(await editor.get_page("requests", **query)) == expected_names


async def test_pages_the_inbox(editor, database):
    await insert_rows(database, *(build_prayer_request(names=[str(index)]) for index in range(51)))

    assert list_shown_names(await editor.get_page("requests", page=2)) == ["0"]


@pytest.mark.parametrize(
    "query", [{"received_from": "soon"}, {"id": "9" * 30}, {"service_type": "\x00"}]
)
async def test_refuses_an_invalid_filter(editor, query):
    assert (await editor.get_page("requests", **query)).status_code == 400


@pytest.mark.parametrize("path", ["", "requests", "slips", "today"])
async def test_user_text_stays_text(editor, database, path):
    markup = '"><img src=x>{{7*7}}'
    fields = {"names": [markup], "service_type": markup, "note": markup, "last_error": markup}
    await insert_rows(database, build_prayer_request(**fields, duration_days=None))

    page = await editor.get_page(path)

    assert "&#34;&gt;&lt;img src=x&gt;{{7*7}}" in page.text
    assert "<img src=x>" not in page.text


@pytest.mark.parametrize("path", ["requests/resend", "requests/resend-failing"])
async def test_resend_mails_a_failed_request(editor, app, database, mailer, settings, path):
    request = build_prayer_request(**FAILED_DELIVERY)
    await insert_rows(database, request)

    await editor.submit_form(path, request_id=request.id)
    await Outbox(app.state.session_factory, mailer, settings).deliver_due_requests()

    assert len(mailer.messages) == 1


async def test_sets_the_duration_of_an_unknown_type(editor, database):
    await insert_rows(database, build_prayer_request(service_type="Psalter", duration_days=None))

    await editor.submit_form("requests/duration", service_type="Psalter", duration_days="180")

    assert (await list_rows(database, PrayerRequest))[0].duration_days == 180


async def test_deletes_only_the_chosen_request(editor, database):
    deleted, kept = build_prayer_request(), build_prayer_request()
    await insert_rows(database, deleted, kept)

    await editor.submit_form("requests/delete", request_id=deleted.id)

    assert await list_rows(database, PrayerRequest) == [kept]


async def test_marking_printed_leaves_a_request_that_arrived_meanwhile(editor, database):
    await insert_rows(database, build_prayer_request(names=["Anna"]))
    request_ids = get_input_value(await editor.get_page("slips"), "request_ids")
    await insert_rows(database, build_prayer_request(names=["John"]))

    await editor.submit_form("slips/printed", request_ids=request_ids)

    assert list_shown_names(await editor.get_page("slips")) == ["John"]


async def test_marking_again_keeps_the_first_printing_time(editor, database):
    first_printed_at = datetime(2026, 3, 1, tzinfo=UTC)
    request = build_prayer_request(printed_at=first_printed_at)
    await insert_rows(database, request)

    await editor.submit_form("slips/printed", request_ids=f"[{request.id}]")

    assert (await list_rows(database, PrayerRequest))[0].printed_at == first_printed_at


async def test_reprints_one_request(editor, database):
    printed = build_prayer_request(names=["Anna"], printed_at=datetime.now(UTC))
    await insert_rows(database, printed, build_prayer_request(names=["John"]))

    assert list_shown_names(await editor.get_page("slips", id=printed.id)) == ["Anna"]


async def test_today_lists_only_running_commemorations(editor, database):
    last_week = datetime.now(UTC) - timedelta(days=7)
    await insert_rows(
        database,
        build_prayer_request(names=["Anna"], duration_days=40, printed_at=last_week),
        build_prayer_request(names=["John"], duration_days=1, printed_at=last_week),
    )

    assert list_shown_names(await editor.get_page("today")) == ["Anna"]
