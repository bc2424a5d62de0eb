from django.contrib.postgres.fields import ArrayField
from django.core.exceptions import ValidationError
from django.db import models

from accounts.choices import Diet, Region
from common.constraints import build_choice_constraint
from common.limits import Range, validate_not_future
from nutrition.catalog.portions import Portion
from nutrition.nutrients import Nutrients, find_nutrient_error
from sync.models import MAX_ID_LENGTH, Record, TimeSeriesRecord

MAX_NAME_LENGTH = 200
MAX_LABEL_LENGTH = 120
SERVINGS = Range(0.01, 100)
SERVING_G = Range(0.1, 5000)
SERVING_KCAL = Range(0, 10_000)
SERVING_NUTRIENT_G = Range(0, 1000)
KCAL_PER_100_G = Range(0, 910)
NUTRIENT_G_PER_100_G = Range(0, 100)
SERVING_NUTRIENT_COLUMNS = ["carbs_g", "protein_g", "fat_g", "fiber_g"]
# USDA publishes two decimals.
NUTRIENT_DECIMAL_COUNT = 2


class Meal(models.TextChoices):
    BREAKFAST = "breakfast"
    LUNCH = "lunch"
    DINNER = "dinner"
    SNACK = "snack"


class EverydayRank(models.IntegerChoices):
    STAPLE = 0, "Staple of every region"
    EVERYDAY = 1, "Everyday in its region"
    COMMON = 2, "Common"
    OTHER = 3, "Other (sent to its own region only)"


class Food(models.Model):
    """A catalog entry. Nutrients are per 100 g, so that changing a serving keeps them right."""

    id = models.CharField(primary_key=True, max_length=MAX_ID_LENGTH, editable=False)
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    aliases = ArrayField(models.CharField(max_length=MAX_NAME_LENGTH), default=list, blank=True)
    region = models.CharField(max_length=16, choices=Region)
    source = models.CharField(max_length=MAX_LABEL_LENGTH)
    is_estimate = models.BooleanField(default=False)
    everyday_rank = models.SmallIntegerField(choices=EverydayRank, default=EverydayRank.COMMON)
    serving_label = models.CharField(max_length=MAX_LABEL_LENGTH)
    serving_g = models.FloatField("serving (g)", validators=SERVING_G.build_validators())
    other_portions = models.JSONField(default=list, blank=True)
    kcal = models.FloatField("energy (kcal)", validators=KCAL_PER_100_G.build_validators())
    carbs_g = models.FloatField("carbs (g)", validators=NUTRIENT_G_PER_100_G.build_validators())
    protein_g = models.FloatField("protein (g)", validators=NUTRIENT_G_PER_100_G.build_validators())
    fat_g = models.FloatField("fat (g)", validators=NUTRIENT_G_PER_100_G.build_validators())
    fiber_g = models.FloatField(
        "fibre (g)", null=True, blank=True, validators=NUTRIENT_G_PER_100_G.build_validators()
    )
    alcohol_g = models.FloatField(
        "alcohol (g)", default=0, validators=NUTRIENT_G_PER_100_G.build_validators()
    )
    diets = ArrayField(models.CharField(max_length=16, choices=Diet), default=list, blank=True)
    swap_ids = ArrayField(models.CharField(max_length=MAX_ID_LENGTH), default=list, blank=True)
    is_listed = models.BooleanField(default=True)
    # Set by the admin and by import_foods. load_content never writes or deletes such a row.
    is_operator_managed = models.BooleanField(default=False, editable=False)

    class Meta:
        constraints = [
            build_choice_constraint("region", Region.values),
            SERVING_G.build_constraint("serving_g"),
            KCAL_PER_100_G.build_constraint("kcal"),
            *map(NUTRIENT_G_PER_100_G.build_constraint, [*SERVING_NUTRIENT_COLUMNS, "alcohol_g"]),
        ]

    def __str__(self) -> str:
        return self.name

    def clean(self) -> None:
        # Django calls clean() even when a required field is missing.
        if None in (self.kcal, self.carbs_g, self.protein_g, self.fat_g, self.alcohol_g):
            return
        if error := find_nutrient_error(self.get_nutrients()):
            raise ValidationError(error)

    def get_nutrients(self) -> Nutrients:
        """Return the nutrients in 100 g."""
        return Nutrients(
            self.kcal, self.carbs_g, self.protein_g, self.fat_g, self.fiber_g, self.alcohol_g
        )

    def get_serving_nutrients(self) -> Nutrients:
        return self.get_nutrients().scale(self.serving_g / 100).round(NUTRIENT_DECIMAL_COUNT)

    def set_nutrients(self, per_100_g: Nutrients) -> None:
        nutrients = per_100_g.round(NUTRIENT_DECIMAL_COUNT)
        self.kcal = nutrients.kcal
        self.carbs_g = nutrients.carbs_g
        self.protein_g = nutrients.protein_g
        self.fat_g = nutrients.fat_g
        self.fiber_g = nutrients.fiber_g
        self.alcohol_g = nutrients.alcohol_g

    def list_portions(self) -> list[Portion]:
        """Return the default serving, then the other portions."""
        return [Portion(label=self.serving_label, grams=self.serving_g), *self.other_portions]

    def set_portions(self, portions: list[Portion]) -> None:
        serving, *self.other_portions = portions
        self.serving_label = serving["label"]
        self.serving_g = serving["grams"]


