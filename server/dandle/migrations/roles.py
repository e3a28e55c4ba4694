"""The restricted role, whose name depends on the database's owner."""

from alembic import op
from sqlalchemy import text

from dandle.database import RESTRICTED_ROLE_SQL


def get_restricted_role() -> str:
    """Return the role's name as a quoted identifier."""
    return str(op.get_bind().scalar(text(f"SELECT quote_ident({RESTRICTED_ROLE_SQL})")))


def grant_to_restricted_role(privileges: str) -> None:
    """privileges is the text between GRANT and TO, such as "SELECT, UPDATE (title) ON albums"."""
    op.execute(f"GRANT {privileges} TO {get_restricted_role()}")
