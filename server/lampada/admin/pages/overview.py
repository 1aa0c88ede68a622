from dataclasses import dataclass

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import Request
from starlette.responses import Response
from starlette_admin import route

from lampada.admin.content.articles import SECTION_LABELS
from lampada.admin.context import get_database, get_monastery_today, get_settings
from lampada.admin.pages.base import PageView
from lampada.database import SINGLETON_ID, Base
from lampada.feed import models
from lampada.feed.service import list_in_order
from lampada.prayer_requests import inbox
from lampada.prayer_requests.reading_period import list_running_requests


@dataclass(frozen=True)
class SetupStep:
    label: str
    is_done: bool
    view_key: str
    # The row whose form the step opens; None opens the form for a new row.
    row_id: str | int | None = None


async def has_rows(database: AsyncSession, model: type[Base]) -> bool:
    return bool(await database.scalar(select(exists().select_from(model))))


async def list_setup_steps(database: AsyncSession) -> list[SetupStep]:
    monastery = await database.get_one(models.Monastery, SINGLETON_ID)
    contacts = await database.get_one(models.Contacts, SINGLETON_ID)
    donation = await database.get_one(models.DonationDetails, SINGLETON_ID)
    has_contact = bool(contacts.addresses or contacts.phones or contacts.emails)
    return [
        SetupStep(
            "Name the monastery and choose its calendar",
            bool(monastery.name),
            "monastery",
            SINGLETON_ID,
        ),
        SetupStep(
            "Add a request type", await has_rows(database, models.RequestType), "request-types"
        ),
        SetupStep("Add an address, phone or e-mail", has_contact, "contacts", SINGLETON_ID),
        SetupStep(
            "Write the schedule of services", bool(contacts.schedule), "contacts", SINGLETON_ID
        ),
        SetupStep("Add a feast", await has_rows(database, models.Feast), "feasts"),
        *(
            SetupStep(
                f"Write the article “{SECTION_LABELS[article.section]}”",
                bool(article.body),
                "articles",
                article.id,
            )
            for article in await list_in_order(database, models.Article)
        ),
        SetupStep(
            "Add donation details",
            bool(donation.iban or donation.pay_url),
            "donations",
            SINGLETON_ID,
        ),
        SetupStep(
            "Add a picture of the monastery", bool(monastery.image_name), "monastery", SINGLETON_ID
        ),
        SetupStep("Add a photo album", await has_rows(database, models.Photo), "albums"),
        SetupStep("Add a recording", await has_rows(database, models.Track), "recordings"),
        SetupStep("Add a video", await has_rows(database, models.Video), "videos"),
        SetupStep(
            "Add a puzzle photo", await has_rows(database, models.PuzzlePhoto), "puzzle-photos"
        ),
    ]


class OverviewView(PageView):
    menu_label = "Overview"
    route_name = "index"
    add_to_menu = False

    @route("")
    async def index(self, request: Request) -> Response:
        database = get_database(request)
        running_requests = await list_running_requests(database, get_settings(request).time_zone)
        return self.render_page(
            request,
            "overview.html",
            today=get_monastery_today(request),
            monastery=await database.get_one(models.Monastery, SINGLETON_ID),
            setup_steps=await list_setup_steps(database),
            status_counts={
                status: await inbox.count_requests(database, clause)
                for status, clause in inbox.STATUS_CLAUSES.items()
            },
            running_name_count=sum(len(running.names) for running in running_requests),
            mail_error=await inbox.get_latest_mail_error(database),
        )
