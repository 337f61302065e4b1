import logging
import random

import pytest

from loopin.clock import get_now
from loopin.restrooms.models import Restroom
from loopin.track_search.router import MAX_TRACK_UPLOAD_BYTES
from tests.track_search.gpx_files import build_gpx, locate_point

ONE_KILOMETER = [locate_point(0), locate_point(1000)]


@pytest.fixture
def add_restroom(session_factory):
    async def add_restroom(position, **fields):
        lat, lng = position
        async with session_factory.begin() as session:
            session.add(Restroom(source="community", type="permanent", lat=lat, lng=lng, **fields))

    return add_restroom


async def post_track(client, data, **form):
    return await client.post("/track-search", files={"gpxFile": ("run.gpx", data)}, data=form)


async def search_track(client, *segments, **form):
    return (await post_track(client, build_gpx(*segments), **form)).raise_for_status().json()


def list_distances(result):
    return [item["distanceAlongMeters"] for item in result["items"]]


async def test_restrooms_are_listed_in_track_order(client, add_restroom):
    await add_restroom(locate_point(800, 20), name="Second")
    await add_restroom(locate_point(300, -120), name="First")

    result = await search_track(client, ONE_KILOMETER)

    assert [item["restroom"]["name"] for item in result["items"]] == ["First", "Second"]
    assert list_distances(result) == pytest.approx([300, 800], abs=1)
    assert [item["offsetMeters"] for item in result["items"]] == pytest.approx([120, 20], abs=1)


async def test_result_has_the_name_length_and_a_simplified_line(client):
    points = [locate_point(east) for east in range(1001)] + [locate_point(1000, 500)]

    result = (await post_track(client, build_gpx(points, name="Morning run"))).json()

    assert (result["name"], result["lengthMeters"]) == ("Morning run", pytest.approx(1500, abs=1))
    assert [point["distanceAlongMeters"] for point in result["line"]] == pytest.approx(
        [0, 1000, 1500], abs=1
    )


@pytest.mark.parametrize(("form", "expected_count"), [({}, 1), ({"corridorMeters": 1000}, 2)])
async def test_corridor_defaults_to_250_meters(client, add_restroom, form, expected_count):
    for north_meters in (248, 252, 1002):
        await add_restroom(locate_point(500, north_meters))

    result = await search_track(client, ONE_KILOMETER, **form)

    assert len(result["items"]) == expected_count


@pytest.mark.parametrize("corridor_meters", [0, 1001, "nan"])
async def test_invalid_corridor_names_the_field(client, corridor_meters):
    response = await post_track(client, build_gpx(ONE_KILOMETER), corridorMeters=corridor_meters)

    assert response.status_code == 422
    assert "corridorMeters" in response.json()["fieldErrors"]


async def test_hidden_and_deleted_restrooms_are_left_out(client, add_restroom):
    await add_restroom(locate_point(100), visibility="hidden")
    await add_restroom(locate_point(200), deleted_at=get_now())

    assert (await search_track(client, ONE_KILOMETER))["items"] == []


@pytest.mark.parametrize(("east_meters", "expected"), [(200, [200, 5800]), (2900, [2900, 3100])])
async def test_out_and_back_lists_both_passes(client, add_restroom, east_meters, expected):
    await add_restroom(locate_point(east_meters, 10))

    result = await search_track(client, [locate_point(0), locate_point(3000), locate_point(0)])

    assert list_distances(result) == pytest.approx(expected, abs=2)


async def test_laps_inside_the_corridor_list_each_pass(client, add_restroom):
    await add_restroom(locate_point(60, -10))
    lap = [locate_point(120), locate_point(120, 80), locate_point(0, 80), locate_point(0)]

    result = await search_track(client, [locate_point(0), *lap * 3])

    assert list_distances(result) == pytest.approx([60, 460, 860], abs=1)


async def test_gps_noise_at_the_corridors_edge_is_one_pass(client, add_restroom):
    await add_restroom(locate_point(500, 248))
    generator = random.Random(1)
    points = [locate_point(east, generator.uniform(-8, 8)) for east in range(0, 1000, 3)]

    assert len((await search_track(client, points))["items"]) == 1


async def test_distances_follow_the_full_track(client, add_restroom):
    await add_restroom(locate_point(900, -10))
    # Each step is 5 m long, and the simplified line is straight.
    zigzag = [locate_point(3 * step, 4 * (step % 2)) for step in range(401)]

    result = await search_track(client, zigzag)

    assert len(result["line"]) == 2
    assert list_distances(result) == pytest.approx([1500], abs=1)


async def test_gap_between_segments_is_neither_measured_nor_searched(client, add_restroom):
    await add_restroom(locate_point(2000))
    await add_restroom(locate_point(3500))

    result = await search_track(client, ONE_KILOMETER, [locate_point(3000), locate_point(4000)])

    assert result["lengthMeters"] == pytest.approx(2000, abs=1)
    assert list_distances(result) == pytest.approx([1500], abs=1)


async def test_pause_beside_a_restroom_is_one_pass(client, add_restroom):
    await add_restroom(locate_point(1005, 20))

    result = await search_track(client, ONE_KILOMETER, [locate_point(1010), locate_point(2000)])

    assert list_distances(result) == pytest.approx([1000], abs=1)


async def test_repeated_points_change_nothing(client, add_restroom):
    await add_restroom(locate_point(0, 30))
    repeated_points = [point for point in ONE_KILOMETER for _ in range(3)]

    assert await search_track(client, repeated_points) == await search_track(client, ONE_KILOMETER)


async def test_track_may_cross_the_antimeridian(client, add_restroom):
    await add_restroom((0.001, -179.995))

    result = await search_track(client, [(0, 179.99), (0, -179.99)])

    assert result["lengthMeters"] == pytest.approx(2224, abs=1)
    assert list_distances(result) == pytest.approx([1668], abs=1)


async def test_track_with_over_5000_passes_is_refused(client, add_restroom):
    await add_restroom(locate_point(0, 5))

    response = await post_track(client, build_gpx([locate_point(0), locate_point(100)] * 5001))

    assert response.json()["code"] == "track_too_long"


async def test_unreadable_file_answers_422_with_its_cause(client):
    response = await post_track(client, b"<TrainingCenterDatabase/>")

    assert (response.status_code, response.json()["code"]) == (422, "track_tcx_format")


async def test_upload_over_20_megabytes_is_refused(client):
    response = await post_track(client, b" " * MAX_TRACK_UPLOAD_BYTES)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


async def test_refused_files_count_toward_30_searches_an_hour(client):
    responses = [await post_track(client, b"not gpx") for _ in range(31)]

    assert [response.status_code for response in responses] == [422] * 30 + [429]


async def test_refused_track_appears_in_no_log_or_response(client, caplog):
    caplog.set_level(logging.DEBUG)

    response = await post_track(client, build_gpx([("60.123456x", 25), (60, 25)]))

    assert response.status_code == 422
    assert "60.123456" not in response.text + caplog.text
