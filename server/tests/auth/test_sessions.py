import jwt
import pytest

from tests.support.actors import ApiClient
from tests.support.responses import get_error


@pytest.mark.parametrize("access_token", [None, "not-a-token"])
async def test_request_without_a_valid_token_is_refused(app, access_token):
    response = await ApiClient(app, access_token=access_token).get("/me")

    assert get_error(response) == (401, "unauthenticated")


async def test_token_signed_with_another_key_is_refused(app, parent):
    claims = jwt.decode(parent.access_token, options={"verify_signature": False})
    access_token = jwt.encode(claims, jwt.Key.load("k" * 32, "HS256"), "HS256")

    response = await ApiClient(app, access_token=access_token).get("/me")

    assert response.status_code == 401


async def test_sign_out_revokes_the_session(parent):
    await parent.post("/auth/logout")

    response = await parent.get("/me")

    assert response.status_code == 401


async def test_sign_out_keeps_other_sessions(parent):
    other_session = await parent.start_second_session()

    await parent.post("/auth/logout")

    assert (await other_session.get("/me")).status_code == 200


async def test_sign_out_makes_open_sockets_check_their_session(parent, push_service):
    await parent.post("/auth/logout")

    assert [sent.event.type for sent in push_service.sent_events] == ["session_revocation"]


async def test_session_expires_after_90_days_without_use(parent, advance_clock):
    advance_clock(days=90, minutes=1)

    response = await parent.get("/me")

    assert response.status_code == 401


async def test_use_extends_the_session(parent, advance_clock):
    advance_clock(days=89)
    await parent.get("/me")
    advance_clock(days=89)

    response = await parent.get("/me")

    assert response.status_code == 200
