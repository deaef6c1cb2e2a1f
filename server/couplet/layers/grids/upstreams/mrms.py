import re
from dataclasses import dataclass
from datetime import datetime

import httpx

from couplet.layers.grids.datasets import Dataset
from couplet.layers.grids.decoders.files import decode_first_grid
from couplet.layers.grids.frames import Frame
from couplet.layers.grids.grid import Grid
from couplet.layers.grids.schemas import GridProductId
from couplet.layers.grids.upstreams.settings import GridSettings
from couplet.upstream.http import MEBIBYTE
from couplet.upstream.s3 import S3Bucket

MAX_FILE_BYTE_COUNT = 32 * MEBIBYTE
DIRECTORIES: dict[GridProductId, str] = {
    "composite-reflectivity": "MergedReflectivityQCComposite_00.50",
    "lowest-reflectivity": "ReflectivityAtLowestAltitude_00.50",
    "precipitation-rate": "PrecipRate_00.00",
    "precipitation-1h": "RadarOnly_QPE_01H_00.00",
    "precipitation-24h": "MultiSensor_QPE_24H_Pass2_00.00",
    "hail-size": "MESH_00.50",
    "hail-swath-1h": "MESH_Max_60min_00.50",
    "hail-swath-24h": "MESH_Max_1440min_00.50",
    "hail-probability": "POSH_00.50",
    "low-level-rotation": "MergedAzShear_0-2kmAGL_00.50",
    "mid-level-rotation": "MergedAzShear_3-6kmAGL_00.50",
    "rotation-track-1h": "RotationTrack60min_00.50",
    "rotation-track-24h": "RotationTrack1440min_00.50",
}


@dataclass(frozen=True)
class MrmsSource:
    http: httpx.Client
    settings: GridSettings

    def list_frames(self, dataset: Dataset, product_id: GridProductId, hour: datetime) -> list[Frame]:
        prefix, suffix = self._get_key(dataset, product_id, hour, f"{hour:%H}*").split("*")
        pattern = re.compile(rf"{re.escape(prefix)}([0-5]\d)([0-5]\d){re.escape(suffix)}")
        return [
            Frame(dataset, product_id, hour.replace(minute=int(match[1]), second=int(match[2])))
            for entry in S3Bucket(self.http, self.settings.mrms_url).list_objects(prefix)
            if (match := pattern.fullmatch(entry.key))
        ]

    def fetch_grids(self, frame: Frame) -> list[Grid]:
        key = self._get_key(frame.dataset, frame.product_id, frame.time, f"{frame.time:%H%M%S}")
        content = S3Bucket(self.http, self.settings.mrms_url).fetch_object(key, MAX_FILE_BYTE_COUNT)
        return [decode_first_grid(content)]

    def _get_key(self, dataset: Dataset, product_id: GridProductId, time: datetime, clock: str) -> str:
        return self.settings.mrms_key.format(
            region=dataset.id.upper(), directory=DIRECTORIES[product_id], time=time, clock=clock
        )
