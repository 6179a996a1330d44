from fastapi import APIRouter

import kerbline.feed.ingest  # noqa: F401

router = APIRouter(tags=["feed"])
