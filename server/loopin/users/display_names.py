import unicodedata

from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from loopin.errors import ApiException, ErrorCode
from loopin.schemas import remove_format_characters
from loopin.users.models import User

LINE_BREAKING_CATEGORIES = {"Cc", "Zl", "Zp"}


def build_display_name_key(display_name: str) -> str:
    """Return a key shared by names that differ only in case, spacing or invisible characters."""
    visible_text = remove_format_characters(display_name)
    return " ".join(unicodedata.normalize("NFKC", visible_text).casefold().split())


def check_display_name(display_name: str) -> str:
    categories = {unicodedata.category(character) for character in display_name}
    if categories & LINE_BREAKING_CATEGORIES:
        raise ValueError("displayName must not contain a line break or control character")
    return display_name


async def set_display_name(session: AsyncSession, user: User, display_name: str) -> None:
    user.display_name = display_name
    user.display_name_key = build_display_name_key(display_name)
    try:
        await session.flush()
    except IntegrityError as error:
        raise ApiException(
            ErrorCode.DISPLAY_NAME_TAKEN,
            "displayName belongs to another user",
            field_errors={"displayName": "belongs to another user"},
        ) from error
