import pytest

from dandle.growth.standards import MAX_AGE_DAYS, get_distribution


# The expected values are from WHO's percentile tables, where a month is 30.4375 days.
@pytest.mark.parametrize(
    ("sex", "age_days", "percentile", "expected_kg"),
    [
        ("female", 0, 3, 2.4),
        ("female", 365, 50, 8.9),
        ("female", 1826, 97, 24.4),
        ("male", 0, 97, 4.3),
        ("male", 183, 50, 7.9),
        ("male", 1826, 3, 14.3),
    ],
)
def test_weight_matches_published_value(sex, age_days, percentile, expected_kg):
    distribution = get_distribution("weight_kg", sex=sex, age_days=age_days)

    assert distribution.compute_measurement(percentile) == pytest.approx(expected_kg, abs=0.06)


@pytest.mark.parametrize(
    ("age_days", "percentile", "expected_cm"),
    [(0, 50, 49.1), (365, 3, 69.2), (730, 50, 86.4), (731, 50, 85.7), (1826, 97, 118.4)],
)
def test_height_matches_published_value(age_days, percentile, expected_cm):
    distribution = get_distribution("height_cm", sex="female", age_days=age_days)

    assert distribution.compute_measurement(percentile) == pytest.approx(expected_cm, abs=0.1)


@pytest.mark.parametrize("indicator", ["height_cm", "weight_kg"])
@pytest.mark.parametrize("age_days", [0, 200, MAX_AGE_DAYS])
def test_compute_percentile_inverts_compute_measurement(indicator, age_days):
    distribution = get_distribution(indicator, sex="male", age_days=age_days)

    measurement = distribution.compute_measurement(62)

    assert distribution.compute_percentile(measurement) == pytest.approx(62)
