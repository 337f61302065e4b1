import asyncio
import json

import pytest
from typer.testing import CliRunner

from loopin.cli import app
from tests.imports.builders import build_node, build_row


@pytest.fixture
def run_command(database_url, session_factory, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)
    # A command starts its own event loop.
    return lambda *arguments: asyncio.to_thread(CliRunner().invoke, app, list(map(str, arguments)))


async def test_file_import_prints_its_counts(run_command, tmp_path):
    path = tmp_path / "toilets.json"
    path.write_text(json.dumps({"elements": [build_node(1), build_node(2, access="no")]}))

    result = await run_command("import", "osm", "--file", path)

    assert result.exit_code == 0
    assert result.output == (
        "osm toilets.json: succeeded; "
        "1 created, 0 updated, 0 unchanged, 0 removed, 1 skipped (1 private)\n"
    )


async def test_directory_file_is_imported(run_command, tmp_path):
    path = tmp_path / "rows.json"
    path.write_text(json.dumps([build_row(1)]))

    result = await run_command("import", "directory", "--file", path)

    assert "1 created" in result.output


@pytest.mark.parametrize("source", ["osm", "directory"])
@pytest.mark.parametrize("file_name", ["missing.json", "missing.osm.pbf"])
async def test_missing_file_gets_one_line(run_command, tmp_path, source, file_name):
    result = await run_command("import", source, "--file", tmp_path / file_name)

    assert result.exit_code == 1
    assert result.output == (
        f"Import failed: cannot read {tmp_path / file_name}: No such file or directory\n"
    )


async def test_failed_region_does_not_stop_the_next(run_command, provider, monkeypatch):
    monkeypatch.setenv("IMPORT_REGIONS", '{"east": [25, 60, 26, 61], "west": [24, 60, 25, 61]}')
    provider.overrides = {1: (400, "")}

    result = await run_command("import", "osm")

    assert result.exit_code == 1
    assert "osm west: succeeded" in result.output


@pytest.mark.parametrize("regions", ["{}", "helsinki", '{"a": [24, 61, 26, 60]}', '{"a": [24]}'])
async def test_unusable_regions_get_one_line(run_command, monkeypatch, regions):
    monkeypatch.setenv("IMPORT_REGIONS", regions)

    result = await run_command("import", "osm")

    [line] = result.output.splitlines()
    assert result.exit_code == 1
    assert "IMPORT_REGIONS" in line.upper()


async def test_list_runs_shows_the_newest_first(run_command, provider):
    provider.overrides = {1: (400, "")}
    await run_command("import", "osm")
    await run_command("import", "directory")

    result = await run_command("import", "list-runs")

    newest, oldest = result.output.splitlines()
    assert "directory world: succeeded; 0 created" in newest
    assert oldest.endswith("osm helsinki: failed; 127.0.0.1 answered HTTP 400")


@pytest.mark.parametrize(("command", "is_moderator"), [("grant", True), ("revoke", False)])
async def test_moderator_command_sets_the_flag(
    run_command, client, create_account, command, is_moderator
):
    account = await create_account(is_moderator=not is_moderator)

    await run_command("moderator", command, account.email)

    response = await client.get("/me", headers=account.headers)
    assert response.json()["isModerator"] is is_moderator


async def test_moderator_command_fails_for_an_unknown_email(run_command):
    result = await run_command("moderator", "grant", "nobody@example.com")

    assert result.exit_code == 1
    assert "No user has the email nobody@example.com" in result.output
