from datetime import UTC, datetime, timedelta

import anyio
import pytest

from lampada.prayer_requests.mailer import DeliveryError
from lampada.prayer_requests.models import DeliveryState, PrayerRequest
from lampada.prayer_requests.outbox import Outbox, compute_retry_delay
from tests.builders import build_prayer_request, insert_rows, list_rows


@pytest.fixture
def outbox(app, mailer, settings):
    return Outbox(app.state.session_factory, mailer, settings)


async def test_marks_a_mailed_request_delivered(outbox, database):
    await insert_rows(database, build_prayer_request())

    await outbox.deliver_due_requests()

    [request] = await list_rows(database, PrayerRequest)
    assert request.delivery_state == DeliveryState.DELIVERED
    assert request.delivered_at is not None


async def test_concurrent_workers_mail_each_request_once(outbox, database, mailer):
    await insert_rows(database, *(build_prayer_request() for _ in range(12)))

    async with anyio.create_task_group() as task_group:
        for _ in range(3):
            task_group.start_soon(outbox.deliver_due_requests)

    subjects = [message["Subject"] for message in mailer.messages]
    assert len(subjects) == len(set(subjects)) == 12


async def test_postpones_a_request_after_a_temporary_failure(outbox, database, mailer):
    await insert_rows(database, build_prayer_request())
    mailer.error = DeliveryError("451 try later", is_permanent=False)

    await outbox.deliver_due_requests()

    [request] = await list_rows(database, PrayerRequest)
    assert (request.delivery_state, request.attempt_count) == (DeliveryState.PENDING, 1)
    assert request.next_attempt_at > datetime.now(UTC)


async def test_resumes_a_retry_that_an_earlier_process_scheduled(outbox, database, mailer):
    next_attempt_at = datetime.now(UTC) - timedelta(seconds=1)
    await insert_rows(
        database, build_prayer_request(attempt_count=3, next_attempt_at=next_attempt_at)
    )

    await outbox.deliver_due_requests()

    assert len(mailer.messages) == 1


async def test_keeps_an_undeliverable_request_with_its_error(outbox, database, mailer):
    await insert_rows(database, build_prayer_request(names=["Anna"]))
    mailer.error = DeliveryError("550 no such mailbox", is_permanent=True)

    await outbox.deliver_due_requests()

    [request] = await list_rows(database, PrayerRequest)
    assert request.delivery_state == DeliveryState.FAILED
    assert (request.names, request.last_error) == (["Anna"], "550 no such mailbox")


async def test_failure_log_holds_no_names(outbox, database, mailer, caplog):
    await insert_rows(database, build_prayer_request(names=["Seraphim"]))
    mailer.error = DeliveryError("554 rejected text: Seraphim", is_permanent=True)

    await outbox.deliver_due_requests()

    assert "failed" in caplog.text
    assert "Seraphim" not in caplog.text


@pytest.mark.parametrize(
    ("attempt_count", "expected_seconds"), [(1, 30), (2, 60), (8, 3840), (5000, 3840)]
)
def test_retry_delay_doubles_up_to_a_maximum(attempt_count, expected_seconds):
    assert compute_retry_delay(attempt_count, 30) == timedelta(seconds=expected_seconds)
