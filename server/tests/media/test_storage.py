import errno
import hashlib
import io
import os
from datetime import UTC, datetime, timedelta
from tempfile import SpooledTemporaryFile

import pytest
import time_machine

from kerbline.core.body_limits import MEGABYTE
from kerbline.media import storage
from kerbline.media.jobs import MIN_ORPHAN_AGE, delete_orphaned_files
from kerbline.media.models import Media, MediaKind
from kerbline.media.storage import store_file
from tests.support.media import create_image, post_media
from tests.support.reports import create_report, get_report
from tests.support.workflow import read_error, upload_photo


@pytest.fixture(autouse=True)
def media_directory(resources, tmp_path, monkeypatch):
    monkeypatch.setattr(resources.settings, "media_directory", tmp_path)
    return tmp_path


def list_files(directory):
    return [path for path in directory.rglob("*") if path.is_file()]


async def run_job_after_min_orphan_age(resources):
    with time_machine.travel(datetime.now(UTC) + 2 * MIN_ORPHAN_AGE):
        await delete_orphaned_files(resources)


def raise_no_space(descriptor):
    raise OSError(errno.ENOSPC, "No space left on device")


async def test_sha256_is_the_digest_of_the_served_file(agent, resources):
    photo_id = await upload_photo(agent, await create_report(agent))

    content = (await agent.get(f"/media/{photo_id}")).content

    async with resources.create_session() as session:
        media = await session.get_one(Media, photo_id)
    assert media.sha256 == hashlib.sha256(content).hexdigest()


async def test_upload_holds_no_database_connection_while_processing(agent, resources, monkeypatch):
    connection_counts = []
    normalize_image = storage.normalize_image

    def count_and_normalize(file, kind):
        connection_counts.append(resources.engine.pool.checkedout())
        return normalize_image(file, kind)

    monkeypatch.setattr(storage, "normalize_image", count_and_normalize)

    await upload_photo(agent, await create_report(agent))

    assert connection_counts == [0]


async def test_upload_returns_507_when_the_volume_is_full(agent, monkeypatch):
    monkeypatch.setattr(os, "fsync", raise_no_space)

    response = await post_media(agent, await create_report(agent))

    assert read_error(response) == (507, "storage_full")


async def test_upload_leaves_no_row_or_file_when_the_volume_is_full(
    agent, media_directory, monkeypatch
):
    report = await create_report(agent)
    monkeypatch.setattr(os, "fsync", raise_no_space)

    await post_media(agent, report)

    assert ((await get_report(agent, report))["media"], list_files(media_directory)) == ([], [])


async def test_job_deletes_only_the_files_of_removed_media(agent, resources, media_directory):
    report = await create_report(agent)
    await upload_photo(agent, report)
    expected_files = set(list_files(media_directory))
    await agent.delete(f"/media/{await upload_photo(agent, report)}")

    await run_job_after_min_orphan_age(resources)

    assert set(list_files(media_directory)) == expected_files


async def test_job_keeps_recent_files_without_a_row(agent, resources, media_directory):
    await agent.delete(f"/media/{await upload_photo(agent, await create_report(agent))}")

    await delete_orphaned_files(resources)

    assert len(list_files(media_directory)) == 2


@pytest.mark.parametrize("user_count", [0, 1])
async def test_job_keeps_the_files_of_an_earlier_database(
    resources, media_directory, create_client, area, user_count
):
    with time_machine.travel(datetime.now(UTC) + timedelta(hours=1)):
        await store_file(resources.settings, MediaKind.PHOTO, io.BytesIO(create_image()))
        for _ in range(user_count):
            await create_client("admin", area)

    await run_job_after_min_orphan_age(resources)

    assert len(list_files(media_directory)) == 2


async def test_upload_returns_507_when_the_temporary_directory_is_full(agent, monkeypatch):
    report = await create_report(agent)
    monkeypatch.setattr(SpooledTemporaryFile, "rollover", raise_no_space)

    response = await post_media(agent, report, bytes(2 * MEGABYTE), kind="video")

    assert read_error(response) == (507, "storage_full")


async def test_full_volume_is_logged_as_an_error(agent, monkeypatch, caplog):
    report = await create_report(agent)
    monkeypatch.setattr(os, "fsync", raise_no_space)

    await post_media(agent, report)

    assert "ERROR" in [record.levelname for record in caplog.records]
