"""Puts one invalid value at a time into each field of each operation's valid request."""

from dataclasses import replace
from unittest.mock import ANY
from uuid import uuid4

import pytest

from dandle.app import MAX_JSON_BODY_BYTES
from dandle.pagination import encode_cursor
from tests.contract.access_rules import SAMPLES_BY_OPERATION_NAME
from tests.contract.sample_requests import OPENAPI_DOCUMENT, OPERATIONS_BY_NAME, send_sample
from tests.support.accounts import sign_up
from tests.support.responses import get_error


def iterate_body_fields():
    """Yield (operation name, field name, field schema) for each field of each JSON body."""
    for operation_name, operation in OPERATIONS_BY_NAME.items():
        if content := operation.get("requestBody", {}).get("content", {}).get("application/json"):
            model_name = content["schema"]["$ref"].rpartition("/")[2]
            model = OPENAPI_DOCUMENT["components"]["schemas"][model_name]
            for field_name, schema in model["properties"].items():
                yield operation_name, field_name, schema


def iterate_parameters(location):
    for operation_name, operation in OPERATIONS_BY_NAME.items():
        for parameter in operation.get("parameters", []):
            if parameter["in"] == location:
                yield operation_name, parameter["name"], parameter["schema"]


def is_date_schema(schema):
    return any(variant.get("format") == "date" for variant in schema.get("anyOf", [schema]))


# The keys are attributes of SampleRequest.
FIELDS_BY_LOCATION = {
    "body": list(iterate_body_fields()),
    "query": list(iterate_parameters("query")),
    "path_values": list(iterate_parameters("path")),
}


@pytest.fixture
def send_to_fields(parent, record_ids):
    """Send value in each selected field, and return the fields that got each status code."""

    async def send_value(value, *, location, is_selected=lambda name, schema: True):
        fields_by_status = {}
        for operation_name, field_name, schema in FIELDS_BY_LOCATION[location]:
            if is_selected(field_name, schema):
                sample = SAMPLES_BY_OPERATION_NAME[operation_name]
                values = getattr(sample, location) | {field_name: value}
                invalid_sample = replace(sample, **{location: values})
                response = await send_sample(parent, operation_name, invalid_sample, record_ids)
                fields = fields_by_status.setdefault(response.status_code, [])
                fields.append(f"{operation_name} {field_name}")
        return fields_by_status

    return send_value


@pytest.mark.parametrize(
    "value", ["passw\0rd1", "passw\ud83drd1", float("nan"), float("inf"), 10**30], ids=ascii
)
async def test_every_body_field_refuses_an_unstorable_value(send_to_fields, value):
    assert await send_to_fields(value, location="body") == {422: ANY}


async def test_every_query_parameter_refuses_a_nul_character(send_to_fields):
    assert await send_to_fields("a\0b", location="query") == {403: ANY, 422: ANY}


async def test_every_path_parameter_refuses_a_nul_character(send_to_fields):
    assert await send_to_fields("a%00b", location="path_values") == {403: ANY, 410: ANY, 422: ANY}


async def test_every_unknown_id_is_forbidden_like_a_hidden_one(send_to_fields):
    fields_by_status = await send_to_fields(
        str(uuid4()),
        location="path_values",
        is_selected=lambda _, schema: schema.get("format") == "uuid",
    )

    # Removing an item from an editable memory is idempotent, so that the app can repeat it.
    idempotent_field = "DELETE /memories/{memory_id}/media/{media_id} media_id"
    assert fields_by_status == {403: ANY, 204: [idempotent_field]}


@pytest.mark.parametrize("location", ["body", "query"])
@pytest.mark.parametrize("value", ["9999-12-31", "0001-01-01"])
async def test_every_date_refuses_an_extreme_year(send_to_fields, location, value):
    fields_by_status = await send_to_fields(
        value, location=location, is_selected=lambda _, schema: is_date_schema(schema)
    )

    assert fields_by_status == {422: ANY}


@pytest.mark.parametrize(
    ("parameter_name", "value"),
    [
        ("month", "9999-12"),
        ("month", "2024-13"),
        ("cursor", "not a cursor é"),
        ("cursor", encode_cursor("2024-05-10")),
        ("limit", 201),
    ],
)
async def test_every_list_refuses_an_invalid_parameter(send_to_fields, parameter_name, value):
    fields_by_status = await send_to_fields(
        value, location="query", is_selected=lambda name, _: name == parameter_name
    )

    assert fields_by_status == {422: ANY}


async def test_every_json_body_has_a_size_limit(send_to_fields):
    assert await send_to_fields("a" * MAX_JSON_BODY_BYTES, location="body") == {413: ANY}


async def test_oversized_body_gets_the_standard_error_body(anonymous):
    response = await sign_up(anonymous, display_name="a" * MAX_JSON_BODY_BYTES)

    assert get_error(response) == (413, "too_large")


async def test_oversized_body_without_content_length_is_refused(anonymous):
    async def stream_body():
        yield b" " * (MAX_JSON_BODY_BYTES + 1)

    response = await anonymous.post("/auth/signup", content=stream_body())

    assert get_error(response) == (413, "too_large")


async def test_validation_error_does_not_echo_the_input(anonymous):
    response = await anonymous.post("/auth/signup", json={"password": "hunter2"})

    assert response.status_code == 422
    assert "hunter2" not in response.text
