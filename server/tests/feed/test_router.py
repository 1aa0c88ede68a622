import pytest
from sqlalchemy import event

from tests.builders import build_request_type, insert_rows


async def test_compresses_for_a_client_that_accepts_gzip(client):
    response = await client.get("/feed", headers={"Accept-Encoding": "br, gzip;q=0.8"})

    assert response.headers["Content-Encoding"] == "gzip"
    assert response.json()["calendarStyle"] == "julian"


@pytest.mark.parametrize("accept_encoding", ["identity", "gzip;q=0", "gzip; q=0.0, br"])
async def test_does_not_compress_for_other_clients(client, accept_encoding):
    response = await client.get("/feed", headers={"Accept-Encoding": accept_encoding})

    assert "Content-Encoding" not in response.headers


async def test_returns_304_for_the_current_etag(client):
    etag = (await client.get("/feed")).headers["ETag"]

    response = await client.get("/feed", headers={"If-None-Match": etag})

    assert response.status_code == 304
    assert response.content == b""


async def test_returns_the_new_feed_for_an_outdated_etag(app, client, database):
    etag = (await client.get("/feed")).headers["ETag"]
    await insert_rows(database, build_request_type(name="One year"))
    await app.state.feed_cache.refresh_feed()

    response = await client.get("/feed", headers={"If-None-Match": etag})

    assert response.json()["requestTypes"] == ["One year"]


async def test_serves_a_cached_feed_without_a_query(app, client):
    await client.get("/feed")
    checkouts = []
    event.listen(app.state.engine.sync_engine, "checkout", lambda *args: checkouts.append(args))

    await client.get("/feed")

    assert checkouts == []


async def test_does_not_rebuild_an_unchanged_feed(app):
    first_feed = await app.state.feed_cache.refresh_feed()

    assert await app.state.feed_cache.refresh_feed() is first_feed
