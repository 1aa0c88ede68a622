import math
import time

from limits import RateLimitItem
from limits.storage import MemoryStorage
from limits.strategies import MovingWindowRateLimiter
from starlette.requests import Request

from lampada.errors import RateLimitExceededError


class RateLimiter:
    """Counts events per key in this worker's memory, so that no client address is stored."""

    def __init__(self, limit: RateLimitItem) -> None:
        self._limit = limit
        self._window = MovingWindowRateLimiter(MemoryStorage())

    def record_event(self, key: str) -> None:
        """Counts one event for `key`, or raises RateLimitExceededError if it is at the limit."""
        if not self._window.hit(self._limit, key):
            reset_time = self._window.get_window_stats(self._limit, key).reset_time
            raise RateLimitExceededError(max(1, math.ceil(reset_time - time.time())))

    def clear_events(self, key: str) -> None:
        self._window.clear(self._limit, key)


def get_client_address(request: Request) -> str:
    """Returns the peer address, which uvicorn replaces from a trusted proxy's X-Forwarded-For."""
    return request.client.host if request.client else "unknown"
