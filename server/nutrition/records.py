from nutrition.models import CustomFood, FavouriteFood, FoodLog
from nutrition.serializers import CustomFoodSerializer, FavouriteFoodSerializer, FoodLogSerializer
from sync.registry import RecordType, register_record_type

FOOD_LOGS = register_record_type(
    RecordType(
        collection="foodLogs",
        path="food-logs",
        model=FoodLog,
        serializer_class=FoodLogSerializer,
        time_field="logged_at",
    )
)

CUSTOM_FOODS = register_record_type(
    RecordType(
        collection="customFoods",
        path="custom-foods",
        model=CustomFood,
        serializer_class=CustomFoodSerializer,
    )
)

FAVOURITE_FOODS = register_record_type(
    RecordType(
        collection="favouriteFoods",
        path="favourite-foods",
        model=FavouriteFood,
        serializer_class=FavouriteFoodSerializer,
        build_id=lambda favourite: favourite.food_id,
    )
)
