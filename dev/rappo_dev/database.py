"""Creates or drops the database at `DATABASE_URL`."""

import os

import click
from alembic import command
from alembic.config import Config
from redis import Redis
from sqlalchemy import Connection, make_url, text

from rappo.core.database import create_database_engine

DATABASE_URL = make_url(os.environ["DATABASE_URL"])

cli = click.Group()


def connect_to_server() -> Connection:
    server_url = DATABASE_URL.set(database="postgres").render_as_string(hide_password=False)
    connection = create_database_engine(server_url).connect()
    return connection.execution_options(isolation_level="AUTOCOMMIT")


@cli.command("create")
def create_database() -> None:
    """Create the database if it is absent, and migrate it."""
    with connect_to_server() as connection:
        if DATABASE_URL.database not in connection.scalars(text("SELECT datname FROM pg_database")):
            connection.execute(text(f'CREATE DATABASE "{DATABASE_URL.database}"'))
    command.upgrade(Config(toml_file="pyproject.toml"), "head")


@cli.command("drop")
def drop_database() -> None:
    """Drop the database, and delete the Redis keys of `REDIS_NAMESPACE`."""
    with connect_to_server() as connection:
        connection.execute(text(f'DROP DATABASE "{DATABASE_URL.database}" WITH (FORCE)'))
    redis = Redis.from_url(os.environ["REDIS_URL"])
    for key in redis.scan_iter(f"{os.environ['REDIS_NAMESPACE']}:*"):
        redis.delete(key)


if __name__ == "__main__":
    cli()
