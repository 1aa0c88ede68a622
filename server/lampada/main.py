import gc
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from functools import partial

import anyio
from fastapi import FastAPI
from limits import RateLimitItemPerMinute

from lampada.admin.site import mount_admin
from lampada.api import create_api
from lampada.config import Settings
from lampada.database import create_database_engine, create_session_factory
from lampada.feed.cache import VERSION_CHECK_INTERVAL_SECONDS, FeedCache
from lampada.media.cleanup import CLEANUP_INTERVAL_SECONDS, delete_unused_media
from lampada.media.files import MediaFiles
from lampada.periodic import run_periodically
from lampada.prayer_requests.mailer import Mailer, SmtpMailer
from lampada.prayer_requests.outbox import POLL_INTERVAL_SECONDS, Outbox
from lampada.prayer_requests.reading_period import ERASURE_INTERVAL_SECONDS, erase_expired_requests
from lampada.rate_limit import RateLimiter


def create_app(settings: Settings, mailer: Mailer) -> FastAPI:
    engine = create_database_engine(settings.database_url)
    session_factory = create_session_factory(engine)
    feed_cache = FeedCache(session_factory)
    outbox = Outbox(session_factory, mailer, settings)
    erase_requests = partial(erase_expired_requests, session_factory, settings)
    delete_media = partial(delete_unused_media, session_factory, settings.media_directory)
    periodic_jobs: list[tuple[str, float, Callable[[], Awaitable[object]]]] = [
        ("Feed refresh", VERSION_CHECK_INTERVAL_SECONDS, feed_cache.refresh_feed),
        ("Mail delivery", POLL_INTERVAL_SECONDS, outbox.deliver_due_requests),
        ("Request erasure", ERASURE_INTERVAL_SECONDS, erase_requests),
        ("Media cleanup", CLEANUP_INTERVAL_SECONDS, delete_media),
    ]

    @asynccontextmanager
    async def run_periodic_jobs(app: FastAPI) -> AsyncIterator[None]:
        async with anyio.create_task_group() as task_group:
            for job in periodic_jobs:
                task_group.start_soon(run_periodically, *job)
            yield
            task_group.cancel_scope.cancel()
        await engine.dispose()

    app = create_api(lifespan=run_periodic_jobs)
    app.state.engine = engine
    app.state.session_factory = session_factory
    app.state.feed_cache = feed_cache
    app.state.request_rate_limiter = RateLimiter(
        RateLimitItemPerMinute(settings.requests_per_minute)
    )
    settings.media_directory.mkdir(parents=True, exist_ok=True)
    app.mount("/media", MediaFiles(directory=settings.media_directory))
    mount_admin(app, settings, session_factory)
    return app


def create_production_app() -> FastAPI:
    settings = Settings()
    app = create_app(settings, SmtpMailer(settings))
    # Otherwise every full collection scans all imported objects, which pauses the event loop.
    gc.freeze()
    return app
