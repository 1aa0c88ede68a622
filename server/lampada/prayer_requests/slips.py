"""Arranges requests for reading at the altar."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import date, timedelta
from zoneinfo import ZoneInfo

from lampada.prayer_requests.models import PrayerRequest, RequestKind
from lampada.prayer_requests.reading_period import compute_last_day, get_today

NAMES_PER_SLIP = 10


@dataclass
class NameGroup:
    kind: RequestKind
    service_type: str
    last_day: date | None
    names: list[str] = field(default_factory=list)


def group_names(
    requests_with_last_day: Iterable[tuple[PrayerRequest, date | None]],
) -> list[NameGroup]:
    """Groups by service, kind and last day. Equal names in two requests are two people."""
    groups: dict[tuple[str, RequestKind, date], NameGroup] = {}
    for request, last_day in requests_with_last_day:
        key = (request.service_type, request.kind, last_day or date.max)
        group = groups.setdefault(key, NameGroup(request.kind, request.service_type, last_day))
        group.names.extend(request.names)
    return [groups[key] for key in sorted(groups)]


def build_slips(requests: Iterable[PrayerRequest], time_zone: ZoneInfo) -> list[NameGroup]:
    """Returns one group of at most NAMES_PER_SLIP names for each slip."""
    groups = group_names(
        (request, compute_slip_last_day(request, time_zone)) for request in requests
    )
    return [
        NameGroup(
            group.kind,
            group.service_type,
            group.last_day,
            group.names[start_index : start_index + NAMES_PER_SLIP],
        )
        for group in groups
        for start_index in range(0, len(group.names), NAMES_PER_SLIP)
    ]


def compute_slip_last_day(request: PrayerRequest, time_zone: ZoneInfo) -> date | None:
    """Returns the last day that the request has once printed, or None for a single service."""
    if request.duration_days is None or request.duration_days == 1:
        return None
    if request.printed_at is None:
        return get_today(time_zone) + timedelta(days=request.duration_days)
    return compute_last_day(request, time_zone)
