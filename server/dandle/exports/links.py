"""Download links that are valid for one parent, one child and a limited time."""

from datetime import timedelta
from uuid import UUID

from dandle.clock import get_current_time
from dandle.config import Settings
from dandle.exports.schemas import ExportLink
from dandle.url_tokens import UrlTokenIssuer

LINK_LIFETIME = timedelta(minutes=10)


def build_archive_path(child_id: UUID) -> str:
    return f"/children/{child_id}/export/archive"


def create_export_link(settings: Settings, *, child_id: UUID, user_id: UUID) -> ExportLink:
    expires_at = get_current_time().replace(microsecond=0) + LINK_LIFETIME
    issuer = UrlTokenIssuer(settings, user_id=user_id, expiry_timestamp=int(expires_at.timestamp()))
    path = build_archive_path(child_id)
    return ExportLink(url=f"{path}?token={issuer.issue_token(path)}", expires_at=expires_at)
