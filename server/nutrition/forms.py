"""The admin's form for a catalog food."""

from typing import Any

from django import forms
from django.contrib.postgres.forms import SimpleArrayField

from accounts.choices import Diet
from nutrition.catalog.data_files import LIST_SEPARATOR
from nutrition.catalog.portions import Portion, format_portions, parse_portions
from nutrition.models import MAX_LABEL_LENGTH, MAX_NAME_LENGTH, SERVING_G, Food


class PortionsField(forms.CharField):
    def prepare_value(self, value: Any) -> Any:
        return format_portions(value) if isinstance(value, list) else value

    def clean(self, value: Any) -> list[Portion]:
        error = forms.ValidationError(
            f"Write each portion as label=grams, with {SERVING_G.minimum} to {SERVING_G.maximum} "
            f"grams, and separate portions with {LIST_SEPARATOR}."
        )
        try:
            portions = parse_portions(super().clean(value))
        except ValueError:
            raise error from None
        if not all(map(_is_valid_portion, portions)):
            raise error
        return portions


def _is_valid_portion(portion: Portion) -> bool:
    return (
        0 < len(portion["label"]) <= MAX_LABEL_LENGTH
        and SERVING_G.minimum <= portion["grams"] <= SERVING_G.maximum
    )


class FoodForm(forms.ModelForm):
    aliases = SimpleArrayField(
        forms.CharField(max_length=MAX_NAME_LENGTH),
        delimiter=LIST_SEPARATOR,
        required=False,
        widget=forms.TextInput(attrs={"size": 80}),
        help_text="Other names and spellings, such as roti|phulka.",
    )
    other_portions = PortionsField(
        required=False,
        widget=forms.TextInput(attrs={"size": 80}),
        help_text="Labels with their grams, such as 1 small=30|1 large=60.",
    )
    diets = forms.MultipleChoiceField(
        choices=[(diet.value, diet.label) for diet in Diet if diet != Diet.NONE],
        required=False,
        widget=forms.CheckboxSelectMultiple,
        help_text="The food is offered as a swap to members on these diets.",
    )

    def clean_swap_ids(self) -> list[str]:
        swap_ids: list[str] = self.cleaned_data["swap_ids"]
        stored_foods = Food.objects.in_bulk(swap_ids)
        if unknown_ids := [swap_id for swap_id in swap_ids if swap_id not in stored_foods]:
            raise forms.ValidationError(f"No food has the id {', '.join(unknown_ids)}.")
        return swap_ids
