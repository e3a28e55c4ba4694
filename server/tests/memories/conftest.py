import pytest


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
