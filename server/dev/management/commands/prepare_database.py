from typing import Any
from urllib.parse import urlsplit

import psycopg
from django.conf import settings
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError, CommandParser

from common.health import is_redis_available
from dev.clock import set_clock_offset
from dev.databases import connect_to_server, create_database, drop_database


class Command(BaseCommand):
    help = "Check PostgreSQL and Redis, then create, migrate and fill the database. Idempotent."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--reset", action="store_true", help="Drop the database first.")

    def handle(self, *args: Any, **options: Any) -> None:
        if problems := _list_connection_problems():
            raise CommandError("\n\n".join(problems))

        database_name = settings.DATABASES["default"]["NAME"]
        if options["reset"]:
            drop_database(database_name)
        create_database(database_name)
        set_clock_offset(0)
        call_command("migrate", verbosity=0)
        call_command("load_content")
        call_command("load_demo_data")
        self.stdout.write(f"Database {database_name} is ready.")


def _list_connection_problems() -> list[str]:
    problems = []
    try:
        connect_to_server().close()
    except psycopg.OperationalError as error:
        problems.append(
            f"PostgreSQL does not answer: {str(error).splitlines()[0]}\n"
            "Start it, or set DATABASE_URL=postgres://user:password@host:5432/steadyleaf"
        )
    if not is_redis_available():
        address = urlsplit(settings.REDIS_URL).netloc.rpartition("@")[2]
        problems.append(
            f"Redis does not answer at {address}.\nStart it, or set REDIS_URL=redis://host:6379/0"
        )
    return problems
