"""Reads the sweeps of an ODIM polar volume or scan."""

import re
from dataclasses import dataclass, replace
from datetime import UTC, datetime
from typing import TYPE_CHECKING

import numpy as np
from numpy.typing import NDArray

from couplet.errors import DecodeError, SizeLimitError
from couplet.radar.odim.attributes import (
    convert_scalar,
    find_attribute,
    get_attribute,
    list_numbered_groups,
    open_odim,
)
from couplet.radar.product_codes import ProductCode
from couplet.radar.sweep import FIRST_VALUE_CODE, Sweep, index_values

if TYPE_CHECKING:
    from h5py import Group

HDF5_MAGIC = b"\x89HDF\r\n\x1a\n"
MAX_RADIAL_COUNT = 1024
MAX_GATE_COUNT = 4096
# Earlier versions state `rstart` in kilometres.
FIRST_CONVENTION_IN_METERS = "ODIM_H5/V2_4"
# Leaves room in 16 bits for no data and range folding.
MAX_FLOAT_LEVEL = 2**16 - 1 - FIRST_VALUE_CODE

# In order of preference: a quantity without clutter filtering is used only when there is no other.
QUANTITIES: dict[ProductCode, tuple[str, ...]] = {
    "REF": ("DBZH", "TH"),
    "VEL": ("VRADH", "VRAD"),
    "SW": ("WRADH", "WRAD"),
    "ZDR": ("ZDR", "UZDR"),
    "CC": ("RHOHV", "URHOHV"),
    "PHI": ("PHIDP", "UPHIDP"),
    "KDP": ("KDP",),
}


@dataclass(frozen=True)
class OdimCut:
    # The node name in `what/source`, such as "deisn".
    site_id: str | None
    dataset_name: str
    start_time: datetime
    tilt_deg: float
    product_codes: tuple[ProductCode, ...]


def is_odim(content: bytes) -> bool:
    return content.startswith(HDF5_MAGIC)


def list_odim_cuts(content: bytes) -> list[OdimCut]:
    """Return the datasets that hold a known quantity, in file order. Decompresses no data."""
    with open_odim(content) as file:
        node = re.search(r"NOD:(\w+)", find_attribute(file, "what", "source") or "")
        site_id = node[1] if node else None
        cuts = [
            OdimCut(site_id, dataset.name, read_start_time(dataset), read_tilt(dataset), tuple(data_groups))
            for dataset in list_numbered_groups(file, "dataset")
            if (data_groups := find_data_groups(dataset))
        ]
    if not cuts:
        raise DecodeError("the ODIM file has no sweep of a supported quantity")
    return cuts


def read_odim_sweep(content: bytes, dataset_name: str, product_code: ProductCode) -> Sweep:
    with open_odim(content) as file:
        dataset = file[dataset_name]
        data_group = find_data_groups(dataset).get(product_code)
        if data_group is None:
            raise DecodeError(f"the ODIM group {dataset_name} has no {product_code} data")
        codes, value_table = index_values(*read_levels(data_group))
        is_in_meters = convert_scalar(file.attrs.get("Conventions", "")) >= FIRST_CONVENTION_IN_METERS
        sweep = Sweep(
            product_code=product_code,
            tilt_deg=read_tilt(dataset),
            start_time=read_start_time(dataset),
            azimuths_deg=read_azimuths(dataset, len(codes)).astype(np.float32),
            radial_width_deg=360 / len(codes),
            gate_start_m=float(get_attribute(dataset, "where", "rstart")) * (1 if is_in_meters else 1000),
            gate_size_m=float(get_attribute(dataset, "where", "rscale")),
            codes=codes,
            value_table=value_table,
        )
        check_geometry(sweep)
        return add_nyquist_velocity(sweep, data_group) if product_code == "VEL" else sweep


def find_data_groups(dataset: "Group") -> dict[ProductCode, "Group"]:
    groups = {
        get_attribute(group, "what", "quantity"): group for group in list_numbered_groups(dataset, "data")
    }
    return {
        product_code: groups[available[0]]
        for product_code, quantities in QUANTITIES.items()
        if (available := [quantity for quantity in quantities if quantity in groups])
    }


