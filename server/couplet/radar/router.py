from typing import Annotated

from fastapi import APIRouter, Query, Response

from couplet.errors import NotFoundError
from couplet.radar.schemas import Product, ProductCode, RadarSite, Scan
from couplet.radar.sites import get_bundled_sites
from couplet.schemas import UtcTime

router = APIRouter(tags=["radar"])

Tilt = Annotated[float | None, Query(ge=-2, le=90, description="Degrees. The default is the lowest tilt.")]


@router.get("/sites")
def get_sites() -> list[RadarSite]:
    return get_bundled_sites()


@router.get("/products")
def get_products(site: str) -> list[Product]:
    raise NotFoundError(f"site {site} has no recent data")


@router.get("/scan", response_model=Scan, responses={204: {"description": "No scan is newer than `since`."}})
def get_scan(site: str, product: ProductCode, tilt: Tilt = None, since: UtcTime | None = None) -> Response:
    raise NotFoundError(f"site {site} has no recent data")


@router.get("/scans")
def get_scans(site: str, product: ProductCode, tilt: Tilt = None, count: int = 10) -> list[Scan]:
    raise NotFoundError(f"site {site} has no recent data")


@router.get("/scan/moments")
def get_scan_moments(site: str, time: UtcTime, tilt: Tilt = None) -> list[Scan]:
    raise NotFoundError(f"site {site} has no recent data")
