"""Reads one memory with everything that its screen shows."""

from uuid import UUID

from sqlalchemy import bindparam, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from dandle.albums.models import Album
from dandle.database import CALLER_ID
from dandle.errors import ForbiddenError
from dandle.likes.models import Like
from dandle.media.models import MediaItem
from dandle.media.serialization import MEDIA_ITEM_ORDER, build_media_item_read
from dandle.media.signing import MediaUrlSigner
from dandle.memories.access import IS_CALLER_PARENT
from dandle.memories.authors import build_membership_check, select_author
from dandle.memories.models import Memory
from dandle.memories.schemas import MemoryRead
from dandle.memories.tiles import SELECT_TILES, build_tile_fields
from dandle.users.models import User

LIKER_NAME_COUNT = 3

SELECT_LIKER_NAMES = (
    select(User.display_name)
    .join(Like)
    .where(Like.memory_id == Memory.id, Like.user_id != CALLER_ID)
    .where(build_membership_check(Like.user_id))
    .order_by(Like.created_at.desc())
    .limit(LIKER_NAME_COUNT)
)
SELECT_DETAIL = SELECT_TILES.add_columns(
    Memory.story,
    Memory.upload_state,
    Memory.updated_at,
    Memory.author_id,
    select_author(Memory.author_id),
    select(Album.title).where(Album.id == Memory.album_id).label("album_title"),
    or_(IS_CALLER_PARENT, Memory.author_id.is_not_distinct_from(CALLER_ID)).label("can_edit"),
    exists().where(Like.memory_id == Memory.id, Like.user_id == CALLER_ID).label("is_liked"),
    func.array(SELECT_LIKER_NAMES.scalar_subquery()).label("liker_names"),
).where(Memory.id == bindparam("memory_id"), Memory.deleted_at.is_(None))
SELECT_MEDIA_ITEMS = (
    select(MediaItem)
    .where(MediaItem.memory_id == bindparam("memory_id"))
    .order_by(*MEDIA_ITEM_ORDER)
)


async def get_memory(db: AsyncSession, *, memory_id: UUID, signer: MediaUrlSigner) -> MemoryRead:
    row = (await db.execute(SELECT_DETAIL, {"memory_id": memory_id})).first()
    if row is None:
        raise ForbiddenError(f"memory_id={memory_id} is not visible to the caller")
    media_items = await db.scalars(SELECT_MEDIA_ITEMS, {"memory_id": memory_id})
    return MemoryRead(
        **build_tile_fields(row, signer),
        media=[build_media_item_read(media_item, signer) for media_item in media_items],
    )
