import codecs

import pytest

from loopin.track_search.errors import TrackError
from loopin.track_search.gpx import read_gpx
from loopin.track_search.preparation import prepare_track
from tests.track_search.gpx_files import GPX_1_1, build_gpx, format_points, wrap_in_gpx

POINTS = [(60.0, 25.0), (60.01, 25.0)]
TRACK = f"<trk><trkseg>{format_points('trkpt', POINTS)}</trkseg></trk>"
ROUTE = f"<rte>{format_points('rtept', POINTS)}</rte>"
EXTENDED_POINT = (
    '<trkpt lat="60.01" lon="25.0"><ele>4.2</ele><time>2030-01-01T08:00:00.000Z</time>'
    "<extensions><v:Point><v:hr>141</v:hr></v:Point></extensions></trkpt>"
)
READABLE_FILES = {
    "gpx 1.1": wrap_in_gpx(TRACK),
    "gpx 1.0": wrap_in_gpx(TRACK, 'version="1.0" xmlns="http://www.topografix.com/GPX/1/0"'),
    "no version or namespace": wrap_in_gpx(TRACK, ""),
    "route": wrap_in_gpx(ROUTE),
    "route and track": wrap_in_gpx(f"<rte>{format_points('rtept', [(1, 1), (2, 2)])}</rte>{TRACK}"),
    "route and empty track": wrap_in_gpx(f"{ROUTE}<trk><trkseg/></trk>"),
    "waypoint and track": wrap_in_gpx(format_points("wpt", [(1, 1)]) + TRACK),
    "byte-order mark": codecs.BOM_UTF8 + wrap_in_gpx(TRACK),
    "leading blank line": b"\r\n" + wrap_in_gpx(TRACK),
    "points without a fix": build_gpx([(0, 0)], [POINTS[0], (0, 0), POINTS[1]]),
    "invalid elevation": wrap_in_gpx(TRACK.replace("/>", "><ele>n/a</ele></trkpt>")),
    "undeclared prefix": wrap_in_gpx(TRACK.replace("/>", "><v:hr>141</v:hr></trkpt>")),
    "vendor extensions": wrap_in_gpx(
        f'<trk><trkseg><trkpt lat="60.0" lon="25.0"/>{EXTENDED_POINT}</trkseg></trk>',
        f'{GPX_1_1} xmlns:v="urn:vendor"',
    ),
}
REFUSED_FILES = {
    "empty": (b" \n", "track_empty"),
    "no points": (wrap_in_gpx("<trk><trkseg/></trk>"), "track_empty"),
    "one repeated point": (build_gpx([(60, 25)] * 3), "track_empty"),
    "waypoints only": (wrap_in_gpx(format_points("wpt", POINTS)), "track_waypoints_only"),
    "truncated": (wrap_in_gpx(TRACK)[:-30], "track_malformed"),
    "not xml": (b"\x89PNG\r\n\x1a\n", "track_malformed"),
    "kml": (b'<kml xmlns="http://www.opengis.net/kml/2.2"/>', "track_malformed"),
    "unknown encoding": (b'<?xml version="1.0" encoding="none"?><gpx/>', "track_malformed"),
    "no longitude": (wrap_in_gpx('<rte><rtept lat="60"/></rte>'), "track_malformed"),
    "latitude out of range": (build_gpx([(91, 25), (60, 25)]), "track_malformed"),
    "latitude not a number": (build_gpx([("nan", 25), (60, 25)]), "track_malformed"),
    "entity": (
        f'<!DOCTYPE gpx [<!ENTITY a "b">]><gpx><name>&a;</name>{TRACK}</gpx>'.encode(),
        "track_malformed",
    ),
    "fit": (b"\x0e\x20\x54\x08\x00\x10\x00\x00.FIT\x00\x00", "track_fit_format"),
    "tcx": (b'<?xml version="1.0"?><TrainingCenterDatabase xmlns="urn:v2"/>', "track_tcx_format"),
    "over 2,000 km": (build_gpx([(40, 25), (58.1, 25)]), "track_too_long"),
    "over 5,000 segments": (build_gpx(*[[(60, 25)]] * 5001), "track_too_long"),
}


@pytest.mark.parametrize("case", READABLE_FILES)
def test_file_yields_its_points(case):
    assert read_gpx(READABLE_FILES[case]).segments == [POINTS]


@pytest.mark.parametrize("case", REFUSED_FILES)
def test_unusable_file_is_refused_with_its_cause(case):
    data, expected_code = REFUSED_FILES[case]

    with pytest.raises(TrackError) as refusal:
        prepare_track(data)

    assert refusal.value.code == expected_code


@pytest.mark.parametrize("encoding", ["UTF-8", "ISO-8859-1", "UTF-16"])
def test_name_is_read_in_the_declared_encoding(encoding):
    text = build_gpx(POINTS, name="Töölö &amp; back").decode().replace("UTF-8", encoding)

    assert read_gpx(text.encode(encoding)).name == "Töölö & back"


def test_name_falls_back_to_the_metadata():
    assert read_gpx(wrap_in_gpx(f"<metadata><name>Tour</name></metadata>{TRACK}")).name == "Tour"


def test_blank_name_is_none():
    assert read_gpx(build_gpx(POINTS, name=" ")).name is None
