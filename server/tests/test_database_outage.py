import pytest

from tests.admin.browser import AdminBrowser
from tests.builders import build_request_body


@pytest.fixture
def database_url(unused_port):
    return f"postgresql://127.0.0.1:{unused_port}/lampada"


@pytest.mark.parametrize("path", ["/health", "/feed"])
async def test_get_returns_503(client, path):
    response = await client.get(path)

    assert response.status_code == 503


async def test_request_gets_503_with_retry_after(client):
    response = await client.post("/requests", json=build_request_body())

    assert response.status_code == 503
    assert response.headers["Retry-After"] == "5"


async def test_log_holds_no_names(client, caplog):
    await client.post("/requests", json=build_request_body(names=["Seraphim"]))

    assert "Database unavailable" in caplog.text
    assert "Seraphim" not in caplog.text


async def test_editors_site_says_that_nothing_was_saved(client):
    await client.get("/admin/login")

    response = await AdminBrowser(client).log_in()

    assert response.status_code == 503
    assert "nothing was saved" in response.text
