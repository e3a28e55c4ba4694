"""Production logging, which leaves out every secret that a URL can carry."""

import logging
import re

from fastapi import FastAPI
from fastapi.routing import iter_route_contexts

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")
# Uvicorn logs WebSocket handshakes to uvicorn.error.
REQUEST_LOGGER_NAMES = ("uvicorn.access", "uvicorn.error")


class RequestTargetFilter(logging.Filter):
    """Reduces a logged request target to ids and the fixed segments of the app's routes.

    Query strings hold media signatures and search words, and path parameters hold invite codes.
    """

    def __init__(self, app: FastAPI) -> None:
        super().__init__()
        self._fixed_segments = {
            segment
            for route in iter_route_contexts(app.routes)
            for segment in (route.path or "").split("/")
        }

    def filter(self, record: logging.LogRecord) -> bool:
        if isinstance(record.args, tuple):
            record.args = tuple(map(self._redact_argument, record.args))
        return True

    def _redact_argument(self, argument: object) -> object:
        if not isinstance(argument, str) or not argument.startswith("/"):
            return argument
        path, _, _ = argument.partition("?")
        return "/".join(
            segment if segment in self._fixed_segments or UUID_PATTERN.fullmatch(segment) else "*"
            for segment in path.split("/")
        )


def configure_logging(app: FastAPI) -> None:
    # At INFO, httpx would log SMS_GATEWAY_URL.
    logging.basicConfig(level=logging.WARNING, format="%(levelname)s: %(name)s: %(message)s")
    request_target_filter = RequestTargetFilter(app)
    for logger_name in REQUEST_LOGGER_NAMES:
        logging.getLogger(logger_name).addFilter(request_target_filter)
