"""Fictional pins around central Helsinki, with their notes and stories."""

from dev.sample_timeline import HOUR, Timeline
from dev.sample_users import KAI, MIA, NOOR, RIKU, SAM, VIC, WILMA


def add_usable_pins(timeline: Timeline) -> None:
    _add_popular_pin(timeline)
    _add_active_pins(timeline)
    _add_restricted_pins(timeline)


def _add_popular_pin(timeline: Timeline) -> None:
    """The nearest restroom to the preview's position, open at any hour."""
    pin = timeline.add_pin(
        140,
        KAI,
        name="Ateneum Park Pavilion",
        type="permanent",
        lat=60.16945,
        lng=24.94465,
        fee="free",
        wheelchair="yes",
        changing_table="yes",
        access_restriction="none",
        hours="24/7",
        access_note="Green door behind the museum. Step-free from the Yliopistonkatu side.",
    )
    for days_ago, visitor, stars in [
        (41, NOOR, 5),
        (23, VIC, 4),
        (9, WILMA, 5),
        (6, RIKU, 4),
        (2, MIA, 5),
    ]:
        timeline.add_rating(days_ago, visitor, pin, stars)
        timeline.add_high_five(days_ago, visitor, pin)
    timeline.add_verification(2 * HOUR, MIA, pin)
    timeline.add_note(41, NOOR, pin, "Open and well lit at 3 a.m. Heated in winter, too.")
    timeline.add_note(
        9, WILMA, pin, "Automatic door, grab rails on both sides and room to turn a power chair."
    )
    timeline.add_note(
        3, SAM, pin, "The changing table is in the left-hand room. A double stroller fits inside."
    )
    timeline.add_note(2 * HOUR, MIA, pin, "Spotless today, and you can refill a bottle outside.")
    timeline.add_story(
        16,
        MIA,
        pin,
        "Kilometre 17 of my long run, and the second coffee sent its invoice. I reached that "
        "green door at a pace I have never matched in a race.",
    )
    timeline.add_story(
        5,
        SAM,
        pin,
        "Day three of potty training. “I need to go” turned into “I need to go NOW” between two "
        "tram stops. We made it with about four seconds to spare, and he took a bow.",
    )


def _add_active_pins(timeline: Timeline) -> None:
    square = timeline.add_pin(
        34,
        SAM,
        name="Railway Square, east side",
        type="portable",
        lat=60.17115,
        lng=24.94520,
        fee="free",
        wheelchair="yes",
        changing_table="no",
        hours="24/7",
        access_note="Three blue units behind the bus stops. The wide one has a ramp.",
    )
    timeline.add_verification(1, KAI, square)
    timeline.add_rating(12, KAI, square, 3)
    timeline.add_rating(8, MIA, square, 4)
    timeline.add_high_five(8, MIA, square)
    timeline.add_high_five(1, KAI, square)
    timeline.add_note(1, KAI, square, "Serviced early each morning, so go before the lunch rush.")

    playground = timeline.add_pin(
        75,
        SAM,
        name="Kaisaniemi Playground",
        type="permanent",
        lat=60.17424,
        lng=24.94385,
        fee="free",
        wheelchair="yes",
        changing_table="yes",
        hours="Mo-Fr 08:00-20:00; Sa-Su 10:00-18:00",
        access_note="In the yellow hut by the swings. There is a child-height toilet and sink.",
    )
    timeline.add_verification(4, NOOR, playground)
    timeline.add_rating(4, NOOR, playground, 5)
    timeline.add_high_five(4, NOOR, playground)

    library = timeline.add_pin(
        110,
        WILMA,
        name="Oodi Library",
        type="permanent",
        lat=60.17370,
        lng=24.93800,
        fee="free",
        wheelchair="yes",
        changing_table="yes",
        access_restriction="none",
        hours="Mo-Fr 08:00-21:00; Sa-Su 10:00-20:00",
        access_note="One floor down. Take the lift next to the main entrance.",
    )
    timeline.add_verification(3, SAM, library)
    timeline.add_rating(3, SAM, library, 5)
    timeline.add_rating(20, VIC, library, 5)
    timeline.add_high_five(3, SAM, library)
    timeline.add_note(20, VIC, library, "Lots of stalls, so there is hardly ever a queue.")

    esplanade = timeline.add_pin(
        62,
        NOOR,
        name="Esplanadi Park",
        type="permanent",
        lat=60.16750,
        lng=24.94700,
        fee="paid",
        hours="Mo-Su 07:00-23:00",
        access_note="€1, card only.",
    )
    timeline.add_verification(6, RIKU, esplanade)
    timeline.add_rating(6, RIKU, esplanade, 3)
    timeline.add_attribute_report(5, WILMA, esplanade, wheelchair="no")

    timeline.add_pin(3 * HOUR, MIA, type="portable", lat=60.17560, lng=24.94640)
    timeline.add_story(
        27,
        SAM,
        None,
        "Motorway, sleeping baby, and a four-year-old who swore he didn’t need to go before we "
        "left. I now know every lay-by between Helsinki and Turku.",
    )


def _add_restricted_pins(timeline: Timeline) -> None:
    cafe = timeline.add_pin(
        48,
        SAM,
        name="Kluuvi Corner Café",
        type="permanent",
        lat=60.16940,
        lng=24.94790,
        fee="free",
        wheelchair="no",
        changing_table="yes",
        access_restriction="customers",
        hours="Mo-Sa 08:00-19:00",
        access_note="The door code is on your receipt. Two steps at the entrance.",
    )
    timeline.add_verification(11, MIA, cafe)
    timeline.add_rating(11, MIA, cafe, 4)

    courts = timeline.add_pin(
        29,
        RIKU,
        name="Kaisaniemi Tennis Courts",
        type="permanent",
        lat=60.17430,
        lng=24.94590,
        fee="free",
        access_restriction="key",
        hours="While the courts are staffed",
        access_note="Ask for the key at the booking desk.",
    )
    timeline.add_verification(13, KAI, courts)
