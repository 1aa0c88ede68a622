"""Typed access to what starlette-admin and mount_admin attach to a request."""

from datetime import date

from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import Request

from lampada.config import Settings
from lampada.database import SessionFactory
from lampada.prayer_requests.reading_period import get_today


def get_database(request: Request) -> AsyncSession:
    """Returns the request's session, which is committed unless the response is an error."""
    database: AsyncSession = request.state.session
    return database


def get_session_factory(request: Request) -> SessionFactory:
    session_factory: SessionFactory = request.app.state.session_factory
    return session_factory


def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


def get_monastery_today(request: Request) -> date:
    return get_today(get_settings(request).time_zone)
