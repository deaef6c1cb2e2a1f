"""Variations of a valid request. Each changes few values, so that the others still lead to the handler."""

from dataclasses import replace
from datetime import timedelta

from hypothesis import strategies

from dev.radar.data_plan import VALID_KEY
from tests.api_schema.valid_requests import create_bearer

# The first and last times that the API accepts.
EXTREME_TIMES = ["1900-01-01T00:00:00Z", "2200-12-31T23:59:59Z"]
EXTREME_VALUES = {
    "date-time": EXTREME_TIMES,
    "date": ["0001-01-01", "9999-12-31"],
    "integer": [10**30, -(10**30)],
    "number": ["nan"],
    # Real sites of the other networks.
    "site": ["TOKC", "deisn"],
    "bbox": ["-180,-90,180,90", "nan,nan,inf,inf"],
}
TIME_WINDOWS = [("start", "end"), ("start", "time"), ("since", "end"), ("since", "time")]
WINDOW_DURATIONS = [timedelta(minutes=2), timedelta(days=36500)]
EXTREME_STRINGS = ["\x00 long enough", "\ud800 long enough"]


def get_extreme_values(parameter):
    schema = parameter["schema"].get("anyOf", [parameter["schema"]])[0]
    return EXTREME_VALUES.get(parameter["name"]) or EXTREME_VALUES.get(
        schema.get("format") or schema.get("type"), []
    )


def list_extreme_changes(parameters, body, now):
    """Return a change for each extreme value of each parameter and body field."""
    changes = [
        {parameter["in"]: {parameter["name"]: value}}
        for parameter in parameters
        for value in get_extreme_values(parameter)
    ]
    names = {parameter["name"] for parameter in parameters}
    for start_name, end_name in TIME_WINDOWS:
        if {start_name, end_name} <= names:
            windows = [(now - duration, now) for duration in WINDOW_DURATIONS]
            changes += [
                {"query": {start_name: start.isoformat(), end_name: end.isoformat()}}
                for start, end in windows
            ]
    for keys in list_string_fields(body):
        changes += [
            {"field": (keys, text)} for text in (EXTREME_TIMES if keys == ("time",) else EXTREME_STRINGS)
        ]
    return changes


def list_string_fields(value, keys=()):
    if isinstance(value, dict | list):
        items = value.items() if isinstance(value, dict) else enumerate(value)
        return [found for key, item in items for found in list_string_fields(item, (*keys, key))]
    return [keys] if isinstance(value, str) else []


def replace_field(value, keys, replacement):
    if not keys:
        return replacement
    changed = value.copy()
    changed[keys[0]] = replace_field(value[keys[0]], keys[1:], replacement)
    return changed


@strategies.composite
def draw_change(draw, cases):
    """Take at most three values of a generated case, or its whole body."""
    case = draw(cases)
    # A generated token is never valid.
    headers = {name: value for name, value in (case.headers or {}).items() if name != "Authorization"}
    parts = {"path": case.path_parameters, "query": case.query, "headers": headers}
    if isinstance(case.body, dict):
        parts["body"] = case.body
    if case.media_type and draw(strategies.booleans()):
        return {"field": ((), case.body)}
    names = [(location, name) for location, values in parts.items() for name in values or {}]
    change = {}
    if names:
        for location, name in draw(strategies.lists(strategies.sampled_from(names), min_size=1, max_size=3)):
            change.setdefault(location, {})[name] = parts[location][name]
    return change


def apply_change(request, change):
    if "field" in change:
        return replace(request, body=replace_field(request.body, *change["field"]))
    changed = replace(request, **{part: getattr(request, part) | values for part, values in change.items()})
    if changed.query.get("provider") == "dataPlan":
        return replace(changed, headers=create_bearer(VALID_KEY))
    return changed
