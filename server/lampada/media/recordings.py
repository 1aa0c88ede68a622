"""Audio and video uploads.

Their streams are copied into a new container. That proves the file readable to its end, drops
metadata such as the GPS position, and puts the index first so that playback starts at once.
"""

import errno
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from pathlib import Path
from typing import IO, cast

import av
from av.container import InputContainer, OutputContainer
from av.stream import Disposition

from lampada.media.errors import RejectedFileError
from lampada.media.images import save_thumbnail
from lampada.media.models import MediaFile

# "mov" reads MP4, M4A and MOV. Other demuxers, such as playlists, can open further files or URLs.
ACCEPTED_DEMUXERS = "mov,mp3"
CONTAINER_FORMATS = {".mp3": "mp3", ".m4a": "mp4", ".mp4": "mp4"}
PLAYABLE_VIDEO_CODECS = ("h264", "hevc", "mpeg4")
AAC_BIT_RATE = 192_000
AAC_SAMPLE_RATE = 48_000
THUMBNAIL_TIME_SECONDS = 1
MISSING_DURATION_TOLERANCE_SECONDS = 1

NOT_AUDIO_MESSAGE = "is not a recording that can be used, or is damaged. Choose an MP3 or M4A file."
NOT_VIDEO_MESSAGE = "is not a video that can be used, or is damaged. Choose an MP4 or MOV file."

MediaStream = av.AudioStream | av.VideoStream


@contextmanager
def open_container(source: IO[bytes], rejection_message: str) -> Iterator[InputContainer]:
    """Opens `source`, and turns any FFmpeg error into RejectedFileError(`rejection_message`)."""
    options = {"format_whitelist": ACCEPTED_DEMUXERS}
    try:
        with av.open(source, "r", container_options=options) as container:
            yield container
    except av.FFmpegError as error:
        if error.errno == errno.ENOSPC:
            raise
        raise RejectedFileError(rejection_message) from error


def convert_audio(source: IO[bytes], output_stem: Path) -> MediaFile:
    with open_container(source, NOT_AUDIO_MESSAGE) as container:
        stream = find_audio_stream(container)
        if stream is None or find_video_stream(container):
            raise RejectedFileError(NOT_AUDIO_MESSAGE)
        if next(container.decode(stream), None) is None:
            raise RejectedFileError(NOT_AUDIO_MESSAGE)
        is_mp3 = stream.cctx.codec.canonical_name == "mp3"
        path = output_stem.with_suffix(".mp3" if is_mp3 else ".m4a")
        return MediaFile(name=path.name, duration_sec=copy_streams(container, [stream], path))


def convert_video(source: IO[bytes], output_stem: Path) -> MediaFile:
    with open_container(source, NOT_VIDEO_MESSAGE) as container:
        video_stream = find_video_stream(container)
        if video_stream is None:
            raise RejectedFileError(NOT_VIDEO_MESSAGE)
        codec_name = video_stream.cctx.codec.canonical_name
        if codec_name not in PLAYABLE_VIDEO_CODECS:
            raise RejectedFileError(
                f"is in a format that phones cannot play ({codec_name}). "
                "Export it as an MP4 file with H.264 video."
            )
        frame = decode_thumbnail_frame(container, video_stream)
        image = frame.to_image().rotate(frame.rotation, expand=True)
        audio_stream = find_audio_stream(container)
        streams: list[MediaStream] = [video_stream, *([audio_stream] if audio_stream else [])]
        path = output_stem.with_suffix(".mp4")
        return MediaFile(
            name=path.name,
            duration_sec=copy_streams(container, streams, path),
            thumbnail_name=save_thumbnail(image, output_stem),
            width=image.width,
            height=image.height,
        )


def find_audio_stream(container: InputContainer) -> av.AudioStream | None:
    # An iPhone adds a spatial audio stream for which FFmpeg has no decoder, hence no context.
    return next((stream for stream in container.streams.audio if stream.cctx), None)


def find_video_stream(container: InputContainer) -> av.VideoStream | None:
    for stream in container.streams.video:
        is_cover_art = Disposition.attached_pic in stream.disposition
        if stream.cctx and not is_cover_art:
            return stream
    return None


def decode_thumbnail_frame(container: InputContainer, stream: av.VideoStream) -> av.VideoFrame:
    """Returns the frame at THUMBNAIL_TIME_SECONDS; the first frame is often black."""
    frame = None
    for frame in container.decode(stream):
        if (frame.time or 0) >= THUMBNAIL_TIME_SECONDS:
            break
    if frame is None:
        raise RejectedFileError(NOT_VIDEO_MESSAGE)
    return frame


def copy_streams(container: InputContainer, streams: Sequence[MediaStream], path: Path) -> int:
    """Writes `streams` to `path` and returns the written duration in whole seconds."""
    container.seek(0)
    options = {} if path.suffix == ".mp3" else {"movflags": "faststart"}
    with av.open(
        str(path), "w", CONTAINER_FORMATS[path.suffix], container_options=options
    ) as output:
        write_packets(container, streams, output)
    with av.open(str(path)) as written:
        duration_seconds = (written.duration or 0) / av.time_base
    # An MP3's declared duration can be an estimate, so only other containers are compared.
    declared_seconds = float((streams[0].duration or 0) * (streams[0].time_base or 0))
    missing_seconds = declared_seconds - duration_seconds
    if container.format.name != "mp3" and missing_seconds > MISSING_DURATION_TOLERANCE_SECONDS:
        raise RejectedFileError("is incomplete: its end is missing. Try another copy of it.")
    return max(1, round(duration_seconds))


def write_packets(
    container: InputContainer, streams: Sequence[MediaStream], output: OutputContainer
) -> None:
    copies: dict[int, MediaStream] = {}
    encoders: dict[int, av.AudioStream] = {}
    for stream in streams:
        codec_name = stream.cctx.codec.canonical_name
        if stream.type == "audio" and codec_name != "aac" and output.format.name != "mp3":
            # Cameras record PCM and Voice Memos can record ALAC; not every phone plays those.
            encoder = output.add_stream("aac", AAC_SAMPLE_RATE, layout="stereo")
            encoder.cctx.bit_rate = AAC_BIT_RATE
            encoders[stream.index] = encoder
        else:
            copies[stream.index] = output.add_stream_from_template(stream)
            if codec_name == "hevc":
                # iOS does not play HEVC under FFmpeg's default tag, hev1.
                copies[stream.index].cctx.codec_tag = "hvc1"

    for packet in container.demux(*streams):
        index = packet.stream_index
        if index in encoders:
            for frame in cast(list[av.AudioFrame], packet.decode()):
                output.mux(encoders[index].encode(frame))
        elif packet.size:
            packet.stream = copies[index]
            output.mux(packet)
    for encoder in encoders.values():
        output.mux(encoder.encode(None))
