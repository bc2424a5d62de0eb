from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.views import APIView

from common.content import build_content_response
from common.serializers import validate_input
from nutrition.selectors import get_food_catalog
from nutrition.serializers import FoodCatalogSerializer, FoodQuerySerializer


class FoodCatalogView(APIView):
    @extend_schema(
        operation_id="listFoods", parameters=[FoodQuerySerializer], responses=FoodCatalogSerializer
    )
    def get(self, request: Request) -> HttpResponse:
        """Return the region's foods and the common foods of the others. Supports If-None-Match."""
        region = validate_input(FoodQuerySerializer, request.query_params)["region"]
        return build_content_response(
            request, cache_key=f"foods:{region}", build_data=lambda: get_food_catalog(region=region)
        )
