import json
import uuid
from dataclasses import replace

import pytest
from sqlalchemy import delete

from couplet.reports.models import StoredReport
from dev.reports.fakes import create_fake_report_destinations
from dev.reports.spotter_network import get_test_token

REPORT_FIELDS = {"spotter": {"type": "tornado", "notes": "Rope tornado"}, "crowd": {"descriptionId": 3}}


@pytest.fixture
def integrations(integrations, upstream):
    return replace(integrations, destinations=create_fake_report_destinations(upstream))


@pytest.fixture(autouse=True)
def delete_reports(context):
    with context.database.begin() as connection:
        connection.execute(delete(StoredReport))


@pytest.fixture
def post_report(client, clock):
    def post(target="spotter", username="spotter", **fields):
        common = {"id": str(uuid.uuid4()), "time": clock().isoformat(), "lat": 35.2226, "lon": -97.4395}
        headers = {"Authorization": f"Bearer {get_test_token(username)}"} if username else {}
        body = {"target": target, **common, **REPORT_FIELDS[target], **fields}
        return client.post(
            "/reports", content=json.dumps(body), headers={**headers, "Content-Type": "application/json"}
        )

    return post


@pytest.fixture
def get_upstream_bodies(upstream):
    return lambda: [json.loads(request.content) for request in upstream.requests]
