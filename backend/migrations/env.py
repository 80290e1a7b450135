"""Runs the migrations on the database given by `DATABASE_URL`."""

import os

from alembic import context

import rappo.app  # noqa: F401  (imports every model)
from rappo.core.database import Base, create_database_engine

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_database_engine(database_url)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
