"""The throttle counters, the channel layer and the job queue, which share one Redis server."""

from typing import Any

from celery.schedules import crontab

from config.settings.environment import env, require_variable

REDIS_URL = require_variable("REDIS_URL")
REDIS_KEY_PREFIX = env.str("REDIS_KEY_PREFIX", default="squarely")

CACHES: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "django.core.cache.backends.locmem.LocMemCache",
        "OPTIONS": {"MAX_ENTRIES": 10_000},
    },
    # Code that reads this cache must handle RedisError: requests succeed while Redis is down.
    "shared": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "KEY_PREFIX": REDIS_KEY_PREFIX,
        "OPTIONS": {
            "pool_class": "common.redis_pool.ProcessConnectionPool",
            "socket_connect_timeout": 0.25,
            "socket_timeout": 0.25,
        },
    },
}

CHANNEL_LAYERS: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {
            "hosts": [{"address": REDIS_URL, "socket_connect_timeout": 1, "socket_timeout": 15}],
            "prefix": REDIS_KEY_PREFIX,
        },
    },
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": f"{REDIS_KEY_PREFIX}:",
    "socket_connect_timeout": 1,
}
CELERY_TASK_IGNORE_RESULT = True
# A task can be delivered twice, so every task must be idempotent.
CELERY_TASK_ACKS_LATE = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BEAT_SCHEDULE = {
    "purge-pings": {"task": "pings.tasks.purge_pings", "schedule": crontab(minute="*/10")},
    "purge-credentials": {
        "task": "accounts.tasks.purge_credentials",
        "schedule": crontab(minute="5"),
    },
    # Redis redelivers a dead worker's task only after an hour, and a restart can empty the queue.
    "requeue-stalled-builds": {"task": "events.tasks.requeue_stalled_builds", "schedule": 15},
}
