"""A stand-in for mPING. Its menu has the real shape; the real names and ids differ."""

import itertools
import json

import httpx

TEST_KEY = "test-mping-key"
DESCRIPTIONS_BY_CATEGORY = {
    "Test": ["NULL"],
    "None": ["NULL"],
    "Rain/Snow": ["Rain", "Freezing Rain", "Drizzle", "Sleet/Ice Pellets", "Snow", "Mixed Rain and Snow"],
    "Hail": [
        "Pea (0.25 in.)",
        "Dime (0.75 in.)",
        "Quarter (1.00 in.)",
        "Golf Ball (1.75 in.)",
        "Tennis Ball (2.50 in.)",
        "Softball (4.50 in.)",
    ],
    "Storm Damage": ["Small tree limbs broken", "Trees uprooted", "Roof blown off"],
    "Flood": ["Yard or creek flooding", "Street or road flooding", "Homes filled with water"],
    "Reduced Visibility": ["Dense Fog", "Blowing Dust/Sand", "Smoke"],
}
DESCRIPTION_COUNT = sum(map(len, DESCRIPTIONS_BY_CATEGORY.values()))


def get_menu(_: httpx.Request) -> httpx.Response:
    ids = itertools.count(1)
    results = [
        {"name": category, "descriptions": [{"id": next(ids), "name": name} for name in names]}
        for category, names in DESCRIPTIONS_BY_CATEGORY.items()
    ]
    return httpx.Response(
        200, json={"count": len(results), "next": None, "previous": None, "results": results}
    )


def receive_report(request: httpx.Request) -> httpx.Response:
    if request.headers.get("Authorization") != f"Token {TEST_KEY}":
        return httpx.Response(401, json={"detail": "Invalid token."})
    is_known = 1 <= json.loads(request.content)["description_id"] <= DESCRIPTION_COUNT
    return httpx.Response(201 if is_known else 400, json={})
