"""Maps an OpenStreetMap element's tags to a record. docs/data.md has the table."""

import re
from collections.abc import Iterator, Mapping, Sequence
from datetime import date

from loopin.imports.records import (
    Record,
    SkippedRecord,
    SkipReason,
    SourceRecord,
    find_position_defect,
)
from loopin.imports.text import build_access_note, clean_text, select_name
from loopin.restrooms.enums import AccessRestriction, Availability, Fee, RestroomType

Tags = Mapping[str, str]
# (lat, lng)
Position = tuple[float, float]

PUBLIC_ACCESS = {"yes", "public", "permissive"}
CUSTOMER_ACCESS = {"customers", "customer", "passengers", "guests"}
PRIVATE_ACCESS = {"private", "no", "permit", "military", "employees", "staff"}
RESTRICTED_ACCESS = CUSTOMER_ACCESS | PRIVATE_ACCESS | {"key"}
WHEELCHAIR_VALUES = {
    "yes": Availability.YES,
    "designated": Availability.YES,
    "no": Availability.NO,
    "limited": Availability.UNKNOWN,
}
CHANGING_TABLE_VALUES = {"yes": Availability.YES, "room": Availability.YES, "no": Availability.NO}
# On a venue, other keys without the "toilets:" prefix describe the venue and not its toilet.
SHARED_VENUE_KEYS = {"name", "operator", "addr:street", "opening_hours", "changing_table", "diaper"}
NONZERO_DIGIT = re.compile(r"[1-9]")


def map_osm_element(external_id: str, tags: Tags, position: Position | None) -> Record:
    if tags.get("amenity") != "toilets":
        if _has_disused_amenity(tags):
            return SkippedRecord(SkipReason.DISUSED, external_id)
        if tags.get("toilets:access") in RESTRICTED_ACCESS:
            return SkippedRecord(SkipReason.PRIVATE, external_id)
        if tags.get("toilets:access") not in PUBLIC_ACCESS or tags.get("toilets") == "no":
            return SkippedRecord(SkipReason.NOT_A_PUBLIC_TOILET)
    if "yes" in (tags.get("disused"), tags.get("abandoned")):
        return SkippedRecord(SkipReason.DISUSED, external_id)

    tags = _select_toilet_tags(tags)
    access = {value.strip().lower() for value in tags.get("access", "").split(";")}
    if access <= PRIVATE_ACCESS:
        return SkippedRecord(SkipReason.PRIVATE, external_id)
    if position is None:
        return SkippedRecord(SkipReason.NO_COORDINATES, external_id)
    if defect := find_position_defect(*position):
        return SkippedRecord(defect, external_id)

    return SourceRecord(
        external_id,
        *position,
        name=select_name(tags.get("name"), tags.get("operator"), tags.get("addr:street")),
        type=_map_type(tags),
        fee=_map_fee(tags),
        wheelchair=WHEELCHAIR_VALUES.get(tags.get("wheelchair", ""), Availability.UNKNOWN),
        changing_table=CHANGING_TABLE_VALUES.get(
            tags.get("changing_table", tags.get("diaper", "")), Availability.UNKNOWN
        ),
        access_restriction=_map_access_restriction(tags, access),
        hours=clean_text(tags.get("opening_hours")),
        access_note=build_access_note(_list_note_parts(tags, access)),
        source_checked_on=_parse_date(tags.get("check_date", tags.get("survey:date"))),
    )


def compute_center(positions: Sequence[Position]) -> Position | None:
    """Return the midpoint of the bounding box, as Overpass's `out center` does."""
    if not positions:
        return None
    lats, lngs = zip(*positions, strict=True)
    # Rounding to OSM's precision gives every file format the same position for one element.
    return round((min(lats) + max(lats)) / 2, 7), round((min(lngs) + max(lngs)) / 2, 7)


def _has_disused_amenity(tags: Tags) -> bool:
    """Return whether the element is a former toilet, or a former venue that nothing replaced."""
    if "toilets:access" not in tags:
        return tags.get("disused:amenity") == "toilets"
    # Mappers retag a closed venue and leave its "toilets:" keys in place.
    return "disused:amenity" in tags and not tags.keys() & {"amenity", "shop"}


def _select_toilet_tags(tags: Tags) -> Tags:
    """Return the tags that describe the toilet, with `toilets:KEY` overriding `KEY`."""
    is_venue = tags.get("amenity") != "toilets"
    selected = {key: tags[key] for key in tags if not is_venue or key in SHARED_VENUE_KEYS}
    for key, value in tags.items():
        is_unrecognized = key == "toilets:wheelchair" and value not in WHEELCHAIR_VALUES
        if key.startswith("toilets:") and not is_unrecognized:
            selected[key.removeprefix("toilets:")] = value
    return selected


def _map_type(tags: Tags) -> RestroomType:
    is_chemical_unit = (
        tags.get("disposal") == "chemical" and "portable" not in tags and "building" not in tags
    )
    is_portable = tags.get("portable") == "yes" or is_chemical_unit
    return RestroomType.PORTABLE if is_portable else RestroomType.PERMANENT


def _map_fee(tags: Tags) -> Fee:
    if tags.get("fee") == "no":
        return Fee.FREE
    is_paid = tags.get("fee") == "yes" or _find_price(tags) is not None
    return Fee.PAID if is_paid else Fee.UNKNOWN


def _find_price(tags: Tags) -> str | None:
    values = (tags.get("charge", ""), tags.get("fee", ""))
    # A value with "@" is a condition, such as "no @ (08:00-18:00)".
    return next((text for text in values if NONZERO_DIGIT.search(text) and "@" not in text), None)


def _map_access_restriction(tags: Tags, access: set[str]) -> AccessRestriction:
    if access & CUSTOMER_ACCESS:
        return AccessRestriction.CUSTOMERS
    if _is_key_needed(tags, access):
        return AccessRestriction.KEY
    return AccessRestriction.NONE if access & PUBLIC_ACCESS else AccessRestriction.UNKNOWN


def _is_key_needed(tags: Tags, access: set[str]) -> bool:
    return "key" in access or tags.get("centralkey", "no") not in ("no", "none")


def _list_note_parts(tags: Tags, access: set[str]) -> Iterator[str | None]:
    """Yield the most important parts first, because a long note loses its end."""
    if tags.get("position") == "urinal":
        yield "Urinals only"
    if (tags.get("male"), tags.get("female")) == ("yes", "no"):
        yield "Men only"
    if (tags.get("male"), tags.get("female")) == ("no", "yes"):
        yield "Women only"
    if "passengers" in access:
        yield "Passengers only"
    if _is_key_needed(tags, access):
        yield "Eurokey needed" if tags.get("centralkey") == "eurokey" else "Key needed"
    if tags.get("wheelchair") == "limited":
        yield "Limited wheelchair access"
    if tags.get("level", "0") != "0":
        yield f"Floor {tags['level'].replace(';', ', ')}"
    if _map_fee(tags) is Fee.PAID and (price := _find_price(tags)):
        yield f"Costs {price}"
    if (season := tags.get("seasonal", "no")) != "no":
        yield "Seasonal" if season == "yes" else f"Seasonal: {season.replace(';', ', ')}"
    if tags.get("unisex") == "yes":
        yield "Unisex"
    if tags.get("drinking_water") == "yes":
        yield "Drinking water"
    yield tags.get("description")


def _parse_date(text: str | None) -> date | None:
    try:
        return date.fromisoformat(text) if text else None
    except ValueError:
        return None
