from datetime import date

import pytest

from loopin.imports.osm_tags import map_osm_element


def map_tags(tags, position=(60.17, 24.94)):
    return map_osm_element("node/1", {"amenity": "toilets", **tags}, position)


@pytest.mark.parametrize(
    ("tags", "field", "expected"),
    [
        ({}, "name", None),
        ({"name": " Market \n hall\0 ", "operator": "City"}, "name", "Market hall"),
        ({"name": " ", "operator": "City"}, "name", "City"),
        ({"addr:street": "Harbour Road"}, "name", "Harbour Road"),
        ({"name": "x" * 81}, "name", "x" * 79 + "…"),
        ({}, "type", "permanent"),
        ({"portable": "yes"}, "type", "portable"),
        ({"toilets:disposal": "chemical"}, "type", "portable"),
        ({"toilets:disposal": "chemical", "building": "yes"}, "type", "permanent"),
        ({}, "fee", "unknown"),
        ({"fee": "no"}, "fee", "free"),
        ({"fee": "yes"}, "fee", "paid"),
        ({"fee": "0.5€"}, "fee", "paid"),
        ({"charge": "10 NOK"}, "fee", "paid"),
        ({"charge": "0.00 EUR"}, "fee", "unknown"),
        ({"wheelchair": "designated"}, "wheelchair", "yes"),
        ({"wheelchair": "limited"}, "wheelchair", "unknown"),
        ({"wheelchair": "yes", "toilets:wheelchair": "no"}, "wheelchair", "no"),
        ({"wheelchair": "yes", "toilets:wheelchair": "perhaps"}, "wheelchair", "yes"),
        ({"changing_table": "no", "diaper": "yes"}, "changing_table", "no"),
        ({"diaper": "room"}, "changing_table", "yes"),
        ({}, "access_restriction", "unknown"),
        ({"access": "permissive"}, "access_restriction", "none"),
        ({"access": "customers;private"}, "access_restriction", "customers"),
        ({"access": "yes", "centralkey": "eurokey"}, "access_restriction", "key"),
        ({"centralkey": "none"}, "access_restriction", "unknown"),
        ({"check_date": "2024-05-17"}, "source_checked_on", date(2024, 5, 17)),
        ({"check_date": "2024-05"}, "source_checked_on", None),
        ({"level": "0", "note": "for mappers"}, "access_note", None),
        (
            {"toilets:position": "urinal", "wheelchair": "limited", "level": "-1"},
            "access_note",
            "Urinals only. Limited wheelchair access. Floor -1.",
        ),
        (
            {"charge": "1 EUR", "description": "Behind the kiosk."},
            "access_note",
            "Costs 1 EUR. Behind the kiosk.",
        ),
    ],
)
def test_tags_map_to_a_field(tags, field, expected):
    assert getattr(map_tags(tags), field) == expected


@pytest.mark.parametrize(
    ("tags", "expected_reason"),
    [
        ({"access": "private"}, "private"),
        ({"access": "employees"}, "private"),
        ({"toilets:access": "no"}, "private"),
        ({"disused": "yes"}, "disused"),
        ({"amenity": "shelter", "disused:amenity": "toilets"}, "disused"),
        ({"amenity": "pub", "toilets:access": "customers"}, "private"),
        ({"amenity": "pub", "toilets": "yes"}, "not_a_public_toilet"),
    ],
)
def test_element_that_the_public_cannot_use_is_skipped(tags, expected_reason):
    assert map_tags(tags).reason == expected_reason


@pytest.mark.parametrize(
    ("position", "expected_reason"),
    [
        (None, "no_coordinates"),
        ((0, 0), "zero_coordinates"),
        ((91, 10), "invalid"),
        ((float("nan"), 10), "invalid"),
    ],
)
def test_element_without_a_usable_position_is_skipped(position, expected_reason):
    assert map_tags({}, position).reason == expected_reason


def test_position_on_the_prime_meridian_is_valid():
    record = map_tags({}, (51.48, 0))

    assert (record.lat, record.lng) == (51.48, 0)


def test_accessible_cafe_does_not_make_its_toilet_accessible():
    record = map_tags({"amenity": "cafe", "wheelchair": "yes", "toilets:access": "yes"})

    assert record.wheelchair == "unknown"


def test_museum_admission_does_not_make_its_toilet_paid():
    record = map_tags({"amenity": "arts_centre", "fee": "yes", "toilets:access": "public"})

    assert record.fee == "unknown"


@pytest.mark.parametrize("former_amenity", ["toilets", "pub"])
def test_disused_amenity_that_kept_its_access_tag_is_skipped(former_amenity):
    tags = {"disused:amenity": former_amenity, "toilets:access": "yes"}

    assert map_osm_element("node/1", tags, (60.17, 24.94)).reason == "disused"


def test_venue_that_replaced_a_disused_one_is_imported():
    record = map_tags({"amenity": "cafe", "disused:amenity": "pub", "toilets:access": "yes"})

    assert record.access_restriction == "none"
