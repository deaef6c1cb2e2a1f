"""Builders of small upstream files."""

import io

import h5py
import numpy as np

TIME_SCALE_S = 0.00038148


def create_glm_file(flashes, origin="2026-05-20 20:59:20.000"):
    """Each flash is (seconds after `origin`, lon, lat)."""
    offsets_s, lon, lat = np.array(flashes, float).reshape(-1, 3).T
    buffer = io.BytesIO()
    with h5py.File(buffer, "w") as file:
        file["flash_lon"], file["flash_lat"] = lon.astype("f4"), lat.astype("f4")
        name = "flash_time_offset_of_first_event"
        file[name] = np.round((offsets_s + 5) / TIME_SCALE_S).astype("u2").view("i2")
        file[name].attrs.update(
            _Unsigned=np.bytes_("true"),
            scale_factor=np.float32([TIME_SCALE_S]),
            add_offset=np.float32([-5]),
            units=np.bytes_(f"seconds since {origin}"),
        )
    return buffer.getvalue()


def create_fmi_response(strokes):
    """Each stroke is (ISO time, lon, lat, peak current)."""
    members = "".join(
        f"<wfs:member><BsWfs:BsWfsElement><BsWfs:Location><gml:Point><gml:pos>{lat} {lon} </gml:pos>"
        f"</gml:Point></BsWfs:Location><BsWfs:Time>{time}</BsWfs:Time>"
        f"<BsWfs:ParameterName>peak_current</BsWfs:ParameterName>"
        f"<BsWfs:ParameterValue>{peak_ka}</BsWfs:ParameterValue></BsWfs:BsWfsElement></wfs:member>"
        for time, lon, lat, peak_ka in strokes
    )
    return (
        '<wfs:FeatureCollection xmlns:wfs="http://www.opengis.net/wfs/2.0" '
        'xmlns:gml="http://www.opengis.net/gml/3.2" xmlns:BsWfs="http://xml.fmi.fi/schema/wfs/2.0">'
        f"{members}</wfs:FeatureCollection>"
    ).encode()


def create_dmi_response(strokes):
    features = [
        {"geometry": {"coordinates": [lon, lat]}, "properties": {"observed": time, "amp": peak_ka}}
        for time, lon, lat, peak_ka in strokes
    ]
    return {"type": "FeatureCollection", "features": features}
