"""Helpers for users who sign in with a password and receive mail."""

import re
import subprocess
from datetime import UTC, datetime

import httpx
import time_machine

from kerbline.auth.passwords import PASSWORD_CONTEXT
from kerbline.mail.delivery import deliver_queued_mail
from tests.support.reports import read_json

PASSWORD = "correct horse battery"
NEW_PASSWORD = "another long passphrase"
# Minimal cost parameters keep the tests of throttling fast.
PASSWORD_HASH = PASSWORD_CONTEXT.handler().using(memory_cost=64, rounds=1).hash(PASSWORD)


def advance_clock(duration):
    return time_machine.travel(datetime.now(UTC) + duration)


def create_remote_client(app, client_host):
    transport = httpx.ASGITransport(app, client=(client_host, 50000))
    return httpx.AsyncClient(transport=transport, base_url="http://testserver")


def get_authorization(tokens):
    return {"Authorization": f"Bearer {tokens['accessToken']}"}


def extract_code(text):
    return re.search(r"\?code=(\w+)", text)[1]


def dump_database(database_url):
    return subprocess.check_output(["pg_dump", "--data-only", database_url], text=True)


async def post_login(client, email, password=PASSWORD):
    return await client.post("/auth/login", json={"email": email, "password": password})


async def post_refresh(client, tokens):
    return await client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


async def post_accept_invite(client, code, *, password=PASSWORD, display_name="Ines Marlow"):
    body = {"inviteCode": code, "displayName": display_name, "password": password}
    return await client.post("/auth/accept-invite", json=body)


async def patch_user(admin, user, **fields):
    return await admin.patch(f"/users/{user.id}", json={"version": user.version, **fields})


async def create_invite(admin, email="ines@example.com", role="approver"):
    return read_json(await admin.post("/invites", json={"email": email, "role": role}))


async def receive_mail(resources):
    await deliver_queued_mail(resources)
    return resources.mailer.messages[-1]


async def receive_code(resources):
    return extract_code((await receive_mail(resources)).get_body(("plain",)).get_content())
