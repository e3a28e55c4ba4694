from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dandle.clock import get_current_time
from dandle.database import Base, CreatedAt, UuidPrimaryKey


class AuthSession(Base):
    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[CreatedAt]
    last_used_at: Mapped[datetime] = mapped_column(default=get_current_time)


class CodePurpose(StrEnum):
    PHONE_SIGN_IN = "phone_sign_in"
    EMAIL_CONFIRMATION = "email_confirmation"
    PASSWORD_RESET = "password_reset"
    NEW_CREDENTIALS = "new_credentials"


class VerificationCode(Base):
    __tablename__ = "verification_codes"

    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    recipient_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
