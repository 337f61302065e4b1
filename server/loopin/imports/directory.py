"""The Refuge Restrooms API and its JSON format."""

import asyncio
import math
from itertools import pairwise

import httpx
from pydantic import BaseModel, ValidationError

from loopin.imports.errors import ImportFailedError
from loopin.imports.json_documents import parse_json
from loopin.imports.provider_client import ProviderClient
from loopin.imports.records import (
    Listing,
    Record,
    SkippedRecord,
    SkipReason,
    SourceRecord,
    find_position_defect,
)
from loopin.imports.regions import WORLD
from loopin.imports.text import build_access_note, select_name
from loopin.restrooms.enums import Availability

# The provider's maximum.
PAGE_SIZE = 100
REQUEST_TIMEOUT_SECONDS = 60


class RowKey(BaseModel):
    """An approved edit gets a new `id` and keeps the listing's `edit_id`."""

    id: int
    edit_id: int | None = None

    @property
    def external_id(self) -> str:
        return str(self.edit_id or self.id)


class Row(RowKey):
    latitude: float | None
    longitude: float | None
    name: str | None = None
    street: str | None = None
    directions: str | None = None
    comment: str | None = None
    accessible: bool | None = None
    changing_table: bool | None = None
    unisex: bool | None = None
    approved: bool | None = None


async def fetch_directory(client: ProviderClient, url: str, page_delay_seconds: float) -> Listing:
    """Crawl every page. The listing covers the world only if no row can have been missed."""
    rows: list[object] = []
    totals: list[int] = []
    while not totals or len(totals) < math.ceil(totals[-1] / PAGE_SIZE):
        if totals:
            await asyncio.sleep(page_delay_seconds)
        page = len(totals) + 1
        response = await client.send_request(
            "GET",
            url,
            params={"page": page, "per_page": PAGE_SIZE},
            timeout_seconds=REQUEST_TIMEOUT_SECONDS,
        )
        page_rows = _parse_rows(response.content, f"page {page} of the directory")
        totals.append(_get_total(response))
        if not page_rows:
            break
        rows += page_rows

    records = _map_rows(rows)
    # An insertion repeats a row, but a deletion or an edit moves one onto a page already read.
    has_shrunk = any(later < earlier for earlier, later in pairwise(totals))
    external_ids = [record.external_id for record in records]
    distinct_count = len(set(external_ids) - {None}) + external_ids.count(None)
    is_complete = not has_shrunk and distinct_count >= totals[0]
    return Listing(records, WORLD if is_complete else None)


def read_directory_json(data: bytes, origin: str) -> list[Record]:
    records = _map_rows(_parse_rows(data, origin))
    if records and all(record == SkippedRecord(SkipReason.INVALID) for record in records):
        raise ImportFailedError(f'{origin} is not Refuge Restrooms JSON: no row has an "id"')
    return records


def _parse_rows(data: bytes, origin: str) -> list[object]:
    rows = parse_json(data, origin)
    if not isinstance(rows, list):
        raise ImportFailedError(f"{origin} is not Refuge Restrooms JSON: it is not an array")
    return rows


def _get_total(response: httpx.Response) -> int:
    total = response.headers.get("X-Total", "")
    if not total.isdecimal():
        raise ImportFailedError(f"the directory's X-Total header must be a count, got {total!r}")
    return int(total)


def _map_rows(rows: list[object]) -> list[Record]:
    """Return the newest revision of a listing first, because an import keeps the first."""
    revisions = sorted(map(_map_row, rows), key=lambda revision: revision[0], reverse=True)
    return [record for _, record in revisions]


def _map_row(value: object) -> tuple[int, Record]:
    try:
        key = RowKey.model_validate(value)
    except ValidationError:
        return 0, SkippedRecord(SkipReason.INVALID)
    try:
        return key.id, _build_record(Row.model_validate(value))
    except ValidationError:
        return key.id, SkippedRecord(SkipReason.INVALID, key.external_id)


def _build_record(row: Row) -> Record:
    if row.approved is False:
        return SkippedRecord(SkipReason.UNAPPROVED)
    if row.latitude is None or row.longitude is None:
        return SkippedRecord(SkipReason.NO_COORDINATES, row.external_id)
    if defect := find_position_defect(row.latitude, row.longitude):
        return SkippedRecord(defect, row.external_id)
    return SourceRecord(
        row.external_id,
        row.latitude,
        row.longitude,
        name=select_name(row.name, row.street),
        wheelchair=_map_checkbox(row.accessible),
        changing_table=_map_checkbox(row.changing_table),
        access_note=build_access_note(
            ["Unisex" if row.unisex else None, row.directions, row.comment]
        ),
    )


def _map_checkbox(is_checked: bool | None) -> Availability:
    # The provider's form has no "unknown", so false also means that nobody said.
    return Availability.YES if is_checked else Availability.UNKNOWN
