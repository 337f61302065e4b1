from loopin.points.schemas import Rank

RANKS = (
    Rank(id=1, name="Potty Rookie", min_points=0),
    Rank(id=2, name="Stall Scout", min_points=50),
    Rank(id=3, name="Flush Finder", min_points=200),
    Rank(id=4, name="Throne Tracker", min_points=500),
    Rank(id=5, name="Porcelain Legend", min_points=1000),
)


def get_rank(points: int) -> Rank:
    return next(rank for rank in reversed(RANKS) if rank.min_points <= points)


def get_next_rank(points: int) -> Rank | None:
    return next((rank for rank in RANKS if rank.min_points > points), None)
