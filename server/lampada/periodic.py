import logging
from collections.abc import Awaitable, Callable

import anyio

logger = logging.getLogger(__name__)


async def run_periodically(
    job_name: str, interval_seconds: float, run_job: Callable[[], Awaitable[object]]
) -> None:
    """Calls `run_job` until cancelled. A run of consecutive failures is logged once."""
    is_failing = False
    while True:
        try:
            await run_job()
        except Exception:
            if not is_failing:
                logger.exception("%s failed; retrying every %s s", job_name, interval_seconds)
            is_failing = True
        else:
            if is_failing:
                logger.info("%s recovered", job_name)
            is_failing = False
        await anyio.sleep(interval_seconds)
