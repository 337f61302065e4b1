import json
from typing import Any

from loopin.imports.errors import ImportFailedError


def parse_json(data: bytes, origin: str) -> Any:
    """Parse a file or a response body. `origin` names it in the error."""
    try:
        return json.loads(data)
    except (ValueError, RecursionError) as error:
        raise ImportFailedError(f"{origin} is truncated or is not JSON ({error})") from error
