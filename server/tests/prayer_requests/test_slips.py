from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

from lampada.prayer_requests.reading_period import get_today
from lampada.prayer_requests.slips import build_slips
from tests.builders import build_prayer_request

TIME_ZONE = ZoneInfo("UTC")


def test_puts_ten_names_on_a_slip():
    requests = [build_prayer_request(names=[f"Name {index}" for index in range(8)])] * 3

    assert [len(slip.names) for slip in build_slips(requests, TIME_ZONE)] == [10, 10, 4]


def test_groups_by_service_and_keeps_kinds_apart():
    requests = [
        build_prayer_request(names=["Anna"], service_type="Liturgy", kind="repose"),
        build_prayer_request(names=["John"], service_type="Moleben", kind="health"),
        build_prayer_request(names=["Olga"], service_type="Liturgy", kind="health"),
        build_prayer_request(names=["Paul"], service_type="Liturgy", kind="repose"),
    ]

    slips = build_slips(requests, TIME_ZONE)

    assert [slip.names for slip in slips] == [["Olga"], ["Anna", "Paul"], ["John"]]


def test_keeps_the_same_name_from_two_requests():
    requests = [build_prayer_request(names=["Anna"]), build_prayer_request(names=["Anna"])]

    assert build_slips(requests, TIME_ZONE)[0].names == ["Anna", "Anna"]


def test_new_slip_runs_from_today():
    [slip] = build_slips([build_prayer_request(duration_days=40)], TIME_ZONE)

    assert slip.last_day == get_today(TIME_ZONE) + timedelta(days=40)


def test_reprinted_slip_keeps_its_last_day():
    request = build_prayer_request(duration_days=40, printed_at=datetime(2026, 1, 1, tzinfo=UTC))

    assert build_slips([request], TIME_ZONE)[0].last_day == date(2026, 2, 10)
