"""A request that succeeds for each route, with every field that the route accepts."""

import json
from uuid import uuid4

from tests.robustness.sample_request import SampleRequest
from tests.support.accounts import NEW_PASSWORD, PASSWORD
from tests.support.feeds import BASE_URL, FEED_KEY, PUSH_KEY
from tests.support.media import create_image
from tests.support.reports import AREA_RING, INSIDE_POSITION, OFFENCE_FIELDS, SHEET_FIELDS
from tests.support.workflow import OPERATION_FIELDS, STROKES

TIME = "2024-03-01T09:00:00Z"
LATER_TIME = "2100-03-01T09:00:00Z"
NEW_ID = str(uuid4())
HOLE = [[52.1, -1.9], [52.1, -1.8], [52.2, -1.8]]
RINGS = {"polygon": [list(vertex) for vertex in AREA_RING], "additionalRings": [HOLE]}
AREA = {"name": "Eastwick", "timezone": "Europe/Paris", "noticePeriodDays": 7, **RINGS}
POSITION = {**INSIDE_POSITION, "address": "14 Foundry Lane"}
SHEET = {
    **SHEET_FIELDS,
    "vin": "WF0JXXGAJJ9A12345",
    "colour": "Red",
    "type": "car",
    "valueBand": "low",
    "recoveryFlags": [],
    "notes": "Note",
}
OFFENCE = {**OFFENCE_FIELDS, "motive": "Motive", "conditions": []}
OPERATION = {**OPERATION_FIELDS, "crewNote": "Note"}
REASON = {"reasonCode": "other", "note": "Note"}
FEED = {
    "protocol": "georeport",
    "baseUrl": BASE_URL,
    "serviceCodes": ["vehicle"],
    "jurisdictionId": "eastwick",
    "publicFeedKey": FEED_KEY,
    "pushApiKey": PUSH_KEY,
}
GEOJSON = {"type": "Feature", "geometry": {"type": "Polygon", "coordinates": [HOLE]}}
ADDRESS_FILE = b'address,latitude,longitude\r\n"14 Foundry Lane",52.5,-1.5\r\n'


