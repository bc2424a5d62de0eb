from django.db.models import QuerySet

from recipes.models import Recipe


def select_recipes() -> QuerySet[Recipe]:
    """Order by id, so that the same content always has the same ETag."""
    return Recipe.objects.order_by("id")
