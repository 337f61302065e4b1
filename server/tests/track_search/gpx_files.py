import math

from loopin.track_search.geometry import EARTH_RADIUS_METERS

ORIGIN_LAT = 60.0
ORIGIN_LNG = 25.0
GPX_1_1 = 'version="1.1" xmlns="http://www.topografix.com/GPX/1/1"'


def locate_point(east_meters, north_meters=0):
    """Return the (lat, lng) at an offset from the origin."""
    lat = ORIGIN_LAT + math.degrees(north_meters / EARTH_RADIUS_METERS)
    parallel_radius = EARTH_RADIUS_METERS * math.cos(math.radians(ORIGIN_LAT))
    return lat, ORIGIN_LNG + math.degrees(east_meters / parallel_radius)


def format_points(tag, points):
    return "".join(f'<{tag} lat="{lat}" lon="{lng}"/>' for lat, lng in points)


def wrap_in_gpx(content, attributes=GPX_1_1):
    return f'<?xml version="1.0" encoding="UTF-8"?>\n<gpx {attributes}>{content}</gpx>'.encode()


def build_gpx(*segments, name=""):
    content = "".join(f"<trkseg>{format_points('trkpt', points)}</trkseg>" for points in segments)
    return wrap_in_gpx(f"<trk><name>{name}</name>{content}</trk>")
