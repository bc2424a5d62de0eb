"""The admin's page that does what `manage.py import_foods` does."""

from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import Any

from django import forms
from django.contrib import admin, messages
from django.core.exceptions import PermissionDenied
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.response import TemplateResponse

from accounts.choices import Region
from nutrition.importing.errors import FoodImportError
from nutrition.importing.foods import ImportOptions, build_imported_foods
from nutrition.importing.table import read_table
from nutrition.models import MAX_LABEL_LENGTH, Food
from nutrition.services import save_operator_foods

MAX_PREVIEW_ROW_COUNT = 200
# The importer's errors name the command's options.
FIELD_NAMES_BY_OPTION = {
    "pass --source": "fill in Source",
    "pass --region": "choose a Region",
    "pass --per-100-g": "tick Per 100 g",
    "pass --encoding": "choose another Encoding",
}


class ImportForm(forms.Form):
    file = forms.FileField(label="CSV file", help_text="Up to 10 MB.")
    region = forms.ChoiceField(
        choices=[("", "As in the file"), *Region.choices],
        required=False,
        help_text="For rows that have none.",
    )
    source = forms.CharField(
        max_length=MAX_LABEL_LENGTH,
        required=False,
        help_text="For rows that have none. Members see it.",
    )
    encoding = forms.ChoiceField(
        choices=[
            ("utf-8", "CSV UTF-8"),
            ("cp1252", "Excel's plain CSV (cp1252)"),
            ("utf-16", "Excel's Unicode text (utf-16)"),
        ]
    )
    is_per_100_g = forms.BooleanField(
        label="Per 100 g", required=False, help_text="Otherwise nutrients are per serving."
    )
    carbs_exclude_fiber = forms.BooleanField(
        label="Carbs exclude fibre", required=False, help_text="Fibre is then added to them."
    )


def describe_serving(food: Food) -> str:
    nutrients = food.get_serving_nutrients()
    return (
        f"{food.serving_label} ({food.serving_g:g} g): "
        f"{nutrients.carbs_g:.1f} g carbs, {nutrients.kcal:.0f} kcal"
    )


def import_table(model_admin: admin.ModelAdmin, request: HttpRequest) -> HttpResponse:
    """Show the form. A POST imports the file if it has `save`, and previews it otherwise."""
    if not model_admin.has_change_permission(request):
        raise PermissionDenied
    form = ImportForm(request.POST or None, request.FILES or None)
    context = {
        **model_admin.admin_site.each_context(request),
        "opts": model_admin.opts,
        "title": "Import a food table",
        "form": form,
    }
    if form.is_valid():
        try:
            foods, ignored_headings = _read_foods(**form.cleaned_data)
        except FoodImportError as error:
            context["error_lines"] = _describe_error(error).splitlines()
        else:
            corrected_count = sum(1 for food in foods if food.id)
            summary = f"{len(foods) - corrected_count} new and {corrected_count} corrected foods"
            if ignored_headings:
                summary += f". Ignored columns: {', '.join(ignored_headings)}"
            if "save" in request.POST:
                save_operator_foods(foods=foods)
                model_admin.message_user(request, f"Imported {summary}.", messages.SUCCESS)
                return redirect("admin:nutrition_food_changelist")
            rows = [(food, describe_serving(food)) for food in foods[:MAX_PREVIEW_ROW_COUNT]]
            context.update(summary=summary, rows=rows, unlisted_count=len(foods) - len(rows))
    return TemplateResponse(request, "admin/nutrition/food/import.html", context)


def _read_foods(*, file: Any, encoding: str, **options: Any) -> tuple[list[Food], list[str]]:
    """Return the uploaded file's validated foods and its ignored headings."""
    with NamedTemporaryFile() as copy:
        copy.writelines(file.chunks())
        copy.flush()
        try:
            table = read_table(Path(copy.name), encoding=encoding)
        except FoodImportError as error:
            raise FoodImportError(str(error).replace(copy.name, file.name)) from error
    foods = build_imported_foods(
        table, stored_foods=list(Food.objects.all()), options=ImportOptions(**options)
    )
    return foods, table.ignored_headings


def _describe_error(error: FoodImportError) -> str:
    message = str(error)
    for option, field_name in FIELD_NAMES_BY_OPTION.items():
        message = message.replace(option, field_name)
    return message
