"""Endpoints that a form's script calls to show the result of what is being typed."""

from starlette.requests import Request
from starlette.responses import HTMLResponse, PlainTextResponse, Response
from starlette_admin.exceptions import FormValidationError

from lampada.admin.content.feasts import DATE_FIELDS, check_day_exists, describe_next_date
from lampada.feed.markdown import render_html
from lampada.feed.models import Feast


async def preview_article(request: Request) -> Response:
    return HTMLResponse(render_html(str((await request.form()).get("body", ""))))


async def preview_feast(request: Request) -> Response:
    form = await request.form()
    typed_values = {field.name: await field.parse_form_data(request, form) for field in DATE_FIELDS}
    shown_fields = [field for field in DATE_FIELDS if field.is_shown(typed_values)]
    if not all(typed_values[field.name] for field in shown_fields):
        return PlainTextResponse("Shown here once the date is filled in.")
    try:
        feast = Feast(
            **{field.name: field.convert_value(typed_values[field.name]) for field in shown_fields}
        )
        check_day_exists(feast.month, feast.day)
    except ValueError as error:
        return PlainTextResponse(str(error))
    except FormValidationError as error:
        return PlainTextResponse(error.msg("day"))
    return PlainTextResponse(await describe_next_date(request, feast))
