import re
from contextlib import suppress
from datetime import UTC, datetime, timedelta


def parse_name_time(name: str, pattern: str, time_format: str) -> datetime | None:
    """Return the time in the first group of `pattern`, or None for the name of some other file."""
    if match := re.fullmatch(pattern, name):
        with suppress(ValueError):
            return datetime.strptime(match[1], time_format).replace(tzinfo=UTC)
    return None


def list_days(start_time: datetime, end_time: datetime) -> list[datetime]:
    """Return one time in each UTC day from `start_time` up to but excluding `end_time`, newest first."""
    last_time = end_time - timedelta.resolution
    day_count = (last_time.date() - start_time.date()).days + 1
    return [last_time - timedelta(days=offset) for offset in range(day_count)]
