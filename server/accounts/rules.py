from datetime import date

from accounts.choices import MaternityStatus, Sex

GOAL_WEIGHT_RATIO = 0.93
PROGRAMME_WEEK_COUNT = 16

DEFAULT_DAILY_CARB_G: dict[str | None, int] = {
    Sex.FEMALE: 160,
    Sex.MALE: 200,
    Sex.OTHER: 180,
    None: 180,
}
MIN_DAILY_CARB_G: dict[str, int] = {
    MaternityStatus.NONE: 0,
    MaternityStatus.PREGNANT: 175,
    MaternityStatus.BREASTFEEDING: 210,
}


def normalize_email(email: str) -> str:
    return "".join(email.split()).lower()


def calculate_goal_weight_kg(start_weight_kg: float) -> float:
    return round(start_weight_kg * GOAL_WEIGHT_RATIO, 4)


def calculate_current_week(start_date: date, local_date: date) -> int:
    """Return the programme week, from 1 to 16, that local_date falls in."""
    return min(max((local_date - start_date).days // 7 + 1, 1), PROGRAMME_WEEK_COUNT)