class ServingNutrients(models.Model):
    """A name with the nutrients of one serving. NULL means unknown."""

    name = models.CharField(max_length=MAX_NAME_LENGTH)
    kcal = models.FloatField(null=True, validators=SERVING_KCAL.build_validators())
    carbs_g = models.FloatField(validators=SERVING_NUTRIENT_G.build_validators())
    protein_g = models.FloatField(null=True, validators=SERVING_NUTRIENT_G.build_validators())
    fat_g = models.FloatField(null=True, validators=SERVING_NUTRIENT_G.build_validators())
    fiber_g = models.FloatField(null=True, validators=SERVING_NUTRIENT_G.build_validators())

    class Meta:
        abstract = True
        constraints = [
            SERVING_KCAL.build_constraint("kcal"),
            *map(SERVING_NUTRIENT_G.build_constraint, SERVING_NUTRIENT_COLUMNS),
        ]


class FoodLog(TimeSeriesRecord, ServingNutrients):
    """Holds a copy of the food's name and nutrients, so that no later edit changes history."""

    # Blank for quick carbs.
    food_id = models.CharField(max_length=MAX_ID_LENGTH, blank=True)
    servings = models.FloatField(validators=SERVINGS.build_validators())
    serving_label = models.CharField(max_length=MAX_LABEL_LENGTH, blank=True)
    serving_g = models.FloatField(null=True, validators=SERVING_G.build_validators())
    is_estimate = models.BooleanField(default=False)
    is_low_treatment = models.BooleanField(default=False)
    meal = models.CharField(max_length=16, choices=Meal)
    logged_at = models.DateTimeField(validators=[validate_not_future])

    class Meta(TimeSeriesRecord.Meta):
        constraints = [
            *TimeSeriesRecord.Meta.constraints,
            *ServingNutrients.Meta.constraints,
            SERVINGS.build_constraint("servings"),
            SERVING_G.build_constraint("serving_g"),
            build_choice_constraint("meal", Meal.values),
        ]


class CustomFood(Record, ServingNutrients):
    serving_label = models.CharField(max_length=MAX_LABEL_LENGTH)
    serving_g = models.FloatField(validators=SERVING_G.build_validators())

    class Meta(Record.Meta):
        constraints = [*ServingNutrients.Meta.constraints, SERVING_G.build_constraint("serving_g")]


class FavouriteFood(Record):
    food_id = models.CharField(max_length=MAX_ID_LENGTH)
