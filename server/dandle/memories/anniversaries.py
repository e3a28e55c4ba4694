"""The earlier dates that "On this day" looks back to."""

import calendar
from datetime import date

MAX_YEARS_BACK = 50


def list_anniversary_dates(*, today: date, birth_date: date | None) -> list[date]:
    """Return this day in earlier years and, until the first birthday, in earlier months."""
    month_offsets = [12 * year_offset for year_offset in range(1, MAX_YEARS_BACK + 1)]
    if birth_date is not None and is_in_first_year(today=today, birth_date=birth_date):
        month_offsets += range(1, 12)

    # The last day of a short month stands in for the days that it lacks, such as 29 February.
    last_day = 31 if today.day == count_days(today.year, today.month) else today.day
    dates = []
    for month_offset in month_offsets:
        year, month_index = divmod(today.year * 12 + today.month - 1 - month_offset, 12)
        month = month_index + 1
        days = range(today.day, min(last_day, count_days(year, month)) + 1)
        dates += [date(year, month, day) for day in days]
    return dates


def is_in_first_year(*, today: date, birth_date: date) -> bool:
    first_birthday = (birth_date.year + 1, birth_date.month, birth_date.day)
    return (today.year, today.month, today.day) < first_birthday


def count_days(year: int, month: int) -> int:
    return calendar.monthrange(year, month)[1]
