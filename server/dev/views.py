from typing import Any

from rest_framework.views import APIView


class DevView(APIView):
    """Base of a dev route: open to anyone, and absent from the OpenAPI file."""

    authentication_classes: Any = []
    permission_classes: Any = []
    schema = None
