from typing import Any
from uuid import UUID

from sqlalchemy import Exists, Label, exists, func, select
from sqlalchemy.orm import InstrumentedAttribute

from dandle.memberships.models import IS_ACTIVE_MEMBERSHIP, Membership
from dandle.memories.models import Memory
from dandle.users.models import User


def build_membership_check(user_id: InstrumentedAttribute[UUID | None]) -> Exists:
    """Test that user_id is or was a member of Memory's child, which a move can make false."""
    return (
        exists()
        .where(Membership.child_id == Memory.child_id, Membership.user_id == user_id)
        .correlate_except(Membership)
    )


def select_author(user_id: InstrumentedAttribute[UUID | None]) -> Label[Any]:
    """Return the column `author`, an AuthorRead as JSON, for a query that includes Memory."""
    has_membership = build_membership_check(user_id)
    display_name = (
        select(User.display_name).where(User.id == user_id, has_membership).scalar_subquery()
    )
    is_active_member = has_membership.where(IS_ACTIVE_MEMBERSHIP)
    return func.json_build_object(
        "id", user_id, "display_name", display_name, "is_former_member", ~is_active_member
    ).label("author")
