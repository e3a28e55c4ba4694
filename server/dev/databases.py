"""Creates and drops databases in the cluster that DATABASE_URL names."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from dandle.migrations.runner import migrate_database
from dev.settings import DevSettings

MAINTENANCE_DATABASE_NAME = "postgres"


def get_database_name(database_url: str) -> str:
    database_name = make_url(database_url).database
    if not database_name:
        raise ValueError("DATABASE_URL must end with a database name")
    return database_name


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def connect_to_cluster(database_url: str) -> psycopg.Connection:
    """Raise psycopg.OperationalError if the cluster is unreachable."""
    maintenance_url = replace_database_name(database_url, MAINTENANCE_DATABASE_NAME)
    return psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5)


def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_cluster(database_url) as connection:
        if connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount == 0:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_cluster(database_url) as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(name)))


@contextmanager
def create_temporary_database(name_prefix: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database with a unique name, and drop it afterwards."""
    database_name = f"{name_prefix}_{uuid4().hex[:12]}"
    database_url = replace_database_name(DevSettings().database_url, database_name)
    create_database_if_missing(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)
