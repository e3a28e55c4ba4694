import pytest
from pydantic import ValidationError

from dandle.config import Settings


@pytest.mark.parametrize(
    ("invalid_values", "expected_message"),
    [
        ({"secret_key": "too short"}, "secret_key"),
        ({"database_url": "sqlite:///dandle.db"}, "database_url"),
        ({"public_url": "dandle.example.com"}, "public_url"),
        ({"smtp_url": "https://example.com", "mail_from": "dandle@example.com"}, "smtp_url"),
        ({"smtp_url": "smtp://example.com", "mail_from": "Dandle"}, "mail_from"),
        ({"smtp_url": "smtp://example.com"}, "SMTP_URL and MAIL_FROM must be set together"),
    ],
)
def test_invalid_setting_is_named(settings, invalid_values, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        Settings(**(dict(settings) | invalid_values))


def test_error_does_not_echo_the_value(settings):
    with pytest.raises(ValidationError) as error:
        Settings(**(dict(settings) | {"database_url": "mysql://dandle:hunter2@localhost/dandle"}))

    assert "hunter2" not in str(error.value)
