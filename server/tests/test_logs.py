"""Reads the real log of the production entry point, Uvicorn's access log included."""

from dataclasses import dataclass

import httpx
import pytest

from dandle.config import Settings
from dev.databases import create_temporary_database
from dev.server_process import ServerProcess
from tests.support.accounts import PHONE, read_latest_code, sign_in, sign_up
from tests.support.actors import ACTOR_PASSWORD
from tests.support.children import create_child
from tests.support.invites import accept_invite, create_invite_code
from tests.support.memories import create_photo_memory
from tests.support.message_servers import run_sms_gateway, run_smtp_server

REQUEST_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class ServerRun:
    log: str
    secrets: dict[str, str]


async def use_account_secrets(client, *, inbox, gateway):
    user_session = (await sign_up(client)).raise_for_status().json()
    client.headers["Authorization"] = f"Bearer {user_session['access_token']}"
    await sign_in(client, "not an address")
    await sign_in(client, "nobody@example.com")

    await client.post("/me/email-confirmation/request")
    email_code = read_latest_code(inbox)
    await client.post("/me/email-confirmation/verify", json={"code": email_code})

    gateway.status_code = 500
    await client.post("/auth/code/request", json={"phone": PHONE})
    sms_code = read_latest_code(gateway)
    await client.post("/auth/code/verify", json={"phone": PHONE, "code": sms_code})
    return {
        "password": ACTOR_PASSWORD,
        "access_token": user_session["access_token"],
        "email_code": email_code,
        "sms_code": sms_code,
        "gateway_api_key": gateway.api_key,
    }


async def use_url_secrets(client):
    child = await create_child(client)
    invite_code = await create_invite_code(client, child)
    media_url = (await create_photo_memory(client, child))["media"][0]["url"]
    export_url = (await client.post(f"/children/{child['id']}/export")).json()["url"]
    for url in (f"/invite/{invite_code}", media_url, export_url, "/memories?search_text=midwife"):
        (await client.get(url)).raise_for_status()
    await accept_invite(client, invite_code)
    return {
        "invite_code": invite_code,
        "media_signature": media_url.rpartition(".")[2],
        "export_signature": export_url.rpartition(".")[2],
        "search_text": "midwife",
    }


@pytest.fixture(scope="module")
async def server_run(tmp_path_factory):
    log_path = tmp_path_factory.mktemp("logs") / "server.log"
    with create_temporary_database("dandle_test") as database_url, run_sms_gateway() as gateway:
        async with run_smtp_server() as inbox:
            settings = Settings(
                database_url=database_url,
                secret_key="s" * 32,
                media_directory=tmp_path_factory.mktemp("media"),
                public_url="https://dandle.test",
                smtp_url=inbox.url,
                mail_from="dandle@example.com",
                sms_gateway_url=gateway.url,
            )
            with ServerProcess(settings, log_path=log_path) as server:
                async with httpx.AsyncClient(
                    base_url=server.url, timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False
                ) as client:
                    secrets = await use_account_secrets(client, inbox=inbox, gateway=gateway)
                    secrets |= await use_url_secrets(client)
    return ServerRun(log=log_path.read_text(), secrets=secrets)


def test_log_holds_no_secret(server_run):
    logged_secrets = {name for name, value in server_run.secrets.items() if value in server_run.log}

    assert logged_secrets == set()


def test_access_log_keeps_the_route_and_the_status(server_run):
    assert '"POST /invites/*/accept HTTP/1.1" 409' in server_run.log


def test_log_reports_a_failing_sms_gateway(server_run):
    assert "SMS_GATEWAY_URL returned status_code=500" in server_run.log
