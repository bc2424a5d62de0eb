from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from accounts.choices import Region
from nutrition.importing.errors import FoodImportError
from nutrition.importing.foods import ImportOptions, build_imported_foods
from nutrition.importing.table import read_table
from nutrition.models import Food
from nutrition.services import save_operator_foods


class Command(BaseCommand):
    help = (
        "Import a food table from a CSV file, all rows or none. A row with the id, or the region "
        "and name, of a stored food corrects that food."
    )

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("path", type=Path)
        parser.add_argument("--region", choices=Region.values, default="", help="Default region.")
        parser.add_argument("--source", default="", help="Default source, which members see.")
        parser.add_argument("--encoding", default="utf-8")
        parser.add_argument(
            "--per-100-g", action="store_true", help="Nutrients are per 100 g, not per serving_g."
        )
        parser.add_argument(
            "--carbs-exclude-fiber", action="store_true", help="Add fiber_g to carbs_g."
        )
        parser.add_argument("--dry-run", action="store_true", help="List the foods; save nothing.")

    def handle(self, *args: Any, **options: Any) -> None:
        import_options = ImportOptions(
            region=options["region"],
            source=options["source"],
            is_per_100_g=options["per_100_g"],
            carbs_exclude_fiber=options["carbs_exclude_fiber"],
        )
        try:
            table = read_table(options["path"], encoding=options["encoding"])
            foods = build_imported_foods(
                table, stored_foods=list(Food.objects.all()), options=import_options
            )
        except FoodImportError as error:
            raise CommandError(f"Nothing was imported.\n{error}") from error

        if table.ignored_headings:
            self.stderr.write(f"Ignored columns: {', '.join(table.ignored_headings)}")
        corrected_count = sum(1 for food in foods if food.id)
        summary = f"{len(foods) - corrected_count} new and {corrected_count} corrected foods"
        if options["dry_run"]:
            for food in foods:
                self.stdout.write(_describe_food(food))
            self.stdout.write(f"Would import {summary}.")
        else:
            save_operator_foods(foods=foods)
            self.stdout.write(f"Imported {summary}.")


def _describe_food(food: Food) -> str:
    nutrients = food.get_serving_nutrients()
    fiber = "unknown" if nutrients.fiber_g is None else f"{nutrients.fiber_g:g} g"
    return (
        f"{food.id or 'new'}: {food.name} ({food.region}), {food.serving_label} of "
        f"{food.serving_g:g} g: {nutrients.kcal:g} kcal, carbs {nutrients.carbs_g:g} g, "
        f"protein {nutrients.protein_g:g} g, fat {nutrients.fat_g:g} g, fibre {fiber}"
    )
