from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy import select

from lampada.prayer_requests.models import PrayerRequest
from lampada.prayer_requests.outbox import Outbox
from lampada.prayer_requests.reading_period import (
    build_last_day_clause,
    compute_last_day,
    erase_expired_requests,
    list_running_requests,
)
from tests.builders import build_prayer_request, insert_rows, list_rows


def subtract_days(day_count):
    return datetime.now(UTC) - timedelta(days=day_count)


@pytest.fixture
def run_erasure(app, database, settings):
    async def insert_and_erase(**request_fields):
        defaults = {"duration_days": 40, "note": "A note", "received_at": subtract_days(1000)}
        await insert_rows(database, build_prayer_request(**defaults | request_fields))
        await erase_expired_requests(app.state.session_factory, settings)
        return (await list_rows(database, PrayerRequest))[0]

    return insert_and_erase


@pytest.mark.parametrize("start_field", ["delivered_at", "printed_at"])
async def test_erases_names_and_note_after_the_retention_period(run_erasure, start_field):
    request = await run_erasure(**{start_field: subtract_days(71)})

    assert (request.names, request.note) == ([], "")


@pytest.mark.parametrize(
    "request_fields",
    [
        pytest.param({"delivered_at": subtract_days(69)}, id="within the retention period"),
        pytest.param({}, id="neither delivered nor printed"),
        pytest.param(
            {"delivered_at": subtract_days(999), "duration_days": None}, id="unknown type"
        ),
        pytest.param(
            {"delivered_at": subtract_days(999), "printed_at": subtract_days(1)}, id="printed late"
        ),
    ],
)
async def test_keeps_names(run_erasure, request_fields):
    request = await run_erasure(**request_fields)

    assert request.names == ["Anna"]


async def test_keeps_names_on_the_last_day_of_the_retention_period(run_erasure):
    request = await run_erasure(delivered_at=subtract_days(70))

    assert request.names == ["Anna"]


async def test_retention_period_is_configurable(run_erasure, settings):
    settings.retention_days = 0

    request = await run_erasure(delivered_at=subtract_days(41))

    assert request.names == []


async def test_does_not_mail_an_erased_request(run_erasure, app, mailer, settings):
    await run_erasure(printed_at=subtract_days(71))

    await Outbox(app.state.session_factory, mailer, settings).deliver_due_requests()

    assert mailer.messages == []


async def test_lists_requests_until_their_last_day(database, settings):
    await insert_rows(
        database,
        build_prayer_request(names=["Last day"], duration_days=40, printed_at=subtract_days(40)),
        build_prayer_request(names=["Ended"], duration_days=40, printed_at=subtract_days(41)),
        build_prayer_request(names=["Not started"], received_at=subtract_days(99)),
        build_prayer_request(names=["Unknown"], duration_days=None, printed_at=subtract_days(99)),
    )

    requests = await list_running_requests(database, settings.time_zone)

    assert [request.names[0] for request in requests] == ["Last day", "Not started", "Unknown"]


async def test_python_and_sql_count_days_in_the_monastery_time_zone(database):
    time_zone = ZoneInfo("Asia/Tokyo")
    request = build_prayer_request(delivered_at=datetime(2026, 1, 1, 20, tzinfo=UTC))
    await insert_rows(database, request)

    sql_last_day = await database.scalar(select(build_last_day_clause(time_zone)))

    assert str(sql_last_day) == str(compute_last_day(request, time_zone)) == "2026-01-03"
