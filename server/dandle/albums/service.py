from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dandle.albums.models import Album
from dandle.albums.schemas import AlbumCreate, AlbumRead, AlbumUpdate
from dandle.errors import FieldError, ForbiddenError
from dandle.fields import apply_changes
from dandle.idempotency import upsert_row
from dandle.media.serialization import build_cover_media, select_cover
from dandle.media.signing import MediaUrlSigner
from dandle.memberships.access import require_member, require_parent
from dandle.memories.models import IS_PUBLISHED, NEWEST_FIRST, Memory
from dandle.notifications.live_updates import publish_child_change

IS_IN_ALBUM = and_(Memory.child_id == Album.child_id, Memory.album_id == Album.id, IS_PUBLISHED)
IS_COVER_CANDIDATE = and_(IS_IN_ALBUM, Memory.media_count > 0)
IS_CHOSEN_COVER = and_(IS_COVER_CANDIDATE, Memory.id == Album.cover_memory_id)

SELECT_COVER = select(select_cover(Memory.id))
CHOSEN_COVER = SELECT_COVER.where(IS_CHOSEN_COVER)
NEWEST_COVER = SELECT_COVER.where(IS_COVER_CANDIDATE).order_by(*NEWEST_FIRST.order).limit(1)

SELECT_ALBUMS = select(
    Album.id,
    Album.child_id,
    Album.title,
    Album.created_at,
    select(Memory.id).where(IS_CHOSEN_COVER).label("cover_memory_id"),
    select(func.count()).select_from(Memory).where(IS_IN_ALBUM).label("memory_count"),
    func.coalesce(CHOSEN_COVER.scalar_subquery(), NEWEST_COVER.scalar_subquery()).label("cover"),
).order_by(Album.created_at.desc(), Album.id)


async def find_albums(
    db: AsyncSession, *, condition: ColumnElement[bool], signer: MediaUrlSigner
) -> list[AlbumRead]:
    return [
        AlbumRead(**row._asdict(), cover_media=build_cover_media(row.cover, signer))
        for row in await db.execute(SELECT_ALBUMS.where(condition))
    ]


async def list_albums(
    db: AsyncSession, *, child_id: UUID, signer: MediaUrlSigner
) -> list[AlbumRead]:
    await require_member(db, child_id=child_id)
    return await find_albums(db, condition=Album.child_id == child_id, signer=signer)


async def get_album(db: AsyncSession, *, album_id: UUID, signer: MediaUrlSigner) -> AlbumRead:
    albums = await find_albums(db, condition=Album.id == album_id, signer=signer)
    if not albums:
        raise ForbiddenError(f"album_id={album_id} is not visible to the caller")
    return albums[0]


async def lock_album(db: AsyncSession, *, album_id: UUID) -> Album:
    """A locking SELECT applies the update policy, which admits parents only."""
    album = await db.get(Album, album_id, with_for_update={"key_share": True})
    if album is None:
        raise ForbiddenError(f"album_id={album_id} is not editable by the caller")
    return album


async def create_album(db: AsyncSession, *, child_id: UUID, payload: AlbumCreate) -> Album:
    await require_parent(db, child_id=child_id)
    album = await upsert_row(db, Album, payload, child_id=child_id)
    await publish_child_change(db, child_id=child_id, resource="album")
    return album


async def validate_cover(db: AsyncSession, *, album_id: UUID, memory_id: UUID) -> None:
    statement = select(Memory.id).where(
        IS_COVER_CANDIDATE, Album.id == album_id, Memory.id == memory_id
    )
    if await db.scalar(statement) is None:
        raise FieldError(
            "cover_memory_id", "cover_memory_id must be a photo or video memory in this album"
        )


async def update_album(db: AsyncSession, *, album_id: UUID, changes: AlbumUpdate) -> None:
    album = await lock_album(db, album_id=album_id)
    if changes.cover_memory_id is not None:
        await validate_cover(db, album_id=album_id, memory_id=changes.cover_memory_id)
    apply_changes(album, changes)
    await publish_child_change(db, child_id=album.child_id, resource="album")


async def delete_album(db: AsyncSession, *, album_id: UUID) -> None:
    """The album's memories stay; the foreign key clears their album_id."""
    album = await lock_album(db, album_id=album_id)
    await db.delete(album)
    await publish_child_change(db, child_id=album.child_id, resource="album")
