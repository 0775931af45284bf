from celery import shared_task

from events.limits import BUILD_TIMEOUT
from events.services.builds import run_build


@shared_task(soft_time_limit=int(BUILD_TIMEOUT.total_seconds()))
def build_pack(build_id: int) -> None:
    run_build(build_id=build_id)
