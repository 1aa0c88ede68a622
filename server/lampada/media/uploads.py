from collections.abc import AsyncIterable, Callable
from dataclasses import dataclass
from pathlib import Path
from typing import IO

import anyio

from lampada.database import generate_id
from lampada.media.errors import RejectedFileError
from lampada.media.images import convert_image
from lampada.media.models import MediaFile, MediaKind
from lampada.media.recordings import convert_audio, convert_video

MEGABYTE = 1024 * 1024

# Bounds the memory of concurrent conversions, and leaves CPU time for the API.
conversion_limiter = anyio.CapacityLimiter(2)


@dataclass(frozen=True)
class UploadPolicy:
    convert_file: Callable[[IO[bytes], Path], MediaFile]
    max_bytes: int
    size_limit_text: str
    format_names: str
    # The `accept` attribute of the file input. The content, not the extension, decides.
    accepted_extensions: str

    @property
    def too_large_message(self) -> str:
        return f"is too large: the limit is {self.size_limit_text}."

    def check_size(self, size_bytes: int) -> None:
        if size_bytes > self.max_bytes:
            raise RejectedFileError(self.too_large_message)


UPLOAD_POLICIES = {
    MediaKind.IMAGE: UploadPolicy(
        convert_file=convert_image,
        max_bytes=40 * MEGABYTE,
        size_limit_text="40 MB",
        format_names="JPEG, PNG, WebP or HEIC",
        accepted_extensions=".jpg,.jpeg,.png,.webp,.heic,.heif",
    ),
    MediaKind.AUDIO: UploadPolicy(
        convert_file=convert_audio,
        max_bytes=500 * MEGABYTE,
        size_limit_text="500 MB",
        format_names="MP3 or M4A",
        accepted_extensions=".mp3,.m4a",
    ),
    MediaKind.VIDEO: UploadPolicy(
        convert_file=convert_video,
        max_bytes=2048 * MEGABYTE,
        size_limit_text="2 GB",
        format_names="MP4 or MOV",
        accepted_extensions=".mp4,.m4v,.mov",
    ),
}


async def store_upload(
    chunks: AsyncIterable[bytes], kind: MediaKind, original_name: str, media_directory: Path
) -> MediaFile:
    """Streams `chunks` to disk, converts them and returns the unsaved row of the stored file."""
    policy = UPLOAD_POLICIES[kind]
    # Not the system's temporary directory, which can be in memory. The file has no name.
    async with anyio.TemporaryFile("w+b", dir=str(media_directory)) as source:
        size_bytes = 0
        async for chunk in chunks:
            size_bytes += len(chunk)
            policy.check_size(size_bytes)
            await source.write(chunk)
        if size_bytes == 0:
            raise RejectedFileError("is empty.")
        await source.seek(0)
        file = await anyio.to_thread.run_sync(
            convert_upload, policy, source.wrapped, media_directory, limiter=conversion_limiter
        )
    file.kind = kind
    file.original_name = original_name
    return file


def convert_upload(policy: UploadPolicy, source: IO[bytes], media_directory: Path) -> MediaFile:
    stem = generate_id()
    try:
        file = policy.convert_file(source, media_directory / stem)
    except Exception:
        for partial_path in media_directory.glob(f"{stem}*"):
            partial_path.unlink()
        raise
    file.size_bytes = (media_directory / file.name).stat().st_size
    return file
