"""Edits an area and keeps `Report.is_in_area` in step with its boundary."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass, field

from sqlalchemy import ARRAY, Text, Uuid, any_, cast, func, select, update

from kerbline.areas.context import AreaContext, AreaWrite, begin_area_write
from kerbline.areas.geometry import Boundary, Ring, build_boundary, compute_coverage
from kerbline.areas.schemas import AreaUpdateRequest, BoundaryPreviewResponse
from kerbline.areas.service import get_area, serialize_area, set_boundary
from kerbline.core.errors import ApiError, InvalidFieldError, VersionConflictError
from kerbline.reports.models import Report, ReportStatus

# Hiding such a report would leave an authorised removal that nobody can see or hold.
BLOCKING_STATUSES = (ReportStatus.APPROVED, ReportStatus.SCHEDULED)


class BoundaryHidesApprovedReportsError(ApiError):
    status_code = 409
    code = "boundary_hides_approved_reports"


@dataclass
class CoverageChange:
    hidden_ids: list[str] = field(default_factory=list)
    restored_ids: list[str] = field(default_factory=list)
    blocking_count: int = 0


async def compute_coverage_change(context: AreaContext, boundary: Boundary) -> CoverageChange:
    # One array per column, with ids as text, loads several times faster than a row per report.
    columns = (
        cast(Report.id, Text),
        Report.lat,
        Report.lng,
        Report.is_in_area,
        Report.status.in_(BLOCKING_STATUSES),
    )
    result = await context.session.execute(
        select(*map(func.array_agg, columns)).where(Report.area_id == context.area_id)
    )
    ids, lats, lngs, previous_coverage, blocking_flags = (array or [] for array in result.one())
    coverage = await asyncio.to_thread(compute_coverage, boundary.geometry, lats, lngs)

    change = CoverageChange()
    for report_id, was_covered, is_covered, is_blocking in zip(
        ids, previous_coverage, coverage, blocking_flags, strict=True
    ):
        if was_covered and not is_covered:
            change.hidden_ids.append(report_id)
            change.blocking_count += is_blocking
        elif is_covered and not was_covered:
            change.restored_ids.append(report_id)
    return change


async def preview_boundary(context: AreaContext, rings: Sequence[Ring]) -> BoundaryPreviewResponse:
    change = await compute_coverage_change(context, await asyncio.to_thread(build_boundary, rings))
    return BoundaryPreviewResponse(
        hidden_count=len(change.hidden_ids), blocking_count=change.blocking_count
    )


async def apply_coverage_change(write: AreaWrite, change: CoverageChange) -> None:
    """Flip and stamp the changed reports; the bulk form of `stamp_report`."""
    if change.blocking_count:
        raise BoundaryHidesApprovedReportsError(
            f"the boundary excludes {change.blocking_count} approved or scheduled reports"
        )
    ids = func.string_to_array(",".join(change.hidden_ids + change.restored_ids), ",")
    await write.session.execute(
        update(Report)
        .where(Report.id == any_(cast(ids, ARRAY(Uuid))))
        .values(
            is_in_area=~Report.is_in_area,
            version=Report.version + 1,
            change_number=write.change_number,
            updated_at=write.now,
        )
        .execution_options(synchronize_session=False)
    )


async def build_requested_boundary(
    context: AreaContext, request: AreaUpdateRequest
) -> Boundary | None:
    """Return None to keep the boundary, also when `request` echoes its simplified display form."""
    if request.polygon is None:
        if request.additional_rings:
            raise InvalidFieldError("polygon", "missing", "additionalRings requires polygon")
        return None
    rings = [request.polygon, *request.additional_rings]
    if rings == (await serialize_area(context)).list_rings():
        return None
    return await asyncio.to_thread(build_boundary, rings)


async def update_area(context: AreaContext, request: AreaUpdateRequest) -> None:
    boundary = await build_requested_boundary(context, request)
    write = await begin_area_write(context)
    area = await get_area(write)
    # The session may hold the row from before the lock.
    await write.session.refresh(area)
    if request.version != area.version:
        raise VersionConflictError(request.version, await serialize_area(write))
    if boundary:
        await apply_coverage_change(write, await compute_coverage_change(write, boundary))
        set_boundary(area, boundary)
        area.boundary_version += 1
    area.name = request.name
    area.timezone = request.timezone
    if request.notice_period_days is not None:
        area.notice_period_days = request.notice_period_days
    area.version += 1
