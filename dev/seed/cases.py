from collections.abc import Awaitable
from typing import Self

from dev.seed import texts
from dev.seed.addresses import ADDRESSES
from dev.seed.drawings import DAMAGE_STROKES, render_drawing
from dev.seed.photos.render import Viewpoint, get_viewpoints, render_photo
from dev.seed.timeline import Timeline
from dev.seed.vehicles import Vehicle, generate_vehicle
from kerbline.areas.context import AreaWrite
from kerbline.feed.ingest import FIXMYSTREET_SOURCE, PublicReport, ingest_reports
from kerbline.inspections import approval, drawings, evidence, notices, schemas
from kerbline.inspections.duplicates import close_as_duplicate
from kerbline.media.models import MediaKind, MediaPurpose
from kerbline.media.service import add_media
from kerbline.media.storage import StoredFile
from kerbline.operations.holds import place_hold
from kerbline.reports.models import Report
from kerbline.reports.schemas import CloseRequest, HoldRequest, ReportPosition
from kerbline.reports.service import close_report, create_field_report

PHOTO_INTERVAL_DAYS = 0.003


class Case:
    """One demo report. Each method schedules a service call `days_ago` and returns the case."""

    report: Report

    def __init__(
        self, timeline: Timeline, address: str | None = None, vehicle: Vehicle | None = None
    ) -> None:
        random = timeline.random
        self.timeline = timeline
        self.address = ADDRESSES[address or random.choice(list(ADDRESSES))]
        self.vehicle = vehicle or generate_vehicle(random)
        self.agent = random.choice(["agent", "agent2"])

    def add_photo(self, viewpoint: Viewpoint) -> Awaitable[StoredFile]:
        return self.timeline.add_file(
            MediaKind.PHOTO, lambda: render_photo(self.vehicle, viewpoint)
        )

    def report_publicly(self, days_ago: float, has_photo: bool = False) -> Self:
        random, vehicle = self.timeline.random, self.vehicle
        template = random.choice(texts.CITIZEN_DESCRIPTIONS[vehicle.condition])
        public_report = PublicReport(
            external_id=str(random.randrange(1_000_000, 10_000_000)),
            lat=self.address.lat,
            lng=self.address.lng,
            description=template.format(colour=vehicle.colour.lower(), make=vehicle.make),
        )
        photo = self.add_photo("other_side") if has_photo else None

        async def run_action(write: AreaWrite) -> None:
            report_ids = await ingest_reports(write, [public_report], FIXMYSTREET_SOURCE)
            self.report = await write.session.get_one(Report, report_ids[public_report.external_id])
            if photo:
                add_media(write, self.report, await photo, MediaPurpose.CITIZEN)

        self.timeline.add_step(days_ago, "citizen", run_action)
        return self

    def report_in_field(self, days_ago: float) -> Self:
        async def run_action(write: AreaWrite) -> None:
            position = ReportPosition(lat=self.address.lat, lng=self.address.lng)
            self.report = await create_field_report(write, position)

        self.timeline.add_step(days_ago, self.agent, run_action)
        return self

    def build_sheet(self, overrides: dict[str, object]) -> schemas.SheetRequest:
        vehicle = self.vehicle
        has_no_wheels = vehicle.condition in ("wreck", "burnt") and vehicle.type in ("car", "van")
        return schemas.SheetRequest.model_validate(
            {
                **vars(vehicle),
                "type": vehicle.type,
                "value_band": texts.VALUE_BANDS[vehicle.condition],
                "recovery_flags": ["wheels_missing"] if has_no_wheels else [],
                "version": 0,
                **overrides,
            }
        )

    def build_offence(self, write: AreaWrite) -> schemas.OffenceCreateRequest:
        return schemas.OffenceCreateRequest.model_validate(
            {
                "type": "abandoned" if self.vehicle.plate else "no_plate",
                "motive": texts.MOTIVES[self.vehicle.condition],
                "conditions": texts.OFFENCE_CONDITIONS[self.vehicle.condition],
                "lat": self.address.lat,
                "lng": self.address.lng,
                "observed_at": write.now,
            }
        )

    def inspect_vehicle(self, days_ago: float, photo_count: int = 2, **sheet: object) -> Self:
        photos = [self.add_photo(view) for view in get_viewpoints(self.vehicle)[:photo_count]]

        async def run_action(write: AreaWrite) -> None:
            await evidence.save_sheet(write, self.report, self.build_sheet(sheet))
            await evidence.add_offence(write, self.report, self.build_offence(write))

        for photo in photos:
            self.attach_photo(days_ago, photo)
            days_ago -= PHOTO_INTERVAL_DAYS
        self.timeline.add_step(days_ago, self.agent, run_action)
        return self

    def attach_photo(self, days_ago: float, photo: Awaitable[StoredFile]) -> None:
        async def run_action(write: AreaWrite) -> None:
            add_media(write, self.report, await photo, MediaPurpose.INSPECTION)

        self.timeline.add_step(days_ago, self.agent, run_action)

    def draw_damage(self, days_ago: float) -> Self:
        strokes = DAMAGE_STROKES[: self.timeline.random.randint(3, len(DAMAGE_STROKES))]
        image = self.timeline.add_file(MediaKind.DRAWING, lambda: render_drawing(strokes))

        async def run_action(write: AreaWrite) -> None:
            media = add_media(write, self.report, await image, MediaPurpose.INSPECTION)
            await write.session.flush()
            request = schemas.DrawingRequest(strokes=strokes, image_id=media.id, version=0)
            await drawings.save_drawing(write, self.report, request)

        self.timeline.add_step(days_ago, self.agent, run_action)
        return self

    def place_notice(self, days_ago: float) -> Self:
        photo = self.add_photo("notice")

        async def run_action(write: AreaWrite) -> None:
            media = add_media(write, self.report, await photo, MediaPurpose.NOTICE)
            request = schemas.NoticeRequest(photo_id=media.id, placed_at=write.now)
            await notices.record_notice(write, self.report, request)

        self.timeline.add_step(days_ago, self.agent, run_action)
        return self

    def recheck_vehicle(self, days_ago: float) -> Self:
        async def run_action(write: AreaWrite) -> None:
            request = schemas.ReinspectionRequest(observed_at=write.now)
            notices.record_reinspection(write, self.report, request)

        self.timeline.add_step(days_ago, self.agent, run_action)
        return self

    def submit_report(self, days_ago: float) -> Self:
        async def run_action(write: AreaWrite) -> None:
            approval.submit_report(write, self.report)

        self.timeline.add_step(days_ago, self.agent, run_action)
        return self

    def decide_report(self, days_ago: float, decision: str = "approved", note: str = "") -> Self:
        async def run_action(write: AreaWrite) -> None:
            request = schemas.DecisionRequest.model_validate(
                {"decision": decision, "note": note, "version": self.report.version}
            )
            await approval.decide_report(write, self.report, request)

        self.timeline.add_step(days_ago, "approver", run_action)
        return self

    def hold_report(self, days_ago: float, reason_code: str, note: str) -> Self:
        async def run_action(write: AreaWrite) -> None:
            request = HoldRequest.model_validate({"reason_code": reason_code, "note": note})
            await place_hold(write, self.report, request)

        self.timeline.add_step(days_ago, "approver", run_action)
        return self

    def close_report(self, days_ago: float, reason_code: str) -> Self:
        async def run_action(write: AreaWrite) -> None:
            request = CloseRequest.model_validate({"reason_code": reason_code})
            close_report(write, self.report, request)

        self.timeline.add_step(days_ago, self.agent, run_action)
        return self

    def close_duplicate(self, days_ago: float, main_case: "Case") -> Self:
        async def run_action(write: AreaWrite) -> None:
            await close_as_duplicate(write, self.report, main_case.report.id)

        self.timeline.add_step(days_ago, self.agent, run_action)
        return self
