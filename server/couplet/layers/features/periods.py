from collections.abc import Iterable
from datetime import datetime

Period = tuple[datetime, datetime]


def merge_periods(periods: Iterable[Period]) -> list[Period]:
    merged: list[Period] = []
    for start, end in sorted(periods):
        if merged and start <= merged[-1][1]:
            merged[-1] = (merged[-1][0], max(end, merged[-1][1]))
        else:
            merged.append((start, end))
    return merged


def intersect_periods(first: list[Period], second: list[Period]) -> list[Period]:
    overlaps = (
        (max(first_start, second_start), min(first_end, second_end))
        for first_start, first_end in first
        for second_start, second_end in second
    )
    return [(start, end) for start, end in overlaps if start <= end]
