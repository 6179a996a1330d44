import asyncio
import io

from sqlalchemy import JSON, Double, Text, column, delete, func, insert, literal, select

from kerbline.areas.address_file import Address, parse_address_file
from kerbline.areas.context import AreaContext, AreaWrite, begin_area_write
from kerbline.areas.geometry import compute_coverage
from kerbline.areas.models import AddressPoint
from kerbline.areas.schemas import AddressImportResponse
from kerbline.areas.service import get_area, load_boundary
from kerbline.core.errors import InvalidFieldError

# Other requests are served between batches.
BATCH_SIZE = 5_000


async def import_addresses(context: AreaContext, content: bytes) -> AddressImportResponse:
    """Replace the area's addresses. The file is parsed and checked before the area is locked."""
    # Parsed from memory: a thread that reads from disk releases and retakes the GIL so often that
    # the interpreter never forces a switch, which starves the event loop.
    result = await asyncio.to_thread(parse_address_file, io.BytesIO(content))
    await check_overlap(context, result.addresses)
    await replace_addresses(await begin_area_write(context), result.addresses)
    return AddressImportResponse(
        imported_count=len(result.addresses),
        skipped_count=result.skipped_count,
        skipped_rows=result.skipped_rows,
    )


async def check_overlap(context: AreaContext, addresses: list[Address]) -> None:
    """Refuse another town's file, or swapped coordinates, before it replaces usable data."""
    boundary = await load_boundary(context)
    lats, lngs = [item.lat for item in addresses], [item.lng for item in addresses]
    if not any(await asyncio.to_thread(compute_coverage, boundary, lats, lngs)):
        detail = f"no address is inside the area; the first is at lat {lats[0]}, lng {lngs[0]}"
        raise InvalidFieldError("file", "addresses_outside_area", detail)


async def replace_addresses(write: AreaWrite, addresses: list[Address]) -> None:
    await write.session.execute(delete(AddressPoint).where(AddressPoint.area_id == write.area_id))
    for start in range(0, len(addresses), BATCH_SIZE):
        batch = [item._asdict() for item in addresses[start : start + BATCH_SIZE]]
        # One JSON parameter per batch is several times faster than a statement per row.
        rows = (
            func.json_to_recordset(literal(batch, JSON))
            .table_valued(column("address", Text), column("lat", Double), column("lng", Double))
            .render_derived(with_types=True)
        )
        await write.session.execute(
            insert(AddressPoint).from_select(
                ["area_id", "address", "lat", "lng"], select(literal(write.area_id), rows)
            )
        )
    area = await get_area(write)
    area.address_count = len(addresses)
    area.version += 1
