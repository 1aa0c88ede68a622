import pytest


async def test_serves_a_byte_range(client, settings):
    (settings.media_directory / "track.mp3").write_bytes(b"0123456789")

    response = await client.get("/media/track.mp3", headers={"Range": "bytes=2-5"})

    assert response.status_code == 206
    assert response.content == b"2345"


async def test_marks_files_immutable(client, settings):
    (settings.media_directory / "photo.jpg").write_bytes(b"content")

    response = await client.get("/media/photo.jpg")

    assert "immutable" in response.headers["Cache-Control"]


@pytest.mark.parametrize(
    ("file_name", "expected_type"),
    [
        ("a.mp3", "audio/mpeg"),
        ("a.m4a", "audio/mp4"),
        ("a.mp4", "video/mp4"),
        ("a.jpg", "image/jpeg"),
    ],
)
async def test_sends_the_content_type_of_the_extension(client, settings, file_name, expected_type):
    (settings.media_directory / file_name).write_bytes(b"content")

    response = await client.get(f"/media/{file_name}")

    assert response.headers["Content-Type"] == expected_type


@pytest.mark.parametrize("path", ["missing.jpg", "%2e%2e/outside.txt", "", "%00"])
async def test_returns_404_for_anything_but_a_stored_file(client, settings, path):
    (settings.media_directory.parent / "outside.txt").write_text("content")

    response = await client.get(f"/media/{path}")

    assert response.status_code == 404
