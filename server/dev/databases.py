"""Creates and drops databases, for which Django's ORM has no API outside its test runner."""

from typing import Any

import psycopg
from django.db import connection
from psycopg import sql


def connect_to_server() -> psycopg.Connection[Any]:
    """Connect to the maintenance database of the server in DATABASE_URL."""
    parameters = {**connection.get_connection_params(), "dbname": "postgres"}
    return psycopg.connect(**parameters, autocommit=True)


def create_database(name: str) -> None:
    """Create the database unless it exists."""
    with connect_to_server() as server:
        if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            server.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(name: str) -> None:
    with connect_to_server() as server:
        server.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(sql.Identifier(name)))
