from dataclasses import replace

from couplet.context import Context
from couplet.radar.data_plan.service import Subscription
from couplet.radar.provider import CutEntry
from couplet.radar.schemas import RadarSite
from couplet.radar.store import FeedStore
from couplet.radar.watches import Selection


class SubscriberStore(FeedStore):
    """One subscriber's own index and frames. No worker has the key, so only requests poll the feed."""

    def __init__(self, context: Context, site: RadarSite, subscription: Subscription) -> None:
        super().__init__(context, site, f"data-plan-{subscription.subscriber_id}", subscription.provider)
        self.frames = replace(self.frames, subscriber_id=subscription.subscriber_id)

    def start_watch(self) -> None:
        pass

    def _watch_selection(self, selection: Selection, cut: CutEntry) -> None:
        pass
