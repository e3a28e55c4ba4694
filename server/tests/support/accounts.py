import asyncio
import re

from tests.support.actors import ACTOR_PASSWORD, ApiClient

PHONE = "+447700900123"
MAX_PARALLEL_REQUEST_COUNT = 5


async def sign_up(client, **fields):
    defaults = {"email": "mum@example.com", "password": ACTOR_PASSWORD, "display_name": "Mum"}
    return await client.post("/auth/signup", json=defaults | fields)


async def sign_in(client, email, password=ACTOR_PASSWORD):
    return await client.post("/auth/login", json={"email": email, "password": password})


def create_session_client(app, session_response):
    return ApiClient(app, access_token=session_response.raise_for_status().json()["access_token"])


def read_latest_code(sender):
    """sender is the fake mailer or the fake SMS sender."""
    return re.search(r"\d{6}", sender.messages[-1].text).group()


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def repeat_request(request_count, send_request):
    """Send the requests in parallel, as someone guessing would."""
    semaphore = asyncio.Semaphore(MAX_PARALLEL_REQUEST_COUNT)

    async def send_limited_request():
        async with semaphore:
            return await send_request()

    return await asyncio.gather(*(send_limited_request() for _ in range(request_count)))
