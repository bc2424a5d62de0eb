from typing import Any

from django.core.management.base import BaseCommand

from sync.services import rotate_epochs


class Command(BaseCommand):
    help = "Run after a database restore: every phone uploads its records and pulls everything."

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(f"Rotated the sync epoch of {rotate_epochs()} members.")
