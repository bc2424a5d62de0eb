from typing import Any

from django.core.management.base import BaseCommand, CommandParser
from django.db import transaction

from accounts.models import User
from accounts.services.deletion import purge_account, request_account_deletion
from common.discovery import import_package_modules
from dev.accounts import create_demo_account, read_account_definitions


class Command(BaseCommand):
    help = "Create each missing demo account and pass it to every module in dev/demo. Idempotent."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--reset", action="store_true", help="Delete the accounts first.")

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        definitions = read_account_definitions()
        if options["reset"]:
            emails = [definition["email"] for definition in definitions.values()]
            for user in User.objects.filter(email__in=emails).order_by("-role"):
                request_account_deletion(user=user)
                purge_account(user_id=user.id)

        new_accounts = [
            create_demo_account(name, definition)
            for name, definition in definitions.items()
            if not User.objects.filter(email=definition["email"]).exists()
        ]
        for module in import_package_modules("dev.demo"):
            for account in new_accounts:
                account.user.refresh_from_db()
                module.load_demo_data(account)
