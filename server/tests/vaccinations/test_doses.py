import pytest

from tests.support.children import create_child
from tests.support.notifications import get_recipient_ids
from tests.support.responses import get_field_errors, list_items
from tests.support.vaccinations import create_vaccine_dose, list_vaccine_doses, post_vaccine_dose

FUTURE_DATE = "2099-01-01"


async def list_pending_doses(actor):
    return await list_items(actor, "/me/pending-vaccine-doses")


async def test_co_parent_lists_doses_by_due_date(parent, co_parent, child):
    later_dose = await create_vaccine_dose(parent, child, due_on="2025-09-14")
    earlier_dose = await create_vaccine_dose(parent, child, due_on="2025-03-14")

    assert await list_vaccine_doses(co_parent, child) == [earlier_dose, later_dose]


async def test_setting_given_on_marks_dose_given(parent, child):
    dose = await create_vaccine_dose(parent, child)

    response = await parent.patch(f"/vaccine-doses/{dose['id']}", json={"given_on": "2025-03-17"})

    assert response.json() == dose | {"given_on": "2025-03-17", "status": "given"}


async def test_clearing_given_on_restores_status(parent, child):
    dose = await create_vaccine_dose(parent, child, due_on=FUTURE_DATE, given_on="2025-03-17")

    response = await parent.patch(f"/vaccine-doses/{dose['id']}", json={"given_on": None})

    assert response.json()["status"] == "upcoming"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "   "),
        ("name", "💉" * 61),
        ("due_on", "2025-02-29"),
        ("due_on", "9999-12-31"),
        ("given_on", FUTURE_DATE),
        ("remind_days_before", -1),
        ("remind_days_before", 15),
        ("note", "x" * 501),
        ("note", "a\x00b"),
    ],
)
async def test_create_refuses_invalid_field(parent, child, field, value):
    response = await post_vaccine_dose(parent, child, **{field: value})

    assert list(get_field_errors(response)) == [field]


@pytest.mark.parametrize("changes", [{"name": None}, {"due_on": None}, {"given_on": FUTURE_DATE}])
async def test_update_refuses_invalid_field(parent, child, changes):
    dose = await create_vaccine_dose(parent, child)

    response = await parent.patch(f"/vaccine-doses/{dose['id']}", json=changes)

    assert get_field_errors(response).keys() == changes.keys()


async def test_name_length_counts_code_points_after_trimming(parent, child):
    dose = await create_vaccine_dose(parent, child, name=f" {'💉' * 60} ")

    assert dose["name"] == "💉" * 60


async def test_whitespace_note_is_null(parent, child):
    dose = await create_vaccine_dose(parent, child, note=" \n ")

    assert dose["note"] is None


async def test_deleted_dose_is_not_listed(parent, child):
    dose = await create_vaccine_dose(parent, child)

    await parent.delete(f"/vaccine-doses/{dose['id']}")

    assert await list_vaccine_doses(parent, child) == []


@pytest.mark.parametrize("resource", ["vaccine-doses", "vaccine-schedules"])
async def test_family_member_cannot_read_vaccinations(family, child, resource):
    response = await family.get(f"/children/{child['id']}/{resource}")

    assert response.status_code == 403


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_live_update_reaches_only_parents(
    parent, co_parent, family, child, push_service, method
):
    dose = await create_vaccine_dose(parent, child)
    push_service.sent_events.clear()

    await parent.request(method, f"/vaccine-doses/{dose['id']}", json={"name": "BCG"})

    assert get_recipient_ids(push_service, "vaccine_dose") == {parent.id, co_parent.id}


async def test_pending_doses_cover_all_children(parent, child):
    sibling = await create_child(parent, name="Leo")
    await create_vaccine_dose(parent, child, due_on="2099-02-01")
    await create_vaccine_dose(parent, sibling, due_on="2099-01-01")

    doses = await list_pending_doses(parent)

    assert [dose["child_name"] for dose in doses] == ["Leo", "Mia"]


@pytest.mark.parametrize(
    "fields", [{"due_on": FUTURE_DATE, "given_on": "2025-03-17"}, {"due_on": "2025-03-14"}]
)
async def test_pending_doses_exclude_given_and_past_doses(parent, child, fields):
    await create_vaccine_dose(parent, child, **fields)

    assert await list_pending_doses(parent) == []


async def test_pending_doses_exclude_followed_children(parent, family, child):
    await create_vaccine_dose(parent, child, due_on=FUTURE_DATE)

    assert await list_pending_doses(family) == []
