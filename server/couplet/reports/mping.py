"""The mPING v2 API. It takes the operator's application key; users do not sign in."""

from dataclasses import dataclass

import httpx
from pydantic import BaseModel, SecretStr, ValidationError

from couplet.errors import DecodeError
from couplet.reports.delivery import SINGLE_USE_HEADERS, post_report
from couplet.reports.errors import DeliveryError
from couplet.reports.schemas import CrowdCategory, CrowdMenu, CrowdOption, CrowdReport, ReportFailure
from couplet.upstream.http import MEBIBYTE, fetch_bytes

MAX_MENU_PAGE_COUNT = 10
FAILURES_BY_STATUS: dict[int, ReportFailure] = {401: "destination_disabled", 403: "destination_disabled"}


class MenuCategory(BaseModel):
    name: str
    descriptions: list[CrowdOption]


class MenuPage(BaseModel):
    next: str | None = None
    results: list[MenuCategory]


def convert_category(category: MenuCategory) -> CrowdCategory:
    options = [
        CrowdOption(id=option.id, name=category.name if option.name == "NULL" else option.name)
        for option in category.descriptions
    ]
    return CrowdCategory(name=category.name, options=options)


@dataclass(frozen=True)
class MpingClient:
    http: httpx.Client
    base_url: str
    key: SecretStr | None

    def fetch_menu(self) -> CrowdMenu:
        categories: list[CrowdCategory] = []
        query: dict[str, str] = {}
        for _ in range(MAX_MENU_PAGE_COUNT):
            content = fetch_bytes(self.http, f"{self.base_url}/menu", MEBIBYTE, query, SINGLE_USE_HEADERS)
            try:
                page = MenuPage.model_validate_json(content)
            except ValidationError as error:
                raise DecodeError("the mPING menu has an unexpected format") from error
            categories += [convert_category(category) for category in page.results if category.descriptions]
            if page.next is None:
                return CrowdMenu(is_enabled=True, categories=categories)
            # Only the query of `next` is used, so that the host stays the configured one.
            query = dict(httpx.URL(page.next).params)
        raise DecodeError(f"the mPING menu has more than {MAX_MENU_PAGE_COUNT} pages")

    def send_report(self, report: CrowdReport) -> None:
        if self.key is None:
            raise DeliveryError("destination_disabled")
        body = {
            "description_id": report.description_id,
            "obtime": report.time.strftime("%Y-%m-%dT%H:%M:%SZ"),
            "geom": {"type": "Point", "coordinates": [report.lon, report.lat]},
        }
        headers = {"Authorization": f"Token {self.key.get_secret_value()}"}
        post_report(self.http, f"{self.base_url}/reports", body, FAILURES_BY_STATUS, headers)
