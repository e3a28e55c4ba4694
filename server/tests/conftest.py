"""Each test gets an empty database, an empty media directory, new fakes and named actors."""

from contextlib import contextmanager
from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import event, text

from dandle.app import create_api, create_app
from dandle.auth.passwords import password_context
from dandle.clock import get_current_time
from dandle.config import Settings
from dandle.database import Base
from dev.databases import create_temporary_database
from dev.fake_mailer import FakeMailer
from dev.fake_push_service import FakePushService
from dev.fake_sms import FakeSmsSender
from tests.support import actors
from tests.support.children import create_child


@pytest.fixture(scope="session", autouse=True)
def use_minimum_bcrypt_cost():
    password_context.update(bcrypt_sha256__rounds=actors.MIN_BCRYPT_ROUNDS)


@pytest.fixture
def advance_clock(time_machine):
    """`advance_clock(days=7)` takes the arguments of timedelta."""
    return lambda **duration: time_machine.move_to(get_current_time() + timedelta(**duration))


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("dandle_test") as url:
        yield url


@pytest.fixture
def settings(database_url, tmp_path):
    media_directory = tmp_path / "media"
    media_directory.mkdir()
    return Settings(
        database_url=database_url,
        secret_key="test-only-secret-key-0123456789abcdef",
        media_directory=media_directory,
        public_url="https://dandle.test",
        smtp_url=None,
        mail_from=None,
        sms_gateway_url=None,
    )


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def sms_sender():
    return FakeSmsSender()


@pytest.fixture
def push_service():
    return FakePushService()


@pytest.fixture(scope="session")
def shared_api():
    """FastAPI takes 0.3 s to prepare the routes of a new app, so tests replace only its state."""
    return create_api()


@pytest.fixture
async def app(shared_api, settings, mailer, sms_sender, push_service):
    app = shared_api
    app.state = create_app(
        settings, mailer=mailer, sms_sender=sms_sender, push_service=push_service
    ).state
    async with app.router.lifespan_context(app):
        await delete_all_rows(app.state.database)
        yield app


async def delete_all_rows(database):
    # Children go first because the cascade's triggers queue files in another table.
    table_names = ["children", *Base.metadata.tables]
    async with database.open_privileged_session() as db:
        await db.execute(text("; ".join(f"DELETE FROM {name}" for name in table_names)))


@pytest.fixture
def database(app):
    return app.state.database


@pytest.fixture
def execute_owner_sql(database):
    """Run and commit one statement as the database's owner, without row-level security."""

    async def execute_statement(statement, **parameters):
        async with database.open_privileged_session() as db:
            return await db.execute(text(statement), parameters)

    return execute_statement


@pytest.fixture
def record_queries(database):
    """`with record_queries() as statements` collects the SQL that the block sends."""

    @contextmanager
    def record_statements():
        statements = []

        def append_statement(statement, **_):
            statements.append(statement)

        engine = database.engine.sync_engine
        event.listen(engine, "before_cursor_execute", append_statement, named=True)
        yield statements
        event.remove(engine, "before_cursor_execute", append_statement)

    return record_statements


@pytest.fixture
def create_actor(app):
    return partial(actors.create_actor, app)


@pytest.fixture
def create_member(create_actor, child):
    async def create_joined_actor(display_name, **membership_fields):
        actor = await create_actor(display_name)
        await actor.join_child(child, **membership_fields)
        return actor

    return create_joined_actor


@pytest.fixture
def anonymous(app):
    return actors.ApiClient(app)


@pytest.fixture
async def parent(create_actor):
    return await create_actor("Mum")


@pytest.fixture
async def child(parent):
    """Mia, a girl born on 2024-01-15, as the API returns her to parent, who created her."""
    child = await create_child(parent)
    parent.membership_id = child["membership_id"]
    return child


@pytest.fixture
async def co_parent(create_member):
    return await create_member("Dad", role="parent")


@pytest.fixture
async def family(create_member):
    return await create_member("Grandma", role="family")


@pytest.fixture
async def friend(create_member):
    return await create_member("Alex", role="friend")


@pytest.fixture
async def contributor(create_member):
    """A follower who can add memories."""
    return await create_member("Aunt", role="family", can_add=True)


@pytest.fixture
async def removed_member(create_member):
    return await create_member("Sam", role="family", can_add=True, status="removed")


@pytest.fixture
async def stranger(create_actor):
    return await create_actor("Stranger")
