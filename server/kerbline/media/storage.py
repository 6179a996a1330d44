"""Files in the media directory. A file is on disk before any row refers to it.

File names are generated here, so no upload can overwrite another. `jobs.py` deletes the files
that no row refers to.
"""

import hashlib
import io
import os
import shutil
from dataclasses import dataclass
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

import anyio

from kerbline.core.body_limits import MEGABYTE
from kerbline.core.errors import PayloadTooLargeError, StorageFullError, is_volume_full_error
from kerbline.core.settings import Settings
from kerbline.media.images import normalize_image
from kerbline.media.models import MediaKind
from kerbline.media.videos import detect_video_type

MAX_IMAGE_SIZE = 25 * MEGABYTE
THUMBNAIL_SUFFIX = ".thumbnail"

# Decoding the largest accepted PNG takes about 1 GB, so concurrency is bounded per process.
processing_limiter = anyio.CapacityLimiter(2)


@dataclass(frozen=True)
class StoredFile:
    file_id: UUID
    kind: MediaKind
    content_type: str
    sha256: str


def get_file_path(settings: Settings, file_id: UUID) -> Path:
    return settings.media_directory / file_id.hex[:2] / file_id.hex


def get_thumbnail_path(settings: Settings, file_id: UUID) -> Path:
    return get_file_path(settings, file_id).with_suffix(THUMBNAIL_SUFFIX)


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def write_files(sources_by_path: dict[Path, BinaryIO]) -> None:
    try:
        for path, source in sources_by_path.items():
            path.parent.mkdir(parents=True, exist_ok=True)
            source.seek(0)
            with path.open("xb") as target:
                shutil.copyfileobj(source, target)
                target.flush()
                os.fsync(target.fileno())
            sync_directory(path.parent)
            sync_directory(path.parent.parent)
    except OSError as error:
        if not is_volume_full_error(error):
            raise
        for path in sources_by_path:
            path.unlink(missing_ok=True)
        raise StorageFullError("the volume of MEDIA_DIRECTORY is full") from error


def process_and_write_file(settings: Settings, kind: MediaKind, file: BinaryIO) -> StoredFile:
    file_id = uuid4()
    path = get_file_path(settings, file_id)
    if kind == MediaKind.VIDEO:
        content_type = detect_video_type(file)
        write_files({path: file})
    else:
        if file.seek(0, os.SEEK_END) > MAX_IMAGE_SIZE:
            raise PayloadTooLargeError(f"image exceeds {MAX_IMAGE_SIZE // MEGABYTE} MB")
        file.seek(0)
        image = normalize_image(file, kind)
        content_type = image.content_type
        thumbnail_path = get_thumbnail_path(settings, file_id)
        write_files({path: io.BytesIO(image.content), thumbnail_path: io.BytesIO(image.thumbnail)})
    with path.open("rb") as stored:
        sha256 = hashlib.file_digest(stored, "sha256").hexdigest()
    return StoredFile(file_id, kind, content_type, sha256)


async def store_file(settings: Settings, kind: MediaKind, file: BinaryIO) -> StoredFile:
    """Validate `file` and write it durably. Call it before the area lock, then `add_media`."""
    return await anyio.to_thread.run_sync(
        process_and_write_file, settings, kind, file, limiter=processing_limiter
    )
