"""Runs the production entry point in a child process, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from pathlib import Path
from typing import Self

from dandle.config import Settings
from dev.settings import SERVER_DIRECTORY

HOST = "127.0.0.1"
START_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.1


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as server_socket:
        return int(server_socket.getsockname()[1])


def build_environment(settings: Settings) -> dict[str, str]:
    """An empty value overrides an inherited variable and counts as unset."""
    return {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "PUBLIC_URL": str(settings.public_url),
        "SMTP_URL": str(settings.smtp_url or ""),
        "MAIL_FROM": settings.mail_from or "",
        "SMS_GATEWAY_URL": str(settings.sms_gateway_url or ""),
    }


class ServerProcess:
    """One uvicorn worker on loopback. Its output is appended to log_path."""

    process: subprocess.Popen[bytes]

    def __init__(self, settings: Settings, *, log_path: Path) -> None:
        self.settings = settings
        self.log_path = log_path
        self.port = find_free_port()
        self.url = f"http://{HOST}:{self.port}"

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_: object) -> None:
        self.kill()

    def start(self) -> None:
        """Return when the server accepts connections."""
        options = [f"--host={HOST}", f"--port={self.port}", "--workers=1"]
        with self.log_path.open("ab") as log_file:
            self.process = subprocess.Popen(
                [sys.executable, "-m", "uvicorn", "dandle.main:app", *options],
                cwd=SERVER_DIRECTORY,
                env=os.environ | build_environment(self.settings),
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )
        deadline = time.monotonic() + START_TIMEOUT_SECONDS
        while not self._is_listening():
            if self.process.poll() is not None or time.monotonic() > deadline:
                self.kill()
                raise RuntimeError(f"the server did not start:\n{self.log_path.read_text()}")
            time.sleep(POLL_INTERVAL_SECONDS)

    def kill(self) -> None:
        self.process.kill()
        self.process.wait()

    def _is_listening(self) -> bool:
        with socket.socket() as client_socket:
            return client_socket.connect_ex((HOST, self.port)) == 0
