from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from nutrition.forms import FoodForm
from nutrition.models import Food
from nutrition.services import restore_bundled_foods, save_operator_foods


@admin.register(Food)
class FoodAdmin(admin.ModelAdmin):
    form = FoodForm
    actions = ["restore_foods"]
    list_display = ["name", "region", "serving_label", "serving_g", "get_serving_carbs_g", "source"]
    list_filter = ["region", "everyday_rank", "is_estimate", "is_operator_managed", "is_listed"]
    ordering = ["everyday_rank", "name"]
    readonly_fields = ["id", "is_operator_managed"]
    search_fields = ["name", "aliases", "id"]
    fieldsets = [
        (None, {"fields": ["id", "name", "aliases", "region", "everyday_rank", "is_listed"]}),
        ("Portions", {"fields": ["serving_label", "serving_g", "other_portions"]}),
        (
            "Nutrients per 100 g",
            {
                "description": "Carbs include fibre. Leave fibre empty if it is unknown.",
                "fields": ["kcal", "carbs_g", "protein_g", "fat_g", "fiber_g", "alcohol_g"],
            },
        ),
        ("Source", {"fields": ["source", "is_estimate", "is_operator_managed"]}),
        ("Lower-carb swaps", {"fields": ["swap_ids", "diets"]}),
    ]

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
