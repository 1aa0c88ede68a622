import pytest

from tests.admin.browser import list_field_errors
from tests.media_builders import build_audio, build_video

VIDEO_LINK = "https://www.youtube.com/watch?v=abcdef"


@pytest.fixture
async def audio_name(editor):
    response = await editor.upload_file("audio", "Хор 01.MP3", build_audio(duration_sec=3))
    return response.json()["name"]


async def test_publishes_a_track_with_its_duration_and_size(editor, audio_name, fetch_feed):
    await editor.submit_form(
        "recordings/create", file_name=audio_name, title="Hymn", collection="choir"
    )

    [track] = (await fetch_feed())["tracks"]
    served_content = (await editor.client.get(track["url"])).content
    assert (track["durationSec"], track["sizeBytes"]) == (3, len(served_content))


@pytest.mark.parametrize(("collection", "expected_id"), [("prayer", "morning"), ("choir", None)])
async def test_links_only_an_audio_prayer_to_its_text(
    editor, audio_name, fetch_feed, collection, expected_id
):
    form = {"file_name": audio_name, "title": "Morning", "prayer_section_id": "morning"}

    await editor.submit_form("recordings/create", **form, collection=collection)

    assert (await fetch_feed())["tracks"][0]["prayerSectionId"] == expected_id


async def test_replacing_a_recording_deletes_the_old_file(editor, audio_name, fetch_feed, settings):
    form = {"title": "Hymn", "collection": "choir"}
    await editor.submit_form("recordings/create", **form, file_name=audio_name)
    track_id = (await fetch_feed())["tracks"][0]["id"]
    new_name = (await editor.upload_file("audio", "new.mp3", build_audio())).json()["name"]

    await editor.submit_form(f"recordings/edit?pk={track_id}", **form, file_name=new_name)

    assert [path.name for path in settings.media_directory.iterdir()] == [new_name]


async def test_publishes_a_video_with_its_thumbnail(editor, fetch_feed, tmp_path):
    file = (await editor.upload_file("video", "IMG 1.MOV", build_video(tmp_path / "a.mov"))).json()

    await editor.submit_form("videos/create", file_name=file["name"], title="Bells")

    [video] = (await fetch_feed())["videos"]
    assert (video["url"], video["thumbUrl"], video["durationSec"]) == (
        file["url"],
        file["thumbnailUrl"],
        3,
    )


@pytest.mark.parametrize("field_name", ["title", "file_name"])
async def test_explains_a_video_site_link(editor, field_name):
    response = await editor.submit_form("videos/create", **{field_name: VIDEO_LINK})

    assert any("Upload the video file" in error for error in list_field_errors(response))


async def test_publishes_a_puzzle_photo(editor, fetch_feed):
    image = await editor.upload_image()

    await editor.submit_form(
        "puzzle-photos/create", file_name=image["name"], title="Porch", caption="1910"
    )

    [photo] = (await fetch_feed())["puzzlePhotos"]
    assert (photo["url"], photo["title"], photo["caption"]) == (image["url"], "Porch", "1910")


async def test_refuses_a_file_of_another_kind(editor, audio_name):
    response = await editor.submit_form("puzzle-photos/create", file_name=audio_name, title="Porch")

    assert response.status_code == 422
