from celery import shared_task

from events.limits import BUILD_TIMEOUT
from events.services.builds import claim_stalled_builds, run_build


@shared_task(soft_time_limit=int(BUILD_TIMEOUT.total_seconds()))
def build_pack(build_id: int) -> None:
    run_build(build_id=build_id)


@shared_task
def requeue_stalled_builds() -> None:
    for build_id in claim_stalled_builds():
        build_pack.delay(build_id)
