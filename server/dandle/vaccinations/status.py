from datetime import date
from enum import StrEnum

from dandle.vaccinations.models import VaccineDose


class VaccineStatus(StrEnum):
    UPCOMING = "upcoming"
    DUE = "due"
    OVERDUE = "overdue"
    GIVEN = "given"


def derive_status(dose: VaccineDose, *, today: date) -> VaccineStatus:
    if dose.given_on is not None:
        return VaccineStatus.GIVEN
    if today > dose.due_on:
        return VaccineStatus.OVERDUE
    if (dose.due_on - today).days <= dose.remind_days_before:
        return VaccineStatus.DUE
    return VaccineStatus.UPCOMING
