import io

import pytest
from PIL import ExifTags, Image, ImageCms, ImageOps

from lampada.media.errors import RejectedFileError
from lampada.media.images import convert_image
from tests.media_builders import build_image


@pytest.fixture
def convert_and_open(tmp_path):
    def convert_and_open_image(content, name_attribute="name"):
        file = convert_image(io.BytesIO(content), tmp_path / "stem")
        return Image.open(io.BytesIO((tmp_path / getattr(file, name_attribute)).read_bytes()))

    return convert_and_open_image


def build_phone_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "PRIVATE"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (55.0, 45.0, 0.0)}
    return exif.tobytes()


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_rotates_by_exif_orientation(convert_and_open, image_format):
    content = build_image(image_format, size=(128, 64), exif=build_phone_exif())

    assert convert_and_open(content).size == (64, 128)


@pytest.mark.parametrize("orientation", range(1, 9))
def test_applies_each_orientation_as_pillow_does(convert_and_open, orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    source = Image.new("RGB", (64, 32), "white")
    source.paste("black", (0, 0, 16, 16))
    content = io.BytesIO()
    source.save(content, "PNG", exif=exif)

    image = convert_and_open(content.getvalue())

    assert image.tobytes() == ImageOps.exif_transpose(Image.open(content)).tobytes()


def test_rotates_a_photo_with_a_malformed_exif_tag(convert_and_open):
    # Gives the text of Make (0x010f) to XResolution (0x011a), which must hold a number.
    exif = build_phone_exif().replace(b"\x01\x0f", b"\x01\x1a")

    assert convert_and_open(build_image(size=(128, 64), exif=exif)).size == (64, 128)


@pytest.mark.parametrize("name_attribute", ["name", "thumbnail_name"])
def test_removes_all_metadata(convert_and_open, name_attribute):
    content = build_image(exif=build_phone_exif(), comment="PRIVATE", xmp=b"<x>PRIVATE</x>")

    image = convert_and_open(content, name_attribute)

    assert [marker for marker, _ in image.applist] == ["APP0"]


@pytest.mark.parametrize(
    ("name_attribute", "expected_size"), [("name", (2000, 1000)), ("thumbnail_name", (640, 320))]
)
def test_reduces_a_large_photo(convert_and_open, name_attribute, expected_size):
    assert convert_and_open(build_image(size=(4032, 2016)), name_attribute).size == expected_size


def test_does_not_enlarge_a_small_photo(convert_and_open):
    assert convert_and_open(build_image(size=(60, 40))).size == (60, 40)


@pytest.mark.parametrize(
    ("image_options", "expected_color"),
    [
        pytest.param(
            {"image_format": "PNG", "mode": "RGBA", "color": (0, 0, 0, 0)},
            (255, 255, 255),
            id="transparent",
        ),
        pytest.param({"image_format": "PNG", "mode": "P"}, (255, 0, 0), id="palette"),
        pytest.param(
            {"image_format": "PNG", "mode": "I;16", "color": 32768},
            (128, 128, 128),
            id="16-bit scan",
        ),
        pytest.param({"mode": "L", "color": 128}, (128, 128, 128), id="greyscale"),
        pytest.param({"mode": "CMYK", "color": (0, 255, 255, 0)}, (255, 0, 0), id="CMYK"),
        pytest.param({"icc_profile": b"damaged"}, (255, 0, 0), id="damaged profile"),
        pytest.param({"exif": b"Exif\x00\x00damaged"}, (255, 0, 0), id="damaged EXIF"),
    ],
)
def test_keeps_the_appearance(convert_and_open, image_options, expected_color):
    image = convert_and_open(build_image(**image_options))

    assert image.getpixel((5, 5)) == pytest.approx(expected_color, abs=3)


def test_applies_the_colour_profile(convert_and_open):
    srgb_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    swapped_profile = (
        srgb_profile.replace(b"rXYZ", b"temp").replace(b"bXYZ", b"rXYZ").replace(b"temp", b"bXYZ")
    )

    image = convert_and_open(build_image(color="red", icc_profile=swapped_profile))

    assert image.getpixel((5, 5)) == pytest.approx((0, 0, 255), abs=3)


@pytest.mark.parametrize(
    "content",
    [b"plain text", b"<svg onload='alert(1)'/>", build_image("GIF")],
    ids=["text", "SVG", "GIF"],
)
def test_rejects_other_formats(convert_and_open, content):
    with pytest.raises(RejectedFileError, match="JPEG, PNG, WebP or HEIC"):
        convert_and_open(content)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_rejects_a_truncated_file(convert_and_open, image_format):
    output = io.BytesIO()
    Image.effect_noise((256, 256), 64).convert("RGB").save(output, image_format)

    with pytest.raises(RejectedFileError, match="damaged"):
        convert_and_open(output.getvalue()[: output.tell() // 2])


def test_rejects_more_than_120_megapixels_from_the_header(convert_and_open):
    header = build_image("PNG", size=(11_000, 11_000), mode="1", color=0)[:200]

    with pytest.raises(RejectedFileError, match="120 megapixels"):
        convert_and_open(header)


@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
def test_rejects_a_photo_whose_orientation_tag_is_unreadable(convert_and_open):
    # Changes the type of Orientation (0x0112) to a rational, whose data lies outside the file.
    exif = build_phone_exif().replace(b"\x01\x12\x00\x03", b"\x01\x12\x00\x05")

    with pytest.raises(RejectedFileError, match="damaged"):
        convert_and_open(build_image(exif=exif))
