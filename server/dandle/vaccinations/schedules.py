"""Routine schedule templates, without risk-group, seasonal and catch-up doses.

Where a source gives an age range, the template uses its start. A dose's name identifies it within
and across templates, so renaming a vaccine here makes its doses new to existing children.
"""

from dataclasses import dataclass, field
from datetime import date
from enum import StrEnum

from dateutil.relativedelta import relativedelta

BIRTH = relativedelta()
WEEK = relativedelta(weeks=1)
MONTH = relativedelta(months=1)
YEAR = relativedelta(years=1)

BRAND_NOTE = "Only some brands need this dose. Ask your clinic."


class ScheduleId(StrEnum):
    UK = "uk"
    US = "us"
    WHO = "who"


@dataclass(frozen=True)
class AfterPreviousDose:
    interval: relativedelta


@dataclass(frozen=True)
class ScheduledDose:
    name: str
    due_on: date
    note: str | None


@dataclass(frozen=True)
class Schedule:
    id: ScheduleId
    title: str
    description: str
    source: str
    source_date: str
    ages_by_vaccine: dict[str, list[relativedelta | AfterPreviousDose]]
    notes_by_dose_name: dict[str, str] = field(default_factory=dict)

    def build_doses(self, birth_date: date) -> list[ScheduledDose]:
        doses: list[ScheduledDose] = []
        for vaccine, ages in self.ages_by_vaccine.items():
            for dose_number, age in enumerate(ages, start=1):
                name = f"{vaccine}, dose {dose_number}" if len(ages) > 1 else vaccine
                if isinstance(age, AfterPreviousDose):
                    due_on = doses[-1].due_on + age.interval
                else:
                    due_on = birth_date + age
                doses.append(ScheduledDose(name, due_on, self.notes_by_dose_name.get(name)))
        return sorted(doses, key=lambda dose: (dose.due_on, dose.name))


UK_SCHEDULE = Schedule(
    id=ScheduleId.UK,
    title="United Kingdom",
    description="For children born on or after 1 January 2025.",
    source="GOV.UK, Complete routine immunisation schedule from 1 January 2026",
    source_date="10 December 2025",
    ages_by_vaccine={
        "6-in-1": [8 * WEEK, 12 * WEEK, 16 * WEEK, 18 * MONTH],
        "MenB": [8 * WEEK, 12 * WEEK, YEAR],
        "Rotavirus": [8 * WEEK, 12 * WEEK],
        "PCV": [16 * WEEK, YEAR],
        "MMRV": [YEAR, 18 * MONTH],
        "4-in-1 pre-school booster": [3 * YEAR + 4 * MONTH],
    },
)

US_SCHEDULE = Schedule(
    id=ScheduleId.US,
    title="United States",
    description="The CDC schedule as it stood before it was changed in January 2026.",
    source="Immunize.org, handout P4050",
    source_date="June 2017",
    ages_by_vaccine={
        "HepB": [BIRTH, MONTH, 6 * MONTH],
        "Rotavirus": [2 * MONTH, 4 * MONTH, 6 * MONTH],
        "DTaP": [2 * MONTH, 4 * MONTH, 6 * MONTH, 15 * MONTH, 4 * YEAR],
        "Hib": [2 * MONTH, 4 * MONTH, 6 * MONTH, YEAR],
        "PCV": [2 * MONTH, 4 * MONTH, 6 * MONTH, YEAR],
        "IPV": [2 * MONTH, 4 * MONTH, 6 * MONTH, 4 * YEAR],
        "MMR": [YEAR, 4 * YEAR],
        "Varicella": [YEAR, 4 * YEAR],
        "HepA": [YEAR, AfterPreviousDose(6 * MONTH)],
    },
    notes_by_dose_name={
        "Rotavirus, dose 3": BRAND_NOTE,
        "Hib, dose 3": BRAND_NOTE,
        "HepA, dose 2": "At least 6 months after dose 1.",
    },
)

WHO_SCHEDULE = Schedule(
    id=ScheduleId.WHO,
    title="World Health Organization",
    description="The guidance that national programmes build on.",
    source="WHO, SMART immunizations guide (draft) and Pocket Book of Hospital Care for Children",
    source_date="December 2024 and 2013",
    ages_by_vaccine={
        "BCG": [BIRTH],
        "HepB": [BIRTH, 6 * WEEK, 10 * WEEK, 14 * WEEK],
        "DTP": [6 * WEEK, 10 * WEEK, 14 * WEEK],
        "Hib": [6 * WEEK, 10 * WEEK, 14 * WEEK],
        "Oral polio": [6 * WEEK, 10 * WEEK, 14 * WEEK],
        "PCV": [6 * WEEK, 10 * WEEK, 14 * WEEK],
        "Rotavirus": [6 * WEEK, 10 * WEEK, 14 * WEEK],
        "IPV": [14 * WEEK, AfterPreviousDose(4 * MONTH)],
        "Measles": [9 * MONTH, 15 * MONTH],
        "Rubella": [9 * MONTH],
        "DTP booster": [YEAR],
        "Tetanus-diphtheria booster": [4 * YEAR],
    },
    notes_by_dose_name={
        "Rotavirus, dose 3": BRAND_NOTE,
        "IPV, dose 2": "4 months after dose 1.",
    },
)

SCHEDULES = {schedule.id: schedule for schedule in (UK_SCHEDULE, US_SCHEDULE, WHO_SCHEDULE)}
