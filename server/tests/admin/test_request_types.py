import pytest

from lampada.prayer_requests.models import PrayerRequest
from tests.admin.browser import get_input_value, list_field_errors
from tests.builders import build_prayer_request, build_request_type, insert_rows, list_rows


def build_form(**overrides):
    return {"name": "Moleben", "kinds": ["health"], "duration_days": "1", **overrides}


async def test_publishes_kinds_and_description(editor, fetch_feed):
    await editor.submit_form("request-types/create", **build_form(description="A short service."))

    assert (await fetch_feed())["requestTypeDetails"] == {
        "Moleben": {"kinds": ["health"], "description": "A short service."}
    }


async def test_new_type_has_no_default_duration(editor):
    assert get_input_value(await editor.get_page("request-types/create"), "duration_days") == ""


async def test_requires_a_kind(editor):
    response = await editor.submit_form("request-types/create", **build_form(kinds=[]))

    assert list_field_errors(response) == ["Tick at least one."]


async def test_refuses_a_name_that_exists_in_another_case(editor, database):
    await insert_rows(database, build_request_type(name="MOLEBEN"))

    response = await editor.submit_form("request-types/create", **build_form())

    assert list_field_errors(response) == ["There is already a request type with this name."]


async def test_changed_duration_leaves_received_requests_alone(editor, database):
    await insert_rows(
        database,
        build_request_type(id="type", name="Moleben", duration_days=40),
        build_prayer_request(service_type="Moleben", duration_days=40),
    )

    response = await editor.submit_form(
        "request-types/edit?pk=type", **build_form(duration_days="1")
    )

    assert response.status_code == 303
    assert (await list_rows(database, PrayerRequest))[0].duration_days == 40


async def test_new_type_gives_its_duration_to_flagged_requests(editor, database):
    await insert_rows(database, build_prayer_request(service_type="Moleben", duration_days=None))

    await editor.submit_form("request-types/create", **build_form(duration_days="7"))

    assert (await list_rows(database, PrayerRequest))[0].duration_days == 7


async def test_appends_a_new_type(editor, database, fetch_feed):
    await insert_rows(database, build_request_type(name="One year", position=5))

    await editor.submit_form("request-types/create", **build_form())

    assert (await fetch_feed())["requestTypes"] == ["One year", "Moleben"]


@pytest.mark.parametrize(
    ("action_name", "row_id", "expected_order"),
    [
        ("move_up", "b", "bac"),
        ("move_down", "b", "acb"),
        ("move_up", "a", "abc"),
        ("move_down", "c", "abc"),
        ("delete", "b", "ac"),
        ("delete", "missing", "abc"),
    ],
)
async def test_row_action_changes_the_list(
    editor, database, fetch_feed, action_name, row_id, expected_order
):
    rows = [
        build_request_type(id=name, name=name, position=index) for index, name in enumerate("abc")
    ]
    await insert_rows(database, *rows)

    await editor.run_row_action("request-types", action_name, row_id)

    assert (await fetch_feed())["requestTypes"] == list(expected_order)
