"""Prints the URL of an empty database, and drops the database when standard input closes."""

import os
import sys

from dev.databases import DEFAULT_DATABASE_URL, open_temporary_database

if __name__ == "__main__":
    with open_temporary_database(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL) as url:
        print(url, flush=True)
        sys.stdin.read()
