"""Readies PostgreSQL and Redis for a development run, or exits with one line that names the setting."""

import sys

from redis import Redis, RedisError
from sqlalchemy import delete
from sqlalchemy.exc import DBAPIError

from couplet.database import create_database_engine
from couplet.radar.archive.models import ArchiveDayRow
from dev.database import create_database
from dev.settings import DevSettings


def clear_archive_index(database_url: str) -> None:
    """The index of an earlier run may list the volumes of another mode."""
    engine = create_database_engine(database_url)
    with engine.begin() as connection:
        connection.execute(delete(ArchiveDayRow))
    engine.dispose()


def prepare_services(settings: DevSettings) -> None:
    if settings.weather_mode == "replay" and not (settings.samples_dir and settings.samples_dir.is_dir()):
        sys.exit("SAMPLES_DIR must name the directory of sample files to replay.")
    try:
        create_database(settings.database_url)
        clear_archive_index(settings.database_url)
    except DBAPIError as error:
        sys.exit(f"Cannot use PostgreSQL at DATABASE_URL: {str(error.orig).splitlines()[0]}")
    try:
        # Cached weather of an earlier run may come from another mode or another clock.
        redis = Redis.from_url(settings.redis_url, socket_connect_timeout=3)
        for key in redis.scan_iter("couplet:*", count=1000):
            redis.delete(key)
    except RedisError as error:
        sys.exit(f"Cannot use Redis at REDIS_URL: {error}")


if __name__ == "__main__":
    prepare_services(DevSettings())
