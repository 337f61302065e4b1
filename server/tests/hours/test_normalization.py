import pytest
from opening_hours import validate

from loopin.hours.normalization import normalize_hours


@pytest.mark.parametrize(
    ("typed", "expected"),
    [
        ("24 hours", "00:00-24:00"),
        ("Open 24/7", "24/7"),
        ("24 hours a day, 7 days a week", "Mo-Su 00:00-24:00"),
        ("9am-5pm", "09:00-17:00"),
        ("9 A.M. – 5:30 P.M.", "09:00-17:30"),
        ("9-5pm", "09:00-17:00"),
        ("1-5pm", "13:00-17:00"),
        ("10pm-2am", "22:00-02:00"),
        ("9-17", "09:00-17:00"),
        ("8.30-17.00", "08:30-17:00"),
        ("0800-1800", "08:00-18:00"),
        ("8h30-20h", "08:30-20:00"),
        ("９：００～１７：００", "09:00-17:00"),
        ("Mon-Fri 8:00-18:00", "Mo-Fr 08:00-18:00"),
        ("Daily 6am to midnight", "Mo-Su 06:00-24:00"),
        ("9am-noon weekends", "Sa-Su 09:00-12:00"),
        ("Sat & Sun 10-16", "Sa,Su 10:00-16:00"),
        ("Monday to Friday: 8am-6pm\nSaturday: 9am-1pm", "Mo-Fr 08:00-18:00;Sa 09:00-13:00"),
        ("Mon-Sat 9am-5pm, closed Sunday", "Mo-Sa 09:00-17:00, Su closed"),
        ("May-September 6am-dusk", "May-Sep 06:00-dusk"),
        ("Mo, We 08:00-12:00,Fr 09:00-10:00", "Mo,We 08:00-12:00, Fr 09:00-10:00"),
    ],
)
def test_typed_hours_become_a_valid_expression(typed, expected):
    assert normalize_hours(typed) == expected
    assert validate(expected)


@pytest.mark.parametrize(
    "expression",
    [
        "Mo-Fr 08:00-12:00,13:00-17:00; PH off",
        "Dec 24-26 off",
        "week 10-20 Mo 09:00-17:00",
        "2026-2030 Mo 09:00-17:00",
        "Sa[1-2] 09:00-17:00",
        "24/7; easter -2 days off",
        '24/7 open "Mon to Fri, ask at the desk"',
    ],
)
def test_valid_expression_is_unchanged(expression):
    assert normalize_hours(expression) == expression


@pytest.mark.parametrize("typed", ["9-5", "9:00-5:00", "9am-5", "7-11", "6am-10", "6-10pm"])
def test_time_that_may_be_morning_or_evening_is_not_guessed(typed):
    assert not validate(normalize_hours(typed))
