from starlette.middleware.base import RequestResponseEndpoint
from starlette.requests import Request
from starlette.responses import PlainTextResponse, Response

from lampada.errors import DATABASE_UNAVAILABLE_ERRORS, log_database_error

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'self'; img-src 'self' data:; "
        "base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}


async def add_security_headers(request: Request, call_next: RequestResponseEndpoint) -> Response:
    response = await call_next(request)
    response.headers.update(SECURITY_HEADERS)
    # Static files are revalidated. Pages hold people's names and stay out of the browser's cache.
    response.headers["Cache-Control"] = "no-cache" if "ETag" in response.headers else "no-store"
    return response


async def report_database_outage(request: Request, call_next: RequestResponseEndpoint) -> Response:
    try:
        return await call_next(request)
    except DATABASE_UNAVAILABLE_ERRORS as error:
        log_database_error(request, error)
        return PlainTextResponse(
            "The database cannot be reached, and nothing was saved. "
            "Keep this page open and reload it in a minute.",
            503,
        )
