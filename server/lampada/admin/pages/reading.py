"""The pages that go to the altar."""

from pydantic import BaseModel, Json
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response
from starlette_admin import route
from starlette_admin.flash import flash

from lampada.admin.context import get_database, get_monastery_today, get_settings
from lampada.admin.formatting import format_count
from lampada.admin.pages.base import PageView, parse_parameters
from lampada.prayer_requests import inbox
from lampada.prayer_requests.reading_period import compute_last_day, list_running_requests
from lampada.prayer_requests.slips import build_slips, group_names


class PrintedForm(BaseModel):
    # The requests that were on the page, so that one arriving meanwhile stays unprinted.
    request_ids: Json[list[inbox.RequestId]]


class SlipsView(PageView):
    menu_label = "Slips to print"
    icon = "fa-solid fa-print"
    path = "/slips"
    route_name = "slips"

    @route("")
    async def index(self, request: Request) -> Response:
        """Shows the unprinted requests, or those that the inbox's filter parameters select."""
        time_zone = get_settings(request).time_zone
        clauses = parse_parameters(inbox.RequestFilter, request.query_params).build_clauses(
            time_zone
        )
        requests = await inbox.list_requests(
            get_database(request),
            inbox.IS_READABLE,
            *(clauses or [inbox.STATUS_CLAUSES[inbox.Status.UNPRINTED]]),
        )
        return self.render_page(
            request,
            "slips.html",
            slips=build_slips(requests, time_zone),
            unprinted_ids=[listed.id for listed in requests if listed.printed_at is None],
        )

    @route("/printed", methods=["POST"])
    async def mark_printed(self, request: Request) -> Response:
        form = parse_parameters(PrintedForm, await request.form())
        await inbox.mark_printed(get_database(request), form.request_ids)
        flash(
            request,
            f"{format_count(len(form.request_ids), 'request')} marked as printed.",
            "success",
        )
        return RedirectResponse(request.url_for("admin:slips"), 303)


class TodayView(PageView):
    menu_label = "To be read today"
    icon = "fa-solid fa-book-bible"
    path = "/today"
    route_name = "today"

    @route("")
    async def index(self, request: Request) -> Response:
        time_zone = get_settings(request).time_zone
        requests = await list_running_requests(get_database(request), time_zone)
        groups = group_names(
            (running, compute_last_day(running, time_zone)) for running in requests
        )
        return self.render_page(
            request, "today.html", groups=groups, today=get_monastery_today(request)
        )
