"""Builders of small ground network responses."""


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
