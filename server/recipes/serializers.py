from typing import Any

from rest_framework import serializers

from common.serializers import ModelSerializer, Serializer
from recipes.choices import Aisle, MeasureUnit
from recipes.models import MealPlanEntry, Recipe
from sync.record_serializer import RecordSerializer


class HouseholdMeasureSerializer(Serializer):
    unit = serializers.ChoiceField(MeasureUnit.choices)
    grams = serializers.FloatField(help_text="Weight of one unit.")


class RecipeIngredientSerializer(Serializer):
    key = serializers.CharField()
    name = serializers.CharField()
    aisle = serializers.ChoiceField(Aisle.choices)
    grams = serializers.FloatField()
    measure = HouseholdMeasureSerializer(allow_null=True)


class RecipeSerializer(ModelSerializer):
    ingredients = serializers.SerializerMethodField()
    ingredient_amounts = RecipeIngredientSerializer(many=True)

    class Meta:
        model = Recipe
        fields = [
            "id",
            "title",
            "region",
            "meals",
            "diets",
            "tags",
            "minutes",
            "servings",
            "serving_g",
            "kcal",
            "carbs_g",
            "protein_g",
            "fat_g",
            "fiber_g",
            "ingredients",
            "ingredient_amounts",
            "steps",
        ]

    def get_ingredients(self, recipe: Recipe) -> list[str]:
        return [f"{item['name']}, {item['grams']:g} g" for item in recipe.ingredient_amounts]


class RecipeCollectionSerializer(Serializer):
    recipes = RecipeSerializer(many=True)


class MealPlanEntrySerializer(RecordSerializer):
    class Meta:
        model = MealPlanEntry
        fields = ["date", "meal", "recipe_id", "servings"]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        return {**attrs, "local_date": attrs["date"]}
