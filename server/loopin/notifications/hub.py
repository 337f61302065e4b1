"""Routes events to the sockets of one worker process."""

import asyncio
import math
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager

from loopin.auth.tokens import AccessClaims
from loopin.notifications.events import AccountEvent, Event, RefreshEvent, RestroomEvent
from loopin.notifications.schemas import Area, RefreshNeededMessage, RestroomChangedMessage

MAX_BUFFERED_MESSAGE_COUNT = 64
# Every socket queries the database after an outage; this leaves most of the pool to requests.
MAX_CONCURRENT_QUERY_COUNT = 2
EARTH_RADIUS_METERS = 6_371_009

AreaMessage = RestroomChangedMessage | RefreshNeededMessage


class Subscriber:
    """What one socket listens to, and what it has yet to send."""

    def __init__(self) -> None:
        self.areas: list[Area] = []
        self.claims: AccessClaims | None = None
        self.area_messages: asyncio.Queue[AreaMessage] = asyncio.Queue(MAX_BUFFERED_MESSAGE_COUNT)
        self.account_changed = asyncio.Event()

    def enqueue_message(self, message: AreaMessage) -> None:
        """Buffer `message`; a full buffer collapses into one `refreshNeeded`."""
        if self.area_messages.full():
            while not self.area_messages.empty():
                self.area_messages.get_nowait()
            message = RefreshNeededMessage()
        self.area_messages.put_nowait(message)


class EventHub:
    def __init__(self) -> None:
        self._subscribers: set[Subscriber] = set()
        # By whole degrees of latitude, so that an event is compared with few of the areas.
        self._subscribers_by_band: defaultdict[int, set[Subscriber]] = defaultdict(set)
        self.query_semaphore = asyncio.Semaphore(MAX_CONCURRENT_QUERY_COUNT)

    @contextmanager
    def add_subscriber(self) -> Iterator[Subscriber]:
        subscriber = Subscriber()
        self._subscribers.add(subscriber)
        try:
            yield subscriber
        finally:
            self.replace_areas(subscriber, [])
            self._subscribers.remove(subscriber)

    def replace_areas(self, subscriber: Subscriber, areas: list[Area]) -> None:
        for band in _list_bands(subscriber.areas):
            self._subscribers_by_band[band].remove(subscriber)
        subscriber.areas = areas
        for band in _list_bands(areas):
            self._subscribers_by_band[band].add(subscriber)

    def dispatch_event(self, event: Event) -> None:
        match event:
            case RestroomEvent():
                message = RestroomChangedMessage(restroom_id=event.restroom_id, change=event.change)
                for subscriber in self._subscribers_by_band[math.floor(event.lat)]:
                    if any(_is_in_area(event, area) for area in subscriber.areas):
                        subscriber.enqueue_message(message)
            case RefreshEvent():
                for subscriber in self._subscribers:
                    subscriber.enqueue_message(RefreshNeededMessage())
            case AccountEvent():
                for subscriber in self._subscribers:
                    if subscriber.claims and subscriber.claims.user_id == event.user_id:
                        subscriber.account_changed.set()

    def resynchronize_subscribers(self) -> None:
        """Make up for the events that were published while nothing was listening."""
        self.dispatch_event(RefreshEvent())
        for subscriber in self._subscribers:
            subscriber.account_changed.set()


def _list_bands(areas: list[Area]) -> set[int]:
    """Return the bands of each area's southern and northern edge, as none is a degree tall."""
    return {
        math.floor(area.lat + math.degrees(offset_meters / EARTH_RADIUS_METERS))
        for area in areas
        for offset_meters in (-area.radius, area.radius)
    }


def _is_in_area(event: RestroomEvent, area: Area) -> bool:
    event_lat, area_lat = math.radians(event.lat), math.radians(area.lat)
    lng_difference = math.radians(event.lng - area.lng)
    haversine = (
        math.sin((event_lat - area_lat) / 2) ** 2
        + math.cos(event_lat) * math.cos(area_lat) * math.sin(lng_difference / 2) ** 2
    )
    return haversine <= math.sin(area.radius / EARTH_RADIUS_METERS / 2) ** 2
