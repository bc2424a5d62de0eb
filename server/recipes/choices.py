from django.db import models


class Aisle(models.TextChoices):
    PRODUCE = "produce"
    FRUIT = "fruit"
    BAKERY = "bakery"
    MEAT = "meat"
    FISH = "fish"
    DAIRY = "dairy"
    CHILLED = "chilled"
    GRAINS = "grains"
    PULSES = "pulses"
    NUTS = "nuts"
    PANTRY = "pantry"
    SPICES = "spices"


class MeasureUnit(models.TextChoices):
    PIECE = "piece"
    SLICE = "slice"
    CLOVE = "clove"
    TSP = "tsp"
    TBSP = "tbsp"
    CUP = "cup"


class RecipeTag(models.TextChoices):
    VEGAN = "vegan"
    VEGETARIAN = "vegetarian"
    QUICK = "quick"
    HIGH_FIBRE = "high_fibre"
    LOW_CARB = "low_carb"
