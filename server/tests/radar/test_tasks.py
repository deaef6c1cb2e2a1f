from couplet.radar.settings import get_radar_settings
from couplet.radar.tasks import FILL_LOOP_TASK, acquire_fill_slot
from couplet.task_queue import LIVE_QUEUE


def test_backfill_runs_on_the_live_queue(context):
    assert context.task_queue.amqp.router.route({}, FILL_LOOP_TASK)["queue"].name == LIVE_QUEUE


def test_backfill_waits_for_a_free_slot(radar):
    radar.add_chunks(5, -120)
    slot_keys = [acquire_fill_slot(radar.context) for _ in range(get_radar_settings().max_loop_fill_count)]
    radar.request("/scans")
    assert len(radar.request("/scans").json()) == 1
    radar.context.redis.delete(slot_keys[0])
    assert radar.get_loop_offsets() == [-60, -120]


def test_finished_backfill_frees_its_slot(radar):
    radar.add_chunks(5, -120)
    assert [len(radar.get_loop_offsets(product=code)) for code in ("REF", "VEL", "CC")] == [2, 2, 2]
