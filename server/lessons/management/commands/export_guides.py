import json
from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand

from lessons.catalog import load_guides

BUNDLED_GUIDES_PATH = settings.BASE_DIR.parent / "lib" / "lessons" / "bundledGuides.json"


class Command(BaseCommand):
    help = "Write the copy of the guides that the app bundles for use before any download."

    def handle(self, *args: Any, **options: Any) -> None:
        text = json.dumps({"guides": load_guides()}, ensure_ascii=False, indent=2)
        BUNDLED_GUIDES_PATH.write_text(f"{text}\n", encoding="utf-8")
