"""Generated requests to existing records: no server error, and responses match the schema."""

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.contract.access_rules import SAMPLES_BY_OPERATION_NAME
from tests.contract.sample_requests import OPENAPI_DOCUMENT, build_path_values

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_dict(
    OPENAPI_DOCUMENT,
    config=schemathesis.Config.from_dict(
        {
            "seed": 1,
            "generation": {"with-security-parameters": False},
            "phases": {"coverage": {"enabled": False}},
        }
    ),
)


def use_existing_ids(case, record_ids):
    """A generated id would get 403 before the rest of the request is looked at."""
    path_values = build_path_values(SAMPLES_BY_OPERATION_NAME[case.operation.label], record_ids)
    case.path_parameters = {name: path_values[name] for name in case.path_parameters}
    if isinstance(case.body, dict) and "child_id" in case.body:
        case.body["child_id"] = record_ids["child_id"]


@pytest.fixture
async def idle_app(app, record_ids):
    """Schemathesis runs the app on its own event loop, which cannot use this loop's connections."""
    await app.state.database.close()
    return app


@schema.parametrize()
@hypothesis.settings(
    max_examples=10,
    database=None,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_generated_request_gets_a_documented_response(case, idle_app, parent, record_ids):
    use_existing_ids(case, record_ids)

    case.call_and_validate(
        app=idle_app, headers={"Authorization": f"Bearer {parent.access_token}"}, checks=CHECKS
    )
