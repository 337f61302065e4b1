import asyncio

import pytest

from loopin.imports.errors import ImportFailedError
from loopin.imports.runs import list_runs
from tests.imports.builders import build_node


async def test_query_names_the_region_as_south_west_north_east(provider, import_from_overpass):
    await import_from_overpass()

    query = provider.requests[0].parameters["data"]
    assert 'nwr["amenity"="toilets"](60.0000000,24.0000000,61.0000000,26.0000000);' in query
    assert query.endswith("out center;")


async def test_user_agent_names_the_app_and_its_operator(
    provider, import_from_overpass, monkeypatch
):
    monkeypatch.setenv("IMPORT_CONTACT", "ops@example.com")

    await import_from_overpass()

    assert provider.requests[0].user_agent.startswith("Loopin/")
    assert "ops@example.com" in provider.requests[0].user_agent


@pytest.mark.parametrize(
    "response",
    [
        (200, '{"elements": [], "remark": "runtime error: Query timed out"}'),
        (200, "<html><body>runtime error: open64</body></html>"),
        (400, "<html><body>parse error</body></html>"),
    ],
)
async def test_failed_run_is_recorded_and_removes_nothing(
    engine, provider, import_elements, import_from_overpass, get_restrooms, response
):
    await import_elements(build_node(1))
    provider.overrides = {1: response}

    with pytest.raises(ImportFailedError) as failure:
        await import_from_overpass()

    [run] = await list_runs(engine, 1)
    assert (run.outcome, run.message) == ("failed", str(failure.value))
    assert set(await get_restrooms()) == {"node/1"}


async def test_busy_server_is_retried_after_growing_delays(
    provider, import_from_overpass, monkeypatch
):
    delays = []

    async def record_delay(seconds):
        delays.append(seconds)

    monkeypatch.setenv("IMPORT_BACKOFF_SECONDS", "30")
    monkeypatch.setattr(asyncio, "sleep", record_delay)
    provider.overrides = {1: (429, "<html></html>"), 2: (504, "<html></html>")}
    provider.elements = [build_node(1)]

    run = await import_from_overpass()

    assert [delay for delay in delays if delay] == [30, 60]
    assert run.created_count == 1


async def test_server_that_stays_busy_fails_after_four_attempts(provider, import_from_overpass):
    provider.overrides = dict.fromkeys(range(1, 10), (429, "<html></html>"))

    with pytest.raises(ImportFailedError, match="HTTP 429"):
        await import_from_overpass()

    assert len(provider.requests) == 4
