from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from loopin.database import DatabaseSession
from loopin.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: DatabaseSession) -> Health:
    """Answers 200 while the database does, and 503 otherwise."""
    await session.execute(select(1))
    return Health(status="ok")
