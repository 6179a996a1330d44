import asyncio
from typing import Literal

from fastapi import APIRouter, UploadFile

from kerbline.areas import service
from kerbline.areas.address_import import import_addresses
from kerbline.areas.boundary_import import parse_boundary_file
from kerbline.areas.context import ActorRole, AreaContext
from kerbline.areas.dependencies import AdminContext, MemberContext
from kerbline.areas.schemas import (
    AddressImportResponse,
    AreaCreateRequest,
    AreaResponse,
    AreaUpdateRequest,
    BoundaryPreviewResponse,
    BoundaryRings,
    TimezoneResponse,
)
from kerbline.areas.timezones import list_country_timezones
from kerbline.auth.dependencies import CurrentUser
from kerbline.core.errors import VersionConflictError, describe_errors
from kerbline.core.resources import DatabaseSession
from kerbline.reports import boundary_changes

router = APIRouter(prefix="/area", tags=["areas"])


@router.post(
    "",
    status_code=201,
    responses=describe_errors(service.AreaExistsError, service.DeletionRequestedError),
)
async def create_area(
    body: AreaCreateRequest, user: CurrentUser, session: DatabaseSession
) -> AreaResponse:
    """Create an area for an admin who has none, and add the admin to it.

    Field error codes: unknown_timezone, too_few_vertices, too_many_vertices, too_many_rings,
    self_intersection, empty_boundary.
    """
    area = await service.create_and_join_area(session, user, body)
    return await service.serialize_area(AreaContext(session, area.id, user.id, ActorRole.ADMIN))


@router.get("")
async def read_area(
    context: MemberContext, detail: Literal["display", "full"] = "display"
) -> AreaResponse:
    """A large boundary is simplified unless `detail` is `full`."""
    return await service.serialize_area(context, is_exact=detail == "full")


@router.put(
    "",
    responses=describe_errors(
        VersionConflictError, boundary_changes.BoundaryHidesApprovedReportsError
    ),
)
async def update_area(body: AreaUpdateRequest, context: AdminContext) -> AreaResponse:
    """Field error codes are those of POST /area."""
    await boundary_changes.update_area(context, body)
    return await service.serialize_area(context)


@router.get("/timezones")
async def list_timezones(user: CurrentUser) -> list[TimezoneResponse]:
    """List time zones by country, for an admin with or without an area."""
    service.check_admin(user)
    return list_country_timezones()


@router.post("/boundary-preview")
async def preview_boundary(body: BoundaryRings, context: AdminContext) -> BoundaryPreviewResponse:
    """Count the reports that saving this boundary would hide. Saves nothing."""
    return await boundary_changes.preview_boundary(context, body.list_rings())


@router.post("/boundary-import")
async def import_boundary(file: UploadFile, user: CurrentUser) -> BoundaryRings:
    """Convert a GeoJSON file to rings, for an admin with or without an area. Saves nothing.

    Field error codes: invalid_geojson, no_polygon, projected_coordinates, invalid_coordinates,
    too_many_vertices, too_many_rings.
    """
    service.check_admin(user)
    return await asyncio.to_thread(parse_boundary_file, await file.read())


@router.put("/addresses")
async def replace_addresses(file: UploadFile, context: AdminContext) -> AddressImportResponse:
    """Replace the area's addresses with those of a CSV file.

    Field error codes: invalid_encoding, invalid_csv (with `params.lineNumber`), missing_columns,
    no_addresses, addresses_outside_area.
    """
    return await import_addresses(context, await file.read())
