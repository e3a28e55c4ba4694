"""Creates memories and albums through the API."""

from uuid import uuid4

from tests.support.image_files import build_jpeg


def build_memory_payload(child, **fields):
    defaults = {
        "id": str(uuid4()),
        "child_id": child["id"],
        "type": "photo" if fields.get("media_count") else "note",
        "story": "First steps",
        "taken_on": "2024-05-10",
        "visibility": "all",
    }
    return defaults | fields


async def create_memory(actor, child, **fields):
    """Create a note that all members can see or, given media_count, a pending photo memory."""
    response = await actor.post("/memories", json=build_memory_payload(child, **fields))
    return response.raise_for_status().json()


async def upload_media(actor, memory, content=None, *, media_id=None, position=0):
    """Return the response. The file's name and content type always declare a JPEG image."""
    return await actor.post(
        f"/memories/{memory['id']}/media",
        data={"id": media_id or str(uuid4()), "position": position},
        files={"file": ("photo.jpg", build_jpeg() if content is None else content, "image/jpeg")},
    )


async def get_memory(actor, memory):
    return (await actor.get(f"/memories/{memory['id']}")).raise_for_status().json()


async def create_photo_memory(actor, child, *, media_count=1, **fields):
    memory = await create_memory(actor, child, media_count=media_count, **fields)
    for position in range(media_count):
        (await upload_media(actor, memory, position=position)).raise_for_status()
    return await get_memory(actor, memory)


async def create_album(actor, child, title="Days out"):
    response = await actor.post(f"/children/{child['id']}/albums", json={"title": title})
    return response.raise_for_status().json()


async def patch_memory(actor, memory, **changes):
    return await actor.patch(f"/memories/{memory['id']}", json=changes)


async def set_visibility(actor, memory, visibility):
    (await patch_memory(actor, memory, visibility=visibility)).raise_for_status()


async def move_memory(actor, memory, child, **changes):
    response = await patch_memory(actor, memory, child_id=child["id"], **changes)
    return response.raise_for_status().json()


async def like_memory(actor, memory):
    (await actor.put(f"/memories/{memory['id']}/like")).raise_for_status()


async def create_comment(actor, memory, body="Lovely"):
    response = await actor.post(f"/memories/{memory['id']}/comments", json={"body": body})
    return response.raise_for_status().json()
