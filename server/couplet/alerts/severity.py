from couplet.alerts.schemas import AlertKind, Hazards, Phenomenon, ThreatLevel

KIND_RANKS: dict[AlertKind, int] = {"warning": 2000, "watch": 1000, "statement": 0}
PHENOMENON_RANKS: dict[Phenomenon, int] = {
    "tornado": 400,
    "extremeWind": 300,
    "thunderstorm": 70,
    "flashFlood": 60,
    "snowSquall": 50,
    "hurricane": 40,
    "stormSurge": 30,
    "marine": 20,
    "tropicalStorm": 10,
    "other": 0,
}
# Lifts a flash flood emergency above an ordinary thunderstorm warning, and never above a tornado warning.
CATASTROPHIC_RANK = 100

LEVELS_BY_DAMAGE_THREAT = {
    "CONSIDERABLE": ThreatLevel.CONSIDERABLE,
    "SIGNIFICANT": ThreatLevel.CONSIDERABLE,
    "DESTRUCTIVE": ThreatLevel.CATASTROPHIC,
    "CATASTROPHIC": ThreatLevel.CATASTROPHIC,
}
LEVELS_BY_RISK_COLOR = {
    "YELLOW": ThreatLevel.BASE,
    "ORANGE": ThreatLevel.CONSIDERABLE,
    "RED": ThreatLevel.CATASTROPHIC,
}
RAISED_TITLES = {
    ("Tornado Warning", ThreatLevel.OBSERVED): "Confirmed Tornado Warning",
    ("Tornado Warning", ThreatLevel.CONSIDERABLE): "PDS Tornado Warning",
    ("Tornado Warning", ThreatLevel.CATASTROPHIC): "Tornado Emergency",
    ("Severe Thunderstorm Warning", ThreatLevel.CONSIDERABLE): "Considerable Thunderstorm Warning",
    ("Severe Thunderstorm Warning", ThreatLevel.CATASTROPHIC): "Destructive Thunderstorm Warning",
    ("Flash Flood Warning", ThreatLevel.CONSIDERABLE): "Considerable Flash Flood Warning",
    ("Flash Flood Warning", ThreatLevel.CATASTROPHIC): "Flash Flood Emergency",
    ("Snow Squall Warning", ThreatLevel.CONSIDERABLE): "Significant Snow Squall Warning",
    ("Tornado Watch", ThreatLevel.CONSIDERABLE): "PDS Tornado Watch",
    ("Severe Thunderstorm Watch", ThreatLevel.CONSIDERABLE): "PDS Severe Thunderstorm Watch",
}


def get_threat_level(phenomenon: Phenomenon, hazards: Hazards, watch_text: str) -> ThreatLevel:
    if "PARTICULARLY DANGEROUS SITUATION" in " ".join(watch_text.upper().split()):
        return ThreatLevel.CONSIDERABLE
    if hazards.risk_color:
        return LEVELS_BY_RISK_COLOR[hazards.risk_color]
    if hazards.damage_threat in LEVELS_BY_DAMAGE_THREAT:
        return LEVELS_BY_DAMAGE_THREAT[hazards.damage_threat]
    is_observed = phenomenon == "tornado" and hazards.tornado == "OBSERVED"
    return ThreatLevel.OBSERVED if is_observed else ThreatLevel.BASE


def get_rank(kind: AlertKind, phenomenon: Phenomenon, threat_level: ThreatLevel) -> int:
    threat_rank = CATASTROPHIC_RANK if threat_level == ThreatLevel.CATASTROPHIC else threat_level
    return KIND_RANKS[kind] + PHENOMENON_RANKS[phenomenon] + threat_rank


def get_title(event: str, threat_level: ThreatLevel, watch_number: int | None, risk_color: str | None) -> str:
    # A Canadian alert may not be altered, so it keeps its colour and takes no US threat wording.
    if risk_color:
        return f"{risk_color.title()} {event}"
    title = RAISED_TITLES.get((event, threat_level), event)
    return title if watch_number is None else f"{title} {watch_number}"
