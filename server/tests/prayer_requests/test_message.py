from datetime import UTC, datetime
from zoneinfo import ZoneInfo

from lampada.prayer_requests.message import build_message
from tests.builders import build_prayer_request


def test_numbers_names_one_to_a_line(settings):
    message = build_message(build_prayer_request(names=["Анна", "John"]), settings)

    assert "For the health of:\n\n1. Анна\n2. John\n" in message.get_content()


def test_keeps_user_text_out_of_the_headers(settings):
    request = build_prayer_request(names=["USERTEXT"], service_type="USERTEXT", note="USERTEXT")

    message = build_message(request, settings)

    assert not any("USERTEXT" in value for value in message.values())


def test_sends_markup_as_plain_text(settings):
    message = build_message(build_prayer_request(names=["<b>Anna</b>"]), settings)

    assert message.get_content_type() == "text/plain"
    assert "1. <b>Anna</b>" in message.get_content()


def test_quotes_every_line_of_the_note(settings):
    message = build_message(build_prayer_request(note="Thanks\n2. Peter"), settings)

    assert message.get_content().endswith("Note:\n> Thanks\n> 2. Peter\n")


def test_encodes_non_ascii_names_for_7_bit_servers(settings):
    message = build_message(build_prayer_request(names=["Анна"]), settings)

    assert message.as_bytes().isascii()


def test_shows_the_arrival_in_the_monastery_time_zone(settings):
    settings.time_zone = ZoneInfo("Europe/Athens")
    request = build_prayer_request(received_at=datetime(2026, 1, 6, 23, 30, tzinfo=UTC))

    assert "Received: 7 January 2026, 01:30 EET" in build_message(request, settings).get_content()
