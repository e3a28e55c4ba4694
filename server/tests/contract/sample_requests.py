"""Describes a valid request to one operation, and sends it as any caller."""

import json
from collections.abc import Callable
from dataclasses import dataclass, field
from uuid import UUID

from dandle.app import create_api
from tests.support.image_files import build_jpeg

OPENAPI_DOCUMENT = create_api().openapi()
# An operation's name is its method and path, such as "GET /children/{child_id}".
OPERATIONS_BY_NAME = {
    f"{method.upper()} {path}": operation
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations.items()
}


@dataclass(frozen=True)
class SampleRequest:
    """A string such as "{child_id}" in body or path_values stands for the id of that record."""

    expected_outcomes: dict
    body: dict | None = None
    query: dict = field(default_factory=dict)
    path_values: dict = field(default_factory=dict)
    upload_fields: dict | None = None
    # For a signed URL: (settings, record_ids, user_id) -> the token of that caller.
    sign_token: Callable | None = None


def substitute_ids(values, record_ids):
    return {
        name: value.format(**record_ids) if isinstance(value, str) else value
        for name, value in values.items()
    }


def build_path_values(sample, record_ids):
    return record_ids | substitute_ids(sample.path_values, record_ids)


async def send_sample(caller, operation_name, sample, record_ids):
    method, path = operation_name.split()
    options = {"params": sample.query}
    if sample.sign_token:
        token = "unsigned"
        if caller.access_token:
            token = sample.sign_token(caller.app.state.settings, record_ids, UUID(caller.id))
        options["params"] = {"token": token} | sample.query
    if sample.body is not None:
        # Unlike httpx, json.dumps encodes NaN and lone surrogates.
        options["content"] = json.dumps(substitute_ids(sample.body, record_ids))
        options["headers"] = {"Content-Type": "application/json"}
    if sample.upload_fields is not None:
        options["data"] = sample.upload_fields
        options["files"] = {"file": ("photo.jpg", build_jpeg())}
    return await caller.request(
        method, path.format(**build_path_values(sample, record_ids)), **options
    )
