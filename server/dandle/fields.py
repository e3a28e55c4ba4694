"""Field types and helpers that the schemas of every domain share."""

import re
from datetime import date
from typing import Annotated, Any

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field, StringConstraints

from dandle.errors import FieldError

MIN_CALENDAR_DATE = date(1900, 1, 1)
MAX_CALENDAR_DATE = date(2100, 12, 31)
NO_NUL_PATTERN = r"^[^\x00]*$"
ISO_DATE_PATTERN = re.compile(r"\d{4}-\d{2}-\d{2}")


def require_iso_date(value: object) -> object:
    # Pydantic would also read a Unix timestamp or a date-time, and those pass through UTC.
    if not ISO_DATE_PATTERN.fullmatch(str(value)):
        raise ValueError("date must have the form YYYY-MM-DD")
    return value


# Pydantic counts length in code points and refuses lone surrogates. PostgreSQL cannot store NUL.
TrimmedText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=NO_NUL_PATTERN)]

CalendarDate = Annotated[
    date, Field(ge=MIN_CALENDAR_DATE, le=MAX_CALENDAR_DATE), BeforeValidator(require_iso_date)
]

# The default of an optional field. Defaults are not validated, so `title: Title = OMITTED` can be
# left out, while an explicit null is refused unless the field's type allows it.
OMITTED: Any = None


class ReadModel(BaseModel):
    """A response body that can be built from a model instance or a result row."""

    model_config = ConfigDict(from_attributes=True)


def apply_changes(row: object, changes: BaseModel) -> None:
    """Copy the fields that the request included onto row, except those with exclude=True."""
    for field_name, value in changes.model_dump(exclude_unset=True).items():
        setattr(row, field_name, value)


def reject_future_date(field: str, value: date | None, *, today: date) -> None:
    """A schema cannot check this, because today depends on the user's time_zone."""
    if value is not None and value > today:
        raise FieldError(field, f"{field} must not be after today", error_type="date_in_future")
