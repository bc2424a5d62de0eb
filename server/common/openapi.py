from typing import Any

from drf_spectacular import openapi
from drf_spectacular.utils import extend_schema_serializer
from rest_framework import serializers

_HAS_OPTIONAL_PROPERTIES = "x-has-optional-properties"

# Decorates a serializer whose required=False fields can be absent from a response.
keep_optional_properties = extend_schema_serializer(extensions={_HAS_OPTIONAL_PROPERTIES: True})


@extend_schema_serializer(component_name="ApiError", extensions={_HAS_OPTIONAL_PROPERTIES: True})
class ErrorSerializer(serializers.Serializer):
    code = serializers.CharField()
    message = serializers.CharField()

    def get_fields(self) -> dict[str, serializers.Field]:
        # A class attribute named "fields" would shadow Serializer.fields.
        messages = serializers.DictField(child=serializers.CharField(), required=False)
        return {**super().get_fields(), "fields": messages}


class AutoSchema(openapi.AutoSchema):
    """Adds the error shape to every operation."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            error_schema = self.resolve_serializer(ErrorSerializer, "response").ref
            operation["responses"]["default"] = {
                "description": "Error",
                "content": {"application/json": {"schema": error_schema}},
            }
        return operation


def require_response_properties(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Mark every property of a response schema as required, since responses omit none."""
    for name, schema in result["components"].get("schemas", {}).items():
        has_optional_properties = schema.pop(_HAS_OPTIONAL_PROPERTIES, False)
        if "properties" in schema and not name.endswith("Request") and not has_optional_properties:
            schema["required"] = sorted(schema["properties"])
    return result
