import json

import pytest
from hypothesis import HealthCheck, given, strategies
from hypothesis import settings as hypothesis_settings

from tests.builders import build_request_body

any_text = strategies.text(strategies.characters(exclude_categories=()), max_size=50)
any_json = strategies.recursive(
    strategies.none()
    | strategies.booleans()
    | strategies.integers()
    | strategies.floats()
    | any_text,
    lambda children: strategies.lists(children) | strategies.dictionaries(any_text, children),
    max_leaves=8,
)
field_overrides = strategies.dictionaries(
    strategies.sampled_from(["kind", "names", "serviceType", "note"]) | any_text,
    any_text | strategies.lists(any_text, max_size=22) | any_json,
    max_size=2,
)


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"requests_per_minute": 10_000})


@hypothesis_settings(
    derandomize=True, deadline=None, max_examples=300, suppress_health_check=list(HealthCheck)
)
@given(overrides=field_overrides)
async def test_any_json_body_is_stored_or_rejected_with_422(client, overrides):
    content = json.dumps(build_request_body() | overrides)

    response = await client.post(
        "/requests", content=content, headers={"Content-Type": "application/json"}
    )

    assert response.status_code in (204, 422)
