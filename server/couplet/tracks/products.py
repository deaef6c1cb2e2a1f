"""One reader for each attribute product. Symbols give positions to 250 m, and tables give the rest."""

import math
import re
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta

from couplet.tracks import tables
from couplet.tracks.cells import EARTH, CellTable, Offset, add_circulation_rank, convert_polar_offset
from couplet.tracks.schemas import MIN_MESOCYCLONE_RANK, CellMotion, Circulation, Location, TrackPosition
from couplet.tracks.tables import Packet
from couplet.units import METERS_PER_KILOFOOT

DEFAULT_FORECAST_INTERVAL_MIN = 15
MIN_VOLUME_DURATION = timedelta(minutes=3)


@dataclass(frozen=True)
class AttributeProduct:
    code: int
    site_suffix: str
    radar: Location
    volume_time: datetime
    # The time from the start of the volume to the generation of the product.
    generation_delay: timedelta
    symbols: list[Packet]
    # The tabular block and the graphic block, one line for each row.
    table_text: str
    graphic_text: str


def get_offset(symbol: Packet) -> Offset:
    return symbol["x"], symbol["y"]


def find_symbol_offset(symbols: list[Packet], offset: Offset) -> Offset:
    """Refine the whole degrees and nautical miles of a table with the nearest of `symbols`."""
    return min(map(get_offset, symbols), key=lambda other: math.dist(other, offset), default=offset)


def measure_motion(start: TrackPosition, end: TrackPosition) -> CellMotion:
    heading_deg, _, distance_m = EARTH.inv(start.lon, start.lat, end.lon, end.lat)
    speed_mps = distance_m / (end.time - start.time).total_seconds()
    return CellMotion(heading_deg=round(heading_deg) % 360, speed_mps=round(speed_mps, 1))


def read_storm_tracking(product: AttributeProduct, cells: CellTable) -> None:
    interval = tables.NST_FORECAST_INTERVAL.search(product.table_text)
    forecast_step = timedelta(minutes=int(interval[1]) if interval else DEFAULT_FORECAST_INTERVAL_MIN)
    # A past position is one earlier volume each, and the product is generated as its volume ends.
    past_step = max(product.generation_delay, MIN_VOLUME_DURATION)
    track = None
    for symbol in product.symbols:
        if symbol.get("type") == "Storm ID":
            track = cells.ensure_track(symbol["id"], get_offset(symbol))
        elif track and "markers" in symbol:
            markers = symbol["markers"]
            # MetPy unwraps a list of one marker.
            is_past = "past storm position" in (markers if isinstance(markers, dict) else markers[0])
            step = -past_step if is_past else forecast_step
            start, *others = (
                cells.create_position(offset, cells.time + index * step)
                for index, offset in enumerate(symbol["track"])
            )
            track.positions = sorted(track.positions + others, key=lambda position: position.time)
            # The table ends after 34 cells; the later ones keep this motion.
            if others and not is_past:
                track.motion = measure_motion(start, others[-1])
    for row in tables.NST_ROW.finditer(product.table_text):
        offset = convert_polar_offset(row["azimuth"], row["range"])
        cells.ensure_track(row["cell_id"], offset).motion = tables.parse_motion(row)


def read_composite_table(product: AttributeProduct, cells: CellTable) -> None:
    for row in tables.NCR_ROW.finditer(product.graphic_text):
        track = cells.ensure_track(row["cell_id"], convert_polar_offset(row["azimuth"], row["range"]))
        tables.add_hail(track, row)
        track.motion = track.motion or tables.parse_motion(row)
        track.tvs |= row["tvs"] != "NONE"
        track.max_dbz, track.vil_kg_m2 = int(row["dbz"]), int(row["vil"])
        track.top_m = round(float(row["top_kft"]) * METERS_PER_KILOFOOT)
        track.top_bound = tables.BOUNDS.get(row["top_bound"])
        if row["rank"]:
            add_circulation_rank(track, int(row["rank"]))


def read_hail_index(product: AttributeProduct, cells: CellTable) -> None:
    hail_symbols = [symbol for symbol in product.symbols if symbol.get("type") == "HDA"]
    for symbol in product.symbols:
        if symbol.get("type") == "Storm ID":
            cells.ensure_track(symbol["id"], get_offset(symbol))
    # A cell with a low probability has no id symbol; the graphic block lists its position in a column.
    for id_line, position_line in re.findall(r"STORM ID(.*)\n *AZ/RAN(.*)", product.graphic_text):
        for cell_id, polar in zip(id_line.split(), re.findall(tables.POSITION, position_line), strict=True):
            cells.ensure_track(cell_id, find_symbol_offset(hail_symbols, convert_polar_offset(*polar)))
    for row in tables.NHI_ROW.finditer(product.table_text):
        if track := cells.tracks.get(row["cell_id"]):
            tables.add_hail(track, row)


def read_vortex_signatures(product: AttributeProduct, cells: CellTable) -> None:
    symbols = [symbol for symbol in product.symbols if symbol.get("type") in ("TVS", "ETVS")]
    for symbol in product.symbols:
        if symbol.get("type") == "Storm ID" and re.fullmatch(tables.CELL_ID, symbol["id"]):
            cells.ensure_track(symbol["id"], get_offset(symbol))
    for index, row in enumerate(tables.NTV_ROW.finditer(product.table_text)):
        offset = find_symbol_offset(symbols, convert_polar_offset(row["azimuth"], row["range"]))
        track = cells.ensure_track(row["cell_id"] or f"TVS{index + 1}", offset)
        track.tvs = True
        track.tvs_positions.append(cells.locate_offset(offset))


def read_mesocyclones(product: AttributeProduct, cells: CellTable) -> None:
    circles = {get_offset(symbol): symbol for symbol in product.symbols if "radius" in symbol}
    offsets = {symbol["text"].strip(): get_offset(symbol) for symbol in product.symbols if "text" in symbol}
    for row in tables.NMD_ROW.finditer(product.table_text):
        table_offset, rank = convert_polar_offset(row["azimuth"], row["range"]), int(row["rank"])
        # A weak circulation has no id symbol.
        offset = offsets.get(row["id"]) or find_symbol_offset(list(circles.values()), table_offset)
        track = cells.ensure_track(row["cell_id"] or row["id"], offset)
        track.tvs |= row["tvs"] == "Y"
        add_circulation_rank(track, rank)
        location, radius_m = cells.locate_offset(offset), circles[offset]["radius"] * 1000
        is_mesocyclone = rank >= MIN_MESOCYCLONE_RANK
        track.circulations.append(
            Circulation(lat=location.lat, lon=location.lon, rank=rank, radius_m=radius_m, meso=is_mesocyclone)
        )


# By message code, in the order of merging: the product with the best cell positions comes first.
READERS: dict[int, Callable[[AttributeProduct, CellTable], None]] = {
    58: read_storm_tracking,
    37: read_composite_table,
    59: read_hail_index,
    61: read_vortex_signatures,
    141: read_mesocyclones,
}
