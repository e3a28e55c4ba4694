from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field, StrictFloat
from pydantic_core import PydanticCustomError

from dandle.fields import OMITTED, CalendarDate, ReadModel
from dandle.idempotency import CreateModel

MIN_HEIGHT_CM = 30
MAX_HEIGHT_CM = 200
MIN_WEIGHT_KG = 0.5
MAX_WEIGHT_KG = 120


# Field(ge=..., le=...) would name only the bound that was exceeded.
def validate_height(height_cm: float) -> float:
    if not MIN_HEIGHT_CM <= height_cm <= MAX_HEIGHT_CM:
        raise PydanticCustomError(
            "out_of_range", f"height_cm must be between {MIN_HEIGHT_CM} and {MAX_HEIGHT_CM}"
        )
    return round(height_cm, 2)


def validate_weight(weight_kg: float) -> float:
    if not MIN_WEIGHT_KG <= weight_kg <= MAX_WEIGHT_KG:
        raise PydanticCustomError(
            "out_of_range", f"weight_kg must be between {MIN_WEIGHT_KG} and {MAX_WEIGHT_KG}"
        )
    return round(weight_kg, 3)


HeightCm = Annotated[
    StrictFloat,
    AfterValidator(validate_height),
    Field(json_schema_extra={"minimum": MIN_HEIGHT_CM, "maximum": MAX_HEIGHT_CM}),
]
WeightKg = Annotated[
    StrictFloat,
    AfterValidator(validate_weight),
    Field(json_schema_extra={"minimum": MIN_WEIGHT_KG, "maximum": MAX_WEIGHT_KG}),
]


class GrowthEntryCreate(CreateModel):
    """At least one of height_cm and weight_kg is required."""

    measured_on: CalendarDate
    height_cm: HeightCm | None = None
    weight_kg: WeightKg | None = None


class GrowthEntryUpdate(BaseModel):
    measured_on: CalendarDate = OMITTED
    height_cm: HeightCm | None = OMITTED
    weight_kg: WeightKg | None = OMITTED


class GrowthEntryRead(ReadModel):
    """A percentile is null for an unspecified sex, after age 5, and before a preterm due date."""

    id: UUID
    child_id: UUID
    measured_on: date
    height_cm: float | None
    weight_kg: float | None
    height_percentile: float | None = None
    weight_percentile: float | None = None


class GrowthCurvePoint(BaseModel):
    """The 3rd to 97th percentiles at age_days after the birth."""

    age_days: int
    p3: float
    p15: float
    p50: float
    p85: float
    p97: float


class GrowthCurvesRead(BaseModel):
    """The curves are empty without a birth date and for an unspecified sex."""

    correction_days: int = Field(
        description="Subtracted from the age until 2 years after a preterm birth, otherwise 0."
    )
    height_cm: list[GrowthCurvePoint]
    weight_kg: list[GrowthCurvePoint]
