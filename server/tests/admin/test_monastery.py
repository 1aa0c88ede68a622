import pytest

from tests.admin.browser import get_input_value, list_field_errors

MONASTERY_PATH = "monastery/edit?pk=1"
CONTACTS_PATH = "contacts/edit?pk=1"
DONATIONS_PATH = "donations/edit?pk=1"


async def test_saves_name_picture_and_calendar_style(editor, fetch_feed):
    image = await editor.upload_image()

    await editor.submit_form(
        MONASTERY_PATH,
        name=" Holy Trinity ",
        image_name=image["name"],
        calendar_style="revised_julian",
    )

    feed = await fetch_feed()
    assert feed["monastery"] == {"name": "Holy Trinity", "imageUrl": image["url"]}
    assert feed["calendarStyle"] == "revised_julian"


async def test_refused_form_keeps_its_upload(editor):
    image = await editor.upload_image()

    response = await editor.submit_form(
        MONASTERY_PATH, image_name=image["name"], calendar_style="julian"
    )

    assert list_field_errors(response) == ["Fill this in."]
    assert get_input_value(response, "image_name") == image["name"]


async def test_removing_the_picture_deletes_its_files(editor, settings):
    form = {"name": "Holy Trinity", "calendar_style": "julian"}
    await editor.submit_form(
        MONASTERY_PATH, **form, image_name=(await editor.upload_image())["name"]
    )

    await editor.submit_form(MONASTERY_PATH, **form, image_name="")

    assert list(settings.media_directory.iterdir()) == []


async def test_saves_contacts_without_empty_rows(editor, fetch_feed):
    form = {
        "addresses.address": ["1 Lakeside Road", ""],
        "phones.number": ["+1 202 555 0142"],
        "emails.address": [""],
        "links.label": ["Website", ""],
        "links.url": ["example.org", ""],
        "schedule.service": ["Divine Liturgy", "Closed in Bright Week"],
        "schedule.days": ["Daily", ""],
        "schedule.time": ["08:00", ""],
    }

    await editor.submit_form(CONTACTS_PATH, **form)

    assert (await fetch_feed())["contacts"] == {
        "addresses": ["1 Lakeside Road"],
        "phones": ["+1 202 555 0142"],
        "emails": [],
        "links": [{"label": "Website", "url": "https://example.org/"}],
        "schedule": "Divine Liturgy | Daily | 08:00\nClosed in Bright Week",
    }


async def test_shows_the_saved_schedule_in_columns(editor):
    await editor.submit_form(
        CONTACTS_PATH, **{"schedule.service": "Vespers", "schedule.time": "17:00"}
    )

    page = await editor.get_page(CONTACTS_PATH)

    assert get_input_value(page, "schedule.time") == "17:00"


@pytest.mark.parametrize(
    ("days", "time", "expected_message"),
    [("Saturdays", "", "Fill in “Time” too"), ("Sat | Sun", "7:00", "“|” cannot be used")],
)
async def test_refuses_a_service_that_the_app_cannot_show_in_columns(
    editor, days, time, expected_message
):
    form = {"schedule.service": "Liturgy", "schedule.days": days, "schedule.time": time}

    response = await editor.submit_form(CONTACTS_PATH, **form)

    assert expected_message in list_field_errors(response)[0]


async def test_head_request_does_not_save_an_empty_form(editor, fetch_feed):
    await editor.submit_form(DONATIONS_PATH, recipient="Holy Trinity")

    await editor.client.head(f"/admin/{DONATIONS_PATH}")

    assert (await fetch_feed())["donate"]["recipient"] == "Holy Trinity"


async def test_names_the_row_that_is_incomplete(editor):
    response = await editor.submit_form(CONTACTS_PATH, **{"links.label": "Website"})

    assert list_field_errors(response) == ["“Website”: Fill in “Web address” too."]


async def test_saves_an_iban_in_its_compact_form(editor, fetch_feed):
    await editor.submit_form(DONATIONS_PATH, iban="gb82 west 1234 5698 7654 32")

    assert (await fetch_feed())["donate"]["iban"] == "GB82WEST12345698765432"


async def test_refused_form_keeps_what_was_typed(editor):
    response = await editor.submit_form(
        DONATIONS_PATH, iban="gb82 west", recipient='"Holy" <Trinity>'
    )

    assert get_input_value(response, "iban") == "gb82 west"
    assert get_input_value(response, "recipient") == '"Holy" <Trinity>'


async def test_control_characters_do_not_reach_the_database(editor, fetch_feed):
    await editor.submit_form(DONATIONS_PATH, text="First\x00line\r\nSecond")

    assert (await fetch_feed())["donate"]["text"] == "First line\nSecond"


class TestFormOpenedBeforeAnotherSave:
    @pytest.fixture
    async def stale_revision(self, editor):
        revision = get_input_value(await editor.get_page(DONATIONS_PATH), "revision")
        await editor.submit_form(DONATIONS_PATH, revision=revision, text="Theirs")
        return revision

    async def test_does_not_overwrite_the_other_version(self, editor, stale_revision, fetch_feed):
        response = await editor.submit_form(DONATIONS_PATH, revision=stale_revision, text="Mine")

        assert "changed in another window" in response.text
        assert (await fetch_feed())["donate"]["text"] == "Theirs"

    async def test_saves_on_the_second_attempt(self, editor, stale_revision, fetch_feed):
        response = await editor.submit_form(DONATIONS_PATH, revision=stale_revision, text="Mine")

        await editor.submit_form(
            DONATIONS_PATH, revision=get_input_value(response, "revision"), text="Mine"
        )

        assert (await fetch_feed())["donate"]["text"] == "Mine"

    async def test_stays_stale_after_an_error_in_a_field(self, editor, stale_revision):
        response = await editor.submit_form(DONATIONS_PATH, revision=stale_revision, iban="wrong")

        assert get_input_value(response, "revision") == stale_revision
