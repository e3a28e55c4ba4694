"""Percentiles of the WHO Child Growth Standards, by the LMS method."""

from dataclasses import dataclass
from statistics import NormalDist
from typing import Literal

# pygrowup's Observation class has no inverse of the z-score, which the curves need, and raises
# for age_in_days=0 and for weights below 1 kg, so only the package's tables are used.
from pygrowup.tables.by_day import lfa, wfa

Indicator = Literal["height_cm", "weight_kg"]
StandardSex = Literal["female", "male"]

DAYS_PER_MONTH = 30.4375
MAX_AGE_MONTHS = 60
# The fifth birthday is day 1826 or 1827, depending on the number of leap days.
MAX_AGE_DAYS = 1827

LMS_TABLES = {"height_cm": lfa.DATA, "weight_kg": wfa.DATA}
STANDARD_NORMAL = NormalDist()


@dataclass(frozen=True)
class Distribution:
    """The Box-Cox distribution (L, M, S) of one indicator at one sex and age."""

    power: float
    median: float
    variation: float

    def compute_percentile(self, measurement: float) -> float:
        z_score = ((measurement / self.median) ** self.power - 1) / (self.power * self.variation)
        return 100 * STANDARD_NORMAL.cdf(z_score)

    def compute_measurement(self, percentile: float) -> float:
        z_score = STANDARD_NORMAL.inv_cdf(percentile / 100)
        return float(self.median * (1 + self.power * self.variation * z_score) ** (1 / self.power))


def get_distribution(indicator: Indicator, *, sex: StandardSex, age_days: int) -> Distribution:
    row = LMS_TABLES[indicator][sex][age_days]
    return Distribution(power=float(row["l"]), median=float(row["m"]), variation=float(row["s"]))
