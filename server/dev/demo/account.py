"""Calls the API as one member of the demo family."""

from dataclasses import dataclass
from typing import Any

from httpx import AsyncClient

from dev.demo.logins import DemoLogin


@dataclass(frozen=True)
class DemoAccount:
    client: AsyncClient
    access_token: str

    async def call_api(
        self,
        method: str,
        path: str,
        body: dict[str, Any] | None = None,
        *,
        file: bytes | None = None,
    ) -> dict[str, Any]:
        """Send body as JSON, or as form fields beside file. Raise on an error status."""
        response = await self.client.request(
            method,
            path,
            headers={"Authorization": f"Bearer {self.access_token}"},
            json=None if file else body,
            data=body if file else None,
            files={"file": file} if file else None,
        )
        response.raise_for_status()
        return response.json() if response.content else {}


async def create_account(client: AsyncClient, login: DemoLogin) -> DemoAccount:
    body = {"email": login.email, "password": login.password, "display_name": login.display_name}
    response = await client.post("/auth/signup", json=body)
    return DemoAccount(client, response.raise_for_status().json()["access_token"])
