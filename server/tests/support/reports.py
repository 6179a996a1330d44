"""Factories that build reports through the API, as the app does."""

AREA_RING = [(52.0, -2.0), (52.0, -1.0), (53.0, -1.0), (53.0, -2.0)]
INSIDE_POSITION = {"lat": 52.5, "lng": -1.5}
OUTSIDE_POSITION = {"lat": 48.0, "lng": 2.0}
SHEET_FIELDS = {"plate": "KX09-RTV", "make": "Ford", "model": "Fiesta", "condition": "damaged"}
OFFENCE_FIELDS = {"type": "abandoned", "observedAt": "2027-01-04T09:00:00Z", **INSIDE_POSITION}


def read_json(response):
    assert response.is_success, response.text
    return response.json()


async def create_report(agent, **fields):
    return read_json(await agent.post("/reports", json={**INSIDE_POSITION, **fields}))


async def get_report(client, report):
    return read_json(await client.get(f"/reports/{report['id']}"))


async def get_history(client, report):
    return read_json(await client.get(f"/reports/{report['id']}/history"))


async def put_sheet(agent, report, *, version=0, headers=None, **fields):
    body = {**SHEET_FIELDS, **fields, "version": version}
    return await agent.put(f"/reports/{report['id']}/sheet", json=body, headers=headers)


async def post_offence(agent, report, *, headers=None, **fields):
    body = {**OFFENCE_FIELDS, **fields}
    return await agent.post(f"/reports/{report['id']}/offences", json=body, headers=headers)
