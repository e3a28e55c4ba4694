from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy import NullPool, create_engine

import dandle
from dandle.config import DatabaseSettings
from dandle.database import Base, build_engine_url

for models_path in Path(dandle.__file__).parent.glob("*/models.py"):
    import_module(f"dandle.{models_path.parent.name}.models")

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(build_engine_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
