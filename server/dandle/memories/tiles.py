"""The query behind every grid of memories."""

from typing import Any

from sqlalchemy import case, func, select

from dandle.comments.models import Comment
from dandle.database import AnyRow
from dandle.likes.models import Like
from dandle.media.serialization import build_cover_media, select_cover
from dandle.media.signing import MediaUrlSigner
from dandle.memories.models import Memory, MemoryType

STORY_EXCERPT_LENGTH = 160

# PostgreSQL evaluates the subqueries after ORDER BY and LIMIT, so only for the rows of a page.
SELECT_TILES = select(
    Memory.id,
    Memory.child_id,
    Memory.type,
    Memory.taken_on,
    Memory.created_at,
    Memory.visibility,
    Memory.album_id,
    Memory.media_count,
    case((Memory.type == MemoryType.NOTE, func.left(Memory.story, STORY_EXCERPT_LENGTH))).label(
        "story_excerpt"
    ),
    select(func.count()).where(Like.memory_id == Memory.id).label("like_count"),
    select(func.count()).where(Comment.memory_id == Memory.id).label("comment_count"),
    select_cover(Memory.id),
)


def build_tile_fields(row: AnyRow, signer: MediaUrlSigner) -> dict[str, Any]:
    """Return the response fields for a row of SELECT_TILES, added columns included."""
    return {**row._asdict(), "cover_media": build_cover_media(row.cover, signer)}
