from datetime import UTC, datetime


def get_now() -> datetime:
    """Return the current time. Rules use this instead of SQL's now(), so tests can move it."""
    return datetime.now(UTC)
