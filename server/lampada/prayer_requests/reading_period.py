"""How long a request is read, and when its names are erased.

Reading starts when the slip is first printed or, without a slip, when the mail is first
delivered. The day of the start is not counted, because that day's service may be over.
"""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Date, cast, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from lampada.config import Settings
from lampada.database import SessionFactory
from lampada.prayer_requests.models import PrayerRequest

ERASURE_INTERVAL_SECONDS = 3600


def get_today(time_zone: ZoneInfo) -> date:
    return datetime.now(time_zone).date()


def compute_last_day(request: PrayerRequest, time_zone: ZoneInfo) -> date | None:
    """Returns None while the request has no duration or its reading has not started."""
    started_at = request.printed_at or request.delivered_at
    if started_at is None or request.duration_days is None:
        return None
    return started_at.astimezone(time_zone).date() + timedelta(days=request.duration_days)


def build_last_day_clause(time_zone: ZoneInfo) -> ColumnElement[date]:
    """The SQL equivalent of compute_last_day."""
    started_at = func.coalesce(PrayerRequest.printed_at, PrayerRequest.delivered_at)
    return cast(func.timezone(time_zone.key, started_at), Date) + PrayerRequest.duration_days


async def list_running_requests(
    database: AsyncSession, time_zone: ZoneInfo
) -> Sequence[PrayerRequest]:
    """Returns the requests whose last day has not passed, or is not known yet."""
    last_day = build_last_day_clause(time_zone)
    query = select(PrayerRequest).where(last_day.is_(None) | (last_day >= get_today(time_zone)))
    return (await database.scalars(query.order_by(PrayerRequest.id))).all()


async def erase_expired_requests(session_factory: SessionFactory, settings: Settings) -> None:
    """Erases names and notes. The row stays, so that its idempotency key is still recognized."""
    cutoff_day = get_today(settings.time_zone) - timedelta(days=settings.retention_days)
    async with session_factory.begin() as database:
        await database.execute(
            update(PrayerRequest)
            .where(
                PrayerRequest.erased_at.is_(None),
                build_last_day_clause(settings.time_zone) < cutoff_day,
            )
            .values(names=[], note="", last_error=None, erased_at=func.now())
        )
