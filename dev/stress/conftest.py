import signal

import pytest

from dev.production.cluster import run_cluster
from dev.production.server import run_server
from dev.stress.clients import open_team


def pytest_configure():
    # KeyboardInterrupt runs the fixtures' teardown, which stops the server and the cluster.
    for signal_number in (signal.SIGTERM, signal.SIGHUP):
        signal.signal(signal_number, signal.default_int_handler)


@pytest.fixture(scope="session")
def cluster():
    with run_cluster() as cluster:
        yield cluster


@pytest.fixture(scope="module")
def server(cluster):
    with run_server(cluster) as server:
        yield server


@pytest.fixture
async def team(server):
    async with open_team(server) as team:
        yield team
