from uuid import UUID

from couplet.context import Context
from couplet.reports.forwarding import FORWARD_TASK_NAME, SWEEP_INTERVAL_S, forward_report, sweep_reports


def register_report_tasks(context: Context) -> None:
    @context.task_queue.task(name=FORWARD_TASK_NAME, shared=False)
    def run_forwarding(report_id: str) -> None:
        forward_report(context, UUID(report_id))

    @context.task_queue.task(name="live.reports.sweep", shared=False)
    def run_sweep() -> None:
        sweep_reports(context)

    context.task_queue.add_periodic_task(
        SWEEP_INTERVAL_S, run_sweep.s(), name="reports.sweep", expires=SWEEP_INTERVAL_S
    )
