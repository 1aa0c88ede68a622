import dataclasses
import errno
import re

import pytest
from PIL import Image

from lampada.media.models import MediaKind
from lampada.media.uploads import UPLOAD_POLICIES
from tests.media_builders import build_audio, build_image, build_video


async def test_stores_a_cyrillic_upper_case_name_under_a_generated_one(editor):
    response = await editor.upload_file("image", "Пасха 2026 ../ФОТО.HEIC", build_image("HEIF"))

    assert response.json()["originalName"] == "Пасха 2026 ../ФОТО.HEIC"
    assert re.fullmatch(r"/media/[0-9a-f]{16}\.jpg", response.json()["url"])


async def test_serves_the_stored_thumbnail(editor):
    file = await editor.upload_image()

    response = await editor.client.get(file["thumbnailUrl"])

    assert response.headers["Content-Type"] == "image/jpeg"


async def test_accepts_a_file_larger_than_the_form_limit(editor):
    response = await editor.upload_file("image", "large.jpg", build_image() + bytes(6_000_000))

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("kind", "content", "expected_cause"),
    [
        ("image", b"", "is empty"),
        ("image", b"%PDF-1.7", "is not a picture"),
        ("audio", build_image(), "is not a recording"),
        ("video", build_audio(), "is not a video"),
    ],
    ids=["empty", "image", "audio", "video"],
)
async def test_refusal_names_the_file_and_the_cause(editor, kind, content, expected_cause):
    response = await editor.upload_file(kind, "Мой файл.bin", content)

    assert response.json()["message"].startswith(f"“Мой файл.bin” {expected_cause}")


@pytest.mark.parametrize(
    ("kind", "size_bytes", "limit_text"),
    [
        ("image", 41 * 2**20, "40 MB"),
        ("audio", 501 * 2**20, "500 MB"),
        ("video", 3 * 2**30, "2 GB"),
    ],
)
async def test_refuses_an_oversized_file_without_reading_it(editor, kind, size_bytes, limit_text):
    read_chunks = []

    async def generate_chunks():
        read_chunks.append(b"x")
        yield b"x"

    response = await editor.upload_file(
        kind, "big", generate_chunks(), **{"Content-Length": str(size_bytes)}
    )

    assert response.json()["message"] == f"“big” is too large: the limit is {limit_text}."
    assert read_chunks == []


async def test_refuses_an_oversized_file_of_undeclared_size(editor, monkeypatch):
    small_policy = dataclasses.replace(UPLOAD_POLICIES[MediaKind.IMAGE], max_bytes=10)
    monkeypatch.setitem(UPLOAD_POLICIES, MediaKind.IMAGE, small_policy)

    async def generate_chunks():
        yield build_image()

    response = await editor.upload_file("image", "big.jpg", generate_chunks())

    assert "is too large" in response.json()["message"]


async def test_refused_file_leaves_nothing_on_disk(editor, settings, tmp_path):
    content = build_video(tmp_path / "source.mp4", audio_codec=None, duration_sec=8)

    await editor.upload_file("video", "cut.mp4", content[: len(content) // 2])

    assert list(settings.media_directory.iterdir()) == []


async def test_reports_a_full_disk(editor, monkeypatch):
    content = build_image()

    def raise_no_space(*args, **kwargs):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(Image.Image, "save", raise_no_space)

    response = await editor.upload_file("image", "photo.jpg", content)

    assert "disk is full" in response.json()["message"]
