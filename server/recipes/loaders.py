from recipes.content_files import read_recipes
from recipes.models import Recipe


def load_content() -> None:
    """Replace the recipe table with the content files. The caller supplies the transaction."""
    recipes = read_recipes()
    Recipe.objects.all().delete()
    Recipe.objects.bulk_create(recipes)
