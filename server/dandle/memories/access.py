"""Turns a memory that row-level security hides or protects into a precise error."""

from uuid import UUID

from sqlalchemy import any_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dandle.errors import ForbiddenError
from dandle.memberships.models import Role
from dandle.memories.models import IS_PUBLISHED, Memory

IS_CALLER_PARENT = Memory.child_id == any_(func.get_child_ids(Role.PARENT.value))

# A locking SELECT applies the update policy, which admits a parent or the author.
LOCK_MEMORY = (
    select(Memory)
    .where(Memory.id == bindparam("memory_id"))
    .with_for_update(key_share=True, of=Memory)
    .execution_options(populate_existing=True)
)


async def lock_editable_memory(db: AsyncSession, *, memory_id: UUID) -> Memory:
    """The lock serializes concurrent uploads, so exactly one of them makes the memory ready."""
    memory = await db.scalar(LOCK_MEMORY, {"memory_id": memory_id})
    if memory is None:
        raise ForbiddenError(f"memory_id={memory_id} is not editable by the caller")
    return memory


async def require_published_memory(db: AsyncSession, *, memory_id: UUID) -> None:
    if await db.scalar(select(Memory.id).where(Memory.id == memory_id, IS_PUBLISHED)) is None:
        raise ForbiddenError(f"memory_id={memory_id} is not visible to the caller")
