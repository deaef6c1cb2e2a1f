"""Development entry: the production app and worker with simulated, replayed or live weather."""

import gc
from datetime import datetime, timedelta

from fastapi.middleware.cors import CORSMiddleware

from couplet.app import create_app
from couplet.clock import get_system_time
from couplet.context import create_context
from couplet.worker import create_worker
from dev.integrations import create_fake_integrations
from dev.router import router
from dev.settings import DevSettings
from dev.sources import create_dev_sources

settings = DevSettings()


def get_offset_time() -> datetime:
    return get_system_time() + timedelta(milliseconds=settings.clock_offset_ms)


sources = create_dev_sources(settings, get_offset_time)
context = create_context(
    settings, get_offset_time, sources, create_fake_integrations(settings, get_offset_time)
)
worker = create_worker(context)
app = create_app(context)
app.include_router(router)
# Only the browser preview needs CORS.
app.add_middleware(
    CORSMiddleware,
    allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["*"],
)
# As in the production entry.
gc.freeze()
