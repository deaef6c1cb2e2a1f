"""Production entry: `uvicorn couplet.main:app` and `celery --app couplet.main:worker`."""

import gc

# These imports take seconds, which the first Level III or sounding request would otherwise wait for.
import metpy.calc
import metpy.io  # noqa: F401

from couplet.app import create_app
from couplet.clock import get_system_time
from couplet.context import create_context
from couplet.integrations import create_integrations
from couplet.settings import load_settings
from couplet.sources import create_upstream_sources
from couplet.upstream.http import create_http_client
from couplet.worker import create_worker

settings = load_settings()
http = create_http_client(settings.operator_contact)
sources = create_upstream_sources(http, get_system_time)
context = create_context(settings, get_system_time, sources, create_integrations(http, get_system_time))
app = create_app(context)
worker = create_worker(context)
# A full collection would otherwise scan every imported module, and pause the requests meanwhile.
gc.freeze()
