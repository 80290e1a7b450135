import os
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from alembic.config import Config
from sqlalchemy import event, make_url, text

from rappo.core.database import create_database_engine

SERVER_URL = os.environ.get("DATABASE_URL", "postgresql:///postgres")


def build_database_url(database_name):
    return make_url(SERVER_URL).set(database=database_name).render_as_string(hide_password=False)


@contextmanager
def create_temporary_database():
    """Create an empty database, yield its URL and drop it."""
    database_name = f"rappo_test_{uuid4().hex}"
    engine = create_database_engine(build_database_url("postgres"))
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.execute(text(f"CREATE DATABASE {database_name}"))
        connection.execute(text(f"ALTER DATABASE {database_name} SET synchronous_commit = off"))
        try:
            yield build_database_url(database_name)
        finally:
            connection.execute(text(f"DROP DATABASE {database_name} WITH (FORCE)"))
    engine.dispose()


def create_alembic_config(database_url):
    project_file = Path(__file__).parents[2] / "pyproject.toml"
    return Config(toml_file=project_file, attributes={"database_url": database_url})


def execute_sql(app, statement, **parameters):
    """Run `statement` in a transaction of its own, and return its rows if it has any."""
    with app.extensions["database_engine"].begin() as connection:
        result = connection.execute(text(statement), parameters)
        return result.all() if result.returns_rows else None


def count_queries(app, function):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    engine = app.extensions["database_engine"]
    event.listen(engine, "before_cursor_execute", record_statement)
    try:
        function()
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)
