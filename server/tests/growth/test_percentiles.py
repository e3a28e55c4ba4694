from datetime import date, timedelta

import pytest

from dandle.growth.percentiles import compute_correction_days
from tests.support.children import create_child
from tests.support.growth import create_growth_entry, list_growth_entries


@pytest.fixture
async def preterm_child(parent):
    return await create_child(parent, birth_date="2024-01-15", due_date="2024-03-11")


async def get_curves(actor, child):
    response = await actor.get(f"/children/{child['id']}/growth-curves")
    return response.raise_for_status().json()


async def test_median_birth_measurements_are_at_50th_percentile(parent, child):
    entry = await create_growth_entry(
        parent, child, measured_on=child["birth_date"], weight_kg=3.232, height_cm=49.15
    )

    assert (entry["weight_percentile"], entry["height_percentile"]) == (50, 50)


async def test_missing_measurement_has_no_percentile(parent, child):
    entry = await create_growth_entry(parent, child, height_cm=None)

    assert entry["height_percentile"] is None


@pytest.mark.parametrize(("weight_kg", "expected_percentile"), [(0.5, 0), (120, 100)])
async def test_extreme_weight_has_bounded_percentile(parent, child, weight_kg, expected_percentile):
    entry = await create_growth_entry(parent, child, weight_kg=weight_kg)

    assert entry["weight_percentile"] == expected_percentile


async def test_unspecified_sex_has_no_percentile(parent):
    child = await create_child(parent, sex="unspecified")

    entry = await create_growth_entry(parent, child)

    assert entry["weight_percentile"] is None


async def test_percentile_follows_change_of_sex(parent, child):
    await create_growth_entry(parent, child, measured_on=child["birth_date"], weight_kg=3.346)

    await parent.patch(f"/children/{child['id']}", json={"sex": "boy"})

    [entry] = await list_growth_entries(parent, child)
    assert entry["weight_percentile"] == 50


@pytest.mark.parametrize(
    ("birth_date", "measured_on", "has_percentile"),
    [
        ("2020-01-15", "2025-01-15", True),
        ("2020-01-15", "2025-01-16", False),
        ("2020-02-29", "2025-02-28", True),
        ("2020-02-29", "2025-03-02", False),
    ],
)
async def test_percentiles_end_at_age_five(parent, birth_date, measured_on, has_percentile):
    child = await create_child(parent, birth_date=birth_date)

    entry = await create_growth_entry(parent, child, measured_on=measured_on, weight_kg=18)

    assert (entry["weight_percentile"] is not None) == has_percentile


@pytest.mark.parametrize(
    ("days_early", "expected_days"), [(-7, 0), (21, 0), (22, 22), (133, 133), (134, 0)]
)
def test_age_is_corrected_for_gestation_from_21_to_under_37_weeks(days_early, expected_days):
    birth_date = date(2024, 2, 29)

    correction_days = compute_correction_days(
        birth_date=birth_date, due_date=birth_date + timedelta(days=days_early)
    )

    assert correction_days == expected_days


async def test_preterm_baby_is_compared_with_newborns_on_due_date(parent, preterm_child):
    entry = await create_growth_entry(
        parent, preterm_child, measured_on="2024-03-11", weight_kg=3.232
    )

    assert entry["weight_percentile"] == 50


async def test_preterm_baby_has_no_percentile_before_due_date(parent, preterm_child):
    entry = await create_growth_entry(parent, preterm_child, measured_on="2024-03-10", weight_kg=3)

    assert entry["weight_percentile"] is None


@pytest.mark.parametrize(
    ("measured_on", "is_corrected"), [("2026-01-14", True), ("2026-01-15", False)]
)
async def test_correction_ends_at_age_two(parent, child, preterm_child, measured_on, is_corrected):
    fields = {"measured_on": measured_on, "weight_kg": 11}

    term_entry = await create_growth_entry(parent, child, **fields)
    preterm_entry = await create_growth_entry(parent, preterm_child, **fields)

    assert (preterm_entry["weight_percentile"] != term_entry["weight_percentile"]) == is_corrected


async def test_weight_curve_starts_with_published_birth_weights(parent, child):
    curves = await get_curves(parent, child)

    assert curves["weight_kg"][0] == pytest.approx(
        {"age_days": 0, "p3": 2.4, "p15": 2.8, "p50": 3.2, "p85": 3.7, "p97": 4.2}, abs=0.06
    )


async def test_height_curve_ends_at_age_five(parent, child):
    curves = await get_curves(parent, child)

    last_point = curves["height_cm"][-1]
    assert (last_point["age_days"], last_point["p50"]) == (1827, pytest.approx(109.4, abs=0.1))


async def test_preterm_curve_starts_on_due_date(parent, preterm_child):
    curves = await get_curves(parent, preterm_child)

    assert (curves["correction_days"], curves["weight_kg"][0]["age_days"]) == (56, 56)


@pytest.mark.parametrize(
    "fields", [{"sex": "unspecified"}, {"birth_date": None, "due_date": "2024-01-15"}]
)
async def test_curves_are_empty_without_sex_or_birth_date(parent, fields):
    child = await create_child(parent, **fields)

    curves = await get_curves(parent, child)

    assert curves == {"correction_days": 0, "height_cm": [], "weight_kg": []}
