"""Runs the production entry point under Uvicorn, in a child process on a loopback port."""

import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from dataclasses import dataclass

import httpx

from dev.settings import SERVER_DIRECTORY

STARTUP_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class ServerProcess:
    url: str
    process: subprocess.Popen


def build_environment(settings):
    return {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "PUBLIC_URL": str(settings.public_url),
        "SMTP_URL": str(settings.smtp_url or ""),
        "MAIL_FROM": settings.mail_from or "",
        "SMS_GATEWAY_URL": str(settings.sms_gateway_url or ""),
    }


@contextmanager
def run_server_process(settings, *, log_path):
    # Handing over a listening socket leaves no moment in which another process can take the port.
    with socket.create_server(("127.0.0.1", 0)) as listener, log_path.open("ab") as log_file:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        process = subprocess.Popen(
            [sys.executable, "-m", "uvicorn", "dandle.main:app", "--fd", str(listener.fileno())],
            cwd=SERVER_DIRECTORY,
            env=os.environ | build_environment(settings),
            pass_fds=[listener.fileno()],
            stdout=log_file,
            stderr=subprocess.STDOUT,
        )
    try:
        httpx.get(f"{url}/health", timeout=STARTUP_TIMEOUT_SECONDS).raise_for_status()
        yield ServerProcess(url, process)
    finally:
        process.terminate()
        process.wait()
