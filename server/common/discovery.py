"""Finds what each app in settings.FEATURE_APPS declares in its own modules."""

from importlib import import_module
from importlib.util import find_spec
from types import ModuleType

from django.conf import settings
from django.db.models import TextChoices


def import_feature_modules(module_name: str) -> list[ModuleType]:
    """Import <app>.<module_name> from each feature app that has it."""
    return import_existing_modules([f"{app}.{module_name}" for app in settings.FEATURE_APPS])


def import_package_modules(package_name: str) -> list[ModuleType]:
    """Import <package_name>.<app> for each feature app that has a module in that package."""
    return import_existing_modules([f"{package_name}.{app}" for app in settings.FEATURE_APPS])


def import_existing_modules(module_paths: list[str]) -> list[ModuleType]:
    return [import_module(path) for path in module_paths if find_spec(path)]


def collect_enum_names() -> dict[str, type[TextChoices]]:
    """Name each OpenAPI enum after the feature's TextChoices class that has its values."""
    return {
        choices.__qualname__.replace(".", ""): choices
        for choices in TextChoices.__subclasses__()
        if choices.__module__.partition(".")[0] in settings.FEATURE_APPS
    }
