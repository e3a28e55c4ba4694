import pytest

from tests.support.invites import create_invite_code


@pytest.fixture
async def code(parent, child):
    """An open invite to child with the role family."""
    return await create_invite_code(parent, child)
