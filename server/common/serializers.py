"""Base serializers. Fields are declared and validated in snake_case, and sent in camelCase."""

from typing import Any

from django.db import models
from rest_framework import serializers

from common.fields import InstantField, TimeOfDayField
from common.formats import convert_to_camel_case


class Serializer(serializers.Serializer):
    def get_fields(self) -> dict[str, serializers.Field]:
        fields = {}
        for name, field in super().get_fields().items():
            wire_name = convert_to_camel_case(name)
            if wire_name != name:
                field.source = field.source or name
                if isinstance(field, serializers.SerializerMethodField):
                    field.method_name = field.method_name or f"get_{name}"
                # DRF looks up validate_<field name> by the wire name.
                setattr(self, f"validate_{wire_name}", getattr(self, f"validate_{name}", None))
            fields[wire_name] = field
        return fields

    def run_validators(self, value: Any) -> None:
        # DRF first scans every field for read-only defaults, which only validators use.
        if self.validators:
            super().run_validators(value)


class ModelSerializer(Serializer, serializers.ModelSerializer):
    serializer_field_mapping = {
        **serializers.ModelSerializer.serializer_field_mapping,
        models.DateTimeField: InstantField,
        models.TimeField: TimeOfDayField,
    }


def validate_input(serializer_class: type[Serializer], data: Any) -> dict[str, Any]:
    """Return data's validated snake_case values, or raise ValidationError."""
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data
