"""A temporary PostgreSQL cluster, with PostgreSQL's default durability settings."""

import os
import secrets
import shutil
import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.production.ports import LOOPBACK_HOST, find_free_port

COMMAND_TIMEOUT_SECONDS = 120
# PostgreSQL refuses to run as root.
CLUSTER_OWNER = "nobody" if os.geteuid() == 0 else None


@cache
def find_program(name: str) -> str:
    """Debian and Ubuntu keep the server's programs off PATH."""
    if path := shutil.which(name):
        return path
    if shutil.which("pg_config"):
        directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        if path := shutil.which(name, path=directory):
            return path
    raise RuntimeError(f"{name} is neither on PATH nor in `pg_config --bindir`")


@dataclass(frozen=True)
class Cluster:
    directory: Path
    port: int
    password: str

    @property
    def url(self) -> str:
        return f"postgresql://kerbline:{self.password}@{LOOPBACK_HOST}:{self.port}/postgres"

    def initialize(self) -> None:
        (self.directory / "password").write_text(self.password)
        if CLUSTER_OWNER:
            shutil.chown(self.directory, CLUSTER_OWNER)
            shutil.chown(self.directory / "password", CLUSTER_OWNER)
        self._run_program(
            "initdb",
            *("--username=kerbline", "--pwfile=password", "--auth=scram-sha-256"),
            *("--encoding=UTF8", "--locale=C.UTF-8", "--no-sync"),
        )

    def start(self) -> None:
        options = f"-h {LOOPBACK_HOST} -p {self.port} -c unix_socket_directories="
        self._run_program("pg_ctl", "start", "--log=postgresql.log", f"--options={options}")

    def stop(self) -> None:
        """Stop without a checkpoint, so that the next start has to recover as after a crash."""
        if (self.directory / "data/postmaster.pid").exists():
            self._run_program("pg_ctl", "stop", "--mode=immediate")

    def read_log(self) -> str:
        return (self.directory / "postgresql.log").read_text()

    def _run_program(self, name: str, *arguments: str) -> None:
        result = subprocess.run(
            [find_program(name), f"--pgdata={self.directory / 'data'}", *arguments],
            cwd=self.directory,
            user=CLUSTER_OWNER,
            capture_output=True,
            text=True,
            timeout=COMMAND_TIMEOUT_SECONDS,
        )
        if result.returncode:
            raise RuntimeError(f"{name} exited with {result.returncode}: {result.stderr}")


@contextmanager
def run_cluster() -> Iterator[Cluster]:
    with TemporaryDirectory(prefix="kerbline-cluster-") as directory:
        cluster = Cluster(Path(directory), find_free_port(), secrets.token_hex(16))
        cluster.initialize()
        try:
            cluster.start()
            yield cluster
        finally:
            cluster.stop()
