from typing import Any
from uuid import UUID

from django.core.management.base import BaseCommand, CommandParser

from accounts.models import User
from accounts.services.deletion import purge_account, request_account_deletion


class Command(BaseCommand):
    help = "Delete accounts by id. After a restore, repeat the deletions logged since the backup."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("user_ids", nargs="+", type=UUID)

    def handle(self, *args: Any, **options: Any) -> None:
        users = list(User.objects.filter(id__in=options["user_ids"]))
        for user in users:
            request_account_deletion(user=user)
            purge_account(user_id=user.id)
        self.stdout.write(f"Deleted {len(users)} of {len(options['user_ids'])} accounts.")
