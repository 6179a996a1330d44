import json
from pathlib import Path
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.addresses import ADDRESSES
from dev.seed.past_cases import add_past_cases
from dev.seed.recent_cases import add_recent_cases
from dev.seed.timeline import Timeline
from dev.seed.town import create_town_area
from kerbline.areas.address_import import replace_addresses
from kerbline.areas.context import ActorRole, AreaContext, begin_area_write
from kerbline.areas.models import Area
from kerbline.auth.invites import create_invite
from kerbline.auth.passwords import hash_password
from kerbline.core.resources import Resources
from kerbline.privacy.service import request_deletion
from kerbline.users.models import Role, User
from kerbline.users.service import create_user

LOGINS = json.loads(Path(__file__).with_name("logins.json").read_bytes())


async def create_logins(session: AsyncSession, area: Area) -> dict[str, AreaContext]:
    """Return a context for each login, keyed by the local part of its email."""
    password_hash = await hash_password(LOGINS["password"])
    contexts = {}
    for login in LOGINS["users"]:
        user = await create_user(
            session,
            email=login["email"],
            display_name=login["displayName"],
            password_hash=password_hash,
            role=Role(login["role"]),
            area_id=area.id if login["hasArea"] else None,
        )
        actor = user.email.partition("@")[0]
        contexts[actor] = AreaContext(session, area.id, user.id, ActorRole(user.role))
    return contexts


async def add_admin_tasks(resources: Resources, session: AsyncSession, area: Area) -> None:
    await create_invite(
        session,
        resources.settings,
        email="joanne.price@eastwick.example",
        role=Role.APPROVER,
        area_id=area.id,
        area_name=area.name,
    )
    leaving_user = await create_user(
        session,
        email="marcus.bell@eastwick.example",
        display_name="Marcus Bell",
        password_hash=await hash_password(LOGINS["password"]),
        role=Role.OPERATOR,
        area_id=area.id,
    )
    await request_deletion(session, leaving_user)


async def seed_empty_database(resources: Resources) -> None:
    """Load the demo town unless a user exists. One transaction makes an interruption harmless."""
    async with resources.create_session.begin() as session:
        if await session.scalar(select(User.id).limit(1)):
            return
        print("Creating the demo town…", flush=True)
        area = await create_town_area(session)
        contexts = await create_logins(session, area)
        contexts["citizen"] = AreaContext(session, area.id, None, ActorRole.CITIZEN)
        await replace_addresses(await begin_area_write(contexts["admin"]), list(ADDRESSES.values()))

        timeline = Timeline(resources.settings)
        add_recent_cases(timeline)
        add_past_cases(timeline)
        await timeline.run_steps(contexts)
        await add_admin_tasks(resources, session, area)


async def find_demo_area_id(resources: Resources) -> UUID | None:
    emails = [login["email"] for login in LOGINS["users"] if login["hasArea"]]
    async with resources.create_session() as session:
        return await session.scalar(select(User.area_id).where(User.email.in_(emails)).limit(1))
