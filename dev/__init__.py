"""Development tooling. Importing it puts server/ on `sys.path`, so `kerbline` needs no install."""

import sys
from pathlib import Path

sys.path.insert(0, str(Path(__file__).parent.parent / "server"))
