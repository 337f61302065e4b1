from fastapi import APIRouter

from loopin.points.ranks import RANKS
from loopin.points.schemas import RankList

router = APIRouter(tags=["points"])


@router.get("/ranks")
async def list_ranks() -> RankList:
    return RankList(items=list(RANKS))
