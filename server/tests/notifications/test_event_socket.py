"""Requests go to one application and sockets to another, as with two workers."""

import asyncio
import json
import socket
from contextlib import AsyncExitStack
from uuid import UUID, uuid4

import pytest
import uvicorn
from websockets.asyncio.client import connect

from dandle.app import create_app
from dandle.notifications import event_socket
from dandle.notifications.events import PushEvent
from dandle.notifications.push import LISTENER_APPLICATION_NAME, PostgresPushService, send_event
from tests.support.memories import create_memory

RECEIVE_TIMEOUT_SECONDS = 30
MARKER_EVENT = PushEvent(type="album")
MARKER_MESSAGE = {"type": "album"}


@pytest.fixture
def push_service(settings):
    return PostgresPushService(settings.database_url)


@pytest.fixture
async def socket_url(app, settings):
    push_service = PostgresPushService(settings.database_url)
    socket_app = create_app(settings, mailer=None, sms_sender=None, push_service=push_service)
    server = uvicorn.Server(uvicorn.Config(socket_app, log_config=None))
    server_socket = socket.create_server(("127.0.0.1", 0))
    # The first resync shows that LISTEN has started.
    events = asyncio.Queue()
    with push_service.register(user_id=uuid4(), on_receive=events.put_nowait):
        server_task = asyncio.create_task(server.serve([server_socket]))
        await asyncio.wait_for(events.get(), RECEIVE_TIMEOUT_SECONDS)
    yield f"ws://127.0.0.1:{server_socket.getsockname()[1]}/events"
    server.should_exit = True
    await server_task


@pytest.fixture
async def open_socket(socket_url):
    async with AsyncExitStack() as stack:
        yield lambda: stack.enter_async_context(connect(socket_url, proxy=None))


@pytest.fixture
def open_user_socket(open_socket):
    async def open_and_authenticate(actor):
        websocket = await open_socket()
        await websocket.send(json.dumps({"access_token": actor.access_token}))
        assert await receive_event(websocket) == {"type": "resync"}
        return websocket

    return open_and_authenticate


@pytest.fixture
def send_marker(database):
    """Events keep their order, so a marker that arrives first shows that nothing else was sent."""

    async def send_marker_event(actor):
        async with database.open_privileged_session() as db:
            await send_event(db, user_ids=[UUID(actor.id)], event=MARKER_EVENT)

    return send_marker_event


@pytest.fixture
def drop_listen_connections(execute_owner_sql):
    return lambda: execute_owner_sql(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = :application_name",
        application_name=LISTENER_APPLICATION_NAME,
    )


async def receive_event(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), RECEIVE_TIMEOUT_SECONDS))


async def wait_for_close_code(websocket):
    await asyncio.wait_for(websocket.wait_closed(), RECEIVE_TIMEOUT_SECONDS)
    return websocket.close_code


async def test_events_reach_a_socket_on_another_worker(parent, family, child, open_user_socket):
    websocket = await open_user_socket(family)

    memory = await create_memory(parent, child)

    assert [await receive_event(websocket), await receive_event(websocket)] == [
        {"type": "notification"},
        {"type": "memory", "child_id": child["id"], "memory_id": memory["id"]},
    ]


async def test_socket_gets_nothing_about_a_hidden_memory(
    parent, family, friend, child, open_user_socket, send_marker
):
    websocket = await open_user_socket(friend)

    await create_memory(parent, child, visibility="family")
    await send_marker(friend)

    assert await receive_event(websocket) == MARKER_MESSAGE


async def test_rolled_back_event_is_not_delivered(parent, database, open_user_socket, send_marker):
    websocket = await open_user_socket(parent)

    async with database.open_privileged_session() as db:
        await send_event(db, user_ids=[UUID(parent.id)], event=PushEvent(type="notification"))
        await db.rollback()
    await send_marker(parent)

    assert await receive_event(websocket) == MARKER_MESSAGE


async def test_sign_out_closes_only_that_sessions_socket(parent, open_user_socket, send_marker):
    signed_out_socket = await open_user_socket(parent)
    other_socket = await open_user_socket(await parent.start_second_session())

    await parent.post("/auth/logout")
    await send_marker(parent)

    assert await wait_for_close_code(signed_out_socket) == 4401
    assert await receive_event(other_socket) == MARKER_MESSAGE


async def test_account_deletion_closes_the_socket(family, open_user_socket):
    websocket = await open_user_socket(family)

    await family.delete("/me")

    assert await wait_for_close_code(websocket) == 4401


async def test_delivery_resumes_with_a_resync_after_the_listen_connection_drops(
    parent, open_user_socket, drop_listen_connections, send_marker
):
    websocket = await open_user_socket(parent)

    await drop_listen_connections()
    first_event = await receive_event(websocket)
    await send_marker(parent)

    assert [first_event, await receive_event(websocket)] == [{"type": "resync"}, MARKER_MESSAGE]


async def test_missed_revocation_closes_the_socket_at_the_next_resync(
    parent, open_user_socket, drop_listen_connections, execute_owner_sql
):
    websocket = await open_user_socket(parent)

    await execute_owner_sql("DELETE FROM auth_sessions")
    await drop_listen_connections()

    assert await wait_for_close_code(websocket) == 4401


@pytest.mark.parametrize(
    ("message", "expected_code"),
    [('{"access_token": "invalid"}', 4401), ("{}", 1008), ("hello", 1008), (b"binary", 1008)],
)
async def test_invalid_first_message_closes_the_socket(open_socket, message, expected_code):
    websocket = await open_socket()

    await websocket.send(message)

    assert await wait_for_close_code(websocket) == expected_code


async def test_socket_that_never_authenticates_is_closed(open_socket, monkeypatch):
    monkeypatch.setattr(event_socket, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    websocket = await open_socket()

    assert await wait_for_close_code(websocket) == 1008
