import pytest

from tests.callers import read_error, read_json


@pytest.mark.parametrize(
    ("attribute", "answers", "expected"),
    [
        ("wheelchair", ["yes"], "yes"),
        ("wheelchair", ["yes", "no"], "unknown"),
        ("wheelchair", ["yes", "no", "no"], "no"),
        ("changingTable", ["no"], "no"),
        ("changingTable", ["no", "yes", "yes"], "yes"),
        ("fee", ["paid"], "paid"),
        ("fee", ["paid", "free"], "unknown"),
        ("fee", ["paid", "free", "free"], "free"),
    ],
)
async def test_majority_applies_and_a_tie_stays_unknown(
    guest, create_caller, restroom_id, attribute, answers, expected
):
    for answer in answers:
        await (await create_caller()).put_report(restroom_id, **{attribute: answer})

    detail = await guest.get_restroom(restroom_id)

    assert detail[attribute] == expected
    assert detail["visitorReportedAttributes"] == ([] if expected == "unknown" else [attribute])


async def test_filter_uses_the_report(guest, visitor, restroom_id):
    await visitor.put_report(restroom_id, wheelchair="yes")

    assert await guest.list_nearby_ids(wheelchair="yes") == [restroom_id]


async def test_owners_value_overrides_reports_until_it_is_unknown(owner, visitor, restroom_id):
    await visitor.put_report(restroom_id, wheelchair="yes")

    overridden = read_json(await owner.patch_restroom(restroom_id, wheelchair="no"))
    unknown = read_json(await owner.patch_restroom(restroom_id, wheelchair="unknown"))

    assert (overridden["wheelchair"], overridden["visitorReportedAttributes"]) == ("no", [])
    assert unknown["wheelchair"] == "yes"


async def test_one_user_has_one_vote(visitor, restroom_id):
    for answer in ("yes", "yes", "no"):
        detail = read_json(await visitor.put_report(restroom_id, wheelchair=answer))

    assert detail["wheelchair"] == "no"


async def test_null_withdraws_an_answer_and_absence_keeps_it(visitor, restroom_id):
    await visitor.put_report(restroom_id, wheelchair="yes", fee="free")

    detail = read_json(await visitor.put_report(restroom_id, wheelchair=None))

    assert (detail["wheelchair"], detail["fee"]) == ("unknown", "free")


async def test_report_awards_no_points(visitor, restroom_id):
    read_json(await visitor.put_report(restroom_id, fee="free"))

    assert await visitor.get_points() == 0


async def test_unknown_is_not_an_answer(visitor, restroom_id):
    response = await visitor.put_report(restroom_id, fee="unknown")

    assert read_error(response) == (422, "validation_failed")
