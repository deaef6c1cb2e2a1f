import sys
import uuid
from collections.abc import Iterator
from contextlib import contextmanager

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, make_url, text

from couplet.database import create_database_engine
from dev.settings import SERVER_DIRECTORY, DevSettings


@contextmanager
def connect_to_cluster(database_url: str) -> Iterator[tuple[Connection, str]]:
    """Yield a connection to the `postgres` database and the quoted name of the URL's database."""
    url = make_url(database_url)
    engine = create_database_engine(url.set(database="postgres"))
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        yield connection, engine.dialect.identifier_preparer.quote(str(url.database))
    engine.dispose()


def create_database(database_url: str) -> None:
    """Create the database if it is absent, and apply the migrations."""
    with connect_to_cluster(database_url) as (connection, quoted_name):
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": make_url(database_url).database}):
            connection.execute(text(f"CREATE DATABASE {quoted_name}"))
    config = Config(toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url})
    command.upgrade(config, "head")


def drop_database(database_url: str) -> None:
    with connect_to_cluster(database_url) as (connection, quoted_name):
        connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))


@contextmanager
def create_temporary_database(name_prefix: str) -> Iterator[str]:
    """Yield the URL of a migrated database in the cluster of DATABASE_URL, and drop it afterwards."""
    url = make_url(DevSettings().database_url).set(database=f"{name_prefix}_{uuid.uuid4().hex}")
    database_url = url.render_as_string(hide_password=False)
    create_database(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)


if __name__ == "__main__":
    # The browser tests call this to remove their temporary database.
    drop_database(sys.argv[1])
