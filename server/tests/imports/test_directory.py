import pytest

from loopin.imports.errors import ImportFailedError
from tests.imports.builders import build_row, build_rows


async def test_crawl_reads_every_page_of_100_rows(provider, import_from_directory):
    provider.rows = build_rows(201)

    run = await import_from_directory()

    assert (run.outcome, run.created_count) == ("succeeded", 201)
    assert [request.parameters for request in provider.requests] == [
        {"page": str(page), "per_page": "100"} for page in (1, 2, 3)
    ]


async def test_row_inserted_during_the_crawl_duplicates_nothing(provider, import_from_directory):
    provider.rows = build_rows(200)
    provider.after_first_page = lambda: provider.rows.insert(0, build_row(999))

    run = await import_from_directory()

    assert (run.outcome, run.created_count) == ("succeeded", 200)


@pytest.mark.parametrize(
    "shift_rows",
    [lambda rows: rows.pop(0), lambda rows: rows.insert(0, rows.pop())],
    ids=["deletion", "edit"],
)
async def test_crawl_that_may_have_missed_a_row_removes_nothing(
    provider, import_from_directory, shift_rows
):
    provider.rows = build_rows(150)
    await import_from_directory()
    provider.after_first_page = lambda: shift_rows(provider.rows)

    run = await import_from_directory()

    assert (run.outcome, run.removed_count) == ("partial", 0)


async def test_failure_on_a_later_page_removes_nothing(
    provider, import_from_directory, get_restrooms
):
    provider.rows = build_rows(101)
    await import_from_directory()
    provider.overrides = {4: (500, "<html></html>")}

    with pytest.raises(ImportFailedError, match="HTTP 500"):
        await import_from_directory()

    assert len(await get_restrooms()) == 101


async def test_complete_crawl_removes_a_deleted_row(provider, import_from_directory, get_restrooms):
    provider.rows = build_rows(2)
    await import_from_directory()
    provider.rows = build_rows(1)

    await import_from_directory()

    assert set(await get_restrooms()) == {"1"}


async def test_edit_with_a_new_id_updates_the_same_restroom(
    provider, import_from_directory, get_restrooms
):
    provider.rows = [build_row(5)]
    await import_from_directory()
    original = (await get_restrooms())["5"]
    provider.rows = [build_row(5), build_row(900, edit_id=5, name="Renamed")]

    await import_from_directory()

    [edited] = (await get_restrooms()).values()
    assert (edited.id, edited.name) == (original.id, "Renamed")


async def test_row_without_an_edit_id_is_keyed_by_id(
    provider, import_from_directory, get_restrooms
):
    provider.rows = [build_row(1, edit_id=0), build_row(2, edit_id=None)]

    await import_from_directory()

    assert set(await get_restrooms()) == {"1", "2"}


async def test_unticked_box_means_unknown(provider, import_from_directory, get_restrooms):
    provider.rows = [build_row(1, accessible=False, changing_table=True)]

    await import_from_directory()

    restroom = (await get_restrooms())["1"]
    assert (restroom.wheelchair, restroom.changing_table) == ("unknown", "yes")


async def test_bad_rows_are_skipped_and_counted(provider, import_from_directory, get_restrooms):
    provider.rows = [
        build_row(1, latitude=None, longitude=None),
        build_row(2, latitude=0, longitude=0),
        build_row(3, latitude=51.48, longitude=0),
        build_row(4, name=["not", "text"]),
    ]

    run = await import_from_directory()

    assert run.skipped_counts == {"no_coordinates": 1, "zero_coordinates": 1, "invalid": 1}
    assert set(await get_restrooms()) == {"3"}


async def test_long_directions_are_shortened(provider, import_from_directory, get_restrooms):
    provider.rows = [build_row(1, directions=" Upstairs ", comment="x" * 400)]

    await import_from_directory()

    assert (await get_restrooms())["1"].access_note == "Upstairs. " + "x" * 269 + "…"
