from sqlalchemy import create_engine, make_url, text

from ortak.database import CHARSET, COLLATION


def create_database(database_url: str, *, reset: bool = False) -> None:
    """Create the database that `database_url` names, dropping an existing one first if `reset` is set."""
    url = make_url(database_url)
    engine = create_engine(url.set(database=""), connect_args={"connect_timeout": 5})
    name = engine.dialect.identifier_preparer.quote_identifier(url.database)
    with engine.connect() as connection:
        if reset:
            connection.execute(text(f"DROP DATABASE IF EXISTS {name}"))
        connection.execute(text(f"CREATE DATABASE IF NOT EXISTS {name} CHARACTER SET {CHARSET} COLLATE {COLLATION}"))
    engine.dispose()
