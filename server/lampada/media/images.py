import io
import math
from pathlib import Path
from typing import IO

import pillow_heif
from PIL import ExifTags, Image, ImageCms, UnidentifiedImageError

from lampada.media.errors import RejectedFileError
from lampada.media.models import MediaFile

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]
MAX_MEGAPIXELS = 120
# Just under half of a phone photo's 4,032 pixels, so that its JPEG is decoded at half size.
FULL_SIZE_EDGE_PIXELS = 2000
THUMBNAIL_EDGE_PIXELS = 640
JPEG_QUALITY = 85

TRANSPOSITIONS_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}

# What Pillow and libheif raise for damaged data.
DECODING_ERRORS = (OSError, ValueError, SyntaxError, EOFError, RuntimeError, IndexError)

pillow_heif.register_heif_opener(thumbnails=False)
# decode_image applies MAX_MEGAPIXELS instead, also before any pixel is decoded.
Image.MAX_IMAGE_PIXELS = None


def convert_image(source: IO[bytes], output_stem: Path) -> MediaFile:
    """Writes an upright, resized sRGB JPEG without metadata, and its thumbnail."""
    try:
        image = decode_image(source)
    except UnidentifiedImageError:
        raise RejectedFileError(
            "is not a picture that can be used. Choose a JPEG, PNG, WebP or HEIC file."
        ) from None
    except DECODING_ERRORS as error:
        raise RejectedFileError("is damaged or incomplete. Try another copy of it.") from error
    path = output_stem.with_suffix(".jpg")
    save_jpeg(image, path)
    return MediaFile(
        name=path.name,
        thumbnail_name=save_thumbnail(image, output_stem),
        width=image.width,
        height=image.height,
    )


def decode_image(source: IO[bytes]) -> Image.Image:
    image: Image.Image = Image.open(source, formats=ACCEPTED_FORMATS)
    if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
        raise RejectedFileError(
            f"is too large: {image.width} × {image.height} pixels is over the limit of "
            f"{MAX_MEGAPIXELS} megapixels."
        )
    icc_profile = image.info.get("icc_profile")
    scale = min(1, FULL_SIZE_EDGE_PIXELS / max(image.size))
    image.draft(None, (math.ceil(image.width * scale), math.ceil(image.height * scale)))
    if image.mode == "I;16":
        # convert() clips 16-bit values to white instead of scaling them.
        image = image.point(lambda value: value / 256).convert("L")
    elif image.mode in ("1", "P") or "transparency" in image.info:
        image = image.convert("RGBA")
    image.thumbnail((FULL_SIZE_EDGE_PIXELS, FULL_SIZE_EDGE_PIXELS), Image.Resampling.LANCZOS)
    image = apply_exif_orientation(image)
    if image.has_transparency_data:
        background = Image.new("RGBA", image.size, "white")
        image = Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")
    return convert_to_srgb(image, icc_profile)


def apply_exif_orientation(image: Image.Image) -> Image.Image:
    """ImageOps.exif_transpose also re-encodes all EXIF tags, and raises on a malformed one."""
    orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    transposition = TRANSPOSITIONS_BY_ORIENTATION.get(orientation)
    return image if transposition is None else image.transpose(transposition)


def convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    """Applies `icc_profile`; merely dropping it would dull an iPhone's Display P3 colours."""
    if not icc_profile:
        return image.convert("RGB")
    try:
        srgb_profile = ImageCms.createProfile("sRGB")
        transform = ImageCms.buildTransform(
            io.BytesIO(icc_profile), srgb_profile, image.mode, "RGB"
        )
    except ImageCms.PyCMSError:
        # The profile is damaged or describes another mode; the pixels are still usable.
        return image.convert("RGB")
    return transform.apply(image)


def save_thumbnail(image: Image.Image, output_stem: Path) -> str:
    """Returns the thumbnail's file name."""
    thumbnail = image.copy()
    thumbnail.thumbnail((THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS), Image.Resampling.LANCZOS)
    path = output_stem.with_name(f"{output_stem.name}-thumb.jpg")
    save_jpeg(thumbnail, path)
    return path.name


def save_jpeg(image: Image.Image, path: Path) -> None:
    # save() copies some entries of `info`, such as the comment, into the file.
    image.info.clear()
    image.save(path, "JPEG", quality=JPEG_QUALITY, optimize=True)
