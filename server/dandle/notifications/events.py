from typing import Literal
from uuid import UUID

from pydantic import BaseModel, ConfigDict

SharedResource = Literal["child", "membership", "album"]
ParentResource = Literal["record_answer", "growth_entry", "vaccine_dose"]
ChildResource = Literal[SharedResource, ParentResource]


class PushEvent(BaseModel):
    """Tells an open app what to refetch.

    An event carries ids only, so all content still reaches the app through row-level security.
    `resync` means that events may have been missed. `session_revocation` is consumed by the
    WebSocket handler and never reaches the app.
    """

    model_config = ConfigDict(frozen=True)

    type: Literal["notification", "memory", "resync", "session_revocation", ChildResource]
    child_id: UUID | None = None
    memory_id: UUID | None = None
