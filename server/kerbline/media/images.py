"""Image decoding and encoding. These functions block; call them off the event loop."""

import io
import struct
from dataclasses import dataclass
from typing import BinaryIO

from PIL import ExifTags, Image, ImageOps

from kerbline.media.errors import InvalidFileError
from kerbline.media.models import MediaKind

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
MAX_MEGAPIXELS = 120
MAX_SIDE_PIXELS = 1600
THUMBNAIL_SIDE_PIXELS = 320
JPEG_QUALITY = 85
DECODING_ERRORS = (OSError, SyntaxError, ValueError, struct.error)

Image.MAX_IMAGE_PIXELS = MAX_MEGAPIXELS * 1_000_000


class TooManyPixelsError(InvalidFileError):
    def __init__(self) -> None:
        super().__init__("too_many_pixels", f"file exceeds {MAX_MEGAPIXELS} megapixels")


@dataclass(frozen=True)
class EncodedImage:
    content_type: str
    content: bytes
    thumbnail: bytes


def convert_to_rgb(image: Image.Image) -> Image.Image:
    """Return an 8-bit copy of `image`, with an alpha channel if it has transparency."""
    if image.mode == "I;16":
        # Conversion clips 16-bit values instead of scaling them.
        return image.point(lambda value: value / 257).convert("RGB")
    return image.convert("RGBA" if image.has_transparency_data else "RGB")


def decode_upright_image(file: BinaryIO) -> Image.Image:
    try:
        with Image.open(file, formats=ACCEPTED_FORMATS) as source:
            if source.width * source.height > MAX_MEGAPIXELS * 1_000_000:
                raise TooManyPixelsError
            # The JPEG decoder can scale down while it reads, which saves most of the memory.
            source.draft(None, (MAX_SIDE_PIXELS, MAX_SIDE_PIXELS))
            image = convert_to_rgb(source)
            orientation = source.getexif().get(ExifTags.Base.Orientation)
            # A profile describes one colour space, so it is invalid after a conversion.
            profile = source.info.get("icc_profile") if source.mode == image.mode else None
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError from error
    except DECODING_ERRORS as error:
        raise InvalidFileError(
            "invalid_image", f"file is not a complete {', '.join(ACCEPTED_FORMATS)} image"
        ) from error
    image.info = {"icc_profile": profile}
    # exif_transpose rewrites every EXIF tag of its image and fails on a malformed one.
    image.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(image, in_place=True)
    return image


def remove_transparency(image: Image.Image) -> Image.Image:
    if image.mode == "RGB":
        return image
    background = Image.new("RGB", image.size, "white")
    background.paste(image, mask=image)
    background.info = image.info
    return background


def encode_image(image: Image.Image, image_format: str) -> bytes:
    output = io.BytesIO()
    image.save(output, image_format, quality=JPEG_QUALITY, icc_profile=image.info["icc_profile"])
    return output.getvalue()


def normalize_image(file: BinaryIO, kind: MediaKind) -> EncodedImage:
    """Re-encode `file` upright and without metadata: a drawing as PNG, a photo as JPEG."""
    image = decode_upright_image(file)
    image.thumbnail((MAX_SIDE_PIXELS, MAX_SIDE_PIXELS), Image.Resampling.LANCZOS)
    image_format = "PNG" if kind == MediaKind.DRAWING else "JPEG"
    if image_format == "JPEG":
        image = remove_transparency(image)
    content = encode_image(image, image_format)
    image.thumbnail((THUMBNAIL_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS))
    return EncodedImage(Image.MIME[image_format], content, encode_image(image, image_format))
