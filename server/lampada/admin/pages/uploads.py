import errno
import logging

from pydantic import BaseModel
from starlette.requests import ClientDisconnect, Request
from starlette.responses import JSONResponse, Response

from lampada.admin.context import get_database, get_settings
from lampada.admin.forms.fields import clean_text
from lampada.admin.pages.base import parse_parameters
from lampada.media.errors import RejectedFileError
from lampada.media.models import MediaKind
from lampada.media.uploads import UPLOAD_POLICIES, store_upload
from lampada.schemas import ResponseSchema

logger = logging.getLogger(__name__)

MAX_ORIGINAL_NAME_LENGTH = 255


class UploadParameters(BaseModel):
    kind: MediaKind
    name: str


class UploadedFile(ResponseSchema):
    name: str
    original_name: str
    url: str
    thumbnail_url: str


async def receive_upload(request: Request) -> Response:
    """Stores the request's body as one file. The query parameter `name` is the file's own name."""
    parameters = parse_parameters(UploadParameters, {**request.query_params, **request.path_params})
    original_name = clean_text(parameters.name)[:MAX_ORIGINAL_NAME_LENGTH]
    media_directory = get_settings(request).media_directory
    try:
        UPLOAD_POLICIES[parameters.kind].check_size(int(request.headers.get("Content-Length", 0)))
        file = await store_upload(request.stream(), parameters.kind, original_name, media_directory)
    except RejectedFileError as error:
        return JSONResponse({"message": f"“{original_name}” {error}"}, 422)
    except ClientDisconnect:
        return JSONResponse({"message": f"“{original_name}” did not arrive whole."}, 400)
    except OSError as error:
        if error.errno != errno.ENOSPC:
            raise
        logger.error("No space left in MEDIA_DIRECTORY %s", media_directory)
        return JSONResponse(
            {"message": f"“{original_name}” was not saved: the server’s disk is full."}, 507
        )
    get_database(request).add(file)
    return JSONResponse(UploadedFile.model_validate(file).model_dump(), 201)
