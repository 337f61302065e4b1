"""Records backdated contributions, then replays them through the real services."""

from collections.abc import Awaitable, Callable
from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

import time_machine
from sqlalchemy.ext.asyncio import AsyncSession

from dev.fake_push import FakePushService
from dev.sample_users import SampleUser
from loopin.attribute_reports.schemas import AttributeReportUpdate
from loopin.attribute_reports.service import report_attributes
from loopin.clock import get_now
from loopin.high_fives.service import give_high_five
from loopin.moderation.enums import FlagReason, FlagTargetType
from loopin.moderation.service import flag_target, hide_target
from loopin.notes.schemas import NoteCreate
from loopin.notes.service import create_note
from loopin.ratings.service import rate_restroom
from loopin.restrooms.schemas import RestroomCreate
from loopin.restrooms.service import create_restroom
from loopin.stories.schemas import StoryCreate
from loopin.stories.service import create_story
from loopin.users.models import User
from loopin.verifications.models import VerificationOutcome
from loopin.verifications.schemas import VerificationCreate
from loopin.verifications.service import verify_restroom

HOUR = 1 / 24

Action = Callable[[User], Awaitable[object]]


class Timeline:
    def __init__(self, session: AsyncSession) -> None:
        self._session = session
        self._push = FakePushService()
        self._actions: list[tuple[float, SampleUser, Action]] = []

    def add_pin(self, days_ago: float, author: SampleUser, **fields: Any) -> UUID:
        restroom_id = uuid4()
        body = RestroomCreate(id=restroom_id, **fields)
        self._add_action(
            days_ago, author, lambda user: create_restroom(self._session, self._push, user, body)
        )
        return restroom_id

    def add_verification(
        self, days_ago: float, author: SampleUser, restroom_id: UUID, outcome: str = "present"
    ) -> None:
        body = VerificationCreate(outcome=VerificationOutcome(outcome))
        self._add_action(
            days_ago,
            author,
            lambda user: verify_restroom(self._session, self._push, user, restroom_id, body),
        )

    def add_rating(
        self, days_ago: float, author: SampleUser, restroom_id: UUID, stars: int
    ) -> None:
        self._add_action(
            days_ago,
            author,
            lambda user: rate_restroom(self._session, self._push, user, restroom_id, stars),
        )

    def add_high_five(self, days_ago: float, author: SampleUser, restroom_id: UUID) -> None:
        self._add_action(
            days_ago,
            author,
            lambda user: give_high_five(self._session, self._push, user, restroom_id),
        )

    def add_note(self, days_ago: float, author: SampleUser, restroom_id: UUID, text: str) -> UUID:
        note_id = uuid4()
        body = NoteCreate(id=note_id, text=text)
        self._add_action(
            days_ago,
            author,
            lambda user: create_note(self._session, self._push, user, restroom_id, body),
        )
        return note_id

    def add_story(
        self, days_ago: float, author: SampleUser, restroom_id: UUID | None, text: str
    ) -> UUID:
        story_id = uuid4()
        body = StoryCreate(id=story_id, restroom_id=restroom_id, text=text)
        self._add_action(days_ago, author, lambda user: create_story(self._session, user, body))
        return story_id

    def add_attribute_report(
        self, days_ago: float, author: SampleUser, restroom_id: UUID, **answers: Any
    ) -> None:
        body = AttributeReportUpdate(**answers)
        self._add_action(
            days_ago, author, lambda user: report_attributes(self._session, user, restroom_id, body)
        )

    def add_flag(
        self, days_ago: float, author: SampleUser, target_type: str, target_id: UUID, reason: str
    ) -> None:
        arguments = (FlagTargetType(target_type), target_id, FlagReason(reason))
        self._add_action(
            days_ago, author, lambda user: flag_target(self._session, user, *arguments)
        )

    def hide_content(self, days_ago: float, moderator: SampleUser, target_id: UUID) -> None:
        self._add_action(days_ago, moderator, lambda _user: hide_target(self._session, target_id))

    async def replay_actions(self, users: dict[SampleUser, User]) -> None:
        """Run the actions oldest first, because the point rules depend on their order."""
        now = get_now()
        for days_ago, author, action in sorted(self._actions, key=lambda entry: -entry[0]):
            with time_machine.travel(now - timedelta(days=days_ago)):
                await action(users[author])
                await self._session.flush()

    def _add_action(self, days_ago: float, author: SampleUser, action: Action) -> None:
        self._actions.append((days_ago, author, action))
