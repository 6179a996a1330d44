"""`python -m kerbline`, configured through the environment as in a deployment."""

import json
import os
import re
import secrets
import signal
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

import httpx

from dev.databases import open_temporary_database
from dev.production.cluster import Cluster
from dev.production.ports import LOOPBACK_HOST, find_free_port
from kerbline.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parents[2] / "server"
TIMEOUT_SECONDS = 120


class ProductionServer:
    """A change to `environment` applies from the next start or command."""

    def __init__(self, directory: Path, database_url: str, worker_count: int) -> None:
        self.port = find_free_port()
        self.url = f"http://{LOOPBACK_HOST}:{self.port}"
        self.worker_count = worker_count
        self.log_path = directory / "server.log"
        self.process: subprocess.Popen[bytes] | None = None
        inherited_variables = {
            name: value
            for name, value in os.environ.items()
            if name.lower() not in Settings.model_fields and not name.lower().endswith("_proxy")
        }
        self.environment = inherited_variables | {
            "DATABASE_URL": database_url,
            "SECRET_KEY": secrets.token_hex(32),
            "PUBLIC_URL": self.url,
            "MEDIA_DIRECTORY": str(directory / "media"),
            "SMTP_HOST": LOOPBACK_HOST,
            "SMTP_PORT": str(find_free_port()),
            "SMTP_SECURITY": "none",
            "MAIL_FROM": "Kerbline <kerbline@example.com>",
            "FEED_ALLOWED_HOSTS": LOOPBACK_HOST,
        }

    @property
    def database_url(self) -> str:
        return self.environment["DATABASE_URL"]

    @property
    def media_directory(self) -> Path:
        return Path(self.environment["MEDIA_DIRECTORY"])

    def run_command(self, *arguments: str) -> None:
        subprocess.run(
            [sys.executable, "-m", "kerbline", *arguments],
            cwd=SERVER_DIRECTORY,
            env=self.environment,
            stdout=subprocess.DEVNULL,
            check=True,
            timeout=TIMEOUT_SECONDS,
        )

    def start(self) -> None:
        """Return once `GET /health` succeeds."""
        arguments = ["serve", f"--port={self.port}", f"--workers={self.worker_count}"]
        with self.log_path.open("a") as log_file:
            self.process = subprocess.Popen(
                [sys.executable, "-m", "kerbline", *arguments],
                cwd=SERVER_DIRECTORY,
                env=self.environment,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                process_group=0,
            )
        deadline = time.monotonic() + TIMEOUT_SECONDS
        with httpx.Client(trust_env=False) as client:
            while self.process.poll() is None and time.monotonic() < deadline:
                with suppress(httpx.HTTPError):
                    client.get(f"{self.url}/health").raise_for_status()
                    return
                time.sleep(0.1)
        raise RuntimeError(f"serve did not become healthy: {self.log_path.read_text()[-2000:]}")

    def stop(self) -> None:
        if self.process:
            self.process.terminate()
            self.process.wait(TIMEOUT_SECONDS)
            self.process = None

    def kill(self) -> None:
        """Send SIGKILL to the server and its workers."""
        if self.process:
            with suppress(ProcessLookupError):
                os.killpg(self.process.pid, signal.SIGKILL)
            self.process.wait(TIMEOUT_SECONDS)
            self.process = None

    def read_log_entries(self) -> list[dict[str, Any]]:
        lines = self.log_path.read_text().splitlines()
        return [json.loads(line) for line in lines if line.startswith("{") and line.endswith("}")]

    def reset_peak_memory(self) -> None:
        self._get_proc_path("clear_refs").write_text("5")

    def read_peak_memory_megabytes(self) -> int:
        """Return the peak RSS since the start or the last reset. Needs Linux and one worker."""
        [kilobytes] = re.findall(r"VmHWM:\s+(\d+)", self._get_proc_path("status").read_text())
        return int(kilobytes) // 1024

    def _get_proc_path(self, name: str) -> Path:
        assert self.process is not None
        return Path("/proc", str(self.process.pid), name)


@contextmanager
def run_server(
    cluster: Cluster, *, worker_count: int = 1, environment: dict[str, str] | None = None
) -> Iterator[ProductionServer]:
    """Migrate an empty database of `cluster` and serve it. No SMTP server is started."""
    with (
        TemporaryDirectory(prefix="kerbline-server-") as directory,
        open_temporary_database(cluster.url) as database_url,
    ):
        server = ProductionServer(Path(directory), database_url, worker_count)
        server.environment |= environment or {}
        try:
            server.run_command("migrate")
            server.start()
            yield server
        finally:
            server.kill()
