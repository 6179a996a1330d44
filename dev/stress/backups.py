"""Runs the shell commands of "Backup and restore" in docs/deployment.md, as they are written."""

import os
import re
import subprocess
import sys
from pathlib import Path
from uuid import uuid4

from dev.databases import create_database_if_absent, replace_database_name
from dev.production.server import SERVER_DIRECTORY, TIMEOUT_SECONDS

DOCUMENT_PATH = SERVER_DIRECTORY.parent / "docs/deployment.md"


def read_documented_scripts():
    section = DOCUMENT_PATH.read_text().split("## Backup and restore")[1].split("\n## ")[0]
    return re.findall(r"```sh\n(.*?)```", section, re.DOTALL)


def run_script(server, script, directory):
    variables = {
        "PATH": f"{Path(sys.executable).parent}{os.pathsep}{os.environ['PATH']}",
        "PYTHONPATH": str(SERVER_DIRECTORY),
    }
    subprocess.run(
        ["sh", "-ec", script],
        cwd=directory,
        env=server.environment | variables,
        stdout=subprocess.DEVNULL,
        check=True,
        timeout=TIMEOUT_SECONDS,
    )


def create_backup(server, directory):
    backup_script, _ = read_documented_scripts()
    run_script(server, backup_script, directory)


def restore_backup(server, directory):
    """Restore as on a new host, with an empty database and no media directory."""
    _, restore_script = read_documented_scripts()
    name = f"restored_{uuid4().hex}"
    server.stop()
    server.environment["DATABASE_URL"] = replace_database_name(server.database_url, name)
    server.environment["MEDIA_DIRECTORY"] = str(directory / name)
    create_database_if_absent(server.database_url)
    run_script(server, restore_script, directory)
    server.start()
