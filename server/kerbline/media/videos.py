"""Container check for MP4 and QuickTime files, which share the box structure of ISO 14496-12."""

import os
from typing import BinaryIO

from kerbline.media.errors import InvalidFileError

BOX_HEADER_SIZE = 8
MAX_BOX_COUNT = 10_000
REQUIRED_BOX_TYPES = {b"ftyp", b"moov", b"mdat"}
QUICKTIME_BRAND = b"qt  "


def list_complete_box_types(file: BinaryIO) -> set[bytes]:
    """Return the types of the top-level boxes before the first truncated or malformed one."""
    file_size = file.seek(0, os.SEEK_END)
    box_types = set()
    offset = 0
    for _ in range(MAX_BOX_COUNT):
        file.seek(offset)
        header = file.read(BOX_HEADER_SIZE)
        box_size = int.from_bytes(header[:4])
        # Size 1 announces a 64-bit size; size 0 extends the box to the end of the file.
        if box_size == 1:
            box_size = int.from_bytes(file.read(8))
        elif box_size == 0:
            box_size = file_size - offset
        if box_size < BOX_HEADER_SIZE or offset + box_size > file_size:
            break
        box_types.add(header[4:])
        offset += box_size
    return box_types


def detect_video_type(file: BinaryIO) -> str:
    """Return the content type of `file`, or raise if it is not a complete video container."""
    if not REQUIRED_BOX_TYPES.issubset(list_complete_box_types(file)):
        raise InvalidFileError("invalid_video", "file is not a complete MP4 or MOV video")
    file.seek(BOX_HEADER_SIZE)
    return "video/quicktime" if file.read(4) == QUICKTIME_BRAND else "video/mp4"
