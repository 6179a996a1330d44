import io

import pytest
from PIL import ExifTags, Image

from tests.support.media import create_image, encode_image, post_media
from tests.support.reports import create_report, read_json
from tests.support.workflow import read_error, read_field_errors


async def upload_and_open(agent, content, *, variant="full", **fields):
    media = read_json(await post_media(agent, await create_report(agent), content, **fields))
    response = await agent.get(media["remoteUrl"], params={"variant": variant})
    return Image.open(io.BytesIO(response.content))


def create_rotated_photo():
    """Return a photo whose stored left half is black. Orientation 6 displays that half on top."""
    image = Image.new("RGB", (200, 100), "white")
    image.paste("black", (0, 0, 100, 100))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (52.0, 30.0, 0.0)}
    return encode_image(image, exif=exif, comment="Jo Bloggs", xmp=b"<x>Jo Bloggs</x>")


async def test_photo_with_orientation_6_is_stored_upright(agent):
    image = await upload_and_open(agent, create_rotated_photo())

    assert image.size == (100, 200)
    assert (image.getpixel((50, 20)), image.getpixel((50, 180))) == ((0, 0, 0), (255, 255, 255))


@pytest.mark.parametrize("variant", ["full", "thumbnail"])
async def test_photo_is_stored_without_gps_tags_or_other_metadata(agent, variant):
    image = await upload_and_open(agent, create_rotated_photo(), variant=variant)

    assert [marker for marker, _ in image.applist] == ["APP0"]


@pytest.mark.parametrize(
    ("size", "variant", "expected_size"),
    [
        ((4000, 3000), "full", (1600, 1200)),
        ((4000, 3000), "thumbnail", (320, 240)),
        ((640, 480), "full", (640, 480)),
    ],
)
async def test_photo_is_scaled_down_but_not_up(agent, size, variant, expected_size):
    image = await upload_and_open(agent, create_image(size), variant=variant)

    assert image.size == expected_size


@pytest.mark.parametrize(
    ("mode", "image_format"),
    [("CMYK", "JPEG"), ("L", "JPEG"), ("P", "PNG"), ("P", "GIF"), ("RGB", "WEBP")],
)
async def test_photo_is_stored_as_rgb_jpeg(agent, mode, image_format):
    image = await upload_and_open(agent, encode_image(Image.new(mode, (8, 8)), image_format))

    assert (image.format, image.mode) == ("JPEG", "RGB")


async def test_photo_with_a_malformed_exif_tag_is_stored_upright(agent):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.XResolution] = 72.0
    resolution_tag, make_tag = b"\x01\x1a", b"\x01\x0f"
    rational_make_exif = exif.tobytes().replace(resolution_tag, make_tag)
    content = encode_image(Image.new("RGB", (200, 100)), exif=rational_make_exif)

    assert (await upload_and_open(agent, content)).size == (100, 200)


async def test_16_bit_photo_keeps_its_brightness(agent):
    image = await upload_and_open(agent, encode_image(Image.new("I;16", (8, 8), 128 * 257), "PNG"))

    assert image.getpixel((4, 4)) == (128, 128, 128)


async def test_transparent_photo_gets_a_white_background(agent):
    image = await upload_and_open(agent, encode_image(Image.new("RGBA", (8, 8)), "PNG"))

    assert image.getpixel((4, 4)) == (255, 255, 255)


async def test_drawing_is_stored_as_png(agent):
    image = await upload_and_open(agent, create_image(image_format="PNG"), kind="drawing")

    assert image.format == "PNG"


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_upload_returns_422_when_image_is_truncated(agent, image_format):
    content = encode_image(Image.radial_gradient("L"), image_format)

    response = await post_media(agent, await create_report(agent), content[: len(content) // 2])

    assert read_field_errors(response) == {"file": "invalid_image"}


@pytest.mark.parametrize("content", [b"", b"<svg/>"])
async def test_upload_returns_422_when_file_is_not_an_image(agent, content):
    response = await post_media(agent, await create_report(agent), content)

    assert read_field_errors(response) == {"file": "invalid_image"}


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("side", [11_000, 16_000])
async def test_upload_returns_422_when_image_exceeds_120_megapixels(agent, side):
    content = create_image((64, 48))
    declared_size = (48).to_bytes(2) + (64).to_bytes(2)

    response = await post_media(
        agent, await create_report(agent), content.replace(declared_size, side.to_bytes(2) * 2)
    )

    assert read_field_errors(response) == {"file": "too_many_pixels"}


async def test_upload_returns_413_when_image_exceeds_25_mb(agent):
    response = await post_media(agent, await create_report(agent), bytes(25 * 1024 * 1024 + 1))

    assert read_error(response) == (413, "payload_too_large")
