import time
from concurrent.futures import ThreadPoolExecutor

from couplet.cache.locks import load_once


def test_concurrent_callers_share_one_load(context):
    results = []

    def load():
        time.sleep(0.05)
        results.append("value")
        return "value"

    def request_value(_):
        return load_once(context.redis, "key", lambda: next(iter(results), None), load)

    with ThreadPoolExecutor(8) as executor:
        values = set(executor.map(request_value, range(8)))
    assert (values, len(results)) == ({"value"}, 1)
