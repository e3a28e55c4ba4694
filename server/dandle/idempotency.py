"""Creates rows under ids that clients generate, so that a request can be repeated."""

from typing import TypeVar
from uuid import UUID, uuid4

from pydantic import BaseModel, Field
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dandle.database import Base
from dandle.errors import ForbiddenError

ModelT = TypeVar("ModelT", bound=Base)


class CreateModel(BaseModel):
    """The body of a request that creates one row."""

    id: UUID = Field(
        default_factory=uuid4,
        description="If the client generates it, a repeated request creates no second row.",
    )


async def insert_if_absent(db: AsyncSession, model: type[Base], **values: object) -> None:
    await db.execute(insert(model).values(values).on_conflict_do_nothing())


async def lock_row_in_scope(
    db: AsyncSession, model: type[ModelT], row_id: UUID, **scope: UUID
) -> ModelT:
    """scope holds the foreign keys that the row must have, because a client can send any id."""
    row = await db.scalar(
        select(model)
        .filter_by(id=row_id, **scope)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if row is None:
        raise ForbiddenError(f"id={row_id} is not available in table={model.__tablename__}")
    return row


async def upsert_row(
    db: AsyncSession, model: type[ModelT], payload: CreateModel, **scope: UUID
) -> ModelT:
    """Insert payload within scope, or replace the values that an earlier request stored."""
    values = payload.model_dump()
    await insert_if_absent(db, model, **values, **scope)
    row = await lock_row_in_scope(db, model, payload.id, **scope)
    for column_name, value in values.items():
        setattr(row, column_name, value)
    await db.flush()
    return row
