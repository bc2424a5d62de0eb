from typing import Any

from rest_framework import serializers

from accounts.choices import Diet, Region
from common.openapi import keep_optional_properties
from common.serializers import Serializer
from nutrition.models import CustomFood, FavouriteFood, FoodLog
from nutrition.rules import find_custom_food_error
from sync.record_serializer import RecordIdField, RecordSerializer

NUTRIENT_FIELDS = ["kcal", "carbs_g", "protein_g", "fat_g", "fiber_g"]


class FoodLogSerializer(RecordSerializer):
    class Meta:
        model = FoodLog
        fields = [
            "food_id",
            "name",
            "servings",
            "serving_label",
            "serving_g",
            *NUTRIENT_FIELDS,
            "is_estimate",
            "is_low_treatment",
            "meal",
            "logged_at",
        ]


class CustomFoodSerializer(RecordSerializer):
    class Meta:
        model = CustomFood
        fields = ["name", "serving_label", "serving_g", *NUTRIENT_FIELDS]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        amounts: dict[str, Any] = {name: attrs.get(name) for name in NUTRIENT_FIELDS}
        if error := find_custom_food_error(serving_g=attrs["serving_g"], **amounts):
            raise serializers.ValidationError(error)
        return attrs


class FavouriteFoodSerializer(RecordSerializer):
    food_id = RecordIdField()

    class Meta:
        model = FavouriteFood
        fields = ["food_id"]


class FoodQuerySerializer(Serializer):
    region = serializers.ChoiceField(Region.choices)


class PortionSerializer(Serializer):
    grams = serializers.FloatField()

    def get_fields(self) -> dict[str, serializers.Field]:
        # A class attribute named "label" would shadow Field.label.
        return {"label": serializers.CharField(), **super().get_fields()}


@keep_optional_properties
class FoodSerializer(Serializer):
    """Nutrients are for one default serving. Optional properties are omitted if false or empty."""

    id = serializers.CharField()
    name = serializers.CharField()
    region = serializers.ChoiceField(Region.choices)
    serving_label = serializers.CharField()
    serving_g = serializers.FloatField()
    kcal = serializers.FloatField()
    carbs_g = serializers.FloatField(help_text="Total carbohydrate, including fibre.")
    protein_g = serializers.FloatField()
    fat_g = serializers.FloatField()
    fiber_g = serializers.FloatField(allow_null=True)
    everyday_rank = serializers.IntegerField(
        help_text="0: staple of every region. 1: everyday in its region. 2: common. 3: other."
    )
    is_estimate = serializers.BooleanField(required=False)
    aliases = serializers.ListField(child=serializers.CharField(), required=False)
    portions = PortionSerializer(many=True, required=False)
    swap_ids = serializers.ListField(
        child=serializers.CharField(),
        required=False,
        help_text="Foods in this response that have fewer carbs per default serving.",
    )
    diets = serializers.ListField(child=serializers.ChoiceField(Diet.choices), required=False)

    def get_fields(self) -> dict[str, serializers.Field]:
        # A class attribute named "source" would shadow Field.source.
        return {**super().get_fields(), "source": serializers.CharField()}


class FoodCatalogSerializer(Serializer):
    foods = FoodSerializer(many=True)
