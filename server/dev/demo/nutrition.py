from datetime import datetime, timedelta
from random import Random
from typing import Any

from common.clock import get_current_time
from dev.accounts import DemoAccount
from glucose.models import GlucoseReading
from glucose.records import GLUCOSE
from nutrition.models import Food
from nutrition.records import CUSTOM_FOODS, FAVOURITE_FOODS, FOOD_LOGS
from nutrition.selectors import serialize_food
from sync.services import save_records

MEAL_TIMES = {"breakfast": (7, 50), "lunch": (12, 45), "snack": (16, 45), "dinner": (18, 30)}
# Each account cycles through these meals, given as food ids.
MENUS = {
    "member": {
        "breakfast": [
            ["dish:kaya_toast", "dish:soft_eggs", "dish:kopi_c_kosong"],
            ["usda:08121", "usda:12061", "dish:kopi_c_kosong"],
        ],
        "lunch": [["dish:chicken_rice"], ["dish:ytf_noodles"], ["dish:cai_png_half"]],
        "snack": [["usda:09139"], ["dish:teh_c_kosong", "usda:16390"], ["usda:09226"]],
        "dinner": [
            ["dish:steamed_fish_teochew_style", "dish:stir_fried_greens", "usda:20037"],
            ["dish:fish_bee_hoon"],
            ["dish:braised_tau_kwa", "dish:sambal_kangkong", "usda:20037"],
            ["dish:thunder_tea"],
        ],
    },
    "premium": {
        "breakfast": [
            ["usda:08121", "usda:09050", "dish:coffee_milk"],
            ["usda:01132", "usda:18076", "usda:09040", "dish:coffee_milk"],
        ],
        "lunch": [
            ["dish:turkey_sandwich", "usda:09003"],
            ["dish:burrito_bowl_chicken_with_rice"],
            ["dish:chicken_caesar", "usda:09252"],
            ["dish:burger_quarter", "usda:21138"],
        ],
        "snack": [["usda:12061"], ["dish:yogurt_berries"], ["usda:19034"]],
        "dinner": [
            ["usda:15237", "usda:20037", "usda:11091"],
            ["dish:spaghetti_meatballs", "dish:garden_salad"],
            ["usda:05064", "usda:11508", "usda:11053"],
            ["dish:chili", "usda:18024"],
            ["dish:chicken_tacos", "dish:guacamole"],
        ],
    },
}
FAVOURITE_IDS = {
    "member": ["dish:kopi_c_kosong", "dish:ytf_noodles", "dish:chicken_rice"],
    "premium": ["usda:08121", "dish:turkey_sandwich", "dish:coffee_milk"],
}
CUSTOM_FOOD = {
    "name": "Homemade oat slice",
    "servingLabel": "1 slice",
    "servingG": 45,
    "carbsG": 21,
}
RISE_MGDL_PER_CARB_G = {"member": 0.65, "premium": 1.0}


def load_demo_data(account: DemoAccount) -> None:
    if account.name not in MENUS:
        return
    logs = _build_logs(account)
    favourites = [{"id": food_id, "foodId": food_id} for food_id in FAVOURITE_IDS[account.name]]
    save_records(member=account.user, record_type=FOOD_LOGS, items=logs)
    save_records(member=account.user, record_type=FAVOURITE_FOODS, items=favourites)
    save_records(member=account.user, record_type=CUSTOM_FOODS, items=[CUSTOM_FOOD])
    save_records(member=account.user, record_type=GLUCOSE, items=_build_readings(account, logs))


def _build_logs(account: DemoAccount) -> list[dict[str, Any]]:
    menu = MENUS[account.name]
    foods = Food.objects.in_bulk(
        [food_id for meals in menu.values() for food_ids in meals for food_id in food_ids]
    )
    now = get_current_time()
    logs = []
    for day_index, local_date in enumerate(account.list_history_dates()):
        for meal, meals in menu.items():
            logged_at = account.build_instant(local_date, *MEAL_TIMES[meal])
            if logged_at <= now:
                food_ids = meals[day_index % len(meals)]
                logs += [_build_log(foods[food_id], meal, logged_at) for food_id in food_ids]
    return logs


def _build_log(food: Food, meal: str, logged_at: datetime) -> dict[str, Any]:
    properties = serialize_food(food)
    food_id = properties.pop("id")
    return {**properties, "foodId": food_id, "servings": 1, "meal": meal, "loggedAt": logged_at}


def _build_readings(account: DemoAccount, logs: list[dict[str, Any]]) -> list[dict[str, Any]]:
    """Give each reading around lunch its counterpart, so that lunches show a meal response."""
    random = Random(account.name)
    stored_readings = list(GlucoseReading.objects.filter(member=account.user))
    lunch_logs = [log for log in logs if log["meal"] == "lunch"]
    readings = []
    for lunch_at in sorted({log["loggedAt"] for log in lunch_logs}):
        carbs_g = sum(log["carbsG"] for log in lunch_logs if log["loggedAt"] == lunch_at)
        rise_mgdl = round(random.gauss(carbs_g * RISE_MGDL_PER_CARB_G[account.name], 5))
        for reading in stored_readings:
            minutes_after_lunch = (reading.taken_at - lunch_at) / timedelta(minutes=1)
            if -60 <= minutes_after_lunch <= 0:
                value_mgdl, context, offset_minutes = (
                    reading.value_mgdl + rise_mgdl,
                    "after_meal",
                    120,
                )
            elif 60 <= minutes_after_lunch <= 180:
                value_mgdl, context, offset_minutes = (
                    reading.value_mgdl - rise_mgdl,
                    "before_meal",
                    -10,
                )
            else:
                continue
            taken_at = lunch_at + timedelta(minutes=offset_minutes)
            if taken_at <= get_current_time():
                readings.append(
                    {"valueMgdl": max(value_mgdl, 84), "context": context, "takenAt": taken_at}
                )
    return readings
