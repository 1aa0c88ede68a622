from collections.abc import Mapping
from typing import Any, TypeVar

from pydantic import BaseModel, ValidationError
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import Response
from starlette_admin import CustomView
from starlette_admin.flash import get_flashed_messages
from starlette_admin.helpers import not_none

Parameters = TypeVar("Parameters", bound=BaseModel)


def parse_parameters(model: type[Parameters], values: Mapping[str, Any]) -> Parameters:
    """Validates a query string or a form. An empty input counts as absent."""
    try:
        return model.model_validate({name: value for name, value in values.items() if value})
    except ValidationError as error:
        first_error = error.errors()[0]
        parameter_label = str(first_error["loc"][0]).replace("_", " ").capitalize()
        raise HTTPException(400, f"{parameter_label}: {first_error['msg']}.") from None


class PageView(CustomView):
    def render_page(self, request: Request, template_name: str, **context: Any) -> Response:
        page_context = {"title": self.menu_label, "flashed_messages": get_flashed_messages(request)}
        return not_none(self.templates).TemplateResponse(
            request, template_name, page_context | context
        )
