import hmac
import ipaddress
import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kerbline.auth.models import ThrottleCounter
from kerbline.core.errors import RateLimitExceededError

WINDOW = timedelta(minutes=15)
MAX_ATTEMPTS_PER_EMAIL = 10
MAX_ATTEMPTS_PER_CLIENT = 100
MAX_RESET_REQUESTS_PER_CLIENT = 20


def get_client_network(host: str) -> str:
    """One IPv6 subscriber controls a whole /64, so that prefix counts as one client."""
    try:
        address = ipaddress.IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or ipaddress.IPv6Network((int(address), 64), strict=False))


@dataclass(frozen=True)
class Throttle:
    """Limits one client's attempts, with counters in PostgreSQL that all processes share.

    Every key includes the client's network, so failures elsewhere never block a user.
    Counting commits the session, because the count must outlast the rollback of a refusal:
    call it before the request writes or locks anything.
    """

    session: AsyncSession
    secret_key: SecretStr
    client_host: str

    async def count_password_attempt(self, email: str) -> None:
        """Call it before verifying the password, so that parallel guesses are counted too."""
        await self._count_attempt(f"password:{email}", MAX_ATTEMPTS_PER_EMAIL)
        await self._count_attempt("password", MAX_ATTEMPTS_PER_CLIENT)

    async def discount_password_attempt(self, email: str) -> None:
        """Call it after a correct password, so that only failures accumulate."""
        await self.session.execute(
            delete(ThrottleCounter).where(
                ThrottleCounter.key_hash == self._hash_key(f"password:{email}")
            )
        )
        await self.session.execute(
            update(ThrottleCounter)
            .where(ThrottleCounter.key_hash == self._hash_key("password"))
            .values(attempt_count=ThrottleCounter.attempt_count - 1)
        )
        await self.session.commit()

    async def count_reset_request(self) -> None:
        await self._count_attempt("reset", MAX_RESET_REQUESTS_PER_CLIENT)

    def _hash_key(self, key: str) -> str:
        message = f"{get_client_network(self.client_host)} {key}".encode()
        return hmac.digest(self.secret_key.get_secret_value().encode(), message, "sha256").hex()

    async def _count_attempt(self, key: str, max_attempt_count: int) -> None:
        now = datetime.now(UTC)
        is_current = ThrottleCounter.expires_at > now
        result = await self.session.execute(
            insert(ThrottleCounter)
            .values(key_hash=self._hash_key(key), attempt_count=1, expires_at=now + WINDOW)
            .on_conflict_do_update(
                index_elements=[ThrottleCounter.key_hash],
                set_={
                    "attempt_count": case((is_current, ThrottleCounter.attempt_count + 1), else_=1),
                    "expires_at": case(
                        (is_current, ThrottleCounter.expires_at), else_=now + WINDOW
                    ),
                },
            )
            .returning(ThrottleCounter.attempt_count, ThrottleCounter.expires_at)
        )
        attempt_count, expires_at = result.one()
        await self.session.commit()
        if attempt_count > max_attempt_count:
            retry_seconds = math.ceil((expires_at - now).total_seconds())
            raise RateLimitExceededError(
                f"more than {max_attempt_count} attempts; retry in {retry_seconds} s",
                headers={"Retry-After": str(retry_seconds)},
            )
