from dataclasses import dataclass

import httpx

from couplet.clock import Clock


@dataclass(frozen=True)
class TextSources:
    pass


def create_text_sources(http: httpx.Client, clock: Clock) -> TextSources:
    return TextSources()
