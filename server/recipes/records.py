from recipes.models import MealPlanEntry
from recipes.serializers import MealPlanEntrySerializer
from sync.registry import RecordType, register_record_type


def build_slot_id(entry: MealPlanEntry) -> str:
    return f"{entry.date.isoformat()}:{entry.meal}"


MEAL_PLAN = register_record_type(
    RecordType(
        collection="mealPlan",
        path="meal-plan",
        model=MealPlanEntry,
        serializer_class=MealPlanEntrySerializer,
        build_id=build_slot_id,
    )
)
