from collections.abc import Awaitable, Callable
from typing import Annotated

from fastapi import Depends, Header, Request

from kerbline.areas.context import ActorRole, AreaContext, AreaWrite, begin_area_write
from kerbline.auth.dependencies import CurrentUser
from kerbline.core.errors import ForbiddenError
from kerbline.core.idempotency import Idempotency
from kerbline.core.resources import DatabaseSession
from kerbline.users.models import Role


def require_role(*roles: Role) -> Callable[..., Awaitable[AreaContext]]:
    async def get_area_context(user: CurrentUser, session: DatabaseSession) -> AreaContext:
        if user.area_id is None:
            raise ForbiddenError(f"user {user.id} has no area")
        if user.role not in roles:
            raise ForbiddenError(f"role is {user.role}; expected {' or '.join(roles)}")
        return AreaContext(session, user.area_id, user.id, ActorRole(user.role))

    return get_area_context


def require_write(*roles: Role) -> Callable[..., Awaitable[AreaWrite]]:
    get_area_context = require_role(*roles)

    async def get_area_write(user: CurrentUser, session: DatabaseSession) -> AreaWrite:
        return await begin_area_write(await get_area_context(user, session))

    return get_area_write


async def get_idempotency(
    request: Request,
    user: CurrentUser,
    session: DatabaseSession,
    idempotency_key: Annotated[str | None, Header(pattern=r"^[\w-]{1,100}$")] = None,
) -> Idempotency:
    return Idempotency(session, user.id, idempotency_key, f"{request.method} {request.url.path}")


MemberContext = Annotated[AreaContext, Depends(require_role(*Role))]
StaffContext = Annotated[AreaContext, Depends(require_role(Role.AGENT, Role.APPROVER, Role.ADMIN))]
AdminContext = Annotated[AreaContext, Depends(require_role(Role.ADMIN))]

AgentWrite = Annotated[AreaWrite, Depends(require_write(Role.AGENT))]
ApproverWrite = Annotated[AreaWrite, Depends(require_write(Role.APPROVER))]
OperatorWrite = Annotated[AreaWrite, Depends(require_write(Role.OPERATOR))]
AdminWrite = Annotated[AreaWrite, Depends(require_write(Role.ADMIN))]

RequestIdempotency = Annotated[Idempotency, Depends(get_idempotency)]
