"""Fictional pins that are stale or reported, and content in the moderation queue."""

from dev.sample_timeline import HOUR, Timeline
from dev.sample_users import KAI, MIA, NOOR, PRANKSTER, RIKU, SAM, SPAMMER, VIC, WILMA


def add_unreliable_pins(timeline: Timeline) -> None:
    locked = timeline.add_pin(
        55,
        VIC,
        name="Old Church Park",
        type="portable",
        lat=60.16610,
        lng=24.93880,
        fee="free",
        wheelchair="no",
    )
    timeline.add_verification(18, KAI, locked)
    timeline.add_verification(1, RIKU, locked, "locked")
    timeline.add_note(1, RIKU, locked, "Padlocked when I rode past. It may be closed for repairs.")

    doubted = timeline.add_pin(
        38, KAI, name="Lasipalatsi Square", type="portable", lat=60.17005, lng=24.93660, fee="free"
    )
    timeline.add_verification(2, NOOR, doubted, "gone")

    gone_portable = timeline.add_pin(
        66,
        SAM,
        name="Senate Square market",
        type="portable",
        lat=60.16935,
        lng=24.95140,
        fee="free",
    )
    gone_permanent = timeline.add_pin(
        88,
        NOOR,
        name="Kaisaniemi underpass",
        type="permanent",
        lat=60.17195,
        lng=24.94760,
        fee="paid",
    )
    for days_ago, reporter in [(14, KAI), (10, MIA), (7, WILMA)]:
        timeline.add_verification(days_ago, reporter, gone_portable, "gone")
        timeline.add_verification(days_ago, reporter, gone_permanent, "gone")
    timeline.add_note(14, KAI, gone_portable, "Packed up with the market stalls.")

    timeline.add_pin(
        130,
        MIA,
        name="Kasarmitori building site",
        type="portable",
        lat=60.16530,
        lng=24.94900,
        fee="free",
        wheelchair="no",
    )
    stale = timeline.add_pin(
        200,
        KAI,
        name="Kolmikulma Park",
        type="permanent",
        lat=60.16505,
        lng=24.94350,
        fee="free",
        hours="Mo-Su 06:00-22:00",
    )
    timeline.add_verification(120, NOOR, stale)


def add_flagged_content(timeline: Timeline) -> None:
    kiosk = timeline.add_pin(
        70,
        NOOR,
        name="Varsapuisto Kiosk",
        type="permanent",
        lat=60.17360,
        lng=24.95030,
        fee="free",
        wheelchair="no",
        changing_table="no",
        hours="Mo-Su 09:00-21:00",
    )
    timeline.add_verification(8, VIC, kiosk)

    advertisement = timeline.add_note(
        5 * HOUR, SPAMMER, kiosk, "Cheap phone repairs, message me today"
    )
    for days_ago, reporter in [(0.6 * HOUR, SAM), (0.4 * HOUR, KAI), (0.2 * HOUR, MIA)]:
        timeline.add_flag(days_ago, reporter, "note", advertisement, "spam")

    prank = timeline.add_pin(
        9 * HOUR,
        PRANKSTER,
        name="My neighbor’s hedge",
        type="permanent",
        lat=60.17700,
        lng=24.95100,
    )
    timeline.add_flag(4 * HOUR, WILMA, "restroom", prank, "offensive")
    timeline.add_flag(3 * HOUR, KAI, "restroom", prank, "wrong")
    timeline.add_flag(2 * HOUR, RIKU, "restroom", prank, "wrong")

    story = timeline.add_story(
        8,
        VIC,
        kiosk,
        "The attendant, whose name I won’t forget, had already turned the key. One look at my "
        "face and she turned it back.",
    )
    timeline.add_flag(1.1, PRANKSTER, "story", story, "other")

    removed = timeline.add_note(
        15, SPAMMER, kiosk, "Screens fixed while you wait, best price in town"
    )
    timeline.add_flag(14, WILMA, "note", removed, "spam")
    timeline.hide_content(13, NOOR, removed)
