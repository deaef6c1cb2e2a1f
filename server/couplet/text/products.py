"""The list of text products: current ones, or those of a day in the archive."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from datetime import date

from couplet.alerts.schemas import Alert
from couplet.alerts.service import AlertQuery, get_alert_list
from couplet.bbox import WORLD_BBOX
from couplet.context import Context
from couplet.errors import CoupletError, InvalidParameterError, UpstreamUnavailableError
from couplet.text.bulletins import is_addressed_to, merge_corrections
from couplet.text.catalog import BULLETIN_TYPES, CURRENT_TYPES
from couplet.text.schemas import TextProduct, TextProductList, TextType
from couplet.text.store import DAY, TextStore, list_days

ARCHIVE_YEAR_COUNT = 20
STATEMENT_SOURCES = {"US": "US statements", "CA": "Canadian statements"}
SOURCE_NAMES = {"discussion": "Discussions", "statement": "Statements", "outlook": "Outlooks"}
PARTIAL_SOURCE_NAME = "Some bulletins"


class DateOutOfRangeError(InvalidParameterError):
    code = "date_out_of_range"


@dataclass(frozen=True)
class ProductQuery:
    text_type: TextType | None
    office_id: str | None
    # None means the last 24 hours.
    day: date | None

    def validate(self, today: date) -> None:
        earliest_day = date(today.year - ARCHIVE_YEAR_COUNT, 1, 1)
        if self.day and not earliest_day <= self.day <= today:
            raise DateOutOfRangeError("date", f"must be from {earliest_day} to {today}")
        if self.text_type and BULLETIN_TYPES[self.text_type].scope == "routine" and not self.office_id:
            raise InvalidParameterError("office", f"is required for type {self.text_type}")


def convert_statement(alert: Alert, credit: str) -> TextProduct:
    return TextProduct(
        id=alert.id,
        type="statement",
        title=alert.title,
        office=alert.office,
        issued=alert.issued,
        expires=alert.expires,
        area_names=alert.area_names,
        text=alert.text,
        area_polygon=alert.polygon or None,
        credit=credit,
    )


def list_active_statements(context: Context) -> TextProductList:
    alert_list, _ = get_alert_list(context, AlertQuery(WORLD_BBOX, None, {"statement"}))
    feeds = {feed.country: feed for feed in alert_list.feeds if feed.country in STATEMENT_SOURCES}
    products = [
        convert_statement(alert, feeds[alert.country].credit)
        for alert in alert_list.alerts
        if alert.country in feeds
    ]
    unavailable = [STATEMENT_SOURCES[country] for country, feed in feeds.items() if not feed.is_available]
    if not products and len(unavailable) == len(feeds):
        raise UpstreamUnavailableError("no statement feed is available")
    return TextProductList(products=products, unavailable_sources=unavailable)


def select_current_outlooks(context: Context, products: list[TextProduct]) -> list[TextProduct]:
    newest = {product.title: product for product in sorted(products, key=lambda product: product.issued)}
    now = context.get_time()
    return [product for product in newest.values() if product.expires is None or product.expires > now]


def list_products_of_type(context: Context, text_type: TextType, query: ProductQuery) -> TextProductList:
    if text_type == "statement" and query.day is None and query.office_id is None:
        return list_active_statements(context)
    now, is_national = context.get_time(), BULLETIN_TYPES[text_type].scope == "national"
    days = [query.day] if query.day else list_days(now - DAY, now)
    batch = TextStore(context).load_bulletins(text_type, None if is_national else query.office_id, days)
    products = merge_corrections(batch.items) if text_type == "discussion" else batch.items
    if is_national and query.office_id:
        products = [product for product in products if is_addressed_to(product, query.office_id)]
    if query.day is None and text_type == "outlook":
        products = select_current_outlooks(context, products)
    elif query.day is None:
        products = [product for product in products if product.issued >= now - DAY]
    return TextProductList(
        products=products, unavailable_sources=[] if batch.is_complete else [PARTIAL_SOURCE_NAME]
    )


def list_products(context: Context, query: ProductQuery) -> TextProductList:
    """A type that fails is named in `unavailable_sources`. The failure is raised when all types fail."""
    with ThreadPoolExecutor() as executor:
        futures = {
            text_type: executor.submit(list_products_of_type, context, text_type, query)
            for text_type in ([query.text_type] if query.text_type else CURRENT_TYPES)
        }
    has_result = any(future.exception() is None for future in futures.values())
    products: dict[str, TextProduct] = {}
    unavailable: list[str] = []
    for text_type, future in futures.items():
        if has_result and isinstance(future.exception(), CoupletError):
            unavailable.append(SOURCE_NAMES[text_type])
            continue
        products |= {product.id: product for product in future.result().products}
        unavailable += future.result().unavailable_sources
    return TextProductList(
        products=sorted(products.values(), key=lambda product: (product.issued, product.id), reverse=True),
        unavailable_sources=list(dict.fromkeys(unavailable)),
    )
