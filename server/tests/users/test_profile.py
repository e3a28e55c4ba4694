import pytest

from tests.support.responses import get_field_errors


@pytest.mark.parametrize(
    "changes",
    [
        {"display_name": "奶奶 👵"},
        {"time_zone": "Pacific/Auckland"},
        {"unit_system": "imperial"},
        {"push_token": "installation-1"},
        {"notify_new_memory": False},
        {"notify_social": False},
        {"notify_vaccine": False},
    ],
)
async def test_update_changes_only_the_given_field(parent, changes):
    original_user = (await parent.get("/me")).json()

    await parent.patch("/me", json=changes)

    assert (await parent.get("/me")).json() == original_user | changes


@pytest.mark.parametrize(
    "changes",
    [{"display_name": None}, {"display_name": "a" * 41}, {"time_zone": "Europe"}],
)
async def test_invalid_update_names_the_field(parent, changes):
    response = await parent.patch("/me", json=changes)

    assert get_field_errors(response).keys() == changes.keys()
