from datetime import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, Identity, Index, func, text
from sqlalchemy.orm import Mapped, mapped_column

from lampada.database import Base


class RequestKind(StrEnum):
    HEALTH = "health"
    REPOSE = "repose"


class DeliveryState(StrEnum):
    PENDING = "pending"
    DELIVERED = "delivered"
    FAILED = "failed"


KIND_HEADINGS = {RequestKind.HEALTH: "For the health of", RequestKind.REPOSE: "For the repose of"}


class PrayerRequest(Base):
    """A received request. The row is also its outbox entry."""

    __tablename__ = "prayer_requests"
    __table_args__ = (
        Index(
            "ix_prayer_requests_pending",
            "next_attempt_at",
            postgresql_where=text("delivery_state = 'pending'"),
        ),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    idempotency_key: Mapped[str | None] = mapped_column(unique=True)
    kind: Mapped[RequestKind]
    names: Mapped[list[str]]
    service_type: Mapped[str]
    note: Mapped[str]
    received_at: Mapped[datetime] = mapped_column(server_default=func.now(), index=True)
    # Copied from the request type on arrival; None when service_type matched no type.
    duration_days: Mapped[int | None]

    delivery_state: Mapped[DeliveryState] = mapped_column(default=DeliveryState.PENDING)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(server_default=func.now())
    last_error: Mapped[str | None]
    # The time of the first delivery; resending does not change it.
    delivered_at: Mapped[datetime | None]

    # The time of the first printing.
    printed_at: Mapped[datetime | None]
    erased_at: Mapped[datetime | None]
