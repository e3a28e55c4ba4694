"""One record of every kind for a child."""

from tests.support.children import put_child_photo
from tests.support.growth import create_growth_entry
from tests.support.invites import create_invite_code
from tests.support.memories import (
    create_album,
    create_comment,
    create_memory,
    create_photo_memory,
    like_memory,
)
from tests.support.record_book import create_answer, put_answer_photo
from tests.support.vaccinations import create_vaccine_dose

PARENTS_ONLY_TEXT = "Just between us"


async def create_family_records(child, *, parent, follower):
    """Return the ids of the records, under the names that the API's path parameters have."""
    album = await create_album(parent, child)
    memory = await create_photo_memory(parent, child, media_count=2, album_id=album["id"])
    await like_memory(follower, memory)
    comment = await create_comment(follower, memory)

    await create_memory(
        parent, child, story=PARENTS_ONLY_TEXT, visibility="parents", album_id=album["id"]
    )
    deleted_memory = await create_memory(parent, child, story=PARENTS_ONLY_TEXT)
    (await parent.delete(f"/memories/{deleted_memory['id']}")).raise_for_status()
    answer = await create_answer(parent, child, PARENTS_ONLY_TEXT)
    (await put_child_photo(parent, child)).raise_for_status()

    return {
        "child_id": child["id"],
        "membership_id": follower.membership_id,
        "code": await create_invite_code(parent, child),
        "album_id": album["id"],
        "memory_id": memory["id"],
        "deleted_memory_id": deleted_memory["id"],
        "media_id": memory["media"][0]["id"],
        "comment_id": comment["id"],
        "question_id": answer["question_id"],
        "photo_id": (await put_answer_photo(parent, child)).json()["photo"]["id"],
        "entry_id": (await create_growth_entry(parent, child))["id"],
        "dose_id": (await create_vaccine_dose(parent, child, name=PARENTS_ONLY_TEXT))["id"],
    }
