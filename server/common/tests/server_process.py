import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from typing import NamedTuple
from urllib.parse import urlsplit

from django.db import connection


class ServerProcess(NamedTuple):
    pid: int
    # host:port
    address: str


def get_database_url():
    """Returns DATABASE_URL with the name of the database in use, which pytest changes."""
    url = urlsplit(os.environ["DATABASE_URL"])
    return f"{url.scheme}://{url.netloc}/{connection.settings_dict['NAME']}?{url.query}"


@contextmanager
def run_server_process(*, log_file=None, **variables):
    """Runs uvicorn and yields a ServerProcess. Connections queue until it has started."""
    environment = {
        **os.environ,
        "DATABASE_URL": get_database_url(),
        "PYTHONPATH": os.pathsep.join(sys.path),
        **variables,
    }
    with socket.create_server(("127.0.0.1", 0)) as listener:
        # uvicorn sets this only on a socket that it has created.
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        descriptor = listener.fileno()
        command = [sys.executable, "-m", "uvicorn", "config.asgi:application", f"--fd={descriptor}"]
        command.append("--ws-per-message-deflate=false")
        with subprocess.Popen(
            command, env=environment, pass_fds=[descriptor], stdout=log_file, stderr=log_file
        ) as process:
            try:
                yield ServerProcess(process.pid, f"127.0.0.1:{listener.getsockname()[1]}")
            finally:
                process.terminate()
