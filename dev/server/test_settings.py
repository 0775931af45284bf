import os
from uuid import uuid4

os.environ.setdefault("REDIS_KEY_PREFIX", f"test-{uuid4().hex}")

from dev_settings import *

CELERY_TASK_ALWAYS_EAGER = True
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
REST_FRAMEWORK["TEST_REQUEST_DEFAULT_FORMAT"] = "json"
