from io import BytesIO
from itertools import chain
from zipfile import ZipFile

import pytest

from tests.contract.access_rules import ALLOWED, SAMPLES_BY_OPERATION_NAME
from tests.contract.sample_requests import OPERATIONS_BY_NAME, send_sample
from tests.support.family_records import PARENTS_ONLY_TEXT
from tests.support.memberships import end_membership

READ_OPERATION_NAMES = [name for name in SAMPLES_BY_OPERATION_NAME if name.startswith("GET ")]
# The rest return no body, and some of them end the session or delete the records.
WRITE_OPERATION_NAMES_WITH_BODY = [
    name
    for name, operation in OPERATIONS_BY_NAME.items()
    if name not in READ_OPERATION_NAMES and "204" not in operation["responses"]
]


async def collect_outcomes(callers, operation_name, record_ids):
    sample = SAMPLES_BY_OPERATION_NAME[operation_name]
    outcomes = {}
    for caller_name, caller in callers.items():
        response = await send_sample(caller, operation_name, sample, record_ids)
        outcomes[caller_name] = ALLOWED if response.is_success else response.status_code
    return outcomes


async def find_exposures(caller, operation_names, record_ids, *, values):
    """Return an (operation name, value) pair for each of values that a response contains."""
    exposures = []
    for name in operation_names:
        response = await send_sample(caller, name, SAMPLES_BY_OPERATION_NAME[name], record_ids)
        content = read_content(response)
        exposures += [(name, value) for value in values if value.encode() in content]
    return exposures


def read_content(response):
    if response.headers["Content-Type"] != "application/zip":
        return response.content
    with ZipFile(BytesIO(response.content)) as archive:
        return b"".join(map(archive.read, archive.namelist()))


def test_every_operation_has_an_access_rule():
    assert set(SAMPLES_BY_OPERATION_NAME) == set(OPERATIONS_BY_NAME)


@pytest.mark.parametrize("operation_name", OPERATIONS_BY_NAME)
async def test_operation_admits_only_the_expected_callers(callers, record_ids, operation_name):
    outcomes = await collect_outcomes(callers, operation_name, record_ids)

    assert outcomes == SAMPLES_BY_OPERATION_NAME[operation_name].expected_outcomes


@pytest.mark.parametrize("caller_name", ["stranger", "family", "parent"])
async def test_no_response_shows_the_email_or_phone_of_another_user(
    callers, record_ids, execute_owner_sql, caller_name
):
    caller = callers[caller_name]
    result = await execute_owner_sql(
        "UPDATE users SET phone = '+44' || abs(hashtext(email)) WHERE id <> :caller_id"
        " RETURNING email, phone",
        caller_id=caller.id,
    )
    contact_details = list(chain.from_iterable(result))
    operation_names = READ_OPERATION_NAMES + WRITE_OPERATION_NAMES_WITH_BODY

    exposures = await find_exposures(caller, operation_names, record_ids, values=contact_details)

    assert exposures == []


@pytest.mark.parametrize("caller_name", ["friend", "family"])
async def test_no_read_shows_parents_only_text_to_a_follower(callers, record_ids, caller_name):
    exposures = await find_exposures(
        callers[caller_name], READ_OPERATION_NAMES, record_ids, values=[PARENTS_ONLY_TEXT]
    )

    assert exposures == []


async def test_no_read_shows_the_child_to_a_removed_member(parent, family, record_ids):
    await end_membership(parent, family)

    exposures = await find_exposures(
        family, READ_OPERATION_NAMES, record_ids, values=['"Mia"', f'"{record_ids["child_id"]}"']
    )

    assert exposures == []
