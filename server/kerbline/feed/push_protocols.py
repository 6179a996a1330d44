"""The status push request of each public system, and the meaning of its responses."""

import re
from http import HTTPStatus
from urllib.parse import quote

from kerbline.core.resources import Resources
from kerbline.feed.client import FeedError, RemoteResponse, send_feed_request
from kerbline.feed.models import Feed, FeedErrorCode, FeedProtocol, PublicStatus, StatusUpdate
from kerbline.feed.paging import format_instant

FIXMYSTREET_REFUSAL_PATTERN = re.compile(r"Bad request: ([\w ]{1,40})")
CLOSING_STATUSES = (PublicStatus.FIXED, PublicStatus.NO_FURTHER_ACTION)
MARKASPOT_REFUSAL_STATUSES = (
    HTTPStatus.BAD_REQUEST,
    HTTPStatus.NOT_FOUND,
    HTTPStatus.UNPROCESSABLE_ENTITY,
)


def build_fixmystreet_update(status_update: StatusUpdate) -> dict[str, str]:
    """The same fields whether FixMyStreet polls for the update or receives it."""
    return {
        "update_id": str(status_update.id),
        "service_request_id": str(status_update.report_id),
        "status": status_update.status,
        "updated_datetime": format_instant(status_update.created_at),
        "description": status_update.description,
    }


async def push_status_update(
    resources: Resources, feed: Feed, status_update: StatusUpdate, external_id: str
) -> None:
    """Raise `FeedError`; its code is UPDATE_REFUSED when a retry cannot succeed."""
    if feed.protocol == FeedProtocol.MARKASPOT:
        await post_to_markaspot(resources, feed, status_update, external_id)
        return
    refusal = await post_to_fixmystreet(resources, feed, build_fixmystreet_update(status_update))
    if refusal not in (None, "already exists"):
        detail = f"FixMyStreet refused the update of its report {external_id}: {refusal}"
        raise FeedError(FeedErrorCode.UPDATE_REFUSED, detail)


async def check_fixmystreet_credentials(resources: Resources, feed: Feed) -> None:
    """FixMyStreet checks the jurisdiction and key before the fields, so this changes nothing."""
    if await post_to_fixmystreet(resources, feed, {}) != "service_request_id":
        detail = "the response to an empty update is not FixMyStreet's"
        raise FeedError(FeedErrorCode.INVALID_RESPONSE, detail)


async def post_to_fixmystreet(
    resources: Resources, feed: Feed, fields: dict[str, str]
) -> str | None:
    """Return the reason for a refusal of `fields`, or None when they were accepted."""
    form = {"api_key": feed.push_api_key, "jurisdiction_id": feed.jurisdiction_id, **fields}
    response = await send_feed_request(resources, feed, "POST", "servicerequestupdates.json", form)
    match response.parse_json():
        case {"errors": {"description": str(description)}} if (
            refusal := FIXMYSTREET_REFUSAL_PATTERN.fullmatch(description)
        ):
            if refusal[1] in ("api_key", "jurisdiction_id"):
                raise FeedError(FeedErrorCode.KEY_REFUSED, f"FixMyStreet refused {refusal[1]}")
            return refusal[1]
    check_acceptance(response)
    return None


async def post_to_markaspot(
    resources: Resources, feed: Feed, status_update: StatusUpdate, external_id: str
) -> None:
    form = {
        "api_key": feed.public_feed_key,
        "jurisdiction_id": feed.jurisdiction_id,
        # "open" would reset the status that the city's staff chose, and any other value closes.
        "status": "closed" if status_update.status in CLOSING_STATUSES else None,
        "status_notes": status_update.description,
    }
    path = f"requests/{quote(external_id, safe='')}.json"
    response = await send_feed_request(resources, feed, "POST", path, form)
    # A body that is not JSON comes from a proxy or a wrong baseUrl, which can be corrected.
    if response.status_code in MARKASPOT_REFUSAL_STATUSES and response.parse_json() is not None:
        if b"jurisdiction_id" in response.content:
            raise FeedError(FeedErrorCode.KEY_REFUSED, "Mark-a-Spot refused jurisdiction_id")
        detail = f"Mark-a-Spot returned HTTP {response.status_code} for its report {external_id}"
        raise FeedError(FeedErrorCode.UPDATE_REFUSED, detail)
    check_acceptance(response)


def check_acceptance(response: RemoteResponse) -> None:
    response.check_status()
    if response.content and response.parse_json() is None:
        detail = f"{response.host} answered a status update with a body that is not JSON"
        raise FeedError(FeedErrorCode.INVALID_RESPONSE, detail)
