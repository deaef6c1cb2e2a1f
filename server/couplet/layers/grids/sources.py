from collections.abc import Mapping
from dataclasses import dataclass

import httpx

from couplet.layers.grids.frames import GridSource
from couplet.layers.grids.schemas import GridKind
from couplet.layers.grids.upstreams.goes import GoesSource
from couplet.layers.grids.upstreams.models import ModelSource
from couplet.layers.grids.upstreams.mrms import MrmsSource
from couplet.layers.grids.upstreams.settings import GridSettings


@dataclass(frozen=True)
class GridSources:
    by_kind: Mapping[GridKind, GridSource]
    # Replaces each dataset's credit when the data does not come from the dataset's publisher.
    provider_name: str = ""


def create_grid_sources(http: httpx.Client) -> GridSources:
    settings = GridSettings()
    mrms, models = MrmsSource(http, settings), ModelSource(http, settings)
    return GridSources(
        {
            "satellite": GoesSource(http, settings),
            "mosaic": mrms,
            "contour": mrms,
            "analysis": models,
            "model": models,
        }
    )
