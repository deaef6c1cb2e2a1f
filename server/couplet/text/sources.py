from dataclasses import dataclass

import httpx

from couplet.text.client import TextSettings, UpstreamTextProvider
from couplet.text.provider import TextProvider


@dataclass(frozen=True)
class TextSources:
    provider: TextProvider


def create_text_sources(http: httpx.Client) -> TextSources:
    return TextSources(UpstreamTextProvider(http, TextSettings()))
