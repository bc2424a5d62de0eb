from typing import Any

from django.core.management.base import BaseCommand
from django.db import transaction

from common.discovery import import_feature_modules


class Command(BaseCommand):
    help = "Load bundled content by calling load_content() in each app's loaders.py. Idempotent."

    def handle(self, *args: Any, **options: Any) -> None:
        for module in import_feature_modules("loaders"):
            with transaction.atomic():
                module.load_content()
