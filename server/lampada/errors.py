"""Maps exceptions to HTTP responses."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc

from lampada.schemas import FieldError, ValidationErrorResponse

logger = logging.getLogger(__name__)

DATABASE_RETRY_AFTER_SECONDS = 5
DATABASE_UNAVAILABLE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)


class RateLimitExceededError(Exception):
    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(f"rate limit exceeded; retry after {retry_after_seconds} s")
        self.retry_after_seconds = retry_after_seconds


def build_unavailable_response(detail: str, retry_after_seconds: int) -> JSONResponse:
    return JSONResponse({"detail": detail}, 503, {"Retry-After": str(retry_after_seconds)})


def log_database_error(request: Request, error: Exception) -> None:
    logger.warning("Database unavailable for %s: %s", request.url.path, type(error).__name__)


async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
    log_database_error(request, error)
    return build_unavailable_response("database unavailable", DATABASE_RETRY_AFTER_SECONDS)


def register_error_handlers(app: FastAPI) -> None:
    for error_class in DATABASE_UNAVAILABLE_ERRORS:
        app.add_exception_handler(error_class, handle_database_error)

    @app.exception_handler(RateLimitExceededError)
    async def handle_rate_limit(request: Request, error: RateLimitExceededError) -> JSONResponse:
        # 503 rather than 429: the app abandons a request on any 4xx but retries a 5xx.
        return build_unavailable_response(str(error), error.retry_after_seconds)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_input(request: Request, error: RequestValidationError) -> JSONResponse:
        # The default handler echoes the input, and fails on NaN and unpaired surrogates in it.
        detail = [FieldError.model_validate(item) for item in error.errors()]
        return JSONResponse(ValidationErrorResponse(detail=detail).model_dump(), 422)
