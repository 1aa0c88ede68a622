from starlette.middleware.base import RequestResponseEndpoint
from starlette.requests import Request
from starlette.responses import PlainTextResponse, Response
from starlette.types import ASGIApp, Receive, Scope, Send

from lampada.errors import DATABASE_UNAVAILABLE_ERRORS, log_database_error

MAX_FORM_BYTES = 4 * 1024 * 1024
FORM_CONTENT_TYPES = ("application/x-www-form-urlencoded", "multipart/form-data")

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'self'; img-src 'self' data:; "
        "base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}


class HeadAsGetMiddleware:
    """starlette-admin treats any method but GET as a submission, so HEAD would save an empty form.

    The scope is copied, so uvicorn still sees HEAD and omits the body.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope.get("method") == "HEAD":
            scope = {**scope, "method": "GET"}
        await self._app(scope, receive, send)


async def add_security_headers(request: Request, call_next: RequestResponseEndpoint) -> Response:
    response = await call_next(request)
    response.headers.update(SECURITY_HEADERS)
    # Static files are revalidated. Pages hold people's names and stay out of the browser's cache.
    response.headers["Cache-Control"] = "no-cache" if "ETag" in response.headers else "no-store"
    return response


async def limit_form_size(request: Request, call_next: RequestResponseEndpoint) -> Response:
    """Bounds what the CSRF check reads into memory before anyone is authenticated.

    Uploads are not forms and have their own limits. Starlette's RequestBodyLimitMiddleware is not
    used because its exception becomes a 500 inside starlette-admin's middleware.
    """
    content_type = request.headers.get("Content-Type", "").lower()
    if any(form_type in content_type for form_type in FORM_CONTENT_TYPES):
        if "Transfer-Encoding" in request.headers:
            return PlainTextResponse("A form must declare its Content-Length.", 411)
        if int(request.headers.get("Content-Length", 0)) > MAX_FORM_BYTES:
            return PlainTextResponse("This form is too large to save. Go back and shorten it.", 413)
    return await call_next(request)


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
