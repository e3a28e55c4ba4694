"""Creates and edits memories."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dandle.albums.models import Album
from dandle.errors import ConflictError, FieldError, ForbiddenError
from dandle.fields import apply_changes, reject_future_date
from dandle.idempotency import insert_if_absent, lock_row_in_scope
from dandle.memberships.access import require_can_add, require_parent
from dandle.memberships.models import Role
from dandle.memories.access import lock_editable_memory
from dandle.memories.models import Memory, MemoryType, UploadState, Visibility
from dandle.memories.schemas import MemoryCreate, MemoryUpdate
from dandle.memories.search_text import normalize_text
from dandle.memories.upload_state import reconcile_with_media_items
from dandle.notifications.live_updates import publish_memory_change

# A phone that has just changed time zone can be a day ahead of the user's stored time_zone.
FUTURE_DATE_TOLERANCE = timedelta(days=1)


class AlbumUnavailableError(ForbiddenError):
    code = "album_unavailable"


class StoryChangedError(ConflictError):
    code = "story_changed"


def validate_media_count(payload: MemoryCreate) -> None:
    if payload.type == MemoryType.NOTE and payload.media_count > 0:
        raise FieldError("media_count", "media_count must be 0 for a note")
    if payload.type != MemoryType.NOTE and payload.media_count == 0:
        raise FieldError("media_count", f"media_count must be at least 1 for a {payload.type}")


def validate_story(memory: Memory | MemoryCreate) -> None:
    if memory.type == MemoryType.NOTE and not memory.story:
        raise FieldError("story", "story must not be empty for a note")


def validate_taken_on(taken_on: date | None, *, today: date) -> None:
    reject_future_date("taken_on", taken_on, today=today + FUTURE_DATE_TOLERANCE)


async def require_album(db: AsyncSession, *, album_id: UUID, child_id: UUID) -> None:
    if not await db.scalar(select(Album.id).filter_by(id=album_id, child_id=child_id)):
        raise AlbumUnavailableError(
            f"album_id={album_id} is not a visible album of child_id={child_id}"
        )


async def insert_memory(
    db: AsyncSession, *, payload: MemoryCreate, author_id: UUID, today: date
) -> None:
    membership = await require_can_add(db, child_id=payload.child_id)
    if payload.album_id is not None:
        await require_album(db, album_id=payload.album_id, child_id=payload.child_id)
    await insert_if_absent(
        db,
        Memory,
        **payload.model_dump(exclude={"taken_on", "visibility"}),
        taken_on=payload.taken_on or today,
        visibility=payload.visibility if membership.role == Role.PARENT else Visibility.ALL,
        normalized_story=normalize_text(payload.story),
        author_id=author_id,
        upload_state=UploadState.PENDING,
    )


async def create_memory(
    db: AsyncSession, *, payload: MemoryCreate, author_id: UUID, today: date
) -> None:
    """A repeated call can only lower the media_count of a memory that is not ready.

    An upload queue can repeat the call days later, when replacing values would undo later edits.
    """
    validate_media_count(payload)
    validate_story(payload)
    validate_taken_on(payload.taken_on, today=today)
    if await db.get(Memory, payload.id) is None:
        await insert_memory(db, payload=payload, author_id=author_id, today=today)

    # child_id is not part of the scope, because the memory can have moved since the first call.
    memory = await lock_row_in_scope(db, Memory, payload.id, author_id=author_id)
    if memory.upload_state != UploadState.READY:
        if payload.media_count < memory.media_count:
            await require_can_add(db, child_id=memory.child_id)
        expected_count = min(payload.media_count, memory.media_count)
        await reconcile_with_media_items(db, memory=memory, expected_count=expected_count)


def require_expected_story(memory: Memory, changes: MemoryUpdate) -> None:
    if changes.story is None or changes.expected_story is None:
        return
    # Replacing an empty story loses nothing, and neither does a repeat of this request.
    if memory.story not in ("", changes.expected_story, changes.story):
        raise StoryChangedError(f"the story of memory_id={memory.id} is not expected_story")


async def update_memory(
    db: AsyncSession, *, memory_id: UUID, changes: MemoryUpdate, today: date
) -> None:
    memory = await lock_editable_memory(db, memory_id=memory_id)
    require_expected_story(memory, changes)
    if memory.upload_state != UploadState.READY:
        # A lower media_count can publish the memory.
        await require_can_add(db, child_id=memory.child_id)
    if changes.taken_on not in (None, memory.taken_on):
        validate_taken_on(changes.taken_on, today=today)
    is_moved = changes.child_id not in (None, memory.child_id)
    if is_moved or changes.visibility not in (None, memory.visibility):
        await require_parent(db, child_id=memory.child_id)
        # Reaches the members who are about to lose access.
        await publish_memory_change(db, memory_id=memory_id)
    if is_moved:
        await require_parent(db, child_id=changes.child_id)
        memory.child_id = changes.child_id
        memory.album_id = None
    if changes.album_id is not None and changes.album_id != memory.album_id:
        await require_album(db, album_id=changes.album_id, child_id=memory.child_id)

    apply_changes(memory, changes)
    validate_story(memory)
    memory.normalized_story = normalize_text(memory.story)
    await reconcile_with_media_items(db, memory=memory, expected_count=changes.media_count)
