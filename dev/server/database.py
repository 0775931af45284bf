"""Sets up the development database at DATABASE_URL. Takes one of COMMANDS."""

import sys
from collections.abc import Callable

import django
import psycopg
from django.conf import settings
from django.contrib.auth import get_user_model
from django.core.management import call_command
from django.db import connection
from psycopg import sql

# Exists from the start of seeding to its end, so that an interrupted seed is run again.
SEED_MARKER_TABLE = "dev_seed_pending"


def run_database_statement(statement: sql.SQL) -> None:
    """Runs CREATE or DROP DATABASE, which need a connection to another database."""
    parameters = {**connection.get_connection_params(), "dbname": "postgres"}
    name = sql.Identifier(settings.DATABASES["default"]["NAME"])
    with psycopg.connect(**parameters, autocommit=True) as server_connection:
        server_connection.execute(statement.format(name))


def create_database() -> None:
    """Creates the database unless it exists, and migrates it."""
    try:
        psycopg.connect(**connection.get_connection_params()).close()
    except psycopg.OperationalError:
        run_database_statement(sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0"))
    call_command("migrate", verbosity=0)


def drop_database() -> None:
    run_database_statement(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)"))


def terminate_connections() -> None:
    """Ends the other connections to this database only."""
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND usename = current_user"
            " AND pid <> pg_backend_pid()"
        )


def is_seed_pending() -> bool:
    return SEED_MARKER_TABLE in connection.introspection.table_names()


def prepare_database() -> None:
    """Creates the database. One with no accounts also gets the sample map data."""
    create_database()
    if is_seed_pending():
        call_command("flush", interactive=False)
    if not get_user_model().objects.exists():
        with connection.cursor() as cursor:
            cursor.execute(f"CREATE TABLE IF NOT EXISTS {SEED_MARKER_TABLE} ()")
        call_command("import_osm", str(settings.PROJECT_DIR / "dev/sample-data/helsinki.osm.pbf"))


def print_seed_status() -> None:
    print("pending" if is_seed_pending() else "done")


def finish_seed() -> None:
    with connection.cursor() as cursor:
        cursor.execute(f"DROP TABLE {SEED_MARKER_TABLE}")


COMMANDS: dict[str, Callable[[], None]] = {
    "create": create_database,
    "disconnect": terminate_connections,
    "prepare": prepare_database,
    "drop": drop_database,
    "seed-status": print_seed_status,
    "finish-seed": finish_seed,
}

if __name__ == "__main__":
    django.setup()
    try:
        COMMANDS[sys.argv[1]]()
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"Start PostgreSQL, or set DATABASE_URL to one that you can use ({cause}).")
