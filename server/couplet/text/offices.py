import csv
from functools import cache
from pathlib import Path

from couplet.errors import InvalidParameterError
from couplet.text.schemas import ForecastOffice

NATIONAL_CENTERS = {
    "KWNS": "Storm Prediction Center",
    "KWNH": "Weather Prediction Center",
    "KWBC": "Weather Prediction Center",
}


@cache
def get_offices() -> dict[str, ForecastOffice]:
    with Path(__file__).with_name("offices.csv").open(newline="") as file:
        return {row["id"]: ForecastOffice.model_validate(row) for row in csv.DictReader(file)}


def find_office_id(code: str) -> str | None:
    """Accept a four-letter source code, or its last three letters."""
    office_ids = (*get_offices(), *NATIONAL_CENTERS)
    return next((office_id for office_id in office_ids if code.upper() in (office_id, office_id[1:])), None)


def parse_office_id(code: str) -> str:
    if (office_id := find_office_id(code)) is None:
        raise InvalidParameterError("office", "expected an id from /text/offices, such as KOUN or OUN")
    return office_id


@cache
def get_office_name(code: str) -> str:
    office_id = find_office_id(code) or code
    if office := get_offices().get(office_id):
        return f"NWS {office.name} {office.state}"
    return NATIONAL_CENTERS.get(office_id, f"NWS {code}")
