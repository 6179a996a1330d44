import asyncio

from passlib.context import CryptContext

PASSWORD_CONTEXT = CryptContext(schemes=["argon2"], argon2__type="id")


async def hash_password(password: str) -> str:
    return await asyncio.to_thread(PASSWORD_CONTEXT.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """With `password_hash` None, passlib verifies a dummy hash, so the duration reveals nothing."""
    return await asyncio.to_thread(PASSWORD_CONTEXT.verify, password, password_hash)
