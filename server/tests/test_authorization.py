"""Which role may call each route, and what a user of another area gets."""

import re
from collections import defaultdict
from uuid import uuid4

import pytest

from kerbline.app import create_api
from tests.support.media import create_image
from tests.support.reports import INSIDE_POSITION, OFFENCE_FIELDS, read_json
from tests.support.workflow import (
    OPERATION_FIELDS,
    create_report_with_status,
    read_error,
)

AGENT, APPROVER, OPERATOR, ADMIN = {"agent"}, {"approver"}, {"operator"}, {"admin"}
STAFF = AGENT | APPROVER | ADMIN
EVERY_ROLE = STAFF | OPERATOR

PUBLIC_ROUTES = {
    "GET /health",
    "POST /auth/login",
    "POST /auth/refresh",
    "POST /auth/logout",
    "POST /auth/accept-invite",
    "POST /auth/forgot-password",
    "POST /auth/reset-password",
}
ROLES_BY_ACCOUNT_ROUTE = {
    "GET /me": EVERY_ROLE,
    "PATCH /me": EVERY_ROLE,
    "POST /auth/change-password": EVERY_ROLE,
    "GET /me/deletion-request": EVERY_ROLE,
    "POST /deletion-requests": EVERY_ROLE,
    "POST /area": ADMIN,
    "GET /area/timezones": ADMIN,
    "POST /area/boundary-import": ADMIN,
}
ROLES_BY_AREA_ROUTE = {
    "GET /users": ADMIN,
    "PATCH /users/{user_id}": ADMIN,
    "GET /invites": ADMIN,
    "POST /invites": ADMIN,
    "POST /invites/{invite_id}/resend": ADMIN,
    "DELETE /invites/{invite_id}": ADMIN,
    "GET /deletion-requests": ADMIN,
    "POST /deletion-requests/{request_id}/complete": ADMIN,
    "GET /area": EVERY_ROLE,
    "PUT /area": ADMIN,
    "POST /area/boundary-preview": ADMIN,
    "PUT /area/addresses": ADMIN,
    "GET /area/feed": ADMIN,
    "PUT /area/feed": ADMIN,
    "DELETE /area/feed": ADMIN,
    "POST /area/feed/test": ADMIN,
    "GET /events": EVERY_ROLE,
    "GET /reports": EVERY_ROLE,
    "POST /reports": AGENT,
    "GET /related-reports": STAFF,
    "GET /reports/{report_id}": EVERY_ROLE,
    "PATCH /reports/{report_id}": AGENT,
    "GET /reports/{report_id}/history": EVERY_ROLE,
    "GET /reports/{report_id}/case-file": EVERY_ROLE,
    "GET /reports/{report_id}/sheet": EVERY_ROLE,
    "PUT /reports/{report_id}/sheet": AGENT,
    "POST /reports/{report_id}/offences": AGENT,
    "PUT /reports/{report_id}/offences/{offence_id}": AGENT,
    "PUT /reports/{report_id}/drawing": AGENT,
    "POST /reports/{report_id}/notice": AGENT,
    "POST /reports/{report_id}/reinspection": AGENT,
    "POST /reports/{report_id}/submit": AGENT,
    "POST /reports/{report_id}/close": AGENT,
    "POST /reports/{report_id}/duplicate": AGENT,
    "POST /reports/{report_id}/decision": APPROVER,
    "POST /reports/{report_id}/withdraw-approval": APPROVER,
    "POST /reports/{report_id}/hold": AGENT | APPROVER,
    "DELETE /reports/{report_id}/hold": APPROVER,
    "POST /reports/{report_id}/outcome": OPERATOR,
    "POST /media": AGENT | OPERATOR,
    "GET /media/{media_id}": EVERY_ROLE,
    "DELETE /media/{media_id}": AGENT,
    "GET /operations": OPERATOR,
    "POST /operations": OPERATOR,
    "GET /operations/{operation_id}": OPERATOR,
    "PATCH /operations/{operation_id}": OPERATOR,
    "POST /operations/{operation_id}/start": OPERATOR,
    "GET /insights": STAFF,
    "GET /archive": EVERY_ROLE,
    "GET /exports/reports.csv": STAFF,
}
ROLES_BY_ROUTE = ROLES_BY_ACCOUNT_ROUTE | ROLES_BY_AREA_ROUTE
# The response never ends, so only the refusals of this route are tested here.
STREAM_ROUTE = "GET /events"
RECORD_ROUTES = [
    *(route for route in ROLES_BY_AREA_ROUTE if re.search(r"\{\w+_id\}", route)),
    "POST /media",
    "POST /operations",
]
TIME = "2024-03-01T09:00:00Z"


