from functools import partial

from pydantic import BaseModel, Field
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response
from starlette_admin import route
from starlette_admin.flash import flash

from lampada.admin.context import get_database, get_settings
from lampada.admin.pages.base import PageView, parse_parameters
from lampada.prayer_requests import inbox
from lampada.prayer_requests.models import PrayerRequest
from lampada.prayer_requests.reading_period import compute_last_day
from lampada.prayer_requests.schemas import ServiceType


class InboxQuery(inbox.RequestFilter):
    page: int = Field(default=1, ge=1, le=1_000_000)


class RequestForm(BaseModel):
    request_id: inbox.RequestId


class DurationForm(BaseModel):
    service_type: ServiceType
    duration_days: int = Field(ge=1, le=inbox.MAX_DURATION_DAYS)


def redirect_to_inbox(request: Request, message: str) -> Response:
    """Returns to the inbox with the filter that the form's action carried."""
    flash(request, message, "success")
    return RedirectResponse(request.url_for("admin:inbox").replace(query=request.url.query), 303)


class InboxView(PageView):
    menu_label = "Inbox"
    icon = "fa-solid fa-inbox"
    path = "/requests"
    route_name = "inbox"

    @route("")
    async def index(self, request: Request) -> Response:
        database = get_database(request)
        time_zone = get_settings(request).time_zone
        query = parse_parameters(InboxQuery, request.query_params)
        clauses = query.build_clauses(time_zone)
        return self.render_page(
            request,
            "inbox.html",
            query=query,
            is_filtered=bool(clauses),
            page=await inbox.get_request_page(database, query.page, *clauses),
            service_type_choices={name: name for name in await inbox.list_service_types(database)},
            compute_last_day=partial(compute_last_day, time_zone=time_zone),
            max_duration_days=inbox.MAX_DURATION_DAYS,
        )

    @route("/resend", methods=["POST"])
    async def resend_request(self, request: Request) -> Response:
        form = parse_parameters(RequestForm, await request.form())
        await inbox.queue_mail(get_database(request), PrayerRequest.id == form.request_id)
        return redirect_to_inbox(
            request, f"The e-mail for request {form.request_id} is on its way."
        )

    @route("/resend-failing", methods=["POST"])
    async def resend_failing_requests(self, request: Request) -> Response:
        await inbox.queue_mail(
            get_database(request), inbox.STATUS_CLAUSES[inbox.Status.MAIL_FAILING]
        )
        return redirect_to_inbox(request, "The e-mails are being sent again.")

    @route("/duration", methods=["POST"])
    async def set_duration(self, request: Request) -> Response:
        form = parse_parameters(DurationForm, await request.form())
        await inbox.assign_duration(get_database(request), form.service_type, form.duration_days)
        return redirect_to_inbox(request, "The number of days was saved.")

    @route("/delete", methods=["POST"])
    async def delete_request(self, request: Request) -> Response:
        form = parse_parameters(RequestForm, await request.form())
        await inbox.delete_request(get_database(request), form.request_id)
        return redirect_to_inbox(request, f"Request {form.request_id} was deleted.")
