"""Download links that are valid for one parent, one child and a limited time."""

import hashlib
from datetime import timedelta
from uuid import UUID

from itsdangerous import BadSignature, TimestampSigner

from dandle.clock import get_current_time
from dandle.config import Settings
from dandle.errors import ForbiddenError
from dandle.exports.schemas import ExportLink

LINK_LIFETIME = timedelta(minutes=10)


def create_signer(settings: Settings, child_id: UUID) -> TimestampSigner:
    return TimestampSigner(
        settings.secret_key.get_secret_value(),
        salt=f"export-{child_id}",
        digest_method=hashlib.sha256,
    )


def create_export_link(settings: Settings, *, child_id: UUID, user_id: UUID) -> ExportLink:
    token = create_signer(settings, child_id).sign(user_id.hex).decode()
    return ExportLink(
        url=f"/children/{child_id}/export/archive?token={token}",
        expires_at=get_current_time() + LINK_LIFETIME,
    )


def verify_export_token(settings: Settings, *, child_id: UUID, token: str) -> UUID:
    """Return the id of the user for whom `token` was signed."""
    try:
        user_id = create_signer(settings, child_id).unsign(token, max_age=LINK_LIFETIME.seconds)
    except BadSignature as error:
        raise ForbiddenError(f"token is expired or invalid for child_id={child_id}") from error
    return UUID(user_id.decode())
