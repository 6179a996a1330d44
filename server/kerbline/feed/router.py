from fastapi import APIRouter

from kerbline.areas.dependencies import AdminContext, AdminWrite
from kerbline.core.resources import AppResources
from kerbline.feed import configuration, diagnostics
from kerbline.feed.open311_router import router as open311_router
from kerbline.feed.schemas import FeedRequest, FeedResponse, FeedTestResponse

router = APIRouter(tags=["feed"])
router.include_router(open311_router)


@router.get("/area/feed")
async def read_feed(context: AdminContext, resources: AppResources) -> FeedResponse:
    return await diagnostics.describe_feed(context, resources.settings)


@router.put("/area/feed")
async def save_feed(body: FeedRequest, write: AdminWrite, resources: AppResources) -> FeedResponse:
    """Field error codes: `required`, `invalid_url`, `https_required`, `host_not_allowed`.

    The last one has `params.host`.
    """
    await configuration.save_feed(write, resources.settings, body)
    return await diagnostics.describe_feed(write, resources.settings)


@router.delete("/area/feed")
async def delete_feed(write: AdminWrite, resources: AppResources) -> FeedResponse:
    await configuration.delete_feed(write)
    return await diagnostics.describe_feed(write, resources.settings)


@router.post("/area/feed/test")
async def check_feed_connection(context: AdminContext, resources: AppResources) -> FeedTestResponse:
    """Contact the public system with the saved configuration, changing nothing on either side."""
    return await diagnostics.check_connection(context, resources)
