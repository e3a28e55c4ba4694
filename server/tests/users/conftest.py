import pytest

from tests.support.accounts import PHONE


@pytest.fixture
async def phone_user(create_actor):
    """An account that was created with a phone code."""
    return await create_actor(
        "Nan", phone=PHONE, email=None, email_confirmed=False, password_hash=None
    )
