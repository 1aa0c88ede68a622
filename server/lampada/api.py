"""The public HTTP API, without the resources that serving it needs."""

from fastapi import FastAPI
from starlette.types import Lifespan

from lampada import health
from lampada.errors import register_error_handlers
from lampada.feed import router as feed
from lampada.prayer_requests import router as prayer_requests


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    app = FastAPI(
        title="Lampada",
        version="1.0.0",
        lifespan=lifespan,
        # The schema is committed as openapi.json; the interactive pages would load from a CDN.
        openapi_url=None,
        # Spans would record client addresses.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    app.include_router(feed.router)
    app.include_router(prayer_requests.router)
    app.include_router(health.router)
    register_error_handlers(app)
    return app
