from uuid import UUID

from fastapi import APIRouter

from dandle.comments import service
from dandle.comments.schemas import CommentCreate, CommentRead
from dandle.dependencies import CurrentUser, UserDbSession
from dandle.pagination import Page, PageQuery

router = APIRouter(tags=["comments"])


@router.get("/memories/{memory_id}/comments")
async def list_comments(memory_id: UUID, db: UserDbSession, page: PageQuery) -> Page[CommentRead]:
    """Oldest first."""
    return await service.list_comments(db, memory_id=memory_id, page=page)


@router.post("/memories/{memory_id}/comments", status_code=201)
async def create_comment(
    memory_id: UUID, payload: CommentCreate, db: UserDbSession, user: CurrentUser
) -> CommentRead:
    return await service.create_comment(db, memory_id=memory_id, payload=payload, user_id=user.id)


@router.delete("/comments/{comment_id}", status_code=204)
async def delete_comment(comment_id: UUID, db: UserDbSession) -> None:
    """For the comment's author or a parent."""
    await service.delete_comment(db, comment_id=comment_id)
