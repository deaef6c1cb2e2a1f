import json
import re

import pytest
from typer.testing import CliRunner

from couplet.alerts.cli import commands
from couplet.alerts.nws.events import EVENT_TYPES, find_vtec
from couplet.errors import InvalidParameterError
from dev.alerts.replay import RECORDING_TIMES
from dev.alerts.world_formats import encode_bom_files


def decode_alerts(path, time_text):
    result = CliRunner().invoke(commands, [str(path), "--now", time_text], catch_exceptions=False)
    return json.loads(result.output)


def get_expected_number(text):
    return text and float(re.search(r"[\d.]+", text)[0])


def select_current_references(references, time_text):
    """Return the newest reference of each storm-based warning, unless it is cancelled or expired."""
    references_by_id = {}
    for reference in sorted(
        references, key=lambda item: (item["effective"], item["messageType"] != "Cancel")
    ):
        if reference["event"].endswith("Warning"):
            vtec = find_vtec(reference["VTEC"], EVENT_TYPES[reference["event"]].code)
            references_by_id[f"US-{vtec.office}-{vtec.code.replace('.', '-')}-{vtec.event_number}"] = (
                reference
            )
    return {
        alert_id: reference
        for alert_id, reference in references_by_id.items()
        if reference["messageType"] != "Cancel" and max(reference["expires"], reference["ends"]) >= time_text
    }


def test_prints_the_fields_of_an_alert(nws, clock, tmp_path):
    nws.serve(nws.create_message())
    (tmp_path / "feed.json").write_bytes(nws.body)

    [alert] = decode_alerts(tmp_path / "feed.json", clock().isoformat())

    assert alert.keys() >= {
        "id",
        "kind",
        "event",
        "office",
        "issued",
        "expires",
        "polygon",
        "text",
        "hazards",
        "country",
    }


def test_time_without_a_zone_is_refused(tmp_path):
    with pytest.raises(InvalidParameterError, match="--now"):
        decode_alerts(tmp_path / "feed.json", "2026-05-20T21:00:00")


@pytest.mark.parametrize("name", RECORDING_TIMES)
def test_sample_warnings_match_the_reference(samples_directory, name):
    directory = samples_directory / "alerts"
    time_text = f"{RECORDING_TIMES[name]:%Y-%m-%dT%H:%M:%SZ}"
    references = json.loads((directory / "expected.json").read_text())[f"nws-api/{name}"]["alerts"]
    expected = {
        alert_id: (
            reference["effective"],
            max(reference["expires"], reference["ends"]),
            get_expected_number(reference.get("maxHailSize")),
            get_expected_number(reference.get("maxWindGust")),
            reference.get("tornadoDetection"),
        )
        for alert_id, reference in select_current_references(references, time_text).items()
    }

    alerts = decode_alerts(directory / "nws-api" / name, time_text)

    assert expected == {
        alert["id"]: (
            alert["issued"],
            alert["expires"],
            *map(alert["hazards"].get, ("hailIn", "windMph", "tornado")),
        )
        for alert in alerts
        if alert["kind"] == "warning"
    }


def test_sample_office_messages_form_four_watches(samples_directory):
    alerts = decode_alerts(
        samples_directory / "alerts/nws-api/active-2023-01-12.json", "2023-01-12T19:06:00Z"
    )

    titles = sorted(alert["title"] for alert in alerts if alert["kind"] == "watch")
    assert titles == [f"Tornado Watch {number}" for number in (17, 19, 20, 21)]


def test_rss_index_is_read_with_the_documents_beside_it(create_world_alert, clock, tmp_path):
    for url, content in encode_bom_files("https://feed.invalid", [create_world_alert()]).items():
        (tmp_path / url.rpartition("/")[2]).write_bytes(content)

    [alert] = decode_alerts(tmp_path / "rss.xml", clock().isoformat())

    assert (alert["country"], alert["event"]) == ("AU", "Severe Thunderstorm Warning")


@pytest.mark.parametrize(
    "name",
    [
        "2012-thunderstorm-watch",
        "2026-thunderstorm-alert",
        "2026-thunderstorm-update",
        "2026-thunderstorm-ended",
    ],
)
def test_canadian_cap_samples_match_the_reference(samples_directory, name):
    directory = samples_directory / "alerts"
    reference = json.loads((directory / "expected.json").read_text())[f"canada/cap-{name}.xml"]
    expected = [
        (info["headline"], "watch" if "watch" in name else "warning", reference["sent"], info["expires"])
        for info in reference["info"]
        if not info["headline"].endswith("ended")
    ]

    alerts = decode_alerts(directory / f"canada/cap-{name}.xml", reference["sent"])

    assert expected == [
        (alert["text"].splitlines()[0], alert["kind"], alert["issued"], alert["expires"]) for alert in alerts
    ]


def test_geomet_sample_is_one_statement(samples_directory):
    path = samples_directory / "alerts/canada/geomet-current-alerts-2026-11-16.json"

    [alert] = decode_alerts(path, "2026-11-16T22:00:00Z")

    assert (alert["kind"], alert["country"], alert["isPolygonComplete"]) == ("statement", "CA", True)
