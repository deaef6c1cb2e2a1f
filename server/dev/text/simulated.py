from dataclasses import dataclass
from datetime import date, datetime

from couplet.clock import Clock
from couplet.text.bulletins import decode_bulletin
from couplet.text.provider import Batch
from couplet.text.schemas import Outlook, OutlookKey, StormReportFeature, TextProduct, TextType
from couplet.text.sources import TextSources
from couplet.text.store import DAY
from dev.text.bulletins import create_bulletins
from dev.text.outlooks import create_outlooks
from dev.text.storm_reports import create_storm_reports, list_storms


@dataclass
class SimulatedTextProvider:
    get_time: Clock
    credit: str = "Simulated"

    def fetch_bulletins(self, text_type: TextType, office_id: str | None, day: date) -> Batch[TextProduct]:
        texts = create_bulletins(text_type, office_id, day)
        products = [decode_bulletin(text, text_type, day, self.credit) for text in texts]
        return Batch[TextProduct](
            items=[product for product in products if product.issued <= self.get_time()]
        )

    def fetch_storm_reports(self, start: datetime, end: datetime) -> Batch[StormReportFeature]:
        end = min(end, self.get_time())
        storms = list_storms(start, end)
        return Batch[StormReportFeature](
            items=[report for storm in storms for report in create_storm_reports(storm, start, end)]
        )

    def fetch_newest_outlooks(self, key: OutlookKey) -> Batch[Outlook]:
        valid_date = self.get_time().date() + (key.day - 1) * DAY
        batches = [self.fetch_archived_outlooks(key, day) for day in (valid_date - DAY, valid_date)]
        return Batch[Outlook](items=[outlook for batch in batches for outlook in batch.items][-1:])

    def fetch_archived_outlooks(self, key: OutlookKey, valid_date: date) -> Batch[Outlook]:
        now, outlooks = self.get_time(), create_outlooks(key, valid_date)
        return Batch[Outlook](items=[outlook for outlook in outlooks if (outlook.issued or now) <= now])


def create_simulated_text_sources(clock: Clock) -> TextSources:
    return TextSources(SimulatedTextProvider(clock))
