"""Builds the body of `GET /sounding`. Importing this package loads MetPy, which takes seconds."""

import math
from threading import Lock

from couplet.soundings.analysis.column import Indices, create_column
from couplet.soundings.analysis.composites import compute_significant_tornado, compute_supercell_indices
from couplet.soundings.analysis.kinematics import compute_kinematic_indices, create_winds
from couplet.soundings.analysis.parcels import (
    lift_mixed_layer_parcel,
    lift_most_unstable_parcel,
    lift_surface_parcel,
)
from couplet.soundings.analysis.thermodynamics import compute_thermodynamic_indices
from couplet.soundings.launch import Launch
from couplet.soundings.profile import Profile, create_profile
from couplet.soundings.schemas import Parcels, Sounding, SoundingIndices, SoundingLevel

# MetPy's unit registry is process-wide mutable state with no lock of its own.
metpy_lock = Lock()


def create_levels(profile: Profile) -> list[SoundingLevel]:
    surface_height_m = math.nan if profile.surface_height_m is None else profile.surface_height_m
    columns = {
        "pressure_hpa": profile.pressure_hpa,
        "height_m": surface_height_m + profile.height_agl_m,
        "height_agl_m": profile.height_agl_m,
        "temperature_c": profile.temperature_c,
        "dewpoint_c": profile.dewpoint_c,
        "wind_direction_deg": profile.wind_direction_deg,
        "wind_speed_mps": profile.wind_speed_mps,
    }
    return [
        SoundingLevel.model_validate(
            {name: None if math.isnan(values[index]) else values[index] for name, values in columns.items()}
        )
        for index in range(len(profile.pressure_hpa))
    ]


def analyze_profile(profile: Profile) -> tuple[Parcels, Indices]:
    winds = create_winds(profile)
    motions = winds.compute_storm_motions()
    indices = compute_kinematic_indices(winds, motions)
    column = create_column(profile)
    if column is None:
        return Parcels(), indices
    indices |= compute_thermodynamic_indices(profile, column)
    candidates = {
        "surface_based": lift_surface_parcel(column),
        "mixed_layer": lift_mixed_layer_parcel(column),
        "most_unstable": lift_most_unstable_parcel(column),
    }
    lifted_parcels = {name: lifted for name, lifted in candidates.items() if lifted}
    for name, lifted in lifted_parcels.items():
        indices |= lifted.get_indices(name, profile)
    indices["significant_tornado"] = compute_significant_tornado(indices)
    if most_unstable := lifted_parcels.get("most_unstable"):
        indices |= compute_supercell_indices(
            profile, column, winds, motions.get("right_mover"), most_unstable
        )
    return Parcels(**{name: lifted.parcel for name, lifted in lifted_parcels.items()}), indices


def create_sounding(launch: Launch, provider_name: str) -> Sounding:
    profile = create_profile(launch)
    with metpy_lock:
        parcels, indices = analyze_profile(profile)
    return Sounding(
        station_id=launch.station_id,
        time=launch.time,
        provider_name=provider_name,
        reported_level_count=len(launch.levels),
        levels=create_levels(profile),
        parcels=parcels,
        indices=SoundingIndices.model_validate(indices, extra="forbid"),
    )
