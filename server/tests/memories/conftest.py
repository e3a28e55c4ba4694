import pytest

from tests.support.children import create_child


@pytest.fixture
def actors(co_parent, family, friend, contributor, removed_member, stranger):
    return {
        "co_parent": co_parent,
        "family": family,
        "friend": friend,
        "contributor": contributor,
        "removed_member": removed_member,
        "stranger": stranger,
    }


@pytest.fixture
async def sibling(parent):
    """A second child of parent. No other member of child belongs to it."""
    return await create_child(parent, name="Leo")


@pytest.fixture
async def sibling_follower(create_actor, sibling):
    actor = await create_actor("Godmother")
    await actor.join_child(sibling, role="family")
    return actor
