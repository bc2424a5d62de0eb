"""A dump of one release's database, with the responses that the release gave for it.

`python -m tests.database_fixture <version>` writes tests/fixtures/database_v<version>.{sql,json}.
Keep the files of every released version: test_database_fixture.py migrates each one forward.
"""

import json
import os
import subprocess
import sys
from pathlib import Path

import django
from django.core.management import call_command
from django.db import connection

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures"
EMAIL = "fixture@example.com"


def create_fixture_responses():
    """Fill the database and return the member's responses by path."""
    from billing.tests.factories import create_active_coach, create_premium_member
    from sync.registry import list_record_types
    from sync.services import delete_record
    from tests.support import create_client, create_record

    member = create_premium_member(create_active_coach(), email=EMAIL, display_name="Añjali 陈")
    for record_type in list_record_types():
        create_record(member, record_type.collection)
        delete_record(member=member, record_type=record_type, record_id="deleted")
    client = create_client(member)
    client.post("/messages", {"text": "Is brown rice better?"})
    return {path: client.get(path).json() for path in ("/me", "/sync", "/messages")}


def dump_database(database_url):
    command = ["pg_dump", "--inserts", "--no-owner", "--no-privileges", database_url]
    dump = subprocess.run(command, check=True, capture_output=True, text=True).stdout
    # Comments, psql commands and session settings vary with the version of pg_dump.
    skipped_prefixes = ("--", "\\", "SET ", "SELECT pg_catalog.set_config")
    lines = [line for line in dump.splitlines() if line and not line.startswith(skipped_prefixes)]
    return "\n".join(lines) + "\n"


def write_fixture(version):
    from common.clock import get_current_time
    from dev.databases import create_database, drop_database
    from tests.processes import build_production_environment

    database_name = connection.settings_dict["NAME"]
    drop_database(database_name)
    create_database(database_name)
    try:
        call_command("migrate", verbosity=0)
        expected = {"responses": create_fixture_responses(), "now": get_current_time().isoformat()}
        dump = dump_database(build_production_environment()["DATABASE_URL"])
    finally:
        drop_database(database_name)
    path = FIXTURE_DIRECTORY / f"database_v{version}.sql"
    path.write_text(dump)
    path.with_suffix(".json").write_text(json.dumps(expected, indent=2, ensure_ascii=False) + "\n")


if __name__ == "__main__":
    # These settings use a database of their own. Models are imported after this call.
    os.environ["DJANGO_SETTINGS_MODULE"] = "benchmarks.settings"
    django.setup()
    write_fixture(int(sys.argv[1]))
