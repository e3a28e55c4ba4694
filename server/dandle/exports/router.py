from urllib.parse import quote
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from dandle.dependencies import AppDatabase, AppSettings, CurrentUser, UserDbSession
from dandle.exports import archive, links, service
from dandle.exports.records import Overview
from dandle.exports.schemas import ExportLink, ExportSummary
from dandle.media.dependencies import Storage
from dandle.memberships.access import require_parent
from dandle.url_tokens import verify_url_token

ZIP_MEDIA_TYPE = "application/zip"

router = APIRouter(tags=["exports"])


@router.get("/children/{child_id}/export")
async def get_export_summary(child_id: UUID, db: UserDbSession) -> ExportSummary:
    return await service.get_summary(db, child_id=child_id)


@router.post("/children/{child_id}/export")
async def create_export_link(
    child_id: UUID, db: UserDbSession, user: CurrentUser, settings: AppSettings
) -> ExportLink:
    await require_parent(db, child_id=child_id)
    return links.create_export_link(settings, child_id=child_id, user_id=user.id)


@router.get(
    "/children/{child_id}/export/archive",
    response_class=StreamingResponse,
    responses={200: {"description": "The ZIP archive", "content": {ZIP_MEDIA_TYPE: {}}}},
)
async def download_export(
    child_id: UUID, token: str, database: AppDatabase, settings: AppSettings, storage: Storage
) -> StreamingResponse:
    user_id = verify_url_token(settings, path=links.build_archive_path(child_id), token=token)
    async with database.open_user_session(user_id) as db:
        overview = await service.get_overview(db, child_id=child_id)
        memory_ids = await service.list_memory_ids(db, child_id=child_id)
    memories = archive.generate_memories(
        database, user_id=user_id, child_id=child_id, memory_ids=memory_ids
    )
    return StreamingResponse(
        archive.stream_archive(storage, overview, memories),
        media_type=ZIP_MEDIA_TYPE,
        headers=build_download_headers(overview),
    )


def build_download_headers(overview: Overview) -> dict[str, str]:
    file_name = f"{overview.child.name} - Dandle {overview.exported_at:%Y-%m-%d}.zip"
    return {
        "Content-Disposition": f"attachment; filename*=UTF-8''{quote(file_name, safe='')}",
        "Cache-Control": "no-store",
        # Stops nginx from copying the archive to its own disk.
        "X-Accel-Buffering": "no",
    }
