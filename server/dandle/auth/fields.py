"""Credentials as people type them, normalized to the form that is stored."""

import re
import unicodedata
from typing import Annotated

import phonenumbers
from pydantic import AfterValidator, Field, StringConstraints, validate_email
from pydantic_core import PydanticCustomError

from dandle.fields import NO_NUL_PATTERN, TrimmedText


def normalize_email(email: str) -> str:
    _, address = validate_email(email)
    return address.lower()


def normalize_phone(phone: str, *, region: str | None) -> str:
    """Return phone in E.164. region is the country in which a national number is read."""
    try:
        number = phonenumbers.parse(phone, region)
    except phonenumbers.NumberParseException as error:
        if error.error_type == error.INVALID_COUNTRY_CODE:
            raise PydanticCustomError(
                "phone_country_code", "phone must start with a country code, such as +44"
            ) from error
        raise PydanticCustomError("phone_invalid", "phone must be a phone number") from error
    if (
        phonenumbers.is_possible_number_with_reason(number)
        != phonenumbers.ValidationResult.IS_POSSIBLE
    ):
        raise PydanticCustomError("phone_invalid", "phone has the wrong length for its country")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def normalize_code(code: str) -> str:
    digits = re.sub(r"[\s-]", "", code)
    if not re.fullmatch(r"\d{6}", digits):
        raise PydanticCustomError("code_format", "code must have 6 digits")
    return "".join(str(unicodedata.digit(digit)) for digit in digits)


Email = Annotated[
    TrimmedText,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]
SixDigitCode = Annotated[TrimmedText, Field(max_length=20), AfterValidator(normalize_code)]
Password = Annotated[str, StringConstraints(min_length=1, max_length=256, pattern=NO_NUL_PATTERN)]
NewPassword = Annotated[Password, Field(min_length=8)]
