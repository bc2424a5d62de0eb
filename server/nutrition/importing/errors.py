class FoodImportError(Exception):
    """The file cannot be imported. The message names the row, the cause and the fix."""
