from couplet.text.sources import TextSources
from couplet.clock import Clock


def create_simulated_text_sources(clock: Clock) -> TextSources:
    return TextSources()
