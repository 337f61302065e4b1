"""Fictional users. Each one's email address is a test login."""

from dataclasses import dataclass


@dataclass(frozen=True)
class SampleUser:
    email: str
    display_name: str
    # Verifications of imported restrooms, which earn the user's rank.
    routine_visit_count: int = 0
    is_moderator: bool = False


SAM = SampleUser("sam@example.com", "stroller_sam", routine_visit_count=52)
NOOR = SampleUser("moderator@example.com", "nightbus_noor", 92, is_moderator=True)
KAI = SampleUser("kai@example.com", "courier_kai", routine_visit_count=184)
WILMA = SampleUser("wilma@example.com", "wheels_wilma", routine_visit_count=12)
MIA = SampleUser("mia@example.com", "marathon_mia", routine_visit_count=8)
VIC = SampleUser("vic@example.com", "vanlife_vic", routine_visit_count=2)
RIKU = SampleUser("riku@example.com", "riku_on_a_bike", routine_visit_count=3)
SPAMMER = SampleUser("fixit@example.com", "fixit_deals")
PRANKSTER = SampleUser("pete@example.com", "prank_pete")

SAMPLE_USERS = (SAM, NOOR, KAI, WILMA, MIA, VIC, RIKU, SPAMMER, PRANKSTER)
