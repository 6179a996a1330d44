"""Simulates a full volume in a Python process that has this directory on PYTHONPATH.

While the file FULL_VOLUME_MARKER exists, creating a file under its directory raises ENOSPC.
"""

import errno
import os
import sys
from pathlib import Path

MARKER_PATH = Path(os.environ["FULL_VOLUME_MARKER"])


def refuse_write(event, arguments):
    if event != "open":
        return
    path, _, flags = arguments
    is_write = flags & (os.O_WRONLY | os.O_RDWR)
    if is_write and str(path).startswith(str(MARKER_PATH.parent)) and MARKER_PATH.exists():
        raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC), path)


sys.addaudithook(refuse_write)
