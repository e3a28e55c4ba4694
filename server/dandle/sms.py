"""Outgoing text messages."""

import logging
from typing import Protocol

import httpx

from dandle.errors import DeliveryError

logger = logging.getLogger(__name__)

GATEWAY_TIMEOUT_SECONDS = 10


class SmsSender(Protocol):
    async def send_sms(self, *, to: str, text: str) -> None: ...


class HttpSmsSender:
    """Posts {"to", "text"} as JSON to gateway_url, which can hold an API key and is not logged."""

    def __init__(self, gateway_url: str) -> None:
        self._gateway_url = gateway_url

    async def send_sms(self, *, to: str, text: str) -> None:
        try:
            async with httpx.AsyncClient(timeout=GATEWAY_TIMEOUT_SECONDS) as client:
                response = await client.post(self._gateway_url, json={"to": to, "text": text})
        except httpx.RequestError as error:
            logger.error("SMS_GATEWAY_URL is unreachable: %r", error)
            raise DeliveryError("the SMS gateway is unreachable") from error
        if not response.is_success:
            logger.error("SMS_GATEWAY_URL returned status_code=%d", response.status_code)
            raise DeliveryError("the SMS gateway did not accept the message")
