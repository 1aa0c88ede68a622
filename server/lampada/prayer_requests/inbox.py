"""What the editor looks up and changes in received requests."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from typing import Annotated
from zoneinfo import ZoneInfo

from pydantic import BaseModel, Field
from sqlalchemy import ColumnElement, Date, cast, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from lampada.prayer_requests.models import DeliveryState, PrayerRequest, RequestKind
from lampada.prayer_requests.schemas import ServiceType

PAGE_SIZE = 50
MAX_DURATION_DAYS = 3660

RequestId = Annotated[int, Field(ge=1, lt=2**63)]


class Status(StrEnum):
    UNPRINTED = "unprinted"
    MAIL_FAILING = "mail_failing"
    UNKNOWN_TYPE = "unknown_type"


IS_READABLE = PrayerRequest.erased_at.is_(None)
STATUS_CLAUSES = {
    Status.UNPRINTED: IS_READABLE & PrayerRequest.printed_at.is_(None),
    Status.MAIL_FAILING: IS_READABLE & PrayerRequest.last_error.is_not(None),
    Status.UNKNOWN_TYPE: PrayerRequest.duration_days.is_(None),
}


class RequestFilter(BaseModel):
    id: RequestId | None = None
    kind: RequestKind | None = None
    service_type: ServiceType | None = None
    status: Status | None = None
    received_from: date | None = None
    received_until: date | None = None

    def build_clauses(self, time_zone: ZoneInfo) -> list[ColumnElement[bool]]:
        received_on = cast(func.timezone(time_zone.key, PrayerRequest.received_at), Date)
        clauses = []
        if self.id:
            clauses.append(PrayerRequest.id == self.id)
        if self.kind:
            clauses.append(PrayerRequest.kind == self.kind)
        if self.service_type:
            clauses.append(PrayerRequest.service_type == self.service_type)
        if self.status:
            clauses.append(STATUS_CLAUSES[self.status])
        if self.received_from:
            clauses.append(received_on >= self.received_from)
        if self.received_until:
            clauses.append(received_on <= self.received_until)
        return clauses


@dataclass(frozen=True)
class RequestPage:
    requests: Sequence[PrayerRequest]
    number: int
    total_count: int

    @property
    def has_next(self) -> bool:
        return self.number * PAGE_SIZE < self.total_count


async def count_requests(database: AsyncSession, *clauses: ColumnElement[bool]) -> int:
    return (await database.scalars(select(func.count(PrayerRequest.id)).where(*clauses))).one()


async def list_requests(
    database: AsyncSession, *clauses: ColumnElement[bool]
) -> Sequence[PrayerRequest]:
    query = select(PrayerRequest).where(*clauses).order_by(PrayerRequest.id)
    return (await database.scalars(query)).all()


async def get_request_page(
    database: AsyncSession, page_number: int, *clauses: ColumnElement[bool]
) -> RequestPage:
    query = select(PrayerRequest).where(*clauses).order_by(PrayerRequest.id.desc())
    requests = await database.scalars(query.offset((page_number - 1) * PAGE_SIZE).limit(PAGE_SIZE))
    return RequestPage(requests.all(), page_number, await count_requests(database, *clauses))


async def list_service_types(database: AsyncSession) -> Sequence[str]:
    query = select(PrayerRequest.service_type).distinct().order_by(PrayerRequest.service_type)
    return (await database.scalars(query)).all()


async def get_latest_mail_error(database: AsyncSession) -> str | None:
    query = select(PrayerRequest.last_error).where(STATUS_CLAUSES[Status.MAIL_FAILING])
    return await database.scalar(query.order_by(PrayerRequest.id.desc()).limit(1))


async def queue_mail(database: AsyncSession, clause: ColumnElement[bool]) -> None:
    await database.execute(
        update(PrayerRequest)
        .where(IS_READABLE, clause)
        .values(
            delivery_state=DeliveryState.PENDING,
            attempt_count=0,
            next_attempt_at=func.now(),
            last_error=None,
        )
    )


async def mark_printed(database: AsyncSession, request_ids: Sequence[int]) -> None:
    await database.execute(
        update(PrayerRequest)
        .where(PrayerRequest.id == func.any(list(request_ids)), STATUS_CLAUSES[Status.UNPRINTED])
        .values(printed_at=func.now())
    )


async def assign_duration(database: AsyncSession, service_type: str, duration_days: int) -> None:
    """Sets the duration of the requests for `service_type` that have none."""
    await database.execute(
        update(PrayerRequest)
        .where(PrayerRequest.service_type == service_type, STATUS_CLAUSES[Status.UNKNOWN_TYPE])
        .values(duration_days=duration_days)
    )


async def delete_request(database: AsyncSession, request_id: int) -> None:
    await database.execute(delete(PrayerRequest).where(PrayerRequest.id == request_id))
