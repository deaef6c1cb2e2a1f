"""Builds small ODIM files for tests."""

import io
from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import UTC, datetime
from typing import Any

import h5py
import numpy as np
from numpy.typing import NDArray


@dataclass(frozen=True)
class DatasetSpec:
    tilt_deg: float = 0.5
    start_time: datetime = datetime(2026, 5, 20, 20, 55, tzinfo=UTC)
    quantities: tuple[str, ...] = ("DBZH",)
    raw: NDArray[Any] = field(default_factory=lambda: np.tile(np.array([0, 255, 64, 164], np.uint8), (4, 1)))
    # These add to or replace the default attributes.
    what: Mapping[str, object] = field(default_factory=dict)
    where: Mapping[str, object] = field(default_factory=dict)
    how: Mapping[str, object] = field(default_factory=dict)


def add_section(parent: h5py.Group, name: str, attributes: Mapping[str, object]) -> None:
    section = parent.create_group(name)
    for key, value in attributes.items():
        section.attrs[key] = np.bytes_(value) if isinstance(value, str) else value


def build_odim_file(*datasets: DatasetSpec, conventions: str = "ODIM_H5/V2_2") -> bytes:
    stream = io.BytesIO()
    with h5py.File(stream, "w") as file:
        file.attrs["Conventions"] = np.bytes_(conventions)
        add_section(file, "what", {"object": "PVOL", "source": "WMO:02933,NOD:fikor"})
        for number, spec in enumerate(datasets, 1):
            dataset = file.create_group(f"dataset{number}")
            time = {"startdate": f"{spec.start_time:%Y%m%d}", "starttime": f"{spec.start_time:%H%M%S}"}
            scale = {"gain": 0.5, "offset": -32, "nodata": 255, "undetect": 0}
            geometry = {"elangle": spec.tilt_deg, "rstart": 0, "rscale": 500, "a1gate": 0}
            add_section(dataset, "what", {**time, **scale, **spec.what})
            add_section(dataset, "where", {**geometry, **spec.where})
            add_section(dataset, "how", spec.how)
            for index, quantity in enumerate(spec.quantities):
                data_group = dataset.create_group(f"data{index + 1}")
                add_section(data_group, "what", {"quantity": quantity})
                data_group.create_dataset("data", data=spec.raw, compression="gzip")
    return stream.getvalue()
