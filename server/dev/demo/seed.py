"""Creates the demo family through the API, dated relative to today."""

from datetime import date, timedelta
from uuid import uuid4

from httpx import ASGITransport, AsyncClient
from sqlalchemy import select, update

from dandle.app import create_app
from dandle.clock import get_current_time
from dandle.config import Settings
from dandle.users.models import User
from dev.demo.account import DemoAccount, create_account
from dev.demo.baby_book import ANSWERS, DOSES, GROWTH_ENTRIES
from dev.demo.logins import DEMO_LOGINS, DemoLogin
from dev.demo.media_files import encode_photo, encode_video, load_scene_image
from dev.demo.memories import (
    DAYS_UNTIL_DUE_DATE,
    PREGNANCY_MEMORIES,
    TODDLER_AGE_DAYS,
    TODDLER_MEMORIES,
    DemoMemory,
)
from dev.fake_push_service import FakePushService

AccountsByName = dict[str, DemoAccount]


def format_day(*, days_from_today: int) -> str:
    today: date = get_current_time().astimezone().date()
    return (today + timedelta(days=days_from_today)).isoformat()


def format_toddler_day(age_days: int) -> str:
    return format_day(days_from_today=age_days - TODDLER_AGE_DAYS)


def encode_scene(scene_name: str, *, is_video: bool = False) -> bytes:
    image = load_scene_image(scene_name)
    if is_video:
        return encode_video(image, duration_s=6, edge_px=640, frame_rate=15)
    return encode_photo(image)


async def add_member(accounts: AccountsByName, *, child_id: str, login: DemoLogin) -> None:
    mum, member = accounts["Mum"], accounts[login.display_name]
    invite = await mum.call_api("POST", "/invites", {"child_id": child_id, "role": login.role})
    await member.call_api("POST", f"/invites/{invite['code']}/accept")
    if login.can_add:
        child = await member.call_api("GET", f"/children/{child_id}")
        await mum.call_api("PATCH", f"/memberships/{child['membership_id']}", {"can_add": True})


async def add_memory(
    accounts: AccountsByName, memory: DemoMemory, *, child_id: str, album_id: str | None
) -> None:
    author = accounts[memory.author]
    memory_id = str(uuid4())
    media_type = "video" if memory.is_video else "photo"
    body = {
        "id": memory_id,
        "child_id": child_id,
        "type": media_type if memory.scenes else "note",
        "story": memory.story,
        "taken_on": format_day(days_from_today=-memory.days_ago),
        "album_id": album_id,
        "visibility": memory.visibility,
        "media_count": len(memory.scenes),
    }
    await author.call_api("POST", "/memories", body)
    for position, scene_name in enumerate(memory.scenes):
        fields = {"id": str(uuid4()), "position": position}
        file = encode_scene(scene_name, is_video=memory.is_video)
        await author.call_api("POST", f"/memories/{memory_id}/media", fields, file=file)
    for name in memory.likers:
        await accounts[name].call_api("PUT", f"/memories/{memory_id}/like")
    for name, text in memory.comments:
        await accounts[name].call_api("POST", f"/memories/{memory_id}/comments", {"body": text})


async def add_memories(
    accounts: AccountsByName, memories: tuple[DemoMemory, ...], *, child_id: str
) -> None:
    album_ids: dict[str | None, str] = {}
    for title in sorted({memory.album for memory in memories if memory.album}):
        album = await accounts["Mum"].call_api(
            "POST", f"/children/{child_id}/albums", {"title": title}
        )
        album_ids[title] = album["id"]
    for memory in reversed(memories):
        await add_memory(accounts, memory, child_id=child_id, album_id=album_ids.get(memory.album))


async def add_record_answers(parent: DemoAccount, *, child_id: str) -> None:
    for answer in ANSWERS:
        path = f"/children/{child_id}/record-answers/{answer.question_id}"
        body = {"text": answer.text, "answered_on": format_toddler_day(answer.age_days)}
        await parent.call_api("PUT", path, body)
        if answer.scene:
            await parent.call_api("PUT", f"{path}/photo", file=encode_scene(answer.scene))


async def add_growth_entries(parent: DemoAccount, *, child_id: str) -> None:
    for entry in GROWTH_ENTRIES:
        body = {
            "measured_on": format_toddler_day(entry.age_days),
            "weight_kg": entry.weight_kg,
            "height_cm": entry.height_cm,
        }
        await parent.call_api("POST", f"/children/{child_id}/growth-entries", body)


async def add_vaccine_doses(parent: DemoAccount, *, child_id: str) -> None:
    for dose in DOSES:
        body = {
            "name": dose.name,
            "due_on": format_toddler_day(dose.due_age_days),
            "given_on": format_toddler_day(dose.given_age_days) if dose.given_age_days else None,
            "remind_days_before": 3,
        }
        await parent.call_api("POST", f"/children/{child_id}/vaccine-doses", body)


async def add_toddler(accounts: AccountsByName) -> None:
    mum = accounts["Mum"]
    body = {
        "name": "Mia",
        "sex": "girl",
        "birth_date": format_toddler_day(0),
        "due_date": format_toddler_day(3),
    }
    child_id = (await mum.call_api("POST", "/children", body))["id"]
    await mum.call_api("PUT", f"/children/{child_id}/photo", file=encode_scene("smiling_baby"))
    for login in DEMO_LOGINS[1:]:
        await add_member(accounts, child_id=child_id, login=login)
    await add_memories(accounts, TODDLER_MEMORIES, child_id=child_id)
    await add_record_answers(mum, child_id=child_id)
    await add_growth_entries(mum, child_id=child_id)
    await add_vaccine_doses(mum, child_id=child_id)


async def add_pregnancy(accounts: AccountsByName) -> None:
    body = {"name": "Bean", "due_date": format_day(days_from_today=DAYS_UNTIL_DUE_DATE)}
    child_id = (await accounts["Mum"].call_api("POST", "/children", body))["id"]
    scan = encode_scene("ultrasound_scan")
    await accounts["Mum"].call_api("PUT", f"/children/{child_id}/photo", file=scan)
    for login in DEMO_LOGINS[1:]:
        if login.role != "friend":
            await add_member(accounts, child_id=child_id, login=login)
    await add_memories(accounts, PREGNANCY_MEMORIES, child_id=child_id)


async def seed_empty_database(settings: Settings) -> None:
    """Create the demo family, unless the database already has a user."""
    app = create_app(settings, mailer=None, sms_sender=None, push_service=FakePushService())
    async with (
        app.router.lifespan_context(app),
        app.state.database.open_privileged_session() as db,
        AsyncClient(transport=ASGITransport(app), base_url="http://localhost") as client,
    ):
        if await db.scalar(select(User.id).limit(1)):
            return
        print("Creating the demo family...", flush=True)
        accounts = {
            login.display_name: await create_account(client, login) for login in DEMO_LOGINS
        }
        await add_toddler(accounts)
        await add_pregnancy(accounts)
        await db.execute(update(User).values(email_confirmed=True))
