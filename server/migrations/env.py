import importlib
import os
import pkgutil

from alembic import context

import couplet
from couplet.database import Base, create_database_engine

# Importing each domain's `models` module registers its tables for autogenerate.
for module in pkgutil.walk_packages(couplet.__path__, "couplet."):
    if module.name.endswith(".models"):
        importlib.import_module(module.name)

engine = create_database_engine(context.config.attributes.get("database_url") or os.environ["DATABASE_URL"])
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
