"""Copies citizen photos into media storage, so that the app contacts no other host."""

import io
from collections.abc import Sequence
from datetime import UTC, datetime
from http import HTTPStatus

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import distinct_on

from kerbline.areas.context import ActorRole, AreaContext, begin_area_write
from kerbline.core.errors import PayloadTooLargeError
from kerbline.core.resources import Resources
from kerbline.feed import health
from kerbline.feed.client import (
    LEASE_DURATION,
    FeedError,
    compute_retry_delay,
    parse_url,
    send_request,
)
from kerbline.feed.models import Feed, FeedErrorCode, PendingPhoto
from kerbline.media.errors import InvalidFileError
from kerbline.media.models import MediaKind, MediaPurpose
from kerbline.media.service import add_media
from kerbline.media.storage import StoredFile, store_file
from kerbline.reports.models import Report

# About four hours of retries.
MAX_ATTEMPT_COUNT = 55
PERMANENT_ERROR_CODES = (FeedErrorCode.HOST_NOT_ALLOWED, FeedErrorCode.PHOTO_UNUSABLE)


async def claim_photos(resources: Resources) -> Sequence[PendingPhoto]:
    """Claim one photo per area, newest first, so that no backlog delays a live report's photo."""
    now = datetime.now(UTC)
    is_due = PendingPhoto.next_attempt_at <= now
    photo_ids = (
        select(PendingPhoto.id)
        .where(is_due)
        .ext(distinct_on(PendingPhoto.area_id))
        .order_by(PendingPhoto.area_id, PendingPhoto.next_attempt_at.desc())
    )
    async with resources.create_session.begin() as session:
        photos = await session.scalars(
            update(PendingPhoto)
            .where(PendingPhoto.id.in_(photo_ids), is_due)
            .values(
                attempt_count=PendingPhoto.attempt_count + 1, next_attempt_at=now + LEASE_DURATION
            )
            .returning(PendingPhoto)
        )
        return photos.all()


async def copy_photo(resources: Resources, photo: PendingPhoto) -> None:
    try:
        stored_file = await download_photo(resources, photo.url)
    except FeedError as error:
        await record_failure(resources, photo, error)
        return
    async with resources.create_session.begin() as session:
        write = await begin_area_write(AreaContext(session, photo.area_id, None, ActorRole.CITIZEN))
        # The row is gone if the lease expired and another process copied the photo.
        if await session.scalar(
            delete(PendingPhoto).where(PendingPhoto.id == photo.id).returning(PendingPhoto.id)
        ):
            report = await session.get_one(Report, photo.report_id)
            add_media(write, report, stored_file, MediaPurpose.CITIZEN, photo.id)


async def download_photo(resources: Resources, media_url: str) -> StoredFile:
    url = parse_url(media_url)
    if url is None:
        detail = "media_url is not an absolute URL without credentials"
        raise FeedError(FeedErrorCode.PHOTO_UNUSABLE, detail)
    response = await send_request(resources, resources.http_client.build_request("GET", url))
    if response.status_code != HTTPStatus.OK:
        detail = f"{response.host} returned HTTP {response.status_code} for a photo"
        raise FeedError(FeedErrorCode.HTTP_ERROR, detail)
    try:
        return await store_file(resources.settings, MediaKind.PHOTO, io.BytesIO(response.content))
    except (InvalidFileError, PayloadTooLargeError) as error:
        detail = f"photo from {response.host}: {error}"
        raise FeedError(FeedErrorCode.PHOTO_UNUSABLE, detail) from error


async def record_failure(resources: Resources, photo: PendingPhoto, error: FeedError) -> None:
    is_photo = PendingPhoto.id == photo.id
    async with resources.create_session.begin() as session:
        if error.code not in PERMANENT_ERROR_CODES and photo.attempt_count < MAX_ATTEMPT_COUNT:
            retry_at = datetime.now(UTC) + compute_retry_delay(photo.attempt_count)
            await session.execute(
                update(PendingPhoto).where(is_photo).values(next_attempt_at=retry_at)
            )
            return
        await session.execute(delete(PendingPhoto).where(is_photo))
        if feed := await session.get(Feed, photo.area_id):
            await health.record_error(session, feed, error)
