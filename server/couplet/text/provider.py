from datetime import date, datetime
from typing import Generic, Protocol, TypeVar

from pydantic import BaseModel

from couplet.text.schemas import Outlook, OutlookKey, StormReportFeature, TextProduct, TextType

Item = TypeVar("Item")


class Batch(BaseModel, Generic[Item]):
    items: list[Item]
    # False when the upstream's limit was reached, or an item was unreadable.
    is_complete: bool = True


class TextProvider(Protocol):
    credit: str

    def fetch_bulletins(self, text_type: TextType, office_id: str | None, day: date) -> Batch[TextProduct]:
        """Return the bulletins of one UTC day."""

    def fetch_storm_reports(self, start: datetime, end: datetime) -> Batch[StormReportFeature]:
        """Return the reports of events from `start` to before `end`."""

    def fetch_newest_outlooks(self, key: OutlookKey) -> Batch[Outlook]:
        """Return the parts of the newest issuance, which may have expired."""

    def fetch_archived_outlooks(self, key: OutlookKey, valid_date: date) -> Batch[Outlook]:
        """Return each issuance for the 24 hours from 12:00 UTC on `valid_date`."""
