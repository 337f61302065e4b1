from collections.abc import Mapping
from dataclasses import dataclass
from importlib.metadata import version

import httpx
from tenacity import AsyncRetrying, retry_if_exception, stop_after_attempt, wait_exponential

from loopin.imports.errors import ImportFailedError

MAX_ATTEMPT_COUNT = 4
RETRYABLE_STATUSES = {429, 502, 503, 504}


@dataclass(frozen=True)
class ProviderClient:
    """Sends one request at a time, and backs off while the provider is busy or unreachable."""

    contact: str | None
    backoff_seconds: float

    async def send_request(
        self,
        method: str,
        url: str,
        *,
        timeout_seconds: float,
        params: Mapping[str, int] | None = None,
        form: Mapping[str, str] | None = None,
    ) -> httpx.Response:
        comment = "; ".join(filter(None, ["restroom finder import", self.contact]))
        retrying = AsyncRetrying(
            retry=retry_if_exception(_is_retryable),
            wait=wait_exponential(multiplier=self.backoff_seconds),
            stop=stop_after_attempt(MAX_ATTEMPT_COUNT),
            reraise=True,
        )
        async with httpx.AsyncClient(
            headers={"User-Agent": f"Loopin/{version('loopin')} ({comment})"},
            timeout=timeout_seconds,
        ) as client:

            async def send_attempt() -> httpx.Response:
                response = await client.request(method, url, params=params, data=form)
                return response.raise_for_status()

            host = httpx.URL(url).host
            try:
                return await retrying(send_attempt)
            except httpx.HTTPStatusError as error:
                status = error.response.status_code
                raise ImportFailedError(f"{host} answered HTTP {status}") from error
            except httpx.RequestError as error:
                raise ImportFailedError(f"the request to {host} failed: {error!r}") from error


def _is_retryable(error: BaseException) -> bool:
    if isinstance(error, httpx.HTTPStatusError):
        return error.response.status_code in RETRYABLE_STATUSES
    return isinstance(error, httpx.TransportError)
