"""Signed-in API clients, created directly in the database to avoid the cost of bcrypt."""

from uuid import UUID, uuid4

import httpx
from passlib.hash import bcrypt_sha256
from sqlalchemy import text

from dandle.auth.sessions import create_session
from dandle.memberships.models import Membership
from dandle.users.models import User

MIN_BCRYPT_ROUNDS = 4
ACTOR_PASSWORD = "correct horse battery"
ACTOR_PASSWORD_HASH = bcrypt_sha256.using(rounds=MIN_BCRYPT_ROUNDS).hash(ACTOR_PASSWORD)


class ApiClient(httpx.AsyncClient):
    """Calls the application in-process."""

    def __init__(self, app, *, access_token=None, client_address="127.0.0.1"):
        super().__init__(
            transport=httpx.ASGITransport(app, client=(client_address, 50000)),
            base_url="http://dandle.test",
            headers={"Authorization": f"Bearer {access_token}"} if access_token else None,
        )
        self.app = app
        self.access_token = access_token


class Actor(ApiClient):
    """id and membership_id are strings, as in the API's responses."""

    def __init__(self, app, *, user, access_token):
        super().__init__(app, access_token=access_token)
        self.database = app.state.database
        self.id = str(user.id)
        self.display_name = user.display_name
        self.email = user.email
        self.phone = user.phone
        self.membership_id = None

    async def execute_sql(self, statement, **parameters):
        """Run and commit one statement as the restricted role, with this actor's user id."""
        async with self.database.open_user_session(UUID(self.id)) as db:
            return await db.execute(text(statement), parameters)

    async def join_child(self, child, *, role, can_add=False, status="active"):
        membership = Membership(
            child_id=UUID(child["id"]),
            user_id=UUID(self.id),
            role=role,
            can_add=can_add or role == "parent",
            status=status,
        )
        async with self.database.open_privileged_session() as db:
            db.add(membership)
        self.membership_id = str(membership.id)

    async def start_second_session(self):
        async with self.database.open_privileged_session() as db:
            access_token = await create_session(db, self.app.state.settings, user_id=UUID(self.id))
        return ApiClient(self.app, access_token=access_token)


async def create_actor(app, display_name, **user_fields):
    defaults = {
        "email": f"{uuid4().hex}@example.com",
        "email_confirmed": True,
        "password_hash": ACTOR_PASSWORD_HASH,
    }
    user = User(display_name=display_name, **(defaults | user_fields))
    async with app.state.database.open_privileged_session() as db:
        db.add(user)
        await db.flush()
        access_token = await create_session(db, app.state.settings, user_id=user.id)
    return Actor(app, user=user, access_token=access_token)
