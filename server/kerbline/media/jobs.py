import time
from contextlib import suppress
from datetime import datetime, timedelta
from pathlib import Path
from uuid import UUID

import anyio
from sqlalchemy import ARRAY, Uuid, any_, func, literal, select

from kerbline.core.resources import Resources
from kerbline.media.models import Media
from kerbline.users.models import User

# A younger file may belong to an upload whose row has not been committed yet.
MIN_ORPHAN_AGE = timedelta(days=1)
HEX_DIGIT_PATTERN = "[0-9a-f]"


def list_subdirectories(media_directory: Path) -> list[Path]:
    return list(media_directory.glob(HEX_DIGIT_PATTERN * 2))


def list_file_ids(directory: Path) -> dict[Path, UUID]:
    return {path: UUID(path.name[:32]) for path in directory.glob(HEX_DIGIT_PATTERN * 32 + "*")}


def delete_old_files(paths: list[Path], first_account_at: datetime) -> None:
    cutoff = time.time() - MIN_ORPHAN_AGE.total_seconds()
    for path in paths:
        # The same job in another process may delete the file first.
        with suppress(FileNotFoundError):
            if first_account_at.timestamp() < path.stat().st_mtime < cutoff:
                path.unlink()


async def delete_orphaned_files(resources: Resources) -> None:
    """Delete the files of removed media and of uploads that were refused after processing.

    A file that predates the first account belongs to another database and is kept, so starting
    the server on an empty database before a restore loses no media.
    """
    async with resources.create_session() as session:
        first_account_at = await session.scalar(select(func.min(User.created_at)))
    if first_account_at is None:
        return
    media_directory = resources.settings.media_directory
    for directory in await anyio.to_thread.run_sync(list_subdirectories, media_directory):
        file_ids_by_path = await anyio.to_thread.run_sync(list_file_ids, directory)
        file_ids = literal(list(file_ids_by_path.values()), ARRAY(Uuid))
        async with resources.create_session() as session:
            used_ids = set(
                await session.scalars(select(Media.file_id).where(Media.file_id == any_(file_ids)))
            )
        paths = [path for path, file_id in file_ids_by_path.items() if file_id not in used_ids]
        await anyio.to_thread.run_sync(delete_old_files, paths, first_account_at)
