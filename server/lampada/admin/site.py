from pathlib import Path

import fontpkg
from starlette.applications import Starlette
from starlette.middleware import Middleware
from starlette.middleware.base import BaseHTTPMiddleware
from starlette.middleware.sessions import SessionMiddleware
from starlette.requests import Request
from starlette.responses import FileResponse
from starlette.routing import Route
from starlette_admin import DropDown
from starlette_admin.contrib.sqla import Admin

from lampada.accounts.service import SESSION_LIFETIME
from lampada.admin import formatting
from lampada.admin.auth import EditorAuthProvider
from lampada.admin.content.albums import AlbumView
from lampada.admin.content.articles import ArticleView
from lampada.admin.content.feasts import FeastView
from lampada.admin.content.media import PuzzlePhotoView, TrackView, VideoView
from lampada.admin.content.monastery import ContactsView, DonationView, MonasteryView
from lampada.admin.content.request_types import RequestTypeView
from lampada.admin.middleware import (
    HeadAsGetMiddleware,
    add_security_headers,
    limit_form_size,
    report_database_outage,
)
from lampada.admin.pages.inbox import InboxView
from lampada.admin.pages.overview import OverviewView
from lampada.admin.pages.previews import preview_article, preview_feast
from lampada.admin.pages.reading import SlipsView, TodayView
from lampada.admin.pages.uploads import receive_upload
from lampada.config import Settings
from lampada.database import SINGLETON_ID, SessionFactory
from lampada.prayer_requests.models import KIND_HEADINGS

BASE_URL = "/admin"
PACKAGE_DIRECTORY = Path(__file__).parent


def build_middlewares(settings: Settings) -> list[Middleware]:
    return [
        Middleware(HeadAsGetMiddleware),
        Middleware(BaseHTTPMiddleware, dispatch=add_security_headers),
        Middleware(BaseHTTPMiddleware, dispatch=report_database_outage),
        Middleware(BaseHTTPMiddleware, dispatch=limit_form_size),
        Middleware(
            SessionMiddleware,
            secret_key=settings.secret_key.get_secret_value(),
            session_cookie="lampada_session",
            max_age=int(SESSION_LIFETIME.total_seconds()),
            path=BASE_URL,
            https_only=settings.secure_cookies,
        ),
    ]


def build_menu() -> list[DropDown]:
    return [
        DropDown("Prayer requests", [InboxView(), SlipsView(), TodayView(), RequestTypeView()]),
        DropDown(
            "Monastery",
            [MonasteryView(), ArticleView(), FeastView(), ContactsView(), DonationView()],
        ),
        DropDown("Pictures and sound", [AlbumView(), VideoView(), TrackView(), PuzzlePhotoView()]),
    ]


async def get_font(request: Request) -> FileResponse:
    return FileResponse(fontpkg.path("Literata"), media_type="font/ttf")


def mount_admin(app: Starlette, settings: Settings, session_factory: SessionFactory) -> None:
    admin = Admin(
        session_factory,
        title="Lampada",
        base_url=BASE_URL,
        templates_dir=str(PACKAGE_DIRECTORY / "templates"),
        static_dir=str(PACKAGE_DIRECTORY / "static"),
        index_view=OverviewView(),
        auth_provider=EditorAuthProvider(),
        secret_key=settings.secret_key.get_secret_value(),
        middlewares=build_middlewares(settings),
        # Dates follow the monastery's time zone, not the browser's.
        timezone_config=None,
    )
    for section in build_menu():
        admin.add_view(section)
    admin.routes += [
        Route("/literata.ttf", get_font, name="font"),
        Route("/uploads/{kind}", receive_upload, methods=["POST"], name="upload"),
        Route("/previews/article", preview_article, methods=["POST"]),
        Route("/previews/feast", preview_feast, methods=["POST"]),
    ]
    admin.templates.env.filters.update(
        format_count=formatting.format_count,
        format_date=formatting.format_date,
        format_duration=formatting.format_duration,
    )
    admin.templates.env.globals.update(
        kind_headings=KIND_HEADINGS, singleton_id=SINGLETON_ID, time_zone=settings.time_zone
    )
    admin.mount_to(app)
    admin.app.state.settings = settings
    admin.app.state.session_factory = session_factory
