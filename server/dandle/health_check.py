from typing import Literal

from fastapi import APIRouter
from pydantic import BaseModel
from sqlalchemy import select

from dandle.dependencies import AppDatabase

router = APIRouter(tags=["health"])


class HealthRead(BaseModel):
    status: Literal["ok"]


@router.get("/health")
async def check_health(database: AppDatabase) -> HealthRead:
    async with database.autocommit_engine.connect() as connection:
        await connection.execute(select(1))
    return HealthRead(status="ok")
