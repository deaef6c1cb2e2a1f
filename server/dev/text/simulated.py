from couplet.clock import Clock
from couplet.text.sources import TextSources


def create_simulated_text_sources(clock: Clock) -> TextSources:
    return TextSources()