def build_account_requests(records):
    def as_anonymous(**body):
        return SampleRequest(records.anonymous, body=body)

    agent, admin, email = records.agent, records.admin, records.agent.user.email
    invite = SampleRequest(admin, {"invite_id": records.invite["id"]})
    code_page = SampleRequest(records.anonymous, query={"code": records.invite_code})
    return {
        "GET /health": SampleRequest(records.anonymous),
        "GET /invite": code_page,
        "GET /reset-password": code_page,
        "POST /auth/login": as_anonymous(email=email, password=PASSWORD),
        "POST /auth/refresh": as_anonymous(refreshToken=records.refresh_token),
        "POST /auth/logout": as_anonymous(refreshToken=records.refresh_token),
        "POST /auth/accept-invite": as_anonymous(
            inviteCode=records.invite_code, displayName="Ines", password=PASSWORD
        ),
        "POST /auth/forgot-password": as_anonymous(email=email),
        "POST /auth/reset-password": as_anonymous(resetCode=records.reset_code, password=PASSWORD),
        "POST /auth/change-password": SampleRequest(
            agent, body={"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}
        ),
        "GET /me": SampleRequest(agent),
        "PATCH /me": SampleRequest(agent, body={"displayName": "Ines"}),
        "GET /users": SampleRequest(admin),
        "PATCH /users/{user_id}": SampleRequest(
            admin,
            {"user_id": str(agent.user.id)},
            body={"role": "approver", "active": True, "version": agent.user.version},
        ),
        "GET /invites": SampleRequest(admin),
        "POST /invites": SampleRequest(admin, body={"email": "ines@example.com", "role": "agent"}),
        "POST /invites/{invite_id}/resend": invite,
        "DELETE /invites/{invite_id}": invite,
        "GET /me/deletion-request": SampleRequest(records.operator),
        "GET /deletion-requests": SampleRequest(admin),
        "POST /deletion-requests": SampleRequest(agent),
        "POST /deletion-requests/{request_id}/complete": SampleRequest(
            admin, {"request_id": records.deletion_request["id"]}
        ),
    }


def build_area_requests(records):
    admin = records.admin
    archive_query = {"query": "KX09", "status": "inspected", "offset": 0}
    archive_query |= {"createdFrom": TIME, "createdTo": LATER_TIME}
    archive_query |= {"endedFrom": TIME, "endedTo": LATER_TIME}
    return {
        "POST /area": SampleRequest(records.new_admin, body=AREA),
        "GET /area": SampleRequest(admin, query={"detail": "full"}),
        "GET /area/timezones": SampleRequest(admin),
        "PUT /area": SampleRequest(admin, body={**AREA, "version": records.area.version}),
        "POST /area/boundary-preview": SampleRequest(admin, body=RINGS),
        "POST /area/boundary-import": SampleRequest(admin, file=json.dumps(GEOJSON).encode()),
        "PUT /area/addresses": SampleRequest(admin, file=ADDRESS_FILE),
        "GET /area/feed": SampleRequest(admin),
        "PUT /area/feed": SampleRequest(admin, body=FEED),
        "DELETE /area/feed": SampleRequest(admin),
        "POST /area/feed/test": SampleRequest(admin),
        "GET /events": SampleRequest(admin),
        "GET /insights": SampleRequest(admin),
        "GET /archive": SampleRequest(admin, query=archive_query),
        "GET /exports/reports.csv": SampleRequest(
            admin, query={"startDate": "2024-03-01", "endDate": "2100-03-01"}
        ),
    }


def build_inspection_requests(records):
    def for_report(**body):
        return SampleRequest(agent, {"report_id": report["id"]}, body=body or None)

    agent, report = records.agent, records.inspected
    media_path = {"media_id": report["media"][0]["id"]}
    upload_form = {"reportId": report["id"], "kind": "photo", "id": NEW_ID, "purpose": "inspection"}
    return {
        "POST /reports": SampleRequest(agent, body=POSITION),
        "GET /reports": SampleRequest(agent, query={"since": records.cursor}),
        "GET /related-reports": SampleRequest(
            agent, query={**INSIDE_POSITION, "plate": "KX09-RTV", "excludeId": report["id"]}
        ),
        "GET /reports/{report_id}": for_report(),
        "PATCH /reports/{report_id}": for_report(**POSITION, version=report["version"]),
        "GET /reports/{report_id}/history": for_report(),
        "GET /reports/{report_id}/case-file": for_report(),
        "GET /reports/{report_id}/sheet": for_report(),
        "PUT /reports/{report_id}/sheet": for_report(**SHEET, version=1),
        "POST /reports/{report_id}/offences": for_report(**OFFENCE, id=NEW_ID),
        "PUT /reports/{report_id}/offences/{offence_id}": SampleRequest(
            agent,
            {"report_id": report["id"], "offence_id": report["offences"][0]["id"]},
            body={**OFFENCE, "version": 1},
        ),
        "PUT /reports/{report_id}/drawing": for_report(
            vehicleType="car", strokes=STROKES, imageId=records.drawing_image_id, version=0
        ),
        "POST /reports/{report_id}/notice": for_report(
            photoId=records.notice_photo_id, placedAt=TIME
        ),
        "POST /reports/{report_id}/reinspection": for_report(
            photoId=records.recheck_photo_id, observedAt=TIME
        ),
        "POST /reports/{report_id}/submit": for_report(),
        "POST /reports/{report_id}/close": for_report(**REASON),
        "POST /reports/{report_id}/hold": for_report(**REASON),
        "POST /reports/{report_id}/duplicate": for_report(duplicateOfId=records.submitted["id"]),
        "POST /media": SampleRequest(agent, form=upload_form, file=create_image()),
        "GET /media/{media_id}": SampleRequest(agent, media_path, {"variant": "thumbnail"}),
        "DELETE /media/{media_id}": SampleRequest(agent, media_path),
    }


def build_removal_requests(records):
    approver, operator, operation = records.approver, records.operator, records.operation
    held_path, operation_path = {"report_id": records.held["id"]}, {"operation_id": operation["id"]}
    report_ids = [records.approved["id"]]
    decision = {"decision": "approved", "note": "Note", "confirmRunningNotice": True}
    outcome = {"operationId": operation["id"], "outcome": "collected", "occurredAt": TIME}
    outcome |= {"photoId": records.collection_photo_id, "destination": "Pound", **REASON}
    plan = {**OPERATION, "reportIds": report_ids, "status": None, "version": operation["version"]}
    return {
        "POST /reports/{report_id}/decision": SampleRequest(
            approver,
            {"report_id": records.submitted["id"]},
            body={**decision, "version": records.submitted["version"]},
        ),
        "POST /reports/{report_id}/withdraw-approval": SampleRequest(
            approver, held_path, body={"note": "Note"}
        ),
        "DELETE /reports/{report_id}/hold": SampleRequest(approver, held_path),
        "GET /operations": SampleRequest(operator),
        "POST /operations": SampleRequest(
            operator, body={**OPERATION, "id": NEW_ID, "reportIds": report_ids}
        ),
        "GET /operations/{operation_id}": SampleRequest(operator, operation_path),
        "PATCH /operations/{operation_id}": SampleRequest(operator, operation_path, body=plan),
        "POST /operations/{operation_id}/start": SampleRequest(operator, operation_path),
        "POST /reports/{report_id}/outcome": SampleRequest(
            operator, {"report_id": records.scheduled["id"]}, body=outcome
        ),
    }


def build_open311_requests(records):
    client, path = records.anonymous, {"area_id": str(records.area.id)}
    form = {"api_key": FEED_KEY, "description": "Flat tyres", "media_url": f"{BASE_URL}/1.jpg"}
    report = {"service_code": "abandoned_vehicle", "lat": 52.5, "long": -1.5}
    report |= {"address_string": "14 Foundry Lane", "attribute[fixmystreet_id]": "102"}
    comment = {"service_request_id": records.public["id"], "update_id": "9001"}
    return {
        "GET /open311/{area_id}/v2/services.xml": SampleRequest(client, path),
        "GET /open311/{area_id}/v2/services/{service_code}.xml": SampleRequest(
            client, {**path, "service_code": "abandoned_vehicle"}
        ),
        "POST /open311/{area_id}/v2/requests.xml": SampleRequest(client, path, form=form | report),
        "GET /open311/{area_id}/v2/servicerequestupdates.xml": SampleRequest(
            client, path, {"api_key": FEED_KEY, "start_date": TIME, "end_date": LATER_TIME}
        ),
        "POST /open311/{area_id}/v2/servicerequestupdates.xml": SampleRequest(
            client, path, form={**form, **comment, "updated_datetime": TIME}
        ),
    }


def build_valid_requests(records):
    return (
        build_account_requests(records)
        | build_area_requests(records)
        | build_inspection_requests(records)
        | build_removal_requests(records)
        | build_open311_requests(records)
    )
