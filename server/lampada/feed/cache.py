import gzip
import hashlib
from dataclasses import dataclass

import anyio

from lampada.database import SessionFactory
from lampada.feed.schemas import ContentFeed
from lampada.feed.service import build_feed, get_feed_version

VERSION_CHECK_INTERVAL_SECONDS = 1


@dataclass(frozen=True)
class EncodedFeed:
    version: int
    etag: str
    json_body: bytes
    gzip_body: bytes


def encode_feed(feed: ContentFeed) -> EncodedFeed:
    json_body = feed.model_dump_json().encode()
    # A content hash stays correct when a restored database repeats a version number.
    digest = hashlib.sha256(json_body).hexdigest()[:32]
    gzip_body = gzip.compress(json_body, compresslevel=6, mtime=0)
    return EncodedFeed(feed.version, f'W/"{digest}"', json_body, gzip_body)


class FeedCache:
    """One worker's encoded feed. A periodic task refreshes it, so requests run no query."""

    def __init__(self, session_factory: SessionFactory) -> None:
        self._session_factory = session_factory
        self._feed: EncodedFeed | None = None
        self._refresh_lock = anyio.Lock()

    async def get_feed(self) -> EncodedFeed:
        return self._feed or await self.refresh_feed()

    async def refresh_feed(self) -> EncodedFeed:
        """Rebuilds the feed if the database holds a different version."""
        async with self._refresh_lock, self._session_factory() as database:
            # One snapshot for all queries, so that the content matches its version.
            await database.connection(execution_options={"isolation_level": "REPEATABLE READ"})
            if self._feed is None or self._feed.version != await get_feed_version(database):
                self._feed = await anyio.to_thread.run_sync(encode_feed, await build_feed(database))
            return self._feed
