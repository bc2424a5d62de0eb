from typing import Any

from django.contrib.contenttypes.models import ContentType
from django.core.cache import caches
from django.db import Error as DatabaseError
from drf_spectacular.utils import extend_schema
from redis import RedisError
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from common.serializers import Serializer


def is_database_available() -> bool:
    try:
        ContentType.objects.exists()
    except DatabaseError:
        return False
    return True


def is_redis_available() -> bool:
    try:
        caches["shared"].has_key("health")
    except RedisError:
        return False
    return True


class HealthSerializer(Serializer):
    database = serializers.BooleanField()
    redis = serializers.BooleanField()


class HealthView(APIView):
    authentication_classes: Any = []
    permission_classes: Any = []

    @extend_schema(
        operation_id="getHealth", responses={200: HealthSerializer, 503: HealthSerializer}
    )
    def get(self, request: Request) -> Response:
        checks = {"database": is_database_available(), "redis": is_redis_available()}
        return Response(checks, status=200 if all(checks.values()) else 503)
