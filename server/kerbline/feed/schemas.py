from datetime import datetime
from typing import Literal

from pydantic import Field

from kerbline.core.schemas import RequiredShortText, Schema, ShortText
from kerbline.feed.models import FeedErrorCode, FeedProtocol, SkipReason

MAX_SERVICE_CODE_COUNT = 50
KEY_DESCRIPTION = "Write-only. Omit it to keep the stored key; null or an empty string removes it."


class FeedRequest(Schema):
    protocol: FeedProtocol
    base_url: ShortText | None = None
    service_codes: list[RequiredShortText] | None = Field(None, max_length=MAX_SERVICE_CODE_COUNT)
    jurisdiction_id: ShortText | None = None
    public_feed_key: ShortText | None = Field(None, description=KEY_DESCRIPTION)
    push_api_key: ShortText | None = Field(None, description=KEY_DESCRIPTION)


class FeedErrorResponse(Schema):
    code: FeedErrorCode
    detail: str
    refused_host: str | None = Field(description="A host that FEED_ALLOWED_HOSTS lacks.")
    at: datetime


class SkippedRowCount(Schema):
    reason: SkipReason
    count: int


class FeedResponse(Schema):
    protocol: FeedProtocol | None = Field(None, description="Null when no feed is configured.")
    base_url: str | None = None
    service_codes: list[str] = Field(default=[])
    jurisdiction_id: str | None = None
    has_public_feed_key: bool = False
    has_push_api_key: bool = False
    endpoint_url: str = Field(description="The Open311 endpoint to enter in FixMyStreet.")
    last_success_at: datetime | None = None
    last_error: FeedErrorResponse | None = Field(
        None, description="Kept until the next save; compare `at` with `lastSuccessAt`."
    )
    skipped_rows: list[SkippedRowCount] = Field(default=[])
    undelivered_update_count: int = 0
    failed_update_count: int = 0


class FeedTestResponse(Schema):
    outcome: Literal["connected", "awaiting_contact", "failed"] = Field(
        description="`awaiting_contact`: FixMyStreet, without push, has not called the endpoint."
    )
    error: FeedErrorResponse | None = None
