"""The volume that holds the media directory and the temporary directory fills up."""

from pathlib import Path
from uuid import uuid4

import pytest

from dev.production.server import run_server
from dev.stress.invariants import find_violations
from kerbline.core.body_limits import MEGABYTE
from tests.support.media import create_box, create_image, create_video, post_media
from tests.support.reports import create_report, get_report, put_sheet, read_json
from tests.support.workflow import read_error

# A photo of this size is parsed in memory, and a video of this size in a temporary file.
CONTENTS_BY_KIND = {
    "photo": create_image(),
    "video": create_video() + create_box(b"free", bytes(3 * MEGABYTE)),
}


@pytest.fixture(scope="module")
def volume_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("volume")


@pytest.fixture(scope="module")
def server(cluster, volume_directory):
    environment = {
        "PYTHONPATH": str(Path(__file__).parent / "fake_volume"),
        "FULL_VOLUME_MARKER": str(volume_directory / "full"),
        "MEDIA_DIRECTORY": str(volume_directory / "media"),
        "TMPDIR": str(volume_directory),
    }
    with run_server(cluster, environment=environment) as server:
        yield server


@pytest.fixture
async def select_temporary_directory(team):
    # Python selects its temporary directory at the first use, and would skip a full one.
    report = await create_report(team.agent)
    read_json(await post_media(team.agent, report, CONTENTS_BY_KIND["video"], kind="video"))


@pytest.fixture
def marker_path(server, select_temporary_directory):
    path = Path(server.environment["FULL_VOLUME_MARKER"])
    path.touch()
    yield path
    path.unlink(missing_ok=True)


@pytest.mark.parametrize("kind", CONTENTS_BY_KIND)
async def test_upload_returns_507_and_adds_no_media(team, marker_path, kind):
    report = await create_report(team.agent)

    response = await post_media(team.agent, report, CONTENTS_BY_KIND[kind], kind=kind)

    assert read_error(response) == (507, "storage_full")
    assert (await get_report(team.agent, report))["media"] == []


async def test_refused_upload_is_logged_as_an_error(server, team, marker_path):
    response = await post_media(team.agent, await create_report(team.agent))

    request_id = response.headers["X-Request-ID"]
    entries = [entry for entry in server.read_log_entries() if entry["level"] == "ERROR"]
    assert request_id in [entry.get("requestId") for entry in entries]


async def test_other_writes_succeed(team, marker_path):
    response = await put_sheet(team.agent, await create_report(team.agent))

    assert response.status_code == 200


@pytest.mark.parametrize("kind", CONTENTS_BY_KIND)
async def test_retry_succeeds_once_the_volume_has_space(server, team, marker_path, kind):
    report = await create_report(team.agent)
    fields = {"kind": kind, "id": str(uuid4()), "headers": {"Idempotency-Key": str(uuid4())}}
    await post_media(team.agent, report, CONTENTS_BY_KIND[kind], **fields)

    marker_path.unlink()
    read_json(await post_media(team.agent, report, CONTENTS_BY_KIND[kind], **fields))

    assert len((await get_report(team.agent, report))["media"]) == 1
    assert find_violations(server) == {}
