"""Walks every model, so that a test covers tables that are added later."""

from django.apps import apps


def list_models():
    return [model for model in apps.get_models(include_auto_created=True) if not model._meta.proxy]


def count_rows_by_model():
    return {model._meta.label: model._base_manager.count() for model in list_models()}


def list_models_containing(texts):
    """Return the labels of the models that have one of texts in any column of any row."""
    return sorted(
        model._meta.label
        for model in list_models()
        if any(text in str(row) for row in model._base_manager.values_list() for text in texts)
    )
