from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lampada.feed.models import RequestType
from lampada.prayer_requests.models import PrayerRequest
from lampada.prayer_requests.schemas import PrayerRequestCreate


async def create_request(
    database: AsyncSession, body: PrayerRequestCreate, idempotency_key: str | None
) -> None:
    """Stores the request, unless one with the same `idempotency_key` exists."""
    # An unknown service_type is stored without a duration: a queued request can outlive its type.
    duration_days = (
        select(RequestType.duration_days)
        .where(RequestType.name == body.service_type)
        .scalar_subquery()
    )
    await database.execute(
        insert(PrayerRequest)
        .values(**body.model_dump(), idempotency_key=idempotency_key, duration_days=duration_days)
        .on_conflict_do_nothing(index_elements=[PrayerRequest.idempotency_key])
    )
