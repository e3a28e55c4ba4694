from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from dandle.database import Base, CreatedAt, UuidPrimaryKey


class UnitSystem(StrEnum):
    METRIC = "metric"
    IMPERIAL = "imperial"


class User(Base):
    """A user session can select only id and display_name; the rest needs a privileged one."""

    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    display_name: Mapped[str]
    needs_display_name: Mapped[bool] = mapped_column(default=False)
    email: Mapped[str | None] = mapped_column(unique=True)
    email_confirmed: Mapped[bool] = mapped_column(default=False)
    phone: Mapped[str | None] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    time_zone: Mapped[str] = mapped_column(default="UTC")
    unit_system: Mapped[UnitSystem] = mapped_column(default=UnitSystem.METRIC)
    push_token: Mapped[str | None]
    notify_new_memory: Mapped[bool] = mapped_column(default=True)
    notify_social: Mapped[bool] = mapped_column(default=True)
    notify_vaccine: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[CreatedAt]

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None
