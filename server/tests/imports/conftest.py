import json
from threading import Thread

import pytest
from sqlalchemy import select

from loopin.imports import service
from loopin.imports.settings import ImportSettings
from loopin.restrooms.models import Restroom
from tests.imports.provider_server import ProviderServer


@pytest.fixture(autouse=True)
def provider(monkeypatch):
    """Point both providers' settings at a loopback server, so no test reaches a real one."""
    with ProviderServer() as server:
        monkeypatch.setenv("OVERPASS_URL", server.url)
        monkeypatch.setenv("DIRECTORY_URL", server.url)
        monkeypatch.setenv("IMPORT_REGIONS", '{"helsinki": [24, 60, 26, 61]}')
        monkeypatch.setenv("IMPORT_BACKOFF_SECONDS", "0")
        monkeypatch.setenv("DIRECTORY_PAGE_DELAY_SECONDS", "0")
        Thread(target=server.serve_forever, args=[0.005]).start()
        yield server
        server.shutdown()


@pytest.fixture
def import_elements(engine, session_factory, tmp_path):
    """Import Overpass elements from a file."""

    async def import_elements(*elements):
        path = tmp_path / "toilets.json"
        path.write_text(json.dumps({"elements": elements}))
        return await service.import_osm_file(engine, path)

    return import_elements


@pytest.fixture
def import_from_overpass(engine, session_factory):
    async def import_from_overpass(force=False):
        [provider_import] = service.list_osm_imports(ImportSettings())
        return await service.import_from_provider(engine, provider_import, force=force)

    return import_from_overpass


@pytest.fixture
def import_from_directory(engine, session_factory):
    return lambda: service.import_from_provider(
        engine, service.build_directory_import(ImportSettings())
    )


@pytest.fixture
def get_restrooms(session_factory):
    """Return the restrooms that are not deleted, by external id."""

    async def get_restrooms():
        async with session_factory() as session:
            restrooms = await session.scalars(select(Restroom).where(Restroom.deleted_at.is_(None)))
            return {restroom.external_id: restroom for restroom in restrooms}

    return get_restrooms
