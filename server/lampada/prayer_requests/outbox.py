"""Mails stored requests. Delivery is at least once: a crash after sending repeats the mail."""

import logging
from datetime import UTC, datetime, timedelta

from sqlalchemy import func, select

from lampada.config import Settings
from lampada.database import SessionFactory
from lampada.prayer_requests.mailer import DeliveryError, Mailer
from lampada.prayer_requests.message import build_message
from lampada.prayer_requests.models import DeliveryState, PrayerRequest

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 1
MAX_RETRY_DOUBLINGS = 7


def compute_retry_delay(attempt_count: int, initial_delay_seconds: float) -> timedelta:
    doubling_count = min(attempt_count - 1, MAX_RETRY_DOUBLINGS)
    return timedelta(seconds=initial_delay_seconds * 2**doubling_count)


class Outbox:
    def __init__(self, session_factory: SessionFactory, mailer: Mailer, settings: Settings) -> None:
        self._session_factory = session_factory
        self._mailer = mailer
        self._settings = settings

    async def deliver_due_requests(self) -> None:
        while True:
            # The row lock lasts until the outcome is committed, so no other worker sends the row.
            async with self._session_factory.begin() as database:
                request = await database.scalar(
                    select(PrayerRequest)
                    .where(
                        PrayerRequest.delivery_state == DeliveryState.PENDING,
                        PrayerRequest.next_attempt_at <= func.now(),
                        PrayerRequest.erased_at.is_(None),
                    )
                    .order_by(PrayerRequest.next_attempt_at)
                    .limit(1)
                    .with_for_update(skip_locked=True)
                )
                if request is None:
                    return
                await self._attempt_delivery(request)

    async def _attempt_delivery(self, request: PrayerRequest) -> None:
        request.attempt_count += 1
        try:
            await self._mailer.send_message(build_message(request, self._settings))
        except DeliveryError as error:
            self._record_failure(request, error)
        else:
            request.delivery_state = DeliveryState.DELIVERED
            request.delivered_at = request.delivered_at or datetime.now(UTC)
            request.last_error = None

    def _record_failure(self, request: PrayerRequest, error: DeliveryError) -> None:
        # The server's reply is stored but not logged: a content filter may quote the message.
        request.last_error = str(error)
        if error.is_permanent:
            request.delivery_state = DeliveryState.FAILED
        else:
            delay = compute_retry_delay(request.attempt_count, self._settings.mail_retry_seconds)
            request.next_attempt_at = datetime.now(UTC) + delay
        logger.warning(
            "Mail for request %d failed: attempt_count=%d delivery_state=%s",
            request.id,
            request.attempt_count,
            request.delivery_state,
        )
