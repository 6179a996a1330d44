import asyncio

from kerbline import jobs
from tests.support.accounts import create_invite
from tests.support.reports import read_json


async def test_shutdown_waits_for_the_mail_being_sent(admin, resources, monkeypatch):
    is_sending = asyncio.Event()

    async def send_slowly(message):
        is_sending.set()
        await asyncio.sleep(0.1)

    monkeypatch.setattr(resources.mailer, "send_message", send_slowly)
    monkeypatch.setattr(jobs, "SHUTDOWN_TIMEOUT_SECONDS", 60)
    await create_invite(admin)

    async with jobs.run_scheduler(resources):
        await asyncio.wait_for(is_sending.wait(), 60)

    [invite] = read_json(await admin.get("/invites"))
    assert invite["deliveryState"] == "sent"
