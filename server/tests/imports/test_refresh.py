import pytest
from sqlalchemy import update

from loopin.imports import refresh
from loopin.restrooms.models import Restroom
from tests.imports.builders import build_node, build_nodes, build_row


@pytest.fixture
async def restroom_path(client, import_elements, get_restrooms, create_account):
    """The path of node/1, which has a visitor's rating, note, verification and report."""
    await import_elements(build_node(1, name="Old name"))
    path = f"/restrooms/{(await get_restrooms())['node/1'].id}"
    headers = (await create_account()).headers
    await client.post(f"{path}/ratings", json={"stars": 4}, headers=headers)
    await client.post(f"{path}/notes", json={"text": "Clean"}, headers=headers)
    await client.post(f"{path}/verifications", json={"outcome": "present"}, headers=headers)
    await client.put(f"{path}/attribute-report", json={"wheelchair": "yes"}, headers=headers)
    return path


def assert_has_community_records(detail):
    assert (detail["ratingAvg"], detail["noteCount"], detail["wheelchair"]) == (4, 1, "yes")
    assert detail["lastVerifiedAt"] is not None


async def test_refresh_keeps_community_records(client, import_elements, restroom_path):
    await import_elements(build_node(1, name="New name"))

    detail = (await client.get(restroom_path)).json()
    assert detail["name"] == "New name"
    assert_has_community_records(detail)


async def test_removed_restroom_returns_with_its_community_records(
    client, import_elements, import_from_overpass, restroom_path
):
    await import_from_overpass()
    assert (await client.get(restroom_path)).status_code == 404

    await import_elements(build_node(1, name="Old name"))

    assert_has_community_records((await client.get(restroom_path)).json())


async def test_refresh_keeps_a_restroom_hidden(import_elements, get_restrooms, session_factory):
    await import_elements(build_node(1))
    async with session_factory.begin() as session:
        await session.execute(update(Restroom).values(visibility="hidden"))

    await import_elements(build_node(1, name="New name"))

    assert not (await get_restrooms())["node/1"].is_public


async def test_refresh_clears_hours_that_the_source_dropped(import_elements, get_restrooms):
    await import_elements(build_node(1, opening_hours="24/7"))

    await import_elements(build_node(1))

    restroom = (await get_restrooms())["node/1"]
    assert (restroom.hours, restroom.opening_schedule) == (None, None)


async def test_counts_cover_every_batch(import_elements, monkeypatch):
    monkeypatch.setattr(refresh, "BATCH_SIZE", 2)
    await import_elements(*build_nodes(2))

    run = await import_elements(build_node(1, fee="no"), *build_nodes(6)[1:])

    assert (run.created_count, run.updated_count, run.unchanged_count) == (4, 1, 1)


@pytest.mark.parametrize("tags", [{"access": "private"}, {"disused": "yes"}])
async def test_file_removes_a_record_that_became_unusable(import_elements, get_restrooms, tags):
    await import_elements(build_node(1))

    run = await import_elements(build_node(1, **tags))

    assert run.removed_count == 1
    assert await get_restrooms() == {}


async def test_file_never_removes_an_absent_record(import_elements, get_restrooms):
    await import_elements(build_node(1))

    await import_elements(build_node(2))

    assert set(await get_restrooms()) == {"node/1", "node/2"}


async def test_provider_run_removes_absent_records_only_in_its_region(
    import_elements, import_from_overpass, get_restrooms
):
    await import_elements(build_node(1), build_node(2, lat=48.14, lon=11.58))

    await import_from_overpass()

    assert set(await get_restrooms()) == {"node/2"}


async def test_region_may_cross_the_antimeridian(
    import_elements, import_from_overpass, get_restrooms, monkeypatch
):
    monkeypatch.setenv("IMPORT_REGIONS", '{"fiji": [176, -20, -178, -15]}')
    await import_elements(build_node(1, -17, 179), build_node(2, -17, -179), build_node(3, -17, 30))

    await import_from_overpass()

    assert set(await get_restrooms()) == {"node/3"}


async def test_provider_run_leaves_another_source_alone(
    provider, import_from_directory, import_from_overpass, get_restrooms
):
    provider.rows = [build_row(7, latitude=60.17, longitude=24.94)]
    await import_from_directory()

    await import_from_overpass()

    assert set(await get_restrooms()) == {"7"}


async def test_known_record_that_is_listed_but_invalid_is_kept(
    provider, import_elements, import_from_overpass, get_restrooms
):
    await import_elements(build_node(1))
    provider.elements = [build_node(1, lat="north")]

    await import_from_overpass()

    assert set(await get_restrooms()) == {"node/1"}


@pytest.mark.parametrize(
    ("known_count", "absent_count", "expected_outcome", "expected_removed_count"),
    [(5, 5, "succeeded", 5), (30, 6, "succeeded", 6), (29, 6, "needs_force", 0)],
)
async def test_removing_over_five_and_over_a_fifth_needs_force(
    provider,
    import_elements,
    import_from_overpass,
    known_count,
    absent_count,
    expected_outcome,
    expected_removed_count,
):
    await import_elements(*build_nodes(known_count))
    provider.elements = build_nodes(known_count - absent_count)

    run = await import_from_overpass()

    assert (run.outcome, run.removed_count) == (expected_outcome, expected_removed_count)


async def test_force_removes_every_absent_record(import_elements, import_from_overpass):
    await import_elements(*build_nodes(10))

    run = await import_from_overpass(force=True)

    assert (run.outcome, run.removed_count) == ("succeeded", 10)
