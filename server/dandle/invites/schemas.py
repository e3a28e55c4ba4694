from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BaseModel

from dandle.config import Settings
from dandle.idempotency import CreateModel
from dandle.invites.codes import normalize_invite_code
from dandle.invites.models import Invite, InviteState
from dandle.memberships.models import Role

InviteCode = Annotated[str, AfterValidator(normalize_invite_code)]


class InviteCreate(CreateModel):
    child_id: UUID
    role: Role


class InviteRead(BaseModel):
    id: UUID
    child_id: UUID
    code: str
    url: str
    role: Role
    state: InviteState
    expires_at: datetime


class InvitePreview(BaseModel):
    child_name: str
    inviter_display_name: str
    role: Role
    expires_at: datetime


def build_invite_read(invite: Invite, settings: Settings) -> InviteRead:
    return InviteRead(
        id=invite.id,
        child_id=invite.child_id,
        code=invite.code,
        url=f"{str(settings.public_url).rstrip('/')}/invite/{invite.code}",
        role=invite.role,
        state=invite.state,
        expires_at=invite.expires_at,
    )
