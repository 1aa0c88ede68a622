import json

import pytest

from lampada.feed.models import Album
from tests.admin.browser import get_input_value, list_field_errors
from tests.builders import build_album, build_media_file, insert_rows, list_rows


def build_item(file, **overrides):
    return {"fileName": file["name"], "thumbnailUrl": file["thumbnailUrl"], **overrides}


def build_form(*items, **overrides):
    return {"title": "Pascha", "year": "2026", "photos": json.dumps(items), **overrides}


@pytest.fixture
async def files(editor):
    return [await editor.upload_image() for _ in range(2)]


@pytest.fixture
async def album_id(editor, files, database):
    await editor.submit_form("albums/create", **build_form(*map(build_item, files)))
    return (await list_rows(database, Album))[0].id


async def test_publishes_photos_with_captions_and_sizes(editor, files, fetch_feed):
    await editor.submit_form(
        "albums/create", **build_form(build_item(files[0], caption="Procession"))
    )

    [photo] = (await fetch_feed())["albums"][0]["photos"]
    assert (photo["url"], photo["thumbUrl"]) == (files[0]["url"], files[0]["thumbnailUrl"])
    assert (photo["caption"], photo["width"], photo["height"]) == ("Procession", 60, 40)


async def test_reordering_keeps_photo_ids(editor, files, album_id, fetch_feed):
    previous_photos = (await fetch_feed())["albums"][0]["photos"]

    await editor.submit_form(
        f"albums/edit?pk={album_id}", **build_form(*map(build_item, files[::-1]))
    )

    assert (await fetch_feed())["albums"][0]["photos"] == previous_photos[::-1]


async def test_uses_the_chosen_cover(editor, files, album_id, fetch_feed):
    form = build_form(build_item(files[0]), build_item(files[1], isCover=True))

    await editor.submit_form(f"albums/edit?pk={album_id}", **form)

    assert (await fetch_feed())["albums"][0]["coverUrl"] == files[1]["thumbnailUrl"]


async def test_removing_a_photo_deletes_its_files(editor, files, album_id, settings):
    form = build_form(build_item(files[0]), build_item(files[1], isRemoved=True))

    await editor.submit_form(f"albums/edit?pk={album_id}", **form)

    remaining_urls = {f"/media/{path.name}" for path in settings.media_directory.iterdir()}
    assert remaining_urls == {files[0]["url"], files[0]["thumbnailUrl"]}


async def test_keeps_a_photo_that_was_added_in_another_window(editor, files, album_id, fetch_feed):
    await editor.submit_form(f"albums/edit?pk={album_id}", **build_form(build_item(files[0])))

    assert len((await fetch_feed())["albums"][0]["photos"]) == 2


async def test_stale_form_does_not_overwrite_captions(editor, files, album_id, fetch_feed):
    path = f"albums/edit?pk={album_id}"
    revision = get_input_value(await editor.get_page(path), "revision")
    await editor.submit_form(path, **build_form(build_item(files[0], caption="Procession")))

    await editor.submit_form(path, **build_form(*map(build_item, files)), revision=revision)

    assert (await fetch_feed())["albums"][0]["photos"][0]["caption"] == "Procession"


async def test_current_form_is_saved_without_a_conflict(editor, files, album_id):
    path = f"albums/edit?pk={album_id}"
    revision = get_input_value(await editor.get_page(path), "revision")

    response = await editor.submit_form(path, **build_form(build_item(files[1])), revision=revision)

    assert response.status_code == 303


async def test_deleting_an_album_deletes_its_files(editor, album_id, settings):
    await editor.run_row_action("albums", "delete", album_id)

    assert list(settings.media_directory.iterdir()) == []


async def test_refused_form_keeps_its_photos(editor, files):
    form = build_form(build_item(files[0], caption='"Quoted" <caption>'), year="26")

    response = await editor.submit_form("albums/create", **form)

    assert list_field_errors(response) == ["Enter a whole number from 1800 to 2100."]
    assert json.loads(get_input_value(response, "photos"))[0]["caption"] == '"Quoted" <caption>'


async def test_names_a_photo_whose_file_is_gone(editor, files):
    form = build_form(build_item(files[0]), build_item(files[1], fileName="gone.jpg"))

    response = await editor.submit_form("albums/create", **form)

    assert list_field_errors(response) == ["Photo 2 is no longer on the server. Remove it."]


async def test_saves_an_album_of_1500_photos(editor, database, fetch_feed):
    stored_files = [build_media_file() for _ in range(1500)]
    await insert_rows(database, *stored_files)
    items = [{"fileName": file.name, "thumbnailUrl": file.thumbnail_url} for file in stored_files]

    await editor.submit_form("albums/create", **build_form(*items))

    assert len((await fetch_feed())["albums"][0]["photos"]) == 1500


async def test_moves_an_album_within_its_year(editor, database, fetch_feed):
    await insert_rows(
        database,
        build_album(id="first", year=2026, position=0),
        build_album(id="older", year=2025, position=1),
        build_album(id="second", year=2026, position=2),
    )

    await editor.run_row_action("albums", "move_up", "second")

    assert [album["id"] for album in (await fetch_feed())["albums"]] == ["second", "first", "older"]
