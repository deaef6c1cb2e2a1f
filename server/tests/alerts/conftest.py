import json
from datetime import timedelta

import httpx
import pytest
from sqlalchemy import delete

from couplet.alerts.models import AlertZone
from couplet.alerts.nws.client import NwsSettings
from couplet.alerts.nws.events import EVENT_TYPES
from couplet.alerts.polling import poll_feed
from dev.alerts.features import encode_feed
from dev.alerts.world_formats import WorldAlert

API_URL = NwsSettings().nws_api_url


def create_box(west, south, east, north):
    ring = [[west, south], [east, south], [east, north], [west, north], [west, south]]
    return {"type": "Polygon", "coordinates": [ring]}


class FakeNws:
    """Builds api.weather.gov messages and serves them, their zones and their watch texts."""

    create_box = staticmethod(create_box)

    def __init__(self, upstream, clock):
        self.clock = clock
        self.message_count = 0
        self.zones = {"OKC027": create_box(-98, 35, -97, 36), "OKC109": create_box(-97, 35, -96, 36)}
        self.watch_text = "ERROR: Could not Find"
        self.serve()
        upstream.add_handler(
            f"{API_URL}/alerts/active", lambda _: httpx.Response(self.status, content=self.body)
        )
        upstream.add_handler(f"{API_URL}/zones/", self.handle_zone_request)
        upstream.add_handler(
            NwsSettings().watch_text_url, lambda _: httpx.Response(200, text=self.watch_text)
        )

    def handle_zone_request(self, request):
        geometry = self.zones.get(request.url.path.split("/")[-1])
        return httpx.Response(200, json={"geometry": geometry}) if geometry else httpx.Response(404)

    def serve(self, *features, updated=None):
        self.status, self.body = 200, encode_feed(features, updated or self.clock())

    def create_message(
        self,
        event="Tornado Warning",
        action="NEW",
        office="KOUN",
        number=1,
        zones=("OKC027",),
        tags=(),
        **overrides,
    ):
        self.message_count += 1
        code = EVENT_TYPES[event].code if event in EVENT_TYPES else "XX.Y"
        vtec = {"VTEC": f"/O.{action}.{office}.{code}.{number:04}.000000T0000Z-260520T2200Z/"} if code else {}
        geometry = overrides.pop(
            "geometry", None if "Watch" in event else create_box(-97.6, 35.2, -97.2, 35.4)
        )
        properties = {
            "id": f"urn:oid:{self.message_count}",
            "event": event,
            "status": "Actual",
            "senderName": "NWS Norman OK",
            "areaDesc": "; ".join(zones),
            "affectedZones": [f"{API_URL}/zones/county/{zone}" for zone in zones],
            "effective": self.clock(),
            "expires": self.clock() + timedelta(minutes=45),
            "description": "A storm is near Moore.",
            "instruction": "Take cover.",
            "parameters": {key: [value] for key, value in {**vtec, **dict(tags)}.items()},
        }
        feature = {"type": "Feature", "geometry": geometry, "properties": properties | overrides}
        return json.loads(json.dumps(feature, default=lambda time: time.isoformat()))


@pytest.fixture
def nws(upstream, clock):
    return FakeNws(upstream, clock)


@pytest.fixture
def poll_alerts(context, client, nws):
    """Serve the features, run one poll, and return the alerts of the API for the contiguous states."""
    with context.database.begin() as connection:
        connection.execute(delete(AlertZone))

    def poll(*features, updated=None):
        nws.serve(*features, updated=updated)
        poll_feed(context, context.sources.alerts.feeds[0])
        return client.get("/alerts", params={"bbox": "-125,24,-66,50"}).json()["alerts"]

    return poll


@pytest.fixture
def create_world_alert(clock):
    def create(**overrides):
        fields = {
            "id": "IDN21033",
            "name": "Severe Thunderstorm Warning",
            "area_name": "North",
            "issued": clock(),
            "expires": clock() + timedelta(hours=1),
            "text": "Large hail is likely.",
            "ring": [(-80, 44), (-79, 44), (-79, 45), (-80, 45)],
        }
        return WorldAlert(**fields | overrides)

    return create
