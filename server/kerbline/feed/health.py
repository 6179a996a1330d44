"""What the admin sees of a feed's operation: last success, last error and skipped rows."""

import logging
from collections.abc import Collection, Mapping
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Text, any_, delete, literal, update
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from kerbline.feed.client import FeedError
from kerbline.feed.models import Feed, SkippedRow, SkipReason

logger = logging.getLogger(__name__)


async def update_feed(session: AsyncSession, feed: Feed, **values: Any) -> bool:
    """Return False, and write nothing, if the configuration changed since `feed` was loaded."""
    area_id = await session.scalar(
        update(Feed)
        .where(Feed.area_id == feed.area_id, Feed.revision == feed.revision)
        .values(values)
        .returning(Feed.area_id)
    )
    return area_id is not None


async def record_success(session: AsyncSession, feed: Feed) -> None:
    await update_feed(session, feed, last_success_at=datetime.now(UTC))


async def record_error(session: AsyncSession, feed: Feed, error: FeedError) -> None:
    logger.warning("Feed of area %s: %s", feed.area_id, error.detail)
    await update_feed(
        session,
        feed,
        last_error_at=datetime.now(UTC),
        last_error_code=error.code,
        last_error_detail=error.detail,
        last_error_refused_host=error.refused_host,
    )


async def record_skipped_rows(
    session: AsyncSession, feed: Feed, reasons_by_key: Mapping[str, SkipReason]
) -> None:
    # The update locks the feed's row, which orders this insert with a save or a removal.
    if not reasons_by_key or not await update_feed(session, feed, revision=feed.revision):
        return
    statement = insert(SkippedRow)
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[SkippedRow.area_id, SkippedRow.row_key],
            set_={"reason": statement.excluded.reason},
            where=SkippedRow.reason != statement.excluded.reason,
        ),
        [
            {"area_id": feed.area_id, "row_key": row_key, "reason": reason}
            for row_key, reason in reasons_by_key.items()
        ],
    )


async def remove_skipped_rows(
    session: AsyncSession, area_id: UUID, row_keys: Collection[str]
) -> None:
    await session.execute(
        delete(SkippedRow).where(
            SkippedRow.area_id == area_id,
            SkippedRow.row_key == any_(literal(list(row_keys), ARRAY(Text))),
        )
    )
