import pytest

from tests.support.family_records import create_family_records


@pytest.fixture
def callers(anonymous, stranger, removed_member, friend, family, parent):
    """From the least to the most access, so that a parent's deletion comes last."""
    return {
        "anonymous": anonymous,
        "stranger": stranger,
        "removed_member": removed_member,
        "friend": friend,
        "family": family,
        "parent": parent,
    }


@pytest.fixture
async def record_ids(parent, child, create_member):
    follower = await create_member("Nan", role="family")
    return await create_family_records(child, parent=parent, follower=follower)
