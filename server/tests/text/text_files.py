import httpx

from couplet.text.client import TextSettings
from dev.text.replay import encode_bulletins

SETTINGS = TextSettings()
SQUARE = {"type": "Polygon", "coordinates": [[[-99, 34], [-96, 34], [-96, 37], [-99, 37], [-99, 34]]]}
NO_GEOMETRY = {"type": "GeometryCollection", "geometries": []}


def create_discussion(number=655, stamp="202035", end_stamp="202230", suffix="", area="Central Oklahoma"):
    return (
        f"123\nACUS11 KWNS {stamp}\nSWOMCD\nSPC MCD {stamp} {suffix}\n\nMesoscale Discussion {number:04}\n\n"
        f"Areas affected...{area}\n\nConcerning...Severe potential...Watch likely\n\n"
        f"Valid {stamp}Z - {end_stamp}Z\n\nProbability of Watch Issuance...80 percent\n\n"
        "ATTN...WFO...OUN...TSA...\n\nLAT...LON   35009700 36009700 36000050\n            35000050 35009700\n"
    )


def create_outlook_text(stamp, end_stamp="211200", pil="SWODY1"):
    return (
        f"ACUS01 KWNS {stamp}\n{pil}\n\nValid {stamp}Z - {end_stamp}Z\n\n"
        "...THERE IS A SLIGHT RISK OF SEVERE THUNDERSTORMS ACROSS THE\nSOUTHERN PLAINS...\n\n...SUMMARY...\n"
    )


def create_report(**values):
    properties = {
        "valid": "2026-05-20T20:30:00Z",
        "lon": -97.5,
        "lat": 35.3,
        "typetext": "HAIL",
        "wfo": "OUN",
    }
    return {"geometry": None, "properties": properties | values}


def create_spc_area(label, geometry=SQUARE, expire="202605211200"):
    properties = {"LABEL": label, "ISSUE": "202605201950", "VALID": "202605202000", "EXPIRE": expire}
    return {"geometry": geometry, "properties": properties}


def serve_features(upstream, url, *features):
    upstream.add_handler(url, lambda _: httpx.Response(200, json={"features": features}))


def serve_bulletins(upstream, *texts, day="2026-05-20"):
    def serve(request):
        pils, is_same_day = request.url.params["pil"].split(","), request.url.params["sdate"].startswith(day)
        matches = [text for text in texts if is_same_day and any(f"\n{pil}" in text for pil in pils)]
        return httpx.Response(200, text=encode_bulletins(matches))

    upstream.add_handler(SETTINGS.bulletin_url, serve)
