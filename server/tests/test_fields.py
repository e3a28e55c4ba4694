from datetime import date
from typing import Annotated

import pytest
from pydantic import Field, TypeAdapter, ValidationError

from dandle.fields import CalendarDate, TrimmedText

short_text_adapter = TypeAdapter(Annotated[TrimmedText, Field(min_length=1, max_length=3)])
calendar_date_adapter = TypeAdapter(CalendarDate)


@pytest.mark.parametrize(
    ("typed_text", "expected_text"),
    [(" Mia\n", "Mia"), ("\u3000美亜\u00a0", "美亜"), ("👶👶👶", "👶👶👶"), ("a\nb", "a\nb")],
)
def test_text_is_trimmed_and_counted_in_code_points(typed_text, expected_text):
    assert short_text_adapter.validate_python(typed_text) == expected_text


@pytest.mark.parametrize("typed_text", [" \t\n", "👶👶👶👶", "a\0", "\ud83d"], ids=ascii)
def test_blank_long_or_unstorable_text_is_refused(typed_text):
    with pytest.raises(ValidationError):
        short_text_adapter.validate_python(typed_text)


def test_calendar_date_accepts_a_leap_day():
    assert calendar_date_adapter.validate_python("2024-02-29") == date(2024, 2, 29)


@pytest.mark.parametrize(
    "value", ["2023-02-29", "9999-12-31", "0001-01-01", "2024-07-22T00:00:00Z", 1721606400]
)
def test_calendar_date_refuses_impossible_dates_and_timestamps(value):
    with pytest.raises(ValidationError):
        calendar_date_adapter.validate_python(value)