def read_start_time(dataset: "Group") -> datetime:
    text = get_attribute(dataset, "what", "startdate") + get_attribute(dataset, "what", "starttime")
    return datetime.strptime(text, "%Y%m%d%H%M%S").replace(tzinfo=UTC)


def read_tilt(dataset: "Group") -> float:
    tilt_deg = round(float(get_attribute(dataset, "where", "elangle")), 1)
    if not -90 <= tilt_deg <= 90:
        raise DecodeError(f"the ODIM group {dataset.name} has the elevation angle {tilt_deg}")
    return tilt_deg


def read_azimuths(dataset: "Group", radial_count: int) -> NDArray[np.float64]:
    """Return the radial centres. Row 0 is at north; `a1gate` only says which row was scanned first."""
    how = dataset["how"].attrs if "how" in dataset else {}
    if "startazA" in how and "stopazA" in how:
        starts_deg, stops_deg = (np.asarray(how[name], np.float64) for name in ("startazA", "stopazA"))
        return (starts_deg + ((stops_deg - starts_deg + 180) % 360 - 180) / 2) % 360
    start_deg = float(find_attribute(dataset, "how", "astart") or 0)
    return (start_deg + (np.arange(radial_count, dtype=np.float64) + 0.5) * 360 / radial_count) % 360


def read_levels(data_group: "Group") -> tuple[NDArray[np.uint8] | NDArray[np.uint16], NDArray[np.float64]]:
    """Return the level of every gate and the value of every level, with NaN for `nodata` and `undetect`."""
    array = data_group["data"]
    radial_count, gate_count = array.shape
    if radial_count > MAX_RADIAL_COUNT or gate_count > MAX_GATE_COUNT:
        raise SizeLimitError(f"{array.name} has over {MAX_RADIAL_COUNT} radials or {MAX_GATE_COUNT} gates")
    if array.size == 0 or array.dtype.kind not in "uif" or array.external or array.is_virtual:
        raise DecodeError(f"{array.name} holds no numeric data")
    fill_values = [get_attribute(data_group, "what", name) for name in ("nodata", "undetect")]
    if array.dtype in (np.uint8, np.uint16):
        levels, raw_values = array[()], np.arange(np.iinfo(array.dtype).max + 1, dtype=np.float64)
        raw_values[np.isin(raw_values, fill_values)] = np.nan
    else:
        levels, raw_values = quantize_raw_values(array[()], fill_values)
    gain, offset = (get_attribute(data_group, "what", name) for name in ("gain", "offset"))
    return levels, offset + gain * raw_values


def quantize_raw_values(
    raw: NDArray[np.float64], fill_values: list[float]
) -> tuple[NDArray[np.uint16], NDArray[np.float64]]:
    """Give 16-bit levels to data of any other type. Level 0 is no data."""
    is_valid = np.isfinite(raw) & ~np.isin(raw, np.array(fill_values).astype(raw.dtype))
    valid = raw[is_valid].astype(np.float64)
    raw_values = np.linspace(valid.min(initial=0), valid.max(initial=1), MAX_FLOAT_LEVEL)
    levels = np.zeros(raw.shape, np.uint16)
    levels[is_valid] = np.rint((valid - raw_values[0]) / (raw_values[1] - raw_values[0])) + 1
    return levels, np.append(np.nan, raw_values)


def check_geometry(sweep: Sweep) -> None:
    if sweep.azimuths_deg.shape != (len(sweep.codes),) or not np.isfinite(sweep.azimuths_deg).all():
        raise DecodeError(f"the ODIM sweep lacks an azimuth for each of its {len(sweep.codes)} radials")
    if not (0 < sweep.gate_size_m < np.inf and np.isfinite(sweep.gate_start_m)):
        raise DecodeError(f"the ODIM sweep has rscale {sweep.gate_size_m} and rstart {sweep.gate_start_m}")


def add_nyquist_velocity(sweep: Sweep, data_group: "Group") -> Sweep:
    """`NI` is optional, and aliased values reach the Nyquist velocity but never exceed it."""
    stated_mps = float(find_attribute(data_group, "how", "NI") or 0)
    nyquist_mps = max(float(np.abs(sweep.value_table).max()), stated_mps)
    if nyquist_mps == 0:
        return sweep
    return replace(sweep, nyquist_velocities_mps=np.full(len(sweep.codes), nyquist_mps, np.float32))
