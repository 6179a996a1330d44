"""FixMyStreet's side of Open311, with its state in memory."""

import itertools
import secrets
import time
from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from uuid import UUID
from xml.etree.ElementTree import Element

import httpx
from defusedxml import ElementTree

UPDATE_FIELDS = ("service_request_id", "update_id", "updated_datetime", "status", "description")
POLL_WINDOW = timedelta(hours=2)
# Sent with every report and comment, as FixMyStreet sends the citizen's.
CITIZEN_IDENTITY = {"first_name": "Robin", "last_name": "Marsh", "email": "robin@citizen.example"}


class RefusalError(Exception):
    pass


@dataclass
class Update:
    id: str
    # None for the citizen's own comment.
    status: str | None
    description: str
    at: datetime


@dataclass
class CitizenReport:
    id: str
    area_id: UUID
    service_request_id: str
    description: str
    created_at: datetime
    status: str = "open"
    updates: list[Update] = field(default_factory=list)


class FakePublicSystem:
    def __init__(self, kerbline_url: str, http_client: httpx.AsyncClient) -> None:
        self.kerbline_url = kerbline_url
        self._http_client = http_client
        self.api_key = secrets.token_urlsafe(24)
        self.push_api_key = secrets.token_urlsafe(24)
        self.area_ids: list[UUID] = []
        self.reports: dict[str, CitizenReport] = {}
        # Kerbline deduplicates on these ids, so they must not repeat after a restart.
        self._ids = itertools.count(time.time_ns() // 1_000_000)

    async def send_report(
        self, area_id: UUID, lat: float, lng: float, description: str, media_url: str = ""
    ) -> CitizenReport:
        report_id = str(next(self._ids))
        fields = {
            "service_code": "abandoned_vehicle",
            "lat": str(lat),
            "long": str(lng),
            "description": description,
            "media_url": media_url,
            "attribute[fixmystreet_id]": report_id,
            **CITIZEN_IDENTITY,
        }
        response = await self._call_endpoint(area_id, "POST", "requests.xml", fields)
        service_request_id = response.findtext("request/service_request_id", "")
        report = CitizenReport(
            report_id, area_id, service_request_id, description, datetime.now(UTC)
        )
        self.reports[report_id] = report
        return report

    async def send_comment(self, report: CitizenReport, text: str) -> None:
        comment = Update(str(next(self._ids)), None, text, datetime.now(UTC))
        fields = {
            "service_request_id": report.service_request_id,
            "update_id": comment.id,
            "updated_datetime": comment.at.isoformat(timespec="seconds"),
            "status": "OPEN",
            "description": text,
            **CITIZEN_IDENTITY,
        }
        await self._call_endpoint(report.area_id, "POST", "servicerequestupdates.xml", fields)
        report.updates.append(comment)

    async def poll_updates(self, area_id: UUID) -> None:
        now = datetime.now(UTC)
        window = {
            "start_date": (now - POLL_WINDOW).isoformat(timespec="seconds"),
            "end_date": now.isoformat(timespec="seconds"),
        }
        response = await self._call_endpoint(area_id, "GET", "servicerequestupdates.xml", window)
        for element in response:
            self.apply_update({child.tag: child.text or "" for child in element})

    def receive_push(self, fields: Mapping[str, str]) -> str | None:
        """Return the reason for a refusal, checking in the order in which FixMyStreet does."""
        if fields.get("jurisdiction_id") not in [str(area_id) for area_id in self.area_ids]:
            return "jurisdiction_id"
        if fields.get("api_key") != self.push_api_key:
            return "api_key"
        missing_field = next((name for name in UPDATE_FIELDS if not fields.get(name)), None)
        return missing_field or self.apply_update(fields)

    def apply_update(self, fields: Mapping[str, str]) -> str | None:
        reports_by_request_id = {item.service_request_id: item for item in self.reports.values()}
        report = reports_by_request_id.get(fields["service_request_id"])
        if report is None:
            return "not found"
        if any(update.id == fields["update_id"] for update in report.updates):
            return "already exists"
        updated_at = datetime.fromisoformat(fields["updated_datetime"])
        report.status = fields["status"]
        report.updates.append(
            Update(fields["update_id"], report.status, fields["description"], updated_at)
        )
        return None

    async def _call_endpoint(
        self, area_id: UUID, method: str, path: str, fields: dict[str, str]
    ) -> Element:
        values = {"api_key": self.api_key, "jurisdiction_id": str(area_id), **fields}
        response = await self._http_client.request(
            method,
            f"{self.kerbline_url}/open311/{area_id}/v2/{path}",
            params=values if method == "GET" else None,
            data=values if method == "POST" else None,
        )
        root: Element = ElementTree.fromstring(response.content)
        if response.is_error:
            raise RefusalError(root.findtext("error/description"))
        return root
