"""Applies the growth standard to one child, with corrected age after a preterm birth."""

from dataclasses import dataclass
from datetime import date

from dandle.children.models import Child, Sex
from dandle.growth.schemas import GrowthCurvePoint
from dandle.growth.standards import (
    DAYS_PER_MONTH,
    MAX_AGE_DAYS,
    MAX_AGE_MONTHS,
    Distribution,
    Indicator,
    StandardSex,
    get_distribution,
)

STANDARD_SEXES: dict[Sex, StandardSex] = {Sex.GIRL: "female", Sex.BOY: "male"}

FULL_TERM_DAYS = 40 * 7
# A gestation below 21 weeks is not viable, so it indicates an incorrect due_date.
PRETERM_GESTATION_DAYS = range(21 * 7, 37 * 7)
# From this day the age is no longer corrected, and the standard changes from length to height.
TWO_YEARS_DAYS = 731

# Weekly for the first three months, where the curves bend most, and monthly afterwards.
CURVE_SAMPLE_DAYS = [
    *range(0, 13 * 7, 7),
    *(round(month * DAYS_PER_MONTH) for month in range(3, MAX_AGE_MONTHS + 1)),
]


def compute_correction_days(*, birth_date: date, due_date: date | None) -> int:
    """Return the days from birth_date to due_date for a preterm birth, and otherwise 0."""
    if due_date is None:
        return 0
    days_early = (due_date - birth_date).days
    return days_early if FULL_TERM_DAYS - days_early in PRETERM_GESTATION_DAYS else 0


@dataclass(frozen=True)
class GrowthReference:
    sex: StandardSex
    birth_date: date
    correction_days: int

    def find_distribution(self, indicator: Indicator, age_days: int) -> Distribution | None:
        """Return None where the standard does not cover the chronological age_days."""
        if age_days < TWO_YEARS_DAYS:
            age_days -= self.correction_days
        if not 0 <= age_days <= MAX_AGE_DAYS:
            return None
        return get_distribution(indicator, sex=self.sex, age_days=age_days)

    def compute_percentile(
        self, indicator: Indicator, measurement: float | None, measured_on: date
    ) -> float | None:
        distribution = self.find_distribution(indicator, (measured_on - self.birth_date).days)
        if measurement is None or distribution is None:
            return None
        return round(distribution.compute_percentile(measurement), 1)

    def build_curve(self, indicator: Indicator) -> list[GrowthCurvePoint]:
        sample_days = {day + self.correction_days for day in CURVE_SAMPLE_DAYS}
        sample_days |= {TWO_YEARS_DAYS - 1, TWO_YEARS_DAYS, MAX_AGE_DAYS}
        return [
            build_curve_point(age_days, distribution)
            for age_days in sorted(sample_days)
            if (distribution := self.find_distribution(indicator, age_days))
        ]


def build_curve_point(age_days: int, distribution: Distribution) -> GrowthCurvePoint:
    p3, p15, p50, p85, p97 = (
        round(distribution.compute_measurement(percentile), 3) for percentile in (3, 15, 50, 85, 97)
    )
    return GrowthCurvePoint(age_days=age_days, p3=p3, p15=p15, p50=p50, p85=p85, p97=p97)


def find_reference(child: Child) -> GrowthReference | None:
    if child.birth_date is None or child.sex not in STANDARD_SEXES:
        return None
    correction_days = compute_correction_days(birth_date=child.birth_date, due_date=child.due_date)
    return GrowthReference(STANDARD_SEXES[child.sex], child.birth_date, correction_days)