def build_request_options(route, role, ids):
    """Return a body that passes validation, so that only authorisation can refuse it."""
    if route == "POST /media":
        purpose = "collection" if role == "operator" else "reinspection"
        fields = {"reportId": ids["report_id"], "kind": "photo", "purpose": purpose}
        return {"data": fields, "files": {"file": ("photo.jpg", create_image())}}
    if route == "POST /area/boundary-import":
        return {"files": {"file": ("boundary.geojson", b"{}")}}
    body = {
        **OPERATION_FIELDS,
        **INSIDE_POSITION,
        "version": 1,
        "note": "Note",
        "decision": "approved",
        "outcome": "collected",
        "strokes": [],
        "placedAt": TIME,
        "observedAt": TIME,
        "imageId": ids["media_id"],
        "duplicateOfId": ids["report_id"],
        "operationId": ids["operation_id"],
        "reportIds": [ids["report_id"]],
    }
    if "/offences" in route:
        body |= OFFENCE_FIELDS
    if route.endswith("/notice"):
        body["photoId"] = ids["media_id"]
    if route.endswith(("/close", "/hold")):
        body["reasonCode"] = "other"
    if route == "POST /area":
        body = {"name": "Eastwick", "timezone": "UTC", "polygon": [[0, 0], [0, 1], [1, 1]]}
    return {"json": body}


async def call_route(client, route, ids=None):
    ids = ids or defaultdict(lambda: str(uuid4()))
    method, path = route.split()
    role = client.user.role if hasattr(client, "user") else None
    options = build_request_options(route, role, ids)
    return await client.request(method, path.format_map(ids), **options)


@pytest.fixture
async def record_ids(agent, approver, operator, admin):
    """The id of one record of each type in the first area."""
    report, operation = await create_report_with_status("scheduled", agent, approver, operator)
    invite = {"email": "invitee@example.com", "role": "agent"}
    return {
        "report_id": report["id"],
        "offence_id": report["offences"][0]["id"],
        "media_id": report["media"][0]["id"],
        "operation_id": operation["id"],
        "user_id": str(agent.user.id),
        "invite_id": read_json(await admin.post("/invites", json=invite))["id"],
        "request_id": read_json(await agent.post("/deletion-requests"))["id"],
    }


def test_every_route_of_the_openapi_document_has_an_entry():
    paths = create_api().openapi()["paths"]

    routes = {f"{method.upper()} {path}" for path, methods in paths.items() for method in methods}

    assert routes == PUBLIC_ROUTES | ROLES_BY_ROUTE.keys()


async def test_every_private_route_returns_401_without_a_token(anonymous):
    errors = {route: read_error(await call_route(anonymous, route)) for route in ROLES_BY_ROUTE}

    assert errors == dict.fromkeys(ROLES_BY_ROUTE, (401, "unauthenticated"))


@pytest.mark.parametrize("role", sorted(EVERY_ROLE))
async def test_role_is_refused_by_exactly_the_routes_that_omit_it(create_client, area, role):
    client = await create_client(role, area)
    routes = [route for route in ROLES_BY_ROUTE if route != STREAM_ROUTE]

    refused_routes = [
        route for route in routes if (await call_route(client, route)).status_code == 403
    ]

    assert refused_routes == [route for route in routes if role not in ROLES_BY_ROUTE[route]]


@pytest.mark.parametrize("role", sorted(EVERY_ROLE))
async def test_every_area_route_returns_403_for_a_user_without_an_area(create_client, role):
    client = await create_client(role, None)

    errors = {route: read_error(await call_route(client, route)) for route in ROLES_BY_AREA_ROUTE}

    assert errors == dict.fromkeys(ROLES_BY_AREA_ROUTE, (403, "forbidden"))


@pytest.mark.parametrize("role", sorted(EVERY_ROLE))
async def test_every_record_of_another_area_returns_404(
    create_client, create_area, record_ids, role
):
    client = await create_client(role, await create_area())
    routes = [route for route in RECORD_ROUTES if role in ROLES_BY_ROUTE[route]]

    errors = {route: read_error(await call_route(client, route, record_ids)) for route in routes}

    assert errors == dict.fromkeys(routes, (404, "not_found"))


@pytest.mark.parametrize("status", ["inspected", "submitted", "closed_invalid"])
async def test_operator_cannot_read_an_unapproved_report(agent, approver, operator, status):
    report, _ = await create_report_with_status(status, agent, approver, operator)
    ids = defaultdict(str, report_id=report["id"], media_id=report["media"][0]["id"])
    routes = [route for route in RECORD_ROUTES if route.startswith(("GET /reports", "GET /media"))]

    errors = {route: read_error(await call_route(operator, route, ids)) for route in routes}

    assert errors == dict.fromkeys(routes, (404, "not_found"))
