import gc
import os
import subprocess
import tempfile
import time
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from pathlib import Path

import hypothesis
import pytest
from fastapi.testclient import TestClient

from couplet.app import create_api
from couplet.billing.tokens import issue_tier_token
from couplet.context import create_context
from couplet.database import create_database_engine
from couplet.sources import create_upstream_sources
from couplet.upstream.http import create_http_client
from couplet.worker import create_worker
from dev.database import create_temporary_database
from dev.fake_upstream import FakeUpstream
from dev.integrations import create_fake_integrations
from dev.settings import DevSettings

# Property tests are seeded, so that a failure repeats. Their examples share one test's fixtures.
hypothesis.settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
hypothesis.settings.load_profile("seeded")


def pytest_make_parametrize_id(val, argname):
    """Compressed bytes hold a timestamp, and parallel workers must agree on every test id."""
    return argname if isinstance(val, bytes) else None


def pytest_collection_finish():
    """The modules and test items stay alive, so the garbage collector need not scan them again."""
    gc.freeze()


class ManualClock:
    def __init__(self, time):
        self.time = time

    def __call__(self):
        return self.time

    def advance(self, **duration):
        self.time += timedelta(**duration)


class RecordingUpstream(FakeUpstream):
    def __init__(self):
        super().__init__()
        self.requests = []

    def handle_request(self, request):
        self.requests.append(request)
        return super().handle_request(request)


@pytest.fixture(scope="session")
def samples_directory():
    if "SAMPLES_DIR" not in os.environ:
        pytest.skip("SAMPLES_DIR is not set")
    return Path(os.environ["SAMPLES_DIR"])


@pytest.fixture(scope="session")
def redis_url():
    """A private redis-server, so that tests never flush a developer's data."""
    with tempfile.TemporaryDirectory() as directory:
        socket_path = Path(directory) / "redis.sock"
        arguments = ["redis-server", "--port", "0", "--unixsocket", socket_path, "--save", ""]
        with subprocess.Popen(arguments, stdout=subprocess.DEVNULL) as process:
            while not socket_path.exists():
                assert process.poll() is None, "redis-server exited"
                time.sleep(0.01)
            yield f"unix://{socket_path}"
            process.terminate()


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("couplet_test") as url:
        yield url


@pytest.fixture(scope="session")
def database_engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture(scope="session")
def api():
    """Shared, because FastAPI analyses each route at its first request."""
    return create_api()


@pytest.fixture
def clock():
    return ManualClock(datetime(2026, 5, 20, 21, 0, tzinfo=UTC))


@pytest.fixture
def upstream():
    return RecordingUpstream()


@pytest.fixture
def http(upstream):
    return create_http_client("tests", upstream)


@pytest.fixture
def sources(http, clock):
    """The production sources over the fake upstream. Override this fixture to use others."""
    return create_upstream_sources(http, clock)


@pytest.fixture
def settings(database_url, redis_url, tmp_path):
    # Inline tasks make a request slow, and no test may depend on the speed of the machine.
    return DevSettings(
        database_url=database_url,
        redis_url=redis_url,
        cache_directory=tmp_path / "cache",
        response_timeout_s=600,
    )


@pytest.fixture
def integrations(settings, clock):
    """The development fakes. Override this fixture to use others."""
    return create_fake_integrations(settings, clock)


@pytest.fixture
def context(settings, clock, sources, integrations, database_engine):
    """Real PostgreSQL and Redis. Tasks that are started with `apply_async` or `delay` run inline."""
    # This copy of the engine shares its connections, but neither its listeners nor its cached sites.
    database = database_engine.execution_options()
    context = replace(create_context(settings, clock, sources, integrations), database=database)
    context.task_queue.conf.update(broker_url="memory://", task_always_eager=True, task_eager_propagates=True)
    # Celery finalizes at the first lookup of a task, so a test without one does not build the tasks.
    context.task_queue.on_after_finalize.connect(lambda **_: create_worker(context), weak=False)
    context.redis.flushall()
    return context


@pytest.fixture
def client(api, context):
    api.state.context = context
    # The middleware is rebuilt, which resets its request counts.
    api.middleware_stack = None
    with TestClient(api) as client:
        yield client


@pytest.fixture
def create_tier_headers(context):
    return lambda tier: {"Authorization": f"Bearer {issue_tier_token(context, tier).token}"}
