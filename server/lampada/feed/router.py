import re

from fastapi import APIRouter, Request, Response

from lampada.feed.cache import FeedCache
from lampada.feed.schemas import ContentFeed
from lampada.schemas import ErrorResponse

router = APIRouter()

ACCEPTS_GZIP = re.compile(r"\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))", re.IGNORECASE)

IF_NONE_MATCH_PARAMETER = {"name": "If-None-Match", "in": "header", "schema": {"type": "string"}}


# The cache and the headers are read from `request`: on this hot path, resolving declared
# parameters and dependencies costs more than the rest of the route.
@router.get(
    "/feed",
    operation_id="getFeed",
    response_model=ContentFeed,
    responses={
        304: {"description": "If-None-Match holds the current ETag"},
        503: {"model": ErrorResponse},
    },
    openapi_extra={"parameters": [IF_NONE_MATCH_PARAMETER]},
)
async def get_feed(request: Request) -> Response:
    """Returns all of the monastery's content."""
    cache: FeedCache = request.app.state.feed_cache
    feed = await cache.get_feed()
    headers = {"ETag": feed.etag, "Cache-Control": "no-cache", "Vary": "Accept-Encoding"}
    if feed.etag.removeprefix("W/") in request.headers.get("If-None-Match", ""):
        return Response(status_code=304, headers=headers)
    if ACCEPTS_GZIP.search(request.headers.get("Accept-Encoding", "")):
        headers["Content-Encoding"] = "gzip"
        return Response(feed.gzip_body, headers=headers, media_type="application/json")
    return Response(feed.json_body, headers=headers, media_type="application/json")
