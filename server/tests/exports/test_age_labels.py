from datetime import date

import pytest

from dandle.exports.page import format_age, format_pregnancy_week


@pytest.mark.parametrize(
    ("day", "expected_label"),
    [
        (date(2024, 1, 15), "The first day"),
        (date(2024, 1, 16), "1 day"),
        (date(2024, 8, 20), "7 months"),
        (date(2026, 4, 15), "2 years, 3 months"),
    ],
)
def test_age_counts_from_the_birth_date(day, expected_label):
    assert format_age(day, date(2024, 1, 15)) == expected_label


@pytest.mark.parametrize(
    ("day", "expected_label"),
    [
        (date(2023, 4, 16), "Before the bump"),
        (date(2023, 4, 17), "Week 1"),
        (date(2024, 1, 15), "Week 40"),
        (date(2024, 6, 1), "Week 42"),
    ],
)
def test_pregnancy_week_counts_from_1_to_42(day, expected_label):
    assert format_pregnancy_week(day, date(2024, 1, 15)) == expected_label
