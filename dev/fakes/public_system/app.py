"""A fake FixMyStreet: its push endpoint, a citizen's pages, and routes for the app's tests."""

import json
from contextlib import suppress
from pathlib import Path
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Depends, FastAPI, Form, HTTPException, Request
from fastapi.responses import HTMLResponse, JSONResponse, RedirectResponse
from fastapi.staticfiles import StaticFiles
from fastapi.templating import Jinja2Templates
from pydantic import BaseModel

from dev.fakes.public_system.connection import MOUNT_PATH, connect_area
from dev.fakes.public_system.system import CitizenReport, FakePublicSystem, RefusalError
from kerbline.areas.models import Area
from kerbline.core.resources import DatabaseSession, Resources

RECENT_REPORT_COUNT = 8
STATUS_LABELS = {
    "open": "Reported",
    "investigating": "Investigating",
    "in_progress": "In progress",
    "action_scheduled": "Removal scheduled",
    "fixed": "Removed",
    "no_further_action": "No further action",
}
PHOTO_DIRECTORY = Path(__file__).parents[1] / "photos"
TOWN = json.loads((Path(__file__).parents[2] / "seed" / "town.json").read_bytes())
TEMPLATES = Jinja2Templates(Path(__file__).with_name("templates"))
TEMPLATES.env.globals.update(root=MOUNT_PATH, town=TOWN, status_labels=STATUS_LABELS)

router = APIRouter()


class ReportRequest(BaseModel):
    lat: float
    lng: float
    description: str = ""
    # The name of a file in PHOTO_DIRECTORY.
    photo: str | None = None


def get_system(request: Request) -> FakePublicSystem:
    system: FakePublicSystem = request.app.state.system
    return system


System = Annotated[FakePublicSystem, Depends(get_system)]


async def get_report(report_id: str, system: System) -> CitizenReport:
    report = system.reports.get(report_id)
    if report is None:
        raise HTTPException(404, f"report {report_id} does not exist")
    # The area's admin may have replaced or removed the feed.
    with suppress(RefusalError):
        await system.poll_updates(report.area_id)
    return report


CurrentReport = Annotated[CitizenReport, Depends(get_report)]


@router.post("/open311/v2/servicerequestupdates.json")
async def receive_update(request: Request, system: System) -> JSONResponse:
    fields = {name: str(value) for name, value in (await request.form()).items()}
    if refusal := system.receive_push(fields):
        return JSONResponse(
            {"errors": {"code": 400, "description": f"Bad request: {refusal}"}}, 400
        )
    return JSONResponse({"service_request_updates": {"update_id": fields["update_id"]}})


@router.post("/areas/{area_id}/connect")
async def connect(request: Request, area_id: UUID, session: DatabaseSession) -> dict[str, UUID]:
    if await session.get(Area, area_id) is None:
        raise HTTPException(404, f"area {area_id} does not exist")
    await connect_area(request.app, area_id)
    return {"areaId": area_id}


@router.post("/areas/{area_id}/reports")
async def create_report(area_id: UUID, body: ReportRequest, system: System) -> dict[str, str]:
    media_url = f"{system.kerbline_url}{MOUNT_PATH}/photos/{body.photo}" if body.photo else ""
    report = await system.send_report(area_id, body.lat, body.lng, body.description, media_url)
    return {"id": report.id}


@router.get("/reports/{report_id}.json")
async def read_report(report: CurrentReport) -> dict[str, Any]:
    return {"status": report.status, "updates": report.updates}


@router.get("/")
async def render_home(request: Request, system: System) -> HTMLResponse:
    area_id = next(iter(system.area_ids), None)
    reports = [report for report in system.reports.values() if report.area_id == area_id]
    reports.sort(key=lambda report: report.created_at, reverse=True)
    context = {"area_id": area_id, "reports": reports[:RECENT_REPORT_COUNT]}
    return TEMPLATES.TemplateResponse(request, "home.html", context)


@router.get("/reports/{report_id}")
async def render_report(request: Request, report: CurrentReport) -> HTMLResponse:
    return TEMPLATES.TemplateResponse(request, "report.html", {"report": report})


@router.post("/reports/{report_id}/comments")
async def create_comment(
    report: CurrentReport, text: Annotated[str, Form()], system: System
) -> RedirectResponse:
    await system.send_comment(report, text)
    return RedirectResponse(f"{MOUNT_PATH}/reports/{report.id}", 303)


async def handle_refusal(request: Request, error: Exception) -> JSONResponse:
    return JSONResponse({"detail": str(error)}, 422)


def create_public_system(kerbline_url: str, resources: Resources) -> FastAPI:
    """Mount the result at MOUNT_PATH. `resources` is needed to store an area's feed settings."""
    app = FastAPI(openapi_url=None)
    app.state.resources = resources
    app.state.system = FakePublicSystem(kerbline_url, resources.http_client)
    app.include_router(router)
    app.mount("/photos", StaticFiles(directory=PHOTO_DIRECTORY))
    app.add_exception_handler(RefusalError, handle_refusal)
    return app
