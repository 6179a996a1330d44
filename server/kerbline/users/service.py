from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kerbline.users.models import Role, User


async def create_user(
    session: AsyncSession,
    *,
    email: str,
    display_name: str,
    password_hash: str,
    role: Role,
    area_id: UUID | None,
) -> User:
    user = User(
        email=email.lower(),
        display_name=display_name,
        password_hash=password_hash,
        role=role,
        area_id=area_id,
        created_at=datetime.now(UTC),
    )
    session.add(user)
    await session.flush()
    return user
