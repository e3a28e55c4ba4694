"""Outgoing text messages."""

from typing import Protocol

import httpx

GATEWAY_TIMEOUT_SECONDS = 15


class SmsSender(Protocol):
    async def send_sms(self, *, to: str, text: str) -> None: ...


class SmsGatewayError(Exception):
    pass


class HttpSmsSender:
    """Posts {"to", "text"} as JSON to the operator's own gateway."""

    def __init__(self, gateway_url: str) -> None:
        self._gateway_url = gateway_url

    async def send_sms(self, *, to: str, text: str) -> None:
        async with httpx.AsyncClient(timeout=GATEWAY_TIMEOUT_SECONDS) as client:
            response = await client.post(self._gateway_url, json={"to": to, "text": text})
        # The message of raise_for_status() holds gateway_url, which can contain an API key.
        if not response.is_success:
            raise SmsGatewayError(f"the SMS gateway returned status_code={response.status_code}")
