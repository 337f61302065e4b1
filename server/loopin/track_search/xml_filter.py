"""Reduces an uploaded document to the GPX elements that a search needs.

Given the original, gpxpy would expand entities, ignore the declared encoding, and refuse a whole
file for one invalid value that the search does not use, such as an elevation.
"""

from io import StringIO
from xml.parsers import expat
from xml.sax.saxutils import XMLGenerator
from xml.sax.xmlreader import AttributesImpl

from loopin.errors import ErrorCode
from loopin.track_search.errors import TrackError

KEPT_CHILDREN = {
    "gpx": {"metadata", "name", "trk", "rte", "wpt"},
    "metadata": {"name"},
    "trk": {"name", "trkseg"},
    "trkseg": {"trkpt"},
    "rte": {"name", "rtept"},
}
KEPT_ATTRIBUTES = ("version", "lat", "lon")


def filter_gpx_elements(data: bytes) -> str:
    element_filter = ElementFilter()
    parser = expat.ParserCreate()
    parser.StartDoctypeDeclHandler = _refuse_doctype
    parser.StartElementHandler = element_filter.start_element
    parser.EndElementHandler = element_filter.end_element
    parser.CharacterDataHandler = element_filter.write_text
    try:
        # Some exporters put a blank line before the XML declaration.
        parser.Parse(data.lstrip(), True)
    except (expat.ExpatError, LookupError, ValueError) as error:
        raise TrackError(
            ErrorCode.TRACK_MALFORMED, "gpxFile is truncated or is not well-formed XML"
        ) from error
    return element_filter.output.getvalue()


class ElementFilter:
    def __init__(self) -> None:
        self.output = StringIO()
        self.writer = XMLGenerator(self.output, short_empty_elements=True)
        # The names of the open elements, with an empty name for each dropped one.
        self.open_names: list[str] = []

    def start_element(self, qualified_name: str, attributes: dict[str, str]) -> None:
        name = qualified_name.rpartition(":")[2]
        if not self.open_names:
            _check_root_name(name)
        elif name not in KEPT_CHILDREN.get(self.open_names[-1], ()):
            self.open_names.append("")
            return
        self.open_names.append(name)
        kept_attributes = {key: attributes[key] for key in KEPT_ATTRIBUTES if key in attributes}
        self.writer.startElement(name, AttributesImpl(kept_attributes))

    def end_element(self, _: str) -> None:
        if name := self.open_names.pop():
            self.writer.endElement(name)

    def write_text(self, text: str) -> None:
        if self.open_names[-1] == "name":
            self.writer.characters(text)


def _refuse_doctype(*_: object) -> None:
    # Only a DOCTYPE can declare an entity.
    raise TrackError(ErrorCode.TRACK_MALFORMED, "gpxFile must not have a DOCTYPE")


def _check_root_name(name: str) -> None:
    if name == "TrainingCenterDatabase":
        raise TrackError(ErrorCode.TRACK_TCX_FORMAT, "gpxFile is a TCX file, not GPX")
    if name != "gpx":
        raise TrackError(ErrorCode.TRACK_MALFORMED, "gpxFile is XML, but its root is not <gpx>")
