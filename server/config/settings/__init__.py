"""Production settings, read from the environment. docs/deployment.md lists the variables."""

from config.settings.accounts import *
from config.settings.api import *
from config.settings.base import *
from config.settings.geodata import *
from config.settings.logs import *
from config.settings.redis_backends import *
from config.settings.security import *
from config.settings.viewer import *
