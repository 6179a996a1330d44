from datetime import timedelta

import pytest
from sqlalchemy import func, select

from kerbline.auth.cleanup import delete_expired_records
from kerbline.auth.models import Invite, PasswordReset, RefreshToken, ThrottleCounter
from kerbline.core.idempotency import IdempotencyRecord
from kerbline.mail.models import OutgoingMail
from tests.support.accounts import advance_clock, create_invite, post_login
from tests.support.reports import create_report, put_sheet, read_json

RETENTIONS = [
    (ThrottleCounter, timedelta(minutes=15)),
    (PasswordReset, timedelta(hours=1)),
    (Invite, timedelta(days=37)),
    (OutgoingMail, timedelta(days=37)),
    (RefreshToken, timedelta(days=90)),
    (IdempotencyRecord, timedelta(days=180)),
]


@pytest.fixture(autouse=True)
async def create_records(anonymous, admin, agent):
    read_json(await post_login(anonymous, agent.user.email))
    await anonymous.post("/auth/forgot-password", json={"email": agent.user.email})
    await create_invite(admin)
    report = await create_report(agent)
    read_json(await put_sheet(agent, report, headers={"Idempotency-Key": "first"}))


async def count_rows_after_cleanup(resources, model, elapsed_time):
    with advance_clock(elapsed_time):
        await delete_expired_records(resources)
    async with resources.create_session() as session:
        return await session.scalar(select(func.count()).select_from(model))


@pytest.mark.parametrize(("model", "retention"), RETENTIONS)
async def test_cleanup_keeps_records_during_their_retention(resources, model, retention):
    assert await count_rows_after_cleanup(resources, model, retention - timedelta(minutes=5)) > 0


@pytest.mark.parametrize(("model", "retention"), RETENTIONS)
async def test_cleanup_deletes_records_after_their_retention(resources, model, retention):
    assert await count_rows_after_cleanup(resources, model, retention + timedelta(minutes=5)) == 0
