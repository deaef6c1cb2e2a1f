"""Prints one of the JSON documents that the app is built from. `npm run api:generate` calls it."""

import json
import sys
from collections.abc import Callable

from fastapi.encoders import jsonable_encoder

from couplet.app import create_api
from couplet.billing.features import FEATURE_TABLE
from couplet.radar.sites import get_bundled_sites

DOCUMENTS: dict[str, Callable[[], object]] = {
    "openapi": lambda: create_api().openapi(),
    "features": lambda: FEATURE_TABLE,
    "sites": get_bundled_sites,
}

if __name__ == "__main__":
    print(json.dumps(jsonable_encoder(DOCUMENTS[sys.argv[1]]()), indent=1))
