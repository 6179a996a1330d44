from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from tests.support.reports import INSIDE_POSITION, read_json


async def fail_commit(session):
    raise OperationalError("COMMIT", None, ConnectionError("connection lost"))


async def test_write_returns_503_when_commit_fails(agent, monkeypatch):
    monkeypatch.setattr(AsyncSession, "commit", fail_commit)

    response = await agent.post("/reports", json=INSIDE_POSITION)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_write_stores_nothing_when_commit_fails(agent, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(AsyncSession, "commit", fail_commit)
        await agent.post("/reports", json=INSIDE_POSITION)

    assert read_json(await agent.get("/reports"))["reports"] == []
