from django.contrib.postgres.fields import ArrayField
from django.db import models

from accounts.choices import Diet, Region
from common.constraints import build_choice_constraint
from common.limits import Range
from nutrition.models import Meal
from recipes.choices import RecipeTag
from sync.models import TimeSeriesRecord

PLANNED_SERVINGS = Range(0.25, 10)
MAX_RECIPE_ID_LENGTH = 80


class Recipe(models.Model):
    """Loaded from content/. Nutrients are for one serving; amounts are for all `servings`."""

    id = models.SlugField(primary_key=True, max_length=MAX_RECIPE_ID_LENGTH)
    title = models.CharField(max_length=120)
    region = models.CharField(max_length=16, choices=Region)
    meals = ArrayField(models.CharField(max_length=16, choices=Meal))
    diets = ArrayField(models.CharField(max_length=16, choices=Diet), blank=True)
    tags = ArrayField(models.CharField(max_length=16, choices=RecipeTag), blank=True)
    minutes = models.PositiveSmallIntegerField()
    servings = models.PositiveSmallIntegerField()
    serving_g = models.FloatField(help_text="Weight of one serving's ingredients before cooking.")
    kcal = models.FloatField()
    carbs_g = models.FloatField()
    protein_g = models.FloatField()
    fat_g = models.FloatField()
    fiber_g = models.FloatField(null=True, blank=True)
    ingredient_amounts = models.JSONField()
    steps = ArrayField(models.TextField())


class MealPlanEntry(TimeSeriesRecord):
    """One slot of a member's plan. `local_date` equals `date`, and partitions the plan by month."""

    date = models.DateField()
    meal = models.CharField(max_length=16, choices=Meal)
    # Not a foreign key: a phone may plan offline with a recipe that has since been withdrawn.
    recipe_id = models.SlugField(max_length=MAX_RECIPE_ID_LENGTH, db_index=False)
    servings = models.FloatField(default=1, validators=PLANNED_SERVINGS.build_validators())

    class Meta(TimeSeriesRecord.Meta):
        constraints = [
            *TimeSeriesRecord.Meta.constraints,
            PLANNED_SERVINGS.build_constraint("servings"),
            build_choice_constraint("meal", Meal.values),
        ]
