import io

import av
import pytest
from PIL import Image

from lampada.media.errors import RejectedFileError
from lampada.media.recordings import convert_audio, convert_video
from tests.media_builders import build_audio, build_image, build_video


@pytest.fixture
def stem(tmp_path):
    return tmp_path / "stem"


def list_codec_names(path):
    with av.open(str(path)) as container:
        return [stream.cctx.codec.canonical_name for stream in container.streams]


@pytest.mark.parametrize(
    ("container_format", "codec", "expected_name"),
    [("mp3", "mp3", "stem.mp3"), ("ipod", "aac", "stem.m4a")],
)
def test_reads_the_audio_duration(stem, container_format, codec, expected_name):
    file = convert_audio(io.BytesIO(build_audio(container_format, codec, duration_sec=3)), stem)

    assert (file.name, file.duration_sec) == (expected_name, 3)


def test_accepts_an_mp3_after_a_large_id3_tag(stem):
    # An ID3v2.3 header that announces 2 MiB, as cover art does.
    tag = b"ID3\x03\x00\x00\x01\x00\x00\x00" + bytes(2**21)

    file = convert_audio(io.BytesIO(tag + build_audio(id3v2_version="0")), stem)

    assert file.duration_sec == 3


def test_converts_lossless_m4a_to_aac(stem):
    file = convert_audio(io.BytesIO(build_audio("ipod", "alac")), stem)

    assert list_codec_names(stem.with_name(file.name)) == ["aac"]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"plain text" * 100, id="text"),
        pytest.param(build_image(), id="JPEG"),
        pytest.param(build_audio("wav", "pcm_s16le"), id="WAV"),
        pytest.param(build_audio("ipod", "aac")[:500], id="truncated M4A"),
        pytest.param(b"ffconcat version 1.0\nfile other.mp3\n", id="playlist"),
    ],
)
def test_rejects_other_audio(stem, content):
    with pytest.raises(RejectedFileError, match="MP3 or M4A"):
        convert_audio(io.BytesIO(content), stem)


def test_rejects_a_video_as_audio(stem, tmp_path):
    with pytest.raises(RejectedFileError, match="MP3 or M4A"):
        convert_audio(io.BytesIO(build_video(tmp_path / "source.mp4")), stem)


@pytest.mark.parametrize("source_name", ["source.mp4", "source.mov"])
def test_reads_the_video_duration(stem, tmp_path, source_name):
    file = convert_video(io.BytesIO(build_video(tmp_path / source_name, duration_sec=3)), stem)

    assert (file.name, file.duration_sec) == ("stem.mp4", 3)


def test_thumbnail_of_a_portrait_video_is_upright(stem, tmp_path):
    file = convert_video(io.BytesIO(build_video(tmp_path / "source.mov", rotation=-90)), stem)

    with Image.open(stem.with_name(file.thumbnail_name)) as thumbnail:
        assert thumbnail.size == (48, 64)


def test_keeps_the_video_rotation(stem, tmp_path):
    file = convert_video(io.BytesIO(build_video(tmp_path / "source.mov", rotation=-90)), stem)

    with av.open(str(stem.with_name(file.name))) as container:
        assert next(container.decode(video=0)).rotation == -90


def test_removes_the_video_location(stem, tmp_path):
    file = convert_video(io.BytesIO(build_video(tmp_path / "source.mov")), stem)

    with av.open(str(stem.with_name(file.name))) as container:
        assert "location" not in container.metadata


def test_converts_a_cameras_pcm_sound_to_aac(stem, tmp_path):
    content = build_video(tmp_path / "source.mov", audio_codec="pcm_s16le")

    file = convert_video(io.BytesIO(content), stem)

    assert list_codec_names(stem.with_name(file.name)) == ["h264", "aac"]


def test_tags_hevc_so_that_ios_plays_it(stem, tmp_path):
    file = convert_video(io.BytesIO(build_video(tmp_path / "source.mov", codec="hevc")), stem)

    assert b"hvc1" in stem.with_name(file.name).read_bytes()


def test_rejects_a_codec_that_phones_cannot_play(stem, tmp_path):
    with pytest.raises(RejectedFileError, match="phones cannot play"):
        convert_video(io.BytesIO(build_video(tmp_path / "source.mov", codec="mjpeg")), stem)


def test_rejects_a_video_whose_end_is_missing(stem, tmp_path):
    content = build_video(tmp_path / "source.mp4", audio_codec=None, duration_sec=8)

    with pytest.raises(RejectedFileError, match="incomplete"):
        convert_video(io.BytesIO(content[: len(content) // 2]), stem)


def test_rejects_audio_as_a_video(stem):
    with pytest.raises(RejectedFileError, match="MP4 or MOV"):
        convert_video(io.BytesIO(build_audio("ipod", "aac")), stem)
