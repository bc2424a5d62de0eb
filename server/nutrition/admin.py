from functools import partial
from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.urls import URLPattern, path

from nutrition.admin_import import describe_serving, import_table
from nutrition.forms import FoodForm
from nutrition.models import Food
from nutrition.services import restore_bundled_foods, save_operator_foods

HELP_TEXTS = {
    "everyday_rank": "Search lists staples first.",
    "is_listed": "Clear this to withdraw the food from search. Earlier logs keep their copy.",
    "source": "Members see this. Update it when you correct a figure.",
    "is_estimate": "Clear this if the figures are measured, not computed from a recipe.",
    "swap_ids": "Ids of foods to suggest instead, separated by commas.",
}


@admin.register(Food)
class FoodAdmin(admin.ModelAdmin):
    form = FoodForm
    actions = ["restore_foods"]
    list_display = ["name", "region", "serving_label", "serving_g", "get_serving_carbs_g", "source"]
    list_filter = ["region", "everyday_rank", "is_estimate", "is_operator_managed", "is_listed"]
    ordering = ["everyday_rank", "name"]
    readonly_fields = ["id", "describe_serving", "describe_origin"]
    search_fields = ["name", "aliases", "id"]
    fieldsets = [
        (None, {"fields": ["id", "name", "aliases", "region", "everyday_rank", "is_listed"]}),
        ("Portions", {"fields": ["serving_label", "serving_g", "other_portions"]}),
        (
            "Nutrients per 100 g",
            {
                "description": "Carbs include fibre. Leave fibre empty if it is unknown.",
                "fields": [
                    "kcal",
                    "carbs_g",
                    "protein_g",
                    "fat_g",
                    "fiber_g",
                    "alcohol_g",
                    "describe_serving",
                ],
            },
        ),
        ("Source", {"fields": ["source", "is_estimate", "describe_origin"]}),
        ("Lower-carb swaps", {"fields": ["swap_ids", "diets"]}),
    ]

    def get_urls(self) -> list[URLPattern]:
        view = self.admin_site.admin_view(partial(import_table, self))
        return [path("import/", view, name="nutrition_food_import"), *super().get_urls()]

    def get_form(self, *args: Any, **kwargs: Any) -> Any:
        return super().get_form(*args, help_texts=HELP_TEXTS, **kwargs)

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> Any:
        return super().changelist_view(request, {"title": "Foods"})

    @admin.display(description="Members see")
    def describe_serving(self, food: Food) -> str:
        return describe_serving(food) if food.id else "Save the food to see its serving."

    @admin.display(description="Values")
    def describe_origin(self, food: Food) -> str:
        if food.is_operator_managed or not food.id:
            return "Set by an operator. App updates keep them."
        return "Bundled. App updates replace them until you save this food."

    @admin.display(description="Carbs per serving (g)")
    def get_serving_carbs_g(self, food: Food) -> str:
        return f"{food.get_serving_nutrients().carbs_g:.1f}"

    @admin.action(description="Restore the bundled values", permissions=["change"])
    def restore_foods(self, request: HttpRequest, queryset: QuerySet[Food]) -> None:
        restored_count = restore_bundled_foods(food_ids=queryset.values_list("id", flat=True))
        self.message_user(request, f"Bundled foods restored: {restored_count}.")

    def save_model(self, request: HttpRequest, obj: Food, form: Any, change: bool) -> None:
        save_operator_foods(foods=[obj])

    def has_delete_permission(self, request: HttpRequest, obj: Food | None = None) -> bool:
        # load_content would recreate a deleted food, so operators clear is_listed instead.
        return False
