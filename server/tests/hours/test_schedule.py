from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from loopin.hours.schedule import build_opening_schedule

HELSINKI = (60.17, 24.94)
HAVANA = (23.1, -82.3)
SANTIAGO = (-33.4, -70.6)
SVALBARD = (78.2, 15.6)
# A Tuesday.
NOW = datetime(2030, 1, 15, 12, tzinfo=UTC)


def get_state(schedule, instant):
    states = (
        item["state"] for item in schedule["intervals"] if item["start"] <= instant < item["end"]
    )
    return next(states, "closed")


def test_intervals_are_in_utc_for_the_restrooms_time_zone():
    schedule = build_opening_schedule("Tu 09:00-17:00", *HELSINKI, NOW)

    assert schedule["intervals"][0] == {
        "start": "2030-01-15T07:00:00Z",
        "end": "2030-01-15T15:00:00Z",
        "state": "open",
    }


def test_schedule_spans_yesterday_to_the_end_of_the_fourteenth_day():
    assert build_opening_schedule("24/7", *HELSINKI, NOW) == {
        "validUntil": "2030-01-29T22:00:00Z",
        "intervals": [
            {"start": "2030-01-13T22:00:00Z", "end": "2030-01-29T22:00:00Z", "state": "open"}
        ],
        "utcOffsets": [{"start": "2030-01-13T22:00:00Z", "minutes": 120}],
    }


def test_clock_change_moves_the_intervals_and_adds_an_offset():
    schedule = build_opening_schedule("Mo 09:00-17:00", *HELSINKI, NOW.replace(month=3, day=25))

    starts = [interval["start"] for interval in schedule["intervals"]]
    assert starts[:2] == ["2030-03-25T07:00:00Z", "2030-04-01T06:00:00Z"]
    assert schedule["utcOffsets"][1] == {"start": "2030-03-31T01:00:00Z", "minutes": 180}


def test_overnight_hours_continue_past_midnight():
    schedule = build_opening_schedule("Tu 22:00-03:00", *HELSINKI, NOW)

    assert get_state(schedule, "2030-01-16T00:30:00Z") == "open"


def test_public_holiday_follows_the_restrooms_country():
    schedule = build_opening_schedule("24/7; PH off", *HELSINKI, NOW.replace(month=12, day=1))

    assert get_state(schedule, "2030-12-05T10:00:00Z") == "open"
    assert get_state(schedule, "2030-12-06T10:00:00Z") == "closed"


def test_rule_with_a_comment_is_unknown():
    schedule = build_opening_schedule('09:00-17:00 "on market days"', *HELSINKI, NOW)

    assert get_state(schedule, "2030-01-15T10:00:00Z") == "unknown"


def test_times_left_to_a_fallback_rule_are_unknown():
    schedule = build_opening_schedule('09:00-17:00 || "with a key"', *HELSINKI, NOW)

    assert get_state(schedule, "2030-01-15T10:00:00Z") == "open"
    assert get_state(schedule, "2030-01-15T20:00:00Z") == "unknown"


def test_restroom_closed_for_the_season_has_no_intervals():
    assert build_opening_schedule("May-Sep 09:00-17:00", *HELSINKI, NOW)["intervals"] == []


@pytest.mark.parametrize("hours", [None, "", "ask at the desk", "9-5", "Mo-Su 07:00+"])
def test_hours_without_definite_times_have_no_schedule(hours):
    assert build_opening_schedule(hours, *HELSINKI, NOW) is None


def test_expression_that_makes_the_library_panic_has_no_schedule():
    now = datetime(2027, 4, 11, tzinfo=UTC)

    assert build_opening_schedule("(dusk+24:00)-(dusk+24:00)", *HAVANA, now) is None


@settings(derandomize=True, deadline=None, max_examples=150)
@given(
    hours=st.sampled_from(["24/7", "00:00-00:30", "23:30-03:30", "02:15-02:45", "sunrise-sunset"]),
    position=st.sampled_from([HELSINKI, HAVANA, SANTIAGO, SVALBARD]),
    day_count=st.integers(0, 365),
)
def test_intervals_are_sorted_disjoint_and_inside_the_schedule(hours, position, day_count):
    schedule = build_opening_schedule(hours, *position, NOW + timedelta(days=day_count))

    instants = [item[key] for item in schedule["intervals"] for key in ("start", "end")]
    bounded_instants = [schedule["utcOffsets"][0]["start"], *instants, schedule["validUntil"]]
    assert bounded_instants == sorted(bounded_instants)
    assert len(set(instants)) == len(instants)


@pytest.mark.parametrize("hours", ["Closed Tuesdays", "Tu off; PH off"])
def test_hours_that_name_only_closed_days_leave_the_others_unknown(hours):
    schedule = build_opening_schedule(hours, *HELSINKI, NOW)

    assert get_state(schedule, "2030-01-15T10:00:00Z") == "closed"
    assert get_state(schedule, "2030-01-16T10:00:00Z") == "unknown"
