"""Builders of small upstream files."""

import gzip
import json

METAR_HEADER = (
    "raw_text,station_id,observation_time,latitude,longitude,temp_c,dewpoint_c,wind_dir_degrees,wind_speed_kt,"
    "wind_gust_kt,visibility_statute_mi,altim_in_hg,sea_level_pressure_mb,wx_string,"
    "sky_cover,cloud_base_ft_agl,sky_cover,cloud_base_ft_agl,flight_category"
)
RING = [[-97.6, 35.3], [-97.4, 35.3], [-97.4, 35.5], [-97.6, 35.3]]


def create_metar_row(
    station="KOKC",
    time="2026-05-20T20:52:00.000Z",
    position="35.3843,-97.6003",
    temperature="27.2",
    wind="160,20,31",
    clouds="FEW,2500,BKN,9000",
    raw="METAR KOKC",
):
    return (
        f'"{raw}",{station},{time},{position},{temperature},21.1,{wind},10+,29.68,1004.1,-TSRA,{clouds},VFR'
    )


def create_metar_file(*rows):
    return gzip.compress("\n".join(["No errors", "1 results", METAR_HEADER, *rows]).encode())


def create_storm(ring=RING, models=None, **properties):
    return {
        "geometry": {"type": "Polygon", "coordinates": [ring]},
        "models": models or {},
        "properties": {"ID": "7", **properties},
    }


def create_storm_file(*storms, stamp="20260520_205840"):
    return json.dumps({"validTime": f"{stamp} UTC", "features": storms}).encode()
