import json

import anyio
import pytest
from httpx import ASGITransport, AsyncClient

from lampada.prayer_requests.models import PrayerRequest
from tests.builders import build_request_body, build_request_type, insert_rows, list_rows

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_commits_the_request_before_responding(client, database):
    body = build_request_body(kind="repose", names=["John", "Мария"], note="Fortieth day")

    response = await client.post("/requests", json=body)

    [stored] = await list_rows(database, PrayerRequest)
    assert response.status_code == 204
    assert (stored.kind, stored.names, stored.note) == ("repose", ["John", "Мария"], "Fortieth day")


async def test_copies_the_duration_of_the_request_type(client, database):
    await insert_rows(database, build_request_type(name="Forty days", duration_days=40))

    await client.post("/requests", json=build_request_body(serviceType="Forty days"))

    assert (await list_rows(database, PrayerRequest))[0].duration_days == 40


async def test_stores_an_unknown_type_without_a_duration(client, database):
    await client.post("/requests", json=build_request_body(serviceType="Retired type"))

    assert (await list_rows(database, PrayerRequest))[0].duration_days is None


async def test_concurrent_repeats_of_an_idempotency_key_store_one_request(client, database):
    status_codes = []

    async def submit_request():
        headers = {"Idempotency-Key": "0b7c7f0e"}
        response = await client.post("/requests", json=build_request_body(), headers=headers)
        status_codes.append(response.status_code)

    async with anyio.create_task_group() as task_group:
        for _ in range(5):
            task_group.start_soon(submit_request)

    assert status_codes == [204] * 5
    assert len(await list_rows(database, PrayerRequest)) == 1


async def test_stores_identical_requests_that_have_no_idempotency_key(client, database):
    await client.post("/requests", json=build_request_body())
    await client.post("/requests", json=build_request_body())

    assert len(await list_rows(database, PrayerRequest)) == 2


@pytest.mark.parametrize(
    ("names", "expected_names"),
    [
        pytest.param(["  Anna\u00a0"], ["Anna"], id="trims"),
        pytest.param(["Andre\u0301"], ["André"], id="applies NFC"),
        pytest.param(["Анна", "АННА ", "John"], ["Анна", "John"], id="removes duplicates"),
        pytest.param([" " + "e\u0301" * 40], ["é" * 40], id="counts after NFC and trimming"),
        pytest.param(["𠮷" * 40], ["𠮷" * 40], id="counts code points"),
    ],
)
async def test_normalizes_names(client, database, names, expected_names):
    await client.post("/requests", json=build_request_body(names=names))

    assert (await list_rows(database, PrayerRequest))[0].names == expected_names


async def test_accepts_a_request_at_every_limit(client):
    names = [f"{index:040}" for index in range(20)]
    body = build_request_body(names=names, serviceType="s" * 80, note="n\r\n" * 149 + "nn")

    response = await client.post("/requests", json=body)

    assert response.status_code == 204


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("kind", "thanks"),
        ("names", []),
        ("names", [f"Name {index}" for index in range(21)]),
        ("names", ["  "]),
        ("names", ["a" * 41]),
        ("names", ["Anna\n2. John"]),
        ("names", ["An\x00na"]),
        ("names", ["\ud800"]),
        ("names", [float("nan")]),
        ("names", "Anna"),
        ("serviceType", ""),
        ("serviceType", "s" * 81),
        ("serviceType", "Moleben\r\nBcc: someone@example.org"),
        ("note", "n" * 301),
        ("note", "\x1b[2J"),
        ("note", None),
        ("deviceId", "1234"),
    ],
    ids=lambda value: ascii(value)[:24],
)
async def test_rejects_an_invalid_field_and_names_it(client, field_name, value):
    content = json.dumps(build_request_body(**{field_name: value}))

    response = await client.post("/requests", content=content, headers=JSON_HEADERS)

    assert response.status_code == 422
    assert response.json()["detail"][0]["loc"][:2] == ["body", field_name]


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"[]", b"\xff\xfe\xfd", b"[" * 20_000, b'{"\\ud800": 1}'],
    ids=lambda content: ascii(content[:12]),
)
async def test_rejects_a_malformed_body(client, content):
    response = await client.post("/requests", content=content, headers=JSON_HEADERS)

    assert response.status_code in (400, 422)


async def test_rejects_a_body_over_32_kb(client):
    response = await client.post("/requests", json=build_request_body(note=" " * 33_000))

    assert response.status_code == 413


async def test_rejects_a_chunked_body_over_32_kb(client):
    async def generate_chunks():
        for _ in range(33):
            yield b" " * 1024

    response = await client.post("/requests", content=generate_chunks(), headers=JSON_HEADERS)

    assert response.status_code == 413


class TestRateLimit:
    @pytest.fixture
    def settings(self, settings):
        return settings.model_copy(update={"requests_per_minute": 2})

    @pytest.fixture(autouse=True)
    async def _reach_limit(self, client):
        for _ in range(2):
            await client.post("/requests", json=build_request_body())

    async def test_returns_503_with_retry_after(self, client):
        response = await client.post("/requests", json=build_request_body())

        assert response.status_code == 503
        assert 1 <= int(response.headers["Retry-After"]) <= 60

    async def test_ignores_a_forwarded_header_that_no_trusted_proxy_resolved(self, client):
        headers = {"X-Forwarded-For": "192.0.2.1"}

        response = await client.post("/requests", json=build_request_body(), headers=headers)

        assert response.status_code == 503

    async def test_counts_each_address_separately(self, app):
        transport = ASGITransport(app, client=("192.0.2.1", 1234))

        async with AsyncClient(transport=transport, base_url="https://testserver") as other_client:
            response = await other_client.post("/requests", json=build_request_body())

        assert response.status_code == 204
